import type { AxiosInstance } from 'axios';
import { z } from 'zod';

import type { Clock } from '@/platform/clock';
import { sendRequest, type TextResponse } from '@/services/sources/sendRequest';
import type { SourceErrorKind } from '@/services/sources/SourceError';
import type { OAuthCredentials, OAuthProviderConfig } from '@/types/oauth';

import { errorCodeSchema, parseResponse, toResponseError } from './responseErrors';
import { encodeQuery, type QueryParams } from './urls';

export const REFRESH_MARGIN_MS = 60_000;

/** A Yandex refresh token expires with its access token, so it is redeemed long before that. */
const MAX_REFRESH_INTERVAL_MS = 30 * 24 * 3_600_000;
const DEFAULT_TOKEN_LIFETIME_S = 3600;

const REFUSAL_CODES = new Set([
    'invalid_grant',
    'invalid_client',
    'invalid_scope',
    'unauthorized_client',
    'deleted_client',
    'admin_policy_enforced',
    'access_denied',
    'interaction_required',
    'consent_required',
]);

const tokenErrorSchema = z.object({ error: errorCodeSchema });
const tokenResponseSchema = z.object({
    access_token: z.string().min(1),
    refresh_token: z.string().nullish(),
    expires_in: z.coerce.number().positive().catch(DEFAULT_TOKEN_LIFETIME_S),
    scope: z.string().nullish(),
});

const TOKEN_ERROR_TABLE = {
    readErrorCode: (body: unknown) => tokenErrorSchema.safeParse(body).data?.error,
    // Only a named refusal asks for a new sign-in. A proxy's error page must not.
    getErrorKind({ status }: TextResponse, errorCode: string): SourceErrorKind | undefined {
        if (status === 429 || status >= 500) return undefined;
        if (errorCode === 'temporarily_unavailable') return 'transientFailure';
        return REFUSAL_CODES.has(errorCode) ? 'unauthorized' : 'invalidResponse';
    },
};

export interface TokenEndpoint {
    http: AxiosInstance;
    clock: Clock;
    config: OAuthProviderConfig;
}

export interface TokenGrant {
    credentials: OAuthCredentials;
    /** Null when the response omits them, which means that all requested scopes were granted. */
    scopes: string[] | null;
}

/** Redeems an authorization code or a refresh token. A refusal has kind `unauthorized`. */
export async function requestTokens(
    { http, clock, config }: TokenEndpoint,
    params: QueryParams,
): Promise<TokenGrant> {
    const requestTime = clock.now();
    const response = await sendRequest(http, {
        method: 'POST',
        url: config.tokenUrl,
        headers: { 'Content-Type': 'application/x-www-form-urlencoded' },
        data: encodeQuery({ client_id: config.clientId, ...params }),
        maxRedirects: 0,
    });
    if (response.status !== 200) throw toResponseError(TOKEN_ERROR_TABLE, response, clock.now());

    const tokens = parseResponse(tokenResponseSchema, response);
    const expiresAt = requestTime + tokens.expires_in * 1000;
    return {
        credentials: {
            accessToken: tokens.access_token,
            refreshToken: tokens.refresh_token || params.refresh_token || null,
            expiresAt,
            refreshAt: Math.min(
                expiresAt - REFRESH_MARGIN_MS,
                requestTime + MAX_REFRESH_INTERVAL_MS,
            ),
        },
        scopes: tokens.scope ? tokens.scope.split(/\s+/) : null,
    };
}
