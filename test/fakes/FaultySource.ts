import { getEntityTag } from '@dev/servers/sendFileContent';
import type { Fetch } from '@/platform/fetch';
import type { TextResponse } from '@/services/sources/sendRequest';
import { SourceError } from '@/services/sources/SourceError';
import type { StreamSpec } from '@/types/source';
import { FakeSource } from './FakeSource';

/** How a server answers `Range`. `rangeUnder200` is the behaviour of `rclone serve s3`. */
export type RangeBehavior = 'honored' | 'rangeUnder200' | 'ignored' | 'ignoredAndChunked';

export type Fault =
    | { type: 'refuseConnection' }
    /** Changes the server just before it answers. */
    | { type: 'change'; applyChange(): void }
    | { type: 'respond'; status: number; headers?: Record<string, string>; body?: string }
    /** `drop` rejects the read, `truncate` ends the body, and `stall` waits for an abort. */
    | { type: 'drop' | 'truncate' | 'stall'; afterBytes: number };

const CHUNK_SIZE_BYTES = 4;

/** An in-memory file server with expiring links and scripted faults. */
export class FaultySource extends FakeSource {
    rangeBehavior: RangeBehavior = 'honored';
    hasValidator = true;
    /** A server may send less than the requested range, which splits a small file into segments. */
    maxRangeBytes = Infinity;
    /** Each request consumes the first element. Null lets that request succeed. */
    faults: (Fault | null)[] = [];
    /** Applies to every request while `faults` is empty. */
    permanentFault: Fault | null = null;
    readonly requests: { fileKey: string; startOffset: number }[] = [];
    private linkGeneration = 0;

    expireLinks(): void {
        this.linkGeneration += 1;
    }

    override async getStreamSpec(fileKey: string): Promise<StreamSpec> {
        const spec = await super.getStreamSpec(fileKey);
        return { ...spec, url: `${spec.url}?generation=${this.linkGeneration}` };
    }

    override classifyStreamFailure(response: TextResponse): SourceError {
        if (response.status === 401) return new SourceError('unauthorized', 'status=401');
        if (response.status === 429) return new SourceError('rateLimited', 'status=429', 30_000);
        return super.classifyStreamFailure(response);
    }

    override readonly fetch: Fetch = async (url, { headers, signal } = {}) => {
        signal?.throwIfAborted();
        const { pathname, searchParams } = new URL(url);
        const fileKey = decodeURIComponent(pathname.slice(1));
        const startOffset = Number(/\d+/.exec(headers?.Range ?? '')?.[0] ?? 0);
        this.requests.push({ fileKey, startOffset });
        const fault = this.faults.length > 0 ? this.faults.shift() : this.permanentFault;
        const bodyFault = fault && 'afterBytes' in fault ? fault : null;
        if (fault?.type === 'change') fault.applyChange();
        if (fault?.type === 'refuseConnection') throw new Error('Connection refused');
        if (fault?.type === 'respond') {
            return createResponse(fault.status, fault.headers ?? {}, Buffer.from(fault.body ?? ''));
        }
        if (searchParams.get('generation') !== String(this.linkGeneration)) {
            return createResponse(403, {}, Buffer.from('Request has expired'));
        }
        const file = this.files.getFile(fileKey);
        if (!file) return createResponse(404, {}, Buffer.from('Not found'));

        const { content } = file;
        const responseHeaders: Record<string, string> = this.hasValidator
            ? { etag: getEntityTag(file) }
            : {};
        if (this.rangeBehavior === 'ignored')
            responseHeaders['content-length'] = `${content.length}`;
        if (this.rangeBehavior.startsWith('ignored')) {
            return createResponse(200, responseHeaders, content, bodyFault, signal);
        }
        if (startOffset >= content.length) return createResponse(416, {}, Buffer.of());
        const body = content.subarray(startOffset, startOffset + this.maxRangeBytes);
        const range = `${startOffset}-${startOffset + body.length - 1}`;
        responseHeaders['content-range'] = `bytes ${range}/${content.length}`;
        const status = this.rangeBehavior === 'honored' ? 206 : 200;
        return createResponse(status, responseHeaders, body, bodyFault, signal);
    };
}

function createResponse(
    status: number,
    headers: Record<string, string>,
    body: Uint8Array,
    fault?: Extract<Fault, { afterBytes: number }> | null,
    signal?: AbortSignal,
): Response {
    const endOffset = Math.min(fault?.afterBytes ?? Infinity, body.length);
    let offset = 0;
    async function read(): Promise<{ value?: Uint8Array }> {
        signal?.throwIfAborted();
        if (offset < endOffset) {
            const value = body.subarray(offset, Math.min(offset + CHUNK_SIZE_BYTES, endOffset));
            offset += value.length;
            return { value };
        }
        if (fault?.type === 'stall') {
            await new Promise((resolve) => signal?.addEventListener('abort', resolve));
        }
        if (fault && fault.type !== 'truncate') throw new Error('Connection reset');
        return {};
    }
    const response = {
        status,
        headers: new Headers(headers),
        body: { getReader: () => ({ read }) },
    };
    return response as unknown as Response;
}
