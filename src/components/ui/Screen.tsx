import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { ColorToken } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

interface ScreenProps {
    children: ReactNode;
    background?: ColorToken;
    /** Set it outside the tabs, where no tab bar covers the home indicator. */
    hasBottomInset?: boolean;
}

export function Screen({
    children,
    background = 'background',
    hasBottomInset = false,
}: ScreenProps): ReactElement {
    const { colors } = useTheme();
    const insets = useSafeAreaInsets();
    return (
        <View
            style={{
                flex: 1,
                backgroundColor: colors[background],
                paddingTop: insets.top,
                paddingBottom: hasBottomInset ? insets.bottom : 0,
                paddingHorizontal: Math.max(insets.left, insets.right),
            }}>
            {children}
        </View>
    );
}
