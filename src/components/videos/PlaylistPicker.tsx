import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { NewPlaylistSheet } from '@/components/playlists/NewPlaylistSheet';
import { PlaylistCover } from '@/components/playlists/PlaylistCover';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { usePlaylistItems, usePlaylists } from '@/hooks/playlists/usePlaylists';
import { useFeedback } from '@/hooks/useFeedback';
import { useServices } from '@/hooks/useServices';
import { useTheme } from '@/hooks/useTheme';
import { useVideoList } from '@/hooks/videos/useVideoList';
import type { Playlist } from '@/services/playlists/PlaylistService';
import type { VideoFile } from '@/types/video';
import { toVideo } from '@/utils/videos';

const COVER_WIDTH = 80;

/** Adds the list's `pickerVideos` to a playlist. With no playlist yet, it asks for a name at once. */
export function PlaylistPicker(): ReactElement {
    const { tw } = useTheme();
    const { t } = useTranslation();
    const services = useServices();
    const { showToast } = useFeedback();
    const { store, endSelection } = useVideoList();
    const files = useStore(store, (state) => state.pickerVideos);
    const playlists = usePlaylists();
    const [hasChosenNew, setHasChosenNew] = useState(false);
    const isNaming = hasChosenNew || playlists.length === 0;

    function closePicker(): void {
        store.setState({ pickerVideos: null });
        setHasChosenNew(false);
    }

    function addVideos(playlistId: string, name: string): void {
        const count = services.playlists.addVideos(playlistId, files ?? []);
        const outcome = count > 0 ? 'added' : 'alreadyAdded';
        showToast({ message: t(`playlists.toasts.${outcome}`, { count, name }) });
        closePicker();
        endSelection();
    }

    const newPlaylistRow = (
        <ListRow
            label={t('playlists.new')}
            leading={
                <View style={tw`aspect-video w-20 items-center justify-center rounded-lg bg-fill`}>
                    <Icon name="add" color="accentText" />
                </View>
            }
            onPress={() => setHasChosenNew(true)}
        />
    );
    return (
        <>
            <Sheet
                hasOwnScroll
                isVisible={files !== null && !isNaming}
                title={t('videos.actions.addToPlaylist')}
                onClose={closePicker}>
                <FlashList
                    data={playlists}
                    keyExtractor={({ id }) => id}
                    ListHeaderComponent={newPlaylistRow}
                    renderItem={({ item }) => (
                        <PlaylistChoice
                            playlist={item}
                            files={files ?? []}
                            onPress={() => addVideos(item.id, item.name)}
                        />
                    )}
                />
            </Sheet>
            <NewPlaylistSheet
                isVisible={files !== null && isNaming}
                onClose={closePicker}
                onCreated={addVideos}
            />
        </>
    );
}

interface PlaylistChoiceProps {
    playlist: Playlist;
    files: readonly VideoFile[];
    onPress: () => void;
}

function PlaylistChoice({ playlist, files, onPress }: PlaylistChoiceProps): ReactElement {
    const { t } = useTranslation();
    const items = usePlaylistItems(playlist.id);
    const videoIds = new Set(items.map(({ video }) => video.id));
    const hasEveryFile = files.every((file) => videoIds.has(toVideo(file).id));
    return (
        <ListRow
            label={playlist.name}
            description={
                hasEveryFile
                    ? t('playlists.picker.alreadyAdded')
                    : t('common.videoCount', { count: items.length })
            }
            leading={<PlaylistCover items={items} width={COVER_WIDTH} />}
            trailing={hasEveryFile && <Icon name="checkmark" size={22} color="accentText" />}
            onPress={onPress}
        />
    );
}
