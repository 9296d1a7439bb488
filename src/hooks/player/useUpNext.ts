import { usePreferences } from '@/hooks/useSettings';
import { selectEndAction, selectNextItem } from '@/services/playback/playbackSelectors';
import type { Video } from '@/types/video';
import { toVideo } from '@/utils/videos';
import { usePlaybackPosition, usePlaybackState } from './usePlayback';

const COUNTDOWN_DURATION_MS = 10_000;

export interface UpNext {
    video: Video;
    remainingSeconds: number;
}

/** Returns null until the last seconds of a video after which another starts by itself. */
export function useUpNext(): UpNext | null {
    const { autoNext } = usePreferences();
    const item = usePlaybackState((state) =>
        selectEndAction(state, autoNext) === 'next' && !state.session?.failure
            ? selectNextItem(state)
            : undefined,
    );
    const durationMs = usePlaybackState((state) => state.session?.durationMs);
    const speed = usePlaybackState((state) => state.speed);
    const remainingSeconds = usePlaybackPosition(({ positionMs }) => {
        if (!item || !durationMs) return null;
        const remainingMs = durationMs - positionMs;
        const isDue = remainingMs <= Math.min(COUNTDOWN_DURATION_MS * speed, durationMs / 2);
        return isDue ? Math.max(1, Math.ceil(remainingMs / speed / 1000)) : null;
    });
    return item && remainingSeconds !== null
        ? { video: toVideo(item.file), remainingSeconds }
        : null;
}
