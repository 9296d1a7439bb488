import fc from 'fast-check';
import { getPositionToSave, getResumePosition, isWatchedAt } from './resume';

fc.configureGlobal({ seed: 20270111, numRuns: 1000 });

test.each([
    [584_999, 600_000, 584_999],
    [585_000, 600_000, 0],
    [240_000, null, 240_000],
])('saves positionMs=%i of durationMs=%s as %i', (positionMs, durationMs, expectedMs) => {
    expect(getPositionToSave(positionMs, durationMs)).toBe(expectedMs);
});

test.each([
    [10_000, 0],
    [10_001, 10_001],
])('resumes a saved position of %i ms at %i ms', (savedPositionMs, expectedMs) => {
    expect(getResumePosition(savedPositionMs)).toBe(expectedMs);
});

test.each([
    [585_000, 600_000, true],
    [584_999, 600_000, false],
    [1000, 12_000, false],
    [6000, 12_000, true],
    [240_000, null, false],
])('positionMs=%i of durationMs=%s counts as watched: %s', (positionMs, durationMs, isWatched) => {
    expect(isWatchedAt(positionMs, durationMs)).toBe(isWatched);
});

const playbackPoints = fc
    .integer({ min: 1, max: 120_000 })
    .chain((durationMs) => fc.tuple(fc.nat(durationMs), fc.constant(durationMs)));

test('a video reopens where it stopped, except in its first 10 s and last 15 s', () => {
    fc.assert(
        fc.property(playbackPoints, ([positionMs, durationMs]) => {
            const isInMiddle = positionMs > 10_000 && positionMs < durationMs - 15_000;
            const resumedMs = getResumePosition(getPositionToSave(positionMs, durationMs));
            expect(resumedMs).toBe(isInMiddle ? positionMs : 0);
        }),
    );
});

test('a position that counts as watched is never saved', () => {
    fc.assert(
        fc.property(playbackPoints, ([positionMs, durationMs]) => {
            fc.pre(isWatchedAt(positionMs, durationMs));
            expect(getPositionToSave(positionMs, durationMs)).toBe(0);
        }),
    );
});
