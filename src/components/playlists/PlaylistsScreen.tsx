import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AddButton } from '@/components/ui/AddButton';
import { EmptyState } from '@/components/ui/EmptyState';
import { PageHeader } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { usePlaylists } from '@/hooks/playlists/usePlaylists';
import { useTheme } from '@/hooks/useTheme';
import type { Playlist } from '@/services/playlists/PlaylistService';
import { NewPlaylistSheet } from './NewPlaylistSheet';
import { PlaylistMenu } from './PlaylistMenu';
import { PlaylistRow } from './PlaylistRow';

export function PlaylistsScreen(): ReactElement {
    const { tw } = useTheme();
    const { t } = useTranslation();
    const playlists = usePlaylists();
    const [isCreating, setIsCreating] = useState(false);
    const [menuPlaylist, setMenuPlaylist] = useState<Playlist | null>(null);
    const hasPlaylists = playlists.length > 0;
    return (
        <Screen>
            <PageHeader title={t('common.tabs.playlists')}>
                {hasPlaylists && (
                    <AddButton
                        label={t('playlists.headerAction')}
                        aria-label={t('playlists.new')}
                        onPress={() => setIsCreating(true)}
                    />
                )}
            </PageHeader>
            {hasPlaylists ? (
                <FlashList
                    data={playlists}
                    keyExtractor={({ id }) => id}
                    renderItem={({ item }) => (
                        <PlaylistRow playlist={item} onOpenMenu={() => setMenuPlaylist(item)} />
                    )}
                    maintainVisibleContentPosition={{ disabled: true }}
                    contentContainerStyle={tw`pb-4`}
                />
            ) : (
                <EmptyState
                    illustration="playlist-play"
                    title={t('playlists.empty.title')}
                    message={t('playlists.empty.message')}
                    action={{ label: t('playlists.create'), onPress: () => setIsCreating(true) }}
                />
            )}
            <NewPlaylistSheet isVisible={isCreating} onClose={() => setIsCreating(false)} />
            <PlaylistMenu playlist={menuPlaylist} onClose={() => setMenuPlaylist(null)} />
        </Screen>
    );
}
