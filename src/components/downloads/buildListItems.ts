import type { Download } from '@/types/download';
import type { Video } from '@/types/video';
import { isActive } from '@/utils/downloads';

/** A long queue is collapsed to this many rows, so that the completed videos stay within reach. */
const COLLAPSED_ROW_COUNT = 5;

export type DownloadListItem = { key: string } & (
    | { type: 'unfinishedHeader' | 'queueToggle' | 'backgroundNote' | 'completedHeader' }
    | { type: 'unfinished'; download: Download }
    | { type: 'completed'; video: Video }
);

export function buildListItems(
    unfinishedDownloads: readonly Download[],
    completedVideos: readonly Video[],
    isQueueExpanded: boolean,
): DownloadListItem[] {
    const isQueueLong = unfinishedDownloads.length > COLLAPSED_ROW_COUNT;
    const isAnyActive = unfinishedDownloads.some(isActive);
    const visibleDownloads = unfinishedDownloads.filter(
        ({ state }, index) => isQueueExpanded || index < COLLAPSED_ROW_COUNT || state === 'running',
    );
    const items: (DownloadListItem | false)[] = [
        unfinishedDownloads.length > 0 && { key: 'unfinishedHeader', type: 'unfinishedHeader' },
        ...visibleDownloads.map(
            (download) => ({ key: download.id, type: 'unfinished', download }) as const,
        ),
        isQueueLong && { key: 'queueToggle', type: 'queueToggle' },
        isAnyActive && { key: 'backgroundNote', type: 'backgroundNote' },
        completedVideos.length > 0 && { key: 'completedHeader', type: 'completedHeader' },
        ...completedVideos.map(
            (video) => ({ key: `completed/${video.id}`, type: 'completed', video }) as const,
        ),
    ];
    return items.filter((item) => item !== false);
}
