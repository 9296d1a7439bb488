export interface FetchOptions {
    method?: string;
    headers?: Record<string, string>;
    body?: string;
    redirect?: 'follow' | 'manual';
    signal?: AbortSignal;
}

/** The standard `fetch` with a streaming response body. It sends and keeps no cookies. */
export type Fetch = (url: string, options?: FetchOptions) => Promise<Response>;
