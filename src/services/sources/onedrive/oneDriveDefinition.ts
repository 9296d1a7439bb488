import { z } from 'zod';

import type { OAuthDefinition } from '@/services/sources/oauth/OAuthDefinition';
import { errorCodeSchema } from '@/services/sources/oauth/responseErrors';

/** `Files.Read.All` opens the shared folders that the user added to "My files". */
const SCOPES = ['Files.Read', 'Files.Read.All', 'User.Read', 'offline_access'];
const AUTHORITY_URL = 'https://login.microsoftonline.com/common/oauth2/v2.0';
const API_URL = 'https://graph.microsoft.com/v1.0';

const errorSchema = z.object({ error: z.object({ code: errorCodeSchema }) });

const userSchema = z.object({
    id: z.string().min(1),
    displayName: z.string().nullish(),
    userPrincipalName: z.string().nullish(),
});

export const ONEDRIVE: OAuthDefinition = {
    provider: 'onedrive',
    displayName: 'OneDrive',
    endpoints: {
        authorizationUrl: `${AUTHORITY_URL}/authorize`,
        tokenUrl: `${AUTHORITY_URL}/token`,
        apiUrl: API_URL,
        contentUrl: API_URL,
        fileHostOrigins: ['https://*.sharepoint.com'],
    },
    redirectUri: 'app.reelcove://oauth/onedrive',
    scopes: SCOPES,
    requiredScopes: ['Files.Read'],
    authorizationParams: { prompt: 'select_account' },
    // One refresh token serves Graph and SharePoint, so each refresh names its resource.
    refreshParams: { scope: SCOPES.join(' ') },
    authorizationScheme: 'Bearer',

    readErrorCode: (body) => errorSchema.safeParse(body).data?.error.code,

    getErrorKind({ status, headers, body }, errorCode) {
        // `malwareDetected` can be the code of a nested error.
        if ('x-virus-infected' in headers || body.includes('"malwareDetected"')) {
            return 'fileBlocked';
        }
        if (status === 403 && headers['www-authenticate']?.includes('insufficient_claims')) {
            return 'insufficientScope';
        }
        if (status === 509 || errorCode === 'activityLimitReached') return 'rateLimited';
        if (status === 410) return 'listingIncomplete';
        // Personal Vault and some shortcuts cannot be listed.
        return ['invalidRequest', 'invalidResourceId'].includes(errorCode)
            ? 'fileUnavailable'
            : undefined;
    },

    async fetchUser(client, options) {
        const user = await client.requestJson(userSchema, {
            path: '/me',
            params: { $select: 'id,displayName,userPrincipalName' },
            signal: options?.signal,
        });
        return { id: user.id, name: user.userPrincipalName ?? user.displayName ?? null };
    },
};
