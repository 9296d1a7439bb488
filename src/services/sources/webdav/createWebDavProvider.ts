import { utf8ToBytes } from '@noble/hashes/utils.js';
import type { Fetch } from '@/platform/fetch';
import { requestStream } from '@/services/sources/openStream';
import { sendRequest, type TextResponse } from '@/services/sources/sendRequest';
import { parseUrl } from '@/services/sources/serverConnection/parseUrl';
import {
    ROOT_DIRECTORY_KEY,
    type ListOptions,
    type ProviderContext,
    type SourceProvider,
} from '@/services/sources/SourceProvider';
import type { WebDavConfig, WebDavCredentials } from '@/types/serverConfig';
import type { StreamSpec } from '@/types/source';
import { classifyWebDavFailure } from './classifyWebDavFailure';
import { toUrlSegment } from './pathSegments';
import { readMultistatus } from './readMultistatus';

const MAX_REDIRECT_COUNT = 3;
const PROPFIND_BODY =
    '<?xml version="1.0" encoding="utf-8"?><propfind xmlns="DAV:"><prop>' +
    '<resourcetype/><getcontentlength/><getlastmodified/></prop></propfind>';

function getRedirectUrl({ status, headers }: Omit<TextResponse, 'body'>, url: string): URL | null {
    const isRedirect = status >= 300 && status < 400;
    return isRedirect && headers.location ? parseUrl(headers.location, url) : null;
}

/** File keys are decoded paths below `baseUrl`, without a leading or trailing slash. */
export function createWebDavProvider({
    platform,
    http,
    config,
    readCredentials,
}: ProviderContext<WebDavConfig, WebDavCredentials>): SourceProvider {
    const { origin } = new URL(config.baseUrl);

    function getUrl(fileKey: string): string {
        return config.baseUrl + fileKey.split('/').map(toUrlSegment).join('/');
    }

    async function getAuthorizationHeaders(): Promise<Record<string, string>> {
        const { password } = await readCredentials();
        if (config.username === '' && password === '') return {};
        // `btoa` alone would send Latin-1, and throws for other scripts.
        const bytes = utf8ToBytes(`${config.username}:${password}`);
        return { Authorization: `Basic ${btoa(String.fromCharCode(...bytes))}` };
    }

    /** Follows redirects within the origin only, so that no other host receives the password. */
    async function sendPropfind(
        url: string,
        depth: '0' | '1',
        signal?: AbortSignal,
        redirectCount = 0,
    ): Promise<TextResponse> {
        const response = await sendRequest(http, {
            method: 'PROPFIND',
            url,
            headers: {
                ...(await getAuthorizationHeaders()),
                Depth: depth,
                'Content-Type': 'application/xml; charset=utf-8',
            },
            data: PROPFIND_BODY,
            maxRedirects: 0,
            signal,
        });
        const redirectUrl = getRedirectUrl(response, url);
        return redirectUrl?.origin === origin && redirectCount < MAX_REDIRECT_COUNT
            ? sendPropfind(redirectUrl.href, depth, signal, redirectCount + 1)
            : response;
    }

    async function readDirectory(
        key: string,
        depth: '0' | '1',
        options: ListOptions,
    ): Promise<void> {
        const isRoot = key === ROOT_DIRECTORY_KEY;
        // Without the trailing slash, a server behind a proxy redirects to its internal address.
        const url = isRoot ? config.baseUrl : `${getUrl(key)}/`;
        const response = await sendPropfind(url, depth, options.signal);
        if (response.status !== 207 && response.status !== 200) {
            const target = isRoot ? 'root' : 'directory';
            throw classifyWebDavFailure(response, target, platform.clock.now());
        }
        await readMultistatus(response.body, { url, key }, options);
    }

    /** Returns `spec`, or a spec without the password when it redirects to another origin. */
    async function resolveRedirects(
        spec: StreamSpec,
        signal?: AbortSignal,
        redirectCount = 0,
    ): Promise<StreamSpec> {
        const fetch: Fetch = (url, options) =>
            platform.fetch(url, { ...options, redirect: 'manual' });
        const stream = await requestStream({ fetch, clock: platform.clock }, spec, {
            headers: { Range: 'bytes=0-0' },
            signal,
        });
        stream.close();
        const redirectUrl = getRedirectUrl(stream, spec.url);
        if (redirectUrl === null) return spec;
        const nextSpec = { ...spec, url: redirectUrl.href };
        return redirectUrl.origin === origin && redirectCount < MAX_REDIRECT_COUNT
            ? resolveRedirects(nextSpec, signal, redirectCount + 1)
            : { ...nextSpec, headers: {} };
    }

    return {
        listDirectory: (directoryKey, options) => readDirectory(directoryKey, '1', options),
        getParentKey: async (fileKey) => fileKey.split('/').slice(0, -1).join('/'),
        async getStreamSpec(fileKey, { signal } = {}) {
            const headers = await getAuthorizationHeaders();
            const spec = { url: getUrl(fileKey), headers, expiresAt: null };
            // Android's player drops Authorization at another origin. AVPlayer does not promise to.
            return platform.device.os === 'ios' ? resolveRedirects(spec, signal) : spec;
        },
        classifyStreamFailure: (response) =>
            classifyWebDavFailure(response, 'file', platform.clock.now()),
        testConnection: (options) =>
            readDirectory(ROOT_DIRECTORY_KEY, '0', { ...options, onPage: () => undefined }),
    };
}
