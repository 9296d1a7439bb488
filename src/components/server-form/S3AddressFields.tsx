import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip } from '@/components/ui/Chip';
import { useTheme } from '@/hooks/useTheme';
import { identifyHost, S3_PRESET_IDS, S3_PRESETS } from '@/services/sources/s3/presets';
import {
    getDefaultHost,
    getEffectiveRegion,
    type S3FormValues,
} from '@/services/sources/s3/s3Form';
import type { S3Preset } from '@/types/serverConfig';
import { ServerField } from './ServerField';

/** A preset never overwrites typed text: its values show as the placeholders of empty fields. */
export function S3AddressFields({ initialPreset }: { initialPreset: S3Preset }): ReactElement {
    const { tw } = useTheme();
    const { t } = useTranslation();
    const { value: preset, onChange: setPreset } = useController<S3FormValues, 'preset'>({
        name: 'preset',
        rules: { deps: 'endpoint' },
    }).field;
    const [endpoint, region] = useWatch<S3FormValues, ['endpoint', 'region']>({
        name: ['endpoint', 'region'],
    });
    const { exampleHost } = S3_PRESETS[preset];
    // The saved preset comes first, so that it is visible without scrolling.
    const presets = [...new Set([initialPreset, ...S3_PRESET_IDS])];
    return (
        <>
            <View
                role="radiogroup"
                aria-label={t('serverForm.provider')}
                style={tw`-my-1.5 flex-row flex-wrap gap-x-2`}>
                {presets.map((id) => (
                    <Chip
                        key={id}
                        label={S3_PRESETS[id].name}
                        isSelected={id === preset}
                        onPress={() => setPreset(id)}
                    />
                ))}
            </View>
            <ServerField
                name="endpoint"
                nextName="region"
                inputMode="url"
                placeholder={getDefaultHost(preset, region.trim()) ?? exampleHost}
            />
            <ServerField
                name="region"
                nextName="bucket"
                placeholder={
                    getEffectiveRegion({ preset, endpoint: endpoint.trim(), region: '' }) ??
                    identifyHost(exampleHost)?.region
                }
            />
        </>
    );
}
