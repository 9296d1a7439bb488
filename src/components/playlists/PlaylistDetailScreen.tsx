import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/ui/EmptyState';
import { StackHeader } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { usePlaylistItems, usePlaylists } from '@/hooks/playlists/usePlaylists';
import { PlaylistItemList } from './PlaylistItemList';
import { PlaylistMenu } from './PlaylistMenu';

function returnToPlaylists(): void {
    router.dismissTo('/playlists');
}

export function PlaylistDetailScreen({ playlistId }: { playlistId: string }): ReactElement {
    const { t } = useTranslation();
    const playlist = usePlaylists().find(({ id }) => id === playlistId);
    const items = usePlaylistItems(playlistId);
    const [isMenuVisible, setIsMenuVisible] = useState(false);
    const [wasDeletedHere, setWasDeletedHere] = useState(false);

    if (!playlist) {
        return (
            <Screen>
                <StackHeader onBack={returnToPlaylists} />
                {!wasDeletedHere && (
                    <EmptyState
                        illustration="trash-outline"
                        title={t('playlists.missing.title')}
                        message={t('playlists.missing.message')}
                        action={{
                            label: t('playlists.missing.action'),
                            onPress: returnToPlaylists,
                        }}
                    />
                )}
            </Screen>
        );
    }

    const isEmpty = items.length === 0;
    return (
        <Screen>
            <StackHeader title={isEmpty ? playlist.name : undefined} onBack={returnToPlaylists}>
                <IconButton
                    icon="ellipsis-horizontal"
                    label={t('common.more')}
                    onPress={() => setIsMenuVisible(true)}
                />
            </StackHeader>
            {isEmpty ? (
                <EmptyState
                    illustration="playlist-plus"
                    title={t('playlists.noItems.title')}
                    message={t('playlists.noItems.message')}
                    action={{
                        label: t('playlists.noItems.action'),
                        onPress: () => router.navigate('/'),
                    }}
                />
            ) : (
                <PlaylistItemList playlist={playlist} items={items} />
            )}
            <PlaylistMenu
                playlist={isMenuVisible ? playlist : null}
                onClose={() => setIsMenuVisible(false)}
                onDeleted={() => {
                    setWasDeletedHere(true);
                    returnToPlaylists();
                }}
            />
        </Screen>
    );
}
