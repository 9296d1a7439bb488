import { FileTree } from '@dev/servers/FileTree';
import type { Fetch } from '@/platform/fetch';
import type { TextResponse } from '@/services/sources/sendRequest';
import { SourceError } from '@/services/sources/SourceError';
import type { ListOptions, SourceProvider } from '@/services/sources/SourceProvider';
import type { DirectoryEntry, StreamSpec } from '@/types/source';

export const FAKE_SOURCE_ORIGIN = 'https://source.test';

/** An in-memory provider whose file keys are paths. It opens no socket. */
export class FakeSource implements SourceProvider {
    readonly files = new FileTree();
    /** Each call, as `methodName:key`. */
    readonly calls: string[] = [];
    /** While set, every call rejects with it. */
    failure: SourceError | null = null;
    pageSize = 1000;

    addFiles(...paths: string[]): void {
        for (const path of paths) this.addFile(path, `content of ${path}`);
    }

    addFile(path: string, content: string | Uint8Array): void {
        const modifiedAt = '2026-08-14T10:00:00.000Z';
        this.files.putFile({ path, content: Buffer.from(content), modifiedAt });
    }

    async listDirectory(directoryKey: string, { onPage }: ListOptions): Promise<void> {
        this.recordCall('listDirectory', directoryKey);
        const children = this.files.listChildren(directoryKey);
        if (!children) throw new SourceError('notFound', `No directory: key=${directoryKey}`);
        const entries = [...children.directoryPaths, ...children.files.map(({ path }) => path)].map(
            (path) => this.toEntry(path),
        );
        for (let index = 0; index < entries.length; index += this.pageSize) {
            onPage(entries.slice(index, index + this.pageSize));
            await Promise.resolve();
        }
    }

    async getParentKey(fileKey: string): Promise<string> {
        return fileKey.split('/').slice(0, -1).join('/');
    }

    async getStreamSpec(fileKey: string): Promise<StreamSpec> {
        this.recordCall('getStreamSpec', fileKey);
        const url = `${FAKE_SOURCE_ORIGIN}/${encodeURIComponent(fileKey)}`;
        return { url, headers: {}, expiresAt: null };
    }

    classifyStreamFailure({ status }: TextResponse): SourceError {
        return new SourceError(
            status === 404 ? 'notFound' : 'transientFailure',
            `status=${status}`,
        );
    }

    async testConnection(): Promise<void> {
        this.recordCall('testConnection', '');
    }

    /** Answers the URLs from `getStreamSpec`, honouring `Range`. */
    readonly fetch: Fetch = async (url, options) => {
        const fileKey = decodeURIComponent(new URL(url).pathname.slice(1));
        this.recordCall('fetch', fileKey);
        const content = this.files.getFile(fileKey)?.content;
        if (!content) return createResponse(404, Buffer.of(), {});
        const range = /^bytes=(\d+)-(\d*)$/.exec(new Headers(options?.headers).get('range') ?? '');
        if (!range) return createResponse(200, content, {});
        const start = Number(range[1]);
        const end = Math.min(range[2] ? Number(range[2]) : Infinity, content.length - 1);
        if (start > end) {
            return createResponse(416, Buffer.of(), {
                'content-range': `bytes */${content.length}`,
            });
        }
        return createResponse(206, content.subarray(start, end + 1), {
            'content-range': `bytes ${start}-${end}/${content.length}`,
        });
    };

    private toEntry(path: string): DirectoryEntry {
        const file = this.files.getFile(path);
        return {
            name: path.slice(path.lastIndexOf('/') + 1),
            fileKey: path,
            isDirectory: !file,
            sizeBytes: file?.content.length ?? null,
            modifiedAt: file?.modifiedAt ?? null,
            durationMs: file?.durationMs ?? null,
        };
    }

    private recordCall(methodName: string, key: string): void {
        this.calls.push(`${methodName}:${key}`);
        if (this.failure) throw this.failure;
    }
}

/** Builds the parts of a Response that streams use. React Native's class has no `body`. */
function createResponse(
    status: number,
    body: Uint8Array,
    headers: Record<string, string>,
): Response {
    const chunks = [body];
    const read = async () => ({ done: chunks.length === 0, value: chunks.shift() });
    return {
        status,
        headers: new Headers({ ...headers, 'content-length': String(body.length) }),
        body: { getReader: () => ({ read }) },
    } as unknown as Response;
}
