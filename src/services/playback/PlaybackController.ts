import {
    createPlaybackStores,
    type PlaybackState,
    type SessionState,
} from '@/stores/playbackStore';
import { getPreferences } from '@/stores/selectors';
import type { QueueItem } from '@/types/playback';
import type { Video, VideoFile } from '@/types/video';
import { toVideo } from '@/utils/videos';
import { BackgroundPolicy } from './BackgroundPolicy';
import { GestureController } from './GestureController';
import { Preloader } from './Preloader';
import { PresentationController } from './PresentationController';
import { ProgressRecorder } from './ProgressRecorder';
import type { ItemPredicate } from './queue';
import { QueueController, type QueueOptions } from './QueueController';
import {
    selectEndAction,
    selectIsPlaying,
    selectIsStreaming,
    selectNextItem,
} from './playbackSelectors';
import { SleepTimer } from './SleepTimer';
import { StreamResolver, type PlaybackDependencies } from './StreamResolver';
import { TransportController } from './TransportController';
import { VideoSession } from './VideoSession';

export interface PlayOptions extends QueueOptions {
    /** Ignores the saved position of the first video. */
    fromBeginning?: boolean;
}

interface LoadOptions {
    preloadedSession?: VideoSession | null;
    fromBeginning?: boolean;
    shouldPlay?: boolean;
}

/** Decides which video plays. It lives outside React, so playback survives navigation. */
export class PlaybackController {
    readonly stores = createPlaybackStores();
    readonly queue: QueueController;
    readonly transport: TransportController;
    readonly presentation: PresentationController;
    readonly sleepTimer: SleepTimer;
    readonly gestures: GestureController;
    private readonly resolver: StreamResolver;
    private readonly progress: ProgressRecorder;
    private readonly preloader: Preloader;
    private readonly backgroundPolicy: BackgroundPolicy;
    private unsubscribers: (() => void)[] = [];

    constructor(private readonly dependencies: PlaybackDependencies) {
        const { clock, videoPlayback } = dependencies.platform;
        const { stores } = this;
        this.resolver = new StreamResolver(dependencies);
        this.progress = new ProgressRecorder(dependencies.stores, clock);
        this.preloader = new Preloader(dependencies, this.resolver, (video) =>
            this.createSession(video, this.progress.getStartPosition(video)),
        );
        this.queue = new QueueController(dependencies.stores, stores.state);
        this.transport = new TransportController(
            dependencies,
            stores,
            this.resolver,
            this.progress,
            {
                onStatusChange: (status) => this.handleStatusChange(status),
                onPlaybackTick: (playedMs, remainingMs) => this.handleTick(playedMs, remainingMs),
            },
        );
        this.presentation = new PresentationController(stores.presentation, videoPlayback.display);
        this.sleepTimer = new SleepTimer(stores.state, clock, () => this.transport.pause());
        this.backgroundPolicy = new BackgroundPolicy(
            dependencies,
            stores.presentation,
            this.transport,
        );
        this.gestures = new GestureController(this, clock);
    }

    start(): void {
        const { stores, platform } = this.dependencies;
        this.unsubscribers = [
            stores.network.subscribe(() => {
                this.transport.stopOnUnconfirmedNetwork();
                this.queue.refreshNextIndex();
            }),
            stores.connections.subscribe(() => this.queue.refreshNextIndex()),
            stores.deviceSettings.subscribe(() => this.transport.applyOutput()),
            platform.lifecycle.subscribe((isForeground) =>
                this.backgroundPolicy.setForeground(isForeground),
            ),
            this.stores.state.subscribe((state) => {
                this.preloader.discardStalePreload(selectNextItem(state));
            }),
            this.subscribeToFlag(selectIsPlaying, (isPlaying) => {
                this.presentation.setKeepAwake(isPlaying);
            }),
        ];
    }

    stop(): void {
        this.releaseQueue();
        for (const unsubscribe of this.unsubscribers) unsubscribe();
    }

    playVideos(files: readonly VideoFile[], options: PlayOptions): void {
        if (files.length === 0) return;
        this.transport.saveProgress();
        this.queue.replaceQueue(files, options);
        this.confirmNetwork(this.queue.getCurrentItem());
        this.loadCurrentItem({ fromBeginning: options.fromBeginning });
    }

    /** Inserts `files` after the current video, or starts them when nothing is playing. */
    playNext(files: readonly VideoFile[]): void {
        if (this.queue.getCurrentItem()) this.queue.insertAfterCurrent(files);
        else this.playVideos(files, { title: null });
    }

    /** The user's choice of an item. Choosing the current one restarts it. */
    goToIndex(index: number): void {
        this.confirmNetwork(this.stores.state.getState().queue?.items[index]);
        this.playIndex(index);
    }

    goToNext(): void {
        const index = this.queue.refreshNextIndex();
        if (index === null) this.transport.pause();
        else this.goToIndex(index);
    }

    goToPrevious(): void {
        const { session } = this.stores.state.getState();
        const positionMs = session?.failure ? 0 : this.stores.position.getState().positionMs;
        const index = this.queue.findPreviousIndex(positionMs);
        if (index !== null) this.goToIndex(index);
    }

    /** Leaves a video that cannot play, or closes the queue. It confirms no network. */
    skipFailedVideo(): void {
        const index = this.queue.refreshNextIndex();
        if (index === null) this.closeQueue();
        else this.playIndex(index);
    }

    cancelAutoNext(): void {
        this.stores.state.setState({ isAutoNextCancelled: true });
    }

    removeQueueItem(key: number): void {
        this.transport.saveProgress();
        this.removeItems((item) => item.key === key);
    }

    /** Saves no progress, because the account's records are being deleted. */
    removeAccountVideos(accountId: string): void {
        this.removeItems(({ file }) => file.accountId === accountId);
    }

    closeQueue(): void {
        this.transport.saveProgress();
        this.releaseQueue();
    }

    /** True while a remote video is loading or playing, when other transfers should yield. */
    isStreaming(): boolean {
        return selectIsStreaming(this.stores.state.getState());
    }

    /** Calls `listener` when `isStreaming` changes. */
    subscribeToStreaming(listener: () => void): () => void {
        return this.subscribeToFlag(selectIsStreaming, listener);
    }

    private subscribeToFlag(
        selectFlag: (state: PlaybackState) => boolean,
        listener: (value: boolean) => void,
    ): () => void {
        return this.stores.state.subscribe((state, previousState) => {
            if (selectFlag(state) !== selectFlag(previousState)) listener(selectFlag(state));
        });
    }

    private confirmNetwork(item: QueueItem | null | undefined): void {
        if (item) this.resolver.confirmNetwork(toVideo(item.file));
    }

    private createSession(video: Video, startPositionMs: number): VideoSession {
        return new VideoSession(video, startPositionMs, this.resolver, this.dependencies.platform);
    }

    private playIndex(index: number): void {
        const { queue } = this.stores.state.getState();
        const item = queue?.items[index];
        if (!item) return;
        if (index === queue.index) return this.transport.replay();
        this.transport.saveProgress();
        // Moving the index would discard the preload, since it is no longer the next item.
        const preloadedSession = this.preloader.takeSession(item);
        this.queue.setIndex(index);
        this.loadCurrentItem({ preloadedSession });
    }

    private loadCurrentItem({
        preloadedSession,
        fromBeginning = false,
        shouldPlay = true,
    }: LoadOptions): void {
        const item = this.queue.getCurrentItem();
        if (!item) return this.releaseQueue();
        const video = toVideo(item.file);
        const positionMs = fromBeginning ? 0 : this.progress.getStartPosition(video);
        const session = preloadedSession ?? this.createSession(video, positionMs);
        if (session.position.positionMs !== positionMs) session.seekTo(positionMs);
        this.stores.state.setState({ isAutoNextCancelled: false });
        this.transport.replaceSession(session);
        if (session.hasLoaded) this.queue.recordOutcome(false);
        if (shouldPlay) session.play();
    }

    private removeItems(shouldRemove: ItemPredicate): void {
        const item = this.queue.getCurrentItem();
        const shouldPlay = selectIsPlaying(this.stores.state.getState());
        this.queue.removeItems(shouldRemove);
        if (this.queue.getCurrentItem() !== item) this.loadCurrentItem({ shouldPlay });
    }

    private releaseQueue(): void {
        this.sleepTimer.cancelTimer();
        this.queue.clearQueue();
        this.transport.replaceSession(null);
    }

    private handleStatusChange(status: SessionState['status']): void {
        if (status === 'ended') this.handleEnded();
        else if (status !== 'loading') this.queue.recordOutcome(status === 'failed');
    }

    private handleEnded(): void {
        const nextIndex = this.queue.refreshNextIndex();
        const state = this.stores.state.getState();
        const action = selectEndAction(state, getPreferences(this.dependencies.stores).autoNext);
        if (state.sleepTimer?.type === 'endOfVideo') this.sleepTimer.cancelTimer();
        if (action === 'replay') this.transport.replay();
        if (action === 'next' && nextIndex !== null) this.playIndex(nextIndex);
    }

    private handleTick(playedMs: number, remainingMs: number): void {
        this.sleepTimer.expireIfDue();
        this.backgroundPolicy.pauseIfHidden();
        const item = selectNextItem(this.stores.state.getState());
        const { isPictureInPicture } = this.stores.presentation.getState();
        // A preloaded engine could not appear in Android's window. See `createEngine`.
        if (isPictureInPicture && this.dependencies.platform.device.os === 'android') {
            this.preloader.discardPreload();
        } else if (item) {
            this.preloader.preloadIfDue(item, playedMs, remainingMs);
        }
    }
}
