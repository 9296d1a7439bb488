import type { PlaybackState } from '@/stores/playbackStore';
import type { QueueItem } from '@/types/playback';

/** The item that Next goes to, unless that is the current one. */
export function selectNextItem({ queue, nextIndex }: PlaybackState): QueueItem | undefined {
    return nextIndex === null || nextIndex === queue?.index ? undefined : queue?.items[nextIndex];
}

/** What follows the end of the current video. `autoNext` is the user's preference. */
export function selectEndAction(
    state: PlaybackState,
    autoNext: boolean,
): 'stop' | 'replay' | 'next' {
    const { queue, nextIndex, sleepTimer, isAutoNextCancelled } = state;
    if (sleepTimer?.type === 'endOfVideo') return 'stop';
    if (queue?.repeat === 'one' || nextIndex === queue?.index) return 'replay';
    return autoNext && !isAutoNextCancelled && nextIndex !== null ? 'next' : 'stop';
}

export function selectIsPlaying({ session }: PlaybackState): boolean {
    return session?.isPlaying ?? false;
}

export function selectIsStreaming({ session }: PlaybackState): boolean {
    return session?.origin === 'remote' && (session.isPlaying || session.status === 'loading');
}
