import axios, { type AxiosInstance, type AxiosRequestConfig } from 'axios';
import type { Fetch, FetchOptions } from '@/platform/fetch';

export const REQUEST_TIMEOUT_MS = 20_000;

/**
 * Creates the axios client for text and JSON. It resolves for every status, so callers classify
 * the response. It runs on `fetch`, because XMLHttpRequest on iOS drops all headers on a redirect.
 */
export function createHttpClient(fetch: Fetch): AxiosInstance {
    const env = {
        fetch: (url: string, { method, headers, body, redirect, signal }: FetchOptions) =>
            fetch(url, { method, headers, body, redirect, signal }),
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
