// Draws the app's icon for the browser, iOS and Android. The results are committed; run this after changing the mark.
import {mkdir, writeFile} from 'node:fs/promises';
import {dirname, join} from 'node:path';
import sharp from 'sharp';
import {APP} from './project.mjs';

const BLUE = '#1668c4';
// On a 24 by 24 grid: a roof as the lid of a pot, with a tick cut out of it.
const MARK = [
    'M11.3 2.3a1.2 1.2 0 0 1 1.4 0l7.9 5.8a0.6 0.6 0 0 1 -0.4 1.1H3.8a0.6 0.6 0 0 1 -0.4 -1.1z',
    'M4.5 10.6h15v1.3h1.9a1 1 0 0 1 0 2h-1.9v3.6a3.8 3.8 0 0 1 -3.8 3.8H8.3a3.8 3.8 0 0 1 -3.8 -3.8v-3.6H2.6a1 1 0 0 1 0 -2h1.9z',
    'M7.9 15.9l3 3l5.2 -5.2l-1.2 -1.2l-4 4l-1.8 -1.8z',
].join('');

const ANDROID = 'android/app/src/main/res';
const IOS = 'ios/SharedKitchen/Images.xcassets';

function svg(cornerRadius: number): string {
    return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 36 36">
    <rect width="36" height="36" rx="${cornerRadius}" fill="${BLUE}"/>
    <path transform="translate(6 6)" fill="#ffffff" fill-rule="evenodd" d="${MARK}"/>
</svg>
`;
}

function androidVector(sizeDp: number, margin: number): string {
    return `<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="${sizeDp}dp"
    android:height="${sizeDp}dp"
    android:viewportWidth="${24 + 2 * margin}"
    android:viewportHeight="${24 + 2 * margin}">
    <group android:translateX="${margin}" android:translateY="${margin}">
        <path android:fillColor="#ffffff" android:fillType="evenOdd" android:pathData="${MARK}" />
    </group>
</vector>
`;
}

function png(size: number, shape: 'square' | 'rounded'): Promise<Buffer> {
    const image = sharp(Buffer.from(svg(shape === 'square' ? 0 : 8))).resize(size);
    // The App Store refuses an icon with an alpha channel.
    return (shape === 'square' ? image.removeAlpha() : image).png({compressionLevel: 9}).toBuffer();
}

const files: Record<string, string | Buffer> = {
    'assets/app-icon/icon.svg': svg(8),
    // Square, with the mark inside the safe zone, so that a home screen can mask them.
    'assets/app-icon/icon-192.png': await png(192, 'square'),
    'assets/app-icon/icon-512.png': await png(512, 'square'),
    [`${IOS}/AppIcon.appiconset/icon.png`]: await png(1024, 'square'),
    [`${IOS}/LaunchIcon.imageset/icon.png`]: await png(288, 'rounded'),
    [`${ANDROID}/mipmap-xxxhdpi/ic_launcher.png`]: await png(192, 'rounded'),
    [`${ANDROID}/drawable/ic_launcher_foreground.xml`]: androidVector(108, 15),
    [`${ANDROID}/drawable/ic_notification.xml`]: androidVector(24, 0),
};

for (const [path, content] of Object.entries(files)) {
    await mkdir(dirname(join(APP, path)), {recursive: true});
    await writeFile(join(APP, path), content);
}
