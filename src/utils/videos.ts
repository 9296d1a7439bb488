import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import type { DirectoryEntry } from '@/types/source';
import type { Video, VideoFile } from '@/types/video';
import { getVideoExtension } from './fileNames';

const VIDEO_ID_LENGTH_BYTES = 16;
const videosByFile = new WeakMap<VideoFile, Video>();

/** Identifies a file as its video id does, without the cost of a hash. */
export function getFileAddress({ accountId, fileKey }: VideoFile): string {
    return `${accountId}\n${fileKey}`;
}

export function getVideoId(accountId: string, fileKey: string): string {
    const digest = sha256(utf8ToBytes(`${accountId}\n${fileKey}`));
    return bytesToHex(digest.subarray(0, VIDEO_ID_LENGTH_BYTES));
}

/** Adds the id to `file`. The hash is computed once per object. */
export function toVideo(file: VideoFile | Video): Video {
    if ('id' in file) return file;
    let video = videosByFile.get(file);
    if (!video) {
        video = { id: getVideoId(file.accountId, file.fileKey), ...file };
        videosByFile.set(file, video);
    }
    return video;
}

/** Returns null when `entry` is a directory or not a video. */
export function toVideoFile(accountId: string, entry: DirectoryEntry): VideoFile | null {
    const ext = entry.isDirectory ? null : getVideoExtension(entry.name);
    if (ext === null) return null;
    const { fileKey, name, sizeBytes, durationMs, modifiedAt } = entry;
    return { accountId, fileKey, name, ext, sizeBytes, durationMs, modifiedAt };
}
