import { classifyS3Failure, getExpectedRegion } from './s3Failures';

it.each([
    ['listing', 403, 'SignatureDoesNotMatch', '', 'unauthorized'],
    ['listing', 403, 'InvalidAccessKeyId', '', 'unauthorized'],
    ['listing', 403, 'InvalidSecurity', '', 'unauthorized'],
    ['listing', 401, 'Unauthorized', '', 'unauthorized'],
    ['listing', 403, 'AccessDenied', '', 'listingDenied'],
    ['listing', 403, 'RequestTimeTooSkewed', '', 'clockSkew'],
    ['listing', 400, 'AuthorizationHeaderMalformed', '', 'wrongRegion'],
    ['listing', 301, 'PermanentRedirect', '', 'wrongRegion'],
    ['listing', 302, '', '', 'redirected'],
    ['listing', 404, 'NoSuchBucket', '', 'bucketNotFound'],
    ['listing', 400, 'InvalidBucketName', '', 'bucketNotFound'],
    ['listing', 404, 'NoSuchKey', '', 'wrongEndpoint'],
    ['listing', 403, 'NotEntitled', '', 'accountBlocked'],
    ['listing', 403, 'AuthenticationLockout', '', 'accountBlocked'],
    ['listing', 503, 'SlowDown', '', 'transientFailure'],
    ['listing', 429, '', '', 'rateLimited'],
    ['file', 403, 'AccessDenied', 'Request has expired', 'linkExpired'],
    ['file', 400, 'AccessDenied', 'Request has expired', 'linkExpired'],
    ['file', 403, 'ExpiredRequest', '', 'linkExpired'],
    ['file', 400, 'ExpiredToken', '', 'linkExpired'],
    ['file', 401, 'UnauthorizedAccess', '', 'linkExpired'],
    ['file', 403, 'AccessDenied', 'Access Denied', 'fileUnavailable'],
    ['file', 403, 'InvalidObjectState', '', 'fileArchived'],
    ['file', 404, 'NoSuchKey', '', 'notFound'],
] as const)('reads a %s refused with %i %s "%s" as %s', (target, status, code, message, kind) => {
    const body = `<Error><Code>${code}</Code><Message>${message}</Message></Error>`;

    expect(classifyS3Failure({ status, headers: {}, body }, target, 0).kind).toBe(kind);
});

it('ignores a region that would change the host name', () => {
    const body = '<Error><Region>other.test/</Region></Error>';

    expect(getExpectedRegion({ status: 400, headers: {}, body })).toBeNull();
});
