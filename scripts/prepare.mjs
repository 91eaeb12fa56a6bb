// npm runs this after installing a clone, and before packing one, also when it installs from a git URL.
import {execSync} from 'node:child_process';
import {realpathSync} from 'node:fs';
import path from 'node:path';

const run = command => execSync(command, {stdio: ['ignore', 2, 2]});

run('patch-package --error-on-fail');

// An install from a git URL skips prepack. It is the one that starts outside the checkout.
if (path.relative('.', realpathSync(process.env.INIT_CWD)).startsWith('..')) {
    run('npm run build');
}
