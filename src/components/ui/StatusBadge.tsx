import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTheme } from '@/hooks/useTheme';
import { Text } from './Text';
import { TONE_COLORS, type Tone } from './tones';

export function StatusBadge({ label, tone }: { label: string; tone: Tone }): ReactElement {
    const { tw, colors } = useTheme();
    const { tint, content } = TONE_COLORS[tone];
    return (
        <View style={[tw`rounded-full px-2.5 py-1`, { backgroundColor: colors[tint] }]}>
            <Text variant="badge" color={content} numberOfLines={1}>
                {label}
            </Text>
        </View>
    );
}
