import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useFeedback } from '@/hooks/useFeedback';
import { useServices } from '@/hooks/useServices';
import { useSyncErrorMessage } from './useSyncErrorMessage';

export type AccountAction = 'exportBackup' | 'deleteBackup' | 'signOut' | 'deleteAccount';

export interface AccountActions {
    runningAction: AccountAction | null;
    /** Asks for a confirmation where the action needs one, and shows the outcome. */
    startAction(action: AccountAction): Promise<void>;
    syncNow(): void;
}

export function useAccountActions(): AccountActions {
    const { t } = useTranslation();
    const { sync } = useServices();
    const { askConfirmation, showToast } = useFeedback();
    const getErrorMessage = useSyncErrorMessage();
    const showError = (error: Error): void =>
        showToast({ message: getErrorMessage(error), tone: 'danger' });

    const mutation = useMutation({
        mutationFn: (action: AccountAction) => sync[action](),
        onError: showError,
        onSuccess(_result, action) {
            if (action === 'deleteBackup') showToast({ message: t('account.backup.deleted') });
            if (action === 'deleteAccount') {
                showToast({ message: t('account.deleteAccount.deleted') });
            }
        },
    });

    async function confirmAction(action: AccountAction): Promise<boolean> {
        switch (action) {
            case 'exportBackup':
                return true;
            case 'deleteBackup':
                return askConfirmation({
                    title: t('account.backup.deleteTitle'),
                    message: t('account.backup.deleteMessage'),
                    confirmLabel: t('account.backup.deleteConfirm'),
                    isDestructive: true,
                });
            case 'deleteAccount':
                return askConfirmation({
                    title: t('account.deleteAccount.title'),
                    message: t('account.deleteAccount.message'),
                    confirmLabel: t('account.deleteAccount.label'),
                    isDestructive: true,
                });
            case 'signOut': {
                const { pendingCount, refusedCount } = sync.activity.getState();
                const count = pendingCount + refusedCount;
                return askConfirmation({
                    title: t('account.signOut.title'),
                    message:
                        count > 0
                            ? t('account.signOut.pendingMessage', { count })
                            : t('account.signOut.message'),
                    confirmLabel: t('account.signOut.label'),
                });
            }
        }
    }

    return {
        runningAction: mutation.isPending ? mutation.variables : null,
        async startAction(action) {
            if (await confirmAction(action)) mutation.mutate(action);
        },
        syncNow: () => void sync.syncNow().catch(showError),
    };
}
