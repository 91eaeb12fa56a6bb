import {
    type ChangesAnswer,
    type Edit,
    type Home,
    type Invite,
    MAX_BATCH_CHANGES,
    newId,
    NO_ROWS,
    type PendingChange,
    type Row,
    type SyncPage,
    TABLES,
    type Tables,
    withUpdates,
} from '@kitchen/core';
import {type Answer, send} from './http';
import type {ServerProcess} from './ServerProcess';

export const asChange = (edit: Edit): PendingChange => ({...edit, id: newId(), createdAt: new Date().toISOString()});

/** Someone who is signed in, and calls the API as a phone does. */
export class Member {
    homeId: string | null = null;
    cursor?: string;

    private constructor(
        private readonly server: ServerProcess,
        private readonly token: string,
        readonly id: string,
    ) {}

    static async signIn(server: ServerProcess, email: string): Promise<Member> {
        const [code] = await Promise.all([
            server.printed(`Sign-in code for ${email}: `),
            send('POST', `${server.url}/auth/code`, undefined, {email}),
        ]);
        type Session = {token: string; user: Row<'users'>};
        const {body} = await send<Session>('POST', `${server.url}/auth/verify`, undefined, {email, code});
        return new Member(server, body.token, body.user.id);
    }

    /** Signs in Mum and Dad at this domain, and gives them a home. */
    static async household(server: ServerProcess, domain = 'example.com'): Promise<[mum: Member, dad: Member]> {
        const mum = await Member.signIn(server, `mum@${domain}`);
        const dad = await Member.signIn(server, `dad@${domain}`);
        await mum.createHome();
        await dad.join(mum);
        return [mum, dad];
    }

    call<T>(method: string, route: string, body?: object): Promise<Answer<T>> {
        return send(method, this.server.url + route, this.token, body);
    }

    async createHome(): Promise<void> {
        this.homeId = (await this.call<{home: Home}>('POST', '/homes', {name: 'Our home'})).body.home.id;
    }

    async join(owner: Member): Promise<void> {
        const {code} = (await owner.call<{invite: Invite}>('POST', '/home/invites')).body.invite;
        this.homeId = (await this.call<{home: Home}>('POST', '/homes/join', {code})).body.home.id;
    }

    /** Sends one batch, and throws unless all of it is applied. With `since`, the answer carries the changed rows. */
    async push(changes: PendingChange[], since?: string): Promise<void> {
        const {body} = await this.call<ChangesAnswer>('POST', '/changes', {homeId: this.homeId, changes, since});
        const failed = body.results.find(result => result.status !== 'applied');
        if (failed) {
            throw new Error(`A change was not applied: ${JSON.stringify(failed)}`);
        }
        this.cursor = body.sync?.cursor ?? this.cursor;
    }

    async edit(edits: Edit[]): Promise<void> {
        for (let start = 0; start < edits.length; start += MAX_BATCH_CHANGES) {
            await this.push(edits.slice(start, start + MAX_BATCH_CHANGES).map(asChange));
        }
    }

    /** The next page of changes, waiting up to `wait` seconds for one. */
    async poll(wait = 0): Promise<Answer<SyncPage>> {
        const since = this.cursor ? `&since=${encodeURIComponent(this.cursor)}` : '';
        const answer = await this.call<SyncPage>('GET', `/sync?wait=${wait}${since}`);
        this.cursor = answer.body.cursor;
        return answer;
    }

    /** Every page of a full copy, as a new phone fetches it. */
    async download(): Promise<Answer<SyncPage>[]> {
        this.cursor = undefined;
        const pages = [await this.poll()];
        while (pages.at(-1)!.body.more) {
            pages.push(await this.poll());
        }
        return pages;
    }

    async rows(): Promise<Tables> {
        const updates = (await this.download()).flatMap(({body}) =>
            TABLES.flatMap(table => (body.rows[table] ?? []).map((after: Row) => ({table, id: after.id, after}))),
        );
        return withUpdates(NO_ROWS, updates);
    }
}
