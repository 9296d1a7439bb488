import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ReorderableList, type ReorderableRow } from '@/components/ui/ReorderableList';
import { SwipeRow } from '@/components/ui/SwipeRow';
import type { GetExtraActions } from '@/components/videos/VideoActionsSheet';
import { VideoListProvider } from '@/components/videos/VideoListProvider';
import { VideoRow } from '@/components/videos/VideoRow';
import { useFeedback } from '@/hooks/useFeedback';
import { useServices } from '@/hooks/useServices';
import { useTheme } from '@/hooks/useTheme';
import type { Playlist, PlaylistItem } from '@/services/playlists/PlaylistService';
import { getBaseName } from '@/utils/fileNames';
import { toVideo } from '@/utils/videos';
import { PlaylistHeader } from './PlaylistHeader';

interface PlaylistItemListProps {
    playlist: Playlist;
    items: readonly PlaylistItem[];
}

export function PlaylistItemList({ playlist, items }: PlaylistItemListProps): ReactElement {
    const { tw } = useTheme();
    const { t } = useTranslation();
    const { playlists } = useServices();
    const { showToast } = useFeedback();

    function removeItems(removedItems: readonly PlaylistItem[]): void {
        playlists.removeItems(removedItems);
        showToast({
            message: t('playlists.toasts.removed', { count: removedItems.length }),
            action: {
                label: t('common.undo'),
                onPress: () => playlists.restoreItems(playlist.id, removedItems),
            },
        });
    }

    function moveItem(fromIndex: number, toIndex: number): void {
        const item = items[fromIndex];
        if (item) playlists.moveItem(item, toIndex);
    }

    const getMoveActions: GetExtraActions = (files) => {
        const [file] = files;
        if (!file || files.length > 1) return [];
        const videoId = toVideo(file).id;
        const index = items.findIndex(({ video }) => video.id === videoId);
        return [
            index > 0 && {
                label: t('videos.reorder.moveUp'),
                leading: 'arrow-up',
                onPress: () => moveItem(index, index - 1),
            },
            index < items.length - 1 && {
                label: t('videos.reorder.moveDown'),
                leading: 'arrow-down',
                onPress: () => moveItem(index, index + 1),
            },
        ];
    };

    const getExtraActions: GetExtraActions = (files) => [
        ...getMoveActions(files),
        {
            label: t('playlists.removeItem'),
            leading: 'trash-outline',
            isDestructive: true,
            onPress() {
                const videoIds = new Set(files.map((file) => toVideo(file).id));
                removeItems(items.filter(({ video }) => videoIds.has(video.id)));
            },
        },
    ];

    const renderItem = ({
        item,
        dragHandle,
        isDragging,
    }: ReorderableRow<PlaylistItem>): ReactElement => (
        <SwipeRow
            runsOnSwipe
            actions={[
                {
                    label: t('common.remove'),
                    icon: 'trash-outline',
                    isDestructive: true,
                    onPress: () => removeItems([item]),
                },
            ]}>
            <View style={isDragging ? tw`rounded-xl bg-fill` : tw`bg-background`}>
                <VideoRow video={item.video} detail="" trailing={dragHandle} />
            </View>
        </SwipeRow>
    );

    return (
        <VideoListProvider
            videos={items.map(({ video }) => video)}
            title={playlist.name}
            getExtraActions={getExtraActions}>
            <ReorderableList
                items={items}
                getKey={({ id }) => id}
                getLabel={({ video }) => getBaseName(video.name)}
                onMove={moveItem}
                header={<PlaylistHeader playlist={playlist} items={items} />}
                renderItem={renderItem}
            />
        </VideoListProvider>
    );
}
