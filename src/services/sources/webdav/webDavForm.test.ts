import type { WebDavConfig } from '@/types/serverConfig';
import { createWebDavFormSchema } from './webDavForm';

const VALUES = { url: 'https://nas.test/My%20Videos/', username: 'viewer', password: 'secret' };
const CONFIG: WebDavConfig = { provider: 'webdav', baseUrl: VALUES.url, username: 'viewer' };

function parseValues(changes: Partial<typeof VALUES>, savedConfig: WebDavConfig | null = null) {
    return createWebDavFormSchema(savedConfig).safeParse({ ...VALUES, ...changes });
}

it.each([
    { url: 'nas.test/My Videos' },
    { url: '\ufeff HTTPS://NAS.test:443//My%20Videos//\r\n' },
    { url: '\u200enas.test/%4dy%20Videos' },
    { username: ' viewer ' },
])('reads %j as the clean input', (changes) => {
    expect(parseValues(changes).data).toEqual({ config: CONFIG, secret: 'secret' });
});

it('encodes a literal percent sign in the address', () => {
    expect(parseValues({ url: 'nas.test/100% é' }).data?.config).toMatchObject({
        baseUrl: 'https://nas.test/100%25%20%C3%A9/',
    });
});

it.each([
    [{ url: ' ' }, 'url', 'addressRequired'],
    [{ url: 'http://example.com' }, 'url', 'addressNeedsHttps'],
    [{ url: 'nas.test/a\nb' }, 'url', 'invalidCharacters'],
    [{ username: '' }, 'username', 'usernameRequired'],
    [{ username: 'a:b' }, 'username', 'usernameHasColon'],
    [{ password: '' }, 'password', 'passwordRequired'],
])('refuses %j', (changes, field, message) => {
    expect(parseValues(changes).error?.issues).toMatchObject([{ path: [field], message }]);
});

it('refuses a field of more than 2,048 characters', () => {
    expect(parseValues({ url: 'a'.repeat(2049) }).error?.issues).toMatchObject([
        { path: ['url'], message: 'tooLong' },
    ]);
});

it('keeps the stored password when only the path changes', () => {
    expect(parseValues({ url: 'nas.test/Films', password: '' }, CONFIG).data?.secret).toBeNull();
});

it.each(['https://other.test/', 'https://nas.test:8443/'])(
    'asks for the password again when the address becomes %s',
    (url) => {
        expect(parseValues({ url, password: '' }, CONFIG).error?.issues).toMatchObject([
            { path: ['password'], message: 'passwordRequiredAgain' },
        ]);
    },
);
