import type { FileTree } from '@dev/servers/FileTree';
import { getEntityTag } from '@dev/servers/sendFileContent';
import type { StandIns } from '@dev/servers/startStandIns';
import type { Page } from '@playwright/test';
import { openPreparedApp, openTab, simulateDevice } from './support/app';
import { expect, test } from './support/fixtures';
import { chooseVideoAction } from './support/library';
import { createWebDavVideo, saveWebDavAccount } from './support/sources';

const VIDEO_PATH = 'Trips/Summit.mp4';

function openLibraryWithVideo(page: Page, servers: StandIns, files: FileTree): Promise<void> {
    return openPreparedApp(page, async (app) => {
        await saveWebDavAccount(app, servers);
        app.library.addVideos([createWebDavVideo(VIDEO_PATH, files)]);
    });
}

const getCompletedHeading = (page: Page) => page.getByRole('heading', { name: 'On this phone' });

test(
    'a download on cellular waits for Wi-Fi',
    { tag: '@acceptance-07' },
    async ({ page, servers, files }) => {
        await openLibraryWithVideo(page, servers, files);
        await simulateDevice(page, { network: 'cellular' });

        await chooseVideoAction(page, 'Summit', 'Download');
        await openTab(page, 'Downloads');

        await expect(page.getByText('Paused · Waiting for Wi-Fi')).toBeVisible();
        await expect(page.getByText('Wi-Fi only', { exact: true })).toBeVisible();
        const downloadRequests = servers.webdav.requests.filter(
            ({ headers }) => headers.range === 'bytes=0-33554431',
        );
        expect(downloadRequests).toEqual([]);
    },
);

test(
    'a completed download plays in airplane mode',
    { tag: '@acceptance-08' },
    async ({ page, servers, files, requests }) => {
        await openLibraryWithVideo(page, servers, files);
        await chooseVideoAction(page, 'Summit', 'Download');
        await openTab(page, 'Downloads');
        await expect(getCompletedHeading(page)).toBeVisible();
        await simulateDevice(page, { network: 'offline' });
        await page.reload();
        requests.length = 0;

        await page.getByRole('button', { name: /^Summit/ }).click();

        const video = page.locator('video').first();
        await expect
            .poll(() => video.evaluate((element: HTMLVideoElement) => element.currentTime))
            .toBeGreaterThan(0);
        expect(await video.evaluate((element: HTMLVideoElement) => element.currentSrc)).toMatch(
            /^blob:/,
        );
        expect(requests).toEqual([]);
    },
);

test('a download continues from its saved bytes after a relaunch', async ({
    page,
    servers,
    files,
}) => {
    const { content } = files.getFile(VIDEO_PATH)!;
    servers.webdav.setInterceptor((request, response, next) => {
        if (request.headers.range !== 'bytes=0-33554431') return next();
        response.status(206).set({
            ETag: getEntityTag(files.getFile(VIDEO_PATH)!),
            'Content-Range': `bytes 0-${content.length - 1}/${content.length}`,
        });
        response.end(content.subarray(0, 5000));
    });
    await openLibraryWithVideo(page, servers, files);
    await chooseVideoAction(page, 'Summit', 'Download');
    await openTab(page, 'Downloads');
    await expect(page.getByText('The connection dropped · Trying again')).toBeVisible();

    await page.reload();
    await expect(page.getByText('Tap Resume if you trust this network')).toBeVisible();
    await page.getByRole('button', { name: 'Resume Summit' }).click();

    await expect(getCompletedHeading(page)).toBeVisible();
    expect(servers.webdav.requests.map(({ headers }) => headers.range)).toContain(
        'bytes=5000-33559431',
    );
});
