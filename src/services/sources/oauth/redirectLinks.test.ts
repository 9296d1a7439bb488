import { redirectSystemPath } from '@/app/+native-intent';

import appConfig from '../../../../app.json';
import { OAUTH_DEFINITIONS } from './oauthDefinitions';

const REDIRECT_URIS = Object.values(OAUTH_DEFINITIONS).map(({ redirectUri }) => redirectUri);
const REDIRECT_URLS = [
    ...REDIRECT_URIS.map((uri) => `${uri}?state=1&code=2`),
    'app.reelcove://oauth/dropbox',
    'yxabc:///auth/finish?platform=ios&error=access_denied',
];

test.each(REDIRECT_URIS)('registers the scheme of %s', (uri) => {
    expect(appConfig.expo.scheme).toContainEqual(uri.split(':')[0]);
});

test.each(REDIRECT_URLS)('stays on the current screen for %s', (path) => {
    expect(redirectSystemPath({ path, initial: false })).toBeNull();
});

test.each(REDIRECT_URLS)('opens Sources when %s starts the app', (path) => {
    expect(redirectSystemPath({ path, initial: true })).toBe('/sources');
});

test('passes another link to the router', () => {
    const path = 'reelcove://playlists';

    expect(redirectSystemPath({ path, initial: false })).toBe(path);
});
