import { useStore } from 'zustand';
import { useServices } from '@/hooks/useServices';
import type { PlaybackPosition, PlaybackState, PresentationState } from '@/stores/playbackStore';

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
