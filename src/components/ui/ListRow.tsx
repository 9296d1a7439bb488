import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useTheme } from '@/hooks/useTheme';
import { joinDetails } from '@/utils/text';
import { Icon, type IconName } from './Icon';
import { Pressable, type PressableProps } from './Pressable';
import { Text } from './Text';

export interface ListRowProps extends Omit<PressableProps, 'children'> {
    label: string;
    description?: string;
    /** An icon's name, or an element such as a provider tile. */
    leading?: IconName | ReactElement;
    /** The current value, shown at the end. */
    value?: string;
    trailing?: ReactNode;
    hasChevron?: boolean;
    isDestructive?: boolean;
}

/** A row of a sheet, a menu or a settings page. */
export function ListRow({
    label,
    description,
    leading,
    value,
    trailing,
    hasChevron = false,
    isDestructive = false,
    style,
    ...props
}: ListRowProps): ReactElement {
    const { tw } = useTheme();
    return (
        <Pressable
            aria-label={joinDetails(label, description, value)}
            style={[tw`min-h-14 flex-row items-center gap-3.5 px-5 py-2`, style]}
            {...props}>
            {typeof leading === 'string' ? (
                <Icon name={leading} size={22} color={isDestructive ? 'danger' : 'textSecondary'} />
            ) : (
                leading
            )}
            <View style={tw`flex-1`}>
                <Text
                    weight="medium"
                    color={isDestructive ? 'danger' : 'textPrimary'}
                    numberOfLines={3}>
                    {label}
                </Text>
                {description !== undefined && (
                    <Text variant="secondary" color="textSecondary">
                        {description}
                    </Text>
                )}
            </View>
            {value !== undefined && (
                <Text color="textSecondary" numberOfLines={2} style={tw`max-w-[40%]`}>
                    {value}
                </Text>
            )}
            {trailing}
            {hasChevron && (
                <View style={tw`-me-1 -ms-2`}>
                    <Icon name="chevron-forward" size={18} color="textSecondary" />
                </View>
            )}
        </Pressable>
    );
}

interface OptionRowProps extends ListRowProps {
    isSelected: boolean;
}

export function OptionRow({ isSelected, ...props }: OptionRowProps): ReactElement {
    return (
        <ListRow
            role="radio"
            aria-checked={isSelected}
            trailing={isSelected && <Icon name="checkmark" size={22} color="accentText" />}
            {...props}
        />
    );
}
