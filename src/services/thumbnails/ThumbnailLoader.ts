import { isFormatPlayable } from '@/constants/playableFormats';
import type { CoreServices } from '@/services/createCoreServices';
import type { DownloadService } from '@/services/downloads/DownloadService';
import type { PlaybackController } from '@/services/playback/PlaybackController';
import { readStreamPrefix, requestStream } from '@/services/sources/openStream';
import { getRetryAfterMs } from '@/services/sources/sendRequest';
import type { SourceService } from '@/services/sources/SourceService';
import { getAccount, isDownloaded } from '@/stores/selectors';
import type { Video } from '@/types/video';

const MAX_PROVIDER_IMAGE_BYTES = 2_000_000;
const ERROR_PAGE_TYPE_PATTERN = /text|json|xml/;

/** In order of preference. */
export const THUMBNAIL_METHODS = ['providerImage', 'localFrame', 'remoteFrame'] as const;
export type ThumbnailMethod = (typeof THUMBNAIL_METHODS)[number];

export interface LoadedImage {
    imageBytes: Uint8Array;
    durationMs: number | null;
}

export interface ThumbnailDependencies extends Pick<CoreServices, 'platform' | 'stores'> {
    sources: SourceService;
    downloads: DownloadService;
    playback: PlaybackController;
}

/** The ways to obtain a video's image, and when each is allowed. */
export class ThumbnailLoader {
    private readonly rateLimitedAccountIds = new Set<string>();

    constructor(
        private readonly dependencies: ThumbnailDependencies,
        private readonly onRateLimitEnd: () => void,
    ) {}

    isAllowed(method: ThumbnailMethod, video: Video): boolean {
        const { platform, stores, playback } = this.dependencies;
        if (method === 'providerImage') return this.isRemoteSourceReady(video.accountId);
        if (!isFormatPlayable(platform.device.os, video.ext)) return false;
        if (method === 'localFrame') {
            const account = getAccount(stores, video.accountId);
            const isOnThisPhone = account?.provider === 'local' && account.status === 'ok';
            return isOnThisPhone || (account !== null && isDownloaded(stores, video.id));
        }
        // A frame costs megabytes of the stream.
        const isBandwidthFree = !stores.network.getState().isCellular && !playback.isStreaming();
        return isBandwidthFree && this.isRemoteSourceReady(video.accountId);
    }

    /** Resolves with null when the provider has no image. */
    async loadImage(
        method: ThumbnailMethod,
        video: Video,
        signal: AbortSignal,
    ): Promise<LoadedImage | null> {
        if (method === 'providerImage') return this.fetchProviderImage(video, signal);
        const { platform, sources, downloads } = this.dependencies;
        const localUri = await downloads.getLocalUri(video.id);
        const source = localUri
            ? { url: localUri, headers: {} }
            : await sources.resolveWithProvider(video.accountId, (provider) =>
                  provider.getStreamSpec(video.fileKey, { signal }),
              );
        if (signal.aborted) return null;
        const { jpegBytes, durationMs } = await platform.frameExtractor.extractFrame(
            source,
            signal,
        );
        return { imageBytes: jpegBytes, durationMs };
    }

    private async fetchProviderImage(
        video: Video,
        signal: AbortSignal,
    ): Promise<LoadedImage | null> {
        const { platform, sources } = this.dependencies;
        const spec = await sources.resolveWithProvider(video.accountId, async (provider) =>
            provider.getThumbnailSpec?.(video.fileKey, { signal }),
        );
        if (!spec) return null;
        const stream = await requestStream(platform, spec, { signal });
        const retryAfterMs = getRetryAfterMs(stream.headers, platform.clock.now());
        if (retryAfterMs) this.pauseAccount(video.accountId, retryAfterMs);
        const imageBytes = await readStreamPrefix(stream, MAX_PROVIDER_IMAGE_BYTES);
        const isImage =
            stream.status === 200 &&
            !ERROR_PAGE_TYPE_PATTERN.test(stream.headers['content-type'] ?? '') &&
            imageBytes.length <= MAX_PROVIDER_IMAGE_BYTES;
        return isImage ? { imageBytes, durationMs: null } : null;
    }

    /** A limit on images pauses only the thumbnails, so that it never blocks playback. */
    private pauseAccount(accountId: string, durationMs: number): void {
        this.rateLimitedAccountIds.add(accountId);
        this.dependencies.platform.clock.setTimer(() => {
            this.rateLimitedAccountIds.delete(accountId);
            this.onRateLimitEnd();
        }, durationMs);
    }

    private isRemoteSourceReady(accountId: string): boolean {
        const { stores, sources } = this.dependencies;
        const account = getAccount(stores, accountId);
        return (
            account?.status === 'ok' &&
            account.provider !== 'local' &&
            !this.rateLimitedAccountIds.has(accountId) &&
            stores.network.getState().isConnected &&
            sources.canRequestInBackground(accountId)
        );
    }
}
