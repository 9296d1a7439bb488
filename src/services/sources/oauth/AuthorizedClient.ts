import type { z } from 'zod';

import { waitForDelay, type Clock } from '@/platform/clock';
import { sendRequest, type TextResponse } from '@/services/sources/sendRequest';
import { isRetryable, SourceError, type SourceErrorKind } from '@/services/sources/SourceError';
import type { ProviderContext, RequestOptions } from '@/services/sources/SourceProvider';
import type { OAuthConnectionConfig, OAuthCredentials, OAuthProviderConfig } from '@/types/oauth';
import type { StreamSpec } from '@/types/source';

import type { OAuthDefinition } from './OAuthDefinition';
import { parseResponse, ResponseError, toResponseError } from './responseErrors';
import { TokenManager, type TokenOptions } from './TokenManager';
import { encodeQuery, hasAllowedOrigin, type QueryParams } from './urls';

const MAX_RETRY_COUNT = 2;
const BASE_RETRY_DELAY_MS = 500;
/** A longer `Retry-After` fails the call, so that the user reads the cause. */
const MAX_RETRY_DELAY_MS = 10_000;

export type OAuthContext = ProviderContext<OAuthConnectionConfig, OAuthCredentials>;

export interface ApiRequest extends RequestOptions {
    /** Relative to `apiUrl` when it is empty or starts with a slash; otherwise a whole URL. */
    path: string;
    params?: QueryParams;
    method?: 'GET' | 'POST';
    headers?: Record<string, string>;
    /** Sent as JSON. */
    body?: object;
    /** Replaces the kind of a failure that means something else for this request. */
    kindOverrides?: Partial<Record<SourceErrorKind, SourceErrorKind>>;
}

/** Calls one account's API. It is the only code that attaches a token to a URL. */
export class AuthorizedClient {
    readonly config: OAuthProviderConfig;
    private readonly clock: Clock;
    private readonly tokens: TokenManager;
    /** No request of this account starts earlier. */
    private retryTime = 0;

    constructor(
        private readonly definition: OAuthDefinition,
        readonly context: OAuthContext,
    ) {
        const { provider, refreshParams } = definition;
        const config = context.appConfig.oauth[provider];
        if (!config) throw new SourceError('notConnected', `No client id: provider=${provider}`);
        this.config = config;
        this.clock = context.platform.clock;
        const endpoint = { http: context.http, clock: this.clock, config };
        this.tokens = new TokenManager(endpoint, context, refreshParams);
    }

    /** Repeats the request once after a 401, and twice after a rate limit or a server error. */
    async requestJson<Output>(schema: z.ZodType<Output>, request: ApiRequest): Promise<Output> {
        const url = this.getRequestUrl(request);
        let rejectedToken: string | undefined;
        let hasRefreshed = false;
        let retryCount = 0;
        for (;;) {
            const delayMs = Math.min(this.retryTime - this.clock.now(), MAX_RETRY_DELAY_MS);
            if (delayMs > 0) await waitForDelay(this.clock, delayMs, request.signal);
            const spec = await this.authorizeUrl(url, { rejectedToken });
            const response = await this.sendApiRequest(spec, request);
            if (response.status === 200) return parseResponse(schema, response);

            const error = this.classifyFailure(response, request.kindOverrides);
            rejectedToken = undefined;
            if (error.kind === 'unauthorized' && !hasRefreshed) {
                rejectedToken = getSpecToken(spec);
                hasRefreshed = true;
            } else {
                this.scheduleRetryOrThrow(error, retryCount++);
            }
        }
    }

    isApiUrl(url: string): boolean {
        return hasAllowedOrigin(url, [this.config.apiUrl, this.config.contentUrl]);
    }

    isProviderUrl(url: string): boolean {
        return this.isApiUrl(url) || hasAllowedOrigin(url, this.config.fileHostOrigins);
    }

    /** Returns `url` with the account's token. Rejects for a host that is not the provider's. */
    async authorizeUrl(url: string, options?: TokenOptions): Promise<StreamSpec> {
        if (!this.isProviderUrl(url)) {
            throw new SourceError('invalidResponse', 'URL is outside the origins of the provider');
        }
        const { accessToken, expiresAt } = await this.tokens.getAccessToken(options);
        const Authorization = `${this.definition.authorizationScheme} ${accessToken}`;
        return { url, headers: { Authorization }, expiresAt };
    }

    classifyFailure(
        response: TextResponse,
        kindOverrides: ApiRequest['kindOverrides'] = {},
    ): ResponseError {
        const error = toResponseError(this.definition, response, this.clock.now());
        const kind = kindOverrides[error.kind] ?? error.kind;
        return new ResponseError(kind, error.status, error.errorCode, error.retryAfterMs);
    }

    private getRequestUrl({ path, params }: ApiRequest): string {
        const url = path === '' || path.startsWith('/') ? this.config.apiUrl + path : path;
        if (!this.isApiUrl(url)) {
            throw new SourceError('invalidResponse', 'Next link is outside the API origin');
        }
        return params ? `${url}?${encodeQuery(params)}` : url;
    }

    private sendApiRequest(spec: StreamSpec, request: ApiRequest): Promise<TextResponse> {
        const { method, body, signal } = request;
        return sendRequest(this.context.http, {
            url: spec.url,
            method,
            // Without `false`, axios adds a form content type, which Dropbox rejects.
            headers: {
                ...request.headers,
                ...spec.headers,
                'Content-Type': body ? 'application/json' : false,
            },
            data: body && JSON.stringify(body),
            maxRedirects: 0,
            signal,
        });
    }

    private scheduleRetryOrThrow(error: ResponseError, retryCount: number): void {
        const backoffMs = BASE_RETRY_DELAY_MS * 2 ** retryCount * (1 + Math.random());
        const delayMs = error.retryAfterMs ?? Math.round(backoffMs);
        if (!isRetryable(error.kind) || retryCount === MAX_RETRY_COUNT) throw error;
        if (delayMs > MAX_RETRY_DELAY_MS) throw error;
        this.retryTime = Math.max(this.retryTime, this.clock.now() + delayMs);
    }
}

/** Returns the access token that `spec` carries, if any. */
export function getSpecToken(spec: StreamSpec | undefined): string | undefined {
    return spec?.headers.Authorization?.split(' ')[1];
}
