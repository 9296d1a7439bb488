import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { NameSheet } from '@/components/ui/NameSheet';
import { useServices } from '@/hooks/useServices';

interface NewPlaylistSheetProps {
    isVisible: boolean;
    onClose: () => void;
    onCreated?: (playlistId: string, name: string) => void;
}

export function NewPlaylistSheet({ onCreated, ...props }: NewPlaylistSheetProps): ReactElement {
    const { t } = useTranslation();
    const { playlists } = useServices();
    return (
        <NameSheet
            {...props}
            title={t('playlists.new')}
            fieldLabel={t('common.name')}
            submitLabel={t('playlists.form.create')}
            onSubmit={(name) => {
                const playlistId = playlists.createPlaylist(name);
                onCreated?.(playlistId, name);
            }}
        />
    );
}
