import {
    FRAME_JPEG_QUALITY,
    FRAME_WIDTH,
    getFrameTimeSeconds,
    type FrameExtractor,
} from '@/platform/frameExtractor';
import { getMediaProxyUrl } from './gatewayUrl';

function waitForVideo(
    video: HTMLVideoElement,
    signal: AbortSignal,
    subscribe: (resolve: () => void) => void,
): Promise<void> {
    return new Promise((resolve, reject) => {
        subscribe(resolve);
        video.addEventListener('error', reject);
        signal.addEventListener('abort', reject);
    });
}

/** Draws a frame of a detached video element, because expo-video cannot do it in a browser. */
export function createBrowserFrameExtractor(): FrameExtractor {
    return {
        async extractFrame({ url, headers }, signal) {
            const video = document.createElement('video');
            try {
                video.crossOrigin = 'anonymous';
                video.preload = 'metadata';
                video.src = getMediaProxyUrl(url, headers);
                await waitForVideo(video, signal, (resolve) =>
                    video.addEventListener('loadedmetadata', resolve),
                );
                video.currentTime = getFrameTimeSeconds(video.duration);
                // `seeked` can fire before the frame is drawable, which would save a black image.
                await Promise.all([
                    waitForVideo(video, signal, (resolve) =>
                        video.addEventListener('seeked', resolve),
                    ),
                    waitForVideo(video, signal, (resolve) =>
                        video.requestVideoFrameCallback(resolve),
                    ),
                ]);

                const height = Math.round((FRAME_WIDTH * video.videoHeight) / video.videoWidth);
                const canvas = new OffscreenCanvas(FRAME_WIDTH, height);
                canvas.getContext('2d')?.drawImage(video, 0, 0, FRAME_WIDTH, height);
                const jpeg = await canvas.convertToBlob({
                    type: 'image/jpeg',
                    quality: FRAME_JPEG_QUALITY,
                });
                return {
                    jpegBytes: new Uint8Array(await jpeg.arrayBuffer()),
                    durationMs: Math.round(video.duration * 1000),
                };
            } finally {
                video.removeAttribute('src');
                video.load();
            }
        },
    };
}
