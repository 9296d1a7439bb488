import { createContext, use } from 'react';
import { useTranslation } from 'react-i18next';
import { createFeedbackStore, type Dialog, type Toast } from '@/stores/feedbackStore';

export const FeedbackContext = createContext(createFeedbackStore());

interface Confirmation {
    title: string;
    message?: string;
    confirmLabel: string;
    isDestructive?: boolean;
}

export interface Feedback {
    showToast(toast: Toast): void;
    dismissToast(): void;
    /** Resolves with the chosen action's `choice`, or null when the dialog is dismissed. */
    askChoice<const Choice>(
        dialog: Omit<Dialog<Choice>, 'dismissLabel'> & { dismissLabel?: string },
    ): Promise<Choice | null>;
    askConfirmation(confirmation: Confirmation): Promise<boolean>;
    showAlert(alert: { title: string; message?: string }): Promise<void>;
}

export function useFeedback(): Feedback {
    const store = use(FeedbackContext);
    const { t } = useTranslation();

    const askChoice: Feedback['askChoice'] = (dialog) =>
        new Promise((resolve) => {
            store.getState().dialog?.resolve(null);
            store.setState({
                dialog: {
                    dismissLabel: t('common.cancel'),
                    ...dialog,
                    resolve: resolve as (choice: unknown) => void,
                },
            });
        });

    return {
        showToast: (toast) => store.setState({ toast }),
        dismissToast: () => store.setState({ toast: null }),
        askChoice,
        async askConfirmation({ confirmLabel, isDestructive, ...text }) {
            const actions = [{ label: confirmLabel, choice: true, isDestructive }];
            return (await askChoice({ ...text, actions })) === true;
        },
        async showAlert(alert) {
            await askChoice({ ...alert, actions: [], dismissLabel: t('common.ok') });
        },
    };
}
