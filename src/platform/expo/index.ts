import type { Platform } from '@/platform';
import { systemClock } from '@/platform/clock';
import { createExpoDeviceInfo, createExpoLifecycle } from './device';
import { expoFetch } from './fetch';
import { createExpoFileSystem } from './files';
import { createExpoFileSharing } from './fileSharing';
import { createExpoFrameExtractor } from './frameExtractor';
import { createExpoMediaLibrary } from './mediaLibrary';
import { createExpoNetworkMonitor } from './network';
import { createExpoOAuthBrowser } from './oauthBrowser';
import { createExpoKeyValueStore, createExpoSecureStore } from './storage';
import { createExpoVideoPlayback } from './videoPlayback';

export function createExpoPlatform(): Platform {
    return {
        clock: systemClock,
        fetch: expoFetch,
        device: createExpoDeviceInfo(),
        network: createExpoNetworkMonitor(),
        lifecycle: createExpoLifecycle(),
        keyValueStore: createExpoKeyValueStore(),
        secureStore: createExpoSecureStore(),
        files: createExpoFileSystem(),
        fileSharing: createExpoFileSharing(),
        mediaLibrary: createExpoMediaLibrary(),
        oauthBrowser: createExpoOAuthBrowser(),
        videoPlayback: createExpoVideoPlayback(),
        frameExtractor: createExpoFrameExtractor(),
    };
}
