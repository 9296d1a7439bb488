import type { Clock } from './clock';
import type { AppLifecycle, DeviceInfo, NetworkMonitor } from './device';
import type { Fetch } from './fetch';
import type { FileSystem } from './files';
import type { FileSharing } from './fileSharing';
import type { FrameExtractor } from './frameExtractor';
import type { MediaLibrary } from './mediaLibrary';
import type { OAuthBrowser } from './oauthBrowser';
import type { KeyValueStore, SecureStore } from './storage';
import type { VideoPlayback } from './videoPlayback';

/** Everything that the app needs from the device. An entry point supplies the implementations. */
export interface Platform {
    clock: Clock;
    fetch: Fetch;
    device: DeviceInfo;
    network: NetworkMonitor;
    lifecycle: AppLifecycle;
    keyValueStore: KeyValueStore;
    secureStore: SecureStore;
    files: FileSystem;
    fileSharing: FileSharing;
    mediaLibrary: MediaLibrary;
    oauthBrowser: OAuthBrowser;
    videoPlayback: VideoPlayback;
    frameExtractor: FrameExtractor;
}
