import type { DirectoryEntry, VirtualDirectory } from './source';

export interface Breadcrumb {
    directoryKey: string;
    name: string;
    virtualDirectory?: VirtualDirectory;
}

export interface DirectoryLocation {
    accountId: string;
    /** From the root's child down to the directory. Empty at the root. */
    breadcrumbs: Breadcrumb[];
}

export interface DirectoryListing extends DirectoryLocation {
    directoryKey: string;
    entries: DirectoryEntry[];
    fetchedAt: string;
}
