import type { Page } from '@playwright/test';
import { findAxeViolations, findLayoutViolations } from './support/accessibility';
import { openPreparedApp, openTab, simulateDevice } from './support/app';
import { expect, test } from './support/fixtures';
import { addListedAccount, chooseVideoAction } from './support/library';
import { getRow } from './support/locators';

test.use({ viewport: { width: 320, height: 568 }, contextOptions: { reducedMotion: 'reduce' } });

/** Audits the visible screen at the default text size and at 200%. */
async function expectAccessibleScreen(page: Page): Promise<void> {
    expect(await findAxeViolations(page)).toEqual([]);
    for (const fontScale of [2, 1]) {
        await simulateDevice(page, { fontScale });
        await expect.poll(() => findLayoutViolations(page)).toEqual([]);
    }
}

test('onboarding is accessible', async ({ page }) => {
    await page.goto('/');
    await page.getByRole('button', { name: 'Continue' }).waitFor();

    await expectAccessibleScreen(page);
});

test('the audit reports an unnamed, small or overflowing control', async ({ page }) => {
    await page.setContent(`
        <button style="width: 44px; height: 44px"></button>
        <button style="width: 44px; height: 30px">Low</button>
        <button style="width: 400px; height: 44px">Wide</button>
        <div tabindex="0" style="height: 44px">Plain</div>`);

    expect(await findAxeViolations(page)).toEqual(['button-name: <button></button>']);
    expect(await findLayoutViolations(page)).toEqual([
        'no role: Plain',
        'small target: Low',
        'beyond the screen: Wide',
    ]);
});

test.describe('with a library', () => {
    test.beforeEach(async ({ page, servers }) => {
        await openPreparedApp(page, async (app) => {
            const { getVideo } = await addListedAccount(app, servers, 'gdrive');
            const videos = [getVideo('Dolomites, day 2'), getVideo('Summit')];
            app.library.addVideos(videos);
            app.playlists.addVideos(app.playlists.createPlaylist('Trips'), videos);
        });
        await getRow(page, 'Summit').waitFor();
    });

    test('every tab is accessible', async ({ page }) => {
        for (const name of ['Library', 'Sources', 'Playlists', 'Downloads', 'Settings']) {
            await openTab(page, name);
            await page.getByRole('heading', { name, exact: true }).waitFor();
            await expectAccessibleScreen(page);
        }
    });

    test('a playlist and the player are accessible', async ({ page }) => {
        await openTab(page, 'Playlists');
        await getRow(page, 'Trips').click();
        await page.getByRole('button', { name: 'Play all' }).waitFor();
        await expectAccessibleScreen(page);

        await page.getByRole('button', { name: 'Play all' }).click();
        await page.getByRole('slider').waitFor();
        await expectAccessibleScreen(page);
    });

    test('a toast appears above the mini player', async ({ page }) => {
        await getRow(page, 'Dolomites, day 2').click();
        await page.getByRole('button', { name: 'Minimize player' }).click();

        await chooseVideoAction(page, 'Summit', 'Remove from library');

        const toast = (await page.getByRole('status').boundingBox())!;
        const miniPlayer = (await page
            .getByRole('button', { name: /^Open player/ })
            .boundingBox())!;
        expect(toast.y + toast.height).toBeLessThan(miniPlayer.y);
    });
});
