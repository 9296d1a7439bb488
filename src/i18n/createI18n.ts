// Hermes has no Intl.PluralRules, and without it i18next silently picks wrong plural forms.
import 'intl-pluralrules';
import { createInstance, type i18n } from 'i18next';
import type { LanguageCode } from '@/constants/languages';
import { resources } from './resources';

declare module 'i18next' {
    interface CustomTypeOptions {
        resources: (typeof resources)['en'];
    }
}

export function createI18n(language: LanguageCode): i18n {
    const instance = createInstance();
    void instance.init({
        resources,
        lng: language,
        fallbackLng: 'en',
        initAsync: false,
        // React Native renders text, not HTML.
        interpolation: { escapeValue: false },
    });
    return instance;
}
