// Installs, and with --build also builds, whatever is missing or out of date. Plain JavaScript: nothing is installed yet.
import {execSync} from 'node:child_process';
import {existsSync, readdirSync, statSync} from 'node:fs';
import path from 'node:path';

const INSTALLED = 'node_modules/.package-lock.json';
const BUILDS = [
    {output: 'server/dist/cli.js', sources: ['core/src', 'server/src'], command: 'npm run -s build -w server'},
    {
        output: 'app/web/dist/index.html',
        sources: ['core/src', 'app/src', 'app/assets', 'app/web'],
        command: 'npm run -s build:web -w app',
    },
];

function lastChange(source) {
    const stats = statSync(source);
    const children = stats.isDirectory() ? readdirSync(source).filter(name => name !== 'dist') : undefined;
    return children ? Math.max(0, ...children.map(name => lastChange(path.join(source, name)))) : stats.mtimeMs;
}

function update({output, sources, command}) {
    if (!existsSync(output) || sources.some(source => lastChange(source) > lastChange(output))) {
        console.error(`> ${command}`);
        execSync(command, {stdio: ['ignore', 2, 2]});
    }
}

update({
    output: INSTALLED,
    sources: ['package-lock.json'],
    command: 'npm install --no-save --include=dev --loglevel=error',
});
if (process.argv.includes('--build')) {
    BUILDS.forEach(build => update({...build, sources: [...build.sources, 'package-lock.json']}));
}
