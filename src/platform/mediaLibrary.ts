/** `limited`: the user shared some videos only, and albums cannot be listed. */
export type MediaPermission = 'granted' | 'limited' | 'denied';

export interface MediaAlbum {
    id: string;
    title: string;
}

export interface MediaVideo {
    /** Stable on this device. */
    id: string;
    fileName: string | null;
    sizeBytes: number | null;
    durationMs: number | null;
    /** Epoch milliseconds. */
    modifiedAtMs: number | null;
}

export interface MediaQuery {
    /** Null for every video. */
    albumId: string | null;
    offset: number;
    limit: number;
}

/** Read-only access to the videos in the phone's media library. */
export interface MediaLibrary {
    getPermission(): Promise<MediaPermission>;
    /** Shows the system prompt, unless the user has refused it for good. */
    requestPermission(): Promise<MediaPermission>;
    /** Opens the system picker for limited access. On iOS it resolves before the picker closes. */
    selectMoreVideos(): Promise<void>;
    /** Returns the albums that hold a video. Requires the `granted` permission. */
    listAlbums(): Promise<MediaAlbum[]>;
    /** Returns the newest videos first. */
    listVideos(query: MediaQuery): Promise<MediaVideo[]>;
    /** Returns a URI that the video engine can open. */
    getVideoUri(videoId: string): string;
    /** Calls `listener` when the accessible videos change. Returns a function that unsubscribes. */
    subscribe(listener: () => void): () => void;
}
