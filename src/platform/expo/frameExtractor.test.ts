import { createExpoFrameExtractor } from './frameExtractor';

let mockPlayer;
const mockDeletedUris = [];

jest.mock('expo-video', () => ({ createVideoPlayer: () => mockPlayer }));
jest.mock('expo-image-manipulator', () => {
    const image = { release() {}, saveAsync: async () => ({ uri: 'file:///frame.jpg' }) };
    return {
        SaveFormat: { JPEG: 'jpeg' },
        ImageManipulator: { manipulate: () => ({ release() {}, renderAsync: async () => image }) },
    };
});
jest.mock('expo-file-system', () => ({
    File: function File(uri) {
        this.bytes = async () => Uint8Array.of(0xff, 0xd8);
        this.delete = () => mockDeletedUris.push(uri);
    },
}));

const SOURCE = { url: 'https://nas.test/a.mp4', headers: { Authorization: 'Basic abc' } };

function extractWithStatus(status, signal = new AbortController().signal) {
    let notifyStatus;
    mockPlayer = {
        duration: 200,
        addListener: (_name, listener) => (notifyStatus = listener),
        replaceAsync: jest.fn(async () => notifyStatus({ status })),
        generateThumbnailsAsync: jest.fn(async () => [{ release() {} }]),
        release: jest.fn(),
    };
    return createExpoFrameExtractor().extractFrame(SOURCE, signal);
}

test('returns the encoded frame and the duration', async () => {
    expect(await extractWithStatus('readyToPlay')).toEqual({
        jpegBytes: Uint8Array.of(0xff, 0xd8),
        durationMs: 200_000,
    });
});

test('takes the frame a tenth of the way in, with the source headers', async () => {
    await extractWithStatus('readyToPlay');

    expect(mockPlayer.replaceAsync).toHaveBeenCalledWith({
        uri: SOURCE.url,
        headers: SOURCE.headers,
    });
    expect(mockPlayer.generateThumbnailsAsync).toHaveBeenCalledWith([20], { maxWidth: 480 });
});

test('deletes the temporary file', async () => {
    mockDeletedUris.length = 0;

    await extractWithStatus('readyToPlay');

    expect(mockDeletedUris).toEqual(['file:///frame.jpg']);
});

test('releases the player when the source fails', async () => {
    await expect(extractWithStatus('error')).rejects.toThrow('failed to load');

    expect(mockPlayer.release).toHaveBeenCalled();
});

test('releases the player when the signal aborts during loading', async () => {
    const controller = new AbortController();
    const extraction = extractWithStatus('loading', controller.signal);

    controller.abort();

    await expect(extraction).rejects.toThrow('aborted');
    expect(mockPlayer.release).toHaveBeenCalled();
});
