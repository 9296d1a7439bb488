import type { Display, VideoPlayback } from '@/platform/videoPlayback';
import { BrowserVideoEngine } from './BrowserVideoEngine';
import { BrowserVideoSurface } from './BrowserVideoSurface';

/** A page cannot rotate or dim the screen, so its root element records those requests. */
function createBrowserDisplay(): Display {
    const { dataset } = document.documentElement;
    return {
        setFullscreen: async (isFullscreen) => {
            dataset.orientationLock = isFullscreen ? 'landscape' : 'portrait';
        },
        setKeepAwake: async (shouldKeepAwake) => {
            dataset.keepAwake = String(shouldKeepAwake);
        },
        isScreenReaderEnabled: async () => false,
        getBrightness: async () => Number(dataset.brightness ?? 0.5),
        setBrightness: async (brightness) => {
            dataset.brightness = String(brightness);
        },
        restoreBrightness: async () => {
            delete dataset.brightness;
        },
    };
}

export function createBrowserVideoPlayback(): VideoPlayback {
    return {
        createEngine: (source, onEvent) => new BrowserVideoEngine(source, onEvent),
        VideoSurface: BrowserVideoSurface,
        AirPlayButton: null,
        isPictureInPictureSupported: () => document.pictureInPictureEnabled,
        display: createBrowserDisplay(),
    };
}
