import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AddButton } from '@/components/ui/AddButton';
import { EmptyState } from '@/components/ui/EmptyState';
import { PageHeader } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { useOpenDirectory } from '@/hooks/browser/useOpenDirectory';
import { useAutomaticRetest } from '@/hooks/sources/useAccountRetest';
import { useConnectSource } from '@/hooks/sources/useConnectSource';
import { useAccounts } from '@/hooks/useAccounts';
import type { ProviderId } from '@/types/source';
import { ProviderPicker } from './ProviderPicker';
import { SourceList } from './SourceList';

interface SourcesScreenProps {
    isPickerVisible: boolean;
    onPickerVisibilityChange: (isVisible: boolean) => void;
}

export function SourcesScreen({
    isPickerVisible,
    onPickerVisibilityChange,
}: SourcesScreenProps): ReactElement {
    const { t } = useTranslation();
    const accounts = useAccounts();
    const openDirectory = useOpenDirectory();
    const { connectSource, isConfigured, isConnecting } = useConnectSource();
    useAutomaticRetest();

    const addButtonProps = {
        isLoading: isConnecting,
        onPress: () => onPickerVisibilityChange(true),
    };

    async function addSource(provider: ProviderId): Promise<void> {
        const accountId = await connectSource(provider);
        if (accountId !== null) openDirectory({ accountId, breadcrumbs: [] });
    }

    return (
        <Screen>
            <PageHeader title={t('common.tabs.sources')}>
                <AddButton
                    {...addButtonProps}
                    label={t('sources.headerAction')}
                    aria-label={t('sources.add')}
                />
            </PageHeader>
            {accounts.length > 0 ? (
                <SourceList accounts={accounts} />
            ) : (
                <EmptyState
                    illustration="cloud-outline"
                    title={t('sources.empty.title')}
                    message={t('sources.empty.message')}
                    action={{ ...addButtonProps, label: t('sources.empty.action') }}
                />
            )}
            <ProviderPicker
                isVisible={isPickerVisible}
                isConfigured={isConfigured}
                onSelect={(provider) => void addSource(provider)}
                onClose={() => onPickerVisibilityChange(false)}
            />
        </Screen>
    );
}
