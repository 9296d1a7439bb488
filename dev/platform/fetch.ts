import type { Fetch } from '@/platform/fetch';
import { UPSTREAM_ERROR_HEADER, UPSTREAM_RESPONSE_HEADER } from '../gateway/proxyHeaders';
import { getGatewayUrl } from './gatewayUrl';

const STATUSES_WITHOUT_BODY = new Set([204, 205, 304]);

/** Sends each request through the gateway, because a browser enforces CORS and hides redirects. */
export const proxiedFetch: Fetch = async (url, { signal, ...request } = {}) => {
    const response = await fetch(`${getGatewayUrl()}/proxy/fetch`, {
        method: 'POST',
        body: JSON.stringify({ url, ...request }),
        signal,
    });
    const upstreamError = response.headers.get(UPSTREAM_ERROR_HEADER);
    if (upstreamError !== null) throw new Error(decodeURIComponent(upstreamError));
    const { status, headers } = JSON.parse(
        decodeURIComponent(response.headers.get(UPSTREAM_RESPONSE_HEADER) ?? ''),
    ) as { status: number; headers: Record<string, string> };
    const body = STATUSES_WITHOUT_BODY.has(status) ? null : response.body;
    return new Response(body, { status, headers });
};
