import { clamp } from 'es-toolkit';
import { FAST_FORWARD_SPEED } from '@/constants/playback';
import type { TrackSelection } from '@/platform/videoPlayback';
import type { PlaybackStores, SessionState } from '@/stores/playbackStore';
import type { ProgressRecorder } from './ProgressRecorder';
import type { PlaybackDependencies, StreamResolver } from './StreamResolver';
import type { VideoSession } from './VideoSession';

export interface TransportListener {
    onStatusChange(status: SessionState['status']): void;
    /** `playedMs` is how far the position has moved since the video started. */
    onPlaybackTick(playedMs: number, remainingMs: number): void;
}

/** Controls the current session, mirrors it into the stores and saves its progress. */
export class TransportController {
    private session: VideoSession | null = null;

    constructor(
        private readonly dependencies: PlaybackDependencies,
        private readonly stores: PlaybackStores,
        private readonly resolver: StreamResolver,
        private readonly progress: ProgressRecorder,
        private readonly listener: TransportListener,
    ) {}

    /** Releases the current session without saving it. */
    replaceSession(session: VideoSession | null): void {
        const previousSession = this.session;
        if (previousSession) previousSession.listener = null;
        this.session = session;
        this.stores.state.setState({ session: session?.state ?? null, isFastForwarding: false });
        this.stores.position.setState(session?.position ?? { positionMs: 0, bufferedMs: 0 });
        previousSession?.release();
        if (!session) return;
        const startPositionMs = session.position.positionMs;
        session.listener = {
            onStateChange: (state, previous) => this.handleStateChange(state, previous),
            onPositionChange: () => this.handlePositionChange(session, startPositionMs),
        };
        this.applyOutput();
    }

    /** The user's Play and Retry. */
    play(): void {
        if (!this.session) return;
        this.resolver.confirmNetwork(this.session.state.video);
        this.session.play();
    }

    pause(): void {
        this.session?.pause();
    }

    togglePlayback(): void {
        if (this.session?.state.isPlaying) this.pause();
        else this.play();
    }

    /** Plays the current video again from its start. */
    replay(): void {
        this.session?.seekTo(0);
        this.session?.play();
    }

    seekTo(positionMs: number): void {
        this.session?.seekTo(positionMs);
        this.saveProgress();
    }

    seekBy(distanceMs: number): void {
        this.seekTo(this.stores.position.getState().positionMs + distanceMs);
    }

    selectTracks(changes: Partial<TrackSelection>): void {
        this.session?.selectTracks(changes);
    }

    setSpeed(speed: number): void {
        this.stores.state.setState({ speed });
        this.applyOutput();
    }

    setFastForwarding(isFastForwarding: boolean): void {
        this.stores.state.setState({ isFastForwarding });
        this.applyOutput();
    }

    setVolume(volume: number): void {
        this.stores.state.setState({ volume: clamp(volume, 0, 1) });
        this.applyOutput();
    }

    applyOutput(): void {
        const { speed, isFastForwarding, volume } = this.stores.state.getState();
        const { isBackgroundAudioEnabled } = this.dependencies.stores.deviceSettings.getState();
        const rate = isFastForwarding ? FAST_FORWARD_SPEED : speed;
        this.session?.setOutput({ rate, volume, isBackgroundAudioEnabled });
    }

    saveProgress(): void {
        if (this.session) this.progress.saveProgress(this.session);
    }

    /** The engine repeats its own requests, so it must not outlive the network it was given. */
    stopOnUnconfirmedNetwork(): void {
        const state = this.session?.state;
        if (state?.origin !== 'remote' || state.status === 'failed') return;
        if (this.resolver.isNetworkUnconfirmed(state.video.accountId)) {
            this.session?.fail({ kind: 'untrustedNetwork' });
        }
    }

    private handleStateChange(state: SessionState, previous: SessionState): void {
        this.stores.state.setState({ session: state });
        const hasStatusChanged = state.status !== previous.status;
        if (hasStatusChanged || state.isPlaying !== previous.isPlaying) this.saveProgress();
        if (hasStatusChanged && state.status === 'ready' && state.origin === 'remote') {
            this.dependencies.sources.markReachable(state.video.accountId);
        }
        if (hasStatusChanged) this.listener.onStatusChange(state.status);
    }

    private handlePositionChange(session: VideoSession, startPositionMs: number): void {
        const { position, state } = session;
        this.stores.position.setState(position);
        this.progress.saveProgressIfDue(session);
        if (state.status !== 'ready' || !state.isPlaying) return;
        this.listener.onPlaybackTick(
            Math.abs(position.positionMs - startPositionMs),
            (state.durationMs ?? Infinity) - position.positionMs,
        );
    }
}
