import { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import type { ReadableStream } from 'node:stream/web';
import cors from 'cors';
import express, { type Response as ExpressResponse, type Router } from 'express';
import ipaddr from 'ipaddr.js';
import type { FetchOptions } from '@/platform/fetch';
import { UPSTREAM_ERROR_HEADER, UPSTREAM_RESPONSE_HEADER } from './proxyHeaders';

const MAX_REDIRECT_COUNT = 5;
const MEDIA_RESPONSE_HEADERS = ['content-type', 'content-length', 'content-range', 'accept-ranges'];

export interface ProxiedRequest extends Omit<FetchOptions, 'signal'> {
    url: string;
}

export interface ProxyOptions {
    /** Host names that the proxy may reach besides loopback. */
    allowedHosts?: string[];
    onRequest?: (request: ProxiedRequest) => void;
}

function isAllowedUrl(url: string, allowedHosts: string[]): boolean {
    if (!URL.canParse(url)) return false;
    const host = new URL(url).hostname.replace(/^\[|\]$/g, '');
    const isLoopback =
        host === 'localhost' || (ipaddr.isValid(host) && ipaddr.parse(host).range() === 'loopback');
    return isLoopback || allowedHosts.includes(host);
}

/** Follows redirects itself, so that each hop is checked against `allowedHosts`. */
async function fetchAllowedUrl(
    { url, ...request }: ProxiedRequest,
    allowedHosts: string[],
    signal: AbortSignal,
    redirectCount = 0,
): Promise<Response> {
    if (!isAllowedUrl(url, allowedHosts)) {
        throw new Error('The preview reaches only loopback and DEV_PROXY_HOSTS');
    }
    const response = await fetch(url, { ...request, redirect: 'manual', signal });
    const location = response.headers.get('location');
    const isRedirect = response.status >= 300 && response.status < 400 && location !== null;
    if (!isRedirect || request.redirect === 'manual' || redirectCount === MAX_REDIRECT_COUNT) {
        return response;
    }
    await response.body?.cancel();
    const nextUrl = new URL(location, url);
    const headers = new Headers(request.headers);
    if (nextUrl.origin !== new URL(url).origin) headers.delete('authorization');
    const nextRequest = { ...request, url: nextUrl.href, headers: Object.fromEntries(headers) };
    return fetchAllowedUrl(nextRequest, allowedHosts, signal, redirectCount + 1);
}

/** Forwards the preview's requests, adding CORS and the headers that a browser cannot send. */
export function createProxyRouter({ allowedHosts = [], onRequest }: ProxyOptions): Router {
    async function forwardRequest(
        request: ProxiedRequest,
        response: ExpressResponse,
        writeHead: (upstream: Response) => void,
    ): Promise<void> {
        onRequest?.(request);
        const controller = new AbortController();
        response.on('close', () => controller.abort());
        try {
            const upstream = await fetchAllowedUrl(request, allowedHosts, controller.signal);
            writeHead(upstream);
            response.flushHeaders();
            const body = upstream.body ? Readable.fromWeb(upstream.body as ReadableStream) : [];
            await pipeline(body, response);
        } catch (error) {
            if (response.headersSent) return void response.destroy();
            const { message, cause } = error as Error;
            const reason = (cause as Error | undefined)?.message ?? message;
            response.status(502).set(UPSTREAM_ERROR_HEADER, encodeURIComponent(reason)).end();
        }
    }

    const router = express.Router();
    router.use((request, response, next) => {
        // Only the preview may use the proxy, not another site that is open in the browser.
        const pageUrl = request.get('origin') ?? request.get('referer') ?? '';
        if (isAllowedUrl(pageUrl, allowedHosts)) next();
        else response.sendStatus(403);
    });
    router.use(
        cors({ origin: true, exposedHeaders: [UPSTREAM_RESPONSE_HEADER, UPSTREAM_ERROR_HEADER] }),
    );
    router.post('/fetch', express.json({ type: '*/*', limit: '16mb' }), (request, response) =>
        forwardRequest(request.body as ProxiedRequest, response, ({ status, headers }) => {
            const head = JSON.stringify({ status, headers: Object.fromEntries(headers) });
            response.type('bin').set(UPSTREAM_RESPONSE_HEADER, encodeURIComponent(head));
        }),
    );
    router.get('/media', (request, response) => {
        const headers = JSON.parse(String(request.query.headers)) as Record<string, string>;
        if (request.headers.range) headers.range = request.headers.range;
        return forwardRequest({ url: String(request.query.url), headers }, response, (upstream) => {
            response.status(upstream.status).set('cache-control', 'no-store');
            for (const name of MEDIA_RESPONSE_HEADERS) {
                const value = upstream.headers.get(name);
                if (value !== null) response.setHeader(name, value);
            }
        });
    });
    return router;
}
