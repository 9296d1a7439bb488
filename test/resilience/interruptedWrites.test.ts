import { isEqual } from 'es-toolkit';
import { createFakePlatform, type FakePlatform } from '@test/fakes/createFakePlatform';
import { FakeSource } from '@test/fakes/FakeSource';
import { startTestApp, type TestApp } from '@test/fixtures/startTestApp';
import { getCredentialKey } from '@/services/storage/SecretVault';
import { getAccount, getPreferences } from '@/stores/selectors';
import { copyStoredState } from './copyStoredState';
import { ACCOUNT_IDS, addWorkloadFiles, createMixedWorkload } from './mixedWorkload';

/** Everything that the user has made, by a key for each item. */
type UserState = Record<string, unknown>;

function observeWrites(platform: FakePlatform, beforeWrite: () => void): void {
    function observeMethods<Target extends object>(target: Target, names: (keyof Target)[]): void {
        for (const name of names) {
            const method = (target[name] as (...args: unknown[]) => unknown).bind(target);
            Object.assign(target, {
                [name]: (...args: unknown[]) => (beforeWrite(), method(...args)),
            });
        }
    }
    platform.keyValueStore.beforeWrite = beforeWrite;
    observeMethods(platform.secureStore, ['set', 'remove']);
    observeMethods(platform.files.downloads, [
        'appendBytes',
        'writeBytes',
        'renameFile',
        'removeFile',
    ]);
}

/** Lets pending work finish first, so an interrupted download counts by its final file. */
async function readUserState(app: TestApp): Promise<UserState> {
    await app.platform.clock.advance(0);
    await app.writeQueue.flush();
    const { stores, platform } = app;
    const state: UserState = { preferences: getPreferences(stores) };
    for (const id of ACCOUNT_IDS) {
        state[`account/${id}`] = getAccount(stores, id)?.label;
        state[`connection/${id}`] = stores.connections.get(id)?.status;
        state[`secret/${id}`] = platform.secureStore.values.get(getCredentialKey(id));
    }
    for (const { id } of stores.libraryEntries.getAll()) {
        if (app.library.hasVideo(id)) state[`library/${id}`] = true;
    }
    for (const { id, name } of app.playlists.getPlaylists()) {
        state[`playlist/${id}`] = name;
        for (const item of app.playlists.getItems(id)) state[`item/${item.id}`] = item.order;
    }
    for (const { id, positionMs } of stores.playbackProgress.getAll()) {
        if (positionMs > 0) state[`position/${id}`] = positionMs;
    }
    for (const download of stores.downloads.getAll())
        state[`download/${download.id}`] = download.state;
    for (const [name, bytes] of platform.files.downloads.files) {
        state[`file/${name}`] = Buffer.from(bytes).toString();
    }
    return state;
}

interface Kill {
    actionName: string;
    platform: FakePlatform;
    stateBefore: UserState;
    stateAfter: UserState;
}

/** Runs the workload once, and returns the phone as it was before each of its writes. */
async function recordKills(seed: number, source: FakeSource): Promise<Kill[]> {
    const platform = createFakePlatform();
    const copies: FakePlatform[] = [];
    observeWrites(platform, () => copies.push(copyStoredState(platform)));
    const app = await startTestApp({ platform, source });
    const kills: Kill[] = [];
    let stateBefore = await readUserState(app);
    for (const { name, perform } of createMixedWorkload(seed)) {
        await perform(app);
        const stateAfter = await readUserState(app);
        for (const copy of [...copies.splice(0), copyStoredState(platform)]) {
            kills.push({ actionName: name, platform: copy, stateBefore, stateAfter });
        }
        stateBefore = stateAfter;
    }
    return kills;
}

async function relaunchAfterKills(seed: number): Promise<(Kill & { state: UserState })[]> {
    const source = new FakeSource();
    addWorkloadFiles(source);
    const outcomes = [];
    for (const kill of await recordKills(seed, source)) {
        const app = await startTestApp({ platform: kill.platform, source });
        expect(app.stores.storageStatus.getState().quarantinedRowCount).toBe(0);
        outcomes.push({ ...kill, state: await readUserState(app) });
        app.stop();
    }
    return outcomes;
}

describe.each([1, 2, 3])('a kill at every write of the mixed workload with seed %d', (seed) => {
    let outcomes: Awaited<ReturnType<typeof relaunchAfterKills>>;

    beforeAll(async () => {
        outcomes = await relaunchAfterKills(seed);
    });

    test('interrupts every kind of data', () => {
        const kinds = outcomes.flatMap(({ state }) =>
            Object.keys(state).map((key) => key.split('/')[0]),
        );

        expect(outcomes.length).toBeGreaterThan(150);
        expect(kinds).toEqual(
            expect.arrayContaining(['library', 'playlist', 'item', 'position', 'download', 'file']),
        );
    });

    test('leaves each item as it was before or after the interrupted action', () => {
        const violations = outcomes.flatMap(({ actionName, state, stateBefore, stateAfter }) =>
            Object.keys({ ...stateBefore, ...stateAfter, ...state })
                .filter(
                    (key) =>
                        ![stateBefore[key], stateAfter[key]].some((value) =>
                            isEqual(value, state[key]),
                        ),
                )
                .map((key) => ({ actionName, key, value: state[key] })),
        );

        expect(violations).toEqual([]);
    });

    test('removes an account entirely or not at all', () => {
        const partialRemovals = outcomes.filter(
            ({ actionName, state, stateBefore, stateAfter }) =>
                actionName === 'removeAccount' &&
                !isEqual(state, stateBefore) &&
                !isEqual(state, stateAfter),
        );

        expect(partialRemovals.map(({ state }) => state)).toEqual([]);
    });

    test('keeps no secret without a connection', () => {
        const leaks = outcomes.filter(({ state }) =>
            ACCOUNT_IDS.some((id) => state[`secret/${id}`] && !state[`connection/${id}`]),
        );

        expect(leaks.map(({ actionName }) => actionName)).toEqual([]);
    });
});
