import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import type { RemoteFile } from '../servers/FileTree';

export const SAMPLE_DIRECTORY = path.join(__dirname, 'videos');

export function loadSampleFiles(): RemoteFile[] {
    return readdirSync(SAMPLE_DIRECTORY, { recursive: true, withFileTypes: true })
        .filter((entry) => entry.isFile())
        .map((entry) => path.join(entry.parentPath, entry.name))
        .map((filePath) => ({
            path: path.relative(SAMPLE_DIRECTORY, filePath).split(path.sep).join('/'),
            content: readFileSync(filePath),
            modifiedAt: '2026-08-14T10:00:00.000Z',
        }));
}
