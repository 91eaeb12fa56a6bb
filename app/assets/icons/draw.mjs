// Draws the images of the native tab bar and top bar from the icon font: node app/assets/icons/draw.mjs
import {createRequire} from 'node:module';
import {fileURLToPath} from 'node:url';
import sharp from 'sharp';

const require = createRequire(import.meta.url);
const glyphs = require('@react-native-vector-icons/material-design-icons/glyphmaps/MaterialDesignIcons.json');
const fontfile = require.resolve('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');

const POINTS = 24;
const CANVAS = 480;
const icons = {
    cart: 'cart-outline',
    fridge: 'fridge-outline',
    book: 'book-open-page-variant-outline',
    calendar: 'calendar-month-outline',
    cog: 'cog-outline',
    plus: 'plus',
    share: 'share-variant-outline',
    back: 'arrow-left',
    close: 'close',
};

for (const [file, name] of Object.entries(icons)) {
    const text = {text: String.fromCodePoint(glyphs[name]), font: `Material Design Icons ${CANVAS}`, fontfile};
    const glyph = await sharp({text: {...text, dpi: 72, rgba: true}})
        .png()
        .toBuffer();
    const centred = await sharp({create: {width: CANVAS, height: CANVAS, channels: 4, background: '#0000'}})
        .composite([{input: glyph}])
        .png()
        .toBuffer();
    for (const scale of [1, 2, 3]) {
        const target = new URL(`${file}${scale > 1 ? `@${scale}x` : ''}.png`, import.meta.url);
        await sharp(centred)
            .resize(POINTS * scale)
            .png({palette: true})
            .toFile(fileURLToPath(target));
    }
}
