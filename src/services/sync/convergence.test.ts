import { SyncSimulation, type Step } from '@test/fixtures/SyncSimulation';
import fc from 'fast-check';

jest.mock('./LiveSocket');

const SEED = 20_270_111;
const RUN_COUNT = 60;
const DAY_MS = 86_400_000;

const device = fc.integer({ min: 0, max: 2 });
const recordKey = {
    device,
    type: fc.constantFrom('playlist', 'playlist', 'libraryEntry', 'libraryEntry', 'preferences'),
    index: fc.integer({ min: 0, max: 2 }),
};
const fault = fc.constantFrom('serverDown', 'lostPull', 'lostPush', 'editDuringPush');

function createStep<Kind extends Step['kind'], Fields>(
    weight: number,
    kind: Kind,
    fields: { [Key in keyof Fields]: fc.Arbitrary<Fields[Key]> },
) {
    return { weight, arbitrary: fc.record(fields).map((values) => ({ kind, ...values })) };
}

const step: fc.Arbitrary<Step> = fc.oneof(
    createStep(10, 'edit', recordKey),
    createStep(7, 'delete', recordKey),
    createStep(10, 'sync', { device }),
    createStep(5, 'syncWithFault', { device, fault }),
    createStep(2, 'restart', { device }),
    createStep(2, 'crashDuringSync', { device, storedRowCount: fc.integer({ min: 0, max: 5 }) }),
    createStep(2, 'skewClock', {
        device,
        skewMs: fc.constantFrom(-40 * DAY_MS, -5000, 5000, DAY_MS),
    }),
    createStep(4, 'purgeTombstones', {}),
    createStep(1, 'deleteBackup', { device }),
);

test('three devices converge, and an edit is lost only to a later one', async () => {
    const steps = fc.array(step, { minLength: 20, maxLength: 60, size: 'max' });

    await fc.assert(
        fc.asyncProperty(steps, async (generatedSteps) => {
            const simulation = await SyncSimulation.start();
            for (const generatedStep of generatedSteps) await simulation.runStep(generatedStep);

            await simulation.settle();

            const backupState = simulation.getBackupState();
            expect(simulation.getDeviceStates()).toEqual([backupState, backupState, backupState]);
            expect(simulation.getPendingCounts()).toEqual([0, 0, 0]);
            expect(simulation.history.findLostEdits(backupState)).toEqual([]);
        }),
        { seed: SEED, numRuns: RUN_COUNT },
    );
});
