import { Children, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { useLanguage } from '@/hooks/useLanguage';
import { useTheme } from '@/hooks/useTheme';
import { Text } from './Text';

/** Rows with dividers, on a `Screen` whose background is `groupedBackground`. */
export function RowGroup({
    title,
    children,
}: {
    title?: string;
    children: ReactNode;
}): ReactElement {
    const { tw } = useTheme();
    const language = useLanguage();
    return (
        <View style={tw`pt-5`}>
            {title !== undefined && (
                <Text
                    role="heading"
                    variant="metadata"
                    weight="semibold"
                    color="textSecondary"
                    style={tw`px-5 pb-2`}>
                    {title.toLocaleUpperCase(language)}
                </Text>
            )}
            <View style={tw`bg-surface`}>
                {Children.toArray(children).map((row, index) => (
                    <View key={index} style={index > 0 && tw`border-t border-border`}>
                        {row}
                    </View>
                ))}
            </View>
        </View>
    );
}
