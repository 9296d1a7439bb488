import type { CoreServices } from '@/services/createCoreServices';
import type { Video, VideoFile } from '@/types/video';

export class LibraryService {
    constructor(private readonly dependencies: CoreServices) {}

    /** Returns the number of videos that were not in the library yet. */
    addVideos(_files: readonly VideoFile[]): number {
        return 0;
    }

    removeVideos(_videoIds: readonly string[]): void {}

    getAccountVideos(_accountId: string): Video[] {
        return [];
    }
}
