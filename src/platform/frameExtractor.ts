export interface FrameSource {
    url: string;
    headers: Record<string, string>;
}

export interface ExtractedFrame {
    jpegBytes: Uint8Array;
    durationMs: number;
}

export interface FrameExtractor {
    /** Rejects when the video cannot be decoded, or when `signal` aborts. */
    extractFrame(source: FrameSource, signal: AbortSignal): Promise<ExtractedFrame>;
}

export const FRAME_WIDTH = 480;
export const FRAME_JPEG_QUALITY = 0.75;
const MAX_FRAME_TIME_SECONDS = 60;

/** A tenth of the way in, past an opening fade or title card. */
export function getFrameTimeSeconds(durationSeconds: number): number {
    return Math.min(durationSeconds / 10, MAX_FRAME_TIME_SECONDS);
}
