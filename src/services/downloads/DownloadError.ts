import { SourceError, type SourceErrorKind } from '@/services/sources/SourceError';
import type { DownloadFailure } from '@/types/download';

const FAILURES_BY_SOURCE_ERROR_KIND: Partial<Record<SourceErrorKind, DownloadFailure>> = {
    notFound: 'notFound',
    fileUnavailable: 'accessDenied',
    fileBlocked: 'accessDenied',
    accountBlocked: 'accessDenied',
    fileArchived: 'fileArchived',
    downloadQuotaExceeded: 'quotaExceeded',
    untrustedCertificate: 'untrustedCertificate',
    clockSkew: 'clockSkew',
};

export class DownloadError extends Error {
    constructor(
        readonly failure: DownloadFailure,
        message: string,
    ) {
        super(message);
        this.name = 'DownloadError';
    }
}

export function getDownloadFailure(error: unknown): DownloadFailure {
    if (error instanceof DownloadError) return error.failure;
    return (
        (error instanceof SourceError && FAILURES_BY_SOURCE_ERROR_KIND[error.kind]) ||
        'sourceFailed'
    );
}
