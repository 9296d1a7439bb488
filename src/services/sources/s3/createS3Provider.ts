import { delay, noop } from 'es-toolkit';
import { SourceError } from '@/services/sources/SourceError';
import type {
    ListOptions,
    ProviderContext,
    RequestOptions,
    SourceProvider,
} from '@/services/sources/SourceProvider';
import type { S3Config, S3Credentials } from '@/types/serverConfig';
import type { VideoExtension } from '@/types/video';
import { getVideoExtension } from '@/utils/fileNames';
import { S3Bucket } from './S3Bucket';
import { classifyS3Failure } from './s3Failures';

const MAX_PAGE_COUNT = 1000;

/** Uploads often carry `binary/octet-stream`, which AVPlayer can refuse. */
const CONTENT_TYPES: Record<VideoExtension, string> = {
    mp4: 'video/mp4',
    mkv: 'video/x-matroska',
    webm: 'video/webm',
    avi: 'video/x-msvideo',
    mov: 'video/quicktime',
    m4v: 'video/x-m4v',
    flv: 'video/x-flv',
    wmv: 'video/x-ms-wmv',
    ts: 'video/mp2t',
    '3gp': 'video/3gpp',
};

/** File keys are object keys without the account's prefix. A directory's key ends with a slash. */
export function createS3Provider(
    context: ProviderContext<S3Config, S3Credentials>,
): SourceProvider {
    const { prefix } = context.config;
    const bucket = new S3Bucket(context);

    async function listPages(
        firstQuery: Record<string, string>,
        { onPage, signal }: ListOptions,
    ): Promise<void> {
        const usedTokens = new Set<string>();
        let page = await bucket.listObjects(firstQuery, signal);
        while (page.continuationToken !== null) {
            const token = page.continuationToken;
            if (token === '' || usedTokens.has(token)) {
                const message = `Continuation token is absent or repeated: pageIndex=${usedTokens.size}`;
                throw new SourceError('listingIncomplete', message);
            }
            usedTokens.add(token);
            if (usedTokens.size === MAX_PAGE_COUNT) {
                throw new SourceError('tooLarge', `Listing exceeds maxPageCount=${MAX_PAGE_COUNT}`);
            }
            const nextPage = bucket.listObjects(
                { ...firstQuery, 'continuation-token': token },
                signal,
            );
            // Its rejection is handled below, after this page is delivered.
            nextPage.catch(noop);
            // Yielding lets the request leave, so the server works while `onPage` does.
            await delay(0);
            onPage(page.entries);
            page = await nextPage;
        }
        onPage(page.entries);
    }

    async function testConnection({ signal }: RequestOptions = {}): Promise<void> {
        await bucket.listObjects({ prefix, delimiter: '/', 'max-keys': '1' }, signal);
    }

    return {
        listDirectory: (directoryKey, options) =>
            listPages({ prefix: prefix + directoryKey, delimiter: '/' }, options),
        listDescendants: (directoryKey, options) =>
            listPages({ prefix: prefix + directoryKey }, options),
        getParentKey: async (fileKey) => fileKey.slice(0, fileKey.lastIndexOf('/') + 1),
        async getStreamSpec(fileKey, { signal, rejectedSpec } = {}) {
            // Unless the URL had expired, only a listing shows a wrong clock, region or key.
            const isRejectedEarly = (rejectedSpec?.expiresAt ?? 0) > context.platform.clock.now();
            if (isRejectedEarly) await testConnection({ signal });
            const extension = getVideoExtension(fileKey);
            return bucket.presignObject(
                prefix + fileKey,
                extension ? { 'response-content-type': CONTENT_TYPES[extension] } : {},
            );
        },
        classifyStreamFailure: (response) =>
            classifyS3Failure(response, 'file', context.platform.clock.now()),
        testConnection,
    };
}
