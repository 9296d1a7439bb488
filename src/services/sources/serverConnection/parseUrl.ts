/** Returns null when `text` is not a URL. */
export function parseUrl(text: string, baseUrl?: string): URL | null {
    return URL.canParse(text, baseUrl) ? new URL(text, baseUrl) : null;
}
