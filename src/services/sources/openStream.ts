import { concatBytes } from '@noble/hashes/utils.js';
import type { Platform } from '@/platform';
import { REQUEST_TIMEOUT_MS } from '@/services/http/createHttpClient';
import type { StreamSpec } from '@/types/source';
import { toTransportError } from './sendRequest';
import { SourceError } from './SourceError';
import type { RequestOptions, SourceProvider } from './SourceProvider';

const MAX_ERROR_BODY_BYTES = 16 * 1024;
/** Statuses with which providers refuse an expired link or token. */
const EXPIRED_AUTHORIZATION_STATUSES = new Set([400, 401, 403, 404, 410, 500]);

type HttpPlatform = Pick<Platform, 'fetch' | 'clock'>;

export interface OpenStreamOptions extends RequestOptions {
    /** Added to the spec's headers, such as `Range`. */
    headers?: Record<string, string>;
}

/** A response whose body is read in chunks. The caller must call `close`. */
export interface ByteStream {
    status: number;
    /** Names are lower case. */
    headers: Record<string, string>;
    /** Returns null at the end. Rejects with kind `timeout` when the transfer stalls. */
    readChunk(): Promise<Uint8Array | null>;
    close(): void;
}

/** Requests `spec` for any status. It bypasses axios, which cannot stream in React Native. */
export async function requestStream(
    { fetch, clock }: HttpPlatform,
    spec: StreamSpec,
    { headers, signal }: OpenStreamOptions = {},
): Promise<ByteStream> {
    const controller = new AbortController();
    const close = (): void => {
        signal?.removeEventListener('abort', close);
        controller.abort();
    };
    if (signal?.aborted) close();
    else signal?.addEventListener('abort', close);

    async function awaitWithTimeout<Result>(operation: Promise<Result>): Promise<Result> {
        let hasTimedOut = false;
        const cancelTimer = clock.setTimer(() => {
            hasTimedOut = true;
            close();
        }, REQUEST_TIMEOUT_MS);
        try {
            return await operation;
        } catch (error) {
            close();
            throw hasTimedOut
                ? new SourceError('timeout', `Stream stalled: timeoutMs=${REQUEST_TIMEOUT_MS}`)
                : toTransportError(error, signal);
        } finally {
            cancelTimer();
        }
    }

    const response = await awaitWithTimeout(
        fetch(spec.url, { headers: { ...spec.headers, ...headers }, signal: controller.signal }),
    );
    const reader = response.body?.getReader();
    return {
        status: response.status,
        headers: Object.fromEntries(response.headers.entries()),
        readChunk: async () => (reader && (await awaitWithTimeout(reader.read())).value) ?? null,
        close,
    };
}

/** Reads until the end or until more than `maxBytes` have arrived, then closes the stream. */
export async function readStreamPrefix(stream: ByteStream, maxBytes: number): Promise<Uint8Array> {
    const chunks: Uint8Array[] = [];
    let byteCount = 0;
    while (byteCount <= maxBytes) {
        const chunk = await stream.readChunk();
        if (chunk === null) break;
        chunks.push(chunk);
        byteCount += chunk.length;
    }
    stream.close();
    return concatBytes(...chunks);
}

export interface OpenedFile {
    /** The spec that worked. Pass it to the next call to avoid resolving it again. */
    spec: StreamSpec;
    /** Its status is 2xx, or 416 for a `Range` past the end. */
    stream: ByteStream;
}

/** Opens a remote file, resolving its spec once more when the authorization is refused. */
export async function openRemoteFile(
    platform: HttpPlatform,
    provider: SourceProvider,
    fileKey: string,
    options: OpenStreamOptions & { spec?: StreamSpec } = {},
): Promise<OpenedFile> {
    const { signal } = options;
    let spec = options.spec ?? (await provider.getStreamSpec(fileKey, { signal }));
    let stream = await requestStream(platform, spec, options);
    if (EXPIRED_AUTHORIZATION_STATUSES.has(stream.status)) {
        stream.close();
        spec = await provider.getStreamSpec(fileKey, { signal, rejectedSpec: spec });
        stream = await requestStream(platform, spec, options);
    }
    const { status, headers } = stream;
    if ((status >= 200 && status < 300) || status === 416) return { spec, stream };
    const body = new TextDecoder().decode(await readStreamPrefix(stream, MAX_ERROR_BODY_BYTES));
    throw provider.classifyStreamFailure({ status, headers, body });
}
