import { createI18n } from './createI18n';

const removeIsolates = (text) => text.replace(/[\u2068\u2069]/g, '');

test.each([
    [0, '0 مجلد'],
    [1, 'مجلد واحد'],
    [2, 'مجلدان'],
    [3, '3 مجلدات'],
    [11, '11 مجلدًا'],
    [1000, '1,000 مجلد'],
])('selects the Arabic plural form for %d, with Latin digits', (count, expectedText) => {
    const text = createI18n('ar').t('scan.directoryCount', { count });

    expect(removeIsolates(text)).toBe(expectedText);
});

test.each([
    ['de', '1.234.567 Videos'],
    ['fr', '1\u202f234\u202f567 vidéos'],
    ['hi', '12,34,567 वीडियो'],
    ['ja', '1,234,567本の動画'],
] as const)('groups the digits of a count as %s does', (language, expectedText) => {
    expect(createI18n(language).t('common.videoCount', { count: 1_234_567 })).toBe(expectedText);
});

test('isolates a name inside an Arabic sentence', () => {
    const text = createI18n('ar').t('sources.remove.title', { source: 'NAS (2)' });

    expect(text).toBe('إزالة \u2068NAS (2)\u2069؟');
});

test.each(['en', 'ar'] as const)(
    'inserts a name with markup characters as is in %s',
    (language) => {
        const source = '<a & b> $& {{count}} $t(common.ok)';

        expect(createI18n(language).t('sources.remove.title', { source })).toContain(source);
    },
);

test('holds only the active language', () => {
    expect(Object.keys(createI18n('tr').store.data)).toEqual(['tr']);
});

test('selects plural forms on an engine without Intl.PluralRules, such as Hermes', () => {
    jest.replaceProperty(global, 'Intl', { NumberFormat: Intl.NumberFormat } as typeof Intl);
    jest.isolateModules(() => {
        const { t } = jest.requireActual('./createI18n').createI18n('ar');

        expect(t('scan.directoryCount', { count: 2 })).toBe('مجلدان');
    });
});

afterEach(() => jest.restoreAllMocks());
