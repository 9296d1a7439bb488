import { SUBTITLE_EXTENSIONS, VIDEO_EXTENSIONS } from '@/constants/formats';
import type { VideoExtension } from '@/types/video';

const VIDEO_EXTENSION_SET: ReadonlySet<string> = new Set(VIDEO_EXTENSIONS);
const SUBTITLE_EXTENSION_SET: ReadonlySet<string> = new Set(SUBTITLE_EXTENSIONS);
/** macOS stores a file's metadata beside it under this prefix. */
const APPLE_DOUBLE_PREFIX = '._';

/** Returns the lower-case text after the last dot, or '' when `fileName` has no dot. */
export function getExtension(fileName: string): string {
    const dotIndex = fileName.lastIndexOf('.');
    return dotIndex === -1 ? '' : fileName.slice(dotIndex + 1).toLowerCase();
}

export function getBaseName(fileName: string): string {
    const dotIndex = fileName.lastIndexOf('.');
    return dotIndex > 0 ? fileName.slice(0, dotIndex) : fileName;
}

/** Returns null when `fileName` is not a video in one of the listed formats. */
export function getVideoExtension(fileName: string): VideoExtension | null {
    const extension = getExtension(fileName);
    const isVideo = VIDEO_EXTENSION_SET.has(extension) && !fileName.startsWith(APPLE_DOUBLE_PREFIX);
    return isVideo ? (extension as VideoExtension) : null;
}

export function isSubtitleFileName(fileName: string): boolean {
    return (
        SUBTITLE_EXTENSION_SET.has(getExtension(fileName)) &&
        !fileName.startsWith(APPLE_DOUBLE_PREFIX)
    );
}
