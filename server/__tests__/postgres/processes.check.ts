import {expect, onTestFinished, test, vi} from 'vitest';
import {addItem, Person, startServer} from '../support';
import {Command} from '../support/command';
import {startCluster} from '../support/postgresCluster.mjs';
import {createStorage} from '../support/storage';

test('two processes start together and serve one home, with one count of wrong codes', async () => {
    const {env, remove} = await createStorage();
    onTestFinished(remove);
    const servers = await Promise.all([new Command(env).listening(), new Command(env).listening()]);
    const {owner, member} = await servers[0].household();
    member.server = servers[1];
    await member.rows();
    const waiting = member.page(30);
    await owner.send(addItem('Egg', {quantity: 1}));
    expect((await waiting).rows.groceryItems).toHaveLength(1);

    const twins = servers.map(server => Object.assign(new Person(server, owner), {homeId: owner.homeId}));
    const adds = Array.from({length: 50}, () => addItem('Egg', {quantity: 1}));
    await Promise.all(adds.flatMap(add => [...twins.map(twin => twin.send(add)), member.send(addItem('Egg'))]));
    expect((await member.rows()).groceryItems).toMatchObject([{quantity: 101}]);

    const body = {email: 'a@example.com', code: 'wrong'};
    await servers[0].requestCode(body.email);
    const guesses = await Promise.all(
        Array.from({length: 20}, (_, n) => servers[n % 2].call('POST', '/auth/verify', {body})),
    );
    expect(guesses.filter(({status}) => status === 401)).toHaveLength(5);
});

test('a stopped PostgreSQL gives a 503, and waiting phones are woken again once it is back', async () => {
    const cluster = await startCluster();
    onTestFinished(cluster.remove);
    const server = await startServer({DATABASE_URL: cluster.url});
    const {owner, member} = await server.household();
    await member.rows();
    const add = addItem('Milk');

    cluster.stop();
    expect((await owner.call('POST', '/changes', {homeId: owner.homeId, changes: add})).status).toBe(503);
    expect((await server.call('GET', '/health')).status).toBe(503);
    cluster.start();
    await vi.waitFor(() => member.page(), {timeout: 30_000});
    const waiting = member.page(30);
    await member.call('GET', '/account/export');
    await owner.send(add);
    expect((await waiting).rows.groceryItems).toHaveLength(1);
});
