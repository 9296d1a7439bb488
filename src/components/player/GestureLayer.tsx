import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gesture, GestureDetector, type ComposedGesture } from 'react-native-gesture-handler';
import { usePresentation } from '@/hooks/player/usePlayback';
import { useServices } from '@/hooks/useServices';
import { useTheme } from '@/hooks/useTheme';
import type { GestureController } from '@/services/playback/GestureController';

const DRAG_START_DISTANCE = 12;
const DOUBLE_TAP_DELAY_MS = 250;
/** Drags that start this close to an edge belong to the system. */
const SYSTEM_EDGE_SLOP = -24;

interface GestureLayerProps {
    onTap: () => void;
    /** Lets a screen reader bring hidden controls back. */
    onReveal?: () => void;
}

/** The sides are physical, like the seek bar's, so Arabic does not mirror them. */
function createGestures(
    gestures: GestureController,
    { width, height }: { width: number; height: number },
    isEnabled: boolean,
    onTap: () => void,
): ComposedGesture {
    const dragRange: [number, number] = [-DRAG_START_DISTANCE, DRAG_START_DISTANCE];
    const createDrag = (): ReturnType<typeof Gesture.Pan> =>
        Gesture.Pan()
            .runOnJS(true)
            .enabled(isEnabled)
            .maxPointers(1)
            .hitSlop(SYSTEM_EDGE_SLOP)
            .onEnd((_event, isCompleted) => gestures.endDrag(isCompleted));
    const seekDrag = createDrag()
        .withTestId('seek-drag')
        .activeOffsetX(dragRange)
        .onStart(() => gestures.startDrag('seek'))
        .onUpdate(({ translationX }) => gestures.dragPosition(translationX / width));
    const levelDrag = createDrag()
        .withTestId('level-drag')
        .activeOffsetY(dragRange)
        .onStart(({ x }) => gestures.startDrag(x < width / 2 ? 'brightness' : 'volume'))
        .onUpdate(({ translationY }) => gestures.dragLevel(translationY / height));
    const pinch = Gesture.Pinch()
        .runOnJS(true)
        .enabled(isEnabled)
        .withTestId('pinch')
        .onEnd(({ scale }) => gestures.endPinch(scale));
    const longPress = Gesture.LongPress()
        .runOnJS(true)
        .enabled(isEnabled)
        .withTestId('long-press')
        .onStart(() => gestures.setFastForwarding(true))
        .onEnd(() => gestures.setFastForwarding(false));
    const doubleTap = Gesture.Tap()
        .runOnJS(true)
        .enabled(isEnabled)
        .withTestId('double-tap')
        .numberOfTaps(2)
        .maxDelay(DOUBLE_TAP_DELAY_MS)
        .onStart(({ x }) => gestures.skip(x < width / 2 ? -1 : 1));
    const tap = Gesture.Tap()
        .runOnJS(true)
        .withTestId('tap')
        .maxDistance(DRAG_START_DISTANCE)
        .onStart(() => onTap());
    return Gesture.Race(seekDrag, levelDrag, pinch, longPress, Gesture.Exclusive(doubleTap, tap));
}

export function GestureLayer({ onTap, onReveal }: GestureLayerProps): ReactElement {
    const { tw } = useTheme();
    const { t } = useTranslation();
    const { gestures } = useServices().playback;
    const isLocked = usePresentation('isLocked');
    const [size, setSize] = useState({ width: 1, height: 1 });
    const revealProps = onReveal && {
        accessible: true,
        role: 'button' as const,
        'aria-label': t('player.showControls'),
        accessibilityActions: [{ name: 'activate' }],
        onAccessibilityAction: onReveal,
    };
    return (
        <GestureDetector gesture={createGestures(gestures, size, !isLocked, onTap)}>
            <View
                testID="gesture-layer"
                collapsable={false}
                onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
                style={tw`absolute inset-0`}
                {...revealProps}
            />
        </GestureDetector>
    );
}
