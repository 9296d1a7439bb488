import { parseServerAddress } from './serverAddress';

it.each([
    ['nas.example.com/dav', 'https://nas.example.com/dav'],
    ['nas:5006', 'https://nas:5006/'],
    ['HTTPS://NAS.Example.com:443/Dav', 'https://nas.example.com/Dav'],
    ['https:/nas.example.com', 'https://nas.example.com/'],
    ['davs://nas.example.com', 'https://nas.example.com/'],
    ['dav://nas.local', 'http://nas.local/'],
])('reads %s as %s', (text, expectedUrl) => {
    expect(String(parseServerAddress(text))).toBe(expectedUrl);
});

it.each([
    ['', 'addressRequired'],
    ['https://', 'addressInvalid'],
    ['my nas', 'addressInvalid'],
    ['nas:99999', 'addressInvalid'],
    ['smb://nas.local', 'addressScheme'],
    ['https://viewer:secret@nas.local', 'addressHasLogin'],
    ['http://192.168.1.5@example.com', 'addressHasLogin'],
    ['https://nas.local/files?dir=/Videos', 'addressHasQuery'],
    ['https://nas.local/take #2', 'addressHasQuery'],
])('refuses "%s" with %s', (text, expectedCode) => {
    expect(parseServerAddress(text)).toBe(expectedCode);
});

it.each([
    '10.0.0.2',
    '172.31.255.1',
    '192.168.1.5',
    '169.254.1.1',
    '127.0.0.1',
    '[::1]',
    '[fd00::1]',
    '[fe80::1]',
    'localhost',
    'diskstation',
    'nas.local',
    'nas.home.arpa',
])('accepts http for the local host %s', (host) => {
    expect(String(parseServerAddress(`http://${host}`))).toBe(`http://${host}/`);
});

it.each([
    'example.com',
    '172.32.0.1',
    '100.64.0.1',
    '203.0.113.9',
    '3405803785',
    '0xcb007109',
    '[2001:db8::1]',
    '[::ffff:203.0.113.9]',
    '192.168.1.5.example.com',
    'nas.local.example.com',
])('refuses http for the host %s', (host) => {
    expect(parseServerAddress(`http://${host}`)).toBe('addressNeedsHttps');
});
