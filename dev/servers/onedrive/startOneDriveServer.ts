import express, { type Request, type Response, type Router } from 'express';

import type { FileTree } from '../FileTree';
import {
    getPage,
    getQuery,
    getRequestUser,
    startStandIn,
    type StandIn,
    type StandInOptions,
} from '../oauth/startStandIn';
import {
    DIRECTORY_MODIFIED_AT,
    findItem,
    getItemId,
    getPathOfId,
    listChildItems,
    listDescendantItems,
    type TreeItem,
} from '../oauth/treeItems';
import { sendFileContent } from '../sendFileContent';

const API_PATH = '/v1.0';
const ITEM_PATHS = [`${API_PATH}/me/drive/root`, `${API_PATH}/drives/:driveId/items/:id`];
const OWN_DRIVE_ID = 'b!own';
const REMOTE_DRIVE_ID = 'b!remote';
const LINK_LIFETIME_S = 3600;

export interface OneDriveSettings {
    /** `personal` and `tempauth` URLs are pre-authenticated. The others need their own token. */
    downloadUrlType: 'personal' | 'tempauth' | 'graph' | 'sharepoint';
    /** Top-level directories that are in another user's drive. */
    remotePaths: string[];
}

function sendError(response: Response, status: number, code: string): void {
    response.status(status).json({ error: { code, message: code } });
}

function createRouter(files: FileTree, standIn: StandIn<OneDriveSettings>): Router {
    const { settings } = standIn;
    const getDriveId = (path: string): string =>
        settings.remotePaths.includes(path.split('/')[0] ?? '') ? REMOTE_DRIVE_ID : OWN_DRIVE_ID;

    function createFileUrl(path: string, variant: 'content' | 'thumbnail'): string {
        const token = standIn.issueToken(
            { type: 'link', subject: path, scope: '' },
            LINK_LIFETIME_S,
        );
        return {
            personal: `${standIn.linkHostUrl}/links/${variant}?key=${token}`,
            tempauth: `${standIn.fileHostUrl}/links/${variant}?tempauth=${token}`,
            graph: `${standIn.url}/graph/${variant}/${getItemId(path)}`,
            sharepoint: `${standIn.fileHostUrl}/sharepoint/${variant}/${getItemId(path)}`,
        }[settings.downloadUrlType];
    }

    function toResource({ id, name, path, parentId, file }: TreeItem): object {
        const resource = {
            id,
            name,
            size: file?.content.length ?? 4096,
            lastModifiedDateTime: file?.modifiedAt ?? DIRECTORY_MODIFIED_AT,
            [file ? 'file' : 'folder']: {},
            video: file?.durationMs && { duration: file.durationMs },
            parentReference: { driveId: getDriveId(path), id: parentId },
        };
        if (!settings.remotePaths.includes(path)) return resource;
        const parentReference = { driveId: OWN_DRIVE_ID };
        return { id: `link-${id}`, name, parentReference, remoteItem: resource };
    }

    function sendPage(request: Request, response: Response, items: TreeItem[]): void {
        const page = getPage(items, getQuery(request).$skiptoken, standIn.pageSize);
        const nextLink = `${standIn.url}${request.originalUrl.split('?')[0]}?$skiptoken=`;
        response.json({
            value: page.items.map(toResource),
            '@odata.nextLink': page.nextCursor && nextLink + page.nextCursor,
        });
    }

    function sendFile(request: Request, response: Response, path: string): void {
        const file = files.getFile(path);
        if (!file) sendError(response, 404, 'itemNotFound');
        else if (request.params.variant === 'thumbnail') response.type('jpeg').send(file.thumbnail);
        else sendFileContent(request, response, file);
    }

    const router = express.Router();

    router.get('/links/:variant', (request, response) => {
        const { key, tempauth } = getQuery(request);
        const link = standIn.readToken(key ?? tempauth ?? '', 'link');
        // A pre-authenticated URL fails when the request has a token as well.
        if (!link || request.get('authorization')) sendError(response, 401, 'unauthenticated');
        else sendFile(request, response, link.subject);
    });

    router.get('/sharepoint/:variant/:id', (request, response) => {
        const user = getRequestUser(standIn, request, `${standIn.fileHostUrl}/.default`);
        if (user) sendFile(request, response, getPathOfId(request.params.id));
        else sendError(response, 401, 'unauthenticated');
    });

    router.use((request, response, next) => {
        response.locals.user = getRequestUser(standIn, request, 'Files.Read');
        if (response.locals.user) next();
        else sendError(response, 401, 'InvalidAuthenticationToken');
    });

    router.get('/graph/:variant/:id', (request, response) =>
        sendFile(request, response, getPathOfId(request.params.id)),
    );

    router.get(`${API_PATH}/me`, (_request, response) => {
        const { id, name, email } = response.locals.user;
        response.json({ id, displayName: name, userPrincipalName: email });
    });

    router.get(`${API_PATH}/me/drive/root/delta`, (request, response) => {
        const items = (listDescendantItems(files, '') ?? []).filter(
            ({ path }) => getDriveId(path) === OWN_DRIVE_ID || settings.remotePaths.includes(path),
        );
        sendPage(request, response, items);
    });

    router.use(ITEM_PATHS, (request, response) => {
        const { id = getItemId(''), driveId = OWN_DRIVE_ID } = request.params;
        const item = findItem(files, getPathOfId(String(id)));
        if (!item || getDriveId(item.path) !== driveId) {
            sendError(response, 404, 'itemNotFound');
        } else if (request.path === '/children') {
            sendPage(request, response, listChildItems(files, item.path) ?? []);
        } else if (request.path === '/thumbnails') {
            const large = { url: createFileUrl(item.path, 'thumbnail') };
            response.json({ value: item.file?.thumbnail ? [{ large }] : [] });
        } else {
            const hasUrl = item.file && !request.query.$select;
            const url = hasUrl ? createFileUrl(item.path, 'content') : undefined;
            response.json({ ...toResource(item), '@microsoft.graph.downloadUrl': url });
        }
    });

    return router;
}

export function startOneDriveServer({
    files,
    host,
}: StandInOptions): Promise<StandIn<OneDriveSettings>> {
    return startStandIn<OneDriveSettings>(
        {
            provider: 'onedrive',
            name: 'OneDrive',
            brandColor: '#0F6CBD',
            apiPath: API_PATH,
            accessTokenLifetimeS: 3600,
            rotation: 'keepsOldToken',
            isOfflineAccess: (query) => query.get('scope')?.includes('offline_access') ?? false,
            settings: { downloadUrlType: 'personal', remotePaths: [] },
            createRouter: (standIn) => createRouter(files, standIn),
        },
        host,
    );
}
