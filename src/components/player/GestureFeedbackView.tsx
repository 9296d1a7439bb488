import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { DirectionView } from '@/components/ui/DirectionView';
import { Icon, type IconName } from '@/components/ui/Icon';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { FAST_FORWARD_SPEED } from '@/constants/playback';
import { useServices } from '@/hooks/useServices';
import { useTheme } from '@/hooks/useTheme';
import type { GestureFeedback } from '@/services/playback/GestureController';
import { formatTimecode } from '@/utils/formatTimecode';

const PILL_CLASSES =
    'mt-4 flex-row items-center gap-2.5 self-center rounded-full bg-video-scrim px-4 py-2';

export function GestureFeedbackView(): ReactElement | null {
    const { tw } = useTheme();
    const feedback = useStore(useServices().playback.gestures.feedback);
    if (!feedback) return null;
    return (
        <DirectionView direction="ltr" style={[tw`absolute inset-0`, { pointerEvents: 'none' }]}>
            <FeedbackContent feedback={feedback} />
        </DirectionView>
    );
}

function FeedbackContent({ feedback }: { feedback: GestureFeedback }): ReactElement {
    const { t } = useTranslation();
    switch (feedback.type) {
        case 'skip':
            return <SkipFeedback distanceMs={feedback.distanceMs} />;
        case 'seek':
            return <SeekReadout {...feedback} />;
        case 'brightness':
            return <LevelPill icon="sunny" label={t('player.brightness')} level={feedback.level} />;
        case 'volume': {
            const icon = feedback.level === 0 ? 'volume-mute' : 'volume-high';
            return <LevelPill icon={icon} label={t('player.volume')} level={feedback.level} />;
        }
        case 'fastForward': {
            const label = t('player.speedValue', { speed: FAST_FORWARD_SPEED });
            return <LabelPill icon="play-forward" label={label} />;
        }
        case 'fit':
            return feedback.contentFit === 'cover' ? (
                <LabelPill icon="expand" label={t('player.fillScreen')} />
            ) : (
                <LabelPill icon="contract" label={t('player.fitScreen')} />
            );
    }
}

function SkipFeedback({ distanceMs }: { distanceMs: number }): ReactElement {
    const { tw } = useTheme();
    const { t } = useTranslation();
    const isForward = distanceMs > 0;
    return (
        <View style={tw.style('w-1/3 flex-1 items-center justify-center', isForward && 'self-end')}>
            <View
                style={tw`min-h-20 min-w-20 items-center justify-center rounded-full bg-video-scrim p-2`}>
                <Icon name={isForward ? 'play-forward' : 'play-back'} />
                <Text variant="secondary" weight="semibold" isTabular>
                    {t('format.seconds', { seconds: Math.abs(distanceMs) / 1000 })}
                </Text>
            </View>
        </View>
    );
}

function SeekReadout(props: { positionMs: number; distanceMs: number }): ReactElement {
    const { tw } = useTheme();
    const offset = (props.distanceMs < 0 ? '−' : '+') + formatTimecode(Math.abs(props.distanceMs));
    return (
        <View style={tw`mt-4 items-center self-center rounded-2xl bg-video-scrim px-5 py-2`}>
            <Text variant="title" isTabular>
                {formatTimecode(props.positionMs)}
            </Text>
            <Text variant="secondary" weight="medium" isTabular>
                {offset}
            </Text>
        </View>
    );
}

function LabelPill({ icon, label }: { icon: IconName; label: string }): ReactElement {
    const { tw } = useTheme();
    return (
        <View style={tw`${PILL_CLASSES}`}>
            <Icon name={icon} size={18} />
            <Text variant="secondary" weight="semibold">
                {label}
            </Text>
        </View>
    );
}

function LevelPill(props: { icon: IconName; label: string; level: number }): ReactElement {
    const { tw } = useTheme();
    return (
        <View style={tw`${PILL_CLASSES}`}>
            <Icon name={props.icon} size={20} />
            <ProgressBar
                fraction={props.level}
                label={props.label}
                color="onVideo"
                trackColor="videoTrack"
                style={tw`w-32`}
            />
        </View>
    );
}
