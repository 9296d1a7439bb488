import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { ScanCard } from '@/components/directory-browser/ScanCard';
import { Banner } from '@/components/ui/Banner';
import { Icon } from '@/components/ui/Icon';
import { PullToRefresh } from '@/components/ui/PullToRefresh';
import { Text } from '@/components/ui/Text';
import { useIsOffline } from '@/hooks/useNetwork';
import { useServices } from '@/hooks/useServices';
import { useTheme } from '@/hooks/useTheme';
import { retestAccounts } from '@/services/accounts/retestAccounts';
import type { SourceAccount } from '@/types/source';
import { ReconnectBanner } from './ReconnectBanner';
import { SourceItem } from './SourceItem';

export function SourceList({ accounts }: { accounts: SourceAccount[] }): ReactElement {
    const { tw } = useTheme();
    const { t } = useTranslation();
    const services = useServices();
    const isOffline = useIsOffline();
    const hasRemoteAccount = accounts.some(({ provider }) => provider !== 'local');
    return (
        <>
            <ScrollView
                contentContainerStyle={tw`pb-6`}
                refreshControl={
                    <PullToRefresh onRefresh={() => retestAccounts(services, 'all')} />
                }>
                <View style={tw`gap-2 px-4 py-1`}>
                    {isOffline && hasRemoteAccount && (
                        <Banner
                            tone="warning"
                            icon="cloud-offline-outline"
                            message={t('sources.offlineBanner')}
                        />
                    )}
                    {accounts
                        .filter(({ status }) => status === 'reauth')
                        .map((account) => (
                            <ReconnectBanner key={account.id} account={account} />
                        ))}
                </View>
                {accounts.map((account) => (
                    <SourceItem key={account.id} account={account} />
                ))}
                <View style={tw`flex-row items-center justify-center gap-1.5 px-6 pt-5`}>
                    <Icon name="lock-closed" size={13} color="textSecondary" />
                    <Text variant="metadata" color="textSecondary" style={tw`shrink`}>
                        {t('sources.privacyNote')}
                    </Text>
                </View>
            </ScrollView>
            <ScanCard />
        </>
    );
}
