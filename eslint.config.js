const { defineConfig, globalIgnores } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const prettier = require('eslint-config-prettier/flat');
const i18next = require('eslint-plugin-i18next');

const TEST_FILES = ['**/*.test.ts', '**/*.test.tsx', 'test/**'];

/** A layer may import only from the layers that follow it. */
const LAYERS = ['app', 'components', 'hooks', 'services', 'stores'];
const LEAF_DIRECTORIES = ['types', 'constants', 'utils', 'i18n', 'platform'];
const toSourcePath = (directory) => `./src/${directory}`;
const IMPORT_ZONES = [
    { target: './src', from: ['./dev', './test', './bench'] },
    { target: LAYERS.map(toSourcePath), from: './src/platform/expo' },
    { target: LEAF_DIRECTORIES.map(toSourcePath), from: LAYERS.map(toSourcePath) },
    ...LAYERS.slice(1).map((layer, index) => ({
        target: toSourcePath(layer),
        from: LAYERS.slice(0, index + 1).map(toSourcePath),
    })),
];

function restrictStrings(pattern, message) {
    return [
        { selector: `Literal[value=${pattern}]`, message },
        { selector: `TemplateElement[value.raw=${pattern}]`, message },
    ];
}

const COLOR_RESTRICTIONS = restrictStrings(
    String.raw`/(^|\[)#[0-9a-fA-F]{3,8}($|\])|\b(rgb|hsl)a?\(|^(white|black)$/`,
    'Use a color token from src/constants/theme.ts.',
);

const DIRECTION_MESSAGE = 'Use start and end, so that the layout mirrors in Arabic.';
const PORTABILITY_RESTRICTIONS = [
    ...restrictStrings(
        String.raw`/(^|\s)-?((m|p)(l|r)-|(left|right)-[0-9\[]|text-(left|right)|(border|rounded)-(t|b)?(l|r)($|-|\s))/`,
        DIRECTION_MESSAGE,
    ),
    {
        selector:
            'ObjectExpression > Property[key.name=/^(left|right|(margin|padding|border)[A-Za-z]*(Left|Right)[A-Za-z]*)$/]',
        message: DIRECTION_MESSAGE,
    },
    {
        selector: [
            'MemberExpression[property.name=/^(toSorted|groupBy|fromAsync|throwIfAborted)$/]',
            'MemberExpression[object.name="Intl"][property.name=/^(RelativeTimeFormat|ListFormat|Segmenter|DisplayNames|DurationFormat)$/]',
            'MemberExpression[object.name="Promise"][property.name="withResolvers"]',
            'MemberExpression[object.name="signal"][property.name="reason"]',
            'Identifier[name="Buffer"]',
        ].join(','),
        message: 'Hermes or React Native lacks this API.',
    },
    {
        selector:
            'JSXOpeningElement[name.name="View"]:has(JSXAttribute[name.name="aria-hidden"] > JSXExpressionContainer):not(:has(JSXAttribute[name.name="collapsable"]))',
        message:
            'Add collapsable={false}. Otherwise each change of aria-hidden detaches and reattaches the native children.',
    },
    {
        selector: 'Identifier[name="__DEV__"], BinaryExpression > Literal[value="web"]',
        message: 'Development and preview concerns belong in dev/.',
    },
];

module.exports = defineConfig([
    globalIgnores([
        '**/dist',
        '**/.expo',
        '.ci/tools',
        'dev/samples/videos',
        'server',
        'android',
        'ios',
        'test-results',
        'playwright-report',
        'src/types/api.ts',
    ]),
    expo,
    prettier,
    {
        linterOptions: { reportUnusedDisableDirectives: 'error' },
        settings: { 'import/resolver': { typescript: { project: './tsconfig.json' } } },
        // These rules parse every imported package, and tsc already reports the same faults.
        rules: {
            'import/namespace': 'off',
            'import/export': 'off',
            'import/no-named-as-default': 'off',
            'import/no-named-as-default-member': 'off',
        },
    },
    {
        files: ['**/*.js'],
        languageOptions: { globals: { __dirname: 'readonly' } },
    },
    {
        files: ['**/*.ts', '**/*.tsx'],
        ignores: TEST_FILES,
        rules: {
            '@typescript-eslint/no-explicit-any': 'error',
            '@typescript-eslint/explicit-function-return-type': [
                'error',
                { allowExpressions: true },
            ],
        },
    },
    {
        files: ['src/**/*.ts', 'src/**/*.tsx'],
        ignores: TEST_FILES,
        plugins: { i18next },
        rules: {
            'import/no-restricted-paths': ['error', { zones: IMPORT_ZONES }],
            'no-console': 'error',
            'no-restricted-syntax': ['error', ...COLOR_RESTRICTIONS, ...PORTABILITY_RESTRICTIONS],
            'i18next/no-literal-string': [
                'error',
                {
                    mode: 'jsx-only',
                    'jsx-attributes': {
                        include: [
                            'accessibilityLabel',
                            'accessibilityHint',
                            'aria-label',
                            'label',
                            '.*Label',
                            'title',
                            'subtitle',
                            'message',
                            'placeholder',
                        ],
                    },
                    callees: { exclude: ['t', 'tw', 'tw.style'] },
                    // Identifiers (color tokens, icon names, routes), and strings without letters.
                    words: { exclude: [/^[a-z/][\w./-]*$/, /^\P{L}*$/u] },
                },
            ],
        },
    },
    {
        files: ['src/constants/theme.ts'],
        rules: { 'no-restricted-syntax': ['error', ...PORTABILITY_RESTRICTIONS] },
    },
    {
        files: ['src/services/**', 'src/stores/**'],
        ignores: TEST_FILES,
        rules: {
            'no-restricted-imports': [
                'error',
                {
                    patterns: [
                        {
                            regex: '^(react|expo|@expo|@react-native|node:)',
                            message: 'Services and stores run on both Hermes and Node.',
                        },
                    ],
                },
            ],
        },
    },
    {
        files: TEST_FILES,
        rules: {
            // jest.mock factories must use require, and Playwright fixtures receive a `use` callback.
            '@typescript-eslint/no-require-imports': 'off',
            'react-hooks/rules-of-hooks': 'off',
        },
    },
]);
