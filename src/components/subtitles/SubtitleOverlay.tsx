import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { SUBTITLE_FONT_SIZES } from '@/constants/subtitles';
import { usePlaybackState } from '@/hooks/player/usePlayback';
import { useSubtitles } from '@/hooks/subtitles/useSubtitles';
import { useDeviceSetting } from '@/hooks/useSettings';
import { useTheme } from '@/hooks/useTheme';
import { getCueText } from '@/services/subtitles/parseSubtitles';
import type { Video } from '@/types/video';

const LANDSCAPE_FONT_SCALE = 1.3;
const LINE_HEIGHT_RATIO = 1.35;

interface SubtitleOverlayProps {
    video: Video;
    positionMs: number;
    bottomInset: number;
}

export function SubtitleOverlay({
    video,
    positionMs,
    bottomInset,
}: SubtitleOverlayProps): ReactElement | null {
    const { tw } = useTheme();
    const { t } = useTranslation();
    const { width, height } = useWindowDimensions();
    const baseFontSize = SUBTITLE_FONT_SIZES[useDeviceSetting('subtitleSize')];
    const areSubtitlesEnabled = useDeviceSetting('areSubtitlesEnabled');
    // The search for sidecar files must not delay the first frame.
    const isVideoReady = usePlaybackState(({ session }) => session?.status === 'ready');
    const { content, delayMs } = useSubtitles(video, areSubtitlesEnabled && isVideoReady);

    if (!content.data) return null;
    const { cues } = content.data;
    const text = cues ? getCueText(cues, positionMs - delayMs) : t('subtitles.needsEncoding');
    if (text === '') return null;
    const fontSize = baseFontSize * (width > height ? LANDSCAPE_FONT_SCALE : 1);
    return (
        <View style={[tw`absolute inset-x-0 items-center px-14`, { bottom: bottomInset }]}>
            <Text
                weight="medium"
                color="onVideo"
                isCentered
                allowFontScaling={false}
                style={[
                    tw`overflow-hidden rounded-md bg-video-scrim px-2 py-0.5`,
                    { fontSize, lineHeight: fontSize * LINE_HEIGHT_RATIO },
                ]}>
                {text}
            </Text>
        </View>
    );
}
