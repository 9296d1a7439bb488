import type { Video } from '@/types/video';

export function SubtitleOverlay(_props: {
    video: Video;
    positionMs: number;
    bottomInset: number;
}): null {
    return null;
}
