import type { Platform } from '@/platform';
import { systemClock } from '@/platform/clock';
import type { NetworkState } from '@/platform/device';
import { createExpoDeviceInfo, createExpoLifecycle } from '@/platform/expo/device';
import { deviceControls } from './deviceControls';
import { proxiedFetch } from './fetch';
import { createBrowserFileSystem } from './files';
import { createBrowserFileSharing } from './fileSharing';
import { startFontScaleSimulation } from './fontScale';
import { createBrowserFrameExtractor } from './frameExtractor';
import { createBrowserMediaLibrary } from './mediaLibrary';
import { createBrowserOAuthBrowser } from './oauthBrowser';
import { createBrowserKeyValueStore, createBrowserSecureStore } from './storage';
import { createBrowserVideoPlayback } from './videoPlayback';

function getNetworkState(): NetworkState {
    const { network } = deviceControls.getState();
    return {
        isConnected: network !== 'offline',
        isCellular: network === 'cellular',
        networkId: network,
    };
}

/** The stand-ins for a phone's services in the browser preview. */
export function createBrowserPlatform(): Platform {
    startFontScaleSimulation();
    return {
        clock: systemClock,
        fetch: (url, options) =>
            getNetworkState().isConnected
                ? proxiedFetch(url, options)
                : Promise.reject(new Error('The simulated network is offline')),
        device: {
            ...createExpoDeviceInfo(),
            os: deviceControls.getState().os,
            openSettings: async () => simulateDevice({ mediaPermission: 'granted' }),
        },
        network: {
            getState: async () => getNetworkState(),
            subscribe: (listener) => deviceControls.subscribe(() => listener(getNetworkState())),
        },
        lifecycle: createExpoLifecycle(),
        keyValueStore: createBrowserKeyValueStore(),
        secureStore: createBrowserSecureStore(),
        files: createBrowserFileSystem(),
        fileSharing: createBrowserFileSharing(),
        mediaLibrary: createBrowserMediaLibrary(),
        oauthBrowser: createBrowserOAuthBrowser(),
        videoPlayback: createBrowserVideoPlayback(),
        frameExtractor: createBrowserFrameExtractor(),
    };
}
