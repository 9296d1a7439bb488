import { compact } from 'es-toolkit';
import { useNavigation } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionSheet } from '@/components/ui/ActionSheet';
import { NameSheet } from '@/components/ui/NameSheet';
import { useOpenDirectory } from '@/hooks/browser/useOpenDirectory';
import { useTestConnection } from '@/hooks/sources/useAccountRetest';
import { useReconnectAccount } from '@/hooks/sources/useReconnectAccount';
import { useRemoveAccount } from '@/hooks/sources/useRemoveAccount';
import { useServices } from '@/hooks/useServices';
import type { SourceAccount } from '@/types/source';
import { SourceRow } from './SourceRow';

/** One account's row, with its menu and its rename sheet. */
export function SourceItem({ account }: { account: SourceAccount }): ReactElement {
    const { t } = useTranslation();
    const { sources } = useServices();
    const navigation = useNavigation();
    const openDirectory = useOpenDirectory();
    const reconnectAccount = useReconnectAccount();
    const removeAccount = useRemoveAccount();
    const testConnection = useTestConnection();
    const [openSheet, setOpenSheet] = useState<'menu' | 'rename' | null>(null);

    const { id, provider, label, status } = account;
    const isRemote = provider !== 'local';
    const isConnected = status !== 'disconnected';
    const hasForm = provider === 'webdav' || provider === 's3';
    const reconnectLabel = t(hasForm ? 'sources.menu.editConnection' : 'sources.menu.signInAgain');

    const closeSheet = (): void => setOpenSheet(null);
    const startReconnection = (): void => reconnectAccount(id);
    const openRoot = (): void => {
        // The second tap of a double tap arrives while the screen slides out.
        if (navigation.isFocused()) openDirectory({ accountId: id, breadcrumbs: [] });
    };
    const rename = { label: t('common.rename'), onPress: () => setOpenSheet('rename') };
    const edit = { label: t('sources.menu.edit'), onPress: startReconnection };
    const remove = {
        label: t('common.remove'),
        isDestructive: true,
        onPress: () => void removeAccount(account),
    };

    return (
        <>
            <SourceRow
                account={account}
                swipeActions={compact([
                    { ...rename, icon: 'create-outline' },
                    hasForm && isConnected && { ...edit, icon: 'options-outline' },
                    { ...remove, icon: 'trash-outline' },
                ])}
                onPress={isConnected ? openRoot : startReconnection}
                onOpenMenu={() => setOpenSheet('menu')}
            />
            <ActionSheet
                isVisible={openSheet === 'menu'}
                title={label}
                subtitle={t(`common.providers.${provider}`)}
                onClose={closeSheet}
                actions={[
                    { ...rename, leading: 'create-outline' },
                    isRemote && {
                        label: isConnected ? reconnectLabel : t('common.connect'),
                        leading: hasForm ? 'options-outline' : 'log-in-outline',
                        onPress: startReconnection,
                    },
                    isRemote &&
                        isConnected && {
                            label: t('sources.menu.testConnection'),
                            leading: 'pulse-outline',
                            onPress: () => void testConnection(account),
                        },
                    { ...remove, leading: 'trash-outline' },
                ]}
            />
            <NameSheet
                isVisible={openSheet === 'rename'}
                title={t('sources.rename.title')}
                fieldLabel={t('common.name')}
                submitLabel={t('common.save')}
                initialName={label}
                onSubmit={(newLabel) => sources.renameAccount(id, newLabel)}
                onClose={closeSheet}
            />
        </>
    );
}
