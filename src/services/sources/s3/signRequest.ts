import { hmac } from '@noble/hashes/hmac.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import { percentEncode } from '@/services/sources/serverConnection/percentEncoding';
import { compareStrings } from '@/utils/naturalOrder';

const ALGORITHM = 'AWS4-HMAC-SHA256';
const EMPTY_PAYLOAD_HASH = 'e3b0c44298fc1c149afbf4c8996fb92427ae41e4649b934ca495991b7852b855';

export interface SigningContext {
    accessKeyId: string;
    secretKey: string;
    region: string;
    timeMs: number;
}

/** A GET request. `path` and `query` are not encoded. */
export interface UnsignedRequest {
    origin: string;
    path: string;
    query: Record<string, string>;
}

function formatTimestamp(timeMs: number): string {
    return new Date(timeMs).toISOString().replace(/[-:]|\.\d+/g, '');
}

function getScope({ timeMs, region }: SigningContext): string {
    return `${formatTimestamp(timeMs).slice(0, 8)}/${region}/s3/aws4_request`;
}

/** Returns the URL, in the encoding that was signed, and its Signature Version 4. */
function computeSignature(
    request: UnsignedRequest,
    context: SigningContext,
    sortedAmzHeaders: Record<string, string>,
    payloadHash: string,
): { url: string; signedHeaders: string; signature: string } {
    // The parser lower-cases the host and omits a default port, as the Host header does.
    const { host, origin } = new URL(request.origin);
    const headers = { host, ...sortedAmzHeaders };
    const signedHeaders = Object.keys(headers).join(';');
    const path = request.path.split('/').map(percentEncode).join('/');
    const query = Object.entries(request.query)
        .sort(([first], [second]) => compareStrings(first, second))
        .map(([name, value]) => `${name}=${percentEncode(value)}`)
        .join('&');
    const canonicalHeaders = Object.entries(headers)
        .map(([name, value]) => `${name}:${value}\n`)
        .join('');
    const canonicalRequest = ['GET', path, query, canonicalHeaders, signedHeaders, payloadHash];
    const requestHash = bytesToHex(sha256(utf8ToBytes(canonicalRequest.join('\n'))));
    const scope = getScope(context);
    const stringToSign = [ALGORITHM, formatTimestamp(context.timeMs), scope, requestHash];
    const signature = [...scope.split('/'), stringToSign.join('\n')].reduce(
        (key, message) => hmac(sha256, key, utf8ToBytes(message)),
        utf8ToBytes(`AWS4${context.secretKey}`),
    );
    return { url: `${origin}${path}?${query}`, signedHeaders, signature: bytesToHex(signature) };
}

/** Signs `request` in its Authorization header. */
export function signRequest(
    request: UnsignedRequest,
    context: SigningContext,
): { url: string; headers: Record<string, string> } {
    const amzHeaders = {
        'x-amz-content-sha256': EMPTY_PAYLOAD_HASH,
        'x-amz-date': formatTimestamp(context.timeMs),
    };
    const { url, signedHeaders, signature } = computeSignature(
        request,
        context,
        amzHeaders,
        EMPTY_PAYLOAD_HASH,
    );
    const credential = `${context.accessKeyId}/${getScope(context)}`;
    const authorization = `${ALGORITHM} Credential=${credential}, SignedHeaders=${signedHeaders}, Signature=${signature}`;
    return { url, headers: { ...amzHeaders, Authorization: authorization } };
}

/** Returns a URL that anyone can GET for `lifetimeSeconds`. */
export function presignUrl(
    request: UnsignedRequest,
    context: SigningContext,
    lifetimeSeconds: number,
): string {
    const query = {
        ...request.query,
        'X-Amz-Algorithm': ALGORITHM,
        'X-Amz-Credential': `${context.accessKeyId}/${getScope(context)}`,
        'X-Amz-Date': formatTimestamp(context.timeMs),
        'X-Amz-Expires': String(lifetimeSeconds),
        'X-Amz-SignedHeaders': 'host',
    };
    const signed = computeSignature({ ...request, query }, context, {}, 'UNSIGNED-PAYLOAD');
    return `${signed.url}&X-Amz-Signature=${signed.signature}`;
}
