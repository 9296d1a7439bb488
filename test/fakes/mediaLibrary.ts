import type { MediaLibrary } from '@/platform/mediaLibrary';

export function createFakeMediaLibrary(): MediaLibrary {
    return {};
}
