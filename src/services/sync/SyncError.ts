import type { components } from '@/types/api';

/** The server's error codes, and the failures that happen before a valid response arrives. */
export type SyncErrorCode =
    components['schemas']['Error']['code'] | 'unreachable' | 'invalid_response';

interface SyncErrorDetails {
    retryAfterMs?: number | null;
    /** The fields that failed validation, such as `records.3.data.name`. */
    fieldPaths?: string[];
}

export class SyncError extends Error {
    constructor(
        readonly code: SyncErrorCode,
        message: string,
        readonly details: SyncErrorDetails = {},
    ) {
        super(message);
        this.name = 'SyncError';
    }
}

export function hasErrorCode(error: unknown, ...codes: SyncErrorCode[]): error is SyncError {
    return error instanceof SyncError && codes.includes(error.code);
}
