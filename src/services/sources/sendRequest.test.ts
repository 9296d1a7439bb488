import { startServer } from '@dev/servers/startServer';
import { loopbackFetch } from '@test/fakes/createFakePlatform';
import { createHttpClient } from '@/services/http/createHttpClient';
import { getRetryAfterMs, sendRequest, toTransportError } from './sendRequest';

const http = createHttpClient(loopbackFetch);
let server;

afterEach(() => server?.close());

test('returns an error status with its headers and unparsed body', async () => {
    server = await startServer((_request, response) =>
        response.writeHead(429, { 'Retry-After': '7' }).end('{"a":1}'),
    );

    expect(await sendRequest(http, { url: server.url })).toMatchObject({
        status: 429,
        headers: { 'retry-after': '7' },
        body: '{"a":1}',
    });
});

test('returns a redirect unfollowed when maxRedirects is 0', async () => {
    server = await startServer((_request, response) =>
        response.writeHead(301, { Location: '/other' }).end(),
    );

    expect((await sendRequest(http, { url: server.url, maxRedirects: 0 })).status).toBe(301);
});

test('rejects with kind timeout when the server does not answer', async () => {
    server = await startServer(() => undefined);

    await expect(sendRequest(http, { url: server.url, timeout: 20 })).rejects.toMatchObject({
        kind: 'timeout',
    });
});

test('rejects with kind cancelled when the signal aborts', async () => {
    const controller = new AbortController();
    server = await startServer(() => controller.abort());

    await expect(
        sendRequest(http, { url: server.url, signal: controller.signal }),
    ).rejects.toMatchObject({ kind: 'cancelled' });
});

test('rejects with kind tooLarge when Content-Length exceeds the limit', async () => {
    server = await startServer((_request, response) =>
        response.writeHead(200, { 'Content-Length': '100000000' }).flushHeaders(),
    );

    await expect(sendRequest(http, { url: server.url })).rejects.toMatchObject({
        kind: 'tooLarge',
    });
});

test.each([
    ['java.security.cert.CertPathValidatorException: Trust anchor', 'untrustedCertificate'],
    ['The certificate for this server is invalid.', 'untrustedCertificate'],
    ['Das Zertifikat für diesen Server ist ungültig.', 'untrustedCertificate'],
    ['このサーバの証明書は無効です。', 'untrustedCertificate'],
    ['The request timed out.', 'timeout'],
    ['Unable to resolve host "nas.example"', 'hostUnreachable'],
])('classifies the native message %j as %s', (message, expectedKind) => {
    expect(toTransportError(new Error(message)).kind).toBe(expectedKind);
});

test.each([
    ['60', 60_000],
    ['Mon, 11 Jan 2027 12:00:30 GMT', 30_000],
    ['999999', 3_600_000],
    ['soon', null],
])('reads Retry-After %j as %p ms', (value, expectedDelayMs) => {
    const nowMs = Date.parse('2027-01-11T12:00:00Z');

    expect(getRetryAfterMs({ 'retry-after': value }, nowMs)).toBe(expectedDelayMs);
});
