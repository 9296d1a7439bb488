import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { useStorageUsage } from '@/hooks/downloads/useStorageUsage';
import { useFormat } from '@/hooks/useFormat';
import { useTheme } from '@/hooks/useTheme';

/** Keeps a small amount visible as a dot. */
const MIN_VISIBLE_FRACTION = 0.025;

export function StorageCard(): ReactElement {
    const { tw } = useTheme();
    const { t } = useTranslation();
    const { formatSize } = useFormat();
    const { usedBytes, freeBytes } = useStorageUsage();
    const fraction =
        usedBytes > 0 && freeBytes !== null
            ? Math.max(usedBytes / (usedBytes + freeBytes), MIN_VISIBLE_FRACTION)
            : 0;
    return (
        <View accessible style={tw`mx-4 gap-3 rounded-xl bg-fill p-4`}>
            <View style={tw`flex-row flex-wrap items-baseline gap-x-2`}>
                <Text variant="title">{formatSize(usedBytes)}</Text>
                <Text variant="secondary" color="textSecondary" style={tw`grow`}>
                    {t('downloads.used')}
                </Text>
                {freeBytes !== null && (
                    <Text variant="secondary" color="textSecondary">
                        {t('downloads.free', { size: formatSize(freeBytes) })}
                    </Text>
                )}
            </View>
            <ProgressBar fraction={fraction} height={8} trackColor="background" />
        </View>
    );
}
