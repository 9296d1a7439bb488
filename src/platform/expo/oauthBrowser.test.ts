import { createHash } from 'node:crypto';

import { openAuthSessionAsync } from 'expo-web-browser';

import { createExpoOAuthBrowser } from './oauthBrowser';

jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock('expo-crypto', () => {
    const crypto = require('node:crypto');
    return {
        CryptoDigestAlgorithm: { SHA256: 'sha256' },
        CryptoEncoding: { BASE64: 'base64' },
        getRandomValues: (bytes) => crypto.randomFillSync(bytes),
        digestStringAsync: async (algorithm, text, { encoding }) =>
            crypto.createHash(algorithm).update(text).digest(encoding),
    };
});

const REQUEST = {
    authorizationUrl: 'https://accounts.example/authorize',
    clientId: 'client-1',
    redirectUri: 'app.reelcove:/oauth/gdrive',
    scopes: ['files.read', 'user.read'],
    extraParams: { prompt: 'select_account' },
};

/** `getRedirectQuery` receives the request's `state`. */
async function authorize(getRedirectQuery) {
    let params;
    jest.mocked(openAuthSessionAsync).mockImplementation(async (url, redirectUri) => {
        params = Object.fromEntries(new URL(url).searchParams);
        return { type: 'success', url: `${redirectUri}?${getRedirectQuery(params.state)}` };
    });
    const result = await createExpoOAuthBrowser().requestAuthorization(REQUEST);
    return { result, params };
}

test('asks for a code with the challenge of the returned verifier', async () => {
    const { result, params } = await authorize((state) => `code=4%2F0abc&state=${state}`);

    expect(result).toMatchObject({ type: 'authorized', code: '4/0abc' });
    expect(params).toEqual({
        response_type: 'code',
        client_id: 'client-1',
        redirect_uri: 'app.reelcove:/oauth/gdrive',
        scope: 'files.read user.read',
        prompt: 'select_account',
        state: expect.any(String),
        code_challenge_method: 'S256',
        code_challenge: createHash('sha256').update(result.codeVerifier).digest('base64url'),
    });
});

test('uses a new state and verifier for each request', async () => {
    const first = await authorize((state) => `code=1&state=${state}`);
    const second = await authorize((state) => `code=1&state=${state}`);

    expect(second.params.state).not.toBe(first.params.state);
    expect(second.result.codeVerifier).not.toBe(first.result.codeVerifier);
});

test.each([
    ['state_mismatch', () => 'code=1&state=another'],
    ['state_mismatch', () => 'code=1'],
    ['access_denied', (state) => `error=access_denied&state=${state}`],
    ['missing_code', (state) => `state=${state}`],
])('fails with %s', async (errorCode, getRedirectQuery) => {
    expect((await authorize(getRedirectQuery)).result).toEqual({ type: 'failed', errorCode });
});

test.each(['cancel', 'dismiss'])('reports the browser result %s as cancelled', async (type) => {
    jest.mocked(openAuthSessionAsync).mockResolvedValue({ type });

    const result = await createExpoOAuthBrowser().requestAuthorization(REQUEST);

    expect(result).toEqual({ type: 'cancelled' });
});
