import type { OAuthBrowser } from '@/platform/oauthBrowser';

export function createExpoOAuthBrowser(): OAuthBrowser {
    return {};
}
