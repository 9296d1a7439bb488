import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { useTheme } from '@/hooks/useTheme';
import { truncateCodePoints } from '@/utils/text';

export function Avatar({ name, isLarge }: { name: string; isLarge?: boolean }): ReactElement {
    const { tw } = useTheme();
    return (
        <View
            aria-hidden
            style={tw.style(
                'items-center justify-center rounded-full bg-accent',
                isLarge ? 'h-20 w-20' : 'h-12 w-12',
            )}>
            <Text variant={isLarge ? 'pageTitle' : 'header'} color="onAccent" isCentered>
                {truncateCodePoints(name, 1).toUpperCase()}
            </Text>
        </View>
    );
}
