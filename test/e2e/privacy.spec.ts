import type { StandIns } from '@dev/servers/startStandIns';
import type { Page } from '@playwright/test';
import { signIn } from './support/account';
import { openApp, openTab } from './support/app';
import { expect } from './support/fixtures';
import { chooseVideoAction } from './support/library';
import { getButton } from './support/locators';
import { CLOUD_PROVIDERS, connectCloudAccount } from './support/oauth';
import { waitForPlayback } from './support/player';
import { connectS3, connectWebDav } from './support/serverForm';
import { pickProvider } from './support/sources';
import { test } from './support/syncFixtures';

const SECRET_FIELD_PATTERN = /"(?:password|secretKey|accessToken|refreshToken)":"([^"]+)"/g;

/** Records what the page itself contacts, logs and writes. The gateway records the rest. */
async function recordActivity(page: Page) {
    const activity = { pageUrls: [], logLines: [], rows: [], secrets: [] };
    page.on('request', (request) => activity.pageUrls.push(request.url()));
    page.on('websocket', (socket) => activity.pageUrls.push(socket.url()));
    page.on('console', (message) => activity.logLines.push(message.text()));
    await page.exposeFunction('recordWrite', (table, text) => activity[table]?.push(text));
    await page.addInitScript(() => {
        const { put } = IDBObjectStore.prototype;
        IDBObjectStore.prototype.put = function (value, key) {
            globalThis.recordWrite(this.name, `${key} ${value}`);
            return put.call(this, value, key);
        };
    });
    return activity;
}

/** Starts at the root of a new source. Saves, plays and downloads a video. */
async function useSource(page: Page): Promise<void> {
    await chooseVideoAction(page, 'Pink morning', 'Add to library');
    await page.getByRole('button', { name: /^Pink morning/ }).click();
    await waitForPlayback(page);
    await getButton(page, 'Minimize player').click();
    await getButton(page, 'Stop playback').click();
    await chooseVideoAction(page, 'Pink morning', 'Download');
    await page.getByRole('button', { name: /^Pink morning.*Downloaded/ }).waitFor();
    await getButton(page, 'Back').click();
}

async function useEverySource(page: Page, servers: StandIns): Promise<void> {
    await openTab(page, 'Sources');
    for (const { name } of CLOUD_PROVIDERS) {
        await connectCloudAccount(page, name);
        await useSource(page);
    }
    await pickProvider(page, 'WebDAV');
    await connectWebDav(page, servers.webdav.login);
    await useSource(page);
    await pickProvider(page, 'S3 storage');
    await connectS3(page, servers.s3.login);
    await useSource(page);
}

const getHosts = (urls: string[]) =>
    new Set(urls.filter((url) => /^(http|ws)/.test(url)).map((url) => new URL(url).host));
const findLeaks = (secrets: string[], recorded: unknown) =>
    secrets.filter((secret) => JSON.stringify(recorded).includes(secret));

test('a full run contacts only the sources and the sync server, and leaks no credential', async ({
    page,
    servers,
    backend,
    email,
    requests,
    baseURL,
}) => {
    test.setTimeout(300_000);
    const activity = await recordActivity(page);
    const getContactedHosts = () =>
        getHosts([...activity.pageUrls, ...requests.map(({ url }) => url)]);
    const sourceUrls = [
        servers.webdav.url,
        servers.s3.url,
        ...CLOUD_PROVIDERS.flatMap(({ id }) => [
            servers.oauth[id].url,
            servers.oauth[id].fileHostUrl,
            servers.oauth[id].linkHostUrl,
        ]),
    ];

    await openApp(page);
    await useEverySource(page, servers);
    expect([...getHosts([baseURL, ...sourceUrls])], 'signed out').toEqual(
        expect.arrayContaining([...getContactedHosts()]),
    );

    await signIn(page, backend, email);
    expect([...getHosts([baseURL, ...sourceUrls, backend.url])], 'signed in').toEqual(
        expect.arrayContaining([...getContactedHosts()]),
    );

    const syncRequests = requests.filter(({ url }) => url.startsWith(backend.url));
    const sourceRequests = requests.filter(({ url }) => !url.startsWith(backend.url));
    const getAuthorizations = (sent: typeof requests) =>
        sent.flatMap(
            ({ headers }) => new Headers(headers).get('authorization')?.split(' ').at(-1) ?? [],
        );
    const storedSecrets = [...activity.secrets.join().matchAll(SECRET_FIELD_PATTERN)].map(
        ([, value]) => value,
    );
    const cloudSecrets = [
        ...storedSecrets,
        ...getAuthorizations(sourceRequests),
        ...sourceRequests
            .map(({ url }) => url)
            .filter((url) => url.includes('?') || !url.startsWith(servers.webdav.url)),
    ];
    const allSecrets = [...cloudSecrets, ...getAuthorizations(syncRequests)];

    // Four token pairs, a password and a secret key.
    expect(new Set(storedSecrets).size).toBe(10);
    expect(JSON.stringify(syncRequests).match(/libraryEntry/g).length).toBeGreaterThanOrEqual(6);
    expect(findLeaks(allSecrets, activity.rows), 'in AsyncStorage').toEqual([]);
    expect(findLeaks(allSecrets, activity.logLines), 'in the log').toEqual([]);
    expect(findLeaks(cloudSecrets, syncRequests), 'sent to the sync server').toEqual([]);
});
