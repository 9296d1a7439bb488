import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SubtitleSheet } from '@/components/subtitles/SubtitleSheet';
import { ListRow } from '@/components/ui/ListRow';
import { OptionSheet } from '@/components/ui/OptionSheet';
import { Sheet } from '@/components/ui/Sheet';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { PLAYBACK_SPEEDS } from '@/constants/playback';
import { usePlaybackState, usePresentation } from '@/hooks/player/usePlayback';
import { useServices } from '@/hooks/useServices';
import { useDeviceSetting } from '@/hooks/useSettings';
import type { MediaTrack } from '@/platform/videoPlayback';
import type { SessionState } from '@/stores/playbackStore';
import { getBaseName } from '@/utils/fileNames';
import type { PlayerSheet } from './playerActions';
import { QueueSheet } from './QueueSheet';
import { SleepTimerRow, SleepTimerSheet } from './SleepTimerSheet';

interface PlayerSheetsProps {
    session: SessionState;
    sheet: PlayerSheet | null;
    onChange: (sheet: PlayerSheet | null) => void;
}

export function PlayerSheets({ session, sheet, onChange }: PlayerSheetsProps): ReactElement {
    const { t } = useTranslation();
    const { transport } = useServices().playback;
    const speed = usePlaybackState((state) => state.speed);
    const { video, tracks } = session;
    const closeSheet = (): void => onChange(null);
    const getTrackLabel = (track: MediaTrack, index: number): string =>
        track.label || track.language || t('player.unnamedTrack', { number: index + 1 });
    const labelTracks = (list: readonly MediaTrack[]): MediaTrack[] =>
        list.map((track, index) => ({ ...track, label: getTrackLabel(track, index) }));
    const audioTracks = labelTracks(tracks.audio);
    const activeAudioTrack = audioTracks.find(({ id }) => id === tracks.activeAudioId);

    return (
        <>
            <Sheet
                isVisible={sheet === 'menu'}
                onClose={closeSheet}
                title={getBaseName(video.name)}>
                <ListRow
                    leading="speedometer-outline"
                    label={t('player.speed')}
                    value={t('player.speedValue', { speed })}
                    hasChevron
                    onPress={() => onChange('speed')}
                />
                <ListRow
                    leading="subtitles-outline"
                    label={t('subtitles.title')}
                    hasChevron
                    onPress={() => onChange('subtitles')}
                />
                {audioTracks.length > 1 && (
                    <ListRow
                        leading="musical-notes-outline"
                        label={t('player.audioTrack')}
                        value={activeAudioTrack?.label}
                        hasChevron
                        onPress={() => onChange('audio')}
                    />
                )}
                <SleepTimerRow onPress={() => onChange('sleepTimer')} />
                <MenuSwitches />
                <ListRow
                    leading="refresh"
                    label={t('videos.actions.playFromBeginning')}
                    onPress={() => {
                        closeSheet();
                        transport.replay();
                    }}
                />
            </Sheet>
            <OptionSheet
                isVisible={sheet === 'speed'}
                onClose={closeSheet}
                title={t('player.speed')}
                values={PLAYBACK_SPEEDS}
                selectedValue={speed}
                getLabel={(value) => t('player.speedValue', { speed: value })}
                onSelect={(value) => transport.setSpeed(value)}
            />
            <OptionSheet
                isVisible={sheet === 'audio'}
                onClose={closeSheet}
                title={t('player.audioTrack')}
                values={audioTracks}
                selectedValue={activeAudioTrack}
                getLabel={(track) => track?.label ?? ''}
                onSelect={(track) => transport.selectTracks({ audioId: track?.id ?? null })}
            />
            <SubtitleSheet
                video={video}
                isVisible={sheet === 'subtitles'}
                onClose={closeSheet}
                embeddedTracks={labelTracks(tracks.subtitles)}
                selectedEmbeddedTrackId={session.subtitleTrackId}
                onSelectEmbeddedTrack={(subtitleId) => transport.selectTracks({ subtitleId })}
            />
            <SleepTimerSheet isVisible={sheet === 'sleepTimer'} onClose={closeSheet} />
            <QueueSheet isVisible={sheet === 'queue'} onClose={closeSheet} />
        </>
    );
}

function MenuSwitches(): ReactElement {
    const { t } = useTranslation();
    const { playback, settings } = useServices();
    const contentFit = usePresentation('contentFit');
    const isBackgroundAudioEnabled = useDeviceSetting('isBackgroundAudioEnabled');
    return (
        <>
            <SwitchRow
                leading="expand-outline"
                label={t('player.fillScreen')}
                isOn={contentFit === 'cover'}
                onChange={(isOn) => playback.presentation.setContentFit(isOn ? 'cover' : 'contain')}
            />
            <SwitchRow
                leading="headset-outline"
                label={t('settings.backgroundAudio')}
                isOn={isBackgroundAudioEnabled}
                onChange={(isOn) =>
                    settings.updateDeviceSettings({ isBackgroundAudioEnabled: isOn })
                }
            />
        </>
    );
}
