import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '@/hooks/useTheme';
import { BottomBar } from './BottomBar';

const FIELD_CLEARANCE = 32;

interface FormLayoutProps {
    children: ReactNode;
    /** The form's error and button. It stays above the keyboard. */
    footer: ReactNode;
}

/** Scrolls the focused field clear of the keyboard and the footer. Use it inside a `Screen`. */
export function FormLayout({ children, footer }: FormLayoutProps): ReactElement {
    const { tw } = useTheme();
    const insets = useSafeAreaInsets();
    const [footerHeight, setFooterHeight] = useState(0);
    return (
        <>
            <KeyboardAwareScrollView
                style={tw`flex-1`}
                bottomOffset={footerHeight + FIELD_CLEARANCE}
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={tw`gap-4 px-5 pb-6 pt-1`}>
                {children}
            </KeyboardAwareScrollView>
            <KeyboardStickyView offset={{ opened: insets.bottom }}>
                <View style={[tw`bg-background`, { paddingBottom: insets.bottom }]}>
                    <BottomBar>
                        <View
                            style={tw`gap-2 px-5 pb-4 pt-2`}
                            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}>
                            {footer}
                        </View>
                    </BottomBar>
                </View>
            </KeyboardStickyView>
        </>
    );
}
