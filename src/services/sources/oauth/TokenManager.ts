import pLimit from 'p-limit';

import { SourceError } from '@/services/sources/SourceError';
import type { ProviderContext } from '@/services/sources/SourceProvider';
import type { OAuthCredentials } from '@/types/oauth';

import { REFRESH_MARGIN_MS, requestTokens, type TokenEndpoint } from './requestTokens';
import type { QueryParams } from './urls';

const EARLY_REFRESH_RETRY_MS = 24 * 3_600_000;

export type AccessToken = Omit<OAuthCredentials, 'refreshToken'>;

export interface TokenOptions {
    /** Asks for a token for another resource than the provider's API. It stays in memory. */
    resourceScope?: string;
    /** A token that a server refused. It is replaced even if it has not expired. */
    rejectedToken?: string;
}

type CredentialStore = Pick<
    ProviderContext<unknown, OAuthCredentials>,
    'readCredentials' | 'writeCredentials'
>;

/** Supplies one account's access tokens, with at most one refresh in flight. */
export class TokenManager {
    private readonly runExclusively = pLimit(1);
    private readonly refreshesByScope = new Map<string | undefined, Promise<AccessToken>>();
    private readonly resourceTokensByScope = new Map<string, AccessToken>();

    constructor(
        private readonly endpoint: TokenEndpoint,
        private readonly store: CredentialStore,
        private readonly refreshParams: QueryParams = {},
    ) {}

    async getAccessToken(options: TokenOptions = {}): Promise<AccessToken> {
        const token = await this.findUsableToken(options);
        if (token) return token;

        const { resourceScope } = options;
        const refresh =
            this.refreshesByScope.get(resourceScope) ??
            this.runExclusively(() => this.refreshIfNeeded(options)).finally(() =>
                this.refreshesByScope.delete(resourceScope),
            );
        this.refreshesByScope.set(resourceScope, refresh);
        return refresh;
    }

    private async findUsableToken(options: TokenOptions): Promise<AccessToken | null> {
        const token = options.resourceScope
            ? this.resourceTokensByScope.get(options.resourceScope)
            : await this.store.readCredentials();
        if (!token || token.accessToken === options.rejectedToken) return null;
        return this.endpoint.clock.now() < token.refreshAt ? token : null;
    }

    private async refreshIfNeeded(options: TokenOptions): Promise<AccessToken> {
        // Another refresh can have ended while the caller was reading the secure store.
        const token = await this.findUsableToken(options);
        if (token) return token;
        return options.resourceScope
            ? this.refreshResourceToken(options.resourceScope)
            : this.refreshApiToken(options.rejectedToken);
    }

    private async refreshApiToken(rejectedToken: string | undefined): Promise<AccessToken> {
        let credentials = await this.store.readCredentials();
        if (credentials.accessToken === rejectedToken) {
            // If the refresh fails, no later call may take the rejected token for a valid one.
            credentials = { ...credentials, expiresAt: 0, refreshAt: 0 };
            await this.store.writeCredentials(credentials);
        }
        const newCredentials = await this.redeemRefreshToken(credentials, this.refreshParams).catch(
            (error: unknown) => this.postponeEarlyRefresh(credentials, error),
        );
        await this.store.writeCredentials(newCredentials);
        return newCredentials;
    }

    /**
     * Yandex can refuse a refresh without a client secret while the access token still works.
     * If the grant was revoked, the API's 401 reveals that.
     */
    private postponeEarlyRefresh(credentials: OAuthCredentials, error: unknown): OAuthCredentials {
        const nowMs = this.endpoint.clock.now();
        const deadline = credentials.expiresAt - REFRESH_MARGIN_MS;
        if (nowMs >= deadline) throw error;
        return { ...credentials, refreshAt: Math.min(nowMs + EARLY_REFRESH_RETRY_MS, deadline) };
    }

    private async refreshResourceToken(scope: string): Promise<AccessToken> {
        const credentials = await this.store.readCredentials();
        const { refreshToken, ...token } = await this.redeemRefreshToken(credentials, {
            scope,
        }).catch((error: unknown) => {
            // The API token still works, so signing in again would not help.
            if (!(error instanceof SourceError) || error.kind !== 'unauthorized') throw error;
            throw new SourceError('fileUnavailable', `Token was refused: scope=${scope}`);
        });
        await this.store.writeCredentials({ ...credentials, refreshToken });
        this.resourceTokensByScope.set(scope, token);
        return token;
    }

    private async redeemRefreshToken(
        { refreshToken }: OAuthCredentials,
        params: QueryParams,
    ): Promise<OAuthCredentials> {
        if (!refreshToken) throw new SourceError('unauthorized', 'Grant has no refresh token');
        const { credentials } = await requestTokens(this.endpoint, {
            ...params,
            grant_type: 'refresh_token',
            refresh_token: refreshToken,
        });
        return credentials;
    }
}
