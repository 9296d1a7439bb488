import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/ui/IconButton';
import { Pressable } from '@/components/ui/Pressable';
import { Text } from '@/components/ui/Text';
import type { ColorToken } from '@/constants/theme';
import { usePlaybackState } from '@/hooks/player/usePlayback';
import { useServices } from '@/hooks/useServices';
import { useTheme } from '@/hooks/useTheme';
import { joinDetails } from '@/utils/text';
import type { PlayerActions } from './playerActions';

interface ButtonGroupProps {
    actions: PlayerActions;
    /** The color of a button that is off. */
    color: ColorToken;
}

/** Shuffle, repeat, speed and subtitles. */
export function OptionButtons({ actions, color }: ButtonGroupProps): ReactElement {
    const { tw } = useTheme();
    const { t } = useTranslation();
    const { queue } = useServices().playback;
    const isShuffled = usePlaybackState((state) => Boolean(state.queue?.unshuffledItems));
    const repeat = usePlaybackState((state) => state.queue?.repeat ?? 'off');
    const speed = usePlaybackState((state) => state.speed);
    const speedText = t('player.speedValue', { speed });
    const getToggleColors = (isOn: boolean): { color: ColorToken; background?: ColorToken } =>
        isOn ? { color: 'accentText', background: 'accentTint' } : { color };
    return (
        <>
            <IconButton
                icon="shuffle"
                iconSize={24}
                role="switch"
                aria-checked={isShuffled}
                label={t('player.shuffle')}
                onPress={() => queue.toggleShuffle()}
                {...getToggleColors(isShuffled)}
            />
            <IconButton
                icon={repeat === 'one' ? 'repeat-once' : 'repeat'}
                iconSize={24}
                label={t(`player.repeat.${repeat}`)}
                onPress={() => queue.cycleRepeatMode()}
                {...getToggleColors(repeat !== 'off')}
            />
            <Pressable
                aria-label={joinDetails(t('player.speed'), speedText)}
                onPress={() => actions.openSheet('speed')}
                style={tw`min-h-11 min-w-11 items-center justify-center`}>
                <Text
                    weight="semibold"
                    color={speed === 1 ? color : 'accentText'}
                    maxFontSizeMultiplier={1.3}>
                    {speedText}
                </Text>
            </Pressable>
            <IconButton
                icon="subtitles-outline"
                iconSize={24}
                color={color}
                label={t('subtitles.title')}
                onPress={() => actions.openSheet('subtitles')}
            />
        </>
    );
}

/** AirPlay and picture in picture, where the phone has them. */
export function OutputButtons({ actions, color }: ButtonGroupProps): ReactElement {
    const { colors } = useTheme();
    const { t } = useTranslation();
    const { videoPlayback } = useServices().platform;
    const { AirPlayButton } = videoPlayback;
    return (
        <>
            {AirPlayButton && (
                <AirPlayButton color={colors[color]} activeColor={colors.accentText} />
            )}
            {videoPlayback.isPictureInPictureSupported() && (
                <IconButton
                    icon="picture-in-picture-bottom-right-outline"
                    iconSize={24}
                    color={color}
                    label={t('player.pictureInPicture')}
                    onPress={actions.startPictureInPicture}
                />
            )}
        </>
    );
}
