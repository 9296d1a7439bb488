import type { StoreApi } from 'zustand/vanilla';
import type { CoreServices } from '@/services/createCoreServices';
import type { SyncActivity } from '@/stores/syncActivityStore';
import type { PendingRecords } from './PendingRecords';
import type { SyncApi } from './SyncApi';

/** What the parts of the sync service share. */
export interface SyncContext extends Pick<
    CoreServices,
    'platform' | 'stores' | 'writeQueue' | 'secrets'
> {
    api: SyncApi;
    activity: StoreApi<SyncActivity>;
    pendingRecords: PendingRecords;
}
