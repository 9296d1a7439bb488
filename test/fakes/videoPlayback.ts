import { useImperativeHandle } from 'react';
import type {
    Display,
    EngineEvent,
    EngineSource,
    OutputSettings,
    TrackSelection,
    VideoEngine,
    VideoPlayback,
    VideoSurfaceProps,
} from '@/platform/videoPlayback';

/** Records commands. A test supplies the decoder's side with `emit`. */
export class FakeVideoEngine implements VideoEngine {
    isPlaying = false;
    isReleased = false;
    positionMs = 0;
    output: OutputSettings | null = null;
    selection: TrackSelection | null = null;

    constructor(
        readonly source: EngineSource,
        private readonly onEvent: (event: EngineEvent) => void,
    ) {}

    play(): void {
        this.isPlaying = true;
    }

    pause(): void {
        this.isPlaying = false;
    }

    seekTo(positionMs: number): void {
        this.positionMs = positionMs;
    }

    setOutput(settings: OutputSettings): void {
        this.output = settings;
    }

    selectTracks(selection: TrackSelection): void {
        this.selection = selection;
    }

    release(): void {
        this.isPlaying = false;
        this.isReleased = true;
    }

    emit(event: EngineEvent): void {
        if (!this.isReleased) this.onEvent(event);
    }

    emitPosition(positionMs: number): void {
        this.positionMs = positionMs;
        this.emit({ type: 'position', positionMs, bufferedMs: positionMs });
    }
}

class FakeDisplay implements Display {
    isFullscreen = false;
    isKeptAwake = false;
    brightnessOverride: number | null = null;
    hasScreenReader = false;

    async isScreenReaderEnabled(): Promise<boolean> {
        return this.hasScreenReader;
    }

    async setFullscreen(isFullscreen: boolean): Promise<void> {
        this.isFullscreen = isFullscreen;
    }

    async setKeepAwake(shouldKeepAwake: boolean): Promise<void> {
        this.isKeptAwake = shouldKeepAwake;
    }

    async getBrightness(): Promise<number> {
        return this.brightnessOverride ?? 0.5;
    }

    async setBrightness(brightness: number): Promise<void> {
        this.brightnessOverride = brightness;
    }

    async restoreBrightness(): Promise<void> {
        this.brightnessOverride = null;
    }
}

class FakeVideoPlayback implements VideoPlayback {
    /** Every engine created, the oldest first. */
    readonly engines: FakeVideoEngine[] = [];
    readonly display = new FakeDisplay();
    AirPlayButton: VideoPlayback['AirPlayButton'] = null;
    /** The props of the surface that rendered last. */
    surfaceProps: VideoSurfaceProps | null = null;
    isPictureInPictureAllowed = true;

    readonly VideoSurface = (props: VideoSurfaceProps): null => {
        this.surfaceProps = props;
        useImperativeHandle(props.ref, () => ({
            startPictureInPicture: async () => {
                if (!this.isPictureInPictureAllowed) throw new Error('Picture in picture is off');
            },
        }));
        return null;
    };

    createEngine(source: EngineSource, onEvent: (event: EngineEvent) => void): FakeVideoEngine {
        const engine = new FakeVideoEngine(source, onEvent);
        this.engines.push(engine);
        return engine;
    }

    isPictureInPictureSupported(): boolean {
        return true;
    }
}

export function createFakeVideoPlayback(): FakeVideoPlayback {
    return new FakeVideoPlayback();
}
