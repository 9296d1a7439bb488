import { readOAuthConfig } from './readOAuthConfig';

// babel-preset-expo reads `EXPO_PUBLIC_` variables through this module.
jest.mock('expo/virtual/env', () => ({ env: {} }));

function setVariables(variables) {
    jest.requireMock('expo/virtual/env').env = variables;
}

test('omits a provider whose client id is unset or blank', () => {
    setVariables({ EXPO_PUBLIC_DROPBOX_APP_KEY: '  ' });

    expect(readOAuthConfig('ios')).toEqual({});
});

test.each([
    ['ios', 'ios-client'],
    ['android', 'android-client'],
] as const)('selects the Google client for %s', (os, clientId) => {
    setVariables({
        EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID: 'ios-client',
        EXPO_PUBLIC_GOOGLE_ANDROID_CLIENT_ID: 'android-client',
    });

    expect(readOAuthConfig(os).gdrive).toMatchObject({
        clientId,
        redirectUri: 'app.reelcove:/oauth/gdrive',
    });
});

test('trims each client id', () => {
    setVariables({
        EXPO_PUBLIC_MICROSOFT_CLIENT_ID: ' microsoft-client\r',
        EXPO_PUBLIC_DROPBOX_APP_KEY: 'dropbox-key ',
        EXPO_PUBLIC_YANDEX_CLIENT_ID: '\tyandex-client',
    });

    expect(readOAuthConfig('android')).toMatchObject({
        onedrive: { clientId: 'microsoft-client', redirectUri: 'app.reelcove://oauth/onedrive' },
        dropbox: { clientId: 'dropbox-key', redirectUri: 'app.reelcove://oauth/dropbox' },
        yandex: { clientId: 'yandex-client', redirectUri: 'app.reelcove://oauth/yandex' },
    });
});

test('uses a configured Yandex redirect URI', () => {
    setVariables({
        EXPO_PUBLIC_YANDEX_CLIENT_ID: 'abc',
        EXPO_PUBLIC_YANDEX_REDIRECT_URI: 'yxabc:///auth/finish',
    });

    expect(readOAuthConfig('ios').yandex.redirectUri).toBe('yxabc:///auth/finish');
});
