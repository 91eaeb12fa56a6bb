import {join} from 'node:path';
import {messageOf, SetupError} from '../errors';
import type {Settings} from '../settings';
import type {Database} from './Database';
import {migrate} from './migrate';
import {SqliteDatabase} from './sqlite';

type Location = Pick<Settings, 'DATA_DIR' | 'DATABASE_URL'>;

export const sqliteFile = ({DATA_DIR}: Location): string => join(DATA_DIR, 'kitchen.db');

/** Opens the database that the settings name, creating or upgrading its tables. */
export async function openDatabase(location: Location): Promise<Database> {
    let database: Database | undefined;
    try {
        database = location.DATABASE_URL
            ? new (await import('./postgres')).PostgresDatabase(location.DATABASE_URL)
            : new SqliteDatabase(sqliteFile(location));
        await migrate(database);
        return database;
    } catch (error) {
        await database?.close();
        const place = location.DATABASE_URL ? 'at DATABASE_URL' : sqliteFile(location);
        throw new SetupError(`Cannot open the database ${place}: ${messageOf(error)}`);
    }
}
