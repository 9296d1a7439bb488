import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTheme } from '@/hooks/useTheme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface FeatureRowProps {
    icon: IconName;
    title: string;
    message: string;
}

/** A tinted icon beside a short explanation. */
export function FeatureRow({ icon, title, message }: FeatureRowProps): ReactElement {
    const { tw } = useTheme();
    return (
        <View accessible style={tw`flex-row gap-4`}>
            <View style={tw`h-12 w-12 items-center justify-center rounded-2xl bg-accent-tint`}>
                <Icon name={icon} color="accentText" />
            </View>
            <View style={tw`flex-1 justify-center`}>
                <Text weight="semibold">{title}</Text>
                <Text variant="secondary" color="textSecondary">
                    {message}
                </Text>
            </View>
        </View>
    );
}
