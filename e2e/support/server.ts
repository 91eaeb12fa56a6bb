import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {setTimeout as realTimeout} from 'node:timers';
import {pathToFileURL} from 'node:url';

const ROOT = path.resolve(__dirname, '../..');
const TSX = pathToFileURL(path.join(ROOT, 'node_modules/tsx/dist/loader.mjs'));

/** The real server in a process of its own, on a throw-away database. */
export async function startServer() {
    const dataDir = mkdtempSync(path.join(tmpdir(), 'kitchen-'));
    let child;
    let output = '';

    async function nextMatch(pattern: RegExp, from: number): Promise<string> {
        for (;;) {
            const match = pattern.exec(output.slice(from));
            if (match) {
                return match[1]!;
            }
            if (child.exitCode !== null) {
                throw new Error(`The server stopped:\n${output}`);
            }
            await new Promise(resolve => realTimeout(resolve, 10));
        }
    }

    function start(port: string) {
        const from = output.length;
        // The data folder is also its working folder, so that no .env of the developer's is read.
        child = spawn(process.execPath, [`--import=${TSX}`, path.join(ROOT, 'server/src/cli.ts')], {
            cwd: dataDir,
            env: {PATH: process.env.PATH, TZ: 'UTC', PORT: port, DATA_DIR: dataDir},
        });
        child.stdout.on('data', data => (output += data));
        child.stderr.on('data', data => (output += data));
        return nextMatch(/(http:\/\/[\d.]+:\d+)\s/, from);
    }

    async function kill() {
        if (child.exitCode === null && child.kill('SIGKILL')) {
            await once(child, 'exit');
        }
    }

    const url = await start('0');

    async function call(method: string, route: string, token?: string, body?: unknown) {
        const response = await fetch(url + route, {
            method,
            headers: {
                ...(token && {authorization: `Bearer ${token}`}),
                ...(body !== undefined && {'content-type': 'application/json'}),
            },
            body: JSON.stringify(body),
        });
        const text = await response.text();
        if (!response.ok) {
            throw new Error(`${method} ${route}: ${response.status} ${text}`);
        }
        return text ? JSON.parse(text) : undefined;
    }

    const lastRead = new Map<string, number>();

    /** The next code that the console shows for this address. */
    async function codeFor(email: string) {
        const line = `Sign-in code for ${email}: `;
        const code = await nextMatch(new RegExp(`${line.replace(/[.+]/g, '\\$&')}(\\d{6})`), lastRead.get(email) ?? 0);
        lastRead.set(email, output.lastIndexOf(line + code) + 1);
        return code;
    }

    async function signIn(email: string) {
        await call('POST', '/auth/code', undefined, {email});
        return call('POST', '/auth/verify', undefined, {email, code: await codeFor(email)});
    }

    let households = 0;

    /** A new home of "Mum", its owner, and "Dad". Each is `{token, user}`. */
    async function household() {
        households += 1;
        const mum = await signIn(`mum@home${households}.example.com`);
        const dad = await signIn(`dad@home${households}.example.com`);
        const {home} = await call('POST', '/homes', mum.token, {name: 'Our flat'});
        const {invite} = await call('POST', '/home/invites', mum.token, {});
        await call('POST', '/homes/join', dad.token, {code: invite.code});
        return {home, mum, dad};
    }

    return {
        url,
        call,
        codeFor,
        signIn,
        household,
        async restart() {
            await kill();
            await start(new URL(url).port);
        },
        async stop() {
            await kill();
            rmSync(dataDir, {recursive: true, force: true});
        },
    };
}
