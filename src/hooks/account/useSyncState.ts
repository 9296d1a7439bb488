import { useStore } from 'zustand';
import { useServices } from '@/hooks/useServices';
import type { SyncActivity } from '@/stores/syncActivityStore';
import type { SyncMeta } from '@/stores/syncMetaStore';

export function useSyncMeta<Key extends keyof SyncMeta>(key: Key): SyncMeta[Key] {
    return useStore(useServices().stores.syncMeta, (meta) => meta[key]);
}

export function useSyncActivity<Key extends keyof SyncActivity>(key: Key): SyncActivity[Key] {
    return useStore(useServices().sync.activity, (activity) => activity[key]);
}

export function useSessionState(): 'unavailable' | 'signedOut' | 'signedIn' {
    const { sync } = useServices();
    const userId = useSyncMeta('userId');
    if (!sync.isAvailable) return 'unavailable';
    return userId === null ? 'signedOut' : 'signedIn';
}
