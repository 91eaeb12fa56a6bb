import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {createInterface} from 'node:readline';
import {fileURLToPath} from 'node:url';
import {createRequire} from 'node:module';
import {onTestFinished, vi} from 'vitest';
import {Client} from './index';

const CLI = fileURLToPath(new URL('../../src/cli.ts', import.meta.url));
const TSX = createRequire(import.meta.url).resolve('tsx');

/** The `shared-kitchen` command in a process of its own, ended with the calling test. */
export class Command extends Client {
    constructor(env, ...args) {
        super();
        this.child = spawn(process.execPath, ['--import', TSX, CLI, ...args], {
            cwd: env.DATA_DIR,
            env: {PORT: '0', ...env},
        });
        for (const input of [this.child.stdout, this.child.stderr]) {
            createInterface({input}).on('line', line => this.logs.push(line));
        }
        this.ended = once(this.child, 'close').then(([status]) => ({status, lines: this.logs}));
        onTestFinished(async () => {
            this.child.kill('SIGKILL');
            await this.ended;
        });
    }

    async listening() {
        this.url = await vi.waitUntil(() => this.logs.join('\n').match(/https?:\/\/\S+/)?.[0], {timeout: 30_000});
        return this;
    }

    codeFor(email) {
        return vi.waitUntil(() => super.codeFor(email), {timeout: 60_000});
    }

    async call(method, url, {token, body} = {}) {
        const headers = {'content-type': 'application/json', ...(token && {authorization: `Bearer ${token}`})};
        const answer = await fetch(this.url + url, {method, headers, body: JSON.stringify(body)});
        return {status: answer.status, body: await answer.json()};
    }
}
