import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

export const PROJECT_DIRECTORY = path.join(__dirname, '..');
const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'dist');
const PLATFORMS = ['ios', 'android'];

export interface Bundle {
    platform: string;
    bytecodePath: string;
    sizeBytes: number;
    /** Every bundled module, relative to the project and without a leading slash. */
    sourcePaths: string[];
}

function readBundle(platform: string): Bundle {
    const directory = path.join(OUTPUT_DIRECTORY, '_expo/static/js', platform);
    const fileName = readdirSync(directory).find((name) => name.endsWith('.hbc'));
    if (!fileName) throw new Error(`Export produced no Hermes bytecode: platform=${platform}`);
    const bytecodePath = path.join(directory, fileName);
    const { sources } = JSON.parse(readFileSync(`${bytecodePath}.map`, 'utf8')) as {
        sources: string[];
    };
    return {
        platform,
        bytecodePath,
        sizeBytes: statSync(bytecodePath).size,
        sourcePaths: sources.map((source) => source.replace(/^\//, '')),
    };
}

/** Exports the production entry as Hermes bytecode for both platforms. */
export function exportBundles(): Bundle[] {
    const platformOptions = PLATFORMS.flatMap((platform) => ['--platform', platform]);
    execFileSync('npx', ['expo', 'export', '--source-maps', ...platformOptions], {
        cwd: PROJECT_DIRECTORY,
        env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
        stdio: ['ignore', 'ignore', 'inherit'],
    });
    return PLATFORMS.map(readBundle);
}

/** Returns the `node_modules` directory of each package that has a module in `bundles`. */
export function getBundledPackageDirectories(bundles: Bundle[]): string[] {
    const directories = bundles
        .flatMap(({ sourcePaths }) => sourcePaths)
        .flatMap(
            (sourcePath) => /^(.*\/)?node_modules\/(@[^/]+\/)?[^/]+/.exec(sourcePath)?.[0] ?? [],
        );
    return [...new Set(directories)];
}
