import {defineConfig} from 'vitest/config';

// The server's whole suite again, on a throw-away PostgreSQL, plus the tests that need one.
export default defineConfig({
    test: {
        root: import.meta.dirname,
        include: ['__tests__/**/*.test.ts', '__tests__/postgres/*.check.ts'],
        globalSetup: '__tests__/support/postgresSetup.mjs',
        testTimeout: 120_000,
        hookTimeout: 120_000,
    },
});
