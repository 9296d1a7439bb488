import { useTranslation } from 'react-i18next';
import { useFeedback } from '@/hooks/useFeedback';
import { useServices } from '@/hooks/useServices';
import { getAccount, getSourceAvailability } from '@/stores/selectors';
import { useConnectSource } from './useConnectSource';

/** Starts the provider's own flow: a sign-in sheet, a form or the media permission. */
export function useReconnectAccount(): (accountId: string) => void {
    const { stores } = useServices();
    const { connectSource } = useConnectSource();
    const { showAlert } = useFeedback();
    const { t } = useTranslation();
    return (accountId) => {
        const account = getAccount(stores, accountId);
        if (getSourceAvailability(stores, accountId) === 'onAnotherDevice') {
            void showAlert({
                title: t('sources.status.onAnotherDevice'),
                message: t('sources.otherDeviceMessage'),
            });
        } else if (account) {
            void connectSource(account.provider, accountId);
        }
    };
}
