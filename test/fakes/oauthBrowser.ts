import type { OAuthBrowser } from '@/platform/oauthBrowser';

export function createFakeOAuthBrowser(): OAuthBrowser {
    return {};
}
