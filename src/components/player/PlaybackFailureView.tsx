import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { IconCircle } from '@/components/ui/IconCircle';
import { Text } from '@/components/ui/Text';
import { useFullscreenInsets } from '@/hooks/player/useFullscreenInsets';
import { usePlaybackPosition, usePresentation } from '@/hooks/player/usePlayback';
import { useReconnectAccount } from '@/hooks/sources/useReconnectAccount';
import { useAccount } from '@/hooks/useAccounts';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useServices } from '@/hooks/useServices';
import { useTheme } from '@/hooks/useTheme';
import { describeSourceError } from '@/services/sources/SourceError';
import type { PlaybackFailure } from '@/types/playback';
import type { Video } from '@/types/video';
import { getBaseName } from '@/utils/fileNames';
import { formatTimecode } from '@/utils/formatTimecode';
import type { PlayerActions } from './playerActions';
import { FullscreenHeader } from './PlayerHeader';

interface PlaybackFailureViewProps {
    video: Video;
    failure: PlaybackFailure;
    actions: PlayerActions;
}

export function PlaybackFailureView({
    video,
    failure,
    actions,
}: PlaybackFailureViewProps): ReactElement {
    const { tw } = useTheme();
    const { t } = useTranslation();
    const { playback } = useServices();
    const account = useAccount(video.accountId);
    const reconnectAccount = useReconnectAccount();
    const isFullscreen = usePresentation('isFullscreen');
    const insets = useFullscreenInsets();
    const positionMs = usePlaybackPosition((position) => position.positionMs);

    const values = { source: account?.label ?? '', format: video.ext.toUpperCase() };
    const isSourceFailure = failure.kind === 'source';
    const cause = isSourceFailure
        ? t(describeSourceError(failure.error).messageKey, values)
        : t(`player.failure.${failure.kind}`, values);
    const isFormatFailure = failure.kind === 'unsupportedFormat' || failure.kind === 'undecodable';
    const needsSignIn = account?.status === 'reauth' || account?.status === 'disconnected';
    useAnnouncement(cause);

    return (
        <View style={[tw`flex-1`, isFullscreen && insets]}>
            {isFullscreen && <FullscreenHeader video={video} actions={actions} />}
            <ScrollView
                contentContainerStyle={tw`grow items-center justify-center gap-4 px-6 pb-6`}>
                {!isFullscreen && <IconCircle icon="alert-circle-outline" />}
                <View accessible role="alert" style={tw`max-w-130 gap-1`}>
                    <Text variant="title" isCentered>
                        {t('player.failure.title')}
                    </Text>
                    {!isFullscreen && (
                        <Text weight="medium" numberOfLines={2} isCentered>
                            {getBaseName(video.name)}
                        </Text>
                    )}
                    <Text color="textSecondary" isCentered>
                        {cause}
                    </Text>
                    {positionMs >= 1000 && !isFormatFailure && (
                        <Text color="textSecondary" isCentered>
                            {t('player.failure.resumePosition', {
                                position: formatTimecode(positionMs),
                            })}
                        </Text>
                    )}
                </View>
                <View style={tw`flex-row flex-wrap justify-center gap-3`}>
                    <Button
                        variant="inverse"
                        label={t('common.retry')}
                        onPress={() => playback.transport.play()}
                        style={tw`min-w-30`}
                    />
                    <Button
                        variant="fill"
                        label={t('player.failure.skip')}
                        onPress={() => playback.skipFailedVideo()}
                        style={tw`min-w-30`}
                    />
                    {isSourceFailure && needsSignIn && (
                        <Button
                            variant="plain"
                            label={t('common.reconnect')}
                            onPress={() => reconnectAccount(video.accountId)}
                        />
                    )}
                </View>
            </ScrollView>
        </View>
    );
}
