import express, { type Request, type Response } from 'express';
import type { FileTree, RemoteFile } from '../FileTree';
import { RequestControls, type ServerControls } from '../RequestControls';
import { sendFileContent } from '../sendFileContent';
import { startServer, type ListenOptions, type RunningServer } from '../startServer';
import { renderMultistatus, type WebDavResource } from './renderMultistatus';

const MOUNT_PATH = '/dav';
const USERNAME = 'viewer';
const INITIAL_PASSWORD = 'reelcove-dev-password';

export interface WebDavLogin {
    url: string;
    username: string;
    password: string;
}

export interface WebDavServer extends RunningServer, ServerControls {
    login: WebDavLogin;
    /** Makes the server accept only `password`. `login` keeps the initial one. */
    setPassword(password: string): void;
}

function toHref(path: string): string {
    return `${MOUNT_PATH}/${path.split('/').map(encodeURIComponent).join('/')}`;
}

function toFileResource({ path, content, modifiedAt }: RemoteFile): WebDavResource {
    return { href: toHref(path), file: { sizeBytes: content.length, modifiedAt } };
}

function toCollectionResource(path: string): WebDavResource {
    return { href: toHref(path === '' ? '' : `${path}/`) };
}

function sendResource(files: FileTree, request: Request, response: Response): void {
    const path = decodeURIComponent(request.path).replace(/^\/|\/$/g, '');
    const file = files.getFile(path);
    const children = file ? null : files.listChildren(path);
    const depth = request.get('depth');
    if (!file && !children) {
        response.sendStatus(404);
    } else if (children && !request.originalUrl.endsWith('/')) {
        response.redirect(301, `${request.originalUrl}/`);
    } else if (file && ['GET', 'HEAD'].includes(request.method)) {
        sendFileContent(request, response, file);
    } else if (request.method !== 'PROPFIND') {
        response.sendStatus(405);
    } else if (depth !== '0' && depth !== '1') {
        response.sendStatus(403);
    } else {
        const resources = [
            file ? toFileResource(file) : toCollectionResource(path),
            ...(children?.directoryPaths.map(toCollectionResource) ?? []),
            ...(children?.files.map(toFileResource) ?? []),
        ];
        const body = renderMultistatus(depth === '0' ? resources.slice(0, 1) : resources);
        response.status(207).type('xml').send(body);
    }
}

/** Serves `files` as a read-only WebDAV share behind Basic authentication. */
export async function startWebDavServer({
    files,
    ...listenOptions
}: ListenOptions & { files: FileTree }): Promise<WebDavServer> {
    let acceptedPassword = INITIAL_PASSWORD;
    const controls = new RequestControls();
    const app = express();
    app.use(controls.handleRequest);
    app.use(MOUNT_PATH, (request, response) => {
        const token = Buffer.from(`${USERNAME}:${acceptedPassword}`).toString('base64');
        if (request.get('authorization') === `Basic ${token}`) {
            sendResource(files, request, response);
        } else {
            response.set('WWW-Authenticate', 'Basic realm="dav", charset="UTF-8"').sendStatus(401);
        }
    });
    const server = await startServer(app, listenOptions);
    return {
        ...server,
        login: {
            url: `${server.url}${MOUNT_PATH}/`,
            username: USERNAME,
            password: INITIAL_PASSWORD,
        },
        requests: controls.requests,
        setInterceptor: controls.setInterceptor,
        setPassword(password) {
            acceptedPassword = password;
        },
    };
}
