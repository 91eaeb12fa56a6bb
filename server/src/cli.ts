#!/usr/bin/env node
import {existsSync} from 'node:fs';
import {join} from 'node:path';
import {parseArgs} from 'node:util';
import {version} from '../../package.json';
import {messageOf, SetupError} from './errors';
import {readSettings} from './settings';

// This file and its bundle are both two folders below the root.
const WEB_ROOT = join(__dirname, '../../app/web/dist');

const HELP = `Usage: shared-kitchen [command]

Commands:
  serve            Serve the API and the web app (the default)
  backup <file>    Copy all data to a new file; safe while the server runs
  restore <file>   Replace all data with a backup's; everyone signs in again

Options:
  -h, --help       Show this text
  -v, --version    Show the version

Settings, from the environment or from .env in the current folder:
  PORT                    Port to listen on (3000); 0 picks a free one
  HOST                    Address to listen on (127.0.0.1); 0.0.0.0 lets other devices in
  DATA_DIR                Folder of the SQLite database (your user's data folder)
  DATABASE_URL            A PostgreSQL database to use instead
  SMTP_URL, MAIL_FROM     Mail for sign-in codes; without it they are printed here
  TLS_CERT, TLS_KEY       PEM files, to serve HTTPS
  TRUST_PROXY             true behind one proxy, or the addresses of the proxies
  ALLOWED_EMAILS          The only addresses or @domains that may sign in
  RATE_LIMIT_PER_MINUTE   Calls a minute for each signed-in user (6000)`;

async function run(): Promise<void> {
    const {values, positionals} = parseArgs({
        allowPositionals: true,
        options: {help: {type: 'boolean', short: 'h'}, version: {type: 'boolean', short: 'v'}},
    });
    if (values.help || values.version) {
        return console.log(values.help ? HELP : version);
    }
    if (existsSync('.env')) {
        process.loadEnvFile();
    }
    const [command = 'serve', file, ...extra] = positionals;
    if (command === 'serve' && !file) {
        const settings = readSettings(process.env);
        return (await import('./commands/serve')).serve(settings, WEB_ROOT);
    }
    if ((command === 'backup' || command === 'restore') && file && extra.length === 0) {
        const settings = readSettings(process.env);
        return console.log(await (await import('./commands/backups'))[command](settings, file));
    }
    throw new SetupError('Expected "serve", "backup <file>" or "restore <file>". See --help.');
}

run().catch((error: unknown) => {
    console.error(messageOf(error));
    process.exitCode = 1;
});
