import type { OAuthBrowser } from '@/platform/oauthBrowser';

export function createBrowserOAuthBrowser(): OAuthBrowser {
    return {};
}
