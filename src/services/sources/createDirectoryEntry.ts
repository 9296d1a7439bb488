import type { DirectoryEntry } from '@/types/source';

export function createDirectoryEntry(name: string, fileKey: string): DirectoryEntry {
    return {
        name,
        fileKey,
        isDirectory: true,
        sizeBytes: null,
        modifiedAt: null,
        durationMs: null,
    };
}
