import { createStore, type StoreApi } from 'zustand/vanilla';
import type { DirectoryLocation } from '@/types/directory';
import type { Video, VideoFile } from '@/types/video';

export type ScanPurpose = 'library' | 'download';

/** `verifying`: every directory is listed, and unlisted library entries are being checked. */
export type ScanPhase = 'listing' | 'verifying' | 'completed' | 'cancelled' | 'failed';

export interface Scan {
    location: DirectoryLocation;
    purpose: ScanPurpose;
    phase: ScanPhase;
    videoCount: number;
    /** Stays 0 when the source lists every depth at once. */
    directoryCount: number;
    /** Directories that could not be listed. */
    skippedDirectoryCount: number;
    /** Videos that were not in the library yet. */
    addedCount: number;
    /** After a scan with purpose `download`: the videos that are not queued or downloaded yet. */
    files: readonly VideoFile[];
    /** Library entries whose files the source reports as missing. */
    missingVideos: readonly Video[];
    /** Set in phase `failed`. */
    error: unknown;
}

/** Holds the running scan, or the last result until it is dismissed. */
export type ScanStore = StoreApi<{ scan: Scan | null }>;

export function createScanStore(): ScanStore {
    return createStore<{ scan: Scan | null }>(() => ({ scan: null }));
}

export function isScanRunning(scan: Scan | null): boolean {
    return scan?.phase === 'listing' || scan?.phase === 'verifying';
}
