import type { VideoPlayback } from '@/platform/videoPlayback';

export function createBrowserVideoPlayback(): VideoPlayback {
    return {};
}
