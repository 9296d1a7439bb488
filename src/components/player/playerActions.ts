export type PlayerSheet = 'menu' | 'queue' | 'speed' | 'subtitles' | 'audio' | 'sleepTimer';

/** What the screen does for its controls, in both layouts. */
export interface PlayerActions {
    minimizePlayer(): void;
    openSheet(sheet: PlayerSheet): void;
    startPictureInPicture(): void;
}
