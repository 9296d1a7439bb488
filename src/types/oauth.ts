export interface OAuthConnectionConfig {
    provider: 'gdrive' | 'onedrive' | 'dropbox' | 'yandex';
    /** The email address or login, which tells two accounts of one provider apart. */
    userName?: string;
    /** Dropbox only: the namespace that includes the team space. */
    rootNamespaceId?: string;
}

export interface OAuthEndpoints {
    authorizationUrl: string;
    tokenUrl: string;
    /** The base URL of metadata requests. */
    apiUrl: string;
    /** The base URL of requests for file bytes. */
    contentUrl: string;
    /**
     * The other origins that may receive a token when a response names them.
     * `https://*.example.com` matches every subdomain.
     */
    fileHostOrigins: string[];
}

/** One provider's client registration and endpoints. */
export interface OAuthProviderConfig extends OAuthEndpoints {
    clientId: string;
    redirectUri: string;
}

/** A provider that has no client id in this build is absent. */
export type OAuthConfig = Partial<Record<OAuthConnectionConfig['provider'], OAuthProviderConfig>>;

/** Stored only in the secure store. Times are epoch milliseconds on the device clock. */
export interface OAuthCredentials {
    accessToken: string;
    refreshToken: string | null;
    expiresAt: number;
    /** When the next request refreshes the token first. */
    refreshAt: number;
}
