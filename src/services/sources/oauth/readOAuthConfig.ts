import type { OAuthConfig } from '@/types/oauth';
import type { OAuthProviderId } from '@/types/source';

import { OAUTH_DEFINITIONS } from './oauthDefinitions';

/** Reads the client registrations from the build's `EXPO_PUBLIC_` variables. */
export function readOAuthConfig(os: 'ios' | 'android'): OAuthConfig {
    // Expo inlines a variable only where the code spells out its whole name.
    const clientIds: Record<OAuthProviderId, string | undefined> = {
        gdrive:
            os === 'ios'
                ? process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID
                : process.env.EXPO_PUBLIC_GOOGLE_ANDROID_CLIENT_ID,
        onedrive: process.env.EXPO_PUBLIC_MICROSOFT_CLIENT_ID,
        dropbox: process.env.EXPO_PUBLIC_DROPBOX_APP_KEY,
        yandex: process.env.EXPO_PUBLIC_YANDEX_CLIENT_ID,
    };

    const config: OAuthConfig = {};
    for (const { provider, endpoints, redirectUri } of Object.values(OAUTH_DEFINITIONS)) {
        const clientId = clientIds[provider]?.trim();
        if (clientId) config[provider] = { ...endpoints, clientId, redirectUri };
    }
    const yandexRedirectUri = process.env.EXPO_PUBLIC_YANDEX_REDIRECT_URI?.trim();
    if (config.yandex && yandexRedirectUri) config.yandex.redirectUri = yandexRedirectUri;
    return config;
}
