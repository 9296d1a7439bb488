import { uniqBy } from 'es-toolkit';
import type { CoreServices } from '@/services/createCoreServices';
import { isLive } from '@/stores/selectors';
import type { LibrarySort } from '@/types/deviceSettings';
import type { LibraryEntryData } from '@/types/records';
import type { Video, VideoFile } from '@/types/video';
import { sortNaturally } from '@/utils/naturalOrder';
import { toVideo } from '@/utils/videos';
import { LibraryIndex, type LibraryItem } from './LibraryIndex';
import { WatchHistory } from './WatchHistory';

type Dependencies = Pick<CoreServices, 'platform' | 'stores' | 'editor'>;

export class LibraryService {
    readonly history: WatchHistory;
    private readonly index: LibraryIndex;
    private latestAddedAtMs = 0;

    constructor(private readonly dependencies: Dependencies) {
        this.history = new WatchHistory(dependencies.stores, dependencies.platform.clock);
        this.index = new LibraryIndex(dependencies.stores);
    }

    /** Returns the same array until the order or the entries change. */
    getItems(sort: LibrarySort): readonly LibraryItem[] {
        return this.index.getItems(sort);
    }

    hasVideo(videoId: string): boolean {
        return isLive(this.dependencies.stores.libraryEntries.get(videoId));
    }

    getAccountVideos(accountId: string): Video[] {
        return this.dependencies.stores.libraryEntries
            .getAll()
            .filter(isLive)
            .map(({ data }) => data.video)
            .filter((video) => video.accountId === accountId);
    }

    /** Returns the number of videos that were not in the library yet. */
    addVideos(files: readonly VideoFile[]): number {
        const videos = uniqBy(files.map(toVideo), ({ id }) => id).filter(
            ({ id }) => !this.hasVideo(id),
        );
        // Distinct times list a batch in name order, with no name to normalize at launch.
        const now = this.dependencies.platform.clock.now();
        this.latestAddedAtMs = Math.max(now - 1, this.latestAddedAtMs) + videos.length;
        this.saveEntries(
            sortNaturally(videos, ({ name }) => name).map((video, index) => ({
                video,
                addedAt: new Date(this.latestAddedAtMs - index).toISOString(),
            })),
        );
        return videos.length;
    }

    /** Returns the removed entries, for `restoreEntries`. */
    removeVideos(videoIds: readonly string[]): LibraryEntryData[] {
        const { stores, editor } = this.dependencies;
        const entries = videoIds.flatMap((id) => stores.libraryEntries.get(id)?.data ?? []);
        editor.deleteRecords(stores.libraryEntries, videoIds);
        return entries;
    }

    /** Undoes `removeVideos`, except for videos added again or whose account was removed since. */
    restoreEntries(entries: readonly LibraryEntryData[]): void {
        const { accounts } = this.dependencies.stores;
        this.saveEntries(
            entries.filter(
                ({ video }) => !this.hasVideo(video.id) && isLive(accounts.get(video.accountId)),
            ),
        );
    }

    private saveEntries(entries: readonly LibraryEntryData[]): void {
        const { stores, editor } = this.dependencies;
        editor.saveRecords(
            stores.libraryEntries,
            entries.map((data) => ({ id: data.video.id, data })),
        );
    }
}
