import pLimit from 'p-limit';
import { openRemoteFile } from '@/services/sources/openStream';
import { describeSourceError } from '@/services/sources/SourceError';
import { ROOT_DIRECTORY_KEY } from '@/services/sources/SourceProvider';
import type { ProviderId } from '@/types/source';
import type { Video } from '@/types/video';
import { sendScanRequest, type ScanContext } from './sendScanRequest';
import { SCAN_CONCURRENCY } from './walkDirectories';

/** Providers whose file keys start with the key of their directory. */
const PATH_KEYED_PROVIDERS: ReadonlySet<ProviderId> = new Set(['webdav', 's3', 'yandex']);
/** An id does not reveal its directory. Past this count, only a scan of the root checks them. */
const MAX_UNLOCATED_CANDIDATE_COUNT = 100;

interface CompletedListing {
    provider: ProviderId;
    directoryKey: string;
    /** The account's library entries that the scan did not list. */
    unlistedVideos: Video[];
}

function selectCandidates({ provider, directoryKey, unlistedVideos }: CompletedListing): Video[] {
    if (directoryKey === ROOT_DIRECTORY_KEY) return unlistedVideos;
    if (PATH_KEYED_PROVIDERS.has(provider)) {
        const prefix = directoryKey.endsWith('/') ? directoryKey : `${directoryKey}/`;
        return unlistedVideos.filter(({ fileKey }) => fileKey.startsWith(prefix));
    }
    return unlistedVideos.length <= MAX_UNLOCATED_CANDIDATE_COUNT ? unlistedVideos : [];
}

/** An unlisted file can be shared or moved, so only `notFound` for the file itself counts. */
async function isRemoteFileMissing(context: ScanContext, fileKey: string): Promise<boolean> {
    const { platform, sources, accountId, signal } = context;
    const options = { signal, headers: { Range: 'bytes=0-0' } };
    try {
        const { stream } = await sendScanRequest(context, () =>
            sources.callProvider(accountId, (provider) =>
                openRemoteFile(platform, provider, fileKey, options),
            ),
        );
        stream.close();
        return false;
    } catch (error) {
        const { kind, accountStatus } = describeSourceError(error);
        if (accountStatus !== null || kind === 'cancelled' || kind === 'rateLimited') throw error;
        return kind === 'notFound';
    }
}

async function findMissingLocalVideos(context: ScanContext, videos: Video[]): Promise<Video[]> {
    const { platform, sources, accountId, signal } = context;
    // Limited access hides videos that still exist.
    if ((await platform.mediaLibrary.getPermission()) !== 'granted') return [];
    const existingKeys = new Set<string>();
    await sources.callProvider(accountId, (provider) =>
        provider.listDescendants!(ROOT_DIRECTORY_KEY, {
            signal,
            onPage: (entries) => entries.forEach(({ fileKey }) => existingKeys.add(fileKey)),
        }),
    );
    return videos.filter(({ fileKey }) => !existingKeys.has(fileKey));
}

/** Returns the library entries whose files no longer exist. Rejects when the source fails. */
export async function findMissingVideos(
    context: ScanContext,
    listing: CompletedListing,
): Promise<Video[]> {
    if (listing.unlistedVideos.length === 0) return [];
    if (listing.provider === 'local')
        return findMissingLocalVideos(context, listing.unlistedVideos);
    const candidates = selectCandidates(listing);
    const missingFlags = await pLimit(SCAN_CONCURRENCY).map(candidates, ({ fileKey }) =>
        isRemoteFileMissing(context, fileKey),
    );
    return candidates.filter((_video, index) => missingFlags[index]);
}
