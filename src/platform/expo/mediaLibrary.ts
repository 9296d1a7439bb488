import type { MediaLibrary } from '@/platform/mediaLibrary';

export function createExpoMediaLibrary(): MediaLibrary {
    return {};
}
