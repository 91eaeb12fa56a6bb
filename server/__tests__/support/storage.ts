import {randomUUID} from 'node:crypto';
import {mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import pg from 'pg';

/** Set by `npm run test:postgres`, to run every server test on its throw-away cluster. */
const CLUSTER_URL = process.env.TEST_POSTGRES_URL;

async function runOnCluster(sql) {
    const client = new pg.Client(CLUSTER_URL);
    await client.connect();
    try {
        return await client.query(sql);
    } finally {
        await client.end();
    }
}

/** The settings for a new, empty database, and a way to remove it. */
export async function createStorage() {
    const env = {DATA_DIR: mkdtempSync(join(tmpdir(), 'kitchen-test-')), DATABASE_URL: ''};
    if (CLUSTER_URL) {
        const name = `test_${randomUUID().replaceAll('-', '')}`;
        await runOnCluster(`create database ${name}`);
        env.DATABASE_URL = new URL(name, CLUSTER_URL).href;
    }
    return {env, remove: () => rmSync(env.DATA_DIR, {recursive: true, force: true})};
}
