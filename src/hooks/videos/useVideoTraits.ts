import { useShallow } from 'zustand/shallow';
import { useServices } from '@/hooks/useServices';
import { useStoreSelection } from '@/hooks/useStoreSelection';
import { isPartlyWatched } from '@/services/library/WatchHistory';
import type { Stores } from '@/stores/createStores';
import { getVideoAvailability, isLive } from '@/stores/selectors';
import type { Video, VideoFile } from '@/types/video';
import { toVideo } from '@/utils/videos';

const TRAIT_STORES = [
    'libraryEntries',
    'playbackProgress',
    'downloads',
    'accounts',
    'connections',
    'network',
] as const;

/** Each is true when it holds for at least one of the videos. */
export interface VideoTraits {
    isPlayable: boolean;
    isDownloadable: boolean;
    isOutsideLibrary: boolean;
    isPartlyWatched: boolean;
    isUnwatched: boolean;
}

/** Decides which actions apply to `files`. */
export function useVideoTraits(files: readonly VideoFile[]): VideoTraits {
    const { downloads } = useServices();
    const hasVideo = (predicate: (video: Video) => boolean): boolean =>
        files.some((file) => predicate(toVideo(file)));
    const selectTraits = useShallow((stores: Stores) => ({
        isPlayable: hasVideo((video) => getVideoAvailability(stores, video) === 'available'),
        isDownloadable: hasVideo((video) => downloads.needsEnqueue(video)),
        isOutsideLibrary: hasVideo(({ id }) => !isLive(stores.libraryEntries.get(id))),
        isPartlyWatched: hasVideo(({ id }) => isPartlyWatched(stores.playbackProgress.get(id))),
        isUnwatched: hasVideo(({ id }) => !stores.playbackProgress.get(id)?.isWatched),
    }));
    return useStoreSelection(TRAIT_STORES, selectTraits);
}
