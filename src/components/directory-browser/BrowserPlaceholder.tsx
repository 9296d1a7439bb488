import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/ui/EmptyState';
import { SkeletonRows } from '@/components/ui/SkeletonRows';
import type { DirectoryListingState } from '@/hooks/browser/useDirectoryListing';
import { useReconnectAccount } from '@/hooks/sources/useReconnectAccount';
import { useSourceErrorMessage } from '@/hooks/sources/useSourceErrorMessage';
import type { SourceAccount } from '@/types/source';

interface BrowserPlaceholderProps {
    account: SourceAccount;
    state: DirectoryListingState;
}

/** Fills the screen while there is no row to show. */
export function BrowserPlaceholder({ account, state }: BrowserPlaceholderProps): ReactElement {
    const { t } = useTranslation();
    const getErrorMessage = useSourceErrorMessage();
    const reconnectAccount = useReconnectAccount();
    const { listing, availability, error, isLoading, isNetworkTrusted } = state;
    const source = account.label;
    const onRefresh = (): void => void state.refresh();
    const onReconnect = (): void => reconnectAccount(account.id);

    if (listing) {
        return (
            <EmptyState
                illustration="folder-open-outline"
                title={t('browser.empty.title')}
                message={t('browser.empty.message')}
                action={{
                    label: t('browser.refresh'),
                    variant: 'fill',
                    isLoading,
                    onPress: onRefresh,
                }}
            />
        );
    }
    if (isLoading) return <SkeletonRows />;
    switch (availability) {
        case 'offline':
            return (
                <EmptyState
                    illustration="cloud-offline-outline"
                    title={t('browser.offline.title')}
                    message={t('browser.offline.message')}
                />
            );
        case 'onAnotherDevice':
            return (
                <EmptyState
                    illustration="phone-portrait-outline"
                    title={t('sources.status.onAnotherDevice')}
                    message={t('sources.otherDeviceMessage')}
                />
            );
        case 'needsConnection':
            return (
                <EmptyState
                    illustration="key-outline"
                    title={t('browser.connectTitle')}
                    message={t('sourceErrors.notConnected', { source })}
                    action={{ label: t('common.connect'), onPress: onReconnect }}
                />
            );
        case 'needsReauth':
            return account.provider === 'local' ? (
                <EmptyState
                    illustration="lock-closed-outline"
                    title={t('sources.permission.title')}
                    message={t('sources.permission.message')}
                    action={{ label: t('sources.permission.allow'), onPress: onReconnect }}
                />
            ) : (
                <EmptyState
                    illustration="key-outline"
                    title={t('browser.failed.title')}
                    message={
                        error
                            ? getErrorMessage(error, source)
                            : t('sourceErrors.unauthorized', { source })
                    }
                    action={{ label: t('common.reconnect'), onPress: onReconnect }}
                />
            );
    }
    if (!error && isNetworkTrusted) return <SkeletonRows />;
    return (
        <EmptyState
            illustration="alert-circle-outline"
            title={t('browser.failed.title')}
            message={error ? getErrorMessage(error, source) : t('browser.networkChanged')}
            action={{ label: t('common.retry'), variant: 'inverse', onPress: onRefresh }}
        />
    );
}
