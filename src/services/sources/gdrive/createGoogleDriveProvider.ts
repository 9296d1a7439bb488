import { z } from 'zod';

import {
    AuthorizedClient,
    getSpecToken,
    type OAuthContext,
} from '@/services/sources/oauth/AuthorizedClient';
import { authorizeLink } from '@/services/sources/oauth/links';
import { ROOT_DIRECTORY_KEY, type SourceProvider } from '@/services/sources/SourceProvider';

import {
    driveIdSchema,
    fetchFileFields,
    formatDriveKey,
    getResourceKeyHeaders,
    parseDriveKey,
} from './driveFiles';
import { GOOGLE_DRIVE } from './googleDriveDefinition';
import { listDriveDirectory, SHARED_WITH_ME_KEY } from './listDriveDirectory';

const THUMBNAIL_SIZE_PX = 480;

const rootSchema = z.object({ id: driveIdSchema });
const thumbnailSchema = z.object({ thumbnailLink: z.string().optional() });
const locationSchema = z.object({
    parents: z.array(driveIdSchema).optional(),
    driveId: driveIdSchema.optional(),
    sharedWithMeTime: z.string().optional(),
});

export function createGoogleDriveProvider(context: OAuthContext): SourceProvider {
    const client = new AuthorizedClient(GOOGLE_DRIVE, context);
    let rootId: string | undefined;

    return {
        listDirectory: (directoryKey, options) => listDriveDirectory(client, directoryKey, options),

        async getParentKey(fileKey, options) {
            const { parents, driveId, sharedWithMeTime } = await fetchFileFields(
                client,
                parseDriveKey(fileKey),
                'parents,driveId,sharedWithMeTime',
                locationSchema,
                options,
            );
            const id = parents?.[0];
            if (!id) return sharedWithMeTime ? SHARED_WITH_ME_KEY : null;
            rootId ??= (await fetchFileFields(client, { id: 'root' }, 'id', rootSchema, options))
                .id;
            return id === rootId ? ROOT_DIRECTORY_KEY : formatDriveKey({ id, driveId });
        },

        /** Drive has no signed URL, so this needs no request while the token is valid. */
        async getStreamSpec(fileKey, options) {
            const file = parseDriveKey(fileKey);
            const spec = await client.authorizeUrl(
                `${client.config.contentUrl}/files/${file.id}?alt=media&supportsAllDrives=true`,
                { rejectedToken: getSpecToken(options?.rejectedSpec) },
            );
            return { ...spec, headers: { ...spec.headers, ...getResourceKeyHeaders(file) } };
        },

        async getThumbnailSpec(fileKey, options) {
            const { thumbnailLink } = await fetchFileFields(
                client,
                parseDriveKey(fileKey),
                'thumbnailLink',
                thumbnailSchema,
                options,
            );
            if (!thumbnailLink) return null;
            const url = thumbnailLink.replace(/=s\d+$/, `=s${THUMBNAIL_SIZE_PX}`);
            return authorizeLink(client, url, options);
        },

        classifyStreamFailure: (response) => client.classifyFailure(response),

        async testConnection(options) {
            await GOOGLE_DRIVE.fetchUser(client, options);
        },
    };
}
