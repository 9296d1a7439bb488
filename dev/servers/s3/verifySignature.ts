import { createHash, createHmac } from 'node:crypto';
import type { Request } from 'express';
import { S3Error } from './S3Error';

const ALGORITHM = 'AWS4-HMAC-SHA256';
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

function encodeUri(text: string): string {
    return Array.from(Buffer.from(text), (byte) => {
        const character = String.fromCharCode(byte);
        const hex = byte.toString(16).toUpperCase().padStart(2, '0');
        return /[\w.~-]/.test(character) ? character : `%${hex}`;
    }).join('');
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

function computeSignature(
    request: Request,
    query: URLSearchParams,
    claim: SignatureClaim,
    secretKey: string,
): string {
    const signedQuery = new URLSearchParams(query);
    signedQuery.delete('X-Amz-Signature');
    signedQuery.sort();
    const canonicalRequest = [
        request.method,
        decodeURIComponent(request.path).split('/').map(encodeUri).join('/'),
        Array.from(signedQuery, (pair) => pair.map(encodeUri).join('=')).join('&'),
        ...claim.signedHeaders.split(';').map((name) => `${name}:${request.get(name)}`),
        '',
        claim.signedHeaders,
        claim.payloadHash,
    ].join('\n');
    const scope = claim.credential.split('/').slice(1);
    const requestHash = createHash('sha256').update(canonicalRequest).digest('hex');
    const stringToSign = [ALGORITHM, claim.timestamp, scope.join('/'), requestHash].join('\n');
    let digest = Buffer.from(`AWS4${secretKey}`);
    for (const part of [...scope, stringToSign]) {
        digest = createHmac('sha256', digest).update(part).digest();
    }
    return digest.toString('hex');
}

/**
 * Throws an `S3Error` unless `request` has a valid Signature Version 4, in a header or the query.
 * It shares no code with the app's signer, so that a fault in either one fails the tests.
 */
export function verifySignature(
    request: Request,
    query: URLSearchParams,
    key: AcceptedKey,
    nowMs: number,
): void {
    const claim = readClaim(request, query);
    const [accessKeyId, , region] = claim.credential.split('/');
    if (accessKeyId !== key.accessKeyId) {
        throw new S3Error(403, 'InvalidAccessKeyId', 'The access key does not exist.');
    }
    if (region !== key.region) {
        const code =
            claim.lifetimeSeconds === null
                ? 'AuthorizationHeaderMalformed'
                : 'AuthorizationQueryParametersError';
        throw new S3Error(400, code, `The region is wrong; expecting ${key.region}.`, key.region);
    }
    verifyTime(claim, nowMs);
    if (computeSignature(request, query, claim, key.secretKey) !== claim.signature) {
        throw new S3Error(403, 'SignatureDoesNotMatch', 'The signature does not match.');
    }
}
