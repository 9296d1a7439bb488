import express, { type Response, type Router } from 'express';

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
    type TreeItem,
} from '../oauth/treeItems';
import { sendFileContent } from '../sendFileContent';

const API_PATH = '/drive/v3';
const DIRECTORY_MIME_TYPE = 'application/vnd.google-apps.folder';

export interface GoogleDriveSettings {
    /** Top-level items that appear under "Shared with me" in place of the root. */
    sharedWithMePaths: string[];
    /** Top-level directories that are shared drives. */
    sharedDrivePaths: string[];
    trashedPaths: string[];
    shortcuts: { directoryPath: string; name: string; targetPath: string }[];
}

function sendError(response: Response, code: number, reason: string): void {
    const errors = [{ domain: 'global', reason, message: reason }];
    response.status(code).json({ error: { code, message: reason, errors } });
}

function createRouter(files: FileTree, standIn: StandIn<GoogleDriveSettings>): Router {
    const { settings } = standIn;
    const getMimeType = (path: string): string =>
        files.getFile(path) ? 'video/mp4' : DIRECTORY_MIME_TYPE;

    function getDriveId(path: string): string | undefined {
        const [topLevelPath = ''] = path.split('/');
        return settings.sharedDrivePaths.includes(topLevelPath)
            ? getItemId(topLevelPath)
            : undefined;
    }

    function toResource({ id, name, path, parentId, file }: TreeItem): object {
        const isSharedWithMe = settings.sharedWithMePaths.includes(path);
        return {
            id,
            name,
            mimeType: getMimeType(path),
            size: file?.content.length.toString(),
            modifiedTime: file?.modifiedAt ?? DIRECTORY_MODIFIED_AT,
            trashed: settings.trashedPaths.includes(path),
            driveId: getDriveId(path),
            parents: isSharedWithMe ? undefined : [parentId],
            sharedWithMeTime: isSharedWithMe ? DIRECTORY_MODIFIED_AT : undefined,
            videoMediaMetadata: file?.durationMs && { durationMillis: String(file.durationMs) },
            thumbnailLink: file?.thumbnail && `${standIn.fileHostUrl}/thumbnails/${id}/frame=s220`,
        };
    }

    function listShortcuts(path: string): object[] {
        return settings.shortcuts
            .filter(({ directoryPath }) => directoryPath === path)
            .map(({ name, targetPath }) => ({
                id: getItemId(`${path}/${name}`),
                name,
                mimeType: 'application/vnd.google-apps.shortcut',
                shortcutDetails: {
                    targetId: getItemId(targetPath),
                    targetMimeType: getMimeType(targetPath),
                },
            }));
    }

    /** Returns undefined when the query names a directory that does not exist. */
    function searchFiles(query: string, driveId: string | undefined): object[] | undefined {
        const parentId = /'(.+)' in parents/.exec(query)?.[1] ?? 'root';
        const path = parentId === 'root' ? '' : getPathOfId(parentId);
        if (getDriveId(path) !== driveId) return [];
        const isSharedQuery = query.includes('sharedWithMe=true');
        const hiddenPaths = query.includes('trashed=false') ? settings.trashedPaths : [];
        return listChildItems(files, path)
            ?.filter((item) => ![...hiddenPaths, ...settings.sharedDrivePaths].includes(item.path))
            .filter((item) => settings.sharedWithMePaths.includes(item.path) === isSharedQuery)
            .map(toResource)
            .concat(isSharedQuery ? [] : listShortcuts(path));
    }

    const router = express.Router();

    router.use((request, response, next) => {
        response.locals.user = getRequestUser(standIn, request, 'drive.readonly');
        if (response.locals.user) next();
        else sendError(response, 401, 'authError');
    });

    router.get(`${API_PATH}/about`, (request, response) => {
        if (!request.query.fields) return sendError(response, 400, 'required');
        const { id, name, email } = response.locals.user;
        response.json({ user: { permissionId: id, displayName: name, emailAddress: email } });
    });

    router.get(`${API_PATH}/drives`, (request, response) => {
        const drives = settings.sharedDrivePaths.map((name) => ({ id: getItemId(name), name }));
        const page = getPage(drives, getQuery(request).pageToken, standIn.pageSize);
        response.json({ drives: page.items, nextPageToken: page.nextCursor });
    });

    router.get(`${API_PATH}/files`, (request, response) => {
        const { q = '', driveId, pageToken, fields } = getQuery(request);
        const resources = searchFiles(q, driveId);
        if (!resources) return sendError(response, 404, 'notFound');
        const page = getPage(resources, pageToken, standIn.pageSize);
        const nextPageToken = fields?.includes('nextPageToken') ? page.nextCursor : undefined;
        response.json({ files: page.items, nextPageToken, incompleteSearch: false });
    });

    router.get(`${API_PATH}/files/:id`, (request, response) => {
        const { id } = request.params;
        const item = findItem(files, id === 'root' ? '' : getPathOfId(id));
        if (!item) sendError(response, 404, 'notFound');
        else if (request.query.alt !== 'media') response.json(toResource(item));
        else if (item.file) sendFileContent(request, response, item.file);
        else sendError(response, 403, 'fileNotDownloadable');
    });

    router.get('/thumbnails/:id/:variant', (request, response) => {
        const thumbnail = files.getFile(getPathOfId(request.params.id))?.thumbnail;
        if (thumbnail) response.type('jpeg').send(thumbnail);
        else response.sendStatus(404);
    });

    return router;
}

export function startGoogleDriveServer({
    files,
    host,
}: StandInOptions): Promise<StandIn<GoogleDriveSettings>> {
    return startStandIn<GoogleDriveSettings>(
        {
            provider: 'gdrive',
            name: 'Google Drive',
            brandColor: '#188038',
            apiPath: API_PATH,
            accessTokenLifetimeS: 3600,
            rotation: 'none',
            isOfflineAccess: () => true,
            settings: {
                sharedWithMePaths: [],
                sharedDrivePaths: [],
                trashedPaths: [],
                shortcuts: [],
            },
            createRouter: (standIn) => createRouter(files, standIn),
        },
        host,
    );
}
