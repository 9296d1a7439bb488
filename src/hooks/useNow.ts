import { useEffect, useState } from 'react';
import { useServices } from './useServices';

/** The current epoch milliseconds, refreshed every `intervalMs`. */
export function useNow(intervalMs = 30_000): number {
    const { clock } = useServices().platform;
    const [nowMs, setNowMs] = useState(() => clock.now());
    useEffect(
        () => clock.setTimer(() => setNowMs(clock.now()), intervalMs),
        [clock, intervalMs, nowMs],
    );
    return nowMs;
}
