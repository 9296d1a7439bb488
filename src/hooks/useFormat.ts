import { memoize } from 'es-toolkit';
import type { LanguageCode } from '@/constants/languages';
import { createFormatters, type Formatters } from '@/i18n/createFormatters';
import { createI18n } from '@/i18n/createI18n';
import { useLanguage } from './useLanguage';

/** Constructing an Intl format is slow on Hermes, so every row shares one set per language. */
const getFormatters = memoize((language: LanguageCode) =>
    createFormatters(language, createI18n(language).t),
);

export function useFormat(): Formatters {
    return getFormatters(useLanguage());
}
