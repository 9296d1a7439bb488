import { LocaleProvider } from 'expo-router';
import { memoize } from 'es-toolkit';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { I18nManager } from 'react-native';
import { DirectionView } from '@/components/ui/DirectionView';
import type { LanguageCode } from '@/constants/languages';
import { createI18n } from '@/i18n/createI18n';
import { getLayoutDirection } from '@/utils/languages';

const getI18n = memoize(createI18n);

/** Applies `language` to the text and the layout direction in the same render. */
export function Localization({
    language,
    children,
}: {
    language: LanguageCode;
    children: ReactNode;
}): ReactElement {
    const direction = getLayoutDirection(language);

    useEffect(() => {
        // Native views outside this tree follow I18nManager, from the next launch on.
        I18nManager.allowRTL(direction === 'rtl');
        I18nManager.forceRTL(direction === 'rtl');
    }, [direction]);

    return (
        <I18nextProvider i18n={getI18n(language)}>
            <LocaleProvider direction={direction}>
                <DirectionView direction={direction} style={{ flex: 1 }}>
                    {children}
                </DirectionView>
            </LocaleProvider>
        </I18nextProvider>
    );
}
