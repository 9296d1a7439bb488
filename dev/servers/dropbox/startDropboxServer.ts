import express, { type Response, type Router } from 'express';

import type { FileTree } from '../FileTree';
import { decodeText, encodeText } from '../oauth/StandInState';
import {
    getPage,
    getQuery,
    getRequestUser,
    startStandIn,
    type StandIn,
    type StandInOptions,
} from '../oauth/startStandIn';
import {
    findItem,
    getPathOfId,
    listChildItems,
    listDescendantItems,
    type TreeItem,
} from '../oauth/treeItems';
import { sendFileContent } from '../sendFileContent';

const LINK_LIFETIME_S = 4 * 3600;

export interface DropboxSettings {
    /** Without a verified address, Dropbox refuses temporary links. */
    isEmailVerified: boolean;
    rootNamespaceId: string;
}

interface ListingState {
    path: string;
    recursive: boolean;
    pageCursor?: string;
}

function sendError(response: Response, status: number, tag: string): void {
    response.status(status).json({ error_summary: `${tag}/`, error: { '.tag': tag } });
}

function sendPathError(response: Response, tag: string): void {
    const error = { '.tag': 'path', path: { '.tag': tag } };
    response.status(409).json({ error_summary: `path/${tag}/..`, error });
}

function toMetadata({ id, name, path, file }: TreeItem): object {
    return {
        '.tag': file ? 'file' : 'folder',
        id: `id:${id}`,
        name,
        path_lower: `/${path.toLowerCase()}`,
        path_display: `/${path}`,
        size: file?.content.length,
        server_modified: file?.modifiedAt.replace(/\.\d+Z$/, 'Z'),
    };
}

function createRouter(files: FileTree, standIn: StandIn<DropboxSettings>): Router {
    /** `path` is '' for the root, an id, or a case-insensitive path. */
    function resolvePath(path: string): TreeItem | undefined {
        if (path === '') return findItem(files, '');
        if (path.startsWith('id:')) return findItem(files, getPathOfId(path.slice('id:'.length)));
        return listDescendantItems(files, '')?.find(
            (item) => `/${item.path.toLowerCase()}` === path.toLowerCase(),
        );
    }

    function sendListing(response: Response, { path, recursive, pageCursor }: ListingState): void {
        const directory = resolvePath(path);
        if (!directory) return sendPathError(response, 'not_found');
        const items = (recursive ? listDescendantItems : listChildItems)(files, directory.path);
        if (!items) return sendPathError(response, 'not_folder');
        const page = getPage(items, pageCursor, standIn.pageSize);
        response.json({
            entries: page.items.map(toMetadata),
            cursor: encodeText(JSON.stringify({ path, recursive, pageCursor: page.nextCursor })),
            has_more: page.nextCursor !== undefined,
        });
    }

    const router = express.Router();

    router.get('/links/:token', (request, response) => {
        const link = standIn.readToken(request.params.token, 'link');
        const file = link && files.getFile(link.subject);
        if (file) sendFileContent(request, response, file);
        else response.sendStatus(link ? 404 : 410);
    });

    router.use(express.json(), (request, response, next) => {
        const { root } = JSON.parse(request.get('dropbox-api-path-root') ?? '{}');
        response.locals.user = getRequestUser(standIn, request, 'files.content.read');
        if (!response.locals.user) sendError(response, 401, 'expired_access_token');
        else if (!root || root === standIn.settings.rootNamespaceId) next();
        else sendError(response, 422, 'invalid_root');
    });

    router.post('/2/users/get_current_account', (request, response) => {
        if (request.get('content-type')) return void response.status(400).send('Bad Content-Type');
        const { id, name, email } = response.locals.user;
        response.json({
            account_id: `dbid:${id}`,
            name: { display_name: name },
            email,
            root_info: { '.tag': 'user', root_namespace_id: standIn.settings.rootNamespaceId },
        });
    });

    router.post('/2/files/list_folder', (request, response) => sendListing(response, request.body));

    router.post('/2/files/list_folder/continue', (request, response) =>
        sendListing(response, JSON.parse(decodeText(request.body.cursor))),
    );

    router.post('/2/files/get_metadata', (request, response) => {
        const item = resolvePath(request.body.path);
        if (item) response.json(toMetadata(item));
        else sendPathError(response, 'not_found');
    });

    router.post('/2/files/get_temporary_link', (request, response) => {
        const item = resolvePath(request.body.path);
        if (!item?.file) return sendPathError(response, item ? 'not_file' : 'not_found');
        if (!standIn.settings.isEmailVerified)
            return sendError(response, 409, 'email_not_verified');
        const claims = { type: 'link', subject: item.path, scope: '' } as const;
        const link = `${standIn.linkHostUrl}/links/${standIn.issueToken(claims, LINK_LIFETIME_S)}`;
        response.json({ metadata: toMetadata(item), link });
    });

    router.get('/2/files/download', (request, response) => {
        const file = resolvePath(JSON.parse(getQuery(request).arg ?? '').path)?.file;
        if (file) sendFileContent(request, response, file);
        else sendPathError(response, 'not_found');
    });

    router.get('/2/files/get_thumbnail_v2', (request, response) => {
        const file = resolvePath(JSON.parse(getQuery(request).arg ?? '').resource.path)?.file;
        if (!file) sendPathError(response, 'not_found');
        else if (file.thumbnail) response.type('bin').send(file.thumbnail);
        else sendError(response, 409, 'unsupported_extension');
    });

    return router;
}

export function startDropboxServer({
    files,
    host,
}: StandInOptions): Promise<StandIn<DropboxSettings>> {
    return startStandIn<DropboxSettings>(
        {
            provider: 'dropbox',
            name: 'Dropbox',
            brandColor: '#0061FE',
            apiPath: '/2',
            accessTokenLifetimeS: 4 * 3600,
            rotation: 'none',
            isOfflineAccess: (query) => query.get('token_access_type') === 'offline',
            settings: { isEmailVerified: true, rootNamespaceId: '1001' },
            createRouter: (standIn) => createRouter(files, standIn),
        },
        host,
    );
}
