import { useShallow } from 'zustand/shallow';
import { useServices } from '@/hooks/useServices';
import { usePreferences } from '@/hooks/useSettings';
import { useStoreSelection } from '@/hooks/useStoreSelection';
import type { Video } from '@/types/video';

const MAX_VIDEO_COUNT = 20;
const PROGRESS_STORES = ['playbackProgress'] as const;

/** Empty while "Resume playback" is off. A position save alone causes no render. */
export function useContinueWatching(): Video[] {
    const { library } = useServices();
    const maxCount = usePreferences().resume ? MAX_VIDEO_COUNT : 0;
    const selectVideos = useShallow(() =>
        library.history
            .getPartlyWatched()
            .slice(0, maxCount)
            .map(({ video }) => video),
    );
    return useStoreSelection(PROGRESS_STORES, selectVideos);
}
