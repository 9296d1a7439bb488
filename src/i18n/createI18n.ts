// Hermes has no Intl.PluralRules, and without it i18next silently picks wrong plural forms.
import 'intl-pluralrules';
import { createInstance, type i18n } from 'i18next';
import type { LanguageCode } from '@/constants/languages';
import { getLayoutDirection } from '@/utils/languages';
import { isolateText } from '@/utils/text';
import { getFormatLocale } from './getFormatLocale';
import { loadTranslations, type Translations } from './loadTranslations';

declare module 'i18next' {
    interface CustomTypeOptions {
        resources: { translation: Translations };
    }
}

/** Returns an instance that holds only `language`; locales.test.ts ensures that no key is absent. */
export function createI18n(language: LanguageCode): i18n {
    const instance = createInstance();
    void instance.init({
        resources: { [language]: { translation: loadTranslations(language) } },
        lng: language,
        fallbackLng: false,
        initAsync: false,
        // React Native renders text, not HTML, so the escape hook is free to isolate values.
        interpolation: { escapeValue: getLayoutDirection(language) === 'rtl', escape: isolateText },
    });
    const numberFormat = new Intl.NumberFormat(getFormatLocale(language));
    instance.services.formatter?.add('number', (value) => numberFormat.format(value));
    return instance;
}
