import type { ReactElement } from 'react';
import { Icon, type IconProps } from '@/components/ui/Icon';
import type { SyncStatus } from '@/hooks/account/useSyncSummary';

const STATUS_ICONS: Record<SyncStatus, IconProps> = {
    synced: { name: 'checkmark-circle', color: 'success' },
    syncing: { name: 'sync-circle', color: 'textSecondary' },
    pending: { name: 'time', color: 'textSecondary' },
    offline: { name: 'cloud-offline', color: 'textSecondary' },
    backupDeleted: { name: 'pause-circle', color: 'warning' },
    incomplete: { name: 'alert-circle', color: 'warning' },
    failed: { name: 'alert-circle', color: 'danger' },
};

export function SyncStatusIcon({
    status,
    size,
}: {
    status: SyncStatus;
    size: number;
}): ReactElement {
    return <Icon {...STATUS_ICONS[status]} size={size} />;
}
