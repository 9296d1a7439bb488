import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { OptionRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { useSubtitles } from '@/hooks/subtitles/useSubtitles';
import { useServices } from '@/hooks/useServices';
import { getLanguageName } from '@/services/subtitles/sidecarNames';
import type { Sidecar } from '@/services/subtitles/SubtitleService';
import type { Video } from '@/types/video';
import { joinDetails } from '@/utils/text';
import { SubtitleAdjustments } from './SubtitleAdjustments';
import { SubtitleNotice } from './SubtitleNotice';

interface SubtitleSheetProps {
    video: Video;
    isVisible: boolean;
    onClose: () => void;
    embeddedTracks: readonly { id: string; label: string }[];
    selectedEmbeddedTrackId: string | null;
    onSelectEmbeddedTrack: (trackId: string | null) => void;
}

export function SubtitleSheet({
    video,
    isVisible,
    onClose,
    embeddedTracks,
    selectedEmbeddedTrackId,
    onSelectEmbeddedTrack,
}: SubtitleSheetProps): ReactElement {
    const { t } = useTranslation();
    const services = useServices();
    const subtitles = useSubtitles(video, isVisible);
    const { sidecars, selectedSidecar, content, delayMs } = subtitles;

    function selectTrack(sidecar: Sidecar | null, embeddedTrackId: string | null): void {
        services.subtitles.adjustSubtitles(video.id, { sidecarKey: sidecar?.key ?? null });
        onSelectEmbeddedTrack(embeddedTrackId);
        services.settings.updateDeviceSettings({
            areSubtitlesEnabled: sidecar !== null || embeddedTrackId !== null,
            ...(sidecar?.language && { subtitleLanguage: sidecar.language }),
        });
    }

    return (
        <Sheet title={t('subtitles.title')} isVisible={isVisible} onClose={onClose}>
            <OptionRow
                label={t('subtitles.off')}
                isSelected={selectedSidecar === null && selectedEmbeddedTrackId === null}
                onPress={() => selectTrack(null, null)}
            />
            {sidecars.data?.map((sidecar) => (
                <OptionRow
                    key={sidecar.key}
                    label={
                        sidecar.language
                            ? getLanguageName(sidecar.language)
                            : t('subtitles.unlabelled')
                    }
                    description={joinDetails(
                        sidecar.extension.toUpperCase(),
                        sidecar.isForced && t('subtitles.forced'),
                        sidecar.isSdh && t('subtitles.sdh'),
                    )}
                    isSelected={sidecar === selectedSidecar}
                    onPress={() => selectTrack(sidecar, null)}
                />
            ))}
            {embeddedTracks.map(({ id, label }) => (
                <OptionRow
                    key={id}
                    label={label}
                    description={t('subtitles.embedded')}
                    isSelected={id === selectedEmbeddedTrackId}
                    onPress={() => selectTrack(null, id)}
                />
            ))}
            <SubtitleNotice
                subtitles={subtitles}
                accountId={video.accountId}
                hasEmbeddedTracks={embeddedTracks.length > 0}
            />
            {selectedSidecar && (
                <SubtitleAdjustments
                    videoId={video.id}
                    delayMs={delayMs}
                    showsEncoding={content.data?.isUtf8 === false}
                />
            )}
        </Sheet>
    );
}
