import { useRouter } from 'expo-router';
import { useServices } from '@/hooks/useServices';
import type { PlayOptions } from '@/services/playback/PlaybackController';
import type { VideoFile } from '@/types/video';

/** One frame, in which the stream's request leaves. It would wait for the Player's render. */
const PLAYER_OPEN_DELAY_MS = 16;

/** Returns a function that makes `files` the queue, starts playback and opens the Player. */
export function usePlayVideos(): (files: readonly VideoFile[], options: PlayOptions) => void {
    const { playback } = useServices();
    const router = useRouter();
    return (files, options) => {
        if (files.length === 0) return;
        playback.playVideos(files, options);
        setTimeout(() => router.navigate('/player'), PLAYER_OPEN_DELAY_MS);
    };
}
