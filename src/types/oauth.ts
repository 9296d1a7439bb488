export interface OAuthConnectionConfig {
    provider: 'gdrive' | 'onedrive' | 'dropbox' | 'yandex';
}

/** One provider's client registration and endpoints. */
export interface OAuthProviderConfig {
    clientId: string | null;
}

export type OAuthConfig = Partial<Record<OAuthConnectionConfig['provider'], OAuthProviderConfig>>;
