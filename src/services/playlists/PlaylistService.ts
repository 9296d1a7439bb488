import type { CoreServices } from '@/services/createCoreServices';

export class PlaylistService {
    constructor(private readonly dependencies: CoreServices) {}
}
