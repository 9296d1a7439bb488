import { sum } from 'es-toolkit';
import { use, useEffect, type ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { FLOATING_SHADOW, MOTION_DURATION_MS } from '@/constants/theme';
import { FeedbackContext } from '@/hooks/useFeedback';
import { useServices } from '@/hooks/useServices';
import { useTheme } from '@/hooks/useTheme';

const TOAST_DURATION_MS = 3000;
/** An action or an error needs time to be read and reached. */
const LONG_TOAST_DURATION_MS = 7000;
const BOTTOM_MARGIN = 12;

export function ToastHost(): ReactElement | null {
    const { tw } = useTheme();
    const insets = useSafeAreaInsets();
    const { display } = useServices().platform.videoPlayback;
    const store = use(FeedbackContext);
    const toast = useStore(store, (state) => state.toast);
    const barHeight = useStore(store, (state) => sum(Object.values(state.barHeights)));

    useEffect(() => {
        if (!toast) return;
        AccessibilityInfo.announceForAccessibility(toast.message);
        const isLong = toast.action !== undefined || toast.tone === 'danger';
        const timerId = setTimeout(
            async () => {
                // A screen reader's user needs longer to reach the action, so that toast stays.
                if (toast.action && (await display.isScreenReaderEnabled())) return;
                if (store.getState().toast === toast) store.setState({ toast: null });
            },
            isLong ? LONG_TOAST_DURATION_MS : TOAST_DURATION_MS,
        );
        return () => clearTimeout(timerId);
    }, [store, toast, display]);

    if (!toast) return null;
    const { message, tone = 'success', action } = toast;
    return (
        <KeyboardStickyView
            offset={{ opened: insets.bottom }}
            pointerEvents={action ? 'box-none' : 'none'}
            style={[
                tw`absolute inset-x-0 items-center px-4`,
                { bottom: insets.bottom + barHeight + BOTTOM_MARGIN },
            ]}>
            <Animated.View
                role="status"
                entering={FadeInDown.duration(MOTION_DURATION_MS)}
                style={[
                    tw`min-h-14 w-full max-w-120 flex-row items-center gap-3 rounded-2xl border border-border bg-surface px-4`,
                    { boxShadow: FLOATING_SHADOW },
                ]}>
                <Icon
                    name={tone === 'success' ? 'checkmark-circle' : 'alert-circle'}
                    size={22}
                    color={tone}
                />
                <Text variant="secondary" weight="medium" numberOfLines={4} style={tw`flex-1 py-3`}>
                    {message}
                </Text>
                {action && (
                    <Button
                        variant="plain"
                        size="small"
                        label={action.label}
                        style={tw`-me-3`}
                        onPress={() => {
                            store.setState({ toast: null });
                            action.onPress();
                        }}
                    />
                )}
            </Animated.View>
        </KeyboardStickyView>
    );
}
