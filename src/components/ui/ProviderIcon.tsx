import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { PROVIDER_COLORS, type ColorToken } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import type { ProviderId } from '@/types/source';
import { Icon, type IconName } from './Icon';

const PROVIDER_ICONS: Record<Exclude<ProviderId, 'yandex'>, IconName> = {
    gdrive: 'google-drive',
    onedrive: 'microsoft-onedrive',
    dropbox: 'logo-dropbox',
    webdav: 'server',
    s3: 'bucket',
    local: 'phone-portrait',
};

interface ProviderGlyphProps {
    provider: ProviderId;
    size?: number;
    color?: ColorToken;
}

/** The small monochrome mark in metadata lines and chips. */
export function ProviderGlyph({
    provider,
    size = 13,
    color = 'textSecondary',
}: ProviderGlyphProps): ReactElement {
    const { colors } = useTheme();
    if (provider !== 'yandex')
        return <Icon name={PROVIDER_ICONS[provider]} size={size} color={color} />;
    return (
        <Svg aria-hidden width={size} height={size} viewBox="0 0 24 24">
            <Path d="M6 3l6 11 6-11M12 14v8" stroke={colors[color]} strokeWidth={3} fill="none" />
        </Svg>
    );
}

export function ProviderTile({
    provider,
    size = 48,
}: {
    provider: ProviderId;
    size?: number;
}): ReactElement {
    const { tw } = useTheme();
    return (
        <View
            style={[
                tw`items-center justify-center`,
                {
                    width: size,
                    height: size,
                    borderRadius: size * 0.28,
                    backgroundColor: PROVIDER_COLORS[provider],
                },
            ]}>
            <ProviderGlyph provider={provider} size={size * 0.52} color="onAccent" />
        </View>
    );
}
