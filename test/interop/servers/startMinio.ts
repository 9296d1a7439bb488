import pLimit from 'p-limit';
import type { FileTree } from '@dev/servers/FileTree';
import { ALGORITHM, computeSignature, encodePath } from '@dev/servers/s3/computeSignature';
import type { S3Login } from '@dev/servers/s3/startS3Server';
import type { RunningServer } from '@dev/servers/startServer';
import { startServerProcess } from './startServerProcess';

const UPLOAD_CONCURRENCY = 8;
const ACCOUNT = {
    region: 'eu-west-1',
    bucket: 'family-videos',
    accessKeyId: 'testkey',
    secretKey: 'testsecret123',
};

export interface MinioProcess extends RunningServer {
    login: S3Login;
}

async function putResource(endpoint: string, path: string, content = Buffer.of()): Promise<void> {
    const timestamp = new Date().toISOString().replace(/[-:]|\.\d+/g, '');
    const scope = [timestamp.slice(0, 8), ACCOUNT.region, 's3', 'aws4_request'];
    const payloadHash = 'UNSIGNED-PAYLOAD';
    const amzHeaders = { 'x-amz-content-sha256': payloadHash, 'x-amz-date': timestamp };
    const headers = { host: new URL(endpoint).host, ...amzHeaders };
    const signature = computeSignature(
        {
            method: 'PUT',
            path,
            query: new URLSearchParams(),
            headers,
            payloadHash,
            timestamp,
            scope,
        },
        ACCOUNT.secretKey,
    );
    const credential = [ACCOUNT.accessKeyId, ...scope].join('/');
    const authorization = `${ALGORITHM} Credential=${credential}, SignedHeaders=${Object.keys(headers).join(';')}, Signature=${signature}`;
    const response = await fetch(endpoint + encodePath(path), {
        method: 'PUT',
        headers: { ...amzHeaders, authorization },
        body: Uint8Array.from(content),
    });
    const body = await response.text();
    if (!response.ok) throw new Error(`PUT failed: path=${path}, body=${body}`);
}

/** Serves `files` as one bucket. A path that ends with a slash becomes a directory marker. */
export async function startMinio({ files }: { files: FileTree }): Promise<MinioProcess> {
    const server = await startServerProcess({
        program: 'minio',
        healthPath: '/minio/health/cluster',
        environment: {
            MINIO_UPDATE: 'off',
            MINIO_CALLHOME_ENABLE: 'off',
            MINIO_BROWSER: 'off',
            MINIO_SITE_REGION: ACCOUNT.region,
            MINIO_ROOT_USER: ACCOUNT.accessKeyId,
            MINIO_ROOT_PASSWORD: ACCOUNT.secretKey,
        },
        prepareArguments: async (directory, port) => [
            'server',
            `--address=127.0.0.1:${port}`,
            `--certs-dir=${directory}/certs`,
            `${directory}/data`,
        ],
    });
    try {
        await putResource(server.url, `/${ACCOUNT.bucket}`);
        await pLimit(UPLOAD_CONCURRENCY).map(files.listDescendants(''), ({ path, content }) =>
            putResource(server.url, `/${ACCOUNT.bucket}/${path}`, Buffer.from(content)),
        );
    } catch (error) {
        await server.close();
        throw error;
    }
    return { ...server, login: { ...ACCOUNT, endpoint: server.url } };
}
