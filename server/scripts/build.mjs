import {join} from 'node:path';
import {build} from 'esbuild';

await build({
    absWorkingDir: join(import.meta.dirname, '..'),
    entryPoints: ['src/cli.ts'],
    outfile: 'dist/cli.js',
    bundle: true,
    platform: 'node',
    target: 'node20',
    // Names stay, for readable stack traces.
    minifySyntax: true,
    minifyWhitespace: true,
    lineLimit: 200,
    external: ['better-sqlite3', 'sharp'],
    logLevel: 'warning',
});
