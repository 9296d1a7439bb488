import {
    FRAME_JPEG_QUALITY,
    FRAME_WIDTH,
    getFrameTimeSeconds,
    type FrameExtractor,
} from '@/platform/frameExtractor';
import { getMediaProxyUrl } from './gatewayUrl';

function waitForEvent(
    video: HTMLVideoElement,
    eventName: string,
    signal: AbortSignal,
): Promise<unknown> {
    return new Promise((resolve, reject) => {
        video.addEventListener(eventName, resolve);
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
                await waitForEvent(video, 'loadedmetadata', signal);
                video.currentTime = getFrameTimeSeconds(video.duration);
                await waitForEvent(video, 'seeked', signal);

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
