import type { ColorToken } from '@/constants/theme';

export const TONE_COLORS = {
    neutral: { tint: 'fill', content: 'textSecondary' },
    accent: { tint: 'accentTint', content: 'accentText' },
    success: { tint: 'successTint', content: 'success' },
    warning: { tint: 'warningTint', content: 'warning' },
    danger: { tint: 'dangerTint', content: 'danger' },
} satisfies Record<string, Record<string, ColorToken>>;

export type Tone = keyof typeof TONE_COLORS;
