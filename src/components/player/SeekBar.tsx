import { clamp } from 'es-toolkit';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { DirectionView } from '@/components/ui/DirectionView';
import { Text } from '@/components/ui/Text';
import { SKIP_DISTANCE_MS } from '@/constants/playback';
import { usePlaybackPosition } from '@/hooks/player/usePlayback';
import { useServices } from '@/hooks/useServices';
import { useTheme } from '@/hooks/useTheme';
import { formatTimecode } from '@/utils/formatTimecode';

const UNKNOWN_TIMECODE = '–:––';
const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface SeekBarProps {
    durationMs: number | null;
    /** Called throughout a drag. */
    onScrub?: () => void;
    /** Controls that share the row of the times. Without them, the times sit at the two ends. */
    children?: ReactNode;
}

/** It seeks when a drag ends, because each seek of a remote file costs a request. */
export function SeekBar({ durationMs, onScrub, children }: SeekBarProps): ReactElement {
    const { tw } = useTheme();
    const { t } = useTranslation();
    const { transport } = useServices().playback;
    const position = usePlaybackPosition((state) => state);
    const [width, setWidth] = useState(1);
    const [scrubbedMs, setScrubbedMs] = useState<number | null>(null);

    const positionMs = scrubbedMs ?? position.positionMs;
    const elapsed = formatTimecode(positionMs);
    const total = durationMs === null ? UNKNOWN_TIMECODE : formatTimecode(durationMs);
    const getTimeAt = (x: number): number => clamp(x / width, 0, 1) * (durationMs ?? 0);
    const getPercent = (timeMs: number): `${number}%` =>
        `${durationMs ? clamp(timeMs / durationMs, 0, 1) * 100 : 0}%`;

    const drag = Gesture.Pan()
        .runOnJS(true)
        .withTestId('seek-bar-drag')
        .enabled(durationMs !== null)
        .activeOffsetX([-2, 2])
        .onUpdate(({ x }) => {
            setScrubbedMs(getTimeAt(x));
            onScrub?.();
        })
        .onEnd(({ x }, isCompleted) => {
            if (isCompleted) transport.seekTo(getTimeAt(x));
            setScrubbedMs(null);
        });
    const tap = Gesture.Tap()
        .runOnJS(true)
        .enabled(durationMs !== null)
        .onStart(({ x }) => transport.seekTo(getTimeAt(x)));

    const isScrubbing = scrubbedMs !== null;
    const thumbSize = isScrubbing ? 22 : 14;
    return (
        <View>
            <DirectionView direction="ltr">
                <GestureDetector gesture={Gesture.Race(drag, tap)}>
                    <View
                        accessible
                        collapsable={false}
                        accessibilityRole="adjustable"
                        aria-label={t('player.seekBar')}
                        aria-valuemin={0}
                        aria-valuemax={Math.floor((durationMs ?? 0) / 1000)}
                        aria-valuenow={Math.floor(Math.min(positionMs, durationMs ?? 0) / 1000)}
                        aria-valuetext={t('player.seekValue', {
                            position: elapsed,
                            duration: total,
                        })}
                        accessibilityActions={ADJUST_ACTIONS}
                        onAccessibilityAction={({ nativeEvent: { actionName } }) =>
                            transport.seekBy(
                                SKIP_DISTANCE_MS * (actionName === 'increment' ? 1 : -1),
                            )
                        }
                        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
                        style={tw`h-11 justify-center`}>
                        <View
                            style={tw.style(
                                'overflow-hidden rounded-full bg-video-track',
                                isScrubbing ? 'h-2' : 'h-1',
                            )}>
                            <View
                                style={[
                                    tw`absolute h-full bg-video-track`,
                                    { width: getPercent(position.bufferedMs) },
                                ]}
                            />
                            <View
                                style={[tw`h-full bg-on-video`, { width: getPercent(positionMs) }]}
                            />
                        </View>
                        <View
                            style={[
                                tw`absolute rounded-full bg-on-video`,
                                {
                                    width: thumbSize,
                                    height: thumbSize,
                                    start: getPercent(positionMs),
                                    marginStart: -thumbSize / 2,
                                },
                            ]}
                        />
                    </View>
                </GestureDetector>
            </DirectionView>
            <View
                style={[
                    tw`-mt-2 flex-row flex-wrap items-center justify-between`,
                    { pointerEvents: 'box-none' },
                ]}>
                <Times
                    elapsed={elapsed}
                    total={total}
                    isJoined={Boolean(children)}
                    isScrubbing={isScrubbing}
                />
                {children}
            </View>
        </View>
    );
}

interface TimesProps {
    elapsed: string;
    total: string;
    isJoined: boolean;
    isScrubbing: boolean;
}

function Times({ elapsed, total, isJoined, isScrubbing }: TimesProps): ReactElement {
    const { tw } = useTheme();
    const variant = isJoined ? 'secondary' : 'metadata';
    const color = isJoined ? 'textPrimary' : 'textSecondary';
    const totalText = isJoined ? `/ ${total}` : total;
    return (
        <DirectionView
            aria-hidden
            direction="ltr"
            style={[
                tw.style('flex-row justify-between gap-1', !isJoined && 'flex-1'),
                { pointerEvents: 'none' },
            ]}>
            <Text
                variant={variant}
                weight="medium"
                color={isScrubbing ? 'textPrimary' : color}
                isTabular>
                {elapsed}
            </Text>
            <Text
                variant={variant}
                weight="medium"
                color={color}
                style={isJoined && tw`opacity-75`}
                isTabular>
                {totalText}
            </Text>
        </DirectionView>
    );
}
