import { createHash, createHmac } from 'node:crypto';

export const ALGORITHM = 'AWS4-HMAC-SHA256';

export interface SignedRequest {
    method: string;
    /** Not encoded. */
    path: string;
    query: URLSearchParams;
    /** The signed headers, sorted by their lower-case names. */
    headers: Record<string, string | undefined>;
    payloadHash: string;
    timestamp: string;
    /** The date, region, service and terminator. */
    scope: string[];
}

function encodeUri(text: string): string {
    return Array.from(Buffer.from(text), (byte) => {
        const character = String.fromCharCode(byte);
        const hex = byte.toString(16).toUpperCase().padStart(2, '0');
        return /[\w.~-]/.test(character) ? character : `%${hex}`;
    }).join('');
}

export function encodePath(path: string): string {
    return path.split('/').map(encodeUri).join('/');
}

/** Signature Version 4. It shares no code with the app's signer, so that each checks the other. */
export function computeSignature(request: SignedRequest, secretKey: string): string {
    const { method, path, headers, payloadHash, timestamp, scope } = request;
    const query = new URLSearchParams(request.query);
    query.delete('X-Amz-Signature');
    query.sort();
    const canonicalRequest = [
        method,
        encodePath(path),
        Array.from(query, (pair) => pair.map(encodeUri).join('=')).join('&'),
        ...Object.entries(headers).map(([name, value]) => `${name}:${value}`),
        '',
        Object.keys(headers).join(';'),
        payloadHash,
    ].join('\n');
    const requestHash = createHash('sha256').update(canonicalRequest).digest('hex');
    const stringToSign = [ALGORITHM, timestamp, scope.join('/'), requestHash].join('\n');
    let digest = Buffer.from(`AWS4${secretKey}`);
    for (const part of [...scope, stringToSign]) {
        digest = createHmac('sha256', digest).update(part).digest();
    }
    return digest.toString('hex');
}
