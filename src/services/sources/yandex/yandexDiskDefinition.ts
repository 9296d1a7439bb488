import { z } from 'zod';

import type { OAuthDefinition } from '@/services/sources/oauth/OAuthDefinition';
import { errorCodeSchema } from '@/services/sources/oauth/responseErrors';
import type { SourceErrorKind } from '@/services/sources/SourceError';

const SCOPES = ['cloud_api:disk.read', 'cloud_api:disk.info'];
const API_URL = 'https://cloud-api.yandex.net/v1/disk';

/** A 403 for the disk itself means that the grant lacks a scope. */
export const ROOT_KIND_OVERRIDES = { fileUnavailable: 'insufficientScope' } as const;

const KIND_BY_ERROR = new Map<string, SourceErrorKind>([
    ['DiskUnsupportedUserAccountTypeError', 'accountBlocked'],
    ['DiskResourceLockedError', 'fileBlocked'],
    ['DiskResourceDownloadLimitExceededError', 'downloadQuotaExceeded'],
]);

const errorSchema = z.object({ error: errorCodeSchema });

const diskSchema = z.object({
    user: z.object({
        uid: z.string().min(1),
        login: z.string().nullish(),
        display_name: z.string().nullish(),
    }),
});

export const YANDEX_DISK: OAuthDefinition = {
    provider: 'yandex',
    displayName: 'Yandex Disk',
    endpoints: {
        authorizationUrl: 'https://oauth.yandex.com/authorize',
        tokenUrl: 'https://oauth.yandex.com/token',
        apiUrl: API_URL,
        contentUrl: API_URL,
        fileHostOrigins: ['https://*.disk.yandex.ru', 'https://*.disk.yandex.com'],
    },
    redirectUri: 'app.reelcove://oauth/yandex',
    scopes: SCOPES,
    requiredScopes: SCOPES,
    authorizationParams: { force_confirm: 'yes' },
    authorizationScheme: 'OAuth',

    readErrorCode: (body) => errorSchema.safeParse(body).data?.error,

    getErrorKind: ({ status }, errorCode) =>
        KIND_BY_ERROR.get(errorCode) ?? (status === 410 ? 'transientFailure' : undefined),

    async fetchUser(client, options) {
        const { user } = await client.requestJson(diskSchema, {
            path: '',
            kindOverrides: ROOT_KIND_OVERRIDES,
            signal: options?.signal,
        });
        return { id: user.uid, name: user.login ?? user.display_name ?? null };
    },
};
