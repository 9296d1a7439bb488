import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ReconnectBanner } from '@/components/sources/ReconnectBanner';
import { Banner } from '@/components/ui/Banner';
import type { DirectoryListingState } from '@/hooks/browser/useDirectoryListing';
import { useReconnectAccount } from '@/hooks/sources/useReconnectAccount';
import { useSourceErrorMessage } from '@/hooks/sources/useSourceErrorMessage';
import { useFormat } from '@/hooks/useFormat';
import { useNow } from '@/hooks/useNow';
import { isListingStale } from '@/services/directories/directoryEntries';
import type { SourceAccount } from '@/types/source';
import { LimitedAccessBanner } from './LimitedAccessBanner';

interface BrowserBannerProps {
    account: SourceAccount;
    state: DirectoryListingState;
}

/** Says why the entries on screen may differ from the source's. */
export function BrowserBanner({ account, state }: BrowserBannerProps): ReactElement | null {
    const { t } = useTranslation();
    const { formatAge } = useFormat();
    const getErrorMessage = useSourceErrorMessage();
    const reconnectAccount = useReconnectAccount();
    const nowMs = useNow();
    const { listing, availability, error, isLoading } = state;
    const age = listing && formatAge(nowMs - Date.parse(listing.fetchedAt));
    const isStale = listing !== null && isListingStale(listing, nowMs);
    const onRefresh = (): void => void state.refresh();

    if (availability === 'needsReauth') return <ReconnectBanner account={account} />;
    if (availability === 'needsConnection') {
        return (
            <Banner
                tone="warning"
                message={t('sourceErrors.notConnected', { source: account.label })}
                action={{ label: t('common.connect'), onPress: () => reconnectAccount(account.id) }}
            />
        );
    }
    if (availability === 'offline' && listing) {
        const message = t(`browser.offline.${isStale ? 'staleBanner' : 'banner'}`, { age });
        return <Banner tone="warning" icon="cloud-offline-outline" message={message} />;
    }
    if (error) {
        const reason = getErrorMessage(error, account.label);
        return (
            <Banner
                tone="warning"
                message={t(`browser.failed.${listing ? 'banner' : 'partialBanner'}`, {
                    reason,
                    age,
                })}
                action={{ label: t('common.retry'), onPress: onRefresh }}
            />
        );
    }
    if (account.provider === 'local') return <LimitedAccessBanner onChange={onRefresh} />;
    if (!isStale) return null;
    return (
        <Banner
            tone="warning"
            icon="time-outline"
            message={t('browser.staleBanner', { age })}
            action={isLoading ? undefined : { label: t('browser.refresh'), onPress: onRefresh }}
        />
    );
}
