import { waitForDelay, type Clock } from '@/platform/clock';
import type { PlaybackFailure } from '@/types/playback';
import type { Video } from '@/types/video';
import { isTransientError, PlaybackError, toPlaybackFailure } from './failures';
import type { Stream, StreamResolver } from './StreamResolver';

const RECOVERY_WINDOW_MS = 30_000;
const RETRY_DELAY_MS = 2000;
/** Reloads in a row, with no playback between them, before the failure is shown. */
const MAX_RELOAD_COUNT = 2;

export interface StreamListener {
    onStream(stream: Stream): void;
    onFailure(failure: PlaybackFailure): void;
}

/** Obtains one video's stream, and obtains it again after an expiry or a network loss. */
export class StreamLoader {
    /** True once an engine has decoded the video, after which a network loss is waited out. */
    hasLoaded = false;
    private stream: Stream | null = null;
    private request: AbortController | null = null;
    private reloadCount = 0;

    constructor(
        private readonly video: Video,
        private readonly resolver: StreamResolver,
        private readonly clock: Clock,
        private readonly listener: StreamListener,
    ) {}

    get isLoading(): boolean {
        return this.request !== null;
    }

    isStreamExpiring(): boolean {
        return !this.isLoading && this.stream !== null && this.resolver.isExpiring(this.stream);
    }

    loadStream(): void {
        void this.runRequest((signal) => this.resolver.resolveStream(this.video, signal));
    }

    /** `kind` is the failure to show when the source turns out to work. */
    recoverStream(kind: 'undecodable' | 'stalled'): void {
        const { stream: failedStream, video, resolver } = this;
        const isDownloadDeleted =
            failedStream?.origin === 'download' && resolver.getOrigin(video) !== 'download';
        if (isDownloadDeleted) return this.loadStream();
        if (failedStream?.origin !== 'remote') return this.listener.onFailure({ kind });
        this.reloadCount += 1;
        void this.runRequest(async (signal) => {
            const stream = await resolver.verifyStream(video, failedStream.spec, signal);
            const isUnchanged = stream.spec === failedStream.spec;
            const isUndecodable = kind === 'undecodable' && isUnchanged && !this.hasLoaded;
            if (isUndecodable || this.reloadCount > MAX_RELOAD_COUNT) throw new PlaybackError(kind);
            return stream;
        });
    }

    resetReloadCount(): void {
        this.reloadCount = 0;
    }

    cancelRequest(): void {
        this.request?.abort();
        this.request = null;
    }

    private async runRequest(getStream: (signal: AbortSignal) => Promise<Stream>): Promise<void> {
        this.cancelRequest();
        this.request = new AbortController();
        const { signal } = this.request;
        try {
            const stream = await this.retryWithinWindow(() => getStream(signal), signal);
            if (signal.aborted) return;
            this.request = null;
            this.stream = stream;
            this.listener.onStream(stream);
        } catch (error) {
            if (signal.aborted) return;
            this.request = null;
            this.listener.onFailure(toPlaybackFailure(error));
        }
    }

    private async retryWithinWindow(
        getStream: () => Promise<Stream>,
        signal: AbortSignal,
    ): Promise<Stream> {
        const deadline = this.clock.now() + (this.hasLoaded ? RECOVERY_WINDOW_MS : 0);
        for (;;) {
            try {
                return await getStream();
            } catch (error) {
                if (!isTransientError(error) || this.clock.now() >= deadline) throw error;
                await waitForDelay(this.clock, RETRY_DELAY_MS, signal);
                if (signal.aborted) throw error;
            }
        }
    }
}
