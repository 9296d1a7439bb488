import type { Request } from 'express';
import { ALGORITHM, computeSignature } from './computeSignature';
import { S3Error } from './S3Error';

const MAX_CLOCK_SKEW_MS = 15 * 60_000;
const AUTHORIZATION_PATTERN = new RegExp(
    `^${ALGORITHM} Credential=([^,]+), ?SignedHeaders=([^,]+), ?Signature=(\\w+)$`,
);

export interface AcceptedKey {
    accessKeyId: string;
    secretKey: string;
    region: string;
}

interface SignatureClaim {
    credential: string;
    signedHeaders: string;
    signature: string;
    timestamp: string;
    payloadHash: string;
    /** Null for a signature in the Authorization header. */
    lifetimeSeconds: number | null;
}

function readClaim(request: Request, query: URLSearchParams): SignatureClaim {
    if (query.get('X-Amz-Algorithm') === ALGORITHM) {
        return {
            credential: query.get('X-Amz-Credential') ?? '',
            signedHeaders: query.get('X-Amz-SignedHeaders') ?? '',
            signature: query.get('X-Amz-Signature') ?? '',
            timestamp: query.get('X-Amz-Date') ?? '',
            payloadHash: 'UNSIGNED-PAYLOAD',
            lifetimeSeconds: Number(query.get('X-Amz-Expires')),
        };
    }
    const [, credential, signedHeaders, signature] =
        AUTHORIZATION_PATTERN.exec(request.get('authorization') ?? '') ?? [];
    if (!credential || !signedHeaders || !signature) {
        throw new S3Error(403, 'AccessDenied', 'Access Denied');
    }
    return {
        credential,
        signedHeaders,
        signature,
        timestamp: request.get('x-amz-date') ?? '',
        payloadHash: request.get('x-amz-content-sha256') ?? '',
        lifetimeSeconds: null,
    };
}

function verifyTime({ timestamp, lifetimeSeconds }: SignatureClaim, nowMs: number): void {
    const isoTime = timestamp.replace(/^(.{4})(..)(..T..)(..)(..Z)$/, '$1-$2-$3:$4:$5');
    const ageMs = nowMs - Date.parse(isoTime);
    if (lifetimeSeconds === null) {
        if (Math.abs(ageMs) <= MAX_CLOCK_SKEW_MS) return;
        throw new S3Error(403, 'RequestTimeTooSkewed', 'The request time is too far off.');
    }
    if (ageMs < -MAX_CLOCK_SKEW_MS) {
        throw new S3Error(403, 'AccessDenied', 'Request is not valid yet');
    }
    if (ageMs > lifetimeSeconds * 1000) {
        throw new S3Error(403, 'AccessDenied', 'Request has expired');
    }
}

/** Throws an `S3Error` unless `request` has a valid signature, in a header or the query. */
export function verifySignature(
    request: Request,
    query: URLSearchParams,
    key: AcceptedKey,
    nowMs: number,
): void {
    const claim = readClaim(request, query);
    const [accessKeyId, ...scope] = claim.credential.split('/');
    if (accessKeyId !== key.accessKeyId) {
        throw new S3Error(403, 'InvalidAccessKeyId', 'The access key does not exist.');
    }
    if (scope[1] !== key.region) {
        const code =
            claim.lifetimeSeconds === null
                ? 'AuthorizationHeaderMalformed'
                : 'AuthorizationQueryParametersError';
        throw new S3Error(400, code, `The region is wrong; expecting ${key.region}.`, key.region);
    }
    verifyTime(claim, nowMs);
    const headerNames = claim.signedHeaders.split(';');
    const signedRequest = {
        method: request.method,
        path: decodeURIComponent(request.path),
        query,
        headers: Object.fromEntries(headerNames.map((name) => [name, request.get(name)])),
        payloadHash: claim.payloadHash,
        timestamp: claim.timestamp,
        scope,
    };
    if (computeSignature(signedRequest, key.secretKey) !== claim.signature) {
        throw new S3Error(403, 'SignatureDoesNotMatch', 'The signature does not match.');
    }
}
