import type { VIDEO_EXTENSIONS } from '@/constants/formats';

export type VideoExtension = (typeof VIDEO_EXTENSIONS)[number];

/** A video without its id. Hashing is slow on Hermes, so listings compute ids on demand. */
export interface VideoFile {
    accountId: string;
    /** The provider's file id or path, relative to the account. Never a URL. */
    fileKey: string;
    name: string;
    /** Lower case, without the dot. */
    ext: VideoExtension;
    sizeBytes: number | null;
    durationMs: number | null;
    modifiedAt: string | null;
}

export interface Video extends VideoFile {
    /** A hash of `accountId` and `fileKey`, equal on every device. */
    id: string;
}

/** What this device knows from playing a video. Never synced. */
export interface PlaybackProgress {
    /** The video id. */
    id: string;
    video: Video;
    positionMs: number;
    durationMs: number | null;
    lastPlayedAt: string;
    isWatched: boolean;
}
