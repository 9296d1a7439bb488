import type { CoreServices } from '@/services/createCoreServices';
import type { SourceService } from '@/services/sources/SourceService';
import type { DownloadService } from '@/services/downloads/DownloadService';
import type { SubtitleService } from '@/services/subtitles/SubtitleService';
import type { VideoFile } from '@/types/video';

interface Dependencies extends CoreServices {
    sources: SourceService;
    downloads: DownloadService;
    subtitles: SubtitleService;
}

export class PlaybackController {
    constructor(private readonly dependencies: Dependencies) {}

    async start(): Promise<void> {}

    stop(): void {}

    /** Inserts `files` after the current video, or starts them when nothing is playing. */
    playNext(_files: readonly VideoFile[]): void {}

    removeAccountVideos(_accountId: string): void {}

    /** True while a remote video is loading or playing, when other transfers should yield. */
    isStreaming(): boolean {
        return false;
    }

    /** Calls `listener` when `isStreaming` changes. */
    subscribeToStreaming(_listener: () => void): () => void {
        return () => undefined;
    }
}
