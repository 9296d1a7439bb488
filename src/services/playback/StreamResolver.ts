import { isFormatPlayable } from '@/constants/playableFormats';
import type { CoreServices } from '@/services/createCoreServices';
import type { DownloadService } from '@/services/downloads/DownloadService';
import { openRemoteFile } from '@/services/sources/openStream';
import type { SourceProvider } from '@/services/sources/SourceProvider';
import type { SourceService } from '@/services/sources/SourceService';
import { getAccount, isDownloaded } from '@/stores/selectors';
import type { StreamOrigin } from '@/types/playback';
import type { StreamSpec } from '@/types/source';
import type { Video } from '@/types/video';
import { PlaybackError } from './failures';

/** Below the 60 s at which a provider refreshes its token, so a renewed spec is a new one. */
const EXPIRY_MARGIN_MS = 30_000;

export interface PlaybackDependencies extends Pick<CoreServices, 'platform' | 'stores'> {
    sources: SourceService;
    downloads: Pick<DownloadService, 'getLocalUri'>;
}

export interface Stream {
    spec: StreamSpec;
    origin: StreamOrigin;
}

/** Finds where a video's bytes are. A downloaded copy always wins and needs no request. */
export class StreamResolver {
    private confirmedNetworkId: string | null = null;

    constructor(private readonly dependencies: PlaybackDependencies) {}

    /**
     * Call when the user plays `video`. Streaming it lets the queue reach its http sources on this
     * network; playing a copy on the phone says nothing about the network.
     */
    confirmNetwork(video: Video): void {
        if (this.getOrigin(video) !== 'remote') return;
        this.confirmedNetworkId = this.dependencies.stores.network.getState().networkId;
    }

    /** True when a request could send an http source's credentials to another network's host. */
    isNetworkUnconfirmed(accountId: string): boolean {
        const { isConnected, networkId } = this.dependencies.stores.network.getState();
        return (
            isConnected &&
            networkId !== this.confirmedNetworkId &&
            !this.dependencies.sources.canRequestInBackground(accountId)
        );
    }

    getOrigin(video: Video): StreamOrigin {
        return isDownloaded(this.dependencies.stores, video.id)
            ? 'download'
            : this.getSourceOrigin(video);
    }

    isExpiring({ spec: { expiresAt } }: Stream): boolean {
        const now = this.dependencies.platform.clock.now();
        return expiresAt !== null && expiresAt - now <= EXPIRY_MARGIN_MS;
    }

    async resolveStream(video: Video, signal: AbortSignal): Promise<Stream> {
        if (!isFormatPlayable(this.dependencies.platform.device.os, video.ext)) {
            throw new PlaybackError('unsupportedFormat');
        }
        return this.findStream(video, (provider) =>
            provider.getStreamSpec(video.fileKey, { signal }),
        );
    }

    /**
     * Reads one byte to learn why the engine failed. Rejects with the source's error, or returns a
     * stream that works: its spec is `spec` itself unless the authorization had to be renewed.
     */
    verifyStream(video: Video, spec: StreamSpec, signal: AbortSignal): Promise<Stream> {
        const { platform, sources } = this.dependencies;
        const options = { spec, signal, headers: { Range: 'bytes=0-0' } };
        return this.findStream(video, async () => {
            const file = await sources.callProvider(video.accountId, (provider) =>
                openRemoteFile(platform, provider, video.fileKey, options),
            );
            file.stream.close();
            return file.spec;
        });
    }

    private getSourceOrigin({ accountId }: Video): StreamOrigin {
        const account = getAccount(this.dependencies.stores, accountId);
        return account?.provider === 'local' ? 'device' : 'remote';
    }

    private async findStream(
        video: Video,
        requestSpec: (provider: SourceProvider) => Promise<StreamSpec>,
    ): Promise<Stream> {
        const { downloads, sources } = this.dependencies;
        const url = await downloads.getLocalUri(video.id);
        if (url !== null)
            return { spec: { url, headers: {}, expiresAt: null }, origin: 'download' };
        const spec = await sources.resolveWithProvider(video.accountId, (provider) => {
            if (this.isNetworkUnconfirmed(video.accountId)) {
                throw new PlaybackError('untrustedNetwork');
            }
            sources.trustCurrentNetwork(video.accountId);
            return requestSpec(provider);
        });
        return { spec, origin: this.getSourceOrigin(video) };
    }
}
