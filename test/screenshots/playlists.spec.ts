import { openApp, openPreparedApp, openTab, simulateDevice } from '@test/e2e/support/app';
import { test } from '@test/e2e/support/fixtures';
import { getRow } from '@test/e2e/support/locators';
import { getCenter, startTouchDrag } from '@test/e2e/support/touch';
import type { Services } from '@/services/createServices';
import type { Video } from '@/types/video';
import { captureScreen } from './support/capture';
import { addSampleVideos, LONG_TITLE, withLongNames } from './support/library';

const LONG_NAME = LONG_TITLE.slice(0, 79);

function addPlaylists({ playlists }: Services, videos: Video[]): void {
    playlists.addVideos(playlists.createPlaylist('Trips'), videos);
    playlists.addVideos(playlists.createPlaylist('Family'), [videos[1]!, videos[7]!]);
    playlists.addVideos(playlists.createPlaylist(LONG_NAME), withLongNames(videos));
    playlists.createPlaylist('Watch later');
}

test('empty', async ({ page }) => {
    await openApp(page);
    await openTab(page, 'Playlists');
    await captureScreen(page, 'empty');

    await page.getByRole('button', { name: 'Create playlist' }).click();
    await page.getByRole('button', { name: 'Create', exact: true }).click();
    await captureScreen(page, 'create-error');

    await page.goto('/playlists/unknown');
    await page.getByText('This playlist was deleted').waitFor();
    await captureScreen(page, 'detail-deleted');
});

test.describe('with playlists', () => {
    test.beforeEach(({ page, servers }) =>
        openPreparedApp(
            page,
            async (app) => addPlaylists(app, await addSampleVideos(app, servers)),
            '/playlists',
        ),
    );

    test('list', async ({ page }) => {
        await getRow(page, 'Family').locator('img').waitFor();
        await captureScreen(page, 'list');

        await page.getByRole('button', { name: 'More actions for Trips' }).click();
        await captureScreen(page, 'menu');

        await page.getByRole('button', { name: 'Delete playlist' }).click();
        await captureScreen(page, 'delete');
    });

    test('detail', async ({ page }) => {
        await getRow(page, 'Trips').click();
        await getRow(page, 'Desert road at noon').locator('img').waitFor();
        await captureScreen(page, 'detail');

        const handle = page.getByRole('button', { name: 'Reorder Pink morning' });
        const liftFinger = await startTouchDrag(page, await getCenter(handle), { x: 0, y: -100 });
        await captureScreen(page, 'detail-dragging');
        await liftFinger();

        await simulateDevice(page, { network: 'offline' });
        await captureScreen(page, 'detail-offline');
    });

    test('detail with long names', async ({ page }) => {
        await getRow(page, LONG_NAME.trim()).click();
        await captureScreen(page, 'detail-long-names');
    });

    test('detail without items', async ({ page }) => {
        await getRow(page, 'Watch later').click();
        await captureScreen(page, 'detail-empty');
    });
});

test('right to left', async ({ page, servers }) => {
    await openPreparedApp(
        page,
        async (app) => {
            addPlaylists(app, await addSampleVideos(app, servers));
            app.settings.updatePreferences({ language: 'ar' });
        },
        '/playlists',
    );
    await getRow(page, 'Trips').click();
    await captureScreen(page, 'detail-arabic');
});
