import type { OAuthConfig } from '@/types/oauth';

import { startDropboxServer, type DropboxSettings } from '../dropbox/startDropboxServer';
import { startGoogleDriveServer, type GoogleDriveSettings } from '../gdrive/startGoogleDriveServer';
import { startOneDriveServer, type OneDriveSettings } from '../onedrive/startOneDriveServer';
import { startYandexDiskServer, type YandexDiskSettings } from '../yandex/startYandexDiskServer';
import type { StandIn, StandInOptions } from './startStandIn';

export interface OAuthServers {
    /** Points the app at these servers. */
    oauthConfig: OAuthConfig;
    gdrive: StandIn<GoogleDriveSettings>;
    onedrive: StandIn<OneDriveSettings>;
    dropbox: StandIn<DropboxSettings>;
    yandex: StandIn<YandexDiskSettings>;
    close(): Promise<void>;
}

/** Starts the four OAuth stand-ins on free ports. All serve `files`. */
export async function startOAuthServers(options: StandInOptions): Promise<OAuthServers> {
    const servers = await Promise.all([
        startGoogleDriveServer(options),
        startOneDriveServer(options),
        startDropboxServer(options),
        startYandexDiskServer(options),
    ]);
    const [gdrive, onedrive, dropbox, yandex] = servers;
    return {
        oauthConfig: {
            gdrive: gdrive.config,
            onedrive: onedrive.config,
            dropbox: dropbox.config,
            yandex: yandex.config,
        },
        gdrive,
        onedrive,
        dropbox,
        yandex,
        close: async () => void (await Promise.all(servers.map((server) => server.close()))),
    };
}
