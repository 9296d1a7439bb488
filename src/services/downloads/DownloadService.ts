import type { CoreServices } from '@/services/createCoreServices';
import type { SourceService } from '@/services/sources/SourceService';
import type { SubtitleService } from '@/services/subtitles/SubtitleService';
import type { VideoFile } from '@/types/video';

interface Dependencies extends CoreServices {
    sources: SourceService;
    subtitles: SubtitleService;
}

export class DownloadService {
    constructor(private readonly dependencies: Dependencies) {}

    async start(): Promise<void> {}

    stop(): void {}

    /** Returns the number of videos that were not queued or downloaded yet. */
    enqueueVideos(_files: readonly VideoFile[]): number {
        return 0;
    }

    /** Returns null unless the video's download is complete. */
    async getLocalUri(_videoId: string): Promise<string | null> {
        return null;
    }

    /** Cancels each download, and deletes its record and its files. */
    async removeDownloads(_videoIds: readonly string[]): Promise<void> {}
}
