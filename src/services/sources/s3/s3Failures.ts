import type { TextResponse } from '@/services/sources/sendRequest';
import { classifyOverload } from '@/services/sources/serverConnection/classifyOverload';
import { SourceError, type SourceErrorKind } from '@/services/sources/SourceError';
import { S3_REGION_PATTERN } from './presets';

export type S3Target = 'listing' | 'file';

const KINDS_BY_CODE = new Map<string, SourceErrorKind>([
    ['SignatureDoesNotMatch', 'unauthorized'],
    ['InvalidAccessKeyId', 'unauthorized'],
    ['InvalidSecurity', 'unauthorized'],
    ['Unauthorized', 'unauthorized'],
    ['RequestTimeTooSkewed', 'clockSkew'],
    ['AuthorizationHeaderMalformed', 'wrongRegion'],
    ['AuthorizationQueryParametersError', 'wrongRegion'],
    ['IllegalLocationConstraintException', 'wrongRegion'],
    ['InvalidRegionName', 'wrongRegion'],
    ['PermanentRedirect', 'wrongRegion'],
    ['TemporaryRedirect', 'wrongRegion'],
    ['NoSuchBucket', 'bucketNotFound'],
    ['InvalidBucketName', 'bucketNotFound'],
    ['InvalidObjectState', 'fileArchived'],
    ['NotEntitled', 'accountBlocked'],
    ['AccountProblem', 'accountBlocked'],
    ['AllAccessDisabled', 'accountBlocked'],
    ['AuthenticationLockout', 'accountBlocked'],
]);
const EXPIRED_URL_CODES = new Set(['ExpiredRequest', 'ExpiredToken', 'UnauthorizedAccess']);

function getErrorCode(body: string): string {
    return /<Code>(\w{1,64})<\/Code>/.exec(body)?.[1] ?? '';
}

function getListingFailureKind(status: number, code: string): SourceErrorKind {
    if (code === 'AccessDenied') return 'listingDenied';
    if (status === 401 || status === 403) return 'unauthorized';
    return status >= 300 && status < 400 ? 'redirected' : 'wrongEndpoint';
}

function getFileFailureKind({ status, body }: TextResponse, code: string): SourceErrorKind {
    if (EXPIRED_URL_CODES.has(code)) return 'linkExpired';
    if (code === 'AccessDenied' && /expired|not valid yet/i.test(body)) return 'linkExpired';
    return status === 404 ? 'notFound' : 'fileUnavailable';
}

/** Reads the error code before the status, because a 403 has many causes besides a wrong key. */
export function classifyS3Failure(
    response: TextResponse,
    target: S3Target,
    nowMs: number,
): SourceError {
    const { status, body } = response;
    const code = getErrorCode(body);
    const message = `S3 request failed: status=${status}, code=${code}, target=${target}`;
    const kind =
        KINDS_BY_CODE.get(code) ??
        (target === 'listing'
            ? getListingFailureKind(status, code)
            : getFileFailureKind(response, code));
    return classifyOverload(response, message, nowMs) ?? new SourceError(kind, message);
}

/** Returns the region in which a refusal says the bucket is, or null when it names none. */
export function getExpectedRegion({ headers, body }: TextResponse): string | null {
    const region = headers['x-amz-bucket-region'] ?? /<Region>([^<]*)</.exec(body)?.[1] ?? '';
    return S3_REGION_PATTERN.test(region) ? region : null;
}
