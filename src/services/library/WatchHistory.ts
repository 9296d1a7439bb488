import { MIN_RESUME_POSITION_MS } from '@/constants/playback';
import type { Clock } from '@/platform/clock';
import type { Stores } from '@/stores/createStores';
import type { PlaybackProgress, Video } from '@/types/video';
import { compareStrings } from '@/utils/naturalOrder';
import { SortedIndex } from './SortedIndex';

export function isPartlyWatched(progress: PlaybackProgress | undefined): boolean {
    return progress !== undefined && progress.positionMs > MIN_RESUME_POSITION_MS;
}

/** "Continue watching" and the watched marks, for videos inside and outside the library. */
export class WatchHistory {
    private readonly partlyWatchedIndex: SortedIndex<PlaybackProgress>;

    constructor(
        private readonly stores: Stores,
        private readonly clock: Clock,
    ) {
        const { playbackProgress } = stores;
        this.partlyWatchedIndex = new SortedIndex({
            getAllIds: () => playbackProgress.getAll().map(({ id }) => id),
            getItem: (id) => {
                const progress = playbackProgress.get(id);
                return progress && isPartlyWatched(progress) ? progress : null;
            },
            compare: (first, second) =>
                compareStrings(second.lastPlayedAt, first.lastPlayedAt) ||
                compareStrings(first.id, second.id),
        });
        playbackProgress.subscribe(this.partlyWatchedIndex.invalidate);
    }

    /** The most recently played first. Returns the same array until a position changes. */
    readonly getPartlyWatched = (): readonly PlaybackProgress[] =>
        this.partlyWatchedIndex.getItems();

    /** Also clears each saved position. */
    markWatched(videos: readonly Video[]): void {
        const { playbackProgress } = this.stores;
        const now = new Date(this.clock.now()).toISOString();
        playbackProgress.putMany(
            videos.map((video) => ({
                id: video.id,
                video,
                durationMs: video.durationMs,
                lastPlayedAt: now,
                ...playbackProgress.get(video.id),
                positionMs: 0,
                isWatched: true,
            })),
        );
    }

    /** Also clears each saved position. */
    markUnwatched(videos: readonly Video[]): void {
        const { playbackProgress } = this.stores;
        playbackProgress.putMany(
            videos
                .flatMap(({ id }) => playbackProgress.get(id) ?? [])
                .map((progress) => ({ ...progress, positionMs: 0, isWatched: false })),
        );
    }

    /** Removes the video from "Continue watching". Returns the position, for `restorePosition`. */
    clearPosition(videoId: string): number {
        const positionMs = this.stores.playbackProgress.get(videoId)?.positionMs ?? 0;
        this.stores.playbackProgress.update(videoId, { positionMs: 0 });
        return positionMs;
    }

    /** Undoes `clearPosition`, unless playback has saved another position since. */
    restorePosition(videoId: string, positionMs: number): void {
        const { playbackProgress } = this.stores;
        if (playbackProgress.get(videoId)?.positionMs === 0) {
            playbackProgress.update(videoId, { positionMs });
        }
    }
}
