import { RecordStore } from '@/stores/RecordStore';
import type { Video } from '@/types/video';
import { ThumbnailCache, type Thumbnail } from './ThumbnailCache';
import {
    THUMBNAIL_METHODS,
    ThumbnailLoader,
    type ThumbnailDependencies,
    type ThumbnailMethod,
} from './ThumbnailLoader';

const MAX_ACTIVE_LOADS = 2;
/** A row that scrolls past sooner than this causes no request. */
export const VISIBILITY_DELAY_MS = 150;
export const LOAD_TIMEOUT_MS = 30_000;

interface ThumbnailRequest {
    video: Video;
    viewCount: number;
    /** True from the end of the visibility delay until the image is cached. */
    needsImage: boolean;
}

interface ActiveLoad {
    video: Video;
    method: ThumbnailMethod;
    controller: AbortController;
    completion: Promise<void>;
}

/** Loads the thumbnails of the videos on screen, a few at a time. */
export class ThumbnailService {
    /** The thumbnails of the videos on screen, by video id. */
    readonly store = new RecordStore<Thumbnail & { id: string }>();
    private readonly cache: ThumbnailCache;
    private readonly loader: ThumbnailLoader;
    private readonly requestsByVideoId = new Map<string, ThumbnailRequest>();
    private readonly loadsByVideoId = new Map<string, ActiveLoad>();
    /** `<method>/<video id>` for each attempt that gave no image on the current network. */
    private readonly failedAttempts = new Set<string>();
    private unsubscribers: (() => void)[] = [];

    constructor(private readonly dependencies: ThumbnailDependencies) {
        this.cache = new ThumbnailCache(dependencies.platform.files.thumbnails);
        this.loader = new ThumbnailLoader(dependencies, () => this.scheduleLoads());
    }

    start(): void {
        const { stores, playback } = this.dependencies;
        const scheduleLoads = (): void => this.scheduleLoads();
        this.unsubscribers = [
            stores.network.subscribe(() => this.failedAttempts.clear()),
            stores.network.subscribe(scheduleLoads),
            stores.connections.subscribe(scheduleLoads),
            stores.downloads.subscribe(scheduleLoads),
            playback.subscribeToStreaming(scheduleLoads),
        ];
    }

    stop(): void {
        for (const unsubscribe of this.unsubscribers) unsubscribe();
        this.requestsByVideoId.clear();
        this.scheduleLoads();
    }

    /** Puts the video's thumbnail in `store`. Call the result when the video leaves the screen. */
    requestThumbnail(video: Video): () => void {
        const request = this.requestsByVideoId.get(video.id) ?? this.createRequest(video);
        request.viewCount += 1;
        return () => {
            request.viewCount -= 1;
            if (request.viewCount > 0) return;
            this.requestsByVideoId.delete(video.id);
            this.store.removeMany([video.id]);
            this.scheduleLoads();
        };
    }

    /** The duration learned while taking the video's frame. `store` publishes each change. */
    getDurationMs(videoId: string): number | null {
        return this.cache.getDurationMs(videoId);
    }

    async removeAccountThumbnails(accountId: string): Promise<void> {
        for (const { video, controller, completion } of [...this.loadsByVideoId.values()]) {
            if (video.accountId !== accountId) continue;
            controller.abort();
            await completion;
        }
        await this.cache.removeAccountThumbnails(accountId);
        const requests = [...this.requestsByVideoId.values()];
        this.store.removeMany(
            requests
                .filter(({ video }) => video.accountId === accountId)
                .map(({ video }) => video.id),
        );
    }

    private createRequest(video: Video): ThumbnailRequest {
        const request = { video, viewCount: 0, needsImage: false };
        this.requestsByVideoId.set(video.id, request);
        void this.publishCachedThumbnail(video.id).then((isCached) => {
            if (isCached) return;
            this.dependencies.platform.clock.setTimer(() => {
                request.needsImage = true;
                this.scheduleLoads();
            }, VISIBILITY_DELAY_MS);
        });
        return request;
    }

    private async publishCachedThumbnail(videoId: string): Promise<boolean> {
        const thumbnail = await this.cache.readThumbnail(videoId).catch(() => null);
        const request = this.requestsByVideoId.get(videoId);
        if (thumbnail && request) {
            request.needsImage = false;
            this.store.put({ id: videoId, ...thumbnail });
        }
        return thumbnail !== null;
    }

    /** Aborts the loads that are no longer visible or allowed, then fills the free slots. */
    private scheduleLoads(): void {
        for (const { video, method, controller } of this.loadsByVideoId.values()) {
            const isVisible = this.requestsByVideoId.has(video.id);
            if (!isVisible || !this.loader.isAllowed(method, video)) controller.abort();
        }
        for (const { video, needsImage } of this.requestsByVideoId.values()) {
            if (this.loadsByVideoId.size >= MAX_ACTIVE_LOADS) return;
            if (!needsImage || this.loadsByVideoId.has(video.id)) continue;
            const method = THUMBNAIL_METHODS.find(
                (candidate) =>
                    !this.failedAttempts.has(`${candidate}/${video.id}`) &&
                    this.loader.isAllowed(candidate, video),
            );
            if (method) this.startLoad(video, method);
        }
    }

    private startLoad(video: Video, method: ThumbnailMethod): void {
        const controller = new AbortController();
        const recordFailure = (): void => {
            const wasInterrupted =
                controller.signal.aborted || !this.loader.isAllowed(method, video);
            if (!wasInterrupted) this.failedAttempts.add(`${method}/${video.id}`);
        };
        const cancelTimeout = this.dependencies.platform.clock.setTimer(() => {
            recordFailure();
            controller.abort();
        }, LOAD_TIMEOUT_MS);
        const completion = this.loadIntoCache(video, method, controller.signal)
            .catch(() => false)
            .then((isCached) => {
                if (!isCached) recordFailure();
                cancelTimeout();
                this.loadsByVideoId.delete(video.id);
                this.scheduleLoads();
            });
        this.loadsByVideoId.set(video.id, { video, method, controller, completion });
    }

    private async loadIntoCache(
        video: Video,
        method: ThumbnailMethod,
        signal: AbortSignal,
    ): Promise<boolean> {
        const image = await this.loader.loadImage(method, video, signal);
        if (image === null || signal.aborted) return false;
        await this.cache.writeThumbnail(video, image.imageBytes, image.durationMs);
        return this.publishCachedThumbnail(video.id);
    }
}
