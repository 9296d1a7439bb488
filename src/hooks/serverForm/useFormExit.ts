import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFeedback } from '@/hooks/useFeedback';

/**
 * Asks before any way back discards typed text. Returns a function that turns the question off and
 * then calls `navigate`.
 */
export function useFormExit(hasTypedText: boolean): (navigate: () => void) => void {
    const { t } = useTranslation();
    const { askChoice } = useFeedback();
    const navigation = useNavigation();
    const [exit, setExit] = useState<{ navigate: () => void } | null>(null);

    usePreventRemove(hasTypedText && exit === null, async ({ data }) => {
        const isDiscarded = await askChoice({
            title: t('serverForm.discard.title'),
            message: t('serverForm.discard.message'),
            actions: [
                { label: t('serverForm.discard.confirm'), choice: true, isDestructive: true },
            ],
            dismissLabel: t('serverForm.discard.cancel'),
        });
        if (isDiscarded) navigation.dispatch(data.action);
    });

    useEffect(() => exit?.navigate(), [exit]);

    return (navigate) => setExit({ navigate });
}
