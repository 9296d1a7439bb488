import { Image } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { Icon } from '@/components/ui/Icon';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { IMAGE_FADE_DURATION_MS, PLACEHOLDER_GRADIENTS } from '@/constants/theme';
import { useThumbnail } from '@/hooks/thumbnails/useThumbnail';
import { useRecord } from '@/hooks/useRecords';
import { useServices } from '@/hooks/useServices';
import { useTheme } from '@/hooks/useTheme';
import type { Video } from '@/types/video';
import { formatTimecode } from '@/utils/formatTimecode';

const MIN_LABELLED_WIDTH = 90;
/** Keeps the placeholder's glyph clear of the duration. */
const GLYPH_WIDTH_FRACTION = 0.15;

interface VideoThumbnailProps {
    video: Video;
    /** The height is 9/16 of it. */
    width: number;
    showsDuration?: boolean;
    /** The progress bar and the watched mark. */
    showsProgress?: boolean;
    style?: StyleProp<ViewStyle>;
}

/** Hidden from screen readers: the control around it carries the label. */
export function VideoThumbnail({
    video,
    width,
    showsDuration = true,
    showsProgress = true,
    style,
}: VideoThumbnailProps): ReactElement {
    const { tw } = useTheme();
    const thumbnail = useThumbnail(video);
    const isMotionReduced = useReducedMotion();
    const progress = useRecord(useServices().stores.playbackProgress, video.id);
    const durationMs = progress?.durationMs ?? video.durationMs ?? thumbnail?.durationMs ?? null;
    const watchedFraction = progress && durationMs ? progress.positionMs / durationMs : 0;

    return (
        <View
            aria-hidden
            style={[tw`overflow-hidden rounded-lg`, { width, height: (width * 9) / 16 }, style]}>
            <Placeholder video={video} width={width} />
            {thumbnail && (
                <Image
                    source={{ uri: thumbnail.uri }}
                    recyclingKey={video.id}
                    cachePolicy="memory"
                    alt=""
                    transition={isMotionReduced ? 0 : IMAGE_FADE_DURATION_MS}
                    style={tw`absolute inset-0`}
                />
            )}
            {showsDuration && durationMs !== null && (
                <View style={tw`absolute bottom-1.5 end-1 rounded bg-video-scrim px-1`}>
                    <Text variant="badge" color="onVideo" isTabular>
                        {formatTimecode(durationMs)}
                    </Text>
                </View>
            )}
            {showsProgress && progress?.isWatched && (
                <View style={tw`absolute end-1 top-1 rounded-full bg-video-scrim p-0.5`}>
                    <Icon name="checkmark" size={14} color="onVideo" />
                </View>
            )}
            {showsProgress && watchedFraction > 0 && (
                <ProgressBar
                    fraction={watchedFraction}
                    height={3}
                    color="progress"
                    trackColor="videoTrack"
                    style={tw`absolute inset-x-0 bottom-0 rounded-none`}
                />
            )}
        </View>
    );
}

function Placeholder({ video, width }: { video: Video; width: number }): ReactElement {
    const { tw } = useTheme();
    const gradientIndex = video.id.charCodeAt(0) % PLACEHOLDER_GRADIENTS.length;
    return (
        <LinearGradient
            colors={PLACEHOLDER_GRADIENTS[gradientIndex] ?? PLACEHOLDER_GRADIENTS[0]}
            start={{ x: 0, y: 0 }}
            end={{ x: 1, y: 1 }}
            style={tw`flex-1 items-center justify-center`}>
            <Icon
                name="film-outline"
                size={Math.max(14, width * GLYPH_WIDTH_FRACTION)}
                color="onVideo"
            />
            {width >= MIN_LABELLED_WIDTH && (
                <Text
                    variant="badge"
                    color="onVideo"
                    style={tw`absolute start-1.5 top-1 opacity-80`}>
                    {video.ext.toUpperCase()}
                </Text>
            )}
        </LinearGradient>
    );
}
