import type { Locator, Page } from '@playwright/test';
import { createI18n } from '@/i18n/createI18n';
import { openApp, openTab } from './support/app';
import { expect, test } from './support/fixtures';
import { getButton, getRow } from './support/locators';
import { dragSeekBar, openLibraryWith, playVideo, readVideo, TRIP_PATHS } from './support/player';
import { getCenter, startTouchDrag } from './support/touch';

const { t } = createI18n('ar');
const SCREEN_CENTER_X = 195;

const getCenterX = async (locator: Locator) => (await getCenter(locator)).x;

/** Measures the glyphs, because a text element is as wide as its row in either direction. */
function getTextCenterX(locator: Locator): Promise<number> {
    return locator.evaluate((element) => {
        const range = document.createRange();
        range.selectNodeContents(element);
        const { x, width } = range.getBoundingClientRect();
        return x + width / 2;
    });
}

async function getTabNamesFromLeft(page: Page): Promise<string[]> {
    return page
        .getByRole('tab')
        .evaluateAll((tabs) =>
            tabs
                .sort((a, b) => a.getBoundingClientRect().x - b.getBoundingClientRect().x)
                .map((tab) => tab.ariaLabel!),
        );
}

async function switchToArabic(page: Page): Promise<void> {
    await openTab(page, 'Settings');
    await getButton(page, /^Language/).click();
    await page.getByRole('radio', { name: 'العربية' }).click();
    await page.getByRole('heading', { name: 'الإعدادات' }).waitFor();
}

test.describe('after a switch to Arabic', { tag: '@acceptance-11' }, () => {
    const ARABIC_TAB_NAMES = ['الإعدادات', 'التنزيلات', 'القوائم', 'المصادر', 'المكتبة'];

    test.beforeEach(async ({ page, servers }) => {
        await openLibraryWith(page, servers);
        await switchToArabic(page);
    });

    test('the tabs are in Arabic and start at the right, also after a relaunch', async ({
        page,
    }) => {
        expect(await getTabNamesFromLeft(page)).toEqual(ARABIC_TAB_NAMES);

        await page.reload();

        await expect.poll(() => getTabNamesFromLeft(page)).toEqual(ARABIC_TAB_NAMES);
    });

    test('a video row has its thumbnail at the right and its menu at the left', async ({
        page,
    }) => {
        await openTab(page, t('common.tabs.library'));
        const row = getRow(page, 'Summit');

        const thumbnailX = await getCenterX(row.locator('> div').first());
        const titleX = await getTextCenterX(row.getByText('Summit'));
        const menuX = await getCenterX(
            getButton(page, t('videos.moreActions', { title: 'Summit' })),
        );

        expect(thumbnailX).toBeGreaterThan(titleX);
        expect(titleX).toBeGreaterThan(SCREEN_CENTER_X);
        expect(menuX).toBeLessThan(44);
    });

    test('the back button is at the right and points right', async ({ page }) => {
        await getButton(page, t('settings.privacy.title')).click();
        const backButton = getButton(page, t('common.back'));

        expect(await getCenterX(backButton)).toBeGreaterThan(390 - 44);
        await expect(backButton.getByText(/./)).toHaveCSS('transform', 'matrix(-1, 0, 0, 1, 0, 0)');
    });

    test('a sheet has its title and its rows at the right', async ({ page }) => {
        await getRow(page, t('settings.appearance')).click();
        const sheet = page.getByRole('dialog', { name: t('settings.appearance') });

        for (const text of [t('settings.appearance'), t('settings.appearances.dark')]) {
            expect(await getTextCenterX(sheet.getByText(text))).toBeGreaterThan(SCREEN_CENTER_X);
        }
    });

    test('a swipe to the right reveals the actions of a row at its left', async ({ page }) => {
        await openTab(page, t('common.tabs.sources'));

        const { y } = await getCenter(getRow(page, 'Home NAS'));
        const liftFinger = await startTouchDrag(page, { x: 80, y }, { x: 280, y: 0 });
        await liftFinger();

        const removeAction = page.getByText(t('common.remove'), { exact: true });
        expect(await getCenterX(removeAction)).toBeLessThan(80);
        await removeAction.tap();
        await expect(
            page.getByText(t('sources.remove.title', { source: 'Home NAS' })),
        ).toBeVisible();
    });

    test('the seek bar and the transport controls keep their direction', async ({ page }) => {
        await openTab(page, t('common.tabs.library'));
        await playVideo(page, TRIP_PATHS[0]!);

        await dragSeekBar(page, 0.8);

        await expect.poll(async () => (await readVideo(page)).seconds).toBeGreaterThan(470);
        expect(await getCenterX(getButton(page, t('player.next')))).toBeGreaterThan(
            await getCenterX(getButton(page, t('player.previous'))),
        );
    });
});

test('a switch back to English restores the direction', async ({ page }) => {
    await openApp(page);
    await switchToArabic(page);

    await getRow(page, t('settings.language')).click();
    await page.getByRole('radio', { name: 'English' }).click();

    await expect
        .poll(() => getTabNamesFromLeft(page))
        .toEqual(['Library', 'Sources', 'Playlists', 'Downloads', 'Settings']);
});
