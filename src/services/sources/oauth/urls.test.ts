import { encodeQuery, hasAllowedOrigin } from './urls';

const ALLOWED_URLS = ['https://graph.microsoft.com/v1.0', 'https://*.sharepoint.com'];

test.each([
    'https://graph.microsoft.com/v1.0/me',
    'https://GRAPH.microsoft.com:443/beta?x=1',
    'https://contoso-my.sharepoint.com/_layouts/download.aspx',
])('allows %s', (url) => {
    expect(hasAllowedOrigin(url, ALLOWED_URLS)).toBe(true);
});

test.each([
    'http://graph.microsoft.com/v1.0',
    'http://contoso.sharepoint.com/',
    'https://graph.microsoft.com:8443/',
    'https://contoso.sharepoint.com:8443/',
    'https://graph.microsoft.com.other.example/',
    'https://graph.microsoft.com@other.example/',
    'https://graph.microsoft.com\\@other.example/',
    'https://other.example/.sharepoint.com',
    'https://other.example?.sharepoint.com',
    'https://notsharepoint.com/',
    '//graph.microsoft.com/',
    '',
])('refuses %j', (url) => {
    expect(hasAllowedOrigin(url, ALLOWED_URLS)).toBe(false);
});

test('encodes a query value once and omits an undefined one', () => {
    expect(encodeQuery({ path: 'disk:/C++ & é.mp4', offset: undefined })).toBe(
        'path=disk%3A%2FC%2B%2B%20%26%20%C3%A9.mp4',
    );
});
