/** Fails when a production bundle holds development code, or a package without a listed licence. */
import licenses from '@assets/licenses.json';
import { exportBundles, getBundledPackageDirectories } from './exportBundles';

const bundles = exportBundles();
const problems: string[] = [];

for (const { platform, sizeBytes, sourcePaths } of bundles) {
    console.log(`${platform}: ${(sizeBytes / 1e6).toFixed(1)} MB, ${sourcePaths.length} modules`);
    if (!sourcePaths.includes('src/entry.tsx')) {
        problems.push(`Source map lacks src/entry.tsx: platform=${platform}`);
    }
    for (const sourcePath of sourcePaths) {
        if (/^(dev|test|bench)\/|^src\/.*\.test\./.test(sourcePath)) {
            problems.push(`Development code is bundled: platform=${platform}, path=${sourcePath}`);
        }
    }
}

for (const directory of getBundledPackageDirectories(bundles)) {
    if (!licenses.some(({ name }) => directory.endsWith(`node_modules/${name}`))) {
        problems.push(`Licence is not listed, run npm run licenses:generate: path=${directory}`);
    }
}

for (const problem of problems) console.error(problem);
process.exitCode = problems.length > 0 ? 1 : 0;
