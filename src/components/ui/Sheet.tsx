import type { ReactElement, ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, {
    useAnimatedStyle,
    useSharedValue,
    withTiming,
    type SharedValue,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useTheme } from '@/hooks/useTheme';
import { Overlay } from './Overlay';
import { Text } from './Text';

const DISMISS_DISTANCE = 80;
const DISMISS_VELOCITY = 800;
const TOP_CLEARANCE = 32;

export interface SheetProps {
    isVisible: boolean;
    onClose: () => void;
    title: string;
    subtitle?: string;
    /** Shown at the end of the title. */
    headerAction?: ReactNode;
    /** Set it when `children` is a list that scrolls itself. The sheet then has a fixed height. */
    hasOwnScroll?: boolean;
    children: ReactNode;
}

/** While it closes it keeps its last content, so the caller may clear its state at once. */
export function Sheet({ isVisible, ...props }: SheetProps): ReactElement {
    return (
        <Overlay
            isVisible={isVisible}
            onClose={props.onClose}
            renderContent={(progress) => <SheetPanel progress={progress} {...props} />}
        />
    );
}

interface SheetPanelProps extends Omit<SheetProps, 'isVisible'> {
    progress: SharedValue<number>;
}

function SheetPanel({
    progress,
    onClose,
    title,
    subtitle,
    headerAction,
    hasOwnScroll,
    children,
}: SheetPanelProps): ReactElement {
    const { tw } = useTheme();
    const insets = useSafeAreaInsets();
    const { height: windowHeight } = useWindowDimensions();
    useAnnouncement(title);
    const panelHeight = useSharedValue(windowHeight);
    const dragOffset = useSharedValue(0);
    const panelStyle = useAnimatedStyle(() => ({
        transform: [{ translateY: (1 - progress.get()) * panelHeight.get() + dragOffset.get() }],
    }));
    const dragGesture = Gesture.Pan()
        .activeOffsetY(8)
        .onUpdate((event) => dragOffset.set(Math.max(0, event.translationY)))
        .onEnd(({ translationY, velocityY }) => {
            if (translationY > DISMISS_DISTANCE || velocityY > DISMISS_VELOCITY)
                scheduleOnRN(onClose);
            dragOffset.set(withTiming(0));
        });

    return (
        <KeyboardAvoidingView
            behavior="padding"
            pointerEvents="box-none"
            style={[tw`flex-1 justify-end`, { paddingTop: insets.top + TOP_CLEARANCE }]}>
            <Animated.View
                role="dialog"
                aria-modal
                aria-label={title}
                onAccessibilityEscape={onClose}
                onLayout={(event) => panelHeight.set(event.nativeEvent.layout.height)}
                style={[
                    tw`w-full max-w-140 shrink self-center overflow-hidden rounded-t-[20px] bg-surface`,
                    { paddingBottom: insets.bottom },
                    hasOwnScroll && { height: Math.max(windowHeight * 0.72, 400) },
                    panelStyle,
                ]}>
                <GestureDetector gesture={dragGesture}>
                    <View collapsable={false} style={tw`px-5 pb-2 pt-2.5`}>
                        <View style={tw`mb-2 h-1 w-10 self-center rounded-full bg-track`} />
                        <View style={tw`min-h-11 flex-row items-center gap-3`}>
                            <View style={tw`flex-1`}>
                                <Text role="heading" variant="header" numberOfLines={2}>
                                    {title}
                                </Text>
                                {subtitle !== undefined && (
                                    <Text variant="secondary" color="textSecondary">
                                        {subtitle}
                                    </Text>
                                )}
                            </View>
                            {headerAction}
                        </View>
                    </View>
                </GestureDetector>
                {hasOwnScroll ? (
                    <View style={tw`flex-1`}>{children}</View>
                ) : (
                    <ScrollView
                        keyboardShouldPersistTaps="handled"
                        style={tw`grow-0`}
                        contentContainerStyle={tw`pb-4`}>
                        {children}
                    </ScrollView>
                )}
            </Animated.View>
        </KeyboardAvoidingView>
    );
}
