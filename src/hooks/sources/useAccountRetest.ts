import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useFeedback } from '@/hooks/useFeedback';
import { useServices } from '@/hooks/useServices';
import { retestAccounts } from '@/services/accounts/retestAccounts';
import type { SourceAccount } from '@/types/source';
import { useSourceErrorMessage } from './useSourceErrorMessage';

/** Retests failed accounts on focus, and then on each network change or return to the app. */
export function useAutomaticRetest(): void {
    const { stores, sources, platform } = useServices();
    const isFocused = useIsFocused();
    useEffect(() => {
        if (!isFocused) return;
        const startRetest = (): void => void retestAccounts({ stores, sources }, 'unreachable');
        startRetest();
        const unsubscribers = [
            stores.network.subscribe(startRetest),
            platform.lifecycle.subscribe((isForeground) => isForeground && startRetest()),
        ];
        return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
    }, [isFocused, platform, sources, stores]);
}

/** Tests one account at the user's request, and reports the outcome in a toast. */
export function useTestConnection(): (account: SourceAccount) => Promise<void> {
    const { sources } = useServices();
    const { showToast } = useFeedback();
    const getErrorMessage = useSourceErrorMessage();
    const { t } = useTranslation();
    return async ({ id, label }) => {
        sources.trustCurrentNetwork(id);
        showToast({ message: t('sources.menu.testing', { source: label }) });
        try {
            await sources.callProvider(id, (provider) => provider.testConnection());
            showToast({
                message: t('sources.menu.testPassed', { source: label }),
                tone: 'success',
            });
        } catch (error) {
            showToast({ message: getErrorMessage(error, label), tone: 'danger' });
        }
    };
}
