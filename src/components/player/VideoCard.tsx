import type { ReactElement, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { VideoThumbnail } from '@/components/thumbnails/VideoThumbnail';
import { Pressable } from '@/components/ui/Pressable';
import { Text } from '@/components/ui/Text';
import { useTheme } from '@/hooks/useTheme';
import type { Video } from '@/types/video';
import { getBaseName } from '@/utils/fileNames';

const THUMBNAIL_WIDTH = 72;

interface VideoCardProps {
    video: Video;
    detail: string;
    /** Read by screen readers. */
    label: string;
    onPress: () => void;
    /** Drawn over the thumbnail. */
    liveFrame?: ReactNode;
    /** Drawn at the end of the pressable area. */
    indicator?: ReactNode;
    /** Buttons of their own at the end. */
    children?: ReactNode;
    style?: StyleProp<ViewStyle>;
}

/** The shape that the mini player, the queue bar and the Up next card share. */
export function VideoCard(props: VideoCardProps): ReactElement {
    const { tw } = useTheme();
    const { video, liveFrame } = props;
    return (
        <View style={[tw`flex-row items-center rounded-2xl bg-surface pe-1`, props.style]}>
            <Pressable
                aria-label={props.label}
                onPress={props.onPress}
                style={tw`flex-1 flex-row items-center gap-3 p-2.5`}>
                <View style={tw`overflow-hidden rounded-lg`}>
                    <VideoThumbnail
                        video={video}
                        width={THUMBNAIL_WIDTH}
                        showsDuration={false}
                        showsProgress={false}
                    />
                    {liveFrame && (
                        <View style={[tw`absolute inset-0`, { pointerEvents: 'none' }]}>
                            {liveFrame}
                        </View>
                    )}
                </View>
                <View style={tw`flex-1`}>
                    <Text variant="secondary" weight="semibold" numberOfLines={1}>
                        {getBaseName(video.name)}
                    </Text>
                    <Text variant="metadata" color="textSecondary" numberOfLines={1} isTabular>
                        {props.detail}
                    </Text>
                </View>
                {props.indicator}
            </Pressable>
            {props.children}
        </View>
    );
}
