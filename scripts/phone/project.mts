import {execFileSync} from 'node:child_process';
import {join} from 'node:path';

export const APP = join(import.meta.dirname, '../../app');
export const MODULES = join(APP, '../node_modules');
export const PLATFORMS = ['android', 'ios'] as const;

export function reactNative(...args: string[]): string {
    return execFileSync(process.execPath, [join(MODULES, 'react-native/cli.js'), ...args], {
        cwd: APP,
        encoding: 'utf8',
        stdio: 'pipe',
    });
}
