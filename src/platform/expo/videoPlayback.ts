import type { VideoPlayback } from '@/platform/videoPlayback';

export function createExpoVideoPlayback(): VideoPlayback {
    return {};
}
