import {
    addVideo,
    downloadVideos,
    readDownloadFiles,
    runTransfers,
    startDownloadApp,
} from '@test/fixtures/startDownloadApp';
import { FAKE_ACCOUNT_ID, type TestApp } from '@test/fixtures/startTestApp';

const MINUTE_MS = 60_000;
const RESERVE_BYTES = 200_000_000;
const OTHER_ACCOUNT_ID = '5d2e9c41-3f0c-5c1e-8a77-0b9d6a52f6b3';

const getStates = (app: TestApp) => app.stores.downloads.getAll().map(({ state }) => state);
const getWaitReason = (app: TestApp) =>
    app.downloads.activity.accountWaits.get(FAKE_ACCOUNT_ID)?.reason;

describe('concurrency', () => {
    test('runs at most 2 downloads, in queue order', async () => {
        const { app, source } = await startDownloadApp();
        source.permanentFault = { type: 'stall', afterBytes: 4 };
        const videos = ['c.mp4', 'a.mp4', 'b.mp4'].map((name) => addVideo(source, name));

        await downloadVideos(app, videos);

        expect(getStates(app)).toEqual(['running', 'running', 'queued']);
    });

    test('completes a queue of 2000 videos', async () => {
        const { app, source } = await startDownloadApp();
        const videos = Array.from({ length: 2000 }, (_, index) => addVideo(source, `${index}.mp4`));

        await downloadVideos(app, videos);

        expect(new Set(getStates(app))).toEqual(new Set(['done']));
    });

    test('gives the slots of an unreachable account to another account', async () => {
        const { app, source, video } = await startDownloadApp();
        await app.addFakeAccount(OTHER_ACCOUNT_ID);
        source.faults = [{ type: 'refuseConnection' }, { type: 'refuseConnection' }];
        const otherVideo = { ...addVideo(source, 'c.mp4'), accountId: OTHER_ACCOUNT_ID };

        await downloadVideos(app, [video, addVideo(source, 'b.mp4'), otherVideo]);

        expect(getStates(app)).toEqual(['queued', 'queued', 'done']);
    });
});

describe('network', () => {
    test('sends no request on cellular while Wi-Fi only is on', async () => {
        const { app, source, video } = await startDownloadApp();
        app.platform.network.setType('cellular');

        await downloadVideos(app, [video], MINUTE_MS);

        expect(getWaitReason(app)).toBe('needsWifi');
        expect(source.calls).toEqual([]);
    });

    test('starts on cellular once Wi-Fi only is turned off', async () => {
        const { app, video } = await startDownloadApp();
        app.platform.network.setType('cellular');
        await downloadVideos(app, [video]);

        app.settings.updatePreferences({ wifiOnly: false });
        await runTransfers(app);

        expect(getStates(app)).toEqual(['done']);
    });

    test.each(['cellular', 'offline'] as const)('continues after time on %s', async (type) => {
        const { app, source, video } = await startDownloadApp();
        source.faults = [{ type: 'stall', afterBytes: 4 }];
        await downloadVideos(app, [video]);

        app.platform.network.setType(type);
        await runTransfers(app, 60 * MINUTE_MS);
        const statesWithoutWifi = getStates(app);
        app.platform.network.setType('wifi');
        await runTransfers(app);

        expect([statesWithoutWifi, getStates(app)]).toEqual([['queued'], ['done']]);
        expect(source.requests.map(({ startOffset }) => startOffset)).toEqual([0, 4]);
    });
});

describe('an http source', () => {
    async function startInterruptedCleartextDownload() {
        const { app, source, video } = await startDownloadApp();
        source.faults = [{ type: 'stall', afterBytes: 4 }];
        await downloadVideos(app, [video]);
        // The provider is cached by now, so the fake source still serves the account.
        app.stores.connections.update(FAKE_ACCOUNT_ID, {
            config: { provider: 'webdav', baseUrl: 'http://127.0.0.1/', username: 'viewer' },
        });
        return { app, source, video };
    }

    test('gets no request after a network change', async () => {
        const { app, source } = await startInterruptedCleartextDownload();

        app.platform.network.setType('wifi', 'another network');
        await runTransfers(app, MINUTE_MS);

        expect(getWaitReason(app)).toBe('untrustedNetwork');
        expect(source.requests).toHaveLength(1);
    });

    test('waits after a launch', async () => {
        const { app } = await startInterruptedCleartextDownload();

        expect(getWaitReason(await app.relaunch())).toBe('untrustedNetwork');
    });

    test.each<[string, (app: TestApp, videoId: string) => void]>([
        ['taps Resume', (app, videoId) => app.downloads.resumeDownloads([videoId])],
        ['opens it', (app) => app.sources.trustCurrentNetwork(FAKE_ACCOUNT_ID)],
    ])('continues when the user %s', async (_name, performAction) => {
        const { app, video } = await startInterruptedCleartextDownload();
        app.platform.network.setType('wifi', 'another network');

        performAction(app, video.id);
        await runTransfers(app);

        expect(getStates(app)).toEqual(['done']);
    });
});

describe('retries', () => {
    test('retries after 2, 4 and 8 seconds, then fails', async () => {
        const { app, source, video } = await startDownloadApp();
        source.permanentFault = { type: 'respond', status: 503 };
        app.downloads.enqueueVideos([video]);

        const requestCounts = [];
        for (const durationMs of [1999, 1, 3999, 1, 7999, 1, MINUTE_MS]) {
            await runTransfers(app, durationMs);
            requestCounts.push(source.requests.length);
        }

        expect(requestCounts).toEqual([1, 2, 2, 3, 3, 4, 4]);
        expect(getStates(app)).toEqual(['failed']);
    });

    test('resets the count after progress', async () => {
        const { app, source, video } = await startDownloadApp();
        source.faults = Array(9).fill({ type: 'drop', afterBytes: 1 });

        await downloadVideos(app, [video], MINUTE_MS);

        expect(getStates(app)).toEqual(['done']);
    });

    test('reports a stall while it retries and when it fails', async () => {
        const { app, source, video } = await startDownloadApp();
        source.permanentFault = { type: 'stall', afterBytes: 0 };

        await downloadVideos(app, [video], 20_000);
        const retryFailure = app.downloads.activity.progress.get(video.id)?.failure;
        await runTransfers(app, 2 * MINUTE_MS);

        expect(retryFailure).toBe('stalled');
        expect(app.stores.downloads.get(video.id)).toMatchObject({
            state: 'failed',
            failure: 'stalled',
        });
    });

    test('uses no retry while the source is out of reach', async () => {
        const { app, source, video } = await startDownloadApp();
        source.permanentFault = { type: 'refuseConnection' };
        await downloadVideos(app, [video], 10 * MINUTE_MS);
        const waitReason = getWaitReason(app);

        source.permanentFault = null;
        await runTransfers(app, MINUTE_MS);

        expect(waitReason).toBe('unreachable');
        expect(getStates(app)).toEqual(['done']);
    });

    test('uses no retry for connections lost in the background', async () => {
        const { app, source, video } = await startDownloadApp();
        app.platform.lifecycle.setForeground(false);
        source.faults = Array(6).fill({ type: 'stall', afterBytes: 0 });

        await downloadVideos(app, [video], 10 * MINUTE_MS);

        expect(getStates(app)).toEqual(['done']);
    });

    test('waits for Retry-After', async () => {
        const { app, source, video } = await startDownloadApp();
        source.faults = [{ type: 'respond', status: 429 }];

        await downloadVideos(app, [video], 29_999);
        const waitReason = getWaitReason(app);
        await runTransfers(app, 1);

        expect(waitReason).toBe('rateLimited');
        expect(getStates(app)).toEqual(['done']);
    });

    test('waits for a reconnection when the source refuses the credentials', async () => {
        const { app, source, video } = await startDownloadApp();
        source.faults = Array(2).fill({ type: 'respond', status: 401 });
        await downloadVideos(app, [video], MINUTE_MS);
        const waitReason = getWaitReason(app);

        await app.addFakeAccount();
        await runTransfers(app);

        expect(waitReason).toBe('needsReauth');
        expect(getStates(app)).toEqual(['done']);
    });
});

describe('free space', () => {
    test.each([
        [RESERVE_BYTES + 10, 'done', 1],
        [RESERVE_BYTES + 9, 'failed', 0],
    ])('with freeBytes=%d a 10-byte download is %s', async (freeBytes, state, requestCount) => {
        const { app, source, video } = await startDownloadApp();
        app.platform.files.freeBytes = freeBytes;

        await downloadVideos(app, [video]);

        expect(getStates(app)).toEqual([state]);
        expect(source.requests).toHaveLength(requestCount);
    });

    test('counts what the other running download still needs', async () => {
        const { app, source, video } = await startDownloadApp();
        app.platform.files.freeBytes = RESERVE_BYTES + 15;

        await downloadVideos(app, [video, addVideo(source, 'b.mp4')]);

        expect(getStates(app)).toEqual(['done', 'failed']);
    });

    test('checks the size from the server when the listing has none', async () => {
        const { app, video } = await startDownloadApp();
        app.platform.files.freeBytes = RESERVE_BYTES + 9;

        await downloadVideos(app, [{ ...video, sizeBytes: null }]);

        expect(app.stores.downloads.get(video.id)?.failure).toBe('notEnoughSpace');
        expect(readDownloadFiles(app)).toEqual({});
    });

    test('still runs the queued videos that fit', async () => {
        const { app, source } = await startDownloadApp();
        app.platform.files.freeBytes = RESERVE_BYTES + 5;
        const largeVideos = ['a.mp4', 'b.mp4', 'c.mp4'].map((name) => addVideo(source, name));

        await downloadVideos(app, [...largeVideos, addVideo(source, 'small.mp4', '012')]);

        expect(getStates(app)).toEqual(['failed', 'failed', 'failed', 'done']);
    });

    test.each([
        [0, 'notEnoughSpace'],
        [38e9, 'writeFailed'],
    ])('reports a failed write with freeBytes=%d as %s', async (freeBytes, failure) => {
        const { app, video } = await startDownloadApp();
        app.platform.files.downloads.appendBytes = async () => {
            app.platform.files.freeBytes = freeBytes;
            throw new Error('Unable to write');
        };

        await downloadVideos(app, [video], MINUTE_MS);

        expect(app.stores.downloads.get(video.id)).toMatchObject({ state: 'failed', failure });
    });
});
