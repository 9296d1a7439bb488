import type { RequestOptions, SourceProvider } from '@/services/sources/SourceProvider';
import type { DirectoryEntry } from '@/types/source';

/** Returns the file's current listing entry, or null when the provider does not list it. */
export async function findListedEntry(
    provider: SourceProvider,
    fileKey: string,
    { signal }: RequestOptions,
): Promise<DirectoryEntry | null> {
    const parentKey = await provider.getParentKey(fileKey, { signal });
    if (parentKey === null) return null;
    let listedEntry: DirectoryEntry | null = null;
    await provider.listDirectory(parentKey, {
        signal,
        onPage(entries) {
            listedEntry ??= entries.find((entry) => entry.fileKey === fileKey) ?? null;
        },
    });
    return listedEntry;
}
