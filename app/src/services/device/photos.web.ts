import {base64Of, JPEG_QUALITY, LONGEST_EDGE} from './photoFormat';
import type {Photos} from './types';

function chooseFile(): Promise<File | undefined> {
    const input = Object.assign(document.createElement('input'), {type: 'file', accept: 'image/*', hidden: true});
    // Safari sends no events to an input that is not in the page.
    document.body.append(input);
    return new Promise<File | undefined>(resolve => {
        input.onchange = input.oncancel = () => resolve(input.files?.[0]);
        input.click();
    }).finally(() => input.remove());
}

/** Decoding turns the pixels upright, and a canvas carries no metadata. */
async function shrink(file: File): Promise<string> {
    const image = await createImageBitmap(file);
    const scale = Math.min(1, LONGEST_EDGE / Math.max(image.width, image.height));
    const canvas = document.createElement('canvas');
    canvas.width = Math.max(1, Math.round(image.width * scale));
    canvas.height = Math.max(1, Math.round(image.height * scale));
    const context = canvas.getContext('2d')!;
    // JPEG has no transparency, which would otherwise turn black.
    context.fillStyle = 'white';
    context.fillRect(0, 0, canvas.width, canvas.height);
    context.imageSmoothingQuality = 'high';
    context.drawImage(image, 0, 0, canvas.width, canvas.height);
    image.close();
    return base64Of(canvas.toDataURL('image/jpeg', JPEG_QUALITY));
}

export function createPhotos(): Photos {
    return {
        async pick() {
            const file = await chooseFile();
            if (!file) {
                return {status: 'cancelled'};
            }
            try {
                return {status: 'picked', jpegBase64: await shrink(file)};
            } catch {
                return {status: 'unreadable'};
            }
        },
        // Choosing a file is never denied, so there are no settings to open.
        openSettings: async () => {},
    };
}
