import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import ReanimatedSwipeable, {
    type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';
import { useIsRtl } from '@/hooks/useLanguage';
import { useTheme } from '@/hooks/useTheme';
import { Icon, type IconName } from './Icon';
import { Pressable } from './Pressable';
import { Text } from './Text';

export interface SwipeAction {
    label: string;
    icon: IconName;
    isDestructive?: boolean;
    onPress: () => void;
}

interface SwipeRowProps {
    actions: SwipeAction[];
    /** Runs the first action as soon as the row is swiped open. Offer Undo with it. */
    runsOnSwipe?: boolean;
    /** It needs an opaque background, and must also offer `actions` in a menu. */
    children: ReactNode;
}

/** Reveals actions at the end of a row. */
export function SwipeRow({ actions, runsOnSwipe = false, children }: SwipeRowProps): ReactElement {
    const { tw } = useTheme();
    const isRtl = useIsRtl();

    const renderActions = (
        _progress: unknown,
        _offset: unknown,
        row: SwipeableMethods,
    ): ReactNode => (
        <View aria-hidden style={tw`flex-row`}>
            {actions.map(({ label, icon, isDestructive, onPress }) => {
                const color = isDestructive ? 'onAccent' : 'textPrimary';
                return (
                    <Pressable
                        key={label}
                        tabIndex={-1}
                        onPress={() => {
                            row.close();
                            onPress();
                        }}
                        style={tw.style(
                            'min-w-20 items-center justify-center gap-1 px-2',
                            isDestructive ? 'bg-accent' : 'bg-fill',
                        )}>
                        <Icon name={icon} size={20} color={color} />
                        <Text variant="badge" color={color} isCentered>
                            {label}
                        </Text>
                    </Pressable>
                );
            })}
        </View>
    );

    return (
        <ReanimatedSwipeable
            friction={1.5}
            onSwipeableWillOpen={runsOnSwipe ? actions[0]?.onPress : undefined}
            {...(isRtl
                ? { renderLeftActions: renderActions }
                : { renderRightActions: renderActions })}>
            {children}
        </ReanimatedSwipeable>
    );
}
