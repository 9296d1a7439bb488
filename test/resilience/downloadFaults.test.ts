import { createHash } from 'node:crypto';
import fc from 'fast-check';
import { FaultySource, type Fault, type RangeBehavior } from '@test/fakes/FaultySource';
import { runTransfers } from '@test/fixtures/startDownloadApp';
import { createTestVideo, startTestApp, type TestApp } from '@test/fixtures/startTestApp';
import { copyStoredState } from './copyStoredState';

const FILE_KEY = 'Summit.mp4';
/** Shorter than the stall timeout, so that a step never skips a stall. */
const TIME_STEP_MS = 15_000;

const interruptionArbitrary = fc.record({
    type: fc.constantFrom(
        'drop',
        'truncate',
        'stall',
        'kill',
        'tornWrite',
        'linkExpiry',
        'offline',
        'cellular',
        'otherWifi',
        'pause',
        'errorPage',
        'sameSizeReplacement',
        'otherSizeReplacement',
    ),
    afterBytes: fc.integer({ min: 0, max: 40 }),
    afterRequests: fc.integer({ min: 0, max: 2 }),
});

const scenarioArbitrary = fc.record({
    sizeBytes: fc.integer({ min: 700, max: 1000 }),
    maxRangeBytes: fc.integer({ min: 16, max: 48 }),
    hasValidator: fc.boolean(),
    rangeBehavior: fc.oneof(
        { weight: 2, arbitrary: fc.constant<RangeBehavior>('honored') },
        fc.constantFrom<RangeBehavior>('rangeUnder200', 'ignored', 'ignoredAndChunked'),
    ),
    interruptions: fc.array(interruptionArbitrary, { minLength: 1, maxLength: 5 }),
});

type Interruption = typeof interruptionArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

function getHash(bytes: Uint8Array | undefined): string | undefined {
    return bytes && createHash('sha256').update(bytes).digest('hex');
}

/** Stores content that is unique to `revision`, with a later modification time. */
function putRevision(source: FaultySource, revision: number, sizeBytes: number): string {
    const content = createHash('shake256', { outputLength: sizeBytes })
        .update(`revision ${revision}`)
        .digest();
    const modifiedAt = new Date(Date.UTC(2026, 0, 1 + revision)).toISOString();
    source.files.putFile({ path: FILE_KEY, content, modifiedAt });
    return modifiedAt;
}

/** An interruption on the phone needs the transfer to stall, so that it lands inside a body. */
function toServerFault(
    source: FaultySource,
    { type, afterBytes }: Interruption,
    revision: number,
): Fault {
    const sizeBytes = source.files.getFile(FILE_KEY)!.content.length;
    switch (type) {
        case 'drop':
        case 'truncate':
            return { type, afterBytes };
        case 'errorPage':
            return {
                type: 'respond',
                status: 200,
                headers: { 'content-type': 'text/html' },
                body: '<p>',
            };
        case 'linkExpiry':
            return { type: 'change', applyChange: () => source.expireLinks() };
        case 'sameSizeReplacement':
            return { type: 'change', applyChange: () => putRevision(source, revision, sizeBytes) };
        case 'otherSizeReplacement':
            return {
                type: 'change',
                applyChange: () => putRevision(source, revision, sizeBytes + 1),
            };
        default:
            return { type: 'stall', afterBytes };
    }
}

/** Returns the app that runs after the interruption. */
async function interruptPhone(app: TestApp, { type }: Interruption, videoId: string) {
    if (type === 'kill' || type === 'tornWrite') {
        const platform = copyStoredState(app.platform);
        app.stop();
        const { files } = platform.files.downloads;
        const partialBytes = files.get(`${videoId}.part`);
        if (partialBytes && type === 'tornWrite') {
            files.set(`${videoId}.part`, partialBytes.subarray(0, -1));
        }
        return startTestApp({ platform, source: app.source });
    }
    if (type === 'offline' || type === 'cellular' || type === 'otherWifi') {
        app.platform.network.setType(type === 'otherWifi' ? 'wifi' : type, type);
        await runTransfers(app, type === 'otherWifi' ? 0 : 3_600_000);
        app.platform.network.setType('wifi');
    } else if (type === 'pause') {
        app.downloads.pauseDownloads([videoId]);
    }
    return app;
}

test('after each of 200 interruption sequences, the finished file equals its source', async () => {
    await fc.assert(
        fc.asyncProperty(scenarioArbitrary, async ({ sizeBytes, interruptions, ...behavior }) => {
            const source = Object.assign(new FaultySource(), behavior);
            const hasSegments = !behavior.rangeBehavior.startsWith('ignored');
            const modifiedAt = putRevision(source, 0, sizeBytes);
            const video = createTestVideo(FILE_KEY, { sizeBytes, modifiedAt });
            let app = await startTestApp({ source });
            await app.addFakeAccount();
            const isDone = () => app.stores.downloads.get(video.id)?.state === 'done';

            // Holds the transfer between two interruptions.
            source.permanentFault = { type: 'stall', afterBytes: 0 };
            for (const [index, interruption] of interruptions.entries()) {
                source.faults = [
                    ...Array(hasSegments ? interruption.afterRequests : 0).fill(null),
                    toServerFault(source, interruption, index + 1),
                ];
                while (source.faults.length > 0 && !isDone()) {
                    // Also continues after a pause, or after the holds used up the retries.
                    app.downloads.enqueueVideos([video]);
                    await runTransfers(app, TIME_STEP_MS);
                }
                app = await interruptPhone(app, interruption, video.id);
            }
            source.permanentFault = null;
            app.downloads.pauseDownloads([video.id]);
            app.downloads.resumeDownloads([video.id]);
            await runTransfers(app, 600_000);
            app.stop();

            const { files } = app.platform.files.downloads;
            expect(isDone()).toBe(true);
            expect([...files.keys()]).toEqual([`${video.id}.mp4`]);
            expect(getHash(files.get(`${video.id}.mp4`))).toBe(
                getHash(source.files.getFile(FILE_KEY)?.content),
            );
        }),
        { seed: 4, numRuns: 200 },
    );
});
