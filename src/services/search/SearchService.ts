import type { CoreServices } from '@/services/createCoreServices';
import type { LibraryService } from '@/services/library/LibraryService';
import type { DirectoryService } from '@/services/directories/DirectoryService';

interface Dependencies extends CoreServices {
    library: LibraryService;
    directories: DirectoryService;
}

export class SearchService {
    constructor(private readonly dependencies: Dependencies) {}
}
