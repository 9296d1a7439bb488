/** The app's own redirect paths, or the parameters of a redirect to a configured Yandex URI. */
const OAUTH_REDIRECT_PATTERN = /^[\w.+-]+:\/+oauth\/|[?&#](code|error)=/i;

/**
 * Android also delivers an OAuth redirect to the router, which has no route for it. While the app
 * runs, expo-auth-session handles it. After a cold start its PKCE verifier is gone, so the user
 * starts again from Sources.
 */
export function redirectSystemPath(link: { path: string; initial: boolean }): string | null {
    if (!OAUTH_REDIRECT_PATTERN.test(link.path)) return link.path;
    return link.initial ? '/sources' : null;
}
