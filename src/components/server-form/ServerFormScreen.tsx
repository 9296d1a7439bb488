import { useLocalSearchParams } from 'expo-router';
import type { ComponentType, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/ui/EmptyState';
import { navigateBack, StackHeader } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { useAccount } from '@/hooks/useAccounts';
import type { ServerConfig } from '@/types/serverConfig';
import type { SourceAccount } from '@/types/source';

interface ServerFormScreenProps {
    provider: ServerConfig['provider'];
    Form: ComponentType<{ account: SourceAccount | null }>;
}

/** Adds an account, or edits the one that the route's `accountId` names. */
export function ServerFormScreen({ provider, Form }: ServerFormScreenProps): ReactElement {
    const { t } = useTranslation();
    const { accountId = '' } = useLocalSearchParams<{ accountId?: string }>();
    const account = useAccount(accountId);
    const isAccountMissing = accountId !== '' && account?.provider !== provider;
    return (
        <Screen>
            <StackHeader title={account?.label ?? t(`common.providers.${provider}`)} />
            {isAccountMissing ? (
                <EmptyState
                    illustration="cloud-offline-outline"
                    title={t('browser.removed.title')}
                    message={t('serverForm.removed.message')}
                    action={{ label: t('common.ok'), onPress: navigateBack }}
                />
            ) : (
                <Form key={accountId} account={account} />
            )}
        </Screen>
    );
}
