const { transformIgnorePatterns } = require('jest-expo/jest-preset');

const ESM_ONLY_PACKAGES = [
    '@exodus/bytes',
    '@noble',
    '@shopify/flash-list',
    'entities',
    'fractional-indexing',
    'iso-639-2',
    'media-captions',
    'p-limit',
    'txml',
    'uuid',
    'yocto-queue',
].join('|');

const PATH_ALIASES = {
    '^@/(.*)$': '<rootDir>/src/$1',
    '^@assets/(.*)$': '<rootDir>/assets/$1',
    '^@dev/(.*)$': '<rootDir>/dev/$1',
    '^@test/(.*)$': '<rootDir>/test/$1',
};

function createNodeProject(displayName, testMatch, testPathIgnorePatterns) {
    return {
        displayName,
        testEnvironment: 'node',
        roots: ['src', 'dev', 'test', 'plugins'],
        testMatch,
        testPathIgnorePatterns,
        moduleNameMapper: PATH_ALIASES,
        transform: { '\\.m?[jt]s$': ['babel-jest', { caller: { platform: 'ios' } }] },
        transformIgnorePatterns: [`/node_modules/(?!(${ESM_ONLY_PACKAGES})/)`],
    };
}

function createNativeProject(platform) {
    return {
        displayName: platform,
        preset: `jest-expo/${platform}`,
        roots: ['src', 'test'],
        testMatch: ['**/*.test.tsx', '**/src/platform/expo/**/*.test.ts'],
        resolver: 'react-native-worklets/jest/resolver.js',
        setupFilesAfterEnv: ['<rootDir>/test/setup/native.ts'],
        moduleNameMapper: {
            ...PATH_ALIASES,
            // Metro uses this package's source; its CommonJS build has Reanimated 2 worklets.
            '^react-native-draggable-flatlist$': 'react-native-draggable-flatlist/src',
        },
        transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
            pattern.replace('(?!(', `(?!(${ESM_ONLY_PACKAGES}|`),
        ),
    };
}

module.exports = {
    testTimeout: 120_000,
    projects: [
        createNodeProject('node', ['**/*.test.ts'], ['/src/platform/expo/', '/test/interop/']),
        createNativeProject('ios'),
        createNativeProject('android'),
        createNodeProject('interop', ['**/test/interop/**/*.test.ts'], []),
    ],
};
