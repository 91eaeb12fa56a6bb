import type {Field, Row, RowReader, Table} from '@kitchen/core';
import type {Connection} from '../database/Database';
import {storeOf} from './stores';

/** Not an Error, because it is thrown often and a stack trace is slow to make. */
class NotLoaded {
    constructor(readonly load: () => Promise<void>) {}
}

/**
 * Lets core's synchronous rules read from an asynchronous database. Asking for something that is not loaded yet
 * stops the rule; `run` then loads it and starts the rule again, which is safe because rules are pure.
 */
export class LoadedRows implements RowReader {
    private readonly rows = new Map<string, Row | undefined>();
    private readonly lists = new Map<string, Row[]>();

    constructor(
        private readonly connection: Connection,
        private readonly homeId: string | null,
    ) {}

    get<T extends Table>(table: T, id: string): Row<T> | undefined {
        const key = `${table}/${id}`;
        if (!this.rows.has(key)) {
            throw new NotLoaded(() => this.load(table, [id]));
        }
        return this.rows.get(key) as Row<T> | undefined;
    }

    where<T extends Table>(table: T, field: Field<T>, value: string): Row<T>[] {
        const list = this.lists.get(`${table}/${field}/${value}`);
        if (!list) {
            throw new NotLoaded(() => this.loadWhere(table, field, value));
        }
        return list as Row<T>[];
    }

    async run<R>(rule: () => R): Promise<R> {
        for (;;) {
            try {
                return rule();
            } catch (thrown) {
                if (!(thrown instanceof NotLoaded)) {
                    throw thrown;
                }
                await thrown.load();
            }
        }
    }

    /** Loads rows in one query, ahead of the rules that will ask for them one by one. */
    async load(table: Table, ids: string[]): Promise<void> {
        const wanted = ids.filter(id => !this.rows.has(`${table}/${id}`));
        if (wanted.length > 0) {
            const found = await storeOf(table).getMany(this.connection, this.homeId, wanted);
            wanted.forEach(id => this.rows.set(`${table}/${id}`, undefined));
            found.forEach(row => this.rows.set(`${table}/${row.id}`, row));
        }
    }

    private async loadWhere<T extends Table>(table: T, field: Field<T>, value: string): Promise<void> {
        const found = await storeOf(table).where(this.connection, this.homeId, field, value);
        // A row keeps one identity, since that is how a draft tells what has changed.
        const list = found.map(row => this.rows.get(`${table}/${row.id}`) ?? row);
        list.forEach(row => this.rows.set(`${table}/${row.id}`, row));
        this.lists.set(`${table}/${field}/${value}`, list);
    }
}
