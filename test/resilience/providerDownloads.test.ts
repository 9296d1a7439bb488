import { createHash } from 'node:crypto';
import { FileTree } from '@dev/servers/FileTree';
import { connectProvider, findEntry, REMOTE_PROVIDERS } from '@test/fixtures/connectProvider';
import { SEGMENT_SIZE_BYTES } from '@/services/downloads/segments';
import { toVideo, toVideoFile } from '@/utils/videos';

const content = createHash('shake128', { outputLength: SEGMENT_SIZE_BYTES + 1000 }).digest();
const file = { path: 'Trips/Summit.mp4', content, modifiedAt: '2026-03-02T11:30:00.000Z' };

test.each(REMOTE_PROVIDERS)(
    'a download from %s survives an authorization expiry between its segments',
    async (providerId) => {
        const account = await connectProvider(providerId, new FileTree([file]));
        const { app, accountId } = account;
        const video = toVideo(toVideoFile(accountId, await findEntry(account, file.path))!);
        const directory = app.platform.files.downloads;
        const appendBytes = directory.appendBytes.bind(directory);
        const expireAuthorization = jest.fn(account.expireAuthorization);
        directory.appendBytes = async (fileName, bytes) => {
            await appendBytes(fileName, bytes);
            if ((await directory.getSize(fileName)) === SEGMENT_SIZE_BYTES)
                await expireAuthorization();
        };
        // The clock is fake, so a retry or a wait would never end.
        const outcome = new Promise((resolve) => {
            const { progress, accountWaits } = app.downloads.activity;
            const resolveIfSettled = () => {
                const isDone = app.stores.downloads.get(video.id)?.state === 'done';
                const problem =
                    progress.get(video.id)?.failure ?? accountWaits.get(accountId)?.reason;
                if (isDone || problem) resolve(problem ?? 'done');
            };
            for (const store of [app.stores.downloads, progress, accountWaits])
                store.subscribe(resolveIfSettled);
        });

        app.downloads.enqueueVideos([video]);

        expect(await outcome).toBe('done');
        expect(expireAuthorization).toHaveBeenCalledTimes(1);
        expect(content.equals(await directory.readBytes(`${video.id}.mp4`))).toBe(true);
    },
);
