import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, ScrollView, View } from 'react-native';
import { ListRow, type ListRowProps } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Text } from '@/components/ui/Text';
import { useAccountActions, type AccountAction } from '@/hooks/account/useAccountActions';
import { useSyncMeta } from '@/hooks/account/useSyncState';
import { useTheme } from '@/hooks/useTheme';
import { Avatar } from './Avatar';
import { SyncPanel } from './SyncPanel';

export function AccountDetails(): ReactElement {
    const { t } = useTranslation();
    const { tw, colors } = useTheme();
    const displayName = useSyncMeta('displayName') ?? '';
    const email = useSyncMeta('email');
    const { runningAction, startAction, syncNow } = useAccountActions();

    function getRowProps(action: AccountAction): Partial<ListRowProps> {
        const isRunning = runningAction === action;
        return {
            onPress: () => void startAction(action),
            disabled: runningAction !== null,
            'aria-busy': isRunning,
            trailing: isRunning && <ActivityIndicator aria-hidden color={colors.textSecondary} />,
        };
    }

    return (
        <ScrollView contentContainerStyle={tw`pb-6`}>
            <View style={tw`items-center px-5 pb-5 pt-1`}>
                <Avatar name={displayName} isLarge />
                <Text variant="title" isCentered numberOfLines={2} style={tw`max-w-full pt-3`}>
                    {displayName}
                </Text>
                <Text variant="secondary" color="textSecondary" isCentered style={tw`max-w-full`}>
                    {email}
                </Text>
            </View>
            <SyncPanel onSyncNow={syncNow} />
            <RowGroup title={t('account.backup.title')}>
                <ListRow
                    leading="share-outline"
                    label={t('account.backup.export')}
                    description={t('account.backup.exportDescription')}
                    {...getRowProps('exportBackup')}
                />
                <ListRow
                    leading="cloud-offline-outline"
                    label={t('account.backup.delete')}
                    isDestructive
                    {...getRowProps('deleteBackup')}
                />
            </RowGroup>
            <Text variant="metadata" color="textSecondary" style={tw`px-5 pt-2`}>
                {t('account.privacyNote')}
            </Text>
            <RowGroup>
                <ListRow
                    leading="log-out-outline"
                    label={t('account.signOut.label')}
                    {...getRowProps('signOut')}
                />
                <ListRow
                    leading="trash-outline"
                    label={t('account.deleteAccount.label')}
                    isDestructive
                    {...getRowProps('deleteAccount')}
                />
            </RowGroup>
        </ScrollView>
    );
}
