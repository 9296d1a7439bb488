import { useImperativeHandle, useLayoutEffect, useRef, type ReactElement } from 'react';
import type { VideoSurfaceProps } from '@/platform/videoPlayback';
import type { BrowserVideoEngine } from './BrowserVideoEngine';

export function BrowserVideoSurface({
    engine,
    contentFit,
    onPictureInPictureChange,
    ref,
}: VideoSurfaceProps): ReactElement {
    const hostRef = useRef<HTMLDivElement>(null);
    const browserEngine = engine as BrowserVideoEngine | null;

    useLayoutEffect(() => {
        const host = hostRef.current;
        browserEngine?.moveToHost(host);
        return () => {
            if (host?.contains(browserEngine?.video ?? null)) browserEngine?.moveToHost(null);
        };
    }, [browserEngine]);

    useLayoutEffect(() => {
        browserEngine?.video.style.setProperty('object-fit', contentFit);
    }, [browserEngine, contentFit]);

    useImperativeHandle(ref, () => ({
        async startPictureInPicture() {
            const video = browserEngine?.video;
            await video?.requestPictureInPicture();
            const reportExit = (): void => onPictureInPictureChange?.(false);
            video?.addEventListener('leavepictureinpicture', reportExit, { once: true });
        },
    }));

    return <div ref={hostRef} data-testid="video-surface" style={{ height: '100%' }} />;
}
