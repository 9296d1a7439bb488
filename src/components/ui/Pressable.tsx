import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import type { ReactElement } from 'react';
import {
    Pressable as NativePressable,
    type PressableProps as NativePressableProps,
    type StyleProp,
    type ViewStyle,
} from 'react-native';

export interface PressableProps extends Omit<
    NativePressableProps,
    'style' | 'onPress' | 'onLongPress'
> {
    style?: StyleProp<ViewStyle>;
    onPress?: () => void;
    onLongPress?: () => void;
}

export function playLightHaptic(): void {
    void impactAsync(ImpactFeedbackStyle.Light);
}

/** The base of every control: a button role, pressed and disabled looks, a long-press haptic. */
export function Pressable({ style, onPress, onLongPress, ...props }: PressableProps): ReactElement {
    return (
        <NativePressable
            role="button"
            style={({ pressed }) => [
                style,
                pressed && { opacity: 0.6 },
                props.disabled && { opacity: 0.5 },
            ]}
            onPress={onPress && (() => onPress())}
            onLongPress={
                onLongPress &&
                (() => {
                    playLightHaptic();
                    onLongPress();
                })
            }
            {...props}
        />
    );
}
