export type Appearance = 'system' | 'light' | 'dark';
export type LibrarySort = 'name' | 'addedAt' | 'lastPlayedAt';
export type SubtitleSize = 'small' | 'medium' | 'large' | 'extraLarge';

/** Settings that belong to one device. Never synced. */
export interface DeviceSettings {
    hasCompletedOnboarding: boolean;
    /** How many unreadable rows the user has been told about. */
    acknowledgedQuarantinedRowCount: number;
    /** Outlives the local source's removal, so that adding it again restores its playlist items. */
    localAccountId: string | null;
    appearance: Appearance;
    librarySort: LibrarySort;
    isBackgroundAudioEnabled: boolean;
    subtitleSize: SubtitleSize;
    /** Whether a video starts with a matching sidecar file shown. */
    areSubtitlesEnabled: boolean;
    /** The language of the sidecar last chosen. Null follows the app's language. */
    subtitleLanguage: string | null;
    /** The encoding last chosen for a subtitle file that is not UTF-8. */
    subtitleEncoding: string | null;
}
