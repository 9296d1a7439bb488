import type { SearchableVideo } from '@/services/search/matching';
import type { Stores } from '@/stores/createStores';
import { isLive } from '@/stores/selectors';
import type { LibrarySort } from '@/types/deviceSettings';
import type { Video } from '@/types/video';
import { compareStrings, getNaturalSortKey } from '@/utils/naturalOrder';
import { getBaseName } from '@/utils/fileNames';
import { SortedIndex } from './SortedIndex';

export interface LibraryItem extends SearchableVideo {
    /** The video id. */
    id: string;
    video: Video;
    addedAt: string;
    /** Null until the first sort by name. */
    nameSortKey: string | null;
}

function getNameSortKey(item: LibraryItem): string {
    return (item.nameSortKey ??= getNaturalSortKey(getBaseName(item.video.name)));
}

function compareByName(first: LibraryItem, second: LibraryItem): number {
    return (
        compareStrings(getNameSortKey(first), getNameSortKey(second)) ||
        compareStrings(first.id, second.id)
    );
}

function compareByAddedAt(first: LibraryItem, second: LibraryItem): number {
    return compareStrings(second.addedAt, first.addedAt) || compareByName(first, second);
}

/** The live library entries in each sort order, kept current with the stores. */
export class LibraryIndex {
    /** Shared by the sort orders, so that each name is normalized once. */
    private readonly itemsById = new Map<string, LibraryItem>();
    private readonly indexesBySort: Record<LibrarySort, SortedIndex<LibraryItem>>;

    constructor(private readonly stores: Stores) {
        this.indexesBySort = {
            name: this.createIndex(compareByName),
            addedAt: this.createIndex(compareByAddedAt),
            lastPlayedAt: this.createIndex(
                (first, second) =>
                    compareStrings(this.getLastPlayedAt(second), this.getLastPlayedAt(first)) ||
                    compareByAddedAt(first, second),
            ),
        };
        stores.libraryEntries.subscribe((ids) => this.invalidateChangedEntries(ids));
        stores.playbackProgress.subscribe((ids) =>
            this.indexesBySort.lastPlayedAt.invalidate(ids.filter((id) => this.itemsById.has(id))),
        );
    }

    getItems(sort: LibrarySort): readonly LibraryItem[] {
        return this.indexesBySort[sort].getItems();
    }

    private createIndex(
        compare: (first: LibraryItem, second: LibraryItem) => number,
    ): SortedIndex<LibraryItem> {
        return new SortedIndex({
            getAllIds: () => this.stores.libraryEntries.getAll().map(({ id }) => id),
            getItem: (id) => this.itemsById.get(id) ?? this.createItem(id),
            compare,
        });
    }

    private createItem(id: string): LibraryItem | null {
        const record = this.stores.libraryEntries.get(id);
        if (!isLive(record)) return null;
        const { video, addedAt } = record.data;
        const item = { id, video, addedAt, nameSortKey: null, searchText: null };
        this.itemsById.set(id, item);
        return item;
    }

    /** Skips the records whose only change is their sync state. */
    private invalidateChangedEntries(ids: readonly string[]): void {
        const changedIds = ids.filter((id) => {
            const item = this.itemsById.get(id);
            const data = this.stores.libraryEntries.get(id)?.data;
            return item?.video !== data?.video || item?.addedAt !== data?.addedAt;
        });
        for (const id of changedIds) this.itemsById.delete(id);
        for (const index of Object.values(this.indexesBySort)) index.invalidate(changedIds);
    }

    private getLastPlayedAt({ id }: LibraryItem): string {
        return this.stores.playbackProgress.get(id)?.lastPlayedAt ?? '';
    }
}
