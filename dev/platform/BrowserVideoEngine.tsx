import { flushSync } from 'react-dom';
import { createRoot } from 'react-dom/client';
import { ExpoVideoEngine } from '@/platform/expo/ExpoVideoEngine';
import { ExpoVideoSurface } from '@/platform/expo/videoViews';
import type { EngineEvent, EngineSource } from '@/platform/videoPlayback';
import { getMediaProxyUrl } from './gatewayUrl';

/**
 * The phone's engine on expo-video's web player. That player lives in its video element, so each
 * engine keeps one element, which moves between surfaces and stays hidden while it has none.
 */
export class BrowserVideoEngine extends ExpoVideoEngine {
    readonly video: HTMLVideoElement;
    private readonly container = document.createElement('div');
    private readonly root = createRoot(this.container);

    constructor({ url, headers, title }: EngineSource, onEvent: (event: EngineEvent) => void) {
        super({ url: getMediaProxyUrl(url, headers), headers: {}, title }, onEvent);
        this.container.style.height = '100%';
        this.moveToHost(null);
        flushSync(() =>
            this.root.render(
                <ExpoVideoSurface
                    engine={this}
                    contentFit="contain"
                    onPictureInPictureChange={() => undefined}
                />,
            ),
        );
        const video = this.container.querySelector('video') as HTMLVideoElement;
        video.preload = 'auto';
        // expo-video ignores this promise, which rejects after a pause or a media error.
        video.play = () => HTMLMediaElement.prototype.play.call(video).catch(() => undefined);
        this.video = video;
    }

    moveToHost(host: HTMLElement | null): void {
        this.container.hidden = host === null;
        (host ?? document.body).append(this.container);
    }

    override release(): void {
        super.release();
        this.container.remove();
        // React forbids unmounting a root while another one renders.
        setTimeout(() => this.root.unmount());
    }
}
