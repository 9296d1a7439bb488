import ipaddr from 'ipaddr.js';
import type { ServerConfig } from '@/types/serverConfig';
import type { FieldErrorCode } from './formFields';
import { parseUrl } from './parseUrl';

const SCHEME_PATTERN = /^([a-z][a-z0-9+.-]*):\/+/i;
const PROTOCOLS_BY_SCHEME = new Map([
    ['https', 'https:'],
    ['davs', 'https:'],
    ['webdavs', 'https:'],
    ['http', 'http:'],
    ['dav', 'http:'],
    ['webdav', 'http:'],
]);
const HOST_PATTERN = /^(\[[0-9a-f:.]+\]|[a-z0-9_][a-z0-9_.-]*)$/;
const LOCAL_IP_RANGES = new Set(['private', 'loopback', 'linkLocal', 'uniqueLocal']);
/** A single label, or a domain that public DNS does not serve. */
const LOCAL_NAME_PATTERN = /^[^.]+$|\.(local|localhost|lan|internal|home\.arpa)\.?$/;

/** `hostname` is in the form that `URL` gives: lower case, with IPv6 in brackets. */
export function isLocalHost(hostname: string): boolean {
    const host = hostname.replace(/^\[|\]$/g, '');
    return ipaddr.isValid(host)
        ? LOCAL_IP_RANGES.has(ipaddr.process(host).range())
        : LOCAL_NAME_PATTERN.test(host);
}

/** Returns the URL, or the code of its fault. An address without a scheme is https. */
export function parseServerAddress(text: string): URL | FieldErrorCode {
    if (text === '') return 'addressRequired';
    const scheme = SCHEME_PATTERN.exec(text)?.[1] ?? 'https';
    const protocol = PROTOCOLS_BY_SCHEME.get(scheme.toLowerCase());
    if (!protocol) return 'addressScheme';
    // Expo's URL keeps full-width characters in a host, which Chinese and Japanese keyboards type.
    const address = text
        .replace(SCHEME_PATTERN, '')
        .replace(/^[^/]+/, (host) => host.normalize('NFKC').replaceAll('。', '.'));
    const url = parseUrl(`${protocol}//${address}`);
    if (!url || !HOST_PATTERN.test(url.hostname)) return 'addressInvalid';
    // The address is stored outside the secure store, and is shown on screen.
    if (url.username !== '' || url.password !== '') return 'addressHasLogin';
    if (url.search !== '' || url.hash !== '') return 'addressHasQuery';
    return protocol === 'http:' && !isLocalHost(url.hostname) ? 'addressNeedsHttps' : url;
}

export function getServerUrl(config: ServerConfig): URL {
    return new URL(config.provider === 'webdav' ? config.baseUrl : config.endpoint);
}

/** A stored secret is used only with the scheme, host and port for which the user typed it. */
export function canReuseSecret(savedConfig: ServerConfig | null, url: URL): boolean {
    return savedConfig !== null && getServerUrl(savedConfig).origin === url.origin;
}
