import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionSheet } from '@/components/ui/ActionSheet';
import { NameSheet } from '@/components/ui/NameSheet';
import { useFeedback } from '@/hooks/useFeedback';
import { useServices } from '@/hooks/useServices';
import type { Playlist } from '@/services/playlists/PlaylistService';

interface PlaylistMenuProps {
    /** Null while the menu is closed. */
    playlist: Playlist | null;
    onClose: () => void;
    onDeleted?: () => void;
}

/** Renames or deletes a playlist. */
export function PlaylistMenu({ playlist, onClose, onDeleted }: PlaylistMenuProps): ReactElement {
    const { t } = useTranslation();
    const { playlists } = useServices();
    const { askConfirmation } = useFeedback();
    const [renamedPlaylist, setRenamedPlaylist] = useState<Playlist | null>(null);

    async function confirmDeletion({ id, name }: Playlist): Promise<void> {
        const isConfirmed = await askConfirmation({
            title: t('playlists.confirmDelete.title', { name }),
            message: t('playlists.confirmDelete.message'),
            confirmLabel: t('common.delete'),
            isDestructive: true,
        });
        if (!isConfirmed) return;
        playlists.deletePlaylist(id);
        onDeleted?.();
    }

    return (
        <>
            <ActionSheet
                isVisible={playlist !== null}
                title={playlist?.name ?? ''}
                onClose={onClose}
                actions={[
                    {
                        label: t('playlists.rename'),
                        leading: 'create-outline',
                        onPress: () => setRenamedPlaylist(playlist),
                    },
                    playlist && {
                        label: t('playlists.delete'),
                        leading: 'trash-outline',
                        isDestructive: true,
                        onPress: () => void confirmDeletion(playlist),
                    },
                ]}
            />
            <NameSheet
                isVisible={renamedPlaylist !== null}
                title={t('playlists.rename')}
                fieldLabel={t('common.name')}
                submitLabel={t('common.save')}
                initialName={renamedPlaylist?.name}
                onClose={() => setRenamedPlaylist(null)}
                onSubmit={(name) => {
                    if (renamedPlaylist) playlists.renamePlaylist(renamedPlaylist.id, name);
                }}
            />
        </>
    );
}
