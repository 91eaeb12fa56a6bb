import {readdirSync, readFileSync} from 'node:fs';
import {createRequire} from 'node:module';
import {basename, join} from 'node:path';
import subsetFont from 'subset-font';
import type {Plugin} from 'vite';

const GLYPH_MAP = '@react-native-vector-icons/material-design-icons/glyphmaps/MaterialDesignIcons.json';

// Latin with its accents, punctuation, currency, fractions and minus. Other scripts fall back to the system's font.
const TEXT_RANGES = [
    [0x20, 0x17f],
    [0x218, 0x21b],
    [0x2010, 0x2044],
    [0x20ac, 0x20ac],
    [0x2150, 0x215e],
    [0x2212, 0x2212],
] as const;
const TEXT = TEXT_RANGES.flatMap(([first, last]) => Array.from({length: last - first + 1}, (_, i) => first + i));

function glyphsQuotedIn(folder: string): Record<string, number> {
    const source = readdirSync(folder, {recursive: true, encoding: 'utf8'})
        .filter(file => /\.tsx?$/.test(file))
        .map(file => readFileSync(join(folder, file), 'utf8'))
        .join('\n');
    const quoted = new Set(source.match(/(?<=['"])[a-z0-9-]+(?=['"])/g));
    const glyphs: Record<string, number> = createRequire(import.meta.url)(GLYPH_MAP);
    return Object.fromEntries(Object.entries(glyphs).filter(([name]) => quoted.has(name)));
}

/** Cuts Inter down to Latin, and the icon font and its table of names down to the icons that the source quotes. */
export function subsetFonts(sourceFolder: string): Plugin {
    const glyphs = glyphsQuotedIn(sourceFolder);
    return {
        name: 'subset-fonts',
        apply: 'build',
        enforce: 'pre',
        load: {filter: {id: /glyphmaps\/MaterialDesignIcons\.json$/}, handler: () => JSON.stringify(glyphs)},
        transform: {
            filter: {id: /page\.css$/},
            async handler(css, id) {
                for (const [, path = ''] of [...css.matchAll(/url\('(.+?\.ttf)'\)/g)]) {
                    const font = readFileSync(createRequire(id).resolve(path));
                    const kept = path.includes('Inter') ? TEXT : Object.values(glyphs);
                    const source = await subsetFont(font, String.fromCodePoint(...kept), {
                        targetFormat: 'woff',
                        noLayoutClosure: true,
                    });
                    const asset = this.emitFile({type: 'asset', name: `${basename(path, '.ttf')}.woff`, source});
                    css = css.replace(path, `__VITE_ASSET__${asset}__`);
                }
                return {code: css, map: null};
            },
        },
    };
}
