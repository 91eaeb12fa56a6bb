import {createHash} from 'node:crypto';
import {existsSync, mkdirSync, readFileSync, renameSync, writeFileSync} from 'node:fs';
import {fileURLToPath} from 'node:url';
import babel from '@babel/core';
import workletsPackage from 'react-native-worklets/package.json' with {type: 'json'};
import type {Plugin} from 'vite';

const ANIMATED_CODE = /['"]worklet['"]|react-native-(reanimated|gesture-handler|worklets)/;
const OUR_FILES = /app\/src\/.*\.tsx?$/;
const THEIR_FILES = /node_modules\/react-native-(reanimated|gesture-handler|worklets|keyboard-controller)\/.*\.js$/;
const OPTIONS = {omitNativeOnlyData: true, disableSourceMaps: true};
const CACHE = fileURLToPath(new URL('../../../node_modules/.cache/worklets', import.meta.url));

function compile(code: string, filename: string): string {
    return babel.transformSync(code, {
        filename,
        babelrc: false,
        configFile: false,
        parserOpts: {plugins: filename.endsWith('.ts') ? ['typescript'] : ['typescript', 'jsx']},
        plugins: [['react-native-worklets/plugin', OPTIONS]],
    })!.code!;
}

/** Animations learn what they depend on from this Babel plugin. Without it, dragging silently does nothing. */
export function worklets(): Plugin {
    mkdirSync(CACHE, {recursive: true});
    return {
        name: 'worklets',
        enforce: 'pre',
        transform: {
            filter: {id: [OUR_FILES, THEIR_FILES], code: ANIMATED_CODE},
            // Babel would be most of the build's time, so its output is kept.
            handler(code, filename) {
                const inputs = JSON.stringify([workletsPackage.version, OPTIONS, process.env.NODE_ENV, code]);
                const cached = `${CACHE}/${createHash('sha256').update(inputs).digest('hex')}`;
                if (!existsSync(cached)) {
                    writeFileSync(`${cached}.${process.pid}`, compile(code, filename));
                    renameSync(`${cached}.${process.pid}`, cached);
                }
                return {code: readFileSync(cached, 'utf8'), map: null};
            },
        },
    };
}
