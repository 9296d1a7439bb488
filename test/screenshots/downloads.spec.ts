import type { FileTree } from '@dev/servers/FileTree';
import type { StandIns } from '@dev/servers/startStandIns';
import type { Page } from '@playwright/test';
import { openApp, openPreparedApp, openTab, simulateDevice } from '@test/e2e/support/app';
import { expect, test } from '@test/e2e/support/fixtures';
import { chooseVideoAction } from '@test/e2e/support/library';
import { getButton } from '@test/e2e/support/locators';
import { createWebDavVideo, saveWebDavAccount } from '@test/e2e/support/sources';
import type { LanguageCode } from '@/constants/languages';
import { getPartialFileName, getVideoFileName } from '@/services/downloads/downloadFiles';
import type { Download } from '@/types/download';
import { captureScreen } from './support/capture';

const MIXED_DOWNLOADS: [path: string, fractionDone: number, fields: Partial<Download>][] = [
    ['Trips/Summit.mp4', 0.62, { state: 'queued' }],
    ['Pink morning.mp4', 0.2, { state: 'paused' }],
    ['Family/Festival night.mp4', 0, { state: 'failed', failure: 'notEnoughSpace' }],
    ['Trips/Dolomites, day 2.mp4', 1, { state: 'done' }],
    ['Trips/Morocco/Desert road at noon.mp4', 1, { state: 'done' }],
    ['Trips/Lake crossing.mp4', 1, { state: 'done' }],
];

function openMixedDownloads(
    page: Page,
    servers: StandIns,
    files: FileTree,
    language: LanguageCode = 'en',
) {
    return openPreparedApp(
        page,
        async (app) => {
            app.settings.updatePreferences({ language });
            await saveWebDavAccount(app, servers);
            app.downloads.stop();
            for (const [path, fractionDone, fields] of MIXED_DOWNLOADS) {
                const video = createWebDavVideo(path, files);
                const { content } = files.getFile(path)!;
                const bytesDone = Math.round(content.length * fractionDone);
                const fileName =
                    fractionDone === 1 ? getVideoFileName(video) : getPartialFileName(video);
                await app.platform.files.downloads.writeBytes(
                    fileName,
                    content.subarray(0, bytesDone),
                );
                app.stores.downloads.put({
                    id: video.id,
                    video,
                    state: 'queued',
                    bytesDone,
                    bytesTotal: content.length,
                    remoteVersion: { validator: null, sizeBytes: content.length },
                    ...fields,
                });
            }
        },
        '/downloads',
    );
}

test('empty', async ({ page }) => {
    await openApp(page);
    await openTab(page, 'Downloads');
    await expect(page.getByText('No downloads yet')).toBeVisible();
    await captureScreen(page, 'empty');
});

test('waiting and running', async ({ page, servers, files }) => {
    // Leaves the resumed request unanswered, so that the download stays in progress.
    servers.webdav.setInterceptor((request, _response, next) => {
        if (!request.url.endsWith('Summit.mp4')) next();
    });
    await openMixedDownloads(page, servers, files);
    await expect(page.getByText('Tap Resume if you trust this network')).toBeVisible();
    await captureScreen(page, 'untrusted-network');

    await getButton(page, 'Resume Summit').click();
    await expect(page.getByRole('button', { name: 'Pause Summit' })).toBeVisible();
    await captureScreen(page, 'running');

    await simulateDevice(page, { network: 'cellular' });
    await expect(page.getByText('Waiting for Wi-Fi')).toBeVisible();
    await captureScreen(page, 'waiting-for-wifi');
    await getButton(page, 'Resume Summit on mobile data').click();
    await captureScreen(page, 'cellular-confirmation');
    await getButton(page, 'Cancel').click();

    await simulateDevice(page, { network: 'offline' });
    await expect(page.getByText('Waiting for a connection')).toBeVisible();
    await captureScreen(page, 'offline');
});

test('menus and confirmations', async ({ page, servers, files }) => {
    await openMixedDownloads(page, servers, files);
    await getButton(page, 'Cancel Summit').click();
    await captureScreen(page, 'cancel-confirmation');
    await getButton(page, 'Keep').click();

    await getButton(page, 'More options').click();
    await captureScreen(page, 'menu');
    await getButton(page, 'Delete all downloads').click();
    await captureScreen(page, 'delete-confirmation');
    await getButton(page, 'Cancel').click();

    await getButton(page, 'More actions for Dolomites, day 2').click();
    await expect(page.getByRole('button', { name: 'Delete download' })).toBeVisible();
    await captureScreen(page, 'video-actions');
});

test('a long queue with long names', async ({ page, servers, files }) => {
    await openPreparedApp(
        page,
        async (app) => {
            await saveWebDavAccount(app, servers);
            app.downloads.stop();
            const video = createWebDavVideo('Trips/Summit.mp4', files);
            app.downloads.enqueueVideos(
                Array.from({ length: 3000 }, (_, index) => ({
                    ...video,
                    id: index.toString(16).padEnd(32, 'x'),
                    name: `Part ${index + 1} of a very long walk across the Alps, from Vienna to Nice.mp4`,
                })),
            );
        },
        '/downloads',
    );
    await simulateDevice(page, { network: 'cellular' });
    await expect(page.getByRole('button', { name: 'Show all (3,000)' })).toBeVisible();
    await captureScreen(page, 'long-queue');

    await getButton(page, 'Show all (3,000)').click();
    await expect(page.getByText(/^Part 6 of/)).toBeVisible();
    expect(await page.getByRole('progressbar').count()).toBeLessThan(40);
    await captureScreen(page, 'long-queue-expanded');
});

test('the warning about an unplayable format', async ({ page, servers, files }) => {
    await openPreparedApp(page, async (app) => {
        await saveWebDavAccount(app, servers);
        app.library.addVideos([createWebDavVideo('Formats/Clip.wmv', files)]);
    });
    await chooseVideoAction(page, 'Clip', 'Download');
    await expect(page.getByText('This phone can’t play WMV')).toBeVisible();
    await captureScreen(page, 'unplayable-format');
});

test('right to left', async ({ page, servers, files }) => {
    await openMixedDownloads(page, servers, files, 'ar');
    await expect(page.getByText('Summit')).toBeVisible();
    await captureScreen(page, 'arabic');
});
