export type ColorScheme = 'light' | 'dark';

const SHARED_COLORS = {
    accent: '#D02647',
    onAccent: '#FFFFFF',
    /** Progress drawn over a video frame. */
    progress: '#F02C56',
    /** The letterbox, and the base of scrims. */
    video: '#000000',
    onVideo: '#FFFFFF',
    transparent: '#00000000',
    scrim: '#00000080',
    videoScrim: '#000000B3',
    videoTrack: '#FFFFFF4D',
    playerGlow: '#1F1128',
    onboardingGlow: '#15151A',
};

const LIGHT_COLORS = {
    ...SHARED_COLORS,
    background: '#FFFFFF',
    groupedBackground: '#F3F4F6',
    surface: '#FFFFFF',
    fill: '#F3F4F6',
    border: '#E5E7EB',
    track: '#D1D5DB',
    textPrimary: '#111827',
    textSecondary: '#5B6472',
    inverse: '#111827',
    onInverse: '#FFFFFF',
    accentText: '#D02647',
    accentTint: '#FEF3F5',
    success: '#166534',
    successTint: '#E0ECE4',
    warning: '#92400E',
    warningTint: '#F4EAE1',
    danger: '#B91C1C',
    dangerTint: '#F9E5E5',
};

export type ColorToken = keyof typeof LIGHT_COLORS;
export type ThemeColors = Record<ColorToken, string>;

const DARK_COLORS: ThemeColors = {
    ...SHARED_COLORS,
    background: '#000000',
    groupedBackground: '#000000',
    surface: '#111827',
    fill: '#1F2937',
    border: '#1F2937',
    track: '#4B5563',
    textPrimary: '#FFFFFF',
    textSecondary: '#9CA3AF',
    inverse: '#FFFFFF',
    onInverse: '#111827',
    accentText: '#FF5C7C',
    accentTint: '#2B0F17',
    success: '#4ADE80',
    successTint: '#0B2314',
    warning: '#FBBF24',
    warningTint: '#2A1F07',
    danger: '#F87171',
    dangerTint: '#2B1313',
};

export const THEME_COLORS: Record<ColorScheme, ThemeColors> = {
    light: LIGHT_COLORS,
    dark: DARK_COLORS,
};

export const PROVIDER_COLORS = {
    gdrive: '#188038',
    onedrive: '#0364B8',
    dropbox: '#0061FE',
    yandex: '#D9381E',
    webdav: '#7C3AED',
    s3: '#B45309',
    local: '#4B5563',
} as const;

/** A video's id selects its placeholder. */
export const PLACEHOLDER_GRADIENTS = [
    ['#4C3A8A', '#1E1B3F'],
    ['#1F5F7A', '#0F2A3D'],
    ['#8A3A54', '#35152B'],
    ['#2B6651', '#102B24'],
    ['#8A5226', '#38200F'],
    ['#44546F', '#1A2233'],
] as const;

/** The drawn landscapes of the onboarding artwork. Ridges run from far to near. */
export const LANDSCAPE_PALETTES = {
    dusk: {
        sky: ['#33125A', '#D9655B'],
        sun: '#FFD98E',
        ridges: ['#8E4560', '#6D3659', '#3F1F52'],
    },
    lake: {
        sky: ['#0F4F8F', '#7FC3E0'],
        sun: '#FFF3C4',
        ridges: ['#3C86A8', '#226380', '#0F3C52'],
    },
    forest: {
        sky: ['#17695F', '#B5D6A0'],
        sun: '#FFFBD6',
        ridges: ['#5A9670', '#377052', '#123F30'],
    },
} as const;

export const FLOATING_SHADOW = '0 4px 16px #00000026';

export const FONT_FAMILIES = {
    regular: 'Inter_400Regular',
    medium: 'Inter_500Medium',
    semibold: 'Inter_600SemiBold',
    bold: 'Inter_700Bold',
} as const;

export type FontWeight = keyof typeof FONT_FAMILIES;

/** `maxScale` limits the system text size for styles that are already large or have fixed room. */
export const TEXT_STYLES = {
    pageTitle: { fontSize: 34, lineHeight: 40, weight: 'bold', maxScale: 1.3 },
    title: { fontSize: 24, lineHeight: 30, weight: 'bold', maxScale: 1.5 },
    header: { fontSize: 20, lineHeight: 26, weight: 'bold', maxScale: 1.6 },
    section: { fontSize: 18, lineHeight: 24, weight: 'bold', maxScale: 2 },
    body: { fontSize: 16, lineHeight: 22, weight: 'regular', maxScale: 2 },
    rowTitle: { fontSize: 15, lineHeight: 20, weight: 'medium', maxScale: 2 },
    secondary: { fontSize: 14, lineHeight: 20, weight: 'regular', maxScale: 2 },
    metadata: { fontSize: 12, lineHeight: 16, weight: 'regular', maxScale: 2 },
    badge: { fontSize: 11, lineHeight: 15, weight: 'semibold', maxScale: 1.2 },
} as const;

export type TextVariant = keyof typeof TEXT_STYLES;

export const MIN_TOUCH_TARGET = 44;
export const MOTION_DURATION_MS = 200;
export const SHEET_ENTER_DURATION_MS = 260;
export const IMAGE_FADE_DURATION_MS = 150;
