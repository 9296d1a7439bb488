import Ionicons from '@expo/vector-icons/Ionicons';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ReactElement } from 'react';
import type { ColorToken } from '@/constants/theme';
import { useIsRtl } from '@/hooks/useLanguage';
import { useTheme } from '@/hooks/useTheme';

/** Glyphs that Ionicons lacks. */
const MATERIAL_ICON_NAMES = [
    'bucket',
    'cast-variant',
    'drag-horizontal-variant',
    'fast-forward-10',
    'fullscreen',
    'fullscreen-exit',
    'google-drive',
    'microsoft-onedrive',
    'picture-in-picture-bottom-right-outline',
    'playlist-play',
    'playlist-plus',
    'repeat-once',
    'repeat',
    'rewind-10',
    'subtitles-outline',
    'subtitles',
    'translate',
] as const;

type MaterialIconName = (typeof MATERIAL_ICON_NAMES)[number];
export type IconName = keyof typeof Ionicons.glyphMap | MaterialIconName;

const DIRECTIONAL_ICON_PATTERN = /^((chevron|arrow)-(back|forward)|log-(in|out)|list|playlist-)/;

export interface IconProps {
    name: IconName;
    size?: number;
    color?: ColorToken;
}

function isMaterialIcon(name: IconName): name is MaterialIconName {
    return (MATERIAL_ICON_NAMES as readonly string[]).includes(name);
}

/** Decorative: the control around it carries the label. Directional glyphs mirror in Arabic. */
export function Icon({ name, size = 24, color = 'textPrimary' }: IconProps): ReactElement {
    const { colors } = useTheme();
    const isMirrored = useIsRtl() && DIRECTIONAL_ICON_PATTERN.test(name);
    const props = {
        size,
        color: colors[color],
        style: isMirrored && { transform: [{ scaleX: -1 }] },
        'aria-hidden': true,
    };
    return isMaterialIcon(name) ? (
        <MaterialCommunityIcons name={name} {...props} />
    ) : (
        <Ionicons name={name} {...props} />
    );
}
