import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import {
    SUBTITLE_DELAY_STEP_MS,
    SUBTITLE_ENCODINGS,
    SUBTITLE_FONT_SIZES,
} from '@/constants/subtitles';
import { useFormat } from '@/hooks/useFormat';
import { useServices } from '@/hooks/useServices';
import { useDeviceSetting } from '@/hooks/useSettings';
import { useTheme } from '@/hooks/useTheme';
import type { SubtitleSize } from '@/types/deviceSettings';

interface SubtitleAdjustmentsProps {
    videoId: string;
    delayMs: number;
    showsEncoding: boolean;
}

/** The encoding, size and delay of the selected sidecar file. */
export function SubtitleAdjustments({
    videoId,
    delayMs,
    showsEncoding,
}: SubtitleAdjustmentsProps): ReactElement {
    const { tw } = useTheme();
    const { t } = useTranslation();
    const { formatNumber } = useFormat();
    const { settings, subtitles } = useServices();
    const selectedSize = useDeviceSetting('subtitleSize');
    const selectedEncoding = useDeviceSetting('subtitleEncoding');
    const changeDelay = (changeMs: number): void =>
        subtitles.adjustSubtitles(videoId, { delayMs: delayMs + changeMs });

    return (
        <View style={tw`mt-2 gap-3 border-t border-border pt-4`}>
            {showsEncoding && (
                <LabelledChips label={t('subtitles.encoding')}>
                    {Object.entries(SUBTITLE_ENCODINGS).map(([encoding, script]) => (
                        <Chip
                            key={encoding}
                            label={t(`subtitles.encodings.${script}`)}
                            isSelected={encoding === selectedEncoding}
                            onPress={() =>
                                settings.updateDeviceSettings({ subtitleEncoding: encoding })
                            }
                        />
                    ))}
                </LabelledChips>
            )}
            <LabelledChips label={t('subtitles.size')}>
                {(Object.keys(SUBTITLE_FONT_SIZES) as SubtitleSize[]).map((size) => (
                    <Chip
                        key={size}
                        label={t(`subtitles.sizes.${size}`)}
                        isSelected={size === selectedSize}
                        onPress={() => settings.updateDeviceSettings({ subtitleSize: size })}
                    />
                ))}
            </LabelledChips>
            <View style={tw`flex-row items-center gap-2 px-5`}>
                <Text variant="secondary" weight="semibold" style={tw`flex-1`}>
                    {t('subtitles.delay')}
                </Text>
                <IconButton
                    icon="remove"
                    background="fill"
                    label={t('subtitles.earlier')}
                    onPress={() => changeDelay(-SUBTITLE_DELAY_STEP_MS)}
                />
                <Text aria-live="polite" isCentered isTabular style={tw`min-w-18`}>
                    {t('format.seconds', { seconds: formatNumber(delayMs / 1000) })}
                </Text>
                <IconButton
                    icon="add"
                    background="fill"
                    label={t('subtitles.later')}
                    onPress={() => changeDelay(SUBTITLE_DELAY_STEP_MS)}
                />
            </View>
        </View>
    );
}

function LabelledChips({
    label,
    children,
}: {
    label: string;
    children: ReactElement[];
}): ReactElement {
    const { tw } = useTheme();
    return (
        <View>
            <Text aria-hidden variant="secondary" weight="semibold" style={tw`px-5`}>
                {label}
            </Text>
            <ChipRow label={label} sidePadding={20}>
                {children}
            </ChipRow>
        </View>
    );
}
