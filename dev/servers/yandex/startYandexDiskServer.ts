import express, { type Request, type Response, type Router } from 'express';

import type { FileTree } from '../FileTree';
import type { StandInUser } from '../oauth/StandInState';
import {
    getQuery,
    getRequestUser,
    startStandIn,
    type StandIn,
    type StandInOptions,
} from '../oauth/startStandIn';
import {
    DIRECTORY_MODIFIED_AT,
    findItem,
    getPathOfId,
    listChildItems,
    listDescendantItems,
    type TreeItem,
} from '../oauth/treeItems';
import { sendFileContent } from '../sendFileContent';

const API_PATH = '/v1/disk';
const ROOT_PATH = 'disk:/';
const LINK_LIFETIME_S = 3600;

export interface YandexDiskSettings {
    /** Whether a download link also needs the token, as Yandex documents. */
    requiresTokenOnLinks: boolean;
}

function sendError(response: Response, status: number, error: string): void {
    response.status(status).json({ error, description: error, message: 'Ошибка.' });
}

function createRouter(files: FileTree, standIn: StandIn<YandexDiskSettings>): Router {
    const getUser = (request: Request): StandInUser | undefined =>
        getRequestUser(standIn, request, 'cloud_api:disk.read', 'OAuth');

    function findRequestedItem(request: Request): TreeItem | undefined {
        const { path } = getQuery(request);
        return path?.startsWith(ROOT_PATH)
            ? findItem(files, path.slice(ROOT_PATH.length))
            : undefined;
    }

    function toResource({ id, name, path, file }: TreeItem): object {
        return {
            type: file ? 'file' : 'dir',
            name,
            path: ROOT_PATH + path,
            size: file?.content.length,
            modified: (file?.modifiedAt ?? DIRECTORY_MODIFIED_AT).replace(/(\.\d+)?Z$/, '+00:00'),
            preview: file?.thumbnail && `${standIn.fileHostUrl}/preview/${id}`,
        };
    }

    function toPage(request: Request, items: TreeItem[]): object {
        const offset = Number(request.query.offset ?? 0);
        const limit = Math.min(Number(request.query.limit ?? 20), standIn.pageSize);
        return { limit, offset, items: items.slice(offset, offset + limit).map(toResource) };
    }

    const router = express.Router();

    router.get('/disk/:token', (request, response) => {
        if (standIn.settings.requiresTokenOnLinks && !getUser(request)) response.sendStatus(403);
        else response.redirect(`${standIn.linkHostUrl}/storage/${request.params.token}`);
    });

    router.get('/storage/:token', (request, response) => {
        const link = standIn.readToken(request.params.token, 'link');
        const file = link && files.getFile(link.subject);
        if (file) sendFileContent(request, response, file);
        else response.status(410).send('<html><body>410 Gone</body></html>');
    });

    router.use((request, response, next) => {
        response.locals.user = getUser(request);
        if (response.locals.user) next();
        else sendError(response, 401, 'UnauthorizedError');
    });

    router.get('/preview/:id', (request, response) => {
        response.type('jpeg').send(files.getFile(getPathOfId(request.params.id))?.thumbnail);
    });

    router.get(API_PATH, (_request, response) => {
        const { id, name, email } = response.locals.user;
        response.json({ user: { uid: id, display_name: name, login: email } });
    });

    router.get(`${API_PATH}/resources`, (request, response) => {
        const item = findRequestedItem(request);
        if (!item) return sendError(response, 404, 'DiskNotFoundError');
        const children = listChildItems(files, item.path);
        const _embedded = children && { ...toPage(request, children), total: children.length };
        response.json({ ...toResource(item), _embedded });
    });

    router.get(`${API_PATH}/resources/files`, (request, response) => {
        const items = listDescendantItems(files, '')?.filter((item) => item.file);
        response.json(toPage(request, items ?? []));
    });

    router.get(`${API_PATH}/resources/download`, (request, response) => {
        const item = findRequestedItem(request);
        if (!item?.file) return sendError(response, 404, 'DiskNotFoundError');
        const claims = { type: 'link', subject: item.path, scope: '' } as const;
        const href = `${standIn.fileHostUrl}/disk/${standIn.issueToken(claims, LINK_LIFETIME_S)}`;
        response.json({ href, method: 'GET', templated: false });
    });

    return router;
}

export function startYandexDiskServer({
    files,
    host,
}: StandInOptions): Promise<StandIn<YandexDiskSettings>> {
    return startStandIn<YandexDiskSettings>(
        {
            provider: 'yandex',
            name: 'Yandex Disk',
            brandColor: '#D9300F',
            apiPath: API_PATH,
            accessTokenLifetimeS: 365 * 24 * 3600,
            rotation: 'revokesOldToken',
            isOfflineAccess: () => true,
            settings: { requiresTokenOnLinks: false },
            createRouter: (standIn) => createRouter(files, standIn),
        },
        host,
    );
}
