import { FakeClock } from '@test/fakes/FakeClock';
import { createDownloadActivity } from '@/stores/downloadActivityStore';
import { ProgressMeter } from './ProgressMeter';

async function reportEvery100Ms(byteCounts: number[]) {
    const clock = new FakeClock();
    const { progress } = createDownloadActivity();
    const listener = jest.fn();
    progress.subscribe(listener);
    const meter = new ProgressMeter(clock, progress, 'video');
    let bytesDone = 0;
    for (const byteCount of byteCounts) {
        meter.reportBytes((bytesDone += byteCount));
        await clock.advance(100);
    }
    return { tickCount: listener.mock.calls.length, ...progress.get('video') };
}

test('publishes twice a second', async () => {
    expect((await reportEvery100Ms(Array(30).fill(100))).tickCount).toBe(6);
});

test('gives no speed during the first 2 seconds', async () => {
    expect((await reportEvery100Ms(Array(20).fill(100))).bytesPerSecond).toBeNull();
});

test('averages the speed over the last 15 seconds', async () => {
    const { bytesPerSecond } = await reportEvery100Ms([
        ...Array(50).fill(9),
        ...Array(160).fill(100),
    ]);

    expect(bytesPerSecond).toBe(1000);
});
