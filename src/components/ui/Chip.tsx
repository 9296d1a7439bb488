import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import type { ColorToken } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import { Pressable } from './Pressable';
import { Text } from './Text';

interface ChipProps {
    label: string;
    isSelected: boolean;
    onPress: () => void;
    renderIcon?: (color: ColorToken) => ReactNode;
}

/** One choice in a `ChipRow`. The selected one is inverted. */
export function Chip({ label, isSelected, onPress, renderIcon }: ChipProps): ReactElement {
    const { tw } = useTheme();
    const color = isSelected ? 'onInverse' : 'textPrimary';
    return (
        <Pressable
            role="radio"
            aria-checked={isSelected}
            aria-label={label}
            onPress={onPress}
            style={tw`min-h-11 min-w-11 justify-center py-1`}>
            <View
                style={tw.style(
                    'max-w-56 flex-row items-center justify-center gap-1.5 rounded-full px-3.5 py-1.5',
                    isSelected ? 'bg-inverse' : 'bg-fill',
                )}>
                {renderIcon?.(color)}
                <Text
                    variant="secondary"
                    weight="medium"
                    color={color}
                    numberOfLines={1}
                    style={tw`shrink`}>
                    {label}
                </Text>
            </View>
        </Pressable>
    );
}

interface ChipRowProps {
    label: string;
    children: ReactNode;
    sidePadding?: number;
}

export function ChipRow({ label, children, sidePadding = 16 }: ChipRowProps): ReactElement {
    const { tw } = useTheme();
    return (
        <ScrollView
            horizontal
            role="radiogroup"
            aria-label={label}
            showsHorizontalScrollIndicator={false}
            keyboardShouldPersistTaps="handled"
            style={tw`shrink-0 grow-0`}
            contentContainerStyle={[tw`gap-2`, { paddingHorizontal: sidePadding }]}>
            {children}
        </ScrollView>
    );
}
