import { isEqual } from 'es-toolkit';
import type { Stores, SyncedStore } from '@/stores/createStores';
import type { SyncedRecord } from '@/types/records';
import type { Video, VideoFile } from '@/types/video';
import { toVideo } from '@/utils/videos';

function refreshRecords<Data extends { video: Video }>(
    store: SyncedStore<Data>,
    records: readonly SyncedRecord<Data>[],
    videosById: ReadonlyMap<string, Video>,
): void {
    store.putMany(
        records.flatMap((record) => {
            const { data } = record;
            const listed = data && videosById.get(data.video.id);
            if (!data || !listed) return [];
            const video = { ...listed, durationMs: listed.durationMs ?? data.video.durationMs };
            return isEqual(video, data.video) ? [] : { ...record, data: { ...data, video } };
        }),
    );
}

/**
 * Copies the metadata of newly listed `files` into their library entries and playlist items. It is
 * not an edit, so `updatedAt` and the pending flag stay unchanged.
 */
export function refreshMetadata(
    { libraryEntries, playlistItems }: Stores,
    files: readonly VideoFile[],
): void {
    const videos = files.map(toVideo);
    const videosById = new Map(videos.map((video) => [video.id, video]));
    const entries = videos.flatMap(({ id }) => libraryEntries.get(id) ?? []);
    refreshRecords(libraryEntries, entries, videosById);
    refreshRecords(playlistItems, playlistItems.getAll(), videosById);
}
