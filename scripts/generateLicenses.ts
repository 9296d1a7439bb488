/** Writes assets/licenses.json for the direct dependencies and every package in the bundles. */
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { sortBy, uniqBy } from 'es-toolkit';
import type { PackageLicense } from '@/types/license';
import { dependencies } from '../package.json';
import { exportBundles, getBundledPackageDirectories, PROJECT_DIRECTORY } from './exportBundles';

function readLicense(relativeDirectory: string): PackageLicense {
    const directory = path.join(PROJECT_DIRECTORY, relativeDirectory);
    const readText = (fileName: string): string =>
        readFileSync(path.join(directory, fileName), 'utf8').trim();
    const { name, version, license } = JSON.parse(readText('package.json')) as PackageLicense;
    const text = readdirSync(directory)
        .filter((fileName) => /^(licen[sc]e|notice)/i.test(fileName))
        .map(readText)
        .join('\n\n');
    return { name, version, license, text };
}

const directories = [
    ...Object.keys(dependencies).map((name) => `node_modules/${name}`),
    ...getBundledPackageDirectories(exportBundles()),
];
const licenses = sortBy(
    uniqBy(directories.map(readLicense), ({ name }) => name),
    [({ name }) => name.replace('@', '')],
);
writeFileSync(
    path.join(PROJECT_DIRECTORY, 'assets/licenses.json'),
    `${JSON.stringify(licenses, null, 1)}\n`,
);
