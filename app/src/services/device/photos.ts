import ImageResizer from '@bam.tech/react-native-image-resizer';
import {Linking} from 'react-native';
import {launchImageLibrary} from 'react-native-image-picker';
import {base64Of, JPEG_QUALITY, LONGEST_EDGE} from './photoFormat';
import type {Photos} from './types';

async function readBase64(uri: string): Promise<string> {
    const file = await (await fetch(uri)).blob();
    return new Promise((resolve, reject) => {
        const reader = new FileReader();
        reader.onload = () => resolve(base64Of(String(reader.result)));
        reader.onerror = () => reject(reader.error);
        reader.readAsDataURL(file);
    });
}

/** The resizer turns the pixels upright and, unless told to keep it, drops all metadata. */
async function shrink(uri: string): Promise<string> {
    const [rotation, folder, keepMetadata] = [0, null, false];
    const resized = await ImageResizer.createResizedImage(
        uri,
        LONGEST_EDGE,
        LONGEST_EDGE,
        'JPEG',
        JPEG_QUALITY * 100,
        rotation,
        folder,
        keepMetadata,
        {mode: 'contain', onlyScaleDown: true},
    );
    return readBase64(resized.uri);
}

export function createPhotos(): Photos {
    return {
        async pick() {
            const {didCancel, errorCode, assets} = await launchImageLibrary({mediaType: 'photo', selectionLimit: 1});
            const uri = assets?.[0]?.uri;
            if (didCancel) {
                return {status: 'cancelled'};
            }
            if (!uri) {
                return {status: errorCode === 'permission' ? 'denied' : 'unreadable'};
            }
            try {
                return {status: 'picked', jpegBase64: await shrink(uri)};
            } catch {
                return {status: 'unreadable'};
            }
        },
        openSettings: () => Linking.openSettings(),
    };
}
