import { formatTimecode } from '@/utils/formatTimecode';
import { createFormatters } from './createFormatters';
import { createI18n } from './createI18n';

const english = createFormatters('en', createI18n('en').t);

test.each([
    [0, '0 B'],
    [999, '999 B'],
    [999_600, '1 MB'],
    [312_400_000, '312 MB'],
    [2_140_000_000, '2.1 GB'],
])('formats %d bytes as %s', (sizeBytes, expectedText) => {
    expect(english.formatSize(sizeBytes)).toBe(expectedText);
});

test.each([
    [42_000, '42 s'],
    [59_700, '1 min'],
    [3_590_000, '1 h'],
    [15_120_000, '4 h 12 min'],
])('formats a duration of %d ms as %s', (durationMs, expectedText) => {
    expect(english.formatDuration(durationMs)).toBe(expectedText);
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
