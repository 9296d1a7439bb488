/**
 * Runs the real services on the globals of a phone: Expo's fetch, URL, TextDecoder and streams,
 * and React Native's AbortController and Headers. Node's versions of these hide their gaps.
 */
import { waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { startS3Server } from '@dev/servers/s3/startS3Server';
import { startServer } from '@dev/servers/startServer';
import { startWebDavServer } from '@dev/servers/webdav/startWebDavServer';
import { createFakePlatform } from '@test/fakes/createFakePlatform';
import { FakeClock } from '@test/fakes/FakeClock';
import { AWKWARD_FILE_NAMES, createFileTree } from '@test/fixtures/serverProviders';
import { readDownloadFiles } from '@test/fixtures/startDownloadApp';
import { createTestVideo, startTestApp } from '@test/fixtures/startTestApp';
import { createHttpClient } from '@/services/http/createHttpClient';
import { createS3FormSchema } from '@/services/sources/s3/s3Form';
import { sendRequest } from '@/services/sources/sendRequest';
import { connectServer } from '@/services/sources/serverConnection/connectServer';
import { parseServerAddress } from '@/services/sources/serverConnection/serverAddress';
import { createWebDavFormSchema } from '@/services/sources/webdav/webDavForm';
import { expoFetch } from './fetch';

jest.mock('expo/src/winter/fetch/ExpoFetchModule', () => ({
    ExpoFetchModule: require('@test/fakes/ExpoFetchModule').FakeExpoFetchModule,
}));

const FILE_NAMES = AWKWARD_FILE_NAMES.filter((name) => name === name.trim());
const files = createFileTree(FILE_NAMES);
let server;

beforeAll(() => {
    // The packages that react-native/Libraries/Core/setUpXHR.js installs.
    const { AbortController } = require('abort-controller/dist/abort-controller');
    Object.assign(globalThis, { AbortController, Headers: require('whatwg-fetch').Headers });
});

afterEach(() => server?.close());

test("the globals are Expo's", () => {
    expect([URL, TextDecoder]).toEqual([
        require('expo/src/winter/url').URL,
        require('expo/src/winter/TextDecoder').TextDecoder,
    ]);
});

describe.each([
    ['WebDAV', startWebDavServer, (login) => createWebDavFormSchema(null).parse(login)],
    [
        'S3',
        startS3Server,
        (login) => createS3FormSchema(null).parse({ preset: 'minio', prefix: '', ...login }),
    ],
])('%s', (_name, startSourceServer, parseForm) => {
    async function connectAccount() {
        server = await startSourceServer({ files });
        const platform = createFakePlatform();
        Object.assign(platform, { fetch: expoFetch, clock: new FakeClock(Date.now()) });
        platform.device.os = Platform.OS;
        const app = await startTestApp({ platform });
        const { accountId } = await connectServer(app, parseForm(server.login), {
            confirmWarning: async () => true,
        });
        return { app, accountId };
    }

    test('lists every file with its size and date', async () => {
        const { app, accountId } = await connectAccount();

        const { entries } = await app.directories.refreshListing({ accountId, breadcrumbs: [] });

        expect(entries.map(({ name }) => name).sort()).toEqual([...FILE_NAMES].sort());
        expect(entries.find(({ name }) => name === 'a b.mp4')).toMatchObject({
            sizeBytes: 7,
            modifiedAt: '2024-03-05T10:00:00.000Z',
        });
    });

    test('downloads every file', async () => {
        const { app, accountId } = await connectAccount();

        app.downloads.enqueueVideos(FILE_NAMES.map((name) => createTestVideo(name, { accountId })));

        const getStates = () => app.stores.downloads.getAll().map(({ state }) => state);
        await waitFor(() => expect(getStates()).toEqual(FILE_NAMES.map(() => 'done')), {
            timeout: 30_000,
        });
        expect(Object.values(readDownloadFiles(app)).sort()).toEqual([...FILE_NAMES].sort());
    });
});

describe('a request', () => {
    const http = createHttpClient(expoFetch);

    test.each([
        ['sends no headers', () => undefined],
        ['stalls in the body', (response) => response.write('<')],
        ['disconnects in the body', (response) => response.write('<', () => response.destroy())],
    ])('rejects with kind timeout when the server %s', async (_name, sendResponse) => {
        server = await startServer((_request, response) => sendResponse(response));

        await expect(sendRequest(http, { url: server.url, timeout: 200 })).rejects.toMatchObject({
            kind: 'timeout',
        });
    });

    test('rejects with kind cancelled when the signal aborts in the body', async () => {
        server = await startServer((_request, response) => response.write('<'));
        const controller = new AbortController();
        const abortingHttp = createHttpClient((url, options) =>
            expoFetch(url, options).finally(() => controller.abort()),
        );

        await expect(
            sendRequest(abortingHttp, { url: server.url, signal: controller.signal }),
        ).rejects.toMatchObject({ kind: 'cancelled' });
    });
});

test.each([
    ['ｎａｓ.local/ｄａｖ', 'https://nas.local/%EF%BD%84%EF%BD%81%EF%BD%96'],
    ['http://１９２.１６８.１.２：８０８０', 'http://192.168.1.2:8080/'],
])('the full-width address %s is read as %s', (text, expectedUrl) => {
    expect(String(parseServerAddress(text))).toBe(expectedUrl);
});
