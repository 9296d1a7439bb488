import type { ExtractedFrame, FrameExtractor, FrameSource } from '@/platform/frameExtractor';

export interface FakeExtraction {
    source: FrameSource;
    signal: AbortSignal;
    finish(jpegBytes?: Uint8Array): void;
    fail(): void;
}

/** Each extraction stays pending until the test settles it or its signal aborts. */
export class FakeFrameExtractor implements FrameExtractor {
    readonly extractions: FakeExtraction[] = [];

    extractFrame(source: FrameSource, signal: AbortSignal): Promise<ExtractedFrame> {
        return new Promise((resolve, reject) => {
            const fail = () => reject(new Error('Frame extraction failed'));
            const finish = (jpegBytes = Uint8Array.of(0xff, 0xd8)) =>
                resolve({ jpegBytes, durationMs: 90_000 });
            signal.addEventListener('abort', fail);
            this.extractions.push({ source, signal, finish, fail });
        });
    }
}
