import {randomUUID} from 'node:crypto';
import {copyFileSync, existsSync, mkdtempSync, renameSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {isHomeTable, TABLES} from '@kitchen/core';
import {sql} from 'kysely';
import type {Connection, Database} from '../database/Database';
import {migrate} from '../database/migrate';
import {openDatabase, sqliteFile} from '../database/open';
import type {Schema} from '../database/schema';
import {SqliteDatabase} from '../database/sqlite';
import {messageOf, SetupError} from '../errors';
import type {Settings} from '../settings';

type Copied = [table: keyof Schema, key: string[]];

/** What a backup holds, each table after those that it refers to. Sign-ins are left out. */
const COPIED: Copied[] = [
    ...TABLES.map((table): Copied => [table, isHomeTable(table) ? ['homeId', 'id'] : ['id']]),
    ['ingredients', ['recipeId', 'position']],
    ['photos', ['recipeId']],
    ['feeds', ['id']],
    ['feedEntries', ['feed', 'tableName', 'rowId']],
    ['receipts', ['userId', 'id']],
];
const ROWS_AT_ONCE = 100;

/** Row by row rather than file by file, so that a backup of either database restores into either. */
async function copyRows(from: Connection, to: Connection): Promise<void> {
    for (const [table, key] of COPIED) {
        const columns = sql.join(key.map(name => sql.ref(name)));
        let after = sql`true`;
        for (;;) {
            const {rows} = await sql<Record<string, never>>`
                select * from ${sql.table(table)} where ${after} order by ${columns} limit ${ROWS_AT_ONCE}`.execute(
                from.db,
            );
            const last = rows.at(-1);
            if (!last) {
                break;
            }
            await to.db.insertInto(table).values(rows).execute();
            after = sql`(${columns}) > (${sql.join(key.map(name => last[name]))})`;
        }
    }
}

async function using<T>(database: Database, work: (database: Database) => Promise<T>): Promise<T> {
    try {
        return await work(database);
    } finally {
        await database.close();
    }
}

export async function backup(settings: Settings, file: string): Promise<string> {
    if (existsSync(file)) {
        throw new SetupError(`${file} already exists. Name a new file.`);
    }
    if (!settings.DATABASE_URL && !existsSync(sqliteFile(settings))) {
        throw new SetupError(`There is no database at ${sqliteFile(settings)}. Check DATA_DIR.`);
    }
    // Under another name until it is whole, so that an interrupted backup is never mistaken for a good one.
    const unfinished = `${file}.${process.pid}.partial`;
    try {
        await using(await openDatabase(settings), source =>
            using(new SqliteDatabase(unfinished), async copy => {
                await migrate(copy);
                await source.read(from => copy.write(to => copyRows(from, to)));
            }),
        );
        renameSync(unfinished, file);
    } finally {
        rmSync(unfinished, {force: true});
    }
    return `Backed up to ${file}`;
}

async function openBackup(file: string, scratch: string): Promise<Database> {
    let copy: Database | undefined;
    try {
        // An older backup is upgraded on the way, so work on a copy of it.
        copyFileSync(file, scratch);
        copy = new SqliteDatabase(scratch);
        await copy.db.selectFrom('installation').select('epoch').executeTakeFirstOrThrow();
        await migrate(copy);
        return copy;
    } catch (error) {
        await copy?.close();
        throw new SetupError(`${file} is not a usable backup: ${messageOf(error)}`);
    }
}

function replaceAll(target: Database, from: Connection): Promise<void> {
    return target.write(async to => {
        const {db} = to;
        // Waits for running writers, and wakes every waiting phone afterwards.
        const feeds = await db.updateTable('feeds').set({floor: 0}).returning('id').execute();
        feeds.forEach(({id}) => to.wakes.add(id));
        for (const table of ['sessions', 'signInCodes', ...COPIED.map(([name]) => name).reverse()] as const) {
            await db.deleteFrom(table).execute();
        }
        await copyRows(from, to);
        await db.updateTable('invites').set({revoked: 1}).execute();
        await db.updateTable('installation').set({epoch: randomUUID()}).execute();
    });
}

export async function restore(settings: Settings, file: string): Promise<string> {
    const folder = mkdtempSync(join(tmpdir(), 'kitchen-restore-'));
    try {
        await using(await openBackup(file, join(folder, 'backup.db')), async source =>
            using(await openDatabase(settings), target => replaceAll(target, source)),
        );
    } finally {
        rmSync(folder, {recursive: true, force: true});
    }
    return `Restored ${file}. Everyone must sign in again, and every invite code is revoked.
Warning: members removed, recipes unshared and accounts deleted since that backup are back. Do those again.`;
}
