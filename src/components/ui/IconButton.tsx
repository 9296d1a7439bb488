import type { ReactElement } from 'react';
import type { ColorToken } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import { Icon, type IconName } from './Icon';
import { Pressable, type PressableProps } from './Pressable';

export interface IconButtonProps extends Omit<PressableProps, 'children'> {
    icon: IconName;
    /** Read by screen readers. */
    label: string;
    iconSize?: number;
    color?: ColorToken;
    background?: ColorToken;
}

export function IconButton({
    icon,
    label,
    iconSize = 22,
    color,
    background = 'transparent',
    style,
    ...props
}: IconButtonProps): ReactElement {
    const { tw, colors } = useTheme();
    return (
        <Pressable
            aria-label={label}
            style={[
                tw`min-h-11 min-w-11 items-center justify-center rounded-full`,
                { backgroundColor: colors[background] },
                style,
            ]}
            {...props}>
            <Icon name={icon} size={iconSize} color={color} />
        </Pressable>
    );
}
