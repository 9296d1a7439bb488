import { generateVideos, toLibraryRecords } from '@test/fixtures/generateVideos';
import { pressButton } from '@test/fixtures/pressButton';
import { renderApp } from '@test/fixtures/renderApp';
import { saveProgress } from '@test/fixtures/saveProgress';
import { createTestVideo, FAKE_ACCOUNT_ID, startTestApp } from '@test/fixtures/startTestApp';
import type { TestApp } from '@test/fixtures/startTestApp';
import { chooseVideoAction, getRowTitles, getVideoRow } from '@test/fixtures/videoLists';
import { act, fireEvent, screen } from '@testing-library/react-native';

const alps = createTestVideo('Alps at dawn.mp4');
const cafe = createTestVideo('Café tour.mp4');
const zoo = createTestVideo('Zoo.mp4', { accountId: 'office' });
let app: TestApp;

beforeEach(async () => {
    app = await startTestApp();
});

async function renderLibrary() {
    await app.addFakeAccount();
    await app.addFakeAccount('office', 'Office');
    for (const video of [alps, cafe, zoo]) app.library.addVideos([video]);
    return renderApp(app);
}

async function searchFor(query: string) {
    fireEvent.changeText(screen.getByRole('searchbox'), query);
    await act(() => jest.advanceTimersByTimeAsync(10));
}

describe('empty states', () => {
    it('opens Sources from "Add your first source"', async () => {
        const view = await renderApp(app);

        await act(async () => pressButton('Add your first source'));

        expect(view.getPathname()).toBe('/sources');
    });

    it('invites browsing when a source exists and nothing is saved', async () => {
        await app.addFakeAccount();
        await renderApp(app);

        expect(screen.getByRole('button', { name: 'Browse your sources' })).toBeOnTheScreen();
    });
});

describe('list', () => {
    it('sorts by name after that choice', async () => {
        await renderLibrary();
        expect(getRowTitles()).toEqual(['Zoo', 'Café tour', 'Alps at dawn']);

        pressButton('Sort by');
        fireEvent.press(screen.getByRole('radio', { name: 'Name' }));

        expect(getRowTitles()).toEqual(['Alps at dawn', 'Café tour', 'Zoo']);
    });

    it('filters by source', async () => {
        await renderLibrary();

        fireEvent.press(screen.getByRole('radio', { name: 'Office' }));

        expect(getRowTitles()).toEqual(['Zoo']);
    });

    it('drops the filter when its account is removed', async () => {
        await renderLibrary();
        fireEvent.press(screen.getByRole('radio', { name: 'Office' }));

        await act(() => app.accountRemoval.removeAccount('office', 'everywhere'));

        expect(getRowTitles()).toEqual(['Café tour', 'Alps at dawn']);
    });

    it('shows a record that arrives from another device', async () => {
        await renderLibrary();

        act(() => app.stores.libraryEntries.putMany(toLibraryRecords([createTestVideo('B.mp4')])));

        expect(getRowTitles()).toContain('B');
    });

    it('mounts about one screen of rows for 50,000 videos', async () => {
        const videos = generateVideos({ count: 50_000, accountIds: [FAKE_ACCOUNT_ID] });
        app.stores.libraryEntries.putMany(toLibraryRecords(videos));

        await renderLibrary();

        expect(getRowTitles().length).toBeGreaterThan(8);
        expect(getRowTitles().length).toBeLessThan(30);
    });
});

describe('search', () => {
    it('ignores case, accents and word order', async () => {
        await renderLibrary();

        await searchFor(' TOUR cafe ');

        expect(getRowTitles()).toEqual(['Café tour']);
    });

    it('finds a video in a cached listing while offline, and a saved one only once', async () => {
        app.source.addFiles('Alps at dawn.mp4', 'Alps by train.mp4');
        await renderLibrary();
        await act(() => app.directories.getEntries(FAKE_ACCOUNT_ID, ''));
        act(() => app.platform.network.setType('offline'));

        await searchFor('alps');

        expect(getRowTitles()).toEqual(['Alps at dawn', 'Alps by train']);
    });

    it('opens the directory of a result from "Show in folder"', async () => {
        app.source.addFiles('Alps by train.mp4');
        const view = await renderLibrary();
        await act(() => app.directories.getEntries(FAKE_ACCOUNT_ID, ''));
        await searchFor('train');

        chooseVideoAction('Alps by train', 'Show in folder');
        await act(() => jest.advanceTimersByTimeAsync(10));

        expect(view.getPathname()).toBe('/sources/browse');
    });

    it('offers every source when the filtered one has no match', async () => {
        await renderLibrary();
        fireEvent.press(screen.getByRole('radio', { name: 'Office' }));
        await searchFor('alps');

        pressButton('Search all sources');

        expect(getRowTitles()).toEqual(['Alps at dawn']);
    });

    it('keeps the library matches when the listings cannot be read', async () => {
        jest.spyOn(app.directories, 'getCachedListings').mockRejectedValue(new Error('I/O error'));
        await renderLibrary();

        await searchFor('alps');

        expect(screen.getByText('Your folders couldn’t be searched.')).toBeOnTheScreen();
        expect(getRowTitles()).toEqual(['Alps at dawn']);
    });
});

describe('Continue watching', () => {
    const unsaved = createTestVideo('Lake.mp4');

    it.each([
        [600_000, 'Lake · 9 min left'],
        [null, 'Lake · Stopped at 1:00'],
    ])('labels a video outside the library with durationMs=%s', async (durationMs, label) => {
        saveProgress(app, unsaved, { durationMs });

        await renderLibrary();

        expect(screen.getByRole('button', { name: label })).toBeOnTheScreen();
    });

    it('removes a video, and restores it on Undo', async () => {
        saveProgress(app, unsaved);
        await renderLibrary();

        chooseVideoAction('Lake', 'Remove from Continue watching');
        expect(screen.queryByText('Continue watching')).toBeNull();
        pressButton('Undo');

        expect(getVideoRow('Lake')).toHaveAccessibleName('Lake · 9 min left');
    });

    it('is hidden while "Resume playback" is off', async () => {
        saveProgress(app, unsaved);
        app.settings.updatePreferences({ resume: false });

        await renderLibrary();

        expect(screen.queryByText('Continue watching')).toBeNull();
    });
});
