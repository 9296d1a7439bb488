import type { Fault, RangeBehavior } from '@test/fakes/FaultySource';
import {
    addVideo,
    downloadVideos,
    readDownloadFiles,
    runTransfers,
    startDownloadApp,
} from '@test/fixtures/startDownloadApp';

const MINUTE_MS = 60_000;

test('joins the segments in a file named after the video id', async () => {
    const { app, source } = await startDownloadApp();
    const video = addVideo(source, '../Trips/My: film?.MKV');
    source.maxRangeBytes = 4;

    await downloadVideos(app, [video]);

    expect(readDownloadFiles(app)).toEqual({ [`${video.id}.mkv`]: '0123456789' });
    expect(source.requests.map(({ startOffset }) => startOffset)).toEqual([0, 4, 8]);
    expect(source.calls).toEqual([`getStreamSpec:${video.fileKey}`, 'listDirectory:../Trips']);
});

test.each(['drop', 'truncate', 'stall'] as const)('continues after a %s', async (type) => {
    const { app, source, video } = await startDownloadApp();
    source.faults = [{ type, afterBytes: 4 }];

    await downloadVideos(app, [video], MINUTE_MS);

    expect(source.requests.map(({ startOffset }) => startOffset)).toEqual([0, 4]);
    expect(readDownloadFiles(app)).toEqual({ [`${video.id}.mp4`]: '0123456789' });
});

test('resolves an expired link again and continues at the same offset', async () => {
    const { app, source, video } = await startDownloadApp();
    source.maxRangeBytes = 5;
    source.faults = [null, { type: 'respond', status: 403, body: 'Request has expired' }];

    await downloadVideos(app, [video]);

    expect(source.requests.map(({ startOffset }) => startOffset)).toEqual([0, 5, 5]);
    expect(readDownloadFiles(app)).toEqual({ [`${video.id}.mp4`]: '0123456789' });
});

test.each<RangeBehavior>(['ignored', 'rangeUnder200', 'ignoredAndChunked'])(
    'stores the exact file when a resume receives status 200 (%s)',
    async (rangeBehavior) => {
        const { app, source, video } = await startDownloadApp();
        source.faults = [{ type: 'drop', afterBytes: 4 }];
        await downloadVideos(app, [video]);

        source.rangeBehavior = rangeBehavior;
        await runTransfers(app, MINUTE_MS);

        expect(readDownloadFiles(app)).toEqual({ [`${video.id}.mp4`]: '0123456789' });
    },
);

test('does not take the remainder for the file when status 200 has no Content-Range', async () => {
    const { app, source, video } = await startDownloadApp();
    source.hasValidator = false;
    source.faults = [
        { type: 'drop', afterBytes: 4 },
        { type: 'respond', status: 200, headers: { 'content-length': '6' }, body: '456789' },
    ];

    await downloadVideos(app, [video], MINUTE_MS);

    expect(readDownloadFiles(app)).toEqual({ [`${video.id}.mp4`]: '0123456789' });
});

test.each([
    { content: 'abcdefghij', hasValidator: true },
    { content: 'abcdefghij', hasValidator: false },
    { content: 'abcdefghijkl', hasValidator: false },
    { content: 'abc', hasValidator: false },
])('starts again when the remote file is replaced: %j', async ({ content, hasValidator }) => {
    const { app, source, video } = await startDownloadApp();
    source.hasValidator = hasValidator;
    source.faults = [{ type: 'drop', afterBytes: 4 }];
    await downloadVideos(app, [video]);

    const modifiedAt = '2027-01-11T12:00:00.000Z';
    source.files.putFile({ path: video.fileKey, content: Buffer.from(content), modifiedAt });
    await runTransfers(app, MINUTE_MS);

    expect(readDownloadFiles(app)).toEqual({ [`${video.id}.mp4`]: content });
});

test.each([7, 12, null])('takes the size from the server when the listing has %s', async (size) => {
    const { app, video } = await startDownloadApp();

    await downloadVideos(app, [{ ...video, sizeBytes: size }]);

    expect(app.stores.downloads.get(video.id)).toMatchObject({ state: 'done', bytesTotal: 10 });
});

test('verifies a chunked body against the current listing', async () => {
    const { app, source, video } = await startDownloadApp();
    source.rangeBehavior = 'ignoredAndChunked';

    await downloadVideos(app, [{ ...video, sizeBytes: 7 }]);

    expect(app.stores.downloads.get(video.id)).toMatchObject({ state: 'done', bytesTotal: 10 });
});

test('never completes a chunked body that is shorter than the listed size', async () => {
    const { app, source, video } = await startDownloadApp();
    source.rangeBehavior = 'ignoredAndChunked';
    source.permanentFault = { type: 'truncate', afterBytes: 6 };

    await downloadVideos(app, [video], MINUTE_MS);

    expect(app.stores.downloads.get(video.id)?.state).toBe('failed');
    expect(readDownloadFiles(app)).toEqual({});
});

test.each<[Omit<Extract<Fault, { type: 'respond' }>, 'type'>, string]>([
    [{ status: 404 }, 'notFound'],
    [{ status: 503 }, 'sourceFailed'],
    [{ status: 202, headers: { 'content-length': '5' } }, 'notVideo'],
    [{ status: 206, headers: { 'content-length': '5' } }, 'notVideo'],
    [{ status: 200, headers: { 'content-length': '0' } }, 'notVideo'],
    [{ status: 200, headers: { 'content-type': 'text/html', 'content-length': '5' } }, 'notVideo'],
    [{ status: 200, headers: { 'content-type': 'application/json' } }, 'notVideo'],
])('saves no byte of the response %j', async (response, failure) => {
    const { app, source, video } = await startDownloadApp();
    source.permanentFault = { type: 'respond', body: 'Error', ...response };

    await downloadVideos(app, [video], MINUTE_MS);

    expect(app.stores.downloads.get(video.id)).toMatchObject({ state: 'failed', failure });
    expect(readDownloadFiles(app)).toEqual({});
});

test('keeps the partial file when a captive portal answers', async () => {
    const { app, source, video } = await startDownloadApp();
    source.faults = [{ type: 'drop', afterBytes: 4 }];
    const headers = { 'content-type': 'text/html' };
    source.permanentFault = { type: 'respond', status: 200, headers, body: 'Sign in' };

    await downloadVideos(app, [video], MINUTE_MS);

    expect(readDownloadFiles(app)).toEqual({ [`${video.id}.part`]: '0123' });
});

test('accepts a video that the server labels as text', async () => {
    const { app, source, video } = await startDownloadApp();
    const headers = { 'content-type': 'text/plain', 'content-length': '10' };
    source.faults = [{ type: 'respond', status: 200, headers, body: '0123456789' }];

    await downloadVideos(app, [video]);

    expect(app.stores.downloads.get(video.id)?.state).toBe('done');
});

test('stores neither the link nor a progress tick', async () => {
    const { app, source } = await startDownloadApp();
    const video = addVideo(source, 'Long.mp4', 'x'.repeat(400));
    source.maxRangeBytes = 4;
    const writes: string[] = [];
    app.platform.keyValueStore.beforeWrite = (key, value) => void writes.push(`${key} ${value}`);

    await downloadVideos(app, [video]);

    expect(source.requests).toHaveLength(100);
    expect(writes.filter((write) => !write.startsWith('listings/')).length).toBeLessThanOrEqual(4);
    expect(writes.join()).not.toContain('generation=');
});
