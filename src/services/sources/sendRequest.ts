import { isAxiosError, type AxiosInstance, type AxiosRequestConfig } from 'axios';
import { SourceError } from './SourceError';

const MAX_RESPONSE_BYTES = 64 * 1024 * 1024;
const MAX_RETRY_AFTER_MS = 3_600_000;
/** A TLS failure is reported only in the error's text, which iOS writes in the app's language. */
const CERTIFICATE_ERROR_PATTERN =
    /[csz]ertifi[ck]a|证书|証明書|सर्टिफ|प्रमाण|شهادة|CertPath|trust anchor|SSLHandshake|not verified/i;
const TIMEOUT_ERROR_PATTERN = /timeout|timed out/i;

export interface TextResponse {
    status: number;
    /** Names are lower case. */
    headers: Record<string, string>;
    body: string;
}

function getMessageChain(error: unknown): string {
    if (typeof error !== 'object' || error === null) return '';
    const { message, cause } = error as Partial<Error>;
    return `${message} ${getMessageChain(cause)}`;
}

/** Classifies a failure that produced no response. The cause is dropped: it can hold the URL. */
export function toTransportError(error: unknown, signal?: AbortSignal): SourceError {
    if (error instanceof SourceError) return error;
    if (signal?.aborted) return new SourceError('cancelled', 'Request was aborted by its signal');
    const messages = getMessageChain(error);
    if (isAxiosError(error) && messages.includes('maxContentLength')) {
        return new SourceError('tooLarge', `Response exceeds maxBytes=${MAX_RESPONSE_BYTES}`);
    }
    if (CERTIFICATE_ERROR_PATTERN.test(messages)) {
        return new SourceError('untrustedCertificate', 'TLS certificate validation failed');
    }
    if (TIMEOUT_ERROR_PATTERN.test(messages))
        return new SourceError('timeout', 'Request timed out');
    return new SourceError('hostUnreachable', 'Connection failed before the response ended');
}

/** Sends a request and returns its response for any status. Rejects only with a `SourceError`. */
export async function sendRequest(
    http: AxiosInstance,
    request: AxiosRequestConfig<string> & { signal?: AbortSignal },
): Promise<TextResponse> {
    try {
        const response = await http.request<string>({
            maxContentLength: MAX_RESPONSE_BYTES,
            ...request,
            responseType: 'text',
        });
        const headers = { ...response.headers } as Record<string, string>;
        return { status: response.status, headers, body: response.data };
    } catch (error) {
        throw toTransportError(error, request.signal);
    }
}

/** Reads `Retry-After`, given in seconds or as a date. Returns null when absent or malformed. */
export function getRetryAfterMs(headers: Record<string, string>, nowMs: number): number | null {
    const value = headers['retry-after']?.trim() ?? '';
    const delayMs = /^\d+$/.test(value) ? Number(value) * 1000 : Date.parse(value) - nowMs;
    return Number.isNaN(delayMs) ? null : Math.min(Math.max(delayMs, 0), MAX_RETRY_AFTER_MS);
}
