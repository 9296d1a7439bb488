import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { DirectoryBrowser } from '@/components/directory-browser/DirectoryBrowser';
import { RemovedSourceNotice } from '@/components/directory-browser/RemovedSourceNotice';
import { Screen } from '@/components/ui/Screen';
import { parseRouteParams, type DirectoryRouteParams } from '@/hooks/browser/directoryRoute';
import { useAccount } from '@/hooks/useAccounts';

export default function DirectoryBrowserRoute(): ReactElement {
    const { accountId = '', target } = useLocalSearchParams<DirectoryRouteParams>();
    const account = useAccount(accountId);
    const route = parseRouteParams({ accountId, target });
    return (
        <Screen>
            {account ? (
                <DirectoryBrowser key={`${accountId}/${target}`} account={account} {...route} />
            ) : (
                <RemovedSourceNotice />
            )}
        </Screen>
    );
}
