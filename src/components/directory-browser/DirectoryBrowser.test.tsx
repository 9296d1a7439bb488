import { findAndPressButton } from '@test/fixtures/pressButton';
import { renderApp } from '@test/fixtures/renderApp';
import {
    createTestVideo,
    FAKE_ACCOUNT_ID,
    startTestApp,
    type TestApp,
} from '@test/fixtures/startTestApp';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { RefreshControl, ScrollView } from 'react-native';
import { toRouteParams } from '@/hooks/browser/directoryRoute';
import { connectLocalSource } from '@/services/sources/local/connectLocalSource';
import { SourceError } from '@/services/sources/SourceError';
import type { DirectoryLocation } from '@/types/directory';
import * as videoUtils from '@/utils/videos';

const HOUR_MS = 3_600_000;
const ROOT = { accountId: FAKE_ACCOUNT_ID, breadcrumbs: [] };

function renderBrowser(location: DirectoryLocation = ROOT) {
    return renderApp(app, `/sources/browse?${new URLSearchParams(toRouteParams({ location }))}`);
}

async function cacheRoot(ageMs: number) {
    await app.directories.refreshListing(ROOT);
    await app.platform.clock.advance(ageMs);
}

function stallListings() {
    app.source.listDirectory = () => new Promise(() => undefined);
}

async function getVideoNames() {
    return (await screen.findAllByText(/\.\w{3}$/)).map((text) => text.props.children);
}

let app: TestApp;

beforeEach(async () => {
    app = await startTestApp();
    await app.addFakeAccount();
    app.source.addFiles('a.mp4', 'a.srt', 'b.txt', 'c.MKV', 'Trips/Italy/d.mp4');
});

describe('listing', () => {
    it('shows directories and videos only', async () => {
        await renderBrowser();

        expect(await getVideoNames()).toEqual(['a.mp4', 'c.MKV']);
        expect(screen.getByRole('button', { name: 'Trips, folder' })).toBeOnTheScreen();
    });

    it('shows the first page while the next one loads', async () => {
        const { entries } = await app.directories.refreshListing(ROOT);
        await app.directories.clearCache();
        app.source.listDirectory = (_key, { onPage }) =>
            new Promise(() => onPage(entries.slice(0, 2)));

        await renderBrowser();

        expect(await getVideoNames()).toEqual(['a.mp4']);
        expect(screen.getByLabelText('Loading more')).toBeOnTheScreen();
    });

    it('shows the cached listing while the source has not answered', async () => {
        await cacheRoot(HOUR_MS);
        stallListings();

        await renderBrowser();

        expect(await getVideoNames()).toEqual(['a.mp4', 'c.MKV']);
    });

    it('shows a new file after a pull to refresh', async () => {
        await renderBrowser();
        await screen.findByText('a.mp4');
        app.source.addFiles('new.mp4');

        await act(async () => screen.UNSAFE_getAllByType(RefreshControl).at(-1)!.props.onRefresh());

        expect(await screen.findByText('new.mp4')).toBeOnTheScreen();
    });

    it('computes the ids of only the mounted rows among 10,000 videos', async () => {
        app.source.addFiles(...Array.from({ length: 10_000 }, (_, index) => `${index}.mp4`));
        const toVideo = jest.spyOn(videoUtils, 'toVideo');

        await renderBrowser();
        await screen.findByText('0.mp4');

        const fileKeys = new Set(toVideo.mock.calls.map(([{ fileKey }]) => fileKey));
        expect(fileKeys).toContain('0.mp4');
        expect(fileKeys.size).toBeLessThan(100);
    });

    it('trusts the current network for the opened source', async () => {
        const trustCurrentNetwork = jest.spyOn(app.sources, 'trustCurrentNetwork');

        await renderBrowser();

        expect(trustCurrentNetwork).toHaveBeenCalledWith(FAKE_ACCOUNT_ID);
    });
});

describe('navigation', () => {
    it('opens a directory whose name holds URL syntax', async () => {
        app.source.addFiles('100%25 #1 & 雪?/e.mp4');
        await renderBrowser();

        await findAndPressButton('100%25 #1 & 雪?, folder');

        expect(await screen.findByText('e.mp4')).toBeOnTheScreen();
    });

    it('returns to an ancestor from the breadcrumb', async () => {
        await renderBrowser();
        await findAndPressButton('Trips, folder');
        await findAndPressButton('Italy, folder');

        await act(async () => fireEvent.press(screen.getByRole('link', { name: 'Home NAS' })));

        expect(await getVideoNames()).toEqual(['a.mp4', 'c.MKV']);
    });

    it.each([
        ['en', 900],
        ['ar', -900],
    ])('in %s, scrolls the breadcrumb to its end at x=%i', async (language, expectedX) => {
        app.settings.updatePreferences({ language });
        await renderBrowser({ ...ROOT, breadcrumbs: [{ directoryKey: 'Trips', name: 'Trips' }] });

        fireEvent(screen.getByRole('link', { name: 'Home NAS' }), 'contentSizeChange', 900, 44);

        expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({
            x: expectedX,
            animated: false,
        });
    });

    it('opens an ancestor that was never on the stack', async () => {
        await renderBrowser({ ...ROOT, breadcrumbs: [{ directoryKey: 'Trips', name: 'Trips' }] });

        await act(async () => fireEvent.press(screen.getByRole('link', { name: 'Home NAS' })));

        expect(await getVideoNames()).toEqual(['a.mp4', 'c.MKV']);
    });
});

describe('banners and states', () => {
    it.each([
        [2 * HOUR_MS, 'You’re offline. This list was updated 2 hours ago.'],
        [48 * HOUR_MS, 'You’re offline. This list was updated 2 days ago and may be out of date.'],
    ])('offline, dates a listing of age %i ms', async (ageMs, expectedMessage) => {
        await cacheRoot(ageMs);
        app.platform.network.setType('offline');

        await renderBrowser();

        expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
    });

    it('marks a stale listing until the source answers', async () => {
        await cacheRoot(25 * HOUR_MS);
        stallListings();

        await renderBrowser();

        expect(
            await screen.findByText(/updated 1 day ago and may be out of date/),
        ).toBeOnTheScreen();
    });

    it('loads an uncached directory when the network returns', async () => {
        app.platform.network.setType('offline');
        await renderBrowser();
        await screen.findByText('You’re offline');

        await act(async () => app.platform.network.setType('wifi'));

        expect(await screen.findByText('a.mp4')).toBeOnTheScreen();
    });

    it('keeps the cached rows and names the cause when the source times out', async () => {
        await cacheRoot(HOUR_MS);
        app.source.failure = new SourceError('timeout', 'Request timed out');

        await renderBrowser();

        await screen.findByText(
            'Home NAS took too long to answer. This list was updated 1 hour ago.',
        );
        expect(await getVideoNames()).toEqual(['a.mp4', 'c.MKV']);
    });

    it('recovers from a failure with Retry', async () => {
        app.source.failure = new SourceError('hostUnreachable', 'Connection failed');
        await renderBrowser();
        await screen.findByText('Can’t open this folder');
        app.source.failure = null;

        await findAndPressButton('Retry');

        expect(await screen.findByText('a.mp4')).toBeOnTheScreen();
    });

    it('offers Reconnect when the credentials are refused', async () => {
        app.source.failure = new SourceError('unauthorized', 'status=401');
        const view = await renderBrowser();

        await findAndPressButton('Reconnect');

        expect(view.getPathname()).toBe('/connect/webdav');
    });

    it('lists again after the account is reconnected', async () => {
        app.source.failure = new SourceError('unauthorized', 'status=401');
        await renderBrowser();
        await screen.findByRole('button', { name: 'Reconnect' });
        app.source.failure = null;

        await act(() => app.addFakeAccount());

        expect(await screen.findByText('a.mp4')).toBeOnTheScreen();
    });

    it('says so when its account is removed', async () => {
        await renderBrowser();

        await act(() => app.accountRemoval.removeAccount(FAKE_ACCOUNT_ID, 'everywhere'));

        expect(screen.getByText('This source was removed')).toBeOnTheScreen();
    });

    it('lets the user share more videos under limited access', async () => {
        Object.assign(app.platform.mediaLibrary, {
            permission: 'limited',
            paths: ['x.mp4'],
            unselectedPaths: ['y.mp4'],
        });
        await renderBrowser({ ...ROOT, accountId: (await connectLocalSource(app, 'Phone'))! });

        await findAndPressButton('Select more');

        expect(await screen.findByText('y.mp4')).toBeOnTheScreen();
    });
});

describe('scans', () => {
    async function startScan(actionName: RegExp) {
        await findAndPressButton('Folder options');
        await findAndPressButton(actionName);
    }

    it('adds a long-pressed directory to the library', async () => {
        await renderBrowser();

        fireEvent(await screen.findByRole('button', { name: 'Trips, folder' }), 'longPress');
        await findAndPressButton(/^Add folder to library/);

        expect(await screen.findByText('Added 1 video to your library')).toBeOnTheScreen();
    });

    it('shows live counts until Cancel', async () => {
        const listDirectory = app.source.listDirectory.bind(app.source);
        app.source.listDirectory = (key, options) =>
            key === 'Trips'
                ? new Promise((resolve) =>
                      options.signal?.addEventListener('abort', () => resolve()),
                  )
                : listDirectory(key, options);
        await renderBrowser();
        await startScan(/^Add folder to library/);
        await screen.findByText('2 videos · 1 folder');

        await findAndPressButton('Cancel');

        expect(await screen.findByText('Scan stopped')).toBeOnTheScreen();
    });

    it('removes a missing video after review', async () => {
        const missingVideo = createTestVideo('gone.mp4');
        app.library.addVideos([missingVideo]);
        await renderBrowser();
        await startScan(/^Add folder to library/);

        await findAndPressButton('Review');
        expect(screen.getByText(/^gone\.mp4/)).toBeOnTheScreen();
        await findAndPressButton('Remove');

        expect(app.library.hasVideo(missingVideo.id)).toBe(false);
    });

    it('downloads a directory after naming the count', async () => {
        await renderBrowser();
        await startScan(/^Download folder/);
        await screen.findByText('Download 3 videos from Home NAS?');
        expect(app.stores.downloads.size).toBe(0);

        await findAndPressButton('Download');

        expect(app.stores.downloads.size).toBe(3);
    });
});
