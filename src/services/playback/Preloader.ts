import type { QueueItem } from '@/types/playback';
import type { Video } from '@/types/video';
import { toVideo } from '@/utils/videos';
import type { PlaybackDependencies, StreamResolver } from './StreamResolver';
import type { VideoSession } from './VideoSession';

/** The current video has the bandwidth to itself until it has played this long. */
const PRELOAD_DELAY_MS = 5000;
const FINAL_WINDOW_MS = 30_000;

interface Preload {
    item: QueueItem;
    session: VideoSession;
    wasRenewed: boolean;
}

/** Holds at most one paused session, for the item that plays next. */
export class Preloader {
    private preload: Preload | null = null;

    constructor(
        private readonly dependencies: PlaybackDependencies,
        private readonly resolver: StreamResolver,
        private readonly createSession: (video: Video) => VideoSession,
    ) {}

    /** On cellular, only the last 30 s of the current video justify the data. */
    preloadIfDue(item: QueueItem, playedMs: number, remainingMs: number): void {
        const isInFinalWindow = remainingMs <= FINAL_WINDOW_MS;
        if (this.preload === null) {
            const { isCellular } = this.dependencies.stores.network.getState();
            const isDue = isInFinalWindow || (!isCellular && playedMs >= PRELOAD_DELAY_MS);
            if (!isDue || !this.canPreload(item)) return;
            const session = this.createSession(toVideo(item.file));
            this.preload = { item, session, wasRenewed: false };
        } else if (isInFinalWindow && !this.preload.wasRenewed) {
            this.preload.wasRenewed = true;
            this.preload.session.renewExpiringStream();
        }
    }

    /** Hands over the session of `item`, unless it has failed or a download has replaced it. */
    takeSession(item: QueueItem): VideoSession | null {
        if (this.preload?.item === item) {
            const { session } = this.preload;
            const { status, origin, video } = session.state;
            if (status !== 'failed' && origin === this.resolver.getOrigin(video)) {
                this.preload = null;
                return session;
            }
        }
        this.discardPreload();
        return null;
    }

    discardStalePreload(nextItem: QueueItem | undefined): void {
        const item = this.preload?.item;
        if (item && (item !== nextItem || !this.canPreload(item))) this.discardPreload();
    }

    discardPreload(): void {
        this.preload?.session.release();
        this.preload = null;
    }

    private canPreload({ file }: QueueItem): boolean {
        return (
            this.resolver.getOrigin(toVideo(file)) !== 'remote' ||
            this.dependencies.sources.canRequestInBackground(file.accountId)
        );
    }
}
