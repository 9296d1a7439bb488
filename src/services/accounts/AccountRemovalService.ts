import type { CoreServices } from '@/services/createCoreServices';
import type { SourceService } from '@/services/sources/SourceService';
import type { DirectoryService } from '@/services/directories/DirectoryService';
import type { LibraryService } from '@/services/library/LibraryService';
import type { DownloadService } from '@/services/downloads/DownloadService';
import type { ScanService } from '@/services/scan/ScanService';
import type { PlaybackController } from '@/services/playback/PlaybackController';
import type { ThumbnailService } from '@/services/thumbnails/ThumbnailService';
import type { AccountRemoval } from '@/types/source';

interface Dependencies extends CoreServices {
    sources: SourceService;
    directories: DirectoryService;
    library: LibraryService;
    downloads: DownloadService;
    scans: ScanService;
    playback: PlaybackController;
    thumbnails: ThumbnailService;
}

export class AccountRemovalService {
    constructor(private readonly dependencies: Dependencies) {}

    async start(): Promise<void> {}

    stop(): void {}

    async removeAccount(_accountId: string, _scope: AccountRemoval['scope']): Promise<void> {}
}
