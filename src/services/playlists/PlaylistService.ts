import { clamp, uniqBy } from 'es-toolkit';
import { v4 as createUuid } from 'uuid';
import type { CoreServices } from '@/services/createCoreServices';
import { SortedIndex } from '@/services/library/SortedIndex';
import type { ThumbnailService } from '@/services/thumbnails/ThumbnailService';
import { isLive } from '@/stores/selectors';
import { nameSchema } from '@/types/name';
import type { PlaylistData, PlaylistItemData } from '@/types/records';
import type { VideoFile } from '@/types/video';
import { compareStrings, sortNaturally } from '@/utils/naturalOrder';
import { toVideo } from '@/utils/videos';
import { assignOrders } from './itemOrder';

export interface Playlist extends PlaylistData {
    id: string;
}

export interface PlaylistItem extends PlaylistItemData {
    id: string;
}

export interface PlaylistDuration {
    /** The sum of the durations that are known. */
    knownDurationMs: number;
    isComplete: boolean;
}

interface Dependencies extends Pick<CoreServices, 'platform' | 'stores' | 'editor'> {
    thumbnails: Pick<ThumbnailService, 'getDurationMs'>;
}

const NO_ITEMS: readonly PlaylistItem[] = [];

export class PlaylistService {
    private readonly itemIndex: SortedIndex<PlaylistItem>;
    private itemsByPlaylistId: Map<string, PlaylistItem[]> | null = null;
    private playlists: readonly Playlist[] | null = null;

    constructor(private readonly dependencies: Dependencies) {
        const { playlists, playlistItems } = dependencies.stores;
        this.itemIndex = new SortedIndex({
            getAllIds: () => playlistItems.getAll().map(({ id }) => id),
            getItem: (id) => {
                const record = playlistItems.get(id);
                return isLive(record) ? { id, ...record.data } : null;
            },
            compare: (first, second) =>
                compareStrings(first.order, second.order) || compareStrings(first.id, second.id),
        });
        playlistItems.subscribe((ids) => {
            this.itemIndex.invalidate(ids);
            this.itemsByPlaylistId = null;
        });
        playlists.subscribe(() => {
            this.playlists = null;
        });
    }

    /** Sorted by name. Returns the same array until a playlist changes. */
    readonly getPlaylists = (): readonly Playlist[] => {
        const records = this.dependencies.stores.playlists.getAll();
        return (this.playlists ??= sortNaturally(
            records.filter(isLive).map(({ id, data }) => ({ id, ...data })),
            ({ name }) => name,
        ));
    };

    /** Returns no items for a playlist that is deleted or has not arrived by sync yet. */
    getItems(playlistId: string): readonly PlaylistItem[] {
        if (!this.hasPlaylist(playlistId)) return NO_ITEMS;
        this.itemsByPlaylistId ??= this.groupItems();
        return this.itemsByPlaylistId.get(playlistId) ?? NO_ITEMS;
    }

    getDuration(playlistId: string): PlaylistDuration {
        const { stores, thumbnails } = this.dependencies;
        const duration = { knownDurationMs: 0, isComplete: true };
        for (const { video } of this.getItems(playlistId)) {
            const durationMs =
                stores.playbackProgress.get(video.id)?.durationMs ??
                video.durationMs ??
                thumbnails.getDurationMs(video.id);
            if (durationMs === null) duration.isComplete = false;
            else duration.knownDurationMs += durationMs;
        }
        return duration;
    }

    /** Returns the new playlist's id. Throws when `nameSchema` rejects `name`. */
    createPlaylist(name: string): string {
        const { stores, editor, platform } = this.dependencies;
        const id = createUuid();
        editor.saveRecord(stores.playlists, id, {
            name: nameSchema.parse(name),
            createdAt: new Date(platform.clock.now()).toISOString(),
        });
        return id;
    }

    /** Throws when `nameSchema` rejects `name`. */
    renamePlaylist(playlistId: string, name: string): void {
        const { stores, editor } = this.dependencies;
        const data = stores.playlists.get(playlistId)?.data;
        if (!data) return;
        editor.saveRecord(stores.playlists, playlistId, {
            ...data,
            name: nameSchema.parse(name),
        });
    }

    deletePlaylist(playlistId: string): void {
        const { stores, editor } = this.dependencies;
        const itemIds = this.getItems(playlistId).map(({ id }) => id);
        editor.deleteRecords(stores.playlists, [playlistId]);
        editor.deleteRecords(stores.playlistItems, itemIds);
    }

    /** Appends `files`. Returns the number of videos that were not in the playlist yet. */
    addVideos(playlistId: string, files: readonly VideoFile[]): number {
        if (!this.hasPlaylist(playlistId)) return 0;
        const items = this.getItems(playlistId);
        const existingVideoIds = this.getVideoIds(playlistId);
        const newItems = uniqBy(files.map(toVideo), ({ id }) => id)
            .filter(({ id }) => !existingVideoIds.has(id))
            .map((video) => ({ id: createUuid(), playlistId, order: '', video }));
        const allItems = items.concat(newItems);
        this.saveItems(assignOrders(allItems, items.length, allItems.length));
        return newItems.length;
    }

    moveItem({ id, playlistId }: PlaylistItem, toIndex: number): void {
        const items = [...this.getItems(playlistId)];
        const fromIndex = items.findIndex((item) => item.id === id);
        const targetIndex = clamp(toIndex, 0, items.length - 1);
        if (fromIndex === -1 || fromIndex === targetIndex) return;
        items.splice(targetIndex, 0, ...items.splice(fromIndex, 1));
        this.saveItems(assignOrders(items, targetIndex, targetIndex + 1));
    }

    removeItems(items: readonly PlaylistItem[]): void {
        const { stores, editor } = this.dependencies;
        editor.deleteRecords(
            stores.playlistItems,
            items.map(({ id }) => id),
        );
    }

    /** Undoes `removeItems`, except for videos added again, or when the playlist was deleted. */
    restoreItems(playlistId: string, items: readonly PlaylistItem[]): void {
        if (!this.hasPlaylist(playlistId)) return;
        const existingVideoIds = this.getVideoIds(playlistId);
        this.saveItems(items.filter(({ video }) => !existingVideoIds.has(video.id)));
    }

    private getVideoIds(playlistId: string): Set<string> {
        return new Set(this.getItems(playlistId).map(({ video }) => video.id));
    }

    private hasPlaylist(playlistId: string): boolean {
        return isLive(this.dependencies.stores.playlists.get(playlistId));
    }

    private groupItems(): Map<string, PlaylistItem[]> {
        const groups = new Map<string, PlaylistItem[]>();
        for (const item of this.itemIndex.getItems()) {
            const group = groups.get(item.playlistId);
            if (group) group.push(item);
            else groups.set(item.playlistId, [item]);
        }
        return groups;
    }

    private saveItems(items: readonly PlaylistItem[]): void {
        const { stores, editor } = this.dependencies;
        editor.saveRecords(
            stores.playlistItems,
            items.map(({ id, ...data }) => ({ id, data })),
        );
    }
}
