import type { AxiosInstance, AxiosRequestConfig } from 'axios';
import { z } from 'zod';
import type { Clock } from '@/platform/clock';
import { getRetryAfterMs, sendRequest, type TextResponse } from '@/services/sources/sendRequest';
import type { components, paths } from '@/types/api';
import { parseJson } from '@/utils/json';
import { SyncError, type SyncErrorCode } from './SyncError';

type Schemas = components['schemas'];
type PullQuery = paths['/sync/pull']['get']['parameters']['query'];
/** Records are validated one by one, so that an unreadable record does not fail its page. */
type WithUncheckedRecords<Body, Key extends keyof Body> = Omit<Body, Key> &
    Record<Key, { type: string; id: string }[]>;

export type VerifyResponse = Schemas['VerifyResponse'];
export type PullPage = WithUncheckedRecords<Schemas['PullResponse'], 'records'>;
export type PushResult = WithUncheckedRecords<Schemas['PushResponse'], 'staleRecords'>;

export interface Authorization {
    token: string;
    signal?: AbortSignal;
}

/** A full page or batch on a slow mobile link outlasts the default timeout. */
const SYNC_TIMEOUT_MS = 60_000;
const EXPORT_TIMEOUT_MS = 300_000;
const MAX_EXPORT_BYTES = 256 * 1024 * 1024;

/** A proxy answers with these statuses too, without the server's error body. */
const ERROR_CODES_BY_STATUS: Partial<Record<number, SyncErrorCode>> = {
    401: 'unauthorized',
    413: 'payload_too_large',
    429: 'rate_limited',
};

const textSchema = z.string().min(1);
const recordsSchema = z.array(z.looseObject({ type: z.string(), id: z.string() }));
const verifyResponseSchema = z.object({
    token: textSchema,
    userId: textSchema,
    displayName: z.string(),
});
const pullPageSchema = z.object({
    backupId: textSchema,
    serverTime: z.iso.datetime(),
    records: recordsSchema,
    nextCursor: textSchema,
    hasMore: z.boolean(),
    lastPurgedAt: textSchema.nullable(),
});
const pushResultSchema = z.object({
    backupId: textSchema,
    serverTime: z.iso.datetime(),
    staleRecords: recordsSchema,
});
const errorSchema = z.object({
    code: z.enum(['invalid_code', 'backup_replaced', 'quota_exceeded', 'validation_failed']),
    errors: z.record(z.string(), z.unknown()).optional(),
}) satisfies z.ZodType<Pick<Schemas['Error'], 'code'>>;

interface Route extends Pick<AxiosRequestConfig, 'params' | 'timeout' | 'maxContentLength'> {
    method: 'GET' | 'POST' | 'DELETE';
    path: keyof paths;
    body?: object;
    /** Any other status is an error, so a captive portal's 200 is not taken for a deletion. */
    successStatus: number;
}

function parseBody<Body>(schema: z.ZodType<Body>, text: string, path: keyof paths): Body {
    const result = schema.safeParse(parseJson(text));
    if (result.success) return result.data;
    throw new SyncError('invalid_response', `Response body is malformed: path=${path}`);
}

/** The sync server's routes. Every method rejects only with a `SyncError`. */
export class SyncApi {
    constructor(
        private readonly http: AxiosInstance,
        private readonly clock: Clock,
        private readonly serverUrl: string | null,
    ) {}

    async requestCode(body: Schemas['CodeRequest']): Promise<void> {
        await this.callRoute({ method: 'POST', path: '/auth/request', body, successStatus: 202 });
    }

    async verifyCode(body: Schemas['VerifyRequest']): Promise<VerifyResponse> {
        const path = '/auth/verify';
        const text = await this.callRoute({ method: 'POST', path, body, successStatus: 200 });
        return parseBody(verifyResponseSchema, text, path);
    }

    async pullRecords(authorization: Authorization, params: PullQuery): Promise<PullPage> {
        const path = '/sync/pull';
        const text = await this.callRoute(
            { method: 'GET', path, params, timeout: SYNC_TIMEOUT_MS, successStatus: 200 },
            authorization,
        );
        return parseBody(pullPageSchema, text, path);
    }

    async pushRecords(
        authorization: Authorization,
        body: Schemas['PushRequest'],
    ): Promise<PushResult> {
        const path = '/sync/push';
        const text = await this.callRoute(
            { method: 'POST', path, body, timeout: SYNC_TIMEOUT_MS, successStatus: 200 },
            authorization,
        );
        return parseBody(pushResultSchema, text, path);
    }

    /** Returns the JSON document as the server wrote it. */
    async exportBackup(authorization: Authorization): Promise<string> {
        const path = '/sync/backup';
        const limits = { timeout: EXPORT_TIMEOUT_MS, maxContentLength: MAX_EXPORT_BYTES };
        const text = await this.callRoute(
            { method: 'GET', path, ...limits, successStatus: 200 },
            authorization,
        );
        parseBody(z.object({ backupId: textSchema }), text, path);
        return text;
    }

    async deleteResource(
        authorization: Authorization,
        path: '/auth/session' | '/sync/backup' | '/account',
    ): Promise<void> {
        await this.callRoute({ method: 'DELETE', path, successStatus: 204 }, authorization);
    }

    private async callRoute(route: Route, authorization?: Authorization): Promise<string> {
        const { path, body, successStatus, ...request } = route;
        const routeName = `${request.method} ${path}`;
        if (this.serverUrl === null) {
            throw new SyncError('service_unavailable', `${routeName} failed: syncServerUrl=null`);
        }
        const response = await sendRequest(this.http, {
            ...request,
            url: `${this.serverUrl}${path}`,
            data: body && JSON.stringify(body),
            headers: {
                ...(body && { 'Content-Type': 'application/json' }),
                ...(authorization && { Authorization: `Bearer ${authorization.token}` }),
            },
            signal: authorization?.signal,
        }).catch((error: Error) => {
            throw new SyncError('unreachable', `${routeName} failed: ${error.message}`);
        });
        if (response.status !== successStatus) throw this.toSyncError(routeName, response);
        return response.body;
    }

    private toSyncError(routeName: string, { status, headers, body }: TextResponse): SyncError {
        const error = errorSchema.safeParse(parseJson(body)).data;
        const code = error?.code ?? ERROR_CODES_BY_STATUS[status] ?? 'service_unavailable';
        return new SyncError(code, `${routeName} failed: status=${status}, code=${code}`, {
            retryAfterMs: getRetryAfterMs(headers, this.clock.now()),
            fieldPaths: Object.keys(error?.errors ?? {}),
        });
    }
}
