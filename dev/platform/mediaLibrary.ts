import type { MediaLibrary } from '@/platform/mediaLibrary';

export function createBrowserMediaLibrary(): MediaLibrary {
    return {};
}
