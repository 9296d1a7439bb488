import { renderMultistatus } from '@dev/servers/webdav/renderMultistatus';
import { createFakePlatform } from '@test/fakes/createFakePlatform';
import { findAndPressButton } from '@test/fixtures/pressButton';
import { renderApp } from '@test/fixtures/renderApp';
import { createTestVideo, startTestApp, type TestApp } from '@test/fixtures/startTestApp';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import type { FetchOptions } from '@/platform/fetch';

const ACCOUNT_ID = 'home-nas';
const WEBDAV_VALUES = { URL: 'nas.example.test/dav', Username: 'viewer', Password: 'secret' };
const S3_VALUES = { Bucket: 'videos', 'Access key': 'key', Secret: 'secret' };

let app: TestApp;
let view: Awaited<ReturnType<typeof renderApp>>;
/** Stands for the server. It starts as an empty share or bucket. */
let fetch: jest.Mock<Promise<Response>, [string, FetchOptions?]>;

beforeEach(async () => {
    fetch = jest.fn(async (_url, options) =>
        options?.method === 'PROPFIND'
            ? new Response(renderMultistatus([{ href: '/dav/' }]), { status: 207 })
            : new Response('<ListBucketResult/>'),
    );
    app = await startTestApp({ platform: { ...createFakePlatform(), fetch } });
});

async function openForm(provider: 'webdav' | 's3', accountId?: string) {
    view = await renderApp(app, '/sources');
    await act(async () => router.push({ pathname: `/connect/${provider}`, params: { accountId } }));
}

async function fillFields(valuesByLabel: Record<string, string>) {
    for (const [label, value] of Object.entries(valuesByLabel)) {
        await act(async () => fireEvent.changeText(screen.getByLabelText(label), value));
    }
}

async function saveValues(valuesByLabel: Record<string, string>) {
    await fillFields(valuesByLabel);
    await findAndPressButton('Save');
}

function respondWith(status: number, body = '') {
    fetch.mockImplementation(async () => new Response(body, { status }));
}

function addWebDavAccount() {
    return app.sources.saveConnection(ACCOUNT_ID, 'Home NAS', {
        config: {
            provider: 'webdav',
            baseUrl: 'https://nas.example.test/dav/',
            username: 'viewer',
        },
        credentials: { password: 'stored' },
    });
}

describe('the WebDAV form', () => {
    beforeEach(() => openForm('webdav'));

    it("opens the new account's root", async () => {
        await saveValues(WEBDAV_VALUES);

        await waitFor(() => expect(view.getPathname()).toBe('/sources/browse'));
        expect(view.getSearchParams().accountId).toBe(app.stores.accounts.getAll()[0]?.id);
    });

    it('refuses http to a public host without a request', async () => {
        await saveValues({ ...WEBDAV_VALUES, URL: 'http://example.test' });

        expect(await screen.findByRole('alert')).toHaveTextContent(/^Use https/);
        expect(fetch).not.toHaveBeenCalled();
    });

    it('names the risk of http, and sends nothing after Cancel', async () => {
        await saveValues({ ...WEBDAV_VALUES, URL: 'http://192.168.1.5' });
        expect(await screen.findByText(/On another network, a different device/)).toBeOnTheScreen();

        await findAndPressButton('Cancel');

        expect(fetch).not.toHaveBeenCalled();
    });

    it.each([
        ['a wrong password', () => respondWith(401), /^Access denied/],
        ['a web page', () => respondWith(200, '<html>Sign in</html>'), /isn’t a WebDAV address/],
        ['no server', () => fetch.mockRejectedValue(new Error('Refused')), /^Can’t reach nas/],
        ['a timeout', () => fetch.mockRejectedValue(new Error('timed out')), /too long.*password/],
        ['a certificate', () => fetch.mockRejectedValue(new Error('CertPath')), /doesn’t trust/],
        ['no network', () => app.platform.network.setType('offline'), /^You’re offline/],
    ])('explains %s, keeps the values and adds no account', async (_cause, arrange, expected) => {
        await act(async () => void arrange());

        await saveValues(WEBDAV_VALUES);

        expect(await screen.findByRole('alert')).toHaveTextContent(expected);
        expect(screen.getByLabelText('Password')).toHaveDisplayValue('secret');
        expect(app.stores.accounts.size).toBe(0);
    });

    it('says when the account exists', async () => {
        await act(addWebDavAccount);

        await saveValues(WEBDAV_VALUES);

        expect(await screen.findByRole('alert')).toHaveTextContent(/already added.*Home NAS/);
    });

    it('closes without a question while it is empty', async () => {
        await findAndPressButton('Back');

        expect(view.getPathname()).toBe('/sources');
    });

    it.each([
        ['Keep editing', '/connect/webdav'],
        ['Discard', '/sources'],
    ])('after typing, Back and then %s leads to %s', async (choice, expectedPathname) => {
        await fillFields({ Username: 'viewer' });

        await findAndPressButton('Back');
        await findAndPressButton(choice);

        expect(view.getPathname()).toBe(expectedPathname);
    });

    it('cancels the request when it is closed while connecting', async () => {
        fetch.mockReturnValue(new Promise(() => undefined));
        await saveValues(WEBDAV_VALUES);

        await findAndPressButton('Back');
        await findAndPressButton('Discard');

        expect(fetch.mock.calls[0]?.[1]?.signal?.aborted).toBe(true);
    });
});

describe('editing a WebDAV account', () => {
    it('saves with the stored password, which it never shows', async () => {
        await addWebDavAccount();
        await openForm('webdav', ACCOUNT_ID);
        expect(screen.getByLabelText('Password')).toHaveDisplayValue('');

        await saveValues({ URL: 'nas.example.test/films' });

        await waitFor(() => expect(view.getPathname()).toBe('/sources'));
        expect(app.stores.connections.get(ACCOUNT_ID)?.config).toMatchObject({
            baseUrl: 'https://nas.example.test/films/',
        });
    });

    it('asks for the password again when the host changes', async () => {
        await addWebDavAccount();
        await openForm('webdav', ACCOUNT_ID);

        await saveValues({ URL: 'other.example.test' });

        expect(await screen.findByRole('alert')).toHaveTextContent(/Enter your password again/);
        expect(fetch).not.toHaveBeenCalled();
    });

    it('warns when the videos of a synced account are absent', async () => {
        const { editor, stores } = app;
        const video = createTestVideo('a.mp4', { accountId: ACCOUNT_ID });
        editor.saveRecord(stores.accounts, ACCOUNT_ID, { provider: 'webdav', label: 'Home NAS' });
        editor.saveRecord(stores.libraryEntries, video.id, { video, addedAt: '2027-01-01' });
        await openForm('webdav', ACCOUNT_ID);

        await saveValues(WEBDAV_VALUES);

        expect(await screen.findByText(/couldn’t find your saved videos/)).toBeOnTheScreen();
    });

    it('says when the account was removed', async () => {
        await openForm('webdav', ACCOUNT_ID);

        expect(screen.getByText('This source was removed')).toBeOnTheScreen();
    });
});

describe('the S3 form', () => {
    beforeEach(() => openForm('s3'));

    it('marks every missing field at once', async () => {
        await saveValues({});

        expect((await screen.findAllByRole('alert')).map(({ props }) => props.children)).toEqual([
            'Enter the bucket’s name.',
            'Enter your access key.',
            'Enter your secret.',
        ]);
    });

    it('connects to the endpoint that the preset and the region imply', async () => {
        await act(async () => fireEvent.press(screen.getByRole('radio', { name: 'Wasabi' })));
        await fillFields({ ...S3_VALUES, Region: 'eu-central-1' });
        expect(screen.getByPlaceholderText('s3.eu-central-1.wasabisys.com')).toBeOnTheScreen();

        await findAndPressButton('Save');

        await waitFor(() => expect(view.getPathname()).toBe('/sources/browse'));
        expect(fetch.mock.calls[0]?.[0]).toMatch('https://s3.eu-central-1.wasabisys.com/videos?');
    });

    it('names the risk of http', async () => {
        await saveValues({ ...S3_VALUES, Endpoint: 'http://192.168.1.5:9000' });

        expect(await screen.findByText(/could read your videos/)).toBeOnTheScreen();
    });

    it('shows a missing bucket at its field', async () => {
        respondWith(404, '<Error><Code>NoSuchBucket</Code></Error>');

        await saveValues(S3_VALUES);

        expect(await screen.findByHintText(/^Bucket not found/)).toHaveDisplayValue('videos');
    });
});
