import { createStore, type StoreApi } from 'zustand/vanilla';

/** What the viewer changed for one video. Another video starts without these. */
export interface SubtitleAdjustments {
    videoId: string | null;
    /** Absent until the viewer chooses. Null turns sidecars off. */
    sidecarKey?: string | null;
    /** A positive delay shows the cues later. */
    delayMs: number;
}

export const NO_ADJUSTMENTS: SubtitleAdjustments = { videoId: null, delayMs: 0 };

export function createSubtitleStore(): StoreApi<SubtitleAdjustments> {
    return createStore(() => NO_ADJUSTMENTS);
}
