import type { FileTree } from '@dev/servers/FileTree';
import { toRouteParams } from '@/hooks/browser/directoryRoute';
import { openTab, simulateDevice } from './support/app';
import { expect, test } from './support/fixtures';
import { getButtonByPrefix } from './support/locators';
import {
    chooseMenuAction,
    openDirectory,
    openWebDavApp,
    WEBDAV_ACCOUNT_ID,
} from './support/sources';

const MODIFIED_AT = '2026-08-14T10:00:00.000Z';

function addArchive(files: FileTree, videoCount: number) {
    for (let index = 1; index <= videoCount; index += 1) {
        const path = `Archive/Clip ${index}.mp4`;
        files.putFile({ path, content: Buffer.of(0), modifiedAt: MODIFIED_AT });
    }
}

test('opens subfolders and returns through the breadcrumb', async ({ page, servers }) => {
    await openWebDavApp(page, servers, '/sources');
    await getButtonByPrefix(page, 'Home NAS').click();
    await openDirectory(page, 'Trips');
    await openDirectory(page, 'Morocco');
    await expect(getButtonByPrefix(page, 'Desert road at noon.mp4')).toBeVisible();

    await page.getByRole('link', { name: 'Home NAS' }).click();
    await expect(getButtonByPrefix(page, 'Pink morning.mp4')).toBeVisible();
    await page.getByRole('button', { name: 'Back' }).click();

    await expect(page.getByRole('heading', { name: 'Sources' })).toBeVisible();
});

test('reopens a folder with URL syntax in its name after a relaunch', async ({
    page,
    servers,
    files,
}) => {
    const name = '100%25 #1 & 雪?';
    files.putFile({ path: `${name}/a.mp4`, content: Buffer.of(0), modifiedAt: MODIFIED_AT });
    await openWebDavApp(page, servers);
    await openDirectory(page, name);

    await page.reload();

    await expect(getButtonByPrefix(page, 'a.mp4')).toBeVisible();
});

test('scrolls 10,000 entries with a bounded number of rows', async ({ page, servers, files }) => {
    addArchive(files, 10_000);
    await openWebDavApp(page, servers);
    await openDirectory(page, 'Archive');
    await getButtonByPrefix(page, 'Clip 1.mp4').hover();

    await expect(async () => {
        await page.mouse.wheel(0, 2_000_000);
        await expect(getButtonByPrefix(page, 'Clip 10000.mp4')).toBeInViewport({ timeout: 1000 });
    }).toPass();

    expect(await getButtonByPrefix(page, 'Clip ').count()).toBeLessThan(60);
});

test('scrolls to the highlighted file', async ({ page, servers, files }) => {
    addArchive(files, 1000);
    const breadcrumbs = [{ directoryKey: 'Archive', name: 'Archive' }];
    const params = toRouteParams({
        location: { accountId: WEBDAV_ACCOUNT_ID, breadcrumbs },
        highlightedFileKey: 'Archive/Clip 700.mp4',
    });

    await openWebDavApp(page, servers, `/sources/browse?${new URLSearchParams(params)}`);

    await expect(getButtonByPrefix(page, 'Clip 700.mp4')).toBeInViewport();
});

test('shows only cached folders after an offline relaunch', async ({ page, servers }) => {
    await openWebDavApp(page, servers);
    await openDirectory(page, 'Trips');
    await getButtonByPrefix(page, 'Summit.mp4').waitFor();
    await simulateDevice(page, { network: 'offline' });
    await page
        .getByText(/^You’re offline. This list was updated/)
        .last()
        .waitFor();
    await page.goto('/sources');
    const requestCount = servers.webdav.requests.length;

    await getButtonByPrefix(page, 'Home NAS').click();
    await openDirectory(page, 'Trips');
    await expect(getButtonByPrefix(page, 'Summit.mp4')).toBeVisible();
    await expect(page.getByRole('alert')).toHaveText(
        'You’re offline. This list was updated just now.',
    );
    await openDirectory(page, 'Morocco');

    await expect(page.getByText('This folder isn’t saved on this phone yet.')).toBeVisible();
    expect(servers.webdav.requests).toHaveLength(requestCount);
});

test('adds a folder to the library, then removes a deleted file', async ({
    page,
    servers,
    files,
}) => {
    await openWebDavApp(page, servers);
    await openDirectory(page, 'Trips');
    await chooseMenuAction(page, 'Folder options', 'Add folder to library');
    await page.getByText('Added 4 videos to your library').last().waitFor();
    files.removeFile('Trips/Summit.mp4');

    await chooseMenuAction(page, 'Folder options', 'Add folder to library');
    await page.getByRole('button', { name: 'Review' }).click();
    await page.getByRole('alertdialog').getByRole('button', { name: 'Remove' }).click();
    await openTab(page, 'Library');

    await expect(getButtonByPrefix(page, 'Desert road at noon ·')).toBeVisible();
    await expect(getButtonByPrefix(page, 'Summit ·')).toHaveCount(0);
});

test('downloads a folder', async ({ page, servers }) => {
    await openWebDavApp(page, servers);
    await openDirectory(page, 'Family');

    await chooseMenuAction(page, 'Folder options', 'Download folder');
    await page.getByRole('button', { name: 'Download', exact: true }).click();

    await expect(page.getByRole('button', { name: /\.mp4 · .*Downloaded/ })).toHaveCount(2);
});
