/** `npm run dev` sets the variable. The gateway serves an exported preview from its own origin. */
export function getGatewayUrl(): string {
    return process.env.EXPO_PUBLIC_DEV_GATEWAY_URL ?? window.location.origin;
}

/** Returns a URL that a media element can load, with `headers` added by the gateway's proxy. */
export function getMediaProxyUrl(url: string, headers: Record<string, string> = {}): string {
    if (!/^https?:/.test(url)) return url;
    const query = new URLSearchParams({ url, headers: JSON.stringify(headers) });
    return `${getGatewayUrl()}/proxy/media?${query}`;
}
