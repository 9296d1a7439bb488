import type { FrameExtractor } from '@/platform/frameExtractor';

export function createExpoFrameExtractor(): FrameExtractor {
    return {};
}
