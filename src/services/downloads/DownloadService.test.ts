import {
    addVideo,
    downloadVideos,
    readDownloadFiles,
    runTransfers,
    startDownloadApp,
} from '@test/fixtures/startDownloadApp';
import { createTestVideo, FAKE_ACCOUNT_ID } from '@test/fixtures/startTestApp';

const MINUTE_MS = 60_000;

async function startStalledDownload() {
    const { app, source, video } = await startDownloadApp();
    source.faults = [{ type: 'stall', afterBytes: 4 }];
    await downloadVideos(app, [video]);
    return { app, source, video };
}

test('enqueueVideos counts only the videos that it adds', async () => {
    const { app, source, video } = await startDownloadApp();
    await downloadVideos(app, [video]);
    const otherVideo = addVideo(source, 'b.mp4');

    expect(app.downloads.enqueueVideos([video, otherVideo, otherVideo])).toBe(1);
});

test('enqueueVideos skips the videos of the local source', async () => {
    const { app } = await startDownloadApp();
    await app.sources.saveConnection('local', 'This phone', {
        config: { provider: 'local' },
        credentials: null,
    });

    app.downloads.enqueueVideos([createTestVideo('a.mp4', { accountId: 'local' })]);

    expect(app.stores.downloads.size).toBe(0);
});

test('a paused download keeps its bytes and stays paused after a launch', async () => {
    const { app, video } = await startStalledDownload();

    app.downloads.pauseDownloads([video.id]);
    await runTransfers(app);
    const nextApp = await app.relaunch();
    await runTransfers(nextApp, MINUTE_MS);

    expect(nextApp.stores.downloads.get(video.id)).toMatchObject({ state: 'paused', bytesDone: 4 });
});

test('a resume right after a pause continues at the same offset', async () => {
    const { app, source, video } = await startStalledDownload();

    app.downloads.pauseDownloads([video.id]);
    app.downloads.resumeDownloads([video.id]);
    await runTransfers(app);

    expect(source.requests.map(({ startOffset }) => startOffset)).toEqual([0, 4]);
    expect(readDownloadFiles(app)).toEqual({ [`${video.id}.mp4`]: '0123456789' });
});

test('resumeDownloads retries a failed download', async () => {
    const { app, source, video } = await startDownloadApp();
    source.faults = Array(4).fill({ type: 'respond', status: 503 });
    await downloadVideos(app, [video], MINUTE_MS);

    app.downloads.resumeDownloads([video.id]);
    await runTransfers(app);

    expect(app.stores.downloads.get(video.id)).toMatchObject({ state: 'done', failure: undefined });
});

test('cancelling a running download leaves no record and no file', async () => {
    const { app, video } = await startStalledDownload();

    await app.downloads.removeDownloads([video.id]);

    expect(app.stores.downloads.size).toBe(0);
    expect(readDownloadFiles(app)).toEqual({});
});

test('a download added during its own removal completes', async () => {
    const { app, video } = await startStalledDownload();

    const removal = app.downloads.removeDownloads([video.id]);
    await downloadVideos(app, [video]);
    await removal;

    expect(readDownloadFiles(app)).toEqual({ [`${video.id}.mp4`]: '0123456789' });
});

test('deleting a download removes its sidecar files and no other file', async () => {
    const { app, source, video } = await startDownloadApp();
    const otherVideo = addVideo(source, 'b.mp4');
    await downloadVideos(app, [video, otherVideo]);
    await app.platform.files.downloads.writeBytes(`${video.id}.en.srt`, Uint8Array.of(1));

    await app.downloads.removeDownloads([video.id]);

    expect(Object.keys(readDownloadFiles(app))).toEqual([`${otherVideo.id}.mp4`]);
});

test('a failure to save the subtitles leaves the download done', async () => {
    const { app, video } = await startDownloadApp();
    const saveSidecars = jest
        .spyOn(app.subtitles, 'saveSidecarsForDownload')
        .mockRejectedValue(new Error('Listing failed'));

    await downloadVideos(app, [video]);

    expect(saveSidecars).toHaveBeenCalledWith(video, expect.anything());
    expect(app.stores.downloads.get(video.id)?.state).toBe('done');
});

describe('getLocalUri', () => {
    test('returns null for an incomplete download', async () => {
        const { app, video } = await startStalledDownload();

        expect(await app.downloads.getLocalUri(video.id)).toBeNull();
    });

    test('returns the file of a download whose account is gone', async () => {
        const { app, video } = await startDownloadApp();
        await downloadVideos(app, [video]);
        await app.sources.removeConnection(FAKE_ACCOUNT_ID);
        app.stores.accounts.update(FAKE_ACCOUNT_ID, { data: null });

        const nextApp = await app.relaunch();

        expect(await nextApp.downloads.getLocalUri(video.id)).toBe(
            `file:///downloads/${video.id}.mp4`,
        );
    });

    test('fails the download when its file has disappeared', async () => {
        const { app, video } = await startDownloadApp();
        await downloadVideos(app, [video]);
        app.platform.files.downloads.files.clear();

        expect(await app.downloads.getLocalUri(video.id)).toBeNull();
        expect(app.stores.downloads.get(video.id)?.failure).toBe('fileMissing');
    });
});
