import express, { type Request, type Response } from 'express';
import type { FileTree } from '../FileTree';
import { RequestControls, type ServerControls } from '../RequestControls';
import { sendFileContent } from '../sendFileContent';
import { startServer, type ListenOptions, type RunningServer } from '../startServer';
import { renderObjectListing } from './renderObjectListing';
import { S3Error } from './S3Error';
import { verifySignature, type AcceptedKey } from './verifySignature';

const BUCKET = 'family-videos';
const INITIAL_KEY: AcceptedKey = {
    accessKeyId: 'reelcove-dev-key',
    secretKey: 'reelcove-dev-secret',
    region: 'us-east-1',
};

export interface S3Login extends AcceptedKey {
    endpoint: string;
    bucket: string;
}

export interface S3ServerSettings extends AcceptedKey {
    pageSize: number;
    /** Listings outside this prefix are denied. */
    allowedPrefix: string;
    /** The server's time, in epoch milliseconds. Move it forward to expire presigned URLs. */
    now: () => number;
}

export interface S3Server extends RunningServer, ServerControls {
    login: S3Login;
    /** Changes the server's behaviour. `login` keeps its initial values. */
    configure(changes: Partial<S3ServerSettings>): void;
}

function sendResource(
    files: FileTree,
    settings: S3ServerSettings,
    request: Request,
    response: Response,
): void {
    const query = new URLSearchParams(request.originalUrl.split('?')[1]);
    verifySignature(request, query, settings, settings.now());
    const [, bucket, ...keySegments] = decodeURIComponent(request.path).split('/');
    const key = keySegments.join('/');
    if (bucket !== BUCKET) throw new S3Error(404, 'NoSuchBucket', 'The bucket does not exist.');
    if (request.method !== 'GET') throw new S3Error(405, 'MethodNotAllowed', 'Only GET is served.');
    if (key === '' && query.get('list-type') === '2') {
        if (!(query.get('prefix') ?? '').startsWith(settings.allowedPrefix)) {
            throw new S3Error(403, 'AccessDenied', 'Access Denied');
        }
        response.type('xml').send(renderObjectListing(files, query, settings.pageSize));
        return;
    }
    const file = files.getFile(key);
    if (!file) throw new S3Error(404, 'NoSuchKey', 'The key does not exist.');
    sendFileContent(request, response, file);
}

/** Serves `files` as one path-style S3 bucket: ListObjectsV2 and GetObject. */
export async function startS3Server({
    files,
    ...listenOptions
}: ListenOptions & { files: FileTree }): Promise<S3Server> {
    const settings: S3ServerSettings = {
        ...INITIAL_KEY,
        pageSize: 1000,
        allowedPrefix: '',
        now: () => Date.now(),
    };
    const controls = new RequestControls();
    const app = express();
    app.use((request, response, next) => {
        response.set('Date', new Date(settings.now()).toUTCString());
        return controls.handleRequest(request, response, next);
    });
    app.use((request, response) => {
        try {
            sendResource(files, settings, request, response);
        } catch (error) {
            if (!(error instanceof S3Error)) throw error;
            response.status(error.status).type('xml').send(error.toXml());
        }
    });
    const server = await startServer(app, listenOptions);
    return {
        ...server,
        login: { ...INITIAL_KEY, endpoint: server.url, bucket: BUCKET },
        requests: controls.requests,
        setInterceptor: controls.setInterceptor,
        configure: (changes) => void Object.assign(settings, changes),
    };
}
