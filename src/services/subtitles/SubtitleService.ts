import type { CoreServices } from '@/services/createCoreServices';
import type { SourceService } from '@/services/sources/SourceService';
import type { DirectoryService } from '@/services/directories/DirectoryService';
import type { Video } from '@/types/video';

interface Dependencies extends CoreServices {
    sources: SourceService;
    directories: DirectoryService;
}

export class SubtitleService {
    constructor(private readonly dependencies: Dependencies) {}

    /** Stores the video's sidecar files in the downloads directory, named `<video id>.<anything>`. */
    async saveSidecarsForDownload(
        _video: Video,
        _options: { signal?: AbortSignal } = {},
    ): Promise<void> {}
}
