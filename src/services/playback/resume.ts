import { MIN_RESUME_POSITION_MS } from '@/constants/playback';

const COMPLETION_WINDOW_MS = 15_000;

function isNearEnd(positionMs: number, durationMs: number | null): boolean {
    return durationMs !== null && durationMs - positionMs <= COMPLETION_WINDOW_MS;
}

export function getPositionToSave(positionMs: number, durationMs: number | null): number {
    return isNearEnd(positionMs, durationMs) ? 0 : positionMs;
}

export function getResumePosition(savedPositionMs: number): number {
    return savedPositionMs > MIN_RESUME_POSITION_MS ? savedPositionMs : 0;
}

/** A short clip is within its last 15 s from the start, so half of it must also have passed. */
export function isWatchedAt(positionMs: number, durationMs: number | null): boolean {
    return isNearEnd(positionMs, durationMs) && positionMs * 2 >= (durationMs ?? 0);
}
