import type { ReactElement, ReactNode } from 'react';
import { I18nManager } from 'react-native';
import { Pressable } from 'react-native-gesture-handler';
import ReanimatedSwipeable, {
    type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';
import { useIsRtl } from '@/hooks/useLanguage';
import { useTheme } from '@/hooks/useTheme';
import { DirectionView } from './DirectionView';
import { Icon, type IconName } from './Icon';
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
    const direction = useIsRtl() ? 'rtl' : 'ltr';

    // On Android, the swipeable's transparent right panel takes the touches over its left panel,
    // unless they go to the gesture handler's Pressable.
    const renderActions = (
        _progress: unknown,
        _offset: unknown,
        row: SwipeableMethods,
    ): ReactNode => (
        <DirectionView aria-hidden direction={direction} style={tw`flex-row`}>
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
                        style={({ pressed }) =>
                            tw.style(
                                'min-w-20 items-center justify-center gap-1 px-2',
                                isDestructive ? 'bg-accent' : 'bg-fill',
                                pressed && 'opacity-60',
                            )
                        }>
                        <Icon name={icon} size={20} color={color} />
                        <Text variant="badge" color={color} isCentered>
                            {label}
                        </Text>
                    </Pressable>
                );
            })}
        </DirectionView>
    );

    // The swipeable lays out its panels for I18nManager, which follows the language after a launch.
    return (
        <DirectionView direction={I18nManager.isRTL ? 'rtl' : 'ltr'}>
            <ReanimatedSwipeable
                friction={1.5}
                onSwipeableWillOpen={runsOnSwipe ? actions[0]?.onPress : undefined}
                {...(direction === 'rtl'
                    ? { renderLeftActions: renderActions }
                    : { renderRightActions: renderActions })}>
                <DirectionView direction={direction}>{children}</DirectionView>
            </ReanimatedSwipeable>
        </DirectionView>
    );
}
