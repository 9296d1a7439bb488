import type { FrameExtractor } from '@/platform/frameExtractor';

export function createBrowserFrameExtractor(): FrameExtractor {
    return {};
}
