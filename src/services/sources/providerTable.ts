import type { ConnectionConfig, ProviderId } from '@/types/source';
import { createDropboxProvider } from './dropbox/createDropboxProvider';
import { createGoogleDriveProvider } from './gdrive/createGoogleDriveProvider';
import { createLocalProvider } from './local/createLocalProvider';
import { createOneDriveProvider } from './onedrive/createOneDriveProvider';
import { createS3Provider } from './s3/createS3Provider';
import type { ProviderContext, SourceProvider } from './SourceProvider';
import { createWebDavProvider } from './webdav/createWebDavProvider';
import { createYandexDiskProvider } from './yandex/createYandexDiskProvider';

const PROVIDER_FACTORIES = {
    gdrive: createGoogleDriveProvider,
    onedrive: createOneDriveProvider,
    dropbox: createDropboxProvider,
    yandex: createYandexDiskProvider,
    webdav: createWebDavProvider,
    s3: createS3Provider,
    local: createLocalProvider,
} satisfies Record<ProviderId, (context: never) => SourceProvider>;

export type ProviderFactory = (
    context: ProviderContext<ConnectionConfig, unknown>,
) => SourceProvider;

export const createProvider: ProviderFactory = (context) => {
    // `config.provider` determines the types of the config and the credentials.
    const createForProvider = PROVIDER_FACTORIES[context.config.provider] as ProviderFactory;
    return createForProvider(context);
};
