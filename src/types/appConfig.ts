import type { OAuthConfig } from './oauth';

/** Build configuration. An entry point passes it to the root component. */
export interface AppConfig {
    /** The sync server's address, or null in a build without sign-in. */
    syncServerUrl: string | null;
    oauth: OAuthConfig;
}
