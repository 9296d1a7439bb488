import { SourceError } from '@/services/sources/SourceError';
import type { SourceProvider } from '@/services/sources/SourceProvider';
import type { Stores } from '@/stores/createStores';

const MAX_CHECKED_DIRECTORY_COUNT = 3;

function getKnownFileKeys(stores: Stores, accountId: string): Set<string> {
    const records = [...stores.libraryEntries.getAll(), ...stores.playlistItems.getAll()];
    return new Set(
        records.flatMap(({ data }) =>
            data?.video.accountId === accountId ? data.video.fileKey : [],
        ),
    );
}

/** True when the account has saved videos, and `provider` lists none in their first directories. */
export async function areKnownFilesAbsent(
    stores: Stores,
    accountId: string,
    provider: SourceProvider,
    signal?: AbortSignal,
): Promise<boolean> {
    const fileKeys = getKnownFileKeys(stores, accountId);
    const checkedDirectoryKeys = new Set<string>();
    let hasKnownFile = false;
    for (const fileKey of fileKeys) {
        const directoryKey = await provider.getParentKey(fileKey);
        if (directoryKey === null || checkedDirectoryKeys.has(directoryKey)) continue;
        checkedDirectoryKeys.add(directoryKey);
        try {
            await provider.listDirectory(directoryKey, {
                signal,
                onPage: (entries) => {
                    hasKnownFile ||= entries.some((entry) => fileKeys.has(entry.fileKey));
                },
            });
        } catch (error) {
            const kind = error instanceof SourceError && error.kind;
            if (kind !== 'notFound' && kind !== 'fileUnavailable') throw error;
        }
        if (hasKnownFile || checkedDirectoryKeys.size === MAX_CHECKED_DIRECTORY_COUNT) break;
    }
    return fileKeys.size > 0 && !hasKnownFile;
}
