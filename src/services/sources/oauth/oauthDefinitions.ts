import { DROPBOX } from '@/services/sources/dropbox/dropboxDefinition';
import { GOOGLE_DRIVE } from '@/services/sources/gdrive/googleDriveDefinition';
import { ONEDRIVE } from '@/services/sources/onedrive/oneDriveDefinition';
import { YANDEX_DISK } from '@/services/sources/yandex/yandexDiskDefinition';
import type { OAuthProviderId } from '@/types/source';

import type { OAuthDefinition } from './OAuthDefinition';

export const OAUTH_DEFINITIONS: Record<OAuthProviderId, OAuthDefinition> = {
    gdrive: GOOGLE_DRIVE,
    onedrive: ONEDRIVE,
    dropbox: DROPBOX,
    yandex: YANDEX_DISK,
};
