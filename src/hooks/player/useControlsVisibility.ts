import { useEffect, useState } from 'react';
import { useServices } from '@/hooks/useServices';

const AUTO_HIDE_DELAY_MS = 4000;

export interface ControlsVisibility {
    isVisible: boolean;
    /** Shows the controls and restarts the delay. */
    showControls(): void;
    toggleControls(): void;
}

/** Hides the controls after 4 s of `canAutoHide`, unless a screen reader is on. */
export function useControlsVisibility(canAutoHide: boolean): ControlsVisibility {
    const { clock, videoPlayback } = useServices().platform;
    // Each interaction stores a new object, which restarts the effect's timer.
    const [state, setState] = useState({ isVisible: true });
    const [couldAutoHide, setCouldAutoHide] = useState(canAutoHide);
    if (canAutoHide !== couldAutoHide) {
        setCouldAutoHide(canAutoHide);
        if (!canAutoHide) setState({ isVisible: true });
    }

    useEffect(() => {
        if (!canAutoHide || !state.isVisible) return;
        return clock.setTimer(async () => {
            if (await videoPlayback.display.isScreenReaderEnabled()) return;
            setState((latestState) => (latestState === state ? { isVisible: false } : latestState));
        }, AUTO_HIDE_DELAY_MS);
    }, [canAutoHide, state, clock, videoPlayback]);

    return {
        isVisible: state.isVisible,
        showControls: () => setState({ isVisible: true }),
        toggleControls: () => setState(({ isVisible }) => ({ isVisible: !isVisible })),
    };
}
