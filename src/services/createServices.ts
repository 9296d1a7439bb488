import type { Platform } from '@/platform';
import type { AppConfig } from '@/types/appConfig';
import { AccountRemovalService } from './accounts/AccountRemovalService';
import { createCoreServices, trackNetworkState, type CoreServices } from './createCoreServices';
import { DirectoryService } from './directories/DirectoryService';
import { DownloadService } from './downloads/DownloadService';
import { LibraryService } from './library/LibraryService';
import { PlaybackController } from './playback/PlaybackController';
import { PlaylistService } from './playlists/PlaylistService';
import { ScanService } from './scan/ScanService';
import { SearchService } from './search/SearchService';
import { SettingsService } from './settings/SettingsService';
import { createProvider, type ProviderFactory } from './sources/providerTable';
import { SourceService } from './sources/SourceService';
import { SubtitleService } from './subtitles/SubtitleService';
import { SyncService } from './sync/SyncService';
import { ThumbnailService } from './thumbnails/ThumbnailService';

export interface Services extends CoreServices {
    settings: SettingsService;
    sources: SourceService;
    directories: DirectoryService;
    library: LibraryService;
    playlists: PlaylistService;
    search: SearchService;
    subtitles: SubtitleService;
    downloads: DownloadService;
    scans: ScanService;
    playback: PlaybackController;
    thumbnails: ThumbnailService;
    accountRemoval: AccountRemovalService;
    sync: SyncService;
    /** Ends every timer, transfer and subscription. */
    stop(): void;
}

/** Loads storage and starts one app instance. It awaits no network request. */
export async function createServices(
    platform: Platform,
    appConfig: AppConfig,
    providerFactory: ProviderFactory = createProvider,
): Promise<Services> {
    const core = await createCoreServices(platform, appConfig);
    const stopNetworkTracking = trackNetworkState(core);
    const settings = new SettingsService(core);
    const sources = new SourceService(core, providerFactory);
    const directories = new DirectoryService({ ...core, sources });
    const library = new LibraryService(core);
    const search = new SearchService({ ...core, library, directories });
    const subtitles = new SubtitleService({ ...core, sources, directories });
    const downloads = new DownloadService({ ...core, sources, subtitles });
    const scans = new ScanService({ ...core, sources, directories, library, downloads });
    const playback = new PlaybackController({ ...core, sources, downloads });
    const thumbnails = new ThumbnailService({ ...core, sources, downloads, playback });
    const playlists = new PlaylistService({ ...core, thumbnails });
    const features = { sources, directories, library, downloads, scans, playback, thumbnails };
    const accountRemoval = new AccountRemovalService({ ...core, ...features });
    const sync = new SyncService({ ...core, accountRemoval });

    const startOrder = [downloads, playback, thumbnails, accountRemoval, sync];
    function stop(): void {
        for (const service of [scans, ...startOrder, core.writeQueue]) service.stop();
        stopNetworkTracking();
    }

    try {
        await sources.start();
        for (const service of startOrder) await service.start();
    } catch (error) {
        // A retry starts another instance, which writes to the same rows and files.
        stop();
        throw error;
    }

    return {
        ...core,
        ...features,
        settings,
        playlists,
        search,
        subtitles,
        accountRemoval,
        sync,
        stop,
    };
}
