import {once} from 'node:events';
import {SMTPServer} from 'smtp-server';
import {expect, test} from 'vitest';
import {DAY, MINUTE} from '../src/time';
import {startServer} from './support';

const email = 'a@example.com';
const verify = async (server, code, options = {}) =>
    (await server.call('POST', '/auth/verify', {body: {email, code}, ...options})).status;

async function guess(server, times, options = {}) {
    const statuses = [];
    for (let n = 0; n < times; n++) {
        await server.requestCode(email, options);
        statuses.push(await verify(server, 'wrong', options));
    }
    return statuses;
}

test('an email is one account however it is typed, and no secret is stored', async () => {
    const server = await startServer();
    const first = await server.signIn(email);
    expect((await server.signIn('A@Example.com ')).id).toBe(first.id);
    expect(await server.call('POST', '/auth/code', {body: {email}})).toHaveProperty('body', {delivery: 'console'});
    expect(JSON.stringify(await server.dump())).not.toMatch(
        new RegExp(`${first.token}|"${await server.codeFor(email)}"`),
    );
    expect(await server.call('POST', '/auth/code', {body: {email: 'a@'}})).toMatchObject({
        status: 422,
        body: {error: {message: 'email: Enter a valid email address'}},
    });
});

test('a code works once, for ten minutes', async () => {
    const server = await startServer();
    const code = await server.requestCode(email);
    expect((await Promise.all([verify(server, code), verify(server, code)])).sort()).toEqual([200, 401]);
    const late = await server.requestCode(email);
    server.time += 10 * MINUTE;
    expect(await verify(server, late)).toBe(401);
});

test('five wrong codes stop the tries, asking again does not reset them, and time does', async () => {
    const server = await startServer();
    expect(await guess(server, 6)).toEqual([401, 401, 401, 401, 401, 429]);
    await server.restart();
    expect(await verify(server, await server.requestCode(email))).toBe(429);
    server.time += 10 * MINUTE;
    expect(await verify(server, await server.requestCode(email))).toBe(200);
});

test("a stranger gets 20 guesses a day, and never uses up the owner's", async () => {
    const server = await startServer();
    const statuses = [];
    for (let round = 0; round < 12; round++) {
        await server.requestCode(email);
        statuses.push(...(await guess(server, 12, {address: `2001:db8::${round + 1}`})));
        expect(await verify(server, await server.requestCode(email))).toBe(200);
        server.time += 10 * MINUTE;
    }
    expect(statuses.filter(status => status === 401)).toHaveLength(20);
});

test.each([
    ['', 429],
    ['true', 401],
    ['127.0.0.1', 401],
])('with TRUST_PROXY=%s, a sixth guess from a newly forwarded address gets %i', async (TRUST_PROXY, status) => {
    const server = await startServer({TRUST_PROXY});
    await guess(server, 5, {headers: {'x-forwarded-for': '192.0.2.1'}});
    expect(await guess(server, 1, {headers: {'x-forwarded-for': '192.0.2.9, 192.0.2.1'}})).toEqual([429]);
    expect(await guess(server, 1, {headers: {'x-forwarded-for': '192.0.2.2'}})).toEqual([status]);
});

test('sign-ins that succeed meet no limit', async () => {
    const server = await startServer();
    for (let n = 0; n < 70; n++) {
        expect(await verify(server, await server.requestCode(email))).toBe(200);
    }
});

test('a session slides while it is used, and ends when idle or signed out', async () => {
    const server = await startServer();
    const [used, idle] = [await server.signIn(email), await server.signIn(email)];
    for (let n = 0; n < 2; n++) {
        server.time += 100 * DAY;
        await used.page();
    }
    await expect(idle.page()).rejects.toThrow('unauthorized');

    const other = await server.signIn(email);
    const waiting = expect(used.page(30)).rejects.toThrow('unauthorized');
    await other.call('POST', '/auth/sign-out', {others: true});
    await waiting;
    expect((await other.call('POST', '/auth/sign-out')).status).toBe(200);
    await expect(other.page()).rejects.toThrow('unauthorized');
});

test('ALLOWED_EMAILS closes the server to others, also those who were signed in', async () => {
    const server = await startServer();
    const stranger = await server.signIn(email);
    server.env.ALLOWED_EMAILS = 'Mum@example.com, @family.example';
    await server.restart();
    const ask = async email => (await server.call('POST', '/auth/code', {body: {email}})).status;
    expect(await Promise.all([email, 'mum@example.com', 'b@family.example', 'b@notfamily.example'].map(ask))).toEqual([
        403, 200, 200, 403,
    ]);
    await expect(stranger.page()).rejects.toThrow('unauthorized');
});

test('RATE_LIMIT_PER_MINUTE counts each user alone', async () => {
    const server = await startServer({RATE_LIMIT_PER_MINUTE: '2'});
    const [busy, calm] = [await server.signIn(email), await server.signIn('b@example.com')];
    await busy.page();
    await busy.call('GET', '/account/export');
    expect(await busy.call('GET', '/sync')).toMatchObject({status: 429, body: {error: {code: 'rate_limited'}}});
    expect((await calm.call('GET', '/sync')).status).toBe(200);
});

test('the code goes by mail and not to the log, and a mail server that is down gives a 503', async () => {
    let message = '';
    const smtp = new SMTPServer({
        authOptional: true,
        disableReverseLookup: true,
        disabledCommands: ['STARTTLS'],
        onData: (stream, _, done) => stream.on('data', chunk => (message += chunk)).on('end', done),
    });
    await once(smtp.listen(0, '127.0.0.1'), 'listening');
    const server = await startServer({
        SMTP_URL: `smtp://127.0.0.1:${smtp.server.address().port}`,
        MAIL_FROM: 'kitchen@example.com',
    });
    expect((await server.call('POST', '/auth/code', {body: {email}})).body).toEqual({delivery: 'email'});
    expect(message).toMatch(/From: kitchen@example.com\r\nTo: a@example.com/);
    expect(await verify(server, /code is (\d{6})/.exec(message)[1])).toBe(200);
    expect(server.logs).toEqual([]);

    await new Promise(closed => smtp.close(closed));
    expect(await server.call('POST', '/auth/code', {body: {email}})).toMatchObject({
        status: 503,
        body: {error: {code: 'mail_unavailable'}},
    });
});
