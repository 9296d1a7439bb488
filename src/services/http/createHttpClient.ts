import axios, { type AxiosInstance, type AxiosRequestConfig } from 'axios';
import type { Fetch, FetchOptions } from '@/platform/fetch';

export const REQUEST_TIMEOUT_MS = 20_000;

/** The members of a response that axios reads. */
type TextSource = Pick<Response, 'status' | 'headers' | 'text'>;

/**
 * Rejects the request and the read of its body as soon as `signal` aborts. On a phone, `text` never
 * settles after an abort or a lost connection, and a signal has no `reason` to mark a timeout.
 */
async function fetchUntilAborted(
    fetch: Fetch,
    url: string,
    { method, headers, body, redirect, signal }: FetchOptions,
): Promise<TextSource> {
    const abortRejection = new Promise<never>((_resolve, reject) => {
        signal?.addEventListener('abort', () =>
            reject(new Error('Request timed out or was cancelled')),
        );
    });
    const response = await Promise.race([
        abortRejection,
        fetch(url, { method, headers, body, redirect, signal }),
    ]);
    return {
        status: response.status,
        headers: response.headers,
        text: () => Promise.race([abortRejection, response.text()]),
    };
}

/**
 * Creates the axios client for text and JSON. It resolves for every status, so callers classify
 * the response. It runs on `fetch`, because XMLHttpRequest on iOS drops all headers on a redirect.
 */
export function createHttpClient(fetch: Fetch): AxiosInstance {
    const env = {
        fetch: (url: string, options: FetchOptions) => fetchUntilAborted(fetch, url, options),
        // React Native's polyfills of these classes lose the redirect mode.
        Request: null,
        Response: null,
    };
    return axios.create({
        adapter: 'fetch',
        env: env as unknown as AxiosRequestConfig['env'],
        timeout: REQUEST_TIMEOUT_MS,
        validateStatus: null,
    });
}
