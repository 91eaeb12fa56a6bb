import {describe, expect, test} from 'vitest';
import {restore} from '../src/commands/backups';
import {readSettings} from '../src/settings';
import {RELEASES, startServerOn} from './stored/releases';
import {addItem, Person, startServer} from './support';

describe.each(RELEASES)('the database of $version', release => {
    async function open() {
        const mum = new Person(await startServerOn(release), {token: release.token, user: {id: release.userId}});
        return Object.assign(mum, {homeId: release.homeId});
    }

    async function expectEverything(mum) {
        await mum.rows();
        expect(mum.tables).toMatchObject(release.rows);
        expect((await mum.call('GET', release.photo.route)).raw.toString('base64')).toBe(release.photo.base64);
    }

    test('keeps its sign-in, every row and its photo', async () => {
        await expectEverything(await open());
    });

    test('keeps private recipes private', async () => {
        const dad = await (await startServerOn(release)).signIn('dad@example.com');
        const names = (await dad.rows()).recipes.map(({name}) => name);
        expect(names).toContain('Red lentil soup');
        expect(names).not.toContain('Birthday cake');
    });

    test('does not apply a change from before the upgrade again', async () => {
        const mum = await open();
        expect(await mum.send(release.sent)).toMatchObject([{status: 'applied'}]);
        await expectEverything(mum);
    });

    test('takes a new change, and sends it to a cursor from before the upgrade', async () => {
        const mum = Object.assign(await open(), {cursor: release.cursor});
        await mum.send(addItem('Tahini', {quantity: 2}));
        expect(await mum.page()).toMatchObject({reset: false, rows: {groceryItems: [{quantity: 2}]}});
    });

    test('restores into a new server', async () => {
        const server = await startServer({}, {now: () => release.time});
        await restore(readSettings(server.env), release.file);
        const mum = await server.signIn('mum@example.com');
        await mum.rows();
        const {invites: _revoked, ...rows} = release.rows;
        expect(mum.tables).toMatchObject(rows);
    });
});
