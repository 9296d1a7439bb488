import { compact } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { BottomBar } from '@/components/ui/BottomBar';
import { Button } from '@/components/ui/Button';
import { Icon, type IconProps } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { useServices } from '@/hooks/useServices';
import { useTheme } from '@/hooks/useTheme';

interface ScanCardFrameProps {
    title: string;
    /** One line each. Falsy items are skipped. */
    details?: (string | false)[];
    /** Without an icon the scan is running, and the card shows a spinner and Cancel. */
    icon?: IconProps;
    action?: { label: string; onPress: () => void } | false;
}

export function ScanCardFrame({
    title,
    details = [],
    icon,
    action,
}: ScanCardFrameProps): ReactElement {
    const { tw, colors } = useTheme();
    const { t } = useTranslation();
    const { scans } = useServices();
    return (
        <BottomBar style={tw`px-3 py-2`}>
            <View style={tw`rounded-2xl bg-fill`}>
                <View style={tw`flex-row items-center gap-3 pe-1 ps-4`}>
                    {icon ? (
                        <Icon {...icon} />
                    ) : (
                        <ActivityIndicator aria-hidden color={colors.accentText} />
                    )}
                    <View style={tw`flex-1 py-3`}>
                        <Text
                            aria-live="polite"
                            variant="secondary"
                            weight="semibold"
                            numberOfLines={3}>
                            {title}
                        </Text>
                        {compact(details).map((detail) => (
                            <Text
                                key={detail}
                                variant="secondary"
                                color="textSecondary"
                                isTabular={!icon}>
                                {detail}
                            </Text>
                        ))}
                    </View>
                    {icon ? (
                        <IconButton
                            icon="close"
                            color="textSecondary"
                            label={t('common.close')}
                            onPress={() => scans.dismissResult()}
                        />
                    ) : (
                        <Button
                            variant="plain"
                            size="small"
                            label={t('common.cancel')}
                            onPress={() => scans.cancelScan()}
                        />
                    )}
                </View>
                {action && (
                    <Button {...action} variant="inverse" size="small" style={tw`mx-3 mb-3`} />
                )}
            </View>
        </BottomBar>
    );
}
