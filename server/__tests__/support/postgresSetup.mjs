import {startCluster} from './postgresCluster.mjs';

export async function setup() {
    const cluster = await startCluster();
    process.env.TEST_POSTGRES_URL = cluster.url;
    return cluster.remove;
}
