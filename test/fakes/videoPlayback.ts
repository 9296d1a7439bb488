import type { VideoPlayback } from '@/platform/videoPlayback';

export function createFakeVideoPlayback(): VideoPlayback {
    return {};
}
