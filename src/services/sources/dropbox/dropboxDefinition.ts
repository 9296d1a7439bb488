import { z } from 'zod';

import type { AuthorizedClient } from '@/services/sources/oauth/AuthorizedClient';
import type { OAuthDefinition } from '@/services/sources/oauth/OAuthDefinition';
import { errorCodeSchema } from '@/services/sources/oauth/responseErrors';
import type { SourceErrorKind } from '@/services/sources/SourceError';
import type { RequestOptions } from '@/services/sources/SourceProvider';

const SCOPES = ['account_info.read', 'files.metadata.read', 'files.content.read'];

const KIND_BY_TAG = new Map<string, SourceErrorKind>([
    ['missing_scope', 'insufficientScope'],
    ['user_suspended', 'accountBlocked'],
    ['not_found', 'notFound'],
    ['not_file', 'notFound'],
    ['not_folder', 'notFound'],
    ['restricted_content', 'fileBlocked'],
    ['reset', 'listingIncomplete'],
]);

const tagSchema = z.object({ '.tag': errorCodeSchema });
const errorSchema = z.object({ error: tagSchema.extend({ path: tagSchema.optional() }) });

const accountSchema = z.object({
    account_id: z.string().min(1),
    email: z.string().nullish(),
    name: z.object({ display_name: z.string() }).nullish(),
    root_info: z.object({ root_namespace_id: z.string().regex(/^[\w:-]+$/) }),
});

export function fetchCurrentAccount(
    client: AuthorizedClient,
    options?: RequestOptions,
): Promise<z.infer<typeof accountSchema>> {
    return client.requestJson(accountSchema, {
        method: 'POST',
        path: '/users/get_current_account',
        signal: options?.signal,
    });
}

export const DROPBOX: OAuthDefinition = {
    provider: 'dropbox',
    displayName: 'Dropbox',
    endpoints: {
        authorizationUrl: 'https://www.dropbox.com/oauth2/authorize',
        tokenUrl: 'https://api.dropboxapi.com/oauth2/token',
        apiUrl: 'https://api.dropboxapi.com/2',
        contentUrl: 'https://content.dropboxapi.com/2',
        fileHostOrigins: [],
    },
    redirectUri: 'app.reelcove://oauth/dropbox',
    scopes: SCOPES,
    requiredScopes: SCOPES,
    authorizationParams: { token_access_type: 'offline', force_reauthentication: 'true' },
    authorizationScheme: 'Bearer',

    readErrorCode(body) {
        const error = errorSchema.safeParse(body).data?.error;
        return (error?.path ?? error)?.['.tag'];
    },

    getErrorKind({ status }, tag) {
        // Without a tag, the 403 is from a file host and concerns one link.
        if (status === 403 && tag) return 'accountBlocked';
        return KIND_BY_TAG.get(tag) ?? (status === 409 ? 'fileUnavailable' : undefined);
    },

    async fetchUser(client, options) {
        const { account_id, email, name } = await fetchCurrentAccount(client, options);
        return { id: account_id, name: email ?? name?.display_name ?? null };
    },
};
