import {execFileSync} from 'node:child_process';
import {randomBytes} from 'node:crypto';
import {once} from 'node:events';
import {chownSync, existsSync, mkdtempSync, readdirSync, rmSync, writeFileSync} from 'node:fs';
import {createServer} from 'node:net';
import {tmpdir} from 'node:os';
import {delimiter, join} from 'node:path';

// Debian keeps the server's programs off the PATH.
const DEBIAN = '/usr/lib/postgresql';

function findPrograms() {
    const versions = existsSync(DEBIAN) ? readdirSync(DEBIAN).sort((a, b) => b - a) : [];
    const folders = [...process.env.PATH.split(delimiter), ...versions.map(version => join(DEBIAN, version, 'bin'))];
    const folder = folders.find(candidate => existsSync(join(candidate, 'initdb')));
    if (!folder) {
        throw new Error('PostgreSQL is not installed. Try "apt install postgresql" or "brew install postgresql".');
    }
    return folder;
}

/** PostgreSQL refuses to run as root. */
function unprivilegedUser() {
    const id = flag => Number(execFileSync('id', [flag, 'nobody']));
    return process.getuid?.() === 0 ? {uid: id('-u'), gid: id('-g')} : undefined;
}

async function freePort() {
    const probe = createServer().listen(0, '127.0.0.1');
    await once(probe, 'listening');
    const {port} = probe.address();
    await once(probe.close(), 'close');
    return port;
}

/** Starts a throw-away PostgreSQL on loopback. `stop` and `start` take it down and up; `remove` ends it for good. */
export async function startCluster() {
    const programs = findPrograms();
    const user = unprivilegedUser();
    const folder = mkdtempSync(join(tmpdir(), 'kitchen-postgres-'));
    const password = randomBytes(16).toString('hex');
    writeFileSync(join(folder, 'password'), password);
    if (user) {
        [folder, join(folder, 'password')].forEach(path => chownSync(path, user.uid, user.gid));
    }
    const port = await freePort();
    const run = (program, ...args) =>
        execFileSync(join(programs, program), ['-D', 'data', ...args], {...user, cwd: folder, stdio: 'pipe'});
    const options = `-p ${port} -c listen_addresses=127.0.0.1 -c unix_socket_directories= -c max_connections=300`;
    const start = () => run('pg_ctl', 'start', '--wait', '--log', 'log', '-o', options);
    const stop = () => run('pg_ctl', 'stop', '--wait', '--mode', 'immediate');

    run(
        'initdb',
        '--username=kitchen',
        '--pwfile=password',
        '--auth=scram-sha-256',
        '-E',
        'UTF8',
        '--locale=C',
        '--no-sync',
    );
    start();
    return {
        url: `postgres://kitchen:${password}@127.0.0.1:${port}/postgres`,
        start,
        stop,
        remove() {
            if (existsSync(join(folder, 'data', 'postmaster.pid'))) {
                stop();
            }
            rmSync(folder, {recursive: true, force: true});
        },
    };
}
