import {
    connectProvider,
    createFileTree,
    findEntry,
    REMOTE_PROVIDERS,
} from '@test/fixtures/connectProvider';
import { getEngine, getSession } from '@test/fixtures/startPlaybackApp';
import type { TestApp } from '@test/fixtures/startTestApp';
import { toVideoFile } from '@/utils/videos';

/** Resolves once the session has failed or has an engine other than `previousEngine`. */
function waitForEngineChange(app: TestApp, previousEngine: unknown): Promise<void> {
    return new Promise((resolve) => {
        const resolveIfChanged = () => {
            const { engine, failure } = getSession(app) ?? {};
            if (failure || engine !== previousEngine) resolve();
        };
        app.playback.stores.state.subscribe(resolveIfChanged);
        resolveIfChanged();
    });
}

/** Does what a decoder does after a seek: it requests a range, and fails when that is refused. */
async function readRangeAsEngine(app: TestApp): Promise<string | null> {
    const engine = getEngine(app);
    const { url, headers } = engine.source;
    const response = await app.platform.fetch(url, { headers: { ...headers, Range: 'bytes=11-' } });
    const body = await response.text();
    engine.emit(response.ok ? { type: 'ready', durationMs: 600_000 } : { type: 'failed' });
    return response.ok ? body : null;
}

async function startPlaying(provider: (typeof REMOTE_PROVIDERS)[number]) {
    const account = await connectProvider(provider, createFileTree(['a.mp4']));
    const file = toVideoFile(account.accountId, await findEntry(account, 'a.mp4'));
    account.app.playback.playVideos([file], { title: 'Trips' });
    await waitForEngineChange(account.app, null);
    await readRangeAsEngine(account.app);
    return account;
}

test.each(REMOTE_PROVIDERS)(
    '%s: a seek after the authorization expired continues with no error',
    async (provider) => {
        const { app, expireAuthorization } = await startPlaying(provider);
        const expiredEngine = getEngine(app);
        const statuses = [];
        app.playback.stores.state.subscribe(({ session }) => statuses.push(session?.status));
        await expireAuthorization();

        app.playback.transport.seekTo(240_000);
        // Basic authentication never expires, so WebDAV gets a dropped connection instead.
        if (provider === 'webdav') expiredEngine.emit({ type: 'failed' });
        else if (getSession(app).status === 'ready')
            expect(await readRangeAsEngine(app)).toBeNull();
        await waitForEngineChange(app, expiredEngine);

        expect(await readRangeAsEngine(app)).toBe('a.mp4');
        expect(getEngine(app)).toMatchObject({ positionMs: 240_000, isPlaying: true });
        expect(statuses).not.toContain('failed');
    },
);

test.each(REMOTE_PROVIDERS)(
    '%s: revoked access is reported as such, not as a bad file',
    async (provider) => {
        const { app, accountId, expireAuthorization, revokeAccess } = await startPlaying(provider);
        const engine = getEngine(app);
        await expireAuthorization();
        revokeAccess();

        await readRangeAsEngine(app);
        await waitForEngineChange(app, engine);

        expect(getSession(app).failure).toMatchObject({ kind: 'source' });
        expect(app.stores.connections.get(accountId).status).toBe('reauth');
    },
);
