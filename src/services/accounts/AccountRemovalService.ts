import { noop, sumBy } from 'es-toolkit';
import type { CoreServices } from '@/services/createCoreServices';
import type { DirectoryService } from '@/services/directories/DirectoryService';
import type { DownloadService } from '@/services/downloads/DownloadService';
import type { LibraryService } from '@/services/library/LibraryService';
import type { PlaybackController } from '@/services/playback/PlaybackController';
import type { ScanService } from '@/services/scan/ScanService';
import type { SourceService } from '@/services/sources/SourceService';
import { getCredentialKey } from '@/services/storage/SecretVault';
import type { ThumbnailService } from '@/services/thumbnails/ThumbnailService';
import { isLive } from '@/stores/selectors';
import type { AccountRemoval } from '@/types/source';
import type { Video } from '@/types/video';

interface Dependencies extends Pick<CoreServices, 'stores' | 'editor' | 'secrets' | 'writeQueue'> {
    sources: SourceService;
    directories: DirectoryService;
    library: LibraryService;
    downloads: DownloadService;
    scans: ScanService;
    playback: PlaybackController;
    thumbnails: ThumbnailService;
}

/** What the confirmation names. */
export interface RemovalSummary {
    libraryVideoCount: number;
    downloadCount: number;
    downloadSizeBytes: number;
    /** These stay, greyed. */
    playlistItemCount: number;
}

function filterByAccount<Item extends { video: Video }>(
    items: readonly Item[],
    accountId: string,
): Item[] {
    return items.filter(({ video }) => video.accountId === accountId);
}

/** Deletes what this device holds for an account. Every step can safely run again. */
export class AccountRemovalService {
    private readonly runningAccountIds = new Set<string>();
    private unsubscribers: (() => void)[] = [];

    constructor(private readonly dependencies: Dependencies) {}

    /** Finishes interrupted removals. One that fails again waits for the next launch. */
    async start(): Promise<void> {
        const { stores, secrets } = this.dependencies;
        for (const removal of stores.accountRemovals.getAll()) {
            await this.runRemoval(removal).catch(noop);
        }
        const secretKeys = await secrets.listKeys();
        for (const { id, data } of stores.accounts.getAll()) {
            const hasAccess =
                stores.connections.get(id) || secretKeys.includes(getCredentialKey(id));
            if (data === null && hasAccess) await this.removeAccess(id).catch(noop);
        }
        this.unsubscribers = [
            stores.accounts.subscribe((ids) => this.handleAccountChanges(ids)),
            stores.connections.subscribe((ids) => this.handleConnectionChanges(ids)),
        ];
    }

    stop(): void {
        for (const unsubscribe of this.unsubscribers) unsubscribe();
    }

    getRemovalSummary(accountId: string): RemovalSummary {
        const { stores, library } = this.dependencies;
        const downloads = filterByAccount(stores.downloads.getAll(), accountId);
        const playlistItems = stores.playlistItems
            .getAll()
            .flatMap(({ data }) => data ?? [])
            .filter(({ playlistId }) => isLive(stores.playlists.get(playlistId)));
        return {
            libraryVideoCount: library.getAccountVideos(accountId).length,
            downloadCount: downloads.length,
            downloadSizeBytes: sumBy(downloads, ({ bytesDone }) => bytesDone),
            playlistItemCount: filterByAccount(playlistItems, accountId).length,
        };
    }

    /**
     * Scope `device` deletes the credentials, downloads, listings and thumbnails, and syncs
     * nothing. Scope `everywhere` also deletes the account, its library entries and its positions.
     */
    removeAccount(accountId: string, scope: AccountRemoval['scope']): Promise<void> {
        const removal = { id: accountId, scope };
        this.dependencies.stores.accountRemovals.put(removal);
        return this.runRemoval(removal);
    }

    private async runRemoval({ id: accountId, scope }: AccountRemoval): Promise<void> {
        const { stores, writeQueue, scans, playback, downloads } = this.dependencies;
        this.runningAccountIds.add(accountId);
        try {
            // The marker is stored before the first deletion, and removed after the last.
            await writeQueue.flush();
            await scans.discardAccountScan(accountId);
            playback.removeAccountVideos(accountId);
            if (scope === 'everywhere') this.deleteRecords(accountId);
            const accountDownloads = filterByAccount(stores.downloads.getAll(), accountId);
            await Promise.all([
                this.removeAccess(accountId),
                downloads.removeDownloads(accountDownloads.map(({ id }) => id)),
            ]);
            await writeQueue.flush();
            stores.accountRemovals.removeMany([accountId]);
            await writeQueue.flush();
        } finally {
            this.runningAccountIds.delete(accountId);
        }
    }

    private deleteRecords(accountId: string): void {
        const { stores, editor, library } = this.dependencies;
        editor.deleteRecords(stores.accounts, [accountId]);
        library.removeVideos(library.getAccountVideos(accountId).map(({ id }) => id));
        const positions = filterByAccount(stores.playbackProgress.getAll(), accountId);
        stores.playbackProgress.removeMany(positions.map(({ id }) => id));
    }

    /** The connection goes last: beside a tombstone, it tells the next launch that work remains. */
    private async removeAccess(accountId: string): Promise<void> {
        const { sources, scans, directories, thumbnails } = this.dependencies;
        try {
            await scans.discardAccountScan(accountId);
            await directories.removeAccountListings(accountId);
            await thumbnails.removeAccountThumbnails(accountId);
        } finally {
            await sources.removeConnection(accountId);
        }
    }

    /** An account that a pull deleted loses its access. A pull never deletes a download. */
    private handleAccountChanges(accountIds: readonly string[]): void {
        const { accounts, connections } = this.dependencies.stores;
        for (const id of accountIds) {
            const isDeletedBySync = !isLive(accounts.get(id)) && !this.runningAccountIds.has(id);
            if (isDeletedBySync && connections.get(id)) this.removeAccess(id).catch(noop);
        }
    }

    /** A failed removal's marker must not delete an account that was connected again since. */
    private handleConnectionChanges(accountIds: readonly string[]): void {
        const { accountRemovals, connections } = this.dependencies.stores;
        accountRemovals.removeMany(
            accountIds.filter((id) => connections.get(id) && !this.runningAccountIds.has(id)),
        );
    }
}
