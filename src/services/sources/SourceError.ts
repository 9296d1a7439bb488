import type { AccountStatus } from '@/types/source';

/** The account status that each kind of failure sets. Null leaves the status unchanged. */
const ACCOUNT_STATUS_BY_KIND = {
    cancelled: null,
    offline: null,
    notConnected: 'disconnected',
    timeout: 'unreachable',
    hostUnreachable: 'unreachable',
    untrustedCertificate: 'unreachable',
    transientFailure: 'unreachable',
    invalidResponse: 'unreachable',
    notWebDav: 'unreachable',
    unsupportedAuthentication: 'unreachable',
    redirected: 'unreachable',
    bucketNotFound: 'unreachable',
    wrongRegion: 'unreachable',
    wrongEndpoint: 'unreachable',
    unauthorized: 'reauth',
    insufficientScope: 'reauth',
    listingDenied: 'reauth',
    mediaPermissionDenied: 'reauth',
    rateLimited: null,
    clockSkew: null,
    accountBlocked: null,
    linkExpired: null,
    notFound: null,
    fileUnavailable: null,
    fileBlocked: null,
    fileArchived: null,
    downloadQuotaExceeded: null,
    listingIncomplete: null,
    tooLarge: null,
} as const satisfies Record<string, AccountStatus | null>;

export type SourceErrorKind = keyof typeof ACCOUNT_STATUS_BY_KIND;

/** Any failure of a source. `message` never holds a token, a password or a signed URL. */
export class SourceError extends Error {
    constructor(
        readonly kind: SourceErrorKind,
        message: string,
        /** From `Retry-After`: the source gets no request for this long. */
        readonly retryAfterMs: number | null = null,
    ) {
        super(message);
        this.name = 'SourceError';
    }
}

/** Returns what a failure means for the account and which message the user reads. */
export function describeSourceError(error: unknown): {
    kind: SourceErrorKind;
    accountStatus: AccountStatus | null;
    messageKey: `sourceErrors.${SourceErrorKind}`;
} {
    if (!(error instanceof SourceError)) {
        const kind = 'invalidResponse';
        return { kind, accountStatus: null, messageKey: `sourceErrors.${kind}` };
    }
    const { kind } = error;
    return {
        kind,
        accountStatus: ACCOUNT_STATUS_BY_KIND[kind],
        messageKey: `sourceErrors.${kind}`,
    };
}

/** Whether the source answered that it is busy, so the same request can succeed later. */
export function isRetryable(kind: SourceErrorKind): boolean {
    return kind === 'rateLimited' || kind === 'transientFailure';
}
