import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { usePlaybackState, useQueueSummary } from '@/hooks/player/usePlayback';
import { useTheme } from '@/hooks/useTheme';
import type { Video } from '@/types/video';
import { getBaseName } from '@/utils/fileNames';
import type { PlayerActions } from './playerActions';

interface HeaderProps {
    actions: PlayerActions;
}

function HeaderBar({ actions, children }: HeaderProps & { children: ReactNode }): ReactElement {
    const { tw } = useTheme();
    const { t } = useTranslation();
    return (
        <View style={tw`min-h-14 flex-row items-center gap-1 px-2`}>
            <IconButton
                icon="chevron-down"
                iconSize={26}
                label={t('player.minimize')}
                onPress={actions.minimizePlayer}
            />
            {children}
            <IconButton
                icon="ellipsis-horizontal"
                label={t('common.more')}
                onPress={() => actions.openSheet('menu')}
            />
        </View>
    );
}

export function PortraitHeader({ actions }: HeaderProps): ReactElement {
    const { tw } = useTheme();
    const { t } = useTranslation();
    const title = usePlaybackState((state) => state.title);
    return (
        <HeaderBar actions={actions}>
            <View style={tw`flex-1`}>
                {title !== null && (
                    <Text variant="metadata" color="textSecondary" numberOfLines={1} isCentered>
                        {t('player.playingFrom')}
                    </Text>
                )}
                <Text variant="secondary" weight="semibold" numberOfLines={1} isCentered>
                    {title ?? t('player.nowPlaying')}
                </Text>
            </View>
        </HeaderBar>
    );
}

export function FullscreenHeader({
    video,
    actions,
    children,
}: HeaderProps & { video: Video; children?: ReactNode }): ReactElement {
    const { tw } = useTheme();
    const queueSummary = useQueueSummary();
    return (
        <HeaderBar actions={actions}>
            <View style={tw`flex-1 px-1`}>
                <Text role="heading" variant="section" numberOfLines={1}>
                    {getBaseName(video.name)}
                </Text>
                <Text variant="metadata" numberOfLines={1} style={tw`opacity-80`}>
                    {queueSummary}
                </Text>
            </View>
            {children}
        </HeaderBar>
    );
}
