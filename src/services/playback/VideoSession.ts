import { clamp } from 'es-toolkit';
import { shallow } from 'zustand/vanilla/shallow';
import type { Platform } from '@/platform';
import type { EngineEvent, OutputSettings, TrackSelection } from '@/platform/videoPlayback';
import type { PlaybackPosition, SessionState } from '@/stores/playbackStore';
import type { PlaybackFailure } from '@/types/playback';
import type { Video } from '@/types/video';
import { getBaseName } from '@/utils/fileNames';
import { StreamLoader } from './StreamLoader';
import type { Stream, StreamResolver } from './StreamResolver';

/** AVPlayer can wait forever on a refused request without reporting an error. */
const STALL_TIMEOUT_MS = 25_000;
/** Playback must move this far for a reload to count as successful. */
const RECOVERED_DISTANCE_MS = 2000;

export interface SessionListener {
    onStateChange(state: SessionState, previousState: SessionState): void;
    onPositionChange(): void;
}

/** Plays one video, replacing its engine at the same position when the stream fails or expires. */
export class VideoSession {
    state: SessionState;
    position: PlaybackPosition;
    /** Null while the session is only preloaded. */
    listener: SessionListener | null = null;
    private readonly loader: StreamLoader;
    private output: OutputSettings | null = null;
    private selection: TrackSelection = { audioId: null, subtitleId: null };
    private engineStartPositionMs = 0;
    private cancelStallTimer: (() => void) | null = null;

    constructor(
        video: Video,
        startPositionMs: number,
        resolver: StreamResolver,
        private readonly platform: Pick<Platform, 'clock' | 'videoPlayback'>,
    ) {
        this.position = { positionMs: startPositionMs, bufferedMs: 0 };
        this.state = {
            video,
            engine: null,
            origin: resolver.getOrigin(video),
            status: 'loading',
            isPlaying: false,
            failure: null,
            durationMs: video.durationMs,
            tracks: { audio: [], subtitles: [], activeAudioId: null, aspectRatio: null },
            subtitleTrackId: null,
        };
        this.loader = new StreamLoader(video, resolver, platform.clock, {
            onStream: (stream) => this.replaceEngine(stream),
            onFailure: (failure) => this.fail(failure),
        });
        this.loader.loadStream();
    }

    get hasLoaded(): boolean {
        return this.loader.hasLoaded;
    }

    /** Retries a failed video, and restarts one that has ended. */
    play(): void {
        if (this.state.status === 'ended') this.seekTo(0);
        if (this.state.status === 'failed') this.reload();
        else this.renewExpiringStream();
        this.updateState({ isPlaying: true });
        if (!this.loader.isLoading) this.state.engine?.play();
    }

    pause(): void {
        this.state.engine?.pause();
        this.updateState({ isPlaying: false });
    }

    seekTo(targetMs: number): void {
        const positionMs = clamp(Math.round(targetMs), 0, this.state.durationMs ?? Infinity);
        this.updatePosition({ ...this.position, positionMs });
        if (this.state.status === 'ended') this.updateState({ status: 'ready' });
        this.renewExpiringStream();
        if (!this.loader.isLoading) this.state.engine?.seekTo(positionMs);
    }

    renewExpiringStream(): void {
        if (this.state.status !== 'failed' && this.loader.isStreamExpiring()) this.reload();
    }

    setOutput(output: OutputSettings): void {
        if (shallow(output, this.output)) return;
        this.output = output;
        this.state.engine?.setOutput(output);
    }

    selectTracks(changes: Partial<TrackSelection>): void {
        this.selection = { ...this.selection, ...changes };
        this.state.engine?.selectTracks(this.selection);
        this.updateState({ subtitleTrackId: this.selection.subtitleId });
    }

    fail(failure: PlaybackFailure): void {
        const { engine } = this.state;
        this.loader.cancelRequest();
        this.updateState({ engine: null, status: 'failed', isPlaying: false, failure });
        engine?.release();
    }

    release(): void {
        this.listener = null;
        this.loader.cancelRequest();
        this.cancelStallTimer?.();
        this.state.engine?.release();
    }

    private reload(): void {
        this.loader.resetReloadCount();
        this.loader.loadStream();
        this.showLoading();
    }

    private recover(kind: 'undecodable' | 'stalled'): void {
        this.loader.recoverStream(kind);
        if (this.loader.isLoading) this.showLoading();
    }

    /** The outgoing engine keeps its last frame on screen. */
    private showLoading(): void {
        this.state.engine?.pause();
        this.updateState({ status: 'loading', failure: null });
    }

    private replaceEngine({ spec: { url, headers }, origin }: Stream): void {
        const { engine: previousEngine, video, isPlaying } = this.state;
        const engine = this.platform.videoPlayback.createEngine(
            { url, headers, title: getBaseName(video.name) },
            (event) => {
                if (!this.loader.isLoading) this.handleEvent(event);
            },
        );
        this.engineStartPositionMs = this.position.positionMs;
        if (this.engineStartPositionMs > 0) engine.seekTo(this.engineStartPositionMs);
        if (this.output) engine.setOutput(this.output);
        engine.selectTracks(this.selection);
        if (isPlaying) engine.play();
        this.updateState({ engine, origin });
        previousEngine?.release();
    }

    private handleEvent(event: EngineEvent): void {
        switch (event.type) {
            case 'ready':
                return this.handleReady(event.durationMs ?? this.state.durationMs);
            case 'buffering':
                if (this.state.status === 'ready') this.updateState({ status: 'loading' });
                return;
            case 'position':
                return this.handlePosition(event);
            case 'tracks':
                return this.updateState({ tracks: event.tracks });
            case 'playing':
                return this.handlePlaying(event.isPlaying);
            case 'ended':
                return this.handleEnded();
            case 'failed':
                return this.recover('undecodable');
        }
    }

    private handleReady(durationMs: number | null): void {
        this.loader.hasLoaded = true;
        if (this.state.status !== 'ended') this.updateState({ status: 'ready', durationMs });
    }

    private handlePosition({ positionMs, bufferedMs }: PlaybackPosition): void {
        if (Math.abs(positionMs - this.engineStartPositionMs) > RECOVERED_DISTANCE_MS) {
            this.loader.resetReloadCount();
        }
        this.updatePosition({ positionMs, bufferedMs });
    }

    private handlePlaying(isPlaying: boolean): void {
        if (isPlaying === this.state.isPlaying) return;
        if (isPlaying && this.state.status === 'ended') return this.play();
        // Events arrive late, so answering one with a command could undo a newer command.
        this.updateState({ isPlaying });
        if (isPlaying) this.renewExpiringStream();
    }

    private handleEnded(): void {
        // An empty file ends at once, which would loop under repeat.
        const isEmpty = !this.state.durationMs && this.position.positionMs === 0;
        if (isEmpty) return this.fail({ kind: 'undecodable' });
        this.state.engine?.pause();
        this.updateState({ status: 'ended', isPlaying: false });
    }

    private updatePosition(position: PlaybackPosition): void {
        if (shallow(position, this.position)) return;
        this.position = position;
        this.listener?.onPositionChange();
    }

    private updateState(changes: Partial<SessionState>): void {
        const previousState = this.state;
        const state = { ...previousState, ...changes };
        if (!shallow(state, previousState)) this.state = state;
        this.updateStallTimer();
        if (this.state !== previousState) this.listener?.onStateChange(state, previousState);
    }

    private updateStallTimer(): void {
        const { status, isPlaying, origin } = this.state;
        if (status === 'loading' && isPlaying && origin === 'remote' && !this.loader.isLoading) {
            this.cancelStallTimer ??= this.platform.clock.setTimer(
                () => this.recover('stalled'),
                STALL_TIMEOUT_MS,
            );
        } else {
            this.cancelStallTimer?.();
            this.cancelStallTimer = null;
        }
    }
}
