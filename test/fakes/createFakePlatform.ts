import type { Platform } from '@/platform';
import type { DeviceInfo } from '@/platform/device';
import type { Fetch } from '@/platform/fetch';
import { FakeLifecycle, FakeNetwork } from './device';
import { FakeClock } from './FakeClock';
import { FakeFileSystem } from './files';
import { createFakeFileSharing } from './fileSharing';
import { FakeFrameExtractor } from './frameExtractor';
import { createFakeMediaLibrary } from './mediaLibrary';
import { createFakeOAuthBrowser } from './oauthBrowser';
import { FakeKeyValueStore, FakeSecureStore } from './storage';
import { createFakeVideoPlayback } from './videoPlayback';

/** Node's fetch, refusing any host but loopback. */
export const loopbackFetch: Fetch = async (url, options) => {
    const { hostname } = new URL(url);
    if (hostname !== '127.0.0.1' && hostname !== 'localhost') {
        throw new Error(`Tests reach only loopback: hostname=${hostname}`);
    }
    return fetch(url, options);
};

/** One phone. Passing the same platform to `createServices` again simulates a relaunch. */
export function createFakePlatform() {
    const device: DeviceInfo = {
        os: 'android',
        getLanguageTags: () => ['en-US'],
        openSettings: async () => undefined,
    };
    return {
        clock: new FakeClock(),
        fetch: loopbackFetch,
        device,
        network: new FakeNetwork(),
        lifecycle: new FakeLifecycle(),
        keyValueStore: new FakeKeyValueStore(),
        secureStore: new FakeSecureStore(),
        files: new FakeFileSystem(),
        fileSharing: createFakeFileSharing(),
        mediaLibrary: createFakeMediaLibrary(),
        oauthBrowser: createFakeOAuthBrowser(),
        videoPlayback: createFakeVideoPlayback(),
        frameExtractor: new FakeFrameExtractor(),
    } satisfies Platform;
}

export type FakePlatform = ReturnType<typeof createFakePlatform>;
