import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { PlaylistDetailScreen } from '@/components/playlists/PlaylistDetailScreen';

export default function PlaylistDetailRoute(): ReactElement {
    const { playlistId } = useLocalSearchParams<{ playlistId: string }>();
    return <PlaylistDetailScreen playlistId={playlistId} />;
}
