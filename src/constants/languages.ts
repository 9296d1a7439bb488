export const LANGUAGE_CODES = ['en', 'tr', 'fr', 'de', 'es', 'pt', 'zh', 'ja', 'hi', 'ar'] as const;

export type LanguageCode = (typeof LANGUAGE_CODES)[number];

/** Each language's name in that language, so a reader finds it under any current language. */
export const LANGUAGE_NAMES: Record<LanguageCode, string> = {
    en: 'English',
    tr: 'Türkçe',
    fr: 'Français',
    de: 'Deutsch',
    es: 'Español',
    pt: 'Português',
    zh: '简体中文',
    ja: '日本語',
    hi: 'हिन्दी',
    ar: 'العربية',
};
