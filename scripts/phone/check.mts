// All that can be checked of the phone app without Xcode or the Android SDK.
import {mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {compileBundles} from './bundles.mjs';
import {checkAutolinking, checkCodegen} from './linking.mjs';
import {checkPaths} from './paths.mjs';

const checks: Record<string, (output: string) => void> = {
    'Paths, resources and fonts': checkPaths,
    Autolinking: checkAutolinking,
    Codegen: checkCodegen,
    'Release bundles, compiled by hermesc': compileBundles,
};

const output = mkdtempSync(join(tmpdir(), 'shared-kitchen-phone-'));
for (const [name, check] of Object.entries(checks)) {
    try {
        check(output);
        console.log(`ok    ${name}`);
    } catch (error) {
        console.error(`FAIL  ${name}\n${(error as Error).message}`);
        process.exitCode = 1;
    }
}
rmSync(output, {recursive: true});
