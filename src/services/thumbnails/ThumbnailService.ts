import type { CoreServices } from '@/services/createCoreServices';
import type { SourceService } from '@/services/sources/SourceService';
import type { DownloadService } from '@/services/downloads/DownloadService';
import type { PlaybackController } from '@/services/playback/PlaybackController';

interface Dependencies extends CoreServices {
    sources: SourceService;
    downloads: DownloadService;
    playback: PlaybackController;
}

export class ThumbnailService {
    constructor(private readonly dependencies: Dependencies) {}

    async start(): Promise<void> {}

    stop(): void {}

    async removeAccountThumbnails(_accountId: string): Promise<void> {}
}
