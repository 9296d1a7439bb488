import type { LanguageCode } from '@/constants/languages';
import type english from './locales/en.json';

/** English defines the keys. Other languages differ from it only in their plural suffixes. */
export type Translations = typeof english;

/** `require` evaluates a file on first use, whereas `import` would evaluate all ten at launch. */
const LOADERS: Record<LanguageCode, () => Translations> = {
    en: () => require('./locales/en.json'),
    tr: () => require('./locales/tr.json'),
    fr: () => require('./locales/fr.json'),
    de: () => require('./locales/de.json'),
    es: () => require('./locales/es.json'),
    pt: () => require('./locales/pt.json'),
    zh: () => require('./locales/zh.json'),
    ja: () => require('./locales/ja.json'),
    hi: () => require('./locales/hi.json'),
    ar: () => require('./locales/ar.json'),
};

export function loadTranslations(language: LanguageCode): Translations {
    return LOADERS[language]();
}
