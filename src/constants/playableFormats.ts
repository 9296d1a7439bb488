import type { VideoExtension } from '@/types/video';

/** Containers that the system player cannot open. docs/formats.md has the same table. */
const UNSUPPORTED_EXTENSIONS: Record<'ios' | 'android', readonly VideoExtension[]> = {
    ios: ['mkv', 'webm', 'avi', 'flv', 'wmv', 'ts'],
    android: ['wmv'],
};

/** Whether `os` opens the container. A codec inside it can still be unsupported. */
export function isFormatPlayable(os: 'ios' | 'android', ext: VideoExtension): boolean {
    return !UNSUPPORTED_EXTENSIONS[os].includes(ext);
}
