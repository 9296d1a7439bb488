import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useTextLayout } from '@/hooks/useTextLayout';
import { useTheme } from '@/hooks/useTheme';

const TITLE_WIDTHS = ['80%', '55%', '70%', '90%', '60%', '75%'] as const;

/** Stands in for video rows while they load. */
export function SkeletonRows({
    rowCount = TITLE_WIDTHS.length,
}: {
    rowCount?: number;
}): ReactElement {
    const { tw } = useTheme();
    const { t } = useTranslation();
    const { thumbnailWidth } = useTextLayout();
    return (
        <View
            accessible
            role="progressbar"
            aria-label={t('common.loading')}
            style={tw`shrink overflow-hidden`}>
            {TITLE_WIDTHS.slice(0, rowCount).map((width) => (
                <View key={width} style={tw`flex-row items-center gap-3 px-4 py-2`}>
                    <View
                        style={[tw`aspect-video rounded-lg bg-fill`, { width: thumbnailWidth }]}
                    />
                    <View style={tw`flex-1 gap-2.5`}>
                        <View style={[tw`h-3.5 rounded-full bg-fill`, { width }]} />
                        <View style={tw`h-2.5 w-2/5 rounded-full bg-fill`} />
                    </View>
                </View>
            ))}
        </View>
    );
}
