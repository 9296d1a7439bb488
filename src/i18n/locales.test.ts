import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { difference, escapeRegExp, flattenObject, uniq, xor } from 'es-toolkit';
import { LANGUAGE_CODES } from '@/constants/languages';
import { loadTranslations } from './loadTranslations';

const SOURCE_DIRECTORY = path.join(__dirname, '..');
const PLURAL_SUFFIX_PATTERN = /_(zero|one|two|few|many|other)$/;
const COUNT_PLACEHOLDER = '{{count, number}}';

const getMessages = (language) => flattenObject(loadTranslations(language));
const toBaseKey = (key) => key.replace(PLURAL_SUFFIX_PATTERN, '');
const getPlaceholders = (message) => message.match(/{{.*?}}/g) ?? [];

const english = getMessages('en');
const baseKeys = uniq(Object.keys(english).map(toBaseKey));

describe.each(LANGUAGE_CODES)('%s', (language) => {
    const messages = getMessages(language);

    test('has every key, in each plural category of the language', () => {
        const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
        const expectedKeys = baseKeys.flatMap((key) =>
            key in english ? key : pluralCategories.map((category) => `${key}_${category}`),
        );

        expect(Object.keys(messages).sort()).toEqual(expectedKeys.sort());
    });

    test('has the placeholders of the English message', () => {
        for (const [key, message] of Object.entries(messages)) {
            const englishMessage = english[toBaseKey(key)] ?? english[`${toBaseKey(key)}_other`];
            // Arabic words its singular and dual without a numeral.
            const isCountOptional = language === 'ar' && /_(one|two)$/.test(key);
            const optionalPlaceholders = isCountOptional ? [COUNT_PLACEHOLDER] : [];
            const differences = xor(getPlaceholders(message), getPlaceholders(englishMessage));

            expect([key, difference(differences, optionalPlaceholders)]).toEqual([key, []]);
        }
    });

    test('has no empty or padded message', () => {
        const keys = Object.keys(messages).filter((key) => /^$|^\s|\s$/.test(messages[key]));

        expect(keys).toEqual([]);
    });
});

test.each(LANGUAGE_CODES.filter((language) => language !== 'en'))(
    '%s copies no English sentence',
    (language) => {
        const messages = getMessages(language);
        const copiedKeys = Object.keys(english).filter(
            (key) => /[a-z]+ [a-z]+ [a-z]+/.test(english[key]) && messages[key] === english[key],
        );

        expect(copiedKeys).toEqual([]);
    },
);

test('the source uses every key', () => {
    const source = readdirSync(SOURCE_DIRECTORY, { recursive: true, encoding: 'utf8' })
        .filter((name) => /(?<!\.test)\.tsx?$/.test(name))
        .map((name) => readFileSync(path.join(SOURCE_DIRECTORY, name), 'utf8'))
        .join('\n');
    const literals = new Set(source.match(/(?<=')[\w.]+(?=')/g));
    const templatePatterns = source.match(/(?<=`)\w+\.[\w.]*\$\{[^`]+(?=`)/g)!.map((template) => {
        const fixedParts = template.split(/\$\{.*?\}/s).map(escapeRegExp);
        return new RegExp(`^${fixedParts.join('(\\w+)')}$`);
    });
    // A template such as `player.${action}` uses a key if the variable part is also a literal.
    const matchesTemplate = (key) =>
        templatePatterns.some((pattern) =>
            pattern
                .exec(key)
                ?.slice(1)
                .every((part) => literals.has(part)),
        );

    const unusedKeys = baseKeys.filter((key) => !literals.has(key) && !matchesTemplate(key));

    // app.config.ts reads these two.
    expect(unusedKeys).toEqual([
        'settings.permissions.photoLibrary',
        'settings.permissions.localNetwork',
    ]);
});
