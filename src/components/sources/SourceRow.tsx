import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Pressable } from '@/components/ui/Pressable';
import { ProviderTile } from '@/components/ui/ProviderIcon';
import { RowMenuButton } from '@/components/ui/RowMenuButton';
import { StatusBadge } from '@/components/ui/StatusBadge';
import { SwipeRow, type SwipeAction } from '@/components/ui/SwipeRow';
import { Text } from '@/components/ui/Text';
import type { Tone } from '@/components/ui/tones';
import { useTextLayout } from '@/hooks/useTextLayout';
import { useTheme } from '@/hooks/useTheme';
import { S3_PRESETS } from '@/services/sources/s3/presets';
import type { SourceAccount } from '@/types/source';
import { joinDetails } from '@/utils/text';

const STATUS_TONES = {
    ok: 'success',
    reauth: 'danger',
    noAccess: 'danger',
    unreachable: 'warning',
    disconnected: 'neutral',
    onAnotherDevice: 'neutral',
} satisfies Record<string, Tone>;

function getDisplayStatus({ provider, status }: SourceAccount): keyof typeof STATUS_TONES {
    if (provider === 'local' && status === 'disconnected') return 'onAnotherDevice';
    return provider === 'local' && status === 'reauth' ? 'noAccess' : status;
}

function getDetail({ provider, config }: SourceAccount, t: TFunction): string {
    if (provider === 'local') return t(`sources.detail.${config ? 'thisDevice' : 'mediaLibrary'}`);
    if (!config) return t('sources.detail.fromBackup');
    if (config.provider === 's3') return S3_PRESETS[config.preset].name;
    return ('userName' in config && config.userName) || t(`common.providers.${provider}`);
}

interface SourceRowProps {
    account: SourceAccount;
    swipeActions: SwipeAction[];
    onPress: () => void;
    onOpenMenu: () => void;
}

export function SourceRow({
    account,
    swipeActions,
    onPress,
    onOpenMenu,
}: SourceRowProps): ReactElement {
    const { tw } = useTheme();
    const { t } = useTranslation();
    const { isNarrow } = useTextLayout();
    const status = getDisplayStatus(account);
    const statusLabel = t(`sources.status.${status}`);
    const detail = getDetail(account, t);
    return (
        <SwipeRow actions={swipeActions}>
            <View style={tw`flex-row items-center bg-background pe-1`}>
                <Pressable
                    aria-label={joinDetails(account.label, detail, statusLabel)}
                    accessibilityActions={swipeActions.map(({ label }) => ({ name: label, label }))}
                    onAccessibilityAction={({ nativeEvent }) =>
                        swipeActions
                            .find(({ label }) => label === nativeEvent.actionName)
                            ?.onPress()
                    }
                    onPress={onPress}
                    onLongPress={onOpenMenu}
                    style={tw`flex-1 flex-row items-center gap-3 py-2.5 ps-4`}>
                    <ProviderTile provider={account.provider} />
                    <View style={tw`flex-1 flex-row flex-wrap items-center gap-x-2 gap-y-1`}>
                        <View style={isNarrow ? tw`w-full` : tw`grow basis-32`}>
                            <Text weight="semibold" numberOfLines={2}>
                                {account.label}
                            </Text>
                            <Text variant="secondary" color="textSecondary" numberOfLines={1}>
                                {detail}
                            </Text>
                        </View>
                        <StatusBadge label={statusLabel} tone={STATUS_TONES[status]} />
                    </View>
                </Pressable>
                <RowMenuButton
                    label={t('sources.menu.open', { source: account.label })}
                    onPress={onOpenMenu}
                />
            </View>
        </SwipeRow>
    );
}
