import {execFileSync} from 'node:child_process';
import {join} from 'node:path';
import {MODULES, PLATFORMS, reactNative} from './project.mjs';

const HERMESC_FOLDERS: Record<string, string> = {darwin: 'osx-bin', win32: 'win64-bin'};
const HERMESC = join(MODULES, 'hermes-compiler/hermesc', HERMESC_FOLDERS[process.platform] ?? 'linux64-bin', 'hermesc');

/** Builds each platform's release bundle and compiles it to bytecode, as Gradle and Xcode do. */
export function compileBundles(output: string): void {
    for (const platform of PLATFORMS) {
        const bundle = join(output, `${platform}.js`);
        reactNative(
            'bundle',
            ...['--platform', platform, '--entry-file', 'index.js', '--dev', 'false', '--minify', 'false'],
            ...['--bundle-output', bundle, '--assets-dest', join(output, `${platform}-assets`)],
        );
        execFileSync(HERMESC, ['-emit-binary', '-O', '-w', '-out', join(output, `${platform}.hbc`), bundle]);
    }
}
