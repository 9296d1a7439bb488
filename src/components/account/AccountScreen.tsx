import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/ui/EmptyState';
import { StackHeader } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { useSessionState } from '@/hooks/account/useSyncState';
import { AccountDetails } from './AccountDetails';
import { SignInIntro } from './SignInIntro';

export function AccountScreen(): ReactElement {
    const { t } = useTranslation();
    const sessionState = useSessionState();
    return (
        <Screen
            hasBottomInset
            background={sessionState === 'signedIn' ? 'groupedBackground' : 'background'}>
            <StackHeader title={t('account.title')} />
            {sessionState === 'signedIn' && <AccountDetails />}
            {sessionState === 'signedOut' && <SignInIntro />}
            {sessionState === 'unavailable' && (
                <EmptyState
                    illustration="cloud-offline-outline"
                    title={t('account.unavailable.title')}
                    message={t('account.unavailable.message')}
                />
            )}
        </Screen>
    );
}
