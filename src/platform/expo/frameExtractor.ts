import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { createVideoPlayer, type VideoPlayer, type VideoThumbnail } from 'expo-video';
import {
    FRAME_JPEG_QUALITY,
    FRAME_WIDTH,
    getFrameTimeSeconds,
    type FrameExtractor,
    type FrameSource,
} from '@/platform/frameExtractor';

function loadSource(
    player: VideoPlayer,
    { url, headers }: FrameSource,
    signal: AbortSignal,
): Promise<void> {
    return new Promise((resolve, reject) => {
        signal.addEventListener('abort', () => reject(new Error('Frame extraction was aborted')));
        player.addListener('statusChange', ({ status }) => {
            if (status === 'readyToPlay') resolve();
            if (status === 'error') reject(new Error('Frame source failed to load'));
        });
        player.replaceAsync({ uri: url, headers }).catch(reject);
    });
}

/** expo-video returns a native image, and only the manipulator can encode one, through a file. */
async function encodeJpeg(frame: VideoThumbnail): Promise<Uint8Array> {
    const context = ImageManipulator.manipulate(frame);
    const image = await context.renderAsync();
    const { uri } = await image.saveAsync({
        format: SaveFormat.JPEG,
        compress: FRAME_JPEG_QUALITY,
    });
    for (const nativeObject of [image, context, frame]) nativeObject.release();
    const file = new File(uri);
    const jpegBytes = await file.bytes();
    file.delete();
    return jpegBytes;
}

export function createExpoFrameExtractor(): FrameExtractor {
    return {
        async extractFrame(source, signal) {
            const player = createVideoPlayer(null);
            try {
                player.muted = true;
                player.bufferOptions = {
                    preferredForwardBufferDuration: 1,
                    minBufferForPlayback: 0.1,
                };
                await loadSource(player, source, signal);
                const { duration } = player;
                const [frame] = await player.generateThumbnailsAsync(
                    [getFrameTimeSeconds(duration)],
                    {
                        maxWidth: FRAME_WIDTH,
                    },
                );
                if (!frame) throw new Error('Video has no frame');
                return {
                    jpegBytes: await encodeJpeg(frame),
                    durationMs: Math.round(duration * 1000),
                };
            } finally {
                player.release();
            }
        },
    };
}
