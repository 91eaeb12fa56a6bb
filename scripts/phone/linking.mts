import assert from 'node:assert/strict';
import {existsSync, readdirSync, readFileSync} from 'node:fs';
import {join} from 'node:path';
import {APP, MODULES, PLATFORMS, reactNative} from './project.mjs';

interface Manifest {
    dependencies: Record<string, string>;
    codegenConfig?: {name: string};
}

interface Autolinking {
    project: Record<string, object | null>;
    dependencies: Record<string, {platforms: Record<string, object | null>}>;
}

const manifestIn = (folder: string): Manifest => JSON.parse(readFileSync(join(folder, 'package.json'), 'utf8'));

const nativeLibraries = Object.keys(manifestIn(APP).dependencies).filter(name =>
    existsSync(join(MODULES, name, 'android')),
);

export function checkAutolinking(): void {
    const {project, dependencies}: Autolinking = JSON.parse(reactNative('config'));
    for (const platform of PLATFORMS) {
        assert(project[platform], `React Native finds no ${platform} project.`);
        const unlinked = nativeLibraries.filter(name => !dependencies[name]?.platforms[platform]);
        assert(unlinked.length === 0, `Not linked on ${platform}: ${unlinked.join(', ')}`);
    }
}

export function checkCodegen(output: string): void {
    for (const platform of PLATFORMS) {
        const folder = join(output, `${platform}-codegen`);
        reactNative('codegen', '--platform', platform, '--outputPath', folder);
        // Codegen can log a failure and still exit with success, so look at what it wrote.
        const written = readdirSync(folder, {recursive: true}).join('\n');
        const missing = nativeLibraries.filter(name => {
            const spec = manifestIn(join(MODULES, name)).codegenConfig?.name;
            return spec && !written.includes(spec);
        });
        assert(missing.length === 0, `No ${platform} code was generated for: ${missing.join(', ')}`);
    }
}
