import type { CoreServices } from '@/services/createCoreServices';
import { getDirectoryKey } from '@/services/directories/directoryEntries';
import type { DirectoryService } from '@/services/directories/DirectoryService';
import type { DownloadService } from '@/services/downloads/DownloadService';
import type { LibraryService } from '@/services/library/LibraryService';
import { refreshMetadata } from '@/services/library/refreshMetadata';
import { describeSourceError } from '@/services/sources/SourceError';
import type { ListOptions } from '@/services/sources/SourceProvider';
import type { SourceService } from '@/services/sources/SourceService';
import { createScanStore, isScanRunning, type Scan, type ScanPurpose } from '@/stores/scanStore';
import { getAccount } from '@/stores/selectors';
import type { DirectoryLocation } from '@/types/directory';
import type { DirectoryEntry } from '@/types/source';
import type { VideoFile } from '@/types/video';
import { sortNaturally } from '@/utils/naturalOrder';
import { toVideoFile } from '@/utils/videos';
import { findMissingVideos } from './findMissingVideos';
import { sendScanRequest, throwIfCancelled, type ScanContext } from './sendScanRequest';
import { walkDirectories } from './walkDirectories';

/** Each addition makes the Library sort again, so videos are added in batches. */
const LIBRARY_BATCH_SIZE = 500;

interface Dependencies extends Pick<CoreServices, 'platform' | 'stores'> {
    sources: SourceService;
    directories: DirectoryService;
    library: LibraryService;
    downloads: DownloadService;
}

/** Finds the videos at every depth of a directory, one scan at a time. A scan removes nothing. */
export class ScanService {
    readonly store = createScanStore();
    private abortController: AbortController | null = null;
    private completion: Promise<void> = Promise.resolve();

    constructor(private readonly dependencies: Dependencies) {}

    stop(): void {
        this.cancelScan();
    }

    /** Resolves when the scan ends; `store` holds its outcome. Ignored while a scan runs. */
    startScan(location: DirectoryLocation, purpose: ScanPurpose): Promise<void> {
        if (isScanRunning(this.store.getState().scan)) return this.completion;
        this.dependencies.sources.trustCurrentNetwork(location.accountId);
        this.store.setState({
            scan: {
                location,
                purpose,
                phase: 'listing',
                videoCount: 0,
                directoryCount: 0,
                skippedDirectoryCount: 0,
                addedCount: 0,
                files: [],
                missingVideos: [],
                error: null,
            },
        });
        this.completion = this.runScan(location, purpose);
        return this.completion;
    }

    /** The videos found so far stay in the library. */
    cancelScan(): void {
        this.abortController?.abort();
    }

    dismissResult(): void {
        if (!isScanRunning(this.store.getState().scan)) this.store.setState({ scan: null });
    }

    removeMissingVideos(): void {
        const missingVideos = this.store.getState().scan?.missingVideos ?? [];
        this.dependencies.library.removeVideos(missingVideos.map(({ id }) => id));
        this.dismissResult();
    }

    /** Resolves once no scan can add a video of `accountId`. */
    async discardAccountScan(accountId: string): Promise<void> {
        if (this.store.getState().scan?.location.accountId !== accountId) return;
        this.cancelScan();
        await this.completion;
        this.dismissResult();
    }

    private async runScan(location: DirectoryLocation, purpose: ScanPurpose): Promise<void> {
        const { platform, sources, downloads } = this.dependencies;
        const abortController = (this.abortController = new AbortController());
        const { signal } = abortController;
        const context = { platform, sources, accountId: location.accountId, signal };
        try {
            const filesByKey = await this.collectVideos(context, location, purpose);
            if (purpose === 'download') {
                const files = [...filesByKey.values()].filter((file) =>
                    downloads.needsEnqueue(file),
                );
                this.updateScan(() => ({ files: sortNaturally(files, ({ name }) => name) }));
            } else {
                await this.verifyLibraryEntries(context, location, filesByKey);
            }
            this.updateScan(() => ({ phase: 'completed' }));
        } catch (error) {
            const isCancelled = describeSourceError(error).kind === 'cancelled';
            this.updateScan(() => ({ phase: isCancelled ? 'cancelled' : 'failed', error }));
        } finally {
            // Ends the requests that were in flight or queued when one of them failed.
            abortController.abort();
        }
    }

    private async collectVideos(
        context: ScanContext,
        location: DirectoryLocation,
        purpose: ScanPurpose,
    ): Promise<Map<string, VideoFile>> {
        const filesByKey = new Map<string, VideoFile>();
        const batch: VideoFile[] = [];
        const addBatchToLibrary = (): void => {
            refreshMetadata(this.dependencies.stores, batch);
            const count = this.dependencies.library.addVideos(batch.splice(0));
            this.updateScan(({ addedCount }) => ({ addedCount: addedCount + count }));
        };
        const collectEntries = (entries: DirectoryEntry[]): void => {
            if (context.signal.aborted) return;
            for (const entry of entries) {
                const file = toVideoFile(location.accountId, entry);
                if (!file || filesByKey.has(file.fileKey)) continue;
                filesByKey.set(file.fileKey, file);
                if (purpose === 'library') batch.push(file);
            }
            if (batch.length >= LIBRARY_BATCH_SIZE) addBatchToLibrary();
            this.updateScan(() => ({ videoCount: filesByKey.size }));
        };
        try {
            await this.listAllDepths(context, location, collectEntries);
            throwIfCancelled(context);
        } finally {
            addBatchToLibrary();
        }
        return filesByKey;
    }

    private listAllDepths(
        context: ScanContext,
        location: DirectoryLocation,
        onPage: ListOptions['onPage'],
    ): Promise<void> {
        const options = { signal: context.signal, onPage };
        return context.sources.callProvider(context.accountId, (provider) => {
            const listDescendants = provider.listDescendants?.bind(provider);
            if (!listDescendants) return this.walkLocation(context, location, onPage);
            return sendScanRequest(context, () =>
                listDescendants(getDirectoryKey(location), options),
            );
        });
    }

    private walkLocation(
        context: ScanContext,
        location: DirectoryLocation,
        onPage: ListOptions['onPage'],
    ): Promise<void> {
        const { directories } = this.dependencies;
        const { signal } = context;
        return walkDirectories(location, {
            listEntries: (directory) =>
                sendScanRequest(
                    context,
                    async () => (await directories.refreshListing(directory, { signal })).entries,
                ),
            onDirectory: (entries) => {
                if (signal.aborted) return;
                onPage(entries);
                this.updateScan(({ directoryCount }) => ({ directoryCount: directoryCount + 1 }));
            },
            onSkippedDirectory: () => {
                if (signal.aborted) return;
                this.updateScan((scan) => ({
                    skippedDirectoryCount: scan.skippedDirectoryCount + 1,
                }));
            },
        });
    }

    private async verifyLibraryEntries(
        context: ScanContext,
        location: DirectoryLocation,
        filesByKey: Map<string, VideoFile>,
    ): Promise<void> {
        const { stores, library } = this.dependencies;
        const account = getAccount(stores, location.accountId);
        const isPartial = this.store.getState().scan?.skippedDirectoryCount !== 0;
        if (!account || isPartial) return;
        this.updateScan(() => ({ phase: 'verifying' }));
        const missingVideos = await findMissingVideos(context, {
            provider: account.provider,
            directoryKey: getDirectoryKey(location),
            unlistedVideos: library
                .getAccountVideos(account.id)
                .filter(({ fileKey }) => !filesByKey.has(fileKey)),
        });
        this.updateScan(() => ({ missingVideos }));
    }

    private updateScan(getChanges: (scan: Scan) => Partial<Scan>): void {
        this.store.setState(({ scan }) => ({ scan: scan && { ...scan, ...getChanges(scan) } }));
    }
}
