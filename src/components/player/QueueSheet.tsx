import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { ReorderableList } from '@/components/ui/ReorderableList';
import { Sheet, type SheetProps } from '@/components/ui/Sheet';
import { VideoRowView } from '@/components/videos/VideoRowView';
import { usePlaybackState, useQueueSummary } from '@/hooks/player/usePlayback';
import { useServices } from '@/hooks/useServices';
import { useTheme } from '@/hooks/useTheme';
import type { Queue, QueueItem } from '@/types/playback';
import { getBaseName } from '@/utils/fileNames';

/** The list opens with this many rows above the current one, which keeps that one in view. */
const PRECEDING_ROW_COUNT = 2;

export function QueueSheet(props: Pick<SheetProps, 'isVisible' | 'onClose'>): ReactElement {
    const { t } = useTranslation();
    const queue = usePlaybackState((state) => state.queue);
    const queueSummary = useQueueSummary();
    return (
        <Sheet title={t('player.queue.title')} subtitle={queueSummary} hasOwnScroll {...props}>
            {queue && <QueueList queue={queue} onClose={props.onClose} />}
        </Sheet>
    );
}

function QueueList({ queue, onClose }: { queue: Queue; onClose: () => void }): ReactElement {
    const { t } = useTranslation();
    const { playback } = useServices();
    const [foldedCount, setFoldedCount] = useState(Math.max(0, queue.index - PRECEDING_ROW_COUNT));
    const firstIndex = Math.min(foldedCount, queue.index);
    const currentItem = queue.items[queue.index];
    const header = (
        <Button
            variant="plain"
            size="small"
            label={t('player.queue.showEarlier', { count: firstIndex })}
            onPress={() => setFoldedCount(0)}
        />
    );
    return (
        <ReorderableList
            items={queue.items.slice(firstIndex)}
            header={firstIndex > 0 ? header : undefined}
            getKey={(item) => String(item.key)}
            getLabel={(item) => getBaseName(item.file.name)}
            onMove={(from, to) => playback.queue.moveItem(firstIndex + from, firstIndex + to)}
            renderItem={({ item, dragHandle }) => (
                <VideoRowView
                    video={item.file}
                    isHighlighted={item === currentItem}
                    onPress={() => {
                        onClose();
                        if (item !== currentItem) playback.goToIndex(queue.items.indexOf(item));
                    }}
                    trailing={
                        <>
                            {item === currentItem ? (
                                <NowPlayingMark />
                            ) : (
                                <RemoveButton item={item} />
                            )}
                            {dragHandle}
                        </>
                    }
                />
            )}
        />
    );
}

function NowPlayingMark(): ReactElement {
    const { tw } = useTheme();
    const { t } = useTranslation();
    return (
        <View
            accessible
            role="img"
            aria-label={t('player.nowPlaying')}
            style={tw`w-11 items-center`}>
            <Icon name="volume-high" size={20} color="accentText" />
        </View>
    );
}

function RemoveButton({ item }: { item: QueueItem }): ReactElement {
    const { t } = useTranslation();
    const { playback } = useServices();
    return (
        <IconButton
            icon="close"
            iconSize={20}
            color="textSecondary"
            label={t('player.queue.remove', { title: getBaseName(item.file.name) })}
            onPress={() => playback.removeQueueItem(item.key)}
        />
    );
}
