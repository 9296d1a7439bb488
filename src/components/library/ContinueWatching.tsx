import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, I18nManager, useWindowDimensions, View } from 'react-native';
import { VideoThumbnail } from '@/components/thumbnails/VideoThumbnail';
import { Pressable } from '@/components/ui/Pressable';
import { ProviderGlyph } from '@/components/ui/ProviderIcon';
import { RowMenuButton } from '@/components/ui/RowMenuButton';
import { Text } from '@/components/ui/Text';
import { useContinueWatching } from '@/hooks/library/useContinueWatching';
import { useAccount, useVideoAvailability } from '@/hooks/useAccounts';
import { useFormat } from '@/hooks/useFormat';
import { useIsRtl } from '@/hooks/useLanguage';
import { useRecord } from '@/hooks/useRecords';
import { useServices } from '@/hooks/useServices';
import { useTheme } from '@/hooks/useTheme';
import { useOpenVideos } from '@/hooks/videos/useOpenVideos';
import { useVideoList } from '@/hooks/videos/useVideoList';
import type { Video } from '@/types/video';
import { getBaseName } from '@/utils/fileNames';
import { formatTimecode } from '@/utils/formatTimecode';
import { joinDetails } from '@/utils/text';
import { SectionTitle } from './SectionTitle';

const CARD_WIDTH_FRACTION = 0.6;
const MAX_CARD_WIDTH = 240;

export function ContinueWatching(): ReactElement | null {
    const { tw } = useTheme();
    const { t } = useTranslation();
    const videos = useContinueWatching();
    // FlatList takes its direction from I18nManager, which follows the language after a launch.
    const canVirtualize = useIsRtl() === Boolean(I18nManager.isRTL);
    if (videos.length === 0) return null;
    return (
        <>
            <SectionTitle title={t('library.continueWatching.title')} />
            <FlatList
                horizontal
                data={videos}
                keyExtractor={({ id }) => id}
                renderItem={({ item }) => <ContinueWatchingCard video={item} />}
                initialNumToRender={canVirtualize ? 2 : videos.length}
                windowSize={3}
                showsHorizontalScrollIndicator={false}
                contentContainerStyle={tw`gap-3 px-4 pb-2 pt-1`}
            />
        </>
    );
}

function ContinueWatchingCard({ video }: { video: Video }): ReactElement {
    const { tw } = useTheme();
    const { t } = useTranslation();
    const { formatDuration } = useFormat();
    const { openMenu } = useVideoList();
    const openVideos = useOpenVideos();
    const account = useAccount(video.accountId);
    const isAvailable = useVideoAvailability(video) === 'available';
    const progress = useRecord(useServices().stores.playbackProgress, video.id);
    const windowWidth = useWindowDimensions().width;

    const width = Math.min(MAX_CARD_WIDTH, Math.round(windowWidth * CARD_WIDTH_FRACTION));
    const title = getBaseName(video.name);
    const positionMs = progress?.positionMs ?? 0;
    const durationMs = progress?.durationMs ?? video.durationMs;
    const status =
        durationMs === null
            ? t('library.continueWatching.stoppedAt', { position: formatTimecode(positionMs) })
            : t('common.timeLeft', {
                  duration: formatDuration(Math.max(0, durationMs - positionMs)),
              });

    return (
        <View style={{ width }}>
            <Pressable
                aria-label={joinDetails(title, status)}
                onPress={() =>
                    openVideos([video], {
                        title: t('library.continueWatching.title'),
                        startIndex: 0,
                    })
                }
                onLongPress={() => openMenu([video])}>
                <VideoThumbnail
                    video={video}
                    width={width}
                    showsDuration={false}
                    style={tw.style('rounded-xl', !isAvailable && 'opacity-40')}
                />
                <View style={tw`gap-0.5 pe-8 pt-2`}>
                    <Text
                        variant="rowTitle"
                        weight="semibold"
                        color={isAvailable ? 'textPrimary' : 'textSecondary'}
                        numberOfLines={1}>
                        {title}
                    </Text>
                    <View style={tw`flex-row items-center gap-1.5`}>
                        {account && <ProviderGlyph provider={account.provider} />}
                        <Text variant="metadata" color="textSecondary" style={tw`shrink`}>
                            {status}
                        </Text>
                    </View>
                </View>
            </Pressable>
            <RowMenuButton
                label={t('videos.moreActions', { title })}
                onPress={() => openMenu([video])}
                style={tw`absolute bottom-0 end-0 items-end`}
            />
        </View>
    );
}
