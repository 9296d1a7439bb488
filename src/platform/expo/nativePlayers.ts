import { createVideoPlayer, type VideoPlayer, type VideoSource } from 'expo-video';

/** A view that still holds a released player throws, so the next commit must come first. */
const NATIVE_RELEASE_DELAY_MS = 1000;

const referenceCounts = new WeakMap<VideoPlayer, number>();
let pinnedPlayer: VideoPlayer | null = null;

function addReferences(player: VideoPlayer, count: number): number {
    const referenceCount = (referenceCounts.get(player) ?? 0) + count;
    referenceCounts.set(player, referenceCount);
    return referenceCount;
}

/** Returns a player that is loading `source`. The caller must pass it to `releasePlayer`. */
export function acquirePlayer(source: VideoSource): VideoPlayer {
    // Unlike `replaceAsync`, `replace` runs before the commands that follow it.
    pinnedPlayer?.replace(source, true);
    const player = pinnedPlayer ?? createVideoPlayer(source);
    addReferences(player, 1);
    return player;
}

/** The last release ends playback and the transfer. */
export function releasePlayer(player: VideoPlayer): void {
    if (addReferences(player, -1) > 0) return;
    player.timeUpdateEventInterval = 0;
    player.showNowPlayingNotification = false;
    player.pause();
    void player.replaceAsync(null);
    setTimeout(() => player.release(), NATIVE_RELEASE_DELAY_MS);
}

/**
 * Loads every new source into `player`, until the returned function is called. React Native on
 * Android updates no view during picture in picture, so the window can show no other player.
 */
export function pinPlayer(player: VideoPlayer): () => void {
    pinnedPlayer = player;
    addReferences(player, 1);
    return () => {
        pinnedPlayer = null;
        releasePlayer(player);
    };
}
