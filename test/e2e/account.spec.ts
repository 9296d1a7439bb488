import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { Client } from 'pg';
import { getAccountCard, openAccountScreen, signIn } from './support/account';
import { openApp, openTab, simulateDevice } from './support/app';
import { expect } from './support/fixtures';
import { chooseVideoAction } from './support/library';
import { getButton, getRow } from './support/locators';
import { connectWebDav } from './support/serverForm';
import { test } from './support/syncFixtures';

// One worker runs the file, so the backend starts once.
test.describe.configure({ mode: 'default' });

async function goBack(page: Page): Promise<void> {
    await getButton(page, 'Back').filter({ visible: true }).click();
}

async function addWebDavSource(page: Page, login: Parameters<typeof connectWebDav>[1]) {
    await openTab(page, 'Sources');
    await page.getByRole('button', { name: 'Add source' }).first().click();
    await page.getByRole('button', { name: /^WebDAV/ }).click();
    await connectWebDav(page, login);
}

async function saveNewPlaylist(page: Page, name: string): Promise<void> {
    await page.getByRole('textbox', { name: 'Name' }).fill(name);
    await getButton(page, 'Create').click();
}

async function createPlaylist(page: Page, name: string): Promise<void> {
    await openTab(page, 'Playlists');
    await getButton(page, 'Create playlist').click();
    await saveNewPlaylist(page, name);
}

/** Starts in the folder browser, at the root of a source. */
async function addVideoToNewPlaylist(page: Page, playlistName: string): Promise<void> {
    await chooseVideoAction(page, 'Pink morning', 'Add to playlist');
    await saveNewPlaylist(page, playlistName);
}

async function syncNow(page: Page): Promise<void> {
    await getButton(page, 'Sync now').click();
    await expect(page.getByText('Up to date')).toBeVisible();
}

/** Returns every row of every table, as JSON. */
async function readDatabase(
    databaseUrl: string,
): Promise<Record<string, Record<string, unknown>[]>> {
    const client = new Client(databaseUrl);
    await client.connect();
    const tables = await client.query(
        "SELECT tablename FROM pg_tables WHERE schemaname = 'public'",
    );
    const rowsByTable: Record<string, Record<string, unknown>[]> = {};
    for (const { tablename } of tables.rows) {
        rowsByTable[tablename] = (await client.query(`SELECT * FROM ${tablename}`)).rows;
    }
    await client.end();
    return rowsByTable;
}

test('a playlist reaches a second device, greyed until its source is connected @acceptance-09', async ({
    page,
    secondPage,
    servers,
    backend,
    email,
}) => {
    await openApp(page);
    await signIn(page, backend, email);
    await goBack(page);
    await addWebDavSource(page, servers.webdav.login);
    await addVideoToNewPlaylist(page, 'Trips');

    await openApp(secondPage);
    await signIn(secondPage, backend, email);
    await syncNow(secondPage);
    await goBack(secondPage);
    await openTab(secondPage, 'Playlists');
    await getRow(secondPage, 'Trips').click({ timeout: 30_000 });

    await expect(getRow(secondPage, 'Pink morning')).toContainText(/Connect .+ to play/);
    await getRow(secondPage, 'Pink morning').click();
    await secondPage.getByRole('alertdialog').getByRole('button', { name: 'Connect' }).click();
    await connectWebDav(secondPage, servers.webdav.login);
    await expect(getRow(secondPage, 'Pink morning')).not.toContainText('to play');
});

test('the synced data of a WebDAV account holds no credential @acceptance-10', async ({
    page,
    servers,
    backend,
    email,
    requests,
}) => {
    const { url, username, password } = servers.webdav.login;
    await openApp(page);
    await addWebDavSource(page, servers.webdav.login);
    await addVideoToNewPlaylist(page, 'Trips');

    await signIn(page, backend, email);

    const database = await readDatabase(backend.databaseUrl);
    const userId = database.users?.find((user) => user.email === email)?.id;
    const records = database.records?.filter((record) => record.user_id === userId) ?? [];
    const syncRequests = requests.filter((request) => request.url.startsWith(backend.url));
    const pushBodies = syncRequests.filter((request) => request.url.endsWith('/sync/push'));
    const pushedRecords = pushBodies.flatMap(({ body }) => JSON.parse(body ?? '').records);
    for (const syncedRecords of [records, pushedRecords]) {
        const types = syncedRecords.map(({ type }) => type).sort();
        expect(types).toEqual(['playlist', 'playlistItem', 'sourceAccount']);
        expect(syncedRecords.find(({ type }) => type === 'sourceAccount').data).toEqual({
            provider: 'webdav',
            label: expect.any(String),
        });
        expect(JSON.stringify(syncedRecords)).not.toMatch(/password|token|secret|username|url/i);
        expect(JSON.stringify(syncedRecords)).not.toContain(username);
    }
    for (const credential of [password, btoa(`${username}:${password}`), url]) {
        expect(JSON.stringify([database, syncRequests])).not.toContain(credential);
    }
});

test('an offline edit appears on the other device after reconnecting, without a tap', async ({
    page,
    secondPage,
    backend,
    email,
}) => {
    for (const device of [page, secondPage]) {
        await openApp(device);
        await signIn(device, backend, email);
        await goBack(device);
    }
    await openTab(secondPage, 'Playlists');
    await simulateDevice(page, { network: 'offline' });
    await createPlaylist(page, 'Trips');
    await openTab(page, 'Settings');
    await expect(getAccountCard(page)).toContainText('1 change waiting');

    await simulateDevice(page, { network: 'wifi' });

    await expect(getRow(secondPage, 'Trips')).toBeVisible();
    await expect(getAccountCard(page)).toContainText('Synced just now');
});

test('deleting the backup pauses the other device, and deleting the account signs it out', async ({
    page,
    secondPage,
    backend,
    email,
}) => {
    for (const device of [page, secondPage]) {
        await openApp(device);
        await signIn(device, backend, email);
    }

    await getButton(page, 'Delete cloud backup').click();
    await getButton(page, 'Delete backup').click();
    await expect(secondPage.getByText(/^Your cloud backup was deleted/)).toBeVisible();
    await syncNow(secondPage);
    await getButton(page, 'Delete account').click();
    await page.getByRole('alertdialog').getByRole('button', { name: 'Delete account' }).click();

    await expect(secondPage.getByText(/^You were signed out\./)).toBeVisible();
});

test('the session survives a relaunch, and the export holds the playlist', async ({
    page,
    backend,
    email,
}) => {
    await openApp(page);
    await createPlaylist(page, 'Trips');
    await signIn(page, backend, email);
    await page.goto('/');
    await openAccountScreen(page);

    const download = page.waitForEvent('download');
    await page.getByRole('button', { name: /^Export my backup/ }).click();

    const backup = JSON.parse(await readFile(await (await download).path(), 'utf8'));
    expect(backup).toMatchObject({ user: { email }, records: [{ data: { name: 'Trips' } }] });
});
