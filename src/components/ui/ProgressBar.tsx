import { clamp } from 'es-toolkit';
import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import type { ColorToken } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

interface ProgressBarProps {
    /** From 0 to 1. */
    fraction: number;
    /** Read by screen readers. Omit it when nearby text already states the progress. */
    label?: string;
    height?: number;
    color?: ColorToken;
    trackColor?: ColorToken;
    style?: StyleProp<ViewStyle>;
}

export function ProgressBar({
    fraction,
    label,
    height = 4,
    color = 'accent',
    trackColor = 'border',
    style,
}: ProgressBarProps): ReactElement {
    const { tw, colors } = useTheme();
    const percent = clamp(fraction, 0, 1) * 100;
    return (
        <View
            accessible={label !== undefined}
            collapsable={false}
            aria-hidden={label === undefined}
            role="progressbar"
            aria-label={label}
            aria-valuemin={0}
            aria-valuemax={100}
            aria-valuenow={Math.round(percent)}
            style={[
                tw`overflow-hidden rounded-full`,
                { height, backgroundColor: colors[trackColor] },
                style,
            ]}>
            <View
                style={[
                    tw`h-full rounded-full`,
                    { width: `${percent}%`, backgroundColor: colors[color] },
                ]}
            />
        </View>
    );
}
