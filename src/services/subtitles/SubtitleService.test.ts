import { createTestVideo, startTestApp } from '@test/fixtures/startTestApp';
import { SourceError } from '@/services/sources/SourceError';
import { MAX_SUBTITLE_BYTES, selectDefaultSidecar } from './SubtitleService';

const VIDEO = createTestVideo('Trips/Lake.mp4');

async function startWithFiles(...sidecarPaths) {
    const app = await startTestApp();
    await app.addFakeAccount();
    app.source.addFiles(VIDEO.fileKey, ...sidecarPaths);
    return app;
}

async function downloadVideo(app) {
    app.downloads.enqueueVideos([VIDEO]);
    await app.platform.clock.advance(1000);
}

test("finds the sidecars in the video's directory", async () => {
    const app = await startWithFiles('Trips/Lake.en.srt', 'Trips/Other.srt', 'Lake.de.srt');

    const sidecars = await app.subtitles.findSidecars(VIDEO);

    expect(sidecars.map(({ key }) => key)).toEqual(['Trips/Lake.en.srt']);
});

test('refuses a file over the size limit', async () => {
    const app = await startWithFiles();
    app.source.addFile('Trips/Lake.srt', new Uint8Array(MAX_SUBTITLE_BYTES + 1));
    const [sidecar] = await app.subtitles.findSidecars(VIDEO);

    await expect(app.subtitles.readSidecar(VIDEO, sidecar)).rejects.toMatchObject({
        kind: 'tooLarge',
    });
});

test('reads the sidecars of a downloaded video offline', async () => {
    const app = await startWithFiles('Trips/Lake.ger.forced.srt');
    await downloadVideo(app);
    app.platform.network.setType('offline');

    const [sidecar] = await app.subtitles.findSidecars(VIDEO);
    const bytes = await app.subtitles.readSidecar(VIDEO, sidecar);

    expect(sidecar).toMatchObject({
        key: `${VIDEO.id}.0.de.forced.srt`,
        language: 'de',
        isForced: true,
    });
    expect(Buffer.from(bytes).toString()).toBe('content of Trips/Lake.ger.forced.srt');
});

test('deletes the sidecars with their download', async () => {
    const app = await startWithFiles('Trips/Lake.srt');
    await downloadVideo(app);
    expect(app.platform.files.downloads.files.size).toBe(2);

    await app.downloads.removeDownloads([VIDEO.id]);

    expect(app.platform.files.downloads.files.size).toBe(0);
});

test.each([
    ['en', 'Trips/Lake.en.srt'],
    ['ja', 'Trips/Lake.srt'],
])('for the language %s the default sidecar is %s', async (language, expectedKey) => {
    const app = await startWithFiles(
        'Trips/Lake.en.forced.srt',
        'Trips/Lake.en.srt',
        'Trips/Lake.srt',
    );

    const sidecars = await app.subtitles.findSidecars(VIDEO);

    expect(selectDefaultSidecar(sidecars, language).key).toBe(expectedKey);
});

test("does not carry one video's delay to the next", async () => {
    const app = await startWithFiles();
    app.subtitles.adjustSubtitles('first', { delayMs: 500 });

    app.subtitles.adjustSubtitles('second', { sidecarKey: null });

    expect(app.subtitles.store.getState().delayMs).toBe(0);
});

test.each([
    ['a relaunch', (app) => app.relaunch()],
    [
        'a network change',
        (app) => {
            app.platform.network.setType('offline');
            app.platform.network.setType('wifi');
            return app;
        },
    ],
])('a sidecar that timed out is saved after %s', async (_description, interrupt) => {
    let app = await startWithFiles('Trips/Lake.srt');
    jest.spyOn(app.subtitles, 'readSidecar').mockRejectedValueOnce(
        new SourceError('timeout', 'Request timed out'),
    );
    await downloadVideo(app);

    app = await interrupt(app);
    await app.platform.clock.advance(1000);

    expect(await app.subtitles.findSidecars(VIDEO)).toHaveLength(1);
});

test('a download with a sidecar over the size limit sends no request at the next launch', async () => {
    const app = await startWithFiles();
    app.source.addFile('Trips/Lake.srt', new Uint8Array(MAX_SUBTITLE_BYTES + 1));
    await downloadVideo(app);
    app.source.calls.length = 0;

    await app.relaunch();
    await app.platform.clock.advance(1000);

    expect(app.source.calls).toEqual([]);
});

test('downloading a missing file again also saves its sidecars again', async () => {
    const app = await startWithFiles('Trips/Lake.srt');
    await downloadVideo(app);
    app.platform.files.downloads.files.clear();
    const restoredApp = await app.relaunch();

    await downloadVideo(restoredApp);

    expect(await restoredApp.subtitles.findSidecars(VIDEO)).toHaveLength(1);
});
