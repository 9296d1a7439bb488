/** Stricter than `URL`, because native parsers disagree with it on backslashes and user info. */
const ORIGIN_PATTERN = /^https?:\/\/[a-z0-9.-]+(:\d+)?(?=[/?#]|$)/i;

/** Returns null unless `url` is an http or https URL with a plain host. */
export function getOrigin(url: string): string | null {
    const origin = ORIGIN_PATTERN.exec(url)?.[0].toLowerCase();
    return origin?.replace(/^(https:.*):443$/, '$1') ?? null;
}

/** An entry of `allowedUrls` may use `*` for the subdomain: `https://*.example.com`. */
export function hasAllowedOrigin(url: string, allowedUrls: readonly string[]): boolean {
    const origin = getOrigin(url);
    if (origin === null) return false;
    return allowedUrls.some((allowedUrl) => {
        const [prefix = '', suffix] = allowedUrl.split('*');
        return suffix === undefined
            ? origin === getOrigin(allowedUrl)
            : origin.startsWith(prefix) && origin.endsWith(suffix);
    });
}

export type QueryParams = Record<string, string | undefined>;

/** Omits undefined values, and encodes a space as `%20`, which every provider decodes alike. */
export function encodeQuery(params: QueryParams): string {
    const entries = Object.entries(params).filter(
        (entry): entry is [string, string] => entry[1] !== undefined,
    );
    return new URLSearchParams(entries).toString().replaceAll('+', '%20');
}
