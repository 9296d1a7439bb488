import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useFormat } from '@/hooks/useFormat';
import { useIsOffline } from '@/hooks/useNetwork';
import { useNow } from '@/hooks/useNow';
import { useServices } from '@/hooks/useServices';
import type { SyncActivity } from '@/stores/syncActivityStore';
import { joinDetails } from '@/utils/text';
import { useSyncActivity, useSyncMeta } from './useSyncState';

export type SyncStatus =
    'backupDeleted' | 'offline' | 'syncing' | 'failed' | 'pending' | 'incomplete' | 'synced';

export interface SyncSummary {
    status: SyncStatus;
    statusLabel: string;
    /** Such as `2 minutes ago`. Null before the first sync. */
    lastSyncAge: string | null;
    /** Null when no change is pending. */
    pendingLabel: string | null;
    /** The pending count and the last sync time. Empty when there is neither. */
    details: string;
}

function getActivityStatus(activity: SyncActivity): SyncStatus {
    if (activity.isSyncing) return 'syncing';
    if (activity.hasFailed) return 'failed';
    if (activity.pendingCount > 0) return 'pending';
    return activity.refusedCount > 0 || activity.hasUnreadableRecords ? 'incomplete' : 'synced';
}

function useSyncStatus(): SyncStatus {
    const activityStatus = useStore(useServices().sync.activity, getActivityStatus);
    const isBackupDeleted = useSyncMeta('isBackupDeleted');
    const hasSynced = useSyncMeta('lastSyncedAt') !== null;
    const isOffline = useIsOffline();
    if (isBackupDeleted) return 'backupDeleted';
    if (isOffline) return 'offline';
    return activityStatus === 'synced' && !hasSynced ? 'pending' : activityStatus;
}

/** Describes the sync of a signed-in device. */
export function useSyncSummary(): SyncSummary {
    const { t } = useTranslation();
    const { formatAge } = useFormat();
    const nowMs = useNow();
    const status = useSyncStatus();
    const pendingCount = useSyncActivity('pendingCount');
    const lastSyncedAt = useSyncMeta('lastSyncedAt');
    const age = lastSyncedAt === null ? null : formatAge(nowMs - Date.parse(lastSyncedAt));
    const pendingLabel =
        pendingCount > 0 ? t('account.status.pendingCount', { count: pendingCount }) : null;
    return {
        status,
        statusLabel: t(`account.status.${status}`),
        lastSyncAge: age,
        pendingLabel,
        details: joinDetails(pendingLabel, age && t('account.status.lastSyncedAgo', { age })),
    };
}
