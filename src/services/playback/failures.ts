import { describeSourceError, type SourceErrorKind } from '@/services/sources/SourceError';
import type { PlaybackFailure } from '@/types/playback';

const TRANSIENT_KINDS: readonly SourceErrorKind[] = [
    'offline',
    'timeout',
    'hostUnreachable',
    'transientFailure',
    'rateLimited',
];

/** A failure whose cause is not the source. */
export class PlaybackError extends Error {
    constructor(readonly kind: Exclude<PlaybackFailure['kind'], 'source'>) {
        super(`Playback failed: kind=${kind}`);
        this.name = 'PlaybackError';
    }
}

export function toPlaybackFailure(error: unknown): PlaybackFailure {
    return error instanceof PlaybackError ? { kind: error.kind } : { kind: 'source', error };
}

/** Whether the same request can succeed a moment later. */
export function isTransientError(error: unknown): boolean {
    return TRANSIENT_KINDS.includes(describeSourceError(error).kind);
}
