import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '@/components/ui/ListRow';
import { OptionSheet } from '@/components/ui/OptionSheet';
import type { SheetProps } from '@/components/ui/Sheet';
import { SLEEP_TIMER_DURATIONS_MS } from '@/constants/playback';
import { usePlaybackState } from '@/hooks/player/usePlayback';
import { useFormat } from '@/hooks/useFormat';
import { useNow } from '@/hooks/useNow';
import { useServices } from '@/hooks/useServices';

type SleepChoice = 'off' | 'endOfVideo' | number;

const CHOICES: SleepChoice[] = ['off', ...SLEEP_TIMER_DURATIONS_MS, 'endOfVideo'];

export function SleepTimerRow({ onPress }: { onPress: () => void }): ReactElement {
    const { t } = useTranslation();
    const { formatDuration } = useFormat();
    const timer = usePlaybackState((state) => state.sleepTimer);
    const nowMs = useNow(1000);
    const value =
        timer?.type === 'duration'
            ? t('common.timeLeft', { duration: formatDuration(timer.endsAt - nowMs) })
            : t(`player.sleepTimer.${timer?.type ?? 'off'}`);
    return (
        <ListRow
            leading="moon-outline"
            label={t('player.sleepTimer.title')}
            value={value}
            hasChevron
            onPress={onPress}
        />
    );
}

export function SleepTimerSheet(props: Pick<SheetProps, 'isVisible' | 'onClose'>): ReactElement {
    const { t } = useTranslation();
    const { formatDuration } = useFormat();
    const { sleepTimer } = useServices().playback;
    const timer = usePlaybackState((state) => state.sleepTimer);

    function applyChoice(choice: SleepChoice): void {
        if (choice === 'off') sleepTimer.cancelTimer();
        else if (choice === 'endOfVideo') sleepTimer.stopAtEndOfVideo();
        else sleepTimer.startTimer(choice);
    }

    return (
        <OptionSheet
            title={t('player.sleepTimer.title')}
            values={CHOICES}
            selectedValue={timer?.type === 'duration' ? timer.durationMs : (timer?.type ?? 'off')}
            getLabel={(choice) =>
                typeof choice === 'number'
                    ? formatDuration(choice)
                    : t(`player.sleepTimer.${choice}`)
            }
            onSelect={applyChoice}
            {...props}
        />
    );
}
