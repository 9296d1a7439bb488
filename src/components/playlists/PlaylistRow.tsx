import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Pressable } from '@/components/ui/Pressable';
import { RowMenuButton } from '@/components/ui/RowMenuButton';
import { Text } from '@/components/ui/Text';
import { usePlaylistItems } from '@/hooks/playlists/usePlaylists';
import { usePlaylistSummary } from '@/hooks/playlists/usePlaylistSummary';
import { useTextLayout } from '@/hooks/useTextLayout';
import { useTheme } from '@/hooks/useTheme';
import type { Playlist } from '@/services/playlists/PlaylistService';
import { joinDetails } from '@/utils/text';
import { PlaylistCover } from './PlaylistCover';

interface PlaylistRowProps {
    playlist: Playlist;
    onOpenMenu: () => void;
}

export function PlaylistRow({ playlist, onOpenMenu }: PlaylistRowProps): ReactElement {
    const { tw } = useTheme();
    const { t } = useTranslation();
    const { thumbnailWidth } = useTextLayout();
    const { id: playlistId, name } = playlist;
    const items = usePlaylistItems(playlistId);
    const summary = usePlaylistSummary(playlistId);
    return (
        <View style={tw`flex-row items-center pe-1`}>
            <Pressable
                aria-label={joinDetails(name, summary)}
                onPress={() =>
                    router.navigate({ pathname: '/playlists/[playlistId]', params: { playlistId } })
                }
                onLongPress={onOpenMenu}
                style={tw`flex-1 flex-row items-center gap-3 py-2 ps-4`}>
                <PlaylistCover items={items} width={thumbnailWidth} />
                <View style={tw`flex-1 gap-1`}>
                    <Text weight="semibold" numberOfLines={2}>
                        {name}
                    </Text>
                    <Text variant="metadata" color="textSecondary">
                        {summary}
                    </Text>
                </View>
            </Pressable>
            <RowMenuButton label={t('videos.moreActions', { title: name })} onPress={onOpenMenu} />
        </View>
    );
}
