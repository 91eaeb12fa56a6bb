import {existsSync} from 'node:fs';
import path from 'node:path';

export function findChromium(): string {
    const onPath = (process.env.PATH ?? '')
        .split(path.delimiter)
        .flatMap(folder => ['chromium', 'chromium-browser', 'google-chrome'].map(name => path.join(folder, name)));
    const found = process.env.CHROMIUM ?? onPath.find(existsSync);
    if (!found) {
        throw new Error('Chromium is missing. Install it (apt-get install chromium), or set CHROMIUM to its path.');
    }
    return found;
}
