import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import type { ColorToken } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import { Icon, type IconName } from './Icon';
import { Pressable, type PressableProps } from './Pressable';
import { Text } from './Text';

const VARIANT_COLORS = {
    accent: { background: 'accent', content: 'onAccent' },
    inverse: { background: 'inverse', content: 'onInverse' },
    fill: { background: 'fill', content: 'textPrimary' },
    plain: { background: 'transparent', content: 'accentText' },
} satisfies Record<string, Record<string, ColorToken>>;

const SIZE_CLASSES = {
    small: 'min-h-11 px-4 rounded-full',
    medium: 'min-h-12 px-5 rounded-full',
    large: 'min-h-13 px-6 rounded-full',
    /** The full-width button that submits a form. */
    form: 'min-h-13 px-6 rounded-xl',
};

export interface ButtonProps extends Omit<PressableProps, 'children'> {
    label: string;
    variant?: keyof typeof VARIANT_COLORS;
    size?: keyof typeof SIZE_CLASSES;
    icon?: IconName;
    isLoading?: boolean;
    /** Leaves `label` to screen readers. */
    isLabelHidden?: boolean;
}

export function Button({
    label,
    variant = 'accent',
    size = 'medium',
    icon,
    isLoading = false,
    isLabelHidden = false,
    disabled,
    style,
    ...props
}: ButtonProps): ReactElement {
    const { tw, colors } = useTheme();
    const { background, content } = VARIANT_COLORS[variant];
    return (
        <Pressable
            aria-label={label}
            aria-busy={isLoading}
            disabled={disabled || isLoading}
            style={[
                tw`flex-row items-center justify-center gap-2 py-2 ${SIZE_CLASSES[size]}`,
                { backgroundColor: colors[background] },
                style,
            ]}
            {...props}>
            {isLoading ? (
                <ActivityIndicator aria-hidden color={colors[content]} />
            ) : (
                icon && <Icon name={icon} size={isLabelHidden ? 24 : 18} color={content} />
            )}
            {!isLabelHidden && (
                <Text
                    variant={size === 'small' ? 'secondary' : 'body'}
                    weight="semibold"
                    color={content}
                    isCentered
                    style={tw`shrink`}>
                    {label}
                </Text>
            )}
        </Pressable>
    );
}
