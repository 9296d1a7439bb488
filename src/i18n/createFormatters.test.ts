import { formatTimecode } from '@/utils/formatTimecode';
import { createFormatters } from './createFormatters';
import { createI18n } from './createI18n';

const english = createFormatters('en', createI18n('en').t);
const toVisibleText = (text) => text.replace(/[\u2068\u2069]/g, '').replace(/\u00a0/g, ' ');

test.each([
    [0, '0 B'],
    [999, '999 B'],
    [999_600, '1 MB'],
    [312_400_000, '312 MB'],
    [2_140_000_000, '2.1 GB'],
])('formats %d bytes as %s', (sizeBytes, expectedText) => {
    expect(toVisibleText(english.formatSize(sizeBytes))).toBe(expectedText);
});

test.each([
    [42_000, '42 s'],
    [59_700, '1 min'],
    [3_590_000, '1 h'],
    [15_120_000, '4 h 12 min'],
])('formats a duration of %d ms as %s', (durationMs, expectedText) => {
    expect(toVisibleText(english.formatDuration(durationMs))).toBe(expectedText);
});

test.each([
    [-5000, 'just now'],
    [60_000, '1 minute ago'],
    [7_200_000, '2 hours ago'],
    [259_200_000, '3 days ago'],
])('formats an age of %d ms as %s', (ageMs, expectedText) => {
    expect(english.formatAge(ageMs)).toBe(expectedText);
});

test.each([
    [0, '0:00'],
    [245_900, '4:05'],
    [3_845_000, '1:04:05'],
])('formats a position of %d ms as %s', (timeMs, expectedText) => {
    expect(formatTimecode(timeMs)).toBe(expectedText);
});

test.each([
    ['en', 'Aug 14, 2026', '2.1 GB', '1,234.5', '4 h 12 min', '2 hours ago'],
    ['tr', '14 Ağu 2026', '2,1 GB', '1.234,5', '4 sa 12 dk', '2 saat önce'],
    ['fr', '14 août 2026', '2,1 Go', '1\u202f234,5', '4 h 12 min', 'il y a 2 heures'],
    ['de', '14. Aug. 2026', '2,1 GB', '1.234,5', '4 Std. 12 Min.', 'vor 2 Stunden'],
    ['es', '14 ago 2026', '2,1 GB', '1234,5', '4 h 12 min', 'hace 2 horas'],
    ['pt', '14 de ago. de 2026', '2,1 GB', '1.234,5', '4 h 12 min', 'há 2 horas'],
    ['zh', '2026年8月14日', '2.1 GB', '1,234.5', '4 小时 12 分钟', '2 小时前'],
    ['ja', '2026年8月14日', '2.1 GB', '1,234.5', '4時間12分', '2時間前'],
    ['hi', '14 अग॰ 2026', '2.1 GB', '1,234.5', '4 घं॰ 12 मि॰', '2 घंटे पहले'],
    ['ar', '14 أغسطس 2026', '2.1 غ.ب', '1,234.5', '4 س 12 د', 'قبل ساعتين'],
] as const)(
    'formats a date, size, number, duration and age in %s',
    (language, ...expectedTexts) => {
        const formatters = createFormatters(language, createI18n(language).t);

        const texts = [
            formatters.formatDate('2026-08-14T12:00:00'),
            formatters.formatSize(2_140_000_000),
            formatters.formatNumber(1234.5),
            formatters.formatDuration(15_120_000),
            formatters.formatAge(7_200_000),
        ];

        expect(texts.map(toVisibleText)).toEqual(expectedTexts);
    },
);
