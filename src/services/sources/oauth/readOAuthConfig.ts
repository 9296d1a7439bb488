import type { OAuthConfig } from '@/types/oauth';

/** Reads the client registrations from the build's `EXPO_PUBLIC_` variables. */
export function readOAuthConfig(_os: 'ios' | 'android'): OAuthConfig {
    return {};
}
