import type { Video } from './video';

export type DownloadState = 'queued' | 'running' | 'paused' | 'done' | 'failed';

export interface Download {
    /** The video id. */
    id: string;
    video: Video;
    state: DownloadState;
    bytesDone: number;
    bytesTotal: number | null;
}
