import type { RepeatMode } from './records';
import type { VideoFile } from './video';

export interface QueueItem {
    /** Unique within its queue, which can hold one video twice. */
    key: number;
    file: VideoFile;
}

export interface Queue {
    /** In playing order. Never empty. */
    items: readonly QueueItem[];
    /** The order to restore, or null while shuffle is off. */
    unshuffledItems: readonly QueueItem[] | null;
    index: number;
    repeat: RepeatMode;
    nextKey: number;
}

/** `download`: the downloaded copy. `device`: the media library. */
export type StreamOrigin = 'download' | 'device' | 'remote';

export type SleepTimerSetting =
    { type: 'duration'; durationMs: number; endsAt: number } | { type: 'endOfVideo' };

export type PlaybackFailure =
    | { kind: 'unsupportedFormat' | 'undecodable' | 'stalled' | 'untrustedNetwork' }
    /** `error` is what the source rejected with. `describeSourceError` interprets it. */
    | { kind: 'source'; error: unknown };
