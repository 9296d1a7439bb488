import { useEffect, useLayoutEffect, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Pressable } from 'react-native';
import Animated, {
    Easing,
    useAnimatedStyle,
    useSharedValue,
    withTiming,
    type SharedValue,
} from 'react-native-reanimated';
import { MOTION_DURATION_MS, SHEET_ENTER_DURATION_MS } from '@/constants/theme';
import { useBackButton } from '@/hooks/useBackButton';
import { useTheme } from '@/hooks/useTheme';
import { Portal } from './Portal';

const ENTER_TIMING = { duration: SHEET_ENTER_DURATION_MS, easing: Easing.out(Easing.cubic) };
const EXIT_TIMING = { duration: MOTION_DURATION_MS, easing: Easing.in(Easing.cubic) };

interface OverlayProps {
    isVisible: boolean;
    onClose: () => void;
    /** `progress` runs from 0 (hidden) to 1 (shown). */
    renderContent: (progress: SharedValue<number>) => ReactNode;
}

/** The scrim, transition and dismissal that sheets and dialogs share. */
export function Overlay(props: OverlayProps): ReactElement | null {
    const [isMounted, setIsMounted] = useState(props.isVisible);
    if (props.isVisible && !isMounted) setIsMounted(true);

    useEffect(() => {
        if (props.isVisible || !isMounted) return;
        const timerId = setTimeout(() => setIsMounted(false), EXIT_TIMING.duration);
        return () => clearTimeout(timerId);
    }, [props.isVisible, isMounted]);

    return isMounted ? <MountedOverlay {...props} /> : null;
}

function MountedOverlay({ isVisible, onClose, renderContent }: OverlayProps): ReactElement {
    const { tw } = useTheme();
    const { t } = useTranslation();
    const progress = useSharedValue(0);
    const scrimStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));
    useBackButton(isVisible, onClose);

    // The keyboard would cover a dialog's buttons. A field in the overlay mounts after this.
    useLayoutEffect(() => {
        if (isVisible) Keyboard.dismiss();
    }, [isVisible]);

    useEffect(() => {
        progress.set(isVisible ? withTiming(1, ENTER_TIMING) : withTiming(0, EXIT_TIMING));
    }, [isVisible, progress]);

    return (
        <Portal isActive={isVisible}>
            <Animated.View style={[tw`absolute inset-0 bg-scrim`, scrimStyle]}>
                <Pressable
                    role="button"
                    aria-label={t('common.close')}
                    onPress={onClose}
                    style={tw`flex-1`}
                />
            </Animated.View>
            {renderContent(progress)}
        </Portal>
    );
}
