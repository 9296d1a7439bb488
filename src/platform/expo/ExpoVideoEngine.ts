import type { AudioTrack, VideoPlayer, VideoSource } from 'expo-video';
import type {
    EngineEvent,
    EngineSource,
    MediaTrack,
    OutputSettings,
    TrackSelection,
    VideoEngine,
} from '@/platform/videoPlayback';
import { acquirePlayer, releasePlayer } from './nativePlayers';

const POSITION_UPDATE_INTERVAL_SECONDS = 0.25;

const TRACK_EVENTS = [
    'sourceLoad',
    'availableAudioTracksChange',
    'availableSubtitleTracksChange',
] as const;

function toMilliseconds(seconds: number): number {
    return Number.isFinite(seconds) ? Math.max(Math.round(seconds * 1000), 0) : 0;
}

/** iOS gives a track no id, so its index serves as one. */
function toMediaTracks(tracks: readonly AudioTrack[]): MediaTrack[] {
    return tracks.map(({ name, label, language }, index) => ({
        id: String(index),
        label: name || label,
        language,
    }));
}

export class ExpoVideoEngine implements VideoEngine {
    readonly player: VideoPlayer;
    private readonly subscriptions: { remove(): void }[];
    private selection: TrackSelection = { audioId: null, subtitleId: null };
    private rate = 1;
    private seekPositionMs = 0;
    private isReady = false;
    private isReleased = false;
    private isPlayRequested = false;

    constructor(
        { url, headers, title }: EngineSource,
        private readonly onEvent: (event: EngineEvent) => void,
    ) {
        const source = { uri: url, headers, metadata: { title } };
        const isPhotosAsset = url.startsWith('ph://');
        const player = acquirePlayer(isPhotosAsset ? null : source);
        this.player = player;
        player.preservesPitch = true;
        player.allowsExternalPlayback = true;
        player.audioMixingMode = 'doNotMix';
        player.timeUpdateEventInterval = POSITION_UPDATE_INTERVAL_SECONDS;
        this.subscriptions = [
            player.addListener('statusChange', ({ status }) => this.handleStatus(status)),
            player.addListener('playingChange', ({ isPlaying }) => this.handlePlaying(isPlaying)),
            player.addListener('playToEnd', () => onEvent({ type: 'ended' })),
            player.addListener('timeUpdate', ({ currentTime, bufferedPosition }) => {
                // A player that is loading reports 0, or the position before a seek.
                if (!this.isReady) return;
                onEvent({
                    type: 'position',
                    positionMs: toMilliseconds(currentTime),
                    bufferedMs: toMilliseconds(bufferedPosition),
                });
            }),
            player.addListener('audioTrackChange', () => this.emitTracks()),
            player.addListener('videoTrackChange', () => this.emitTracks()),
            ...TRACK_EVENTS.map((eventName) =>
                player.addListener(eventName, () => {
                    this.selectTracks(this.selection);
                    this.emitTracks();
                }),
            ),
        ];
        if (isPhotosAsset) void this.loadPhotosAsset(source);
    }

    play(): void {
        this.isPlayRequested = true;
        this.applyRate();
        this.player.play();
    }

    pause(): void {
        this.isPlayRequested = false;
        this.player.pause();
    }

    seekTo(positionMs: number): void {
        this.seekPositionMs = positionMs;
        this.player.currentTime = positionMs / 1000;
    }

    setOutput({ rate, volume, isBackgroundAudioEnabled }: OutputSettings): void {
        this.rate = rate;
        this.applyRate();
        this.player.volume = volume;
        if (this.player.staysActiveInBackground === isBackgroundAudioEnabled) return;
        this.player.staysActiveInBackground = isBackgroundAudioEnabled;
        this.player.showNowPlayingNotification = isBackgroundAudioEnabled;
    }

    selectTracks(selection: TrackSelection): void {
        const { player } = this;
        const { audioId, subtitleId } = selection;
        this.selection = selection;
        const audioTrack = audioId && player.availableAudioTracks[Number(audioId)];
        if (audioTrack) player.audioTrack = audioTrack;
        player.subtitleTrack =
            (subtitleId && player.availableSubtitleTracks[Number(subtitleId)]) || null;
    }

    release(): void {
        if (this.isReleased) return;
        this.isReleased = true;
        for (const subscription of this.subscriptions) subscription.remove();
        releasePlayer(this.player);
    }

    /** Only `replaceAsync` reports a deleted or unreadable asset. The status stays `loading`. */
    private async loadPhotosAsset(source: VideoSource): Promise<void> {
        try {
            await this.player.replaceAsync(source);
            // The player ignored any seek that came before it had a source.
            if (!this.isReleased) this.seekTo(this.seekPositionMs);
        } catch {
            if (!this.isReleased) this.onEvent({ type: 'failed' });
        }
    }

    /** On iOS the rate's setter also starts a paused player. */
    private applyRate(): void {
        if (this.isPlayRequested && this.player.playbackRate !== this.rate) {
            this.player.playbackRate = this.rate;
        }
    }

    private handleStatus(status: VideoPlayer['status']): void {
        this.isReady = status === 'readyToPlay';
        if (status === 'loading') this.onEvent({ type: 'buffering' });
        if (status === 'error') this.onEvent({ type: 'failed' });
        if (this.isReady) {
            const durationMs = toMilliseconds(this.player.duration) || null;
            this.onEvent({ type: 'ready', durationMs });
        }
    }

    private handlePlaying(isPlaying: boolean): void {
        // The player also stops playing while it buffers, which is not a pause.
        if (!isPlaying && !this.isReady) return;
        this.isPlayRequested = isPlaying;
        this.applyRate();
        this.onEvent({ type: 'playing', isPlaying });
    }

    private emitTracks(): void {
        const { availableAudioTracks, availableSubtitleTracks, audioTrack, videoTrack } =
            this.player;
        const audioIndex = availableAudioTracks.findIndex(
            ({ id, label }) => id === audioTrack?.id && label === audioTrack?.label,
        );
        const size = videoTrack?.size;
        this.onEvent({
            type: 'tracks',
            tracks: {
                audio: toMediaTracks(availableAudioTracks),
                subtitles: toMediaTracks(availableSubtitleTracks),
                activeAudioId: audioIndex === -1 ? null : String(audioIndex),
                aspectRatio: size?.width && size.height ? size.width / size.height : null,
            },
        });
    }
}
