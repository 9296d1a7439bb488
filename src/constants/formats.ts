export const VIDEO_EXTENSIONS = [
    'mp4',
    'mkv',
    'webm',
    'avi',
    'mov',
    'm4v',
    'flv',
    'wmv',
    'ts',
    '3gp',
] as const;

export const SUBTITLE_EXTENSIONS = ['srt', 'vtt'] as const;
