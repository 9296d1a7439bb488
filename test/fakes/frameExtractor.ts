import type { FrameExtractor } from '@/platform/frameExtractor';

export function createFakeFrameExtractor(): FrameExtractor {
    return {};
}
