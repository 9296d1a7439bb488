import { useSyncExternalStore } from 'react';
import { useShallow } from 'zustand/shallow';
import { useServices } from '@/hooks/useServices';
import { useStoreSelection } from '@/hooks/useStoreSelection';
import type {
    Playlist,
    PlaylistDuration,
    PlaylistItem,
} from '@/services/playlists/PlaylistService';

const ITEM_STORES = ['playlists', 'playlistItems'] as const;
const DURATION_STORES = [...ITEM_STORES, 'playbackProgress'] as const;

export function usePlaylists(): readonly Playlist[] {
    const { stores, playlists } = useServices();
    return useSyncExternalStore(stores.playlists.subscribe, playlists.getPlaylists);
}

export function usePlaylistItems(playlistId: string): readonly PlaylistItem[] {
    const { playlists } = useServices();
    return useStoreSelection(ITEM_STORES, () => playlists.getItems(playlistId));
}

export function usePlaylistDuration(playlistId: string): PlaylistDuration {
    const { playlists, thumbnails } = useServices();
    const selectDuration = useShallow<void, PlaylistDuration>(() =>
        playlists.getDuration(playlistId),
    );
    // A thumbnail can supply a duration too.
    useSyncExternalStore(thumbnails.store.subscribe, selectDuration);
    return useStoreSelection(DURATION_STORES, () => selectDuration());
}
