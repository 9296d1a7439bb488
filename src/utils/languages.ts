import { LANGUAGE_CODES, type LanguageCode } from '@/constants/languages';

/** Returns the first supported language among BCP 47 `languageTags`, or English. */
export function selectLanguage(languageTags: readonly string[]): LanguageCode {
    for (const tag of languageTags) {
        const primarySubtag = tag.toLowerCase().split(/[-_]/)[0];
        const language = LANGUAGE_CODES.find((code) => code === primarySubtag);
        if (language) return language;
    }
    return 'en';
}

export function getLayoutDirection(language: LanguageCode): 'ltr' | 'rtl' {
    return language === 'ar' ? 'rtl' : 'ltr';
}
