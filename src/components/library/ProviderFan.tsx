import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ProviderTile } from '@/components/ui/ProviderIcon';
import { useIsRtl } from '@/hooks/useLanguage';
import { useTheme } from '@/hooks/useTheme';

const TILES = [
    { provider: 'dropbox', size: 48, angleDegrees: -12 },
    { provider: 'gdrive', size: 56, angleDegrees: -5 },
    { provider: 'webdav', size: 64, angleDegrees: 0 },
    { provider: 'onedrive', size: 56, angleDegrees: 5 },
    { provider: 's3', size: 48, angleDegrees: 12 },
] as const;

/** The artwork of the empty library. */
export function ProviderFan(): ReactElement {
    const { tw } = useTheme();
    const angleSign = useIsRtl() ? -1 : 1;
    return (
        <View aria-hidden style={tw`flex-row items-center pb-1`}>
            {TILES.map(({ provider, size, angleDegrees }) => (
                <View
                    key={provider}
                    style={[
                        tw`-mx-1.5 bg-background p-[3px]`,
                        {
                            zIndex: size,
                            borderRadius: size / 3,
                            transform: [{ rotate: `${angleSign * angleDegrees}deg` }],
                        },
                    ]}>
                    <ProviderTile provider={provider} size={size} />
                </View>
            ))}
        </View>
    );
}
