import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { MOTION_DURATION_MS } from '@/constants/theme';
import { useIsRtl } from '@/hooks/useLanguage';
import { useTheme } from '@/hooks/useTheme';
import { ListRow, type ListRowProps } from './ListRow';

const THUMB_TRAVEL = 20;

interface SwitchRowProps extends Omit<ListRowProps, 'onPress' | 'trailing'> {
    isOn: boolean;
    onChange: (isOn: boolean) => void;
}

/** The whole row is the switch, so it is one large target and one stop for a screen reader. */
export function SwitchRow({ isOn, onChange, ...props }: SwitchRowProps): ReactElement {
    const { tw } = useTheme();
    const travel = useIsRtl() ? -THUMB_TRAVEL : THUMB_TRAVEL;
    const thumbStyle = useAnimatedStyle(() => ({
        transform: [
            { translateX: withTiming(isOn ? travel : 0, { duration: MOTION_DURATION_MS }) },
        ],
    }));
    return (
        <ListRow
            role="switch"
            aria-checked={isOn}
            onPress={() => onChange(!isOn)}
            trailing={
                <View
                    style={tw.style(
                        'h-[30px] w-[50px] rounded-full p-0.5',
                        isOn ? 'bg-accent' : 'bg-track',
                    )}>
                    <Animated.View
                        style={[tw`h-[26px] w-[26px] rounded-full bg-on-accent`, thumbStyle]}
                    />
                </View>
            }
            {...props}
        />
    );
}
