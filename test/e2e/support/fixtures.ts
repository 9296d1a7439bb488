import path from 'node:path';
import type { ProxiedRequest } from '@dev/gateway/createProxyRouter';
import { startGateway } from '@dev/gateway/startGateway';
import { loadSampleFiles } from '@dev/samples/loadSampleFiles';
import { FileTree } from '@dev/servers/FileTree';
import { startStandIns, type StandIns } from '@dev/servers/startStandIns';
import { test as baseTest, expect } from '@playwright/test';
import type { AppConfig } from '@/types/appConfig';

const PREVIEW_DIRECTORY = path.join(__dirname, '../../../dev/dist');

interface Fixtures {
    /** What every stand-in serves. It starts with the sample videos. */
    files: FileTree;
    servers: StandIns;
    /** The app reads it at each launch, so a test may change it first. */
    appConfig: AppConfig;
    /** Every request that the app has sent, including those of the video element. */
    requests: ProxiedRequest[];
    failOnPageError: void;
}

/** Each test gets its own servers, on free loopback ports. */
export const test = baseTest.extend<Fixtures>({
    files: ({ browserName: _browserName }, use) => use(new FileTree(loadSampleFiles())),
    requests: ({ browserName: _browserName }, use) => use([]),
    servers: async ({ files }, use) => {
        const servers = await startStandIns({ files });
        await use(servers);
        await servers.close();
    },
    appConfig: ({ servers }, use) => use({ syncServerUrl: null, oauth: servers.oauth.oauthConfig }),
    baseURL: async ({ appConfig, requests }, use) => {
        const gateway = await startGateway({
            appConfig,
            previewDirectory: PREVIEW_DIRECTORY,
            onRequest: (request) => requests.push(request),
        });
        await use(gateway.url);
        await gateway.close();
    },
    failOnPageError: [
        async ({ page }, use) => {
            const messages: string[] = [];
            page.on('pageerror', (error) => messages.push(error.stack ?? error.message));
            await use();
            expect(messages, 'uncaught errors in the app').toEqual([]);
        },
        { auto: true },
    ],
});

export { expect };
