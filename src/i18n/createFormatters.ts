import type { TFunction } from 'i18next';
import type { LanguageCode } from '@/constants/languages';
import { getFormatLocale } from './getFormatLocale';

const SIZE_UNITS = ['bytes', 'kilobytes', 'megabytes', 'gigabytes', 'terabytes'] as const;
const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;
const DAY_MS = 24 * HOUR_MS;

export interface Formatters {
    /** 1,234.5 */
    formatNumber(value: number): string;
    /** 2.1 GB, in the decimal units that the phone's own settings use. */
    formatSize(sizeBytes: number): string;
    /** Aug 14, 2026 */
    formatDate(timestamp: string): string;
    /** 4 h 12 min */
    formatDuration(durationMs: number): string;
    /** 2 hours ago */
    formatAge(ageMs: number): string;
}

/** Units and relative times are translations, because Hermes lacks those Intl formats. */
export function createFormatters(language: LanguageCode, t: TFunction): Formatters {
    const locale = getFormatLocale(language);
    const numberFormat = new Intl.NumberFormat(locale, { maximumFractionDigits: 2 });
    const dateFormat = new Intl.DateTimeFormat(locale, {
        day: 'numeric',
        month: 'short',
        year: 'numeric',
    });
    const formatNumber = (value: number): string => numberFormat.format(value);

    return {
        formatNumber,
        formatSize(sizeBytes) {
            let value = sizeBytes;
            let unitIndex = 0;
            while (Math.round(value) >= 1000 && unitIndex < SIZE_UNITS.length - 1) {
                value /= 1000;
                unitIndex += 1;
            }
            const roundedValue = Number(value.toFixed(value < 10 ? 1 : 0));
            return t(`format.${SIZE_UNITS[unitIndex] ?? 'bytes'}`, {
                value: formatNumber(roundedValue),
            });
        },
        formatDate: (timestamp) => dateFormat.format(new Date(timestamp)),
        formatDuration(durationMs) {
            const secondCount = Math.round(durationMs / 1000);
            if (secondCount < 60)
                return t('format.seconds', { seconds: formatNumber(secondCount) });
            const minuteCount = Math.round(durationMs / MINUTE_MS);
            const hours = formatNumber(Math.floor(minuteCount / 60));
            const minutes = formatNumber(minuteCount % 60);
            if (minuteCount < 60) return t('format.minutes', { minutes });
            if (minuteCount % 60 === 0) return t('format.hours', { hours });
            return t('format.hoursAndMinutes', { hours, minutes });
        },
        formatAge(ageMs) {
            if (ageMs < MINUTE_MS) return t('format.justNow');
            if (ageMs < HOUR_MS)
                return t('format.minutesAgo', { count: Math.floor(ageMs / MINUTE_MS) });
            if (ageMs < DAY_MS) return t('format.hoursAgo', { count: Math.floor(ageMs / HOUR_MS) });
            return t('format.daysAgo', { count: Math.floor(ageMs / DAY_MS) });
        },
    };
}
