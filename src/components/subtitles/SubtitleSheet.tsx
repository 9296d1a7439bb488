import type { Video } from '@/types/video';

interface SubtitleSheetProps {
    video: Video;
    isVisible: boolean;
    onClose: () => void;
    embeddedTracks: readonly { id: string; label: string; language: string | null }[];
    selectedEmbeddedTrackId: string | null;
    onSelectEmbeddedTrack: (trackId: string | null) => void;
}

export function SubtitleSheet(_props: SubtitleSheetProps): null {
    return null;
}
