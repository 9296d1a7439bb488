import type { Clock } from '@/platform/clock';
import type { Stores } from '@/stores/createStores';
import { getPreferences } from '@/stores/selectors';
import type { Video } from '@/types/video';
import { getPositionToSave, getResumePosition, isWatchedAt } from './resume';
import type { VideoSession } from './VideoSession';

const POSITION_SAVE_INTERVAL_MS = 5000;

/** Reads and writes `stores.playbackProgress`. */
export class ProgressRecorder {
    private lastSaveTime = 0;

    constructor(
        private readonly stores: Stores,
        private readonly clock: Clock,
    ) {}

    getStartPosition(video: Video): number {
        if (!getPreferences(this.stores).resume) return 0;
        return getResumePosition(this.stores.playbackProgress.get(video.id)?.positionMs ?? 0);
    }

    /** A video that never loaded keeps its earlier record. */
    saveProgress({ hasLoaded, state, position }: VideoSession): void {
        if (!hasLoaded) return;
        const { video, durationMs } = state;
        const hasEnded = state.status === 'ended';
        const wasWatched = this.stores.playbackProgress.get(video.id)?.isWatched ?? false;
        this.lastSaveTime = this.clock.now();
        this.stores.playbackProgress.put({
            id: video.id,
            video,
            positionMs: hasEnded ? 0 : getPositionToSave(position.positionMs, durationMs),
            durationMs,
            lastPlayedAt: new Date(this.lastSaveTime).toISOString(),
            isWatched: wasWatched || hasEnded || isWatchedAt(position.positionMs, durationMs),
        });
    }

    /** Position events drive this, because Android suspends timers in the background. */
    saveProgressIfDue(session: VideoSession): void {
        const isDue = this.clock.now() - this.lastSaveTime >= POSITION_SAVE_INTERVAL_MS;
        if (isDue && session.state.isPlaying) this.saveProgress(session);
    }
}
