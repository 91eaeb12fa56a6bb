import {randomUUID} from 'node:crypto';
import {catalogItemIdOf, NO_ROWS, TABLES, withUpdates} from '@kitchen/core';
import {sql} from 'kysely';
import {onTestFinished} from 'vitest';
import {createServer} from '../../src/createServer';
import {readSettings} from '../../src/settings';
import {createStorage} from './storage';

export const change = (table, op, payload) => ({
    id: randomUUID(),
    table,
    op,
    payload,
    createdAt: new Date().toISOString(),
});

/** The two changes that put a named item on the grocery list. */
export const addItem = (name, fields = {}) => [
    change('catalogItems', 'insert', {id: catalogItemIdOf(name), name}),
    change('groceryItems', 'insert', {id: randomUUID(), catalogItemId: catalogItemIdOf(name), ...fields}),
];

export const addRecipe = (name, fields = {}) => change('recipes', 'insert', {id: randomUUID(), name, ...fields});

/** One signed-in device. `server` is anything with a `call(method, url, {token, body, headers})`. */
export class Person {
    homeId = null;
    cursor;
    tables = NO_ROWS;

    constructor(server, {token, user}) {
        Object.assign(this, {server, token, user, id: user.id});
    }

    /** Resolves to `{status, body, headers, raw}`. */
    call(method, url, body?, headers?) {
        return this.server.call(method, url, {token: this.token, body, headers});
    }

    /** Sends changes made in `this.homeId`, and resolves to their results. */
    async send(...changes) {
        const {body} = await this.call('POST', '/changes', {homeId: this.homeId, changes: changes.flat()});
        return body.results ?? Promise.reject(new Error(JSON.stringify(body)));
    }

    /** Fetches one page since the last, and applies it to `this.tables`. */
    async page(wait = 0) {
        const {body} = await this.call('GET', `/sync?wait=${wait}${this.cursor ? `&since=${this.cursor}` : ''}`);
        if (body.error) {
            throw new Error(body.error.code);
        }
        const updates = TABLES.flatMap(table => [
            ...(body.rows[table] ?? []).map(after => ({table, id: after.id, after})),
            ...(body.removed[table] ?? []).map(id => ({table, id})),
        ]);
        this.tables = withUpdates(body.reset ? NO_ROWS : this.tables, updates);
        this.cursor = body.cursor;
        return body;
    }

    /** Catches up, and resolves to a list of rows for each table. */
    async rows() {
        while ((await this.page()).more) {
            // Each page is applied as it comes.
        }
        return Object.fromEntries(TABLES.map(table => [table, Object.values(this.tables[table])]));
    }

    async createHome(name = 'Our home') {
        const {home} = (await this.call('POST', '/homes', {name})).body;
        this.homeId = home.id;
        return home;
    }

    async invite() {
        return (await this.call('POST', '/home/invites')).body.invite.code;
    }

    async join(owner) {
        this.homeId = (await this.call('POST', '/homes/join', {code: await owner.invite()})).body.home.id;
    }
}

/** What tests do with a server, whether it runs in this process or in another. */
export class Client {
    logs = [];

    async codeFor(email) {
        return this.logs.findLast(line => line.startsWith(`Sign-in code for ${email}: `))?.slice(-6);
    }

    async requestCode(email, options = {}) {
        await this.call('POST', '/auth/code', {body: {email}, ...options});
        return this.codeFor(email.trim().toLowerCase());
    }

    async signIn(email) {
        const code = await this.requestCode(email);
        return new Person(this, (await this.call('POST', '/auth/verify', {body: {email, code}})).body);
    }

    /** Mum owns a home, and Dad has joined it. */
    async household() {
        const owner = await this.signIn('mum@example.com');
        const member = await this.signIn('dad@example.com');
        const home = await owner.createHome();
        await member.join(owner);
        return {owner, member, home};
    }
}

class TestServer extends Client {
    /** The server's clock, in milliseconds. Add to it to move time on. */
    time = Date.now();

    constructor(env, options) {
        super();
        Object.assign(this, {env, options});
    }

    get today() {
        return new Date(this.time).toISOString().slice(0, 10);
    }

    async open() {
        const options = {now: () => this.time, log: line => this.logs.push(line), ...this.options};
        this.app = await createServer(readSettings(this.env), options);
    }

    async restart() {
        await this.app.close();
        await this.open();
    }

    async call(method, url, {token, body, headers, address} = {}) {
        const answer = await this.app.inject({
            method,
            url,
            payload: body,
            remoteAddress: address,
            headers: {...(token && {authorization: `Bearer ${token}`}), ...headers},
        });
        const isJson = answer.headers['content-type']?.includes('json') && !answer.headers['content-encoding'];
        return {
            status: answer.statusCode,
            headers: answer.headers,
            raw: answer.rawPayload,
            body: isJson ? answer.json() : undefined,
        };
    }

    /** Every row of every table in the database. */
    async dump() {
        const {db} = this.app.context.database;
        const tables = {};
        for (const {name} of await db.introspection.getTables()) {
            const {rows} = await sql`select * from ${sql.table(name)}`.execute(db);
            tables[name] = rows.sort((a, b) => JSON.stringify(a).localeCompare(JSON.stringify(b)));
        }
        return tables;
    }
}

/** A real server on a new database, closed and removed when the calling test ends. `env` holds extra settings. */
export async function startServer(env = {}, options = {}) {
    const storage = await createStorage();
    const server = new TestServer({...storage.env, ...env}, options);
    onTestFinished(async () => {
        await server.app?.close();
        storage.remove();
    });
    await server.open();
    return server;
}
