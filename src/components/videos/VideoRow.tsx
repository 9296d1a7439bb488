import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '@/components/ui/Icon';
import { Pressable } from '@/components/ui/Pressable';
import { RowMenuButton } from '@/components/ui/RowMenuButton';
import { useTheme } from '@/hooks/useTheme';
import { useOpenVideos } from '@/hooks/videos/useOpenVideos';
import { useIsSelected, useVideoList } from '@/hooks/videos/useVideoList';
import { getBaseName } from '@/utils/fileNames';
import { VideoRowView, type VideoRowViewProps } from './VideoRowView';

type VideoRowProps = Pick<
    VideoRowViewProps,
    'video' | 'variant' | 'detail' | 'isHighlighted' | 'trailing'
>;

/** A row of the enclosing `VideoListProvider`. `video` must be an element of its `videos`. */
export function VideoRow({ trailing, ...props }: VideoRowProps): ReactElement {
    const { video } = props;
    const { tw } = useTheme();
    const { t } = useTranslation();
    const { videos, title, openMenu, toggleSelection } = useVideoList();
    const isSelected = useIsSelected(video);
    const openVideos = useOpenVideos();

    if (isSelected !== null) {
        return (
            <VideoRowView
                {...props}
                role="checkbox"
                aria-checked={isSelected}
                isHighlighted={isSelected}
                onPress={() => toggleSelection(video)}
                trailing={
                    <Pressable
                        aria-hidden
                        tabIndex={-1}
                        onPress={() => toggleSelection(video)}
                        style={tw`w-11 items-center justify-center self-stretch`}>
                        <Icon
                            name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
                            color={isSelected ? 'accentText' : 'textSecondary'}
                        />
                    </Pressable>
                }
            />
        );
    }

    const menuLabel = t('videos.moreActions', { title: getBaseName(video.name) });
    return (
        <VideoRowView
            {...props}
            onPress={() => openVideos(videos, { title, startIndex: videos.indexOf(video) })}
            onLongPress={() => openMenu([video])}
            accessibilityActions={[{ name: 'longpress', label: menuLabel }]}
            onAccessibilityAction={() => openMenu([video])}
            trailing={
                trailing ?? <RowMenuButton label={menuLabel} onPress={() => openMenu([video])} />
            }
        />
    );
}
