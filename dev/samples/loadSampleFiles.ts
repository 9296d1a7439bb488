import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import type { RemoteFile } from '../servers/FileTree';
import { SCENES, type Scene } from './scenes';

export const SAMPLE_DIRECTORY = path.join(__dirname, 'videos');

export function getThumbnailPath(scene: Scene): string {
    return path.join(__dirname, 'thumbnails', `${scene.seed}.jpg`);
}

function loadSampleFile(filePath: string): RemoteFile {
    const samplePath = path.relative(SAMPLE_DIRECTORY, filePath).split(path.sep).join('/');
    const scene = SCENES.find((candidate) => candidate.path === samplePath);
    return {
        path: samplePath,
        content: readFileSync(filePath),
        modifiedAt: new Date(Date.UTC(2026, 7, 10 + (scene?.seed ?? 0), 10)).toISOString(),
        durationMs: scene && scene.durationSeconds * 1000,
        thumbnail: scene && readFileSync(getThumbnailPath(scene)),
    };
}

/** Returns the sample videos and their subtitle files. */
export function loadSampleFiles(): RemoteFile[] {
    return readdirSync(SAMPLE_DIRECTORY, { recursive: true, withFileTypes: true })
        .filter((entry) => entry.isFile())
        .map((entry) => loadSampleFile(path.join(entry.parentPath, entry.name)));
}
