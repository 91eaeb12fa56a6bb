import {copyFileSync, mkdtempSync, readdirSync, readFileSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {basename, join} from 'node:path';
import {onTestFinished} from 'vitest';
import {sqliteFile} from '../../src/database/open';
import {startServer} from '../support';

/** Each release's database, and what its server answered. They are never edited: a failing one needs a migration. */
export const RELEASES = readdirSync(import.meta.dirname)
    .filter(name => name.endsWith('.db'))
    .map(name => basename(name, '.db'))
    .map(version => ({
        version,
        file: join(import.meta.dirname, `${version}.db`),
        ...JSON.parse(readFileSync(join(import.meta.dirname, `${version}.json`), 'utf8')),
    }));

/** Today's server on a copy of a release's database, with its clock at the time of the recording. */
export function startServerOn({file, time}) {
    const DATA_DIR = mkdtempSync(join(tmpdir(), 'kitchen-stored-'));
    onTestFinished(() => rmSync(DATA_DIR, {recursive: true, force: true}));
    copyFileSync(file, sqliteFile({DATA_DIR}));
    return startServer({DATA_DIR, DATABASE_URL: ''}, {now: () => time});
}
