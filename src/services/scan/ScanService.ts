import type { CoreServices } from '@/services/createCoreServices';
import type { SourceService } from '@/services/sources/SourceService';
import type { DirectoryService } from '@/services/directories/DirectoryService';
import type { LibraryService } from '@/services/library/LibraryService';
import type { DownloadService } from '@/services/downloads/DownloadService';

interface Dependencies extends CoreServices {
    sources: SourceService;
    directories: DirectoryService;
    library: LibraryService;
    downloads: DownloadService;
}

export class ScanService {
    constructor(private readonly dependencies: Dependencies) {}

    stop(): void {}
}
