import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { usePlaybackState } from '@/hooks/player/usePlayback';
import { useLanguage } from '@/hooks/useLanguage';
import { useServices } from '@/hooks/useServices';
import { useDeviceSetting } from '@/hooks/useSettings';
import {
    decodeSubtitles,
    hasDecodingErrors,
    parseCues,
    type Cue,
} from '@/services/subtitles/parseSubtitles';
import { selectDefaultSidecar, type Sidecar } from '@/services/subtitles/SubtitleService';
import { NO_ADJUSTMENTS } from '@/stores/subtitleStore';
import type { Video } from '@/types/video';

const QUERY_OPTIONS = { staleTime: Infinity, gcTime: 60_000, structuralSharing: false };

export interface SubtitleContent {
    isUtf8: boolean;
    /** Null while a file that is not UTF-8 waits for its encoding. */
    cues: Cue[] | null;
}

export interface Subtitles {
    sidecars: UseQueryResult<Sidecar[]>;
    selectedSidecar: Sidecar | null;
    content: UseQueryResult<SubtitleContent>;
    delayMs: number;
}

function readContent(bytes: Uint8Array, encoding: string | null): SubtitleContent {
    const utf8Text = decodeSubtitles(bytes);
    if (!hasDecodingErrors(utf8Text)) return { isUtf8: true, cues: parseCues(utf8Text) };
    return {
        isUtf8: false,
        cues: encoding ? parseCues(decodeSubtitles(bytes, encoding)) : null,
    };
}

/** The video's sidecar files and the selected one's cues. It looks for them once `isEnabled`. */
export function useSubtitles(video: Video, isEnabled: boolean): Subtitles {
    const { subtitles } = useServices();
    const { sidecarKey, delayMs } = useStore(subtitles.store, (adjustments) =>
        adjustments.videoId === video.id ? adjustments : NO_ADJUSTMENTS,
    );
    const appLanguage = useLanguage();
    const language = useDeviceSetting('subtitleLanguage') ?? appLanguage;
    const areSubtitlesEnabled = useDeviceSetting('areSubtitlesEnabled');
    const encoding = useDeviceSetting('subtitleEncoding');
    // A download has its own copies of the sidecars, under other keys than the source's.
    const origin = usePlaybackState(({ session }) => session?.origin);

    const sidecars = useQuery({
        ...QUERY_OPTIONS,
        queryKey: ['sidecars', video.id, origin],
        queryFn: ({ signal }) => subtitles.findSidecars(video, { signal }),
        enabled: isEnabled,
    });
    const candidates = sidecars.data ?? [];
    const selectedSidecar =
        candidates.find(({ key }) => key === sidecarKey) ??
        (sidecarKey !== null && areSubtitlesEnabled
            ? selectDefaultSidecar(candidates, language)
            : null);

    const content = useQuery({
        ...QUERY_OPTIONS,
        queryKey: ['sidecarContent', video.id, selectedSidecar?.key, encoding],
        queryFn: selectedSidecar
            ? async ({ signal }) =>
                  readContent(
                      await subtitles.readSidecar(video, selectedSidecar, { signal }),
                      encoding,
                  )
            : skipToken,
    });

    return { sidecars, selectedSidecar, content, delayMs };
}
