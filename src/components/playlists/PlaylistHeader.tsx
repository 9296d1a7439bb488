import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { OfflineBanner } from '@/components/videos/OfflineBanner';
import { useStartDownloads } from '@/hooks/downloads/useStartDownloads';
import { usePlaylistSummary } from '@/hooks/playlists/usePlaylistSummary';
import { useTextLayout } from '@/hooks/useTextLayout';
import { useTheme } from '@/hooks/useTheme';
import { useOpenVideos } from '@/hooks/videos/useOpenVideos';
import { useVideoList } from '@/hooks/videos/useVideoList';
import type { Playlist, PlaylistItem } from '@/services/playlists/PlaylistService';
import { PlaylistCover } from './PlaylistCover';

const COVER_WIDTH_FRACTION = 0.42;
const MAX_COVER_WIDTH = 200;
const MAX_LARGE_TITLE_LENGTH = 20;

interface PlaylistHeaderProps {
    playlist: Playlist;
    items: readonly PlaylistItem[];
}

export function PlaylistHeader({ playlist, items }: PlaylistHeaderProps): ReactElement {
    const { tw } = useTheme();
    const { t } = useTranslation();
    const { videos, title } = useVideoList();
    const summary = usePlaylistSummary(playlist.id);
    const openVideos = useOpenVideos();
    const startDownloads = useStartDownloads();
    const { isNarrow, isTextLarge, thumbnailWidth } = useTextLayout();
    const windowWidth = useWindowDimensions().width;
    const coverWidth = Math.min(MAX_COVER_WIDTH, Math.round(windowWidth * COVER_WIDTH_FRACTION));
    return (
        <>
            <View style={tw`flex-row items-center gap-4 px-4`}>
                <PlaylistCover items={items} width={isTextLarge ? thumbnailWidth : coverWidth} />
                <View style={tw`flex-1 gap-1`}>
                    <Text
                        role="heading"
                        variant={
                            playlist.name.length > MAX_LARGE_TITLE_LENGTH ? 'section' : 'title'
                        }
                        numberOfLines={3}>
                        {playlist.name}
                    </Text>
                    <Text variant="secondary" color="textSecondary">
                        {summary}
                    </Text>
                </View>
            </View>
            <View style={tw`flex-row flex-wrap gap-2 px-4 pb-2.5 pt-4`}>
                <Button
                    icon={isNarrow ? undefined : 'play'}
                    label={t('common.playAll')}
                    onPress={() => openVideos(videos, { title })}
                    style={tw`grow px-3`}
                />
                <View style={tw`grow flex-row gap-2`}>
                    <Button
                        variant="fill"
                        icon={isNarrow ? undefined : 'shuffle'}
                        label={t('common.shuffle')}
                        onPress={() => openVideos(videos, { title, shuffle: true })}
                        style={tw`grow px-3`}
                    />
                    <IconButton
                        icon="download-outline"
                        background="fill"
                        label={t('playlists.downloadAll')}
                        onPress={() => startDownloads(videos)}
                        style={tw`min-h-12 min-w-12`}
                    />
                </View>
            </View>
            <OfflineBanner />
        </>
    );
}
