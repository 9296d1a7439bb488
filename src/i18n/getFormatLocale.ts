import type { LanguageCode } from '@/constants/languages';

/**
 * Returns the locale for `Intl` formats. The default digits of plain `ar` vary by OS version, and
 * timecodes and sign-in codes always have Latin digits, so Arabic names a region and a numbering
 * system that both select those.
 */
export function getFormatLocale(language: LanguageCode): string {
    return language === 'ar' ? 'ar-AE-u-nu-latn' : language;
}
