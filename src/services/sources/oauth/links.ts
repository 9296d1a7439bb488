import { sendRequest, type TextResponse } from '@/services/sources/sendRequest';
import { SourceError } from '@/services/sources/SourceError';
import type { RequestOptions } from '@/services/sources/SourceProvider';
import type { StreamSpec } from '@/types/source';

import type { AuthorizedClient } from './AuthorizedClient';
import type { TokenOptions } from './TokenManager';
import { getOrigin } from './urls';

/** OneDrive documents one hour. Google and Yandex state no lifetime. */
const DEFAULT_LINK_LIFETIME_MS = 3_600_000;
const MAX_REDIRECT_COUNT = 5;

/** Returns the spec of a URL that carries its own authorization, and so gets no token. */
export function createLinkSpec(
    client: AuthorizedClient,
    url: string,
    lifetimeMs = DEFAULT_LINK_LIFETIME_MS,
): StreamSpec {
    const apiProtocol = new URL(client.config.apiUrl).protocol;
    const origin = getOrigin(url) ?? '';
    if (!origin.startsWith('https:') && !origin.startsWith(apiProtocol)) {
        throw new SourceError('invalidResponse', 'File link is not an https URL');
    }
    return { url, headers: {}, expiresAt: client.context.platform.clock.now() + lifetimeMs };
}

/**
 * Adds the token when `linkUrl`, which a response named, is on one of the provider's hosts.
 * It follows the redirects itself and drops the token at the first other origin, because AVPlayer
 * does not document whether it forwards request headers to a redirect's target.
 */
export async function authorizeLink(
    client: AuthorizedClient,
    linkUrl: string,
    { signal, ...tokenOptions }: RequestOptions & TokenOptions = {},
): Promise<StreamSpec> {
    if (!client.isProviderUrl(linkUrl)) return createLinkSpec(client, linkUrl);
    const spec = await client.authorizeUrl(linkUrl, tokenOptions);
    let url = linkUrl;
    for (let redirectCount = 0; redirectCount <= MAX_REDIRECT_COUNT; redirectCount++) {
        const { status, headers } = await sendRequest(client.context.http, {
            method: 'HEAD',
            url,
            headers: spec.headers,
            maxRedirects: 0,
            // The answer to HEAD has the file's Content-Length but no body.
            maxContentLength: -1,
            signal,
        });
        const { location } = headers;
        if (status < 300 || status >= 400 || !location) return { ...spec, url };
        url = getOrigin(location) ? location : new URL(location, url).href;
        if (getOrigin(url) !== getOrigin(linkUrl)) return createLinkSpec(client, url);
    }
    throw new SourceError('invalidResponse', `Link exceeds maxRedirects=${MAX_REDIRECT_COUNT}`);
}

/** The API accepted the token when it issued the link, so a refusal is never the account's. */
export function classifyLinkFailure(client: AuthorizedClient, response: TextResponse): SourceError {
    if (response.status === 410) return new SourceError('linkExpired', 'Link failed: status=410');
    return client.classifyFailure(response, {
        unauthorized: 'linkExpired',
        insufficientScope: 'fileUnavailable',
    });
}
