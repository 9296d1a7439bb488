import type { FileDirectory } from '@/platform/files';
import type { Video } from '@/types/video';

/** Keeps the extension, from which iOS infers the container. */
export function getVideoFileName(video: Video): string {
    return `${video.id}.${video.ext}`;
}

export function getPartialFileName(video: Video): string {
    return `${video.id}.part`;
}

/** Every file named `<video id>.*` belongs to that video's download. */
export function getOwnerVideoId(fileName: string): string {
    return fileName.split('.', 1)[0] ?? fileName;
}

export async function removeDownloadFiles(
    directory: FileDirectory,
    videoIds: ReadonlySet<string>,
): Promise<void> {
    for (const { name } of await directory.listFiles()) {
        if (videoIds.has(getOwnerVideoId(name))) await directory.removeFile(name);
    }
}
