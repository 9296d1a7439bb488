import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useSyncActivity } from '@/hooks/account/useSyncState';
import { useSyncSummary } from '@/hooks/account/useSyncSummary';
import { useIsOffline } from '@/hooks/useNetwork';
import { useTheme } from '@/hooks/useTheme';
import { SyncStatusIcon } from './SyncStatusIcon';

export function SyncPanel({ onSyncNow }: { onSyncNow: () => void }): ReactElement {
    const { t } = useTranslation();
    const { tw } = useTheme();
    const { status, statusLabel, details } = useSyncSummary();
    const refusedCount = useSyncActivity('refusedCount');
    const hasUnreadableRecords = useSyncActivity('hasUnreadableRecords');
    const isOffline = useIsOffline();
    const hasExplanation =
        status === 'offline' || status === 'failed' || status === 'backupDeleted';
    return (
        <View style={tw`mx-4 gap-3 rounded-xl bg-surface p-4`}>
            <View accessible style={tw`min-h-11 flex-row items-center gap-3`}>
                <SyncStatusIcon status={status} size={32} />
                <View style={tw`flex-1`}>
                    <Text weight="semibold">{statusLabel}</Text>
                    {details !== '' && (
                        <Text variant="secondary" color="textSecondary">
                            {details}
                        </Text>
                    )}
                </View>
            </View>
            {hasExplanation && (
                <Text role="alert" aria-live="polite" variant="secondary">
                    {t(`account.notices.${status}`)}
                </Text>
            )}
            {refusedCount > 0 && (
                <Banner
                    tone="warning"
                    message={t('account.notices.refused', { count: refusedCount })}
                />
            )}
            {hasUnreadableRecords && (
                <Banner tone="warning" message={t('account.notices.unreadable')} />
            )}
            <Button
                variant="inverse"
                icon="sync"
                label={t('account.syncNow')}
                isLoading={status === 'syncing'}
                disabled={isOffline}
                onPress={onSyncNow}
            />
        </View>
    );
}
