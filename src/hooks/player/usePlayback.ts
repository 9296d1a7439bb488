import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useServices } from '@/hooks/useServices';
import type { PlaybackPosition, PlaybackState, PresentationState } from '@/stores/playbackStore';
import { joinDetails } from '@/utils/text';

export function usePlaybackState<Selection>(
    select: (state: PlaybackState) => Selection,
): Selection {
    return useStore(useServices().playback.stores.state, select);
}

/** The position changes four times a second, so call this only in a leaf component. */
export function usePlaybackPosition<Selection>(
    select: (position: PlaybackPosition) => Selection,
): Selection {
    return useStore(useServices().playback.stores.position, select);
}

export function usePresentation<Name extends keyof PresentationState>(
    name: Name,
): PresentationState[Name] {
    return useStore(useServices().playback.stores.presentation, (state) => state[name]);
}

/** Where the queue came from and where it is, such as "Trips · 2 of 14". */
export function useQueueSummary(): string {
    const { t } = useTranslation();
    const title = usePlaybackState((state) => state.title);
    const queue = usePlaybackState((state) => state.queue);
    return joinDetails(
        title,
        queue &&
            queue.items.length > 1 &&
            t('common.position', { position: queue.index + 1, total: queue.items.length }),
    );
}
