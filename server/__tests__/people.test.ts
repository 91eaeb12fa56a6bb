import {randomUUID} from 'node:crypto';
import {expect, test} from 'vitest';
import {DAY, MINUTE} from '../src/time';
import {addItem, addRecipe, change, startServer} from './support';
import {putPhoto} from './support/photos';

async function planSharedRecipe(server, person, name) {
    const recipe = addRecipe(name, {visibility: 'home', ingredients: [{id: randomUUID(), name: `${name} spice`}]});
    const {today} = server;
    await person.send(
        recipe,
        change('plannedMeals', 'insert', {
            id: randomUUID(),
            date: today,
            today,
            slot: 'dinner',
            recipeId: recipe.payload.id,
        }),
    );
    await putPhoto(person, recipe.payload.id);
    return recipe.payload.id;
}

test('a code is taken in any case and with spaces, until it is revoked or expires; guessing is limited', async () => {
    const server = await startServer();
    const {owner, home} = await server.household();
    const guest = await server.signIn('a@example.com');
    const join = code => guest.call('POST', '/homes/join', {code});
    const expired = await owner.invite();
    server.time += 7 * DAY;
    const [revoked, live] = [await owner.invite(), await owner.invite()];
    await owner.call('DELETE', `/home/invites/${revoked}`);
    for (const code of [expired, revoked, '\0', ...Array(7).fill('AAAAAAAA')]) {
        expect((await join(code)).body.error.message).toBe('Code invalid or expired');
    }
    expect((await join(live)).status).toBe(429);
    server.time += 10 * MINUTE;
    expect((await join(` ${live.slice(0, 4)} ${live.slice(4).toLowerCase()}`)).body.home.id).toBe(home.id);
    expect((await owner.rows()).users).toHaveLength(3);
    expect((await guest.rows()).users).toHaveLength(3);
});

test('two homes created at once leave the user in one', async () => {
    const server = await startServer();
    const person = await server.signIn('a@example.com');
    const answers = await Promise.all(['One', 'Two'].map(name => person.call('POST', '/homes', {name})));
    expect(answers.map(({status}) => status).sort()).toEqual([200, 409]);
    expect((await server.dump()).homes).toHaveLength(1);
});

test('removal ends a waiting sync, keeps their recipes, and leaves placeholders', async () => {
    const server = await startServer();
    const {owner, member} = await server.household();
    const id = await planSharedRecipe(server, member, 'Goulash');
    await Promise.all([owner.rows(), member.rows()]);
    const waiting = member.page(30);
    await owner.call('DELETE', `/home/members/${member.id}`);

    expect((await waiting).reset).toBe(true);
    expect(await member.rows()).toMatchObject({homes: [], plannedMeals: [], recipes: [{id, visibility: 'private'}]});
    expect(await member.send(addItem('Milk')[1], addRecipe('Stew'))).toMatchObject([
        {status: 'refused'},
        {status: 'applied'},
    ]);
    expect(await owner.rows()).toMatchObject({
        users: [{id: owner.id}],
        invites: [{revoked: true}],
        recipes: [{name: 'Goulash', isPlaceholder: true}],
    });
    expect((await owner.call('GET', `/recipes/${id}/photo`)).status).toBe(404);
});

test('an owner transfers before leaving, and deleting a home keeps its recipes', async () => {
    const server = await startServer();
    const {owner, member, home} = await server.household();
    await planSharedRecipe(server, member, 'Goulash');
    expect((await owner.call('POST', '/home/leave')).status).toBe(409);
    await owner.call('POST', '/home/transfer', {userId: member.id});
    expect((await owner.call('POST', '/home/leave')).status).toBe(200);
    expect((await member.call('DELETE', '/home')).status).toBe(200);
    expect((await member.rows()).recipes).toMatchObject([{name: 'Goulash', visibility: 'private'}]);
    expect(JSON.stringify(await server.dump())).not.toContain(home.id);
});

test('an export holds all that the user can see, photos included', async () => {
    const server = await startServer();
    const {owner, member} = await server.household();
    const id = await planSharedRecipe(server, member, 'Goulash');
    await owner.send(addItem('Milk'), addRecipe('Secret'));
    const {exportedAt, photos, ...tables} = (await member.call('GET', '/account/export')).body;
    expect(tables).toEqual(await member.rows());
    expect(photos).toEqual({[id]: expect.stringMatching(/^data:image\/jpeg;base64,\/9j\//)});
});

test('nothing of a deleted account is left in any table, and the others carry on', async () => {
    const server = await startServer();
    const {owner, member} = await server.household();
    await owner.send(
        addItem('Milk'),
        addRecipe('Secret stew'),
        change('users', 'update', {id: owner.id, version: 1, displayName: 'Chef Mum'}),
    );
    await planSharedRecipe(server, owner, 'Secret pie');
    await server.requestCode(owner.user.email);
    await member.rows();
    expect((await owner.call('DELETE', '/account')).status).toBe(409);
    expect((await owner.call('DELETE', '/account', {successorId: member.id})).status).toBe(200);

    const tables = await server.dump();
    expect(JSON.stringify(tables)).not.toMatch(/mum@|Chef Mum|Secret /);
    expect(tables).toMatchObject({photos: [], ingredients: [], receipts: [], sessions: [{userId: member.id}]});
    await expect(owner.page()).rejects.toThrow('unauthorized');
    expect(await member.rows()).toMatchObject({
        homes: [{ownerId: member.id}],
        users: [{id: member.id}],
        groceryItems: [{}],
        plannedMeals: [],
    });

    await member.call('DELETE', '/account');
    const left = Object.entries(await server.dump()).filter(([, rows]) => rows.length > 0);
    expect(left.map(([table]) => table).sort()).toEqual(['attempts', 'installation', 'migrations']);
});
