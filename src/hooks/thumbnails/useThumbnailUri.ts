import type { Video } from '@/types/video';

export function useThumbnailUri(_video: Video): string | null {
    return null;
}
