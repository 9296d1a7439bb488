import { z } from 'zod';

import type { OAuthDefinition } from '@/services/sources/oauth/OAuthDefinition';
import { errorCodeSchema } from '@/services/sources/oauth/responseErrors';
import type { SourceErrorKind } from '@/services/sources/SourceError';

const READ_ONLY_SCOPE = 'https://www.googleapis.com/auth/drive.readonly';
const API_URL = 'https://www.googleapis.com/drive/v3';

const KIND_BY_REASON = new Map<string, SourceErrorKind>([
    ['insufficientPermissions', 'insufficientScope'],
    ['rateLimitExceeded', 'rateLimited'],
    ['userRateLimitExceeded', 'rateLimited'],
    ['downloadQuotaExceeded', 'downloadQuotaExceeded'],
    ['quotaExceeded', 'downloadQuotaExceeded'],
    ['cannotDownloadAbusiveFile', 'fileBlocked'],
    ['dailyLimitExceeded', 'accountBlocked'],
    ['accessNotConfigured', 'accountBlocked'],
    ['domainPolicy', 'accountBlocked'],
]);

const errorSchema = z.object({
    error: z.object({ errors: z.array(z.object({ reason: errorCodeSchema })) }),
});

const aboutSchema = z.object({
    user: z.object({
        permissionId: z.string().min(1),
        displayName: z.string().nullish(),
        emailAddress: z.string().nullish(),
    }),
});

export const GOOGLE_DRIVE: OAuthDefinition = {
    provider: 'gdrive',
    displayName: 'Google Drive',
    endpoints: {
        authorizationUrl: 'https://accounts.google.com/o/oauth2/v2/auth',
        tokenUrl: 'https://oauth2.googleapis.com/token',
        apiUrl: API_URL,
        contentUrl: API_URL,
        // Not every subdomain: some under googleusercontent.com belong to Google's customers.
        fileHostOrigins: [3, 4, 5, 6].map((number) => `https://lh${number}.googleusercontent.com`),
    },
    // Google requires one slash after the scheme.
    redirectUri: 'app.reelcove:/oauth/gdrive',
    scopes: [READ_ONLY_SCOPE],
    requiredScopes: [READ_ONLY_SCOPE],
    authorizationParams: { prompt: 'select_account' },
    authorizationScheme: 'Bearer',

    readErrorCode: (body) => errorSchema.safeParse(body).data?.error.errors[0]?.reason,

    getErrorKind({ status, body }, reason) {
        if (status !== 403) return undefined;
        if (body.includes('ACCESS_TOKEN_SCOPE_INSUFFICIENT')) return 'insufficientScope';
        if (body.includes('automated queries')) return 'rateLimited';
        return KIND_BY_REASON.get(reason);
    },

    async fetchUser(client, options) {
        const { user } = await client.requestJson(aboutSchema, {
            path: '/about',
            params: { fields: 'user(permissionId,displayName,emailAddress)' },
            signal: options?.signal,
        });
        return { id: user.permissionId, name: user.emailAddress ?? user.displayName ?? null };
    },
};
