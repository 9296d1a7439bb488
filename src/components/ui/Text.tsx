import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import {
    FONT_FAMILIES,
    TEXT_STYLES,
    type ColorToken,
    type FontWeight,
    type TextVariant,
} from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

export interface TextProps extends NativeTextProps {
    variant?: TextVariant;
    color?: ColorToken;
    weight?: FontWeight;
    isCentered?: boolean;
    /** Gives digits equal widths, so that a running time does not jitter. */
    isTabular?: boolean;
}

export function Text({
    variant = 'body',
    color = 'textPrimary',
    weight,
    isCentered = false,
    isTabular = false,
    style,
    ...props
}: TextProps): ReactElement {
    const { colors } = useTheme();
    const { fontSize, lineHeight, maxScale, weight: defaultWeight } = TEXT_STYLES[variant];
    return (
        <NativeText
            maxFontSizeMultiplier={maxScale}
            style={[
                {
                    fontSize,
                    lineHeight,
                    fontFamily: FONT_FAMILIES[weight ?? defaultWeight],
                    color: colors[color],
                    // On iOS and Android, `left` is the start of the layout direction.
                    textAlign: isCentered ? 'center' : 'left',
                },
                isTabular && { fontVariant: ['tabular-nums'] },
                style,
            ]}
            {...props}
        />
    );
}
