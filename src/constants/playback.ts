export const MIN_RESUME_POSITION_MS = 10_000;
export const SKIP_DISTANCE_MS = 10_000;
export const PLAYBACK_SPEEDS = [0.5, 0.75, 1, 1.25, 1.5, 1.75, 2];
export const FAST_FORWARD_SPEED = 2;
export const SLEEP_TIMER_DURATIONS_MS = [15, 30, 45, 60, 90].map((minutes) => minutes * 60_000);
