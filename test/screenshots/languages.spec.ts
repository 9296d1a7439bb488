import { startSyncStandIn } from '@dev/sync/stand-in/startSyncStandIn';
import type { Page } from '@playwright/test';
import { openPreparedApp, openTab, simulateDevice } from '@test/e2e/support/app';
import { test } from '@test/e2e/support/fixtures';
import { getButton, getRow } from '@test/e2e/support/locators';
import { dragSeekBar, waitForPlayback } from '@test/e2e/support/player';
import type { LanguageCode } from '@/constants/languages';
import { createI18n } from '@/i18n/createI18n';
import type { Services } from '@/services/createServices';
import type { Video } from '@/types/video';
import { captureScreen } from './support/capture';
import { addSampleVideos } from './support/library';

const LANGUAGES = (process.env.SCREENSHOT_LANGUAGES ?? 'ar,de,ja,hi').split(',') as LanguageCode[];
const MIXED_DIRECTION_NAMES = ['Holiday رحلة البحر (2).mp4', 'رحلة البحر S01E02 (4K).mp4'];

function fillApp(app: Services, videos: Video[]): void {
    const renamedVideos = videos.map((video, index) => ({
        ...video,
        name: MIXED_DIRECTION_NAMES[index] ?? video.name,
    }));
    app.library.addVideos(renamedVideos);
    app.settings.updateDeviceSettings({ librarySort: 'name' });
    app.library.history.markWatched([videos[5]!]);
    app.stores.playbackProgress.update(videos[5]!.id, { positionMs: 350_000, isWatched: false });
    app.playlists.addVideos(app.playlists.createPlaylist('Trips'), renamedVideos.toReversed());
    app.playlists.addVideos(app.playlists.createPlaylist('العائلة'), renamedVideos.slice(0, 2));
}

const closeSheet = (page: Page) => page.touchscreen.tap(4, 4);

for (const language of LANGUAGES) {
    const { t } = createI18n(language);
    const capture = (page: Page, name: string, isLandscape = false) =>
        captureScreen(page, `${language}-${name}`, { schemes: ['light'], isLandscape });

    test.describe(language, () => {
        test.use({ locale: language });

        test('a new user', async ({ page, servers, appConfig }) => {
            const syncServer = await startSyncStandIn();
            appConfig.syncServerUrl = syncServer.url;
            await page.goto('/');
            await getButton(page, t('common.continue')).waitFor();
            await capture(page, 'onboarding');
            await getButton(page, t('common.continue')).click();
            await capture(page, 'library-empty');
            await getButton(page, t('sources.empty.action')).click();
            await capture(page, 'provider-picker');

            await getRow(page, 'WebDAV').click();
            await page.getByRole('textbox').first().fill(servers.webdav.login.url);
            await capture(page, 'webdav-form');
            await getButton(page, t('common.save')).click();
            await capture(page, 'webdav-dialog');
            await page.goto('/connect/s3');
            await page.getByRole('textbox').first().waitFor();
            await capture(page, 's3-form');

            await page.goto('/settings');
            await page.getByText(t('account.card.signedOutTitle')).waitFor();
            await capture(page, 'settings');
            await page.getByText(t('account.card.signedOutTitle')).click();
            await capture(page, 'account');
            await getButton(page, t('account.signIn')).click();
            await page.getByRole('textbox').fill('viewer@example.com');
            await getButton(page, t('account.email.submit')).click();
            const codeField = page.getByRole('textbox', { name: t('account.code.label') });
            await codeField.fill('481');
            await capture(page, 'account-code');
            await codeField.fill(syncServer.standIn.codes.getCode('viewer@example.com'));
            await page.getByText(t('account.status.synced')).waitFor();
            await capture(page, 'account-signed-in');
            await syncServer.close();
        });

        test.describe('with videos', () => {
            test.beforeEach(({ page, servers }) =>
                openPreparedApp(page, async (app) => {
                    app.settings.updatePreferences({ language });
                    fillApp(app, await addSampleVideos(app, servers));
                }),
            );

            test('the tabs', async ({ page }) => {
                await getRow(page, 'Festival night').locator('img').waitFor();
                await capture(page, 'library');
                await getButton(page, t('videos.moreActions', { title: 'Festival night' })).click();
                await capture(page, 'video-actions');
                await getButton(page, t('videos.actions.select')).click();
                await capture(page, 'selection');
                await getButton(page, t('videos.selection.close')).click();

                await openTab(page, t('common.tabs.sources'));
                await capture(page, 'sources');
                await getRow(page, 'Home NAS').click();
                await page.getByText('Trips', { exact: true }).click();
                await page.getByText('Summit.mp4').waitFor();
                await capture(page, 'browser');

                await openTab(page, t('common.tabs.playlists'));
                await capture(page, 'playlists');
                await getRow(page, 'Trips').click();
                await capture(page, 'playlist-detail');

                await simulateDevice(page, { network: 'cellular' });
                await getButton(page, t('playlists.downloadAll')).click();
                await openTab(page, t('common.tabs.downloads'));
                await capture(page, 'downloads-waiting');
                await simulateDevice(page, { network: 'wifi' });
                await page.getByRole('heading', { name: t('downloads.onThisPhone') }).waitFor();
                await capture(page, 'downloads');
            });

            test('the Player', async ({ page }) => {
                await getRow(page, 'Dolomites, day 2').last().click();
                await waitForPlayback(page);
                await getButton(page, t('player.pause')).click();
                await dragSeekBar(page, 0.3);
                await capture(page, 'player');
                await page.getByRole('button', { name: t('player.queue.title') }).click();
                await capture(page, 'queue');
                await closeSheet(page);
                await getButton(page, t('subtitles.title')).click();
                await capture(page, 'subtitles');
                await closeSheet(page);
                await getButton(page, t('player.enterFullscreen')).click();
                await capture(page, 'player-landscape', true);
            });
        });
    });
}
