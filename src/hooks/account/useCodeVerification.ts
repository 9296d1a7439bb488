import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useFeedback } from '@/hooks/useFeedback';
import { useServices } from '@/hooks/useServices';

/** Signs in with a code, and asks what to do when the device holds another user's records. */
export function useCodeVerification(email: string): UseMutationResult<void, Error, string> {
    const { t } = useTranslation();
    const { sync } = useServices();
    const { askChoice } = useFeedback();
    return useMutation({
        async mutationFn(code: string) {
            const signIn = await sync.verifyCode(email, code);
            if (signIn === null) return;
            Keyboard.dismiss();
            const choice = await askChoice({
                title: t('account.otherUser.title'),
                message: t('account.otherUser.message', { email }),
                actions: [
                    { label: t('account.otherUser.merge'), choice: 'merge' },
                    {
                        label: t('account.otherUser.replace'),
                        choice: 'replace',
                        isDestructive: true,
                    },
                ],
            });
            if (choice !== null) return sync.completeSignIn(signIn, choice);
            router.dismissTo('/account');
            sync.cancelSignIn(signIn);
        },
    });
}
