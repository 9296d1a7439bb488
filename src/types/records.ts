import type { LanguageCode } from '@/constants/languages';
import type { ProviderId } from './source';
import type { Video } from './video';

/** The device's copy of a record that the sync server merges by `updatedAt`. */
export interface SyncedRecord<Data> {
    id: string;
    updatedAt: string;
    /** True until the server has acknowledged this `updatedAt`. */
    isPending: boolean;
    /** Null in a tombstone. */
    data: Data | null;
}

export interface LiveRecord<Data> extends SyncedRecord<Data> {
    data: Data;
}

export interface AccountData {
    provider: ProviderId;
    label: string;
}

/** The record's id is the video id. */
export interface LibraryEntryData {
    video: Video;
    addedAt: string;
}

export interface PlaylistData {
    name: string;
    createdAt: string;
}

export interface PlaylistItemData {
    playlistId: string;
    /** A fractional index, compared by code unit, with ties broken by record id. */
    order: string;
    video: Video;
}

export type RepeatMode = 'off' | 'all' | 'one';

export interface Preferences {
    language: LanguageCode;
    wifiOnly: boolean;
    resume: boolean;
    autoNext: boolean;
    defaultRepeat: RepeatMode;
}
