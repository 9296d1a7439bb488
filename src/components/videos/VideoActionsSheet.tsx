import { partition } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { ActionSheet, type SheetAction } from '@/components/ui/ActionSheet';
import { useStartDownloads } from '@/hooks/downloads/useStartDownloads';
import { useServices } from '@/hooks/useServices';
import { useOpenVideos } from '@/hooks/videos/useOpenVideos';
import { useVideoEdits } from '@/hooks/videos/useVideoEdits';
import { useVideoList } from '@/hooks/videos/useVideoList';
import { useVideoTraits } from '@/hooks/videos/useVideoTraits';
import type { VideoFile } from '@/types/video';
import { getBaseName } from '@/utils/fileNames';
import { toVideo } from '@/utils/videos';

type OptionalAction = SheetAction | false | null | undefined;

/** Returns a screen's own actions for one video or for a selection. Falsy items are skipped. */
export type GetExtraActions = (videos: readonly VideoFile[]) => OptionalAction[];

const NO_VIDEOS: readonly VideoFile[] = [];

export function VideoActionsSheet({
    getExtraActions,
}: {
    getExtraActions?: GetExtraActions;
}): ReactElement {
    const { t } = useTranslation();
    const list = useVideoList();
    const files = useStore(list.store, (state) => state.menuVideos) ?? NO_VIDEOS;
    const isSelecting = useStore(list.store, (state) => state.selection !== null);
    const commonActions = useCommonActions(files);

    const [firstFile] = files;
    const [destructiveActions, otherActions] = partition(
        firstFile ? [...(getExtraActions?.(files) ?? []), ...commonActions] : [],
        (action) => Boolean(action && action.isDestructive),
    );
    const withSelectionEnd = (action: OptionalAction): OptionalAction =>
        action && {
            ...action,
            onPress() {
                list.endSelection();
                action.onPress();
            },
        };
    const canSelect = !isSelecting && firstFile !== undefined && list.videos.includes(firstFile);

    return (
        <ActionSheet
            isVisible={firstFile !== undefined}
            onClose={() => list.store.setState({ menuVideos: null })}
            title={
                firstFile && files.length === 1
                    ? getBaseName(firstFile.name)
                    : t('common.videoCount', { count: files.length })
            }
            actions={[
                ...otherActions.map(withSelectionEnd),
                canSelect && {
                    label: t('videos.actions.select'),
                    leading: 'checkmark-circle-outline',
                    onPress: () => list.startSelection(files),
                },
                ...destructiveActions.map(withSelectionEnd),
            ]}
        />
    );
}

function useCommonActions(files: readonly VideoFile[]): OptionalAction[] {
    const { t } = useTranslation();
    const { history } = useServices().library;
    const { videos, title, openPlaylistPicker } = useVideoList();
    const traits = useVideoTraits(files);
    const edits = useVideoEdits();
    const openVideos = useOpenVideos();
    const startDownloads = useStartDownloads();
    const partlyWatchedFile = files.length === 1 && traits.isPartlyWatched && files[0];

    function playFromBeginning(file: VideoFile): void {
        const queue = videos.includes(file) ? videos : [file];
        openVideos(queue, { title, startIndex: queue.indexOf(file), fromBeginning: true });
    }

    return [
        partlyWatchedFile &&
            traits.isPlayable && {
                label: t('videos.actions.playFromBeginning'),
                leading: 'play-skip-back-outline',
                onPress: () => playFromBeginning(partlyWatchedFile),
            },
        traits.isPlayable && {
            label: t('videos.actions.playNext'),
            leading: 'playlist-play',
            onPress: () => edits.playNext(files),
        },
        traits.isOutsideLibrary && {
            label: t('videos.actions.addToLibrary'),
            leading: 'add-circle-outline',
            onPress: () => edits.addToLibrary(files),
        },
        {
            label: t('videos.actions.addToPlaylist'),
            leading: 'playlist-plus',
            onPress: () => openPlaylistPicker(files),
        },
        traits.isDownloadable && {
            label: t('videos.actions.download'),
            leading: 'download-outline',
            onPress: () => startDownloads(files),
        },
        traits.isUnwatched
            ? {
                  label: t('videos.actions.markWatched'),
                  leading: 'eye-outline',
                  onPress: () => history.markWatched(files.map(toVideo)),
              }
            : {
                  label: t('videos.actions.markUnwatched'),
                  leading: 'eye-off-outline',
                  onPress: () => history.markUnwatched(files.map(toVideo)),
              },
        partlyWatchedFile && {
            label: t('videos.actions.removeFromContinueWatching'),
            leading: 'close-circle-outline',
            onPress: () => edits.removeFromContinueWatching(partlyWatchedFile),
        },
        !traits.isOutsideLibrary && {
            label: t('videos.actions.removeFromLibrary'),
            leading: 'remove-circle-outline',
            isDestructive: true,
            onPress: () => edits.removeFromLibrary(files),
        },
    ];
}
