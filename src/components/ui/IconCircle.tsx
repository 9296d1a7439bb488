import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTheme } from '@/hooks/useTheme';
import { Icon, type IconName } from './Icon';
import { TONE_COLORS, type Tone } from './tones';

export function IconCircle({
    icon,
    tone = 'neutral',
}: {
    icon: IconName;
    tone?: Tone;
}): ReactElement {
    const { tw, colors } = useTheme();
    const { tint, content } = TONE_COLORS[tone];
    return (
        <View
            style={[
                tw`h-20 w-20 items-center justify-center rounded-full`,
                { backgroundColor: colors[tint] },
            ]}>
            <Icon name={icon} size={36} color={content} />
        </View>
    );
}
