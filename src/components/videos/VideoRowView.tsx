import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { VideoThumbnail } from '@/components/thumbnails/VideoThumbnail';
import { Icon } from '@/components/ui/Icon';
import { Pressable, type PressableProps } from '@/components/ui/Pressable';
import { ProviderGlyph } from '@/components/ui/ProviderIcon';
import { Text } from '@/components/ui/Text';
import { useAccount, useVideoAvailability } from '@/hooks/useAccounts';
import { useFormat } from '@/hooks/useFormat';
import { useRecord } from '@/hooks/useRecords';
import { useServices } from '@/hooks/useServices';
import { useStoreSelection } from '@/hooks/useStoreSelection';
import { useTextLayout } from '@/hooks/useTextLayout';
import { useTheme } from '@/hooks/useTheme';
import { isDownloaded } from '@/stores/selectors';
import type { VideoFile } from '@/types/video';
import { getBaseName } from '@/utils/fileNames';
import { joinDetails } from '@/utils/text';
import { toVideo } from '@/utils/videos';

const DOWNLOAD_STORES = ['downloads'] as const;

export interface VideoRowViewProps extends Omit<PressableProps, 'children' | 'style'> {
    video: VideoFile;
    /** `library`: the title, the source and the size. `file`: the file's name, size and date. */
    variant?: 'library' | 'file';
    /** Replaces the size and the date. An empty string hides them. */
    detail?: string;
    isHighlighted?: boolean;
    /** A control at the end of the row. */
    trailing?: ReactNode;
}

/** The look of a video in every list. A video that cannot play now is dimmed and says why. */
export function VideoRowView({
    video: file,
    variant = 'library',
    detail,
    isHighlighted = false,
    trailing,
    ...props
}: VideoRowViewProps): ReactElement {
    const { tw } = useTheme();
    const { t } = useTranslation();
    const { formatSize, formatDate } = useFormat();
    const { thumbnailWidth, isTextLarge } = useTextLayout();
    const video = toVideo(file);
    const account = useAccount(video.accountId);
    const availability = useVideoAvailability(video);
    const hasDownload = useStoreSelection(DOWNLOAD_STORES, (stores) =>
        isDownloaded(stores, video.id),
    );

    const progress = useRecord(useServices().stores.playbackProgress, video.id);

    const isFile = variant === 'file';
    const isAvailable = availability === 'available';
    const title = isFile ? video.name : getBaseName(video.name);
    const reason =
        !isAvailable &&
        t(`videos.unavailable.${availability}.summary`, { source: account?.label ?? '' });
    // The screen's banner already says that the phone is offline.
    const showsReason = !isAvailable && availability !== 'offline';
    const fileDetails = joinDetails(
        video.sizeBytes !== null && formatSize(video.sizeBytes),
        isFile && video.modifiedAt !== null && formatDate(video.modifiedAt),
    );
    const details = joinDetails(!isFile && account?.label, detail ?? fileDetails);

    return (
        <View
            style={tw.style(
                'flex-row items-center pe-1',
                isHighlighted && 'bg-accent bg-opacity-10',
            )}>
            <Pressable
                aria-label={joinDetails(
                    title,
                    details,
                    hasDownload && t('videos.downloaded'),
                    progress?.isWatched && t('common.watched'),
                    reason,
                )}
                style={tw.style(
                    'flex-1 flex-row items-center gap-3 py-2 ps-4',
                    !trailing && 'pe-3',
                )}
                {...props}>
                <VideoThumbnail
                    video={video}
                    width={thumbnailWidth}
                    style={!isAvailable && tw`opacity-40`}
                />
                <View style={tw`flex-1 gap-1`}>
                    <Text
                        variant="rowTitle"
                        color={isAvailable ? 'textPrimary' : 'textSecondary'}
                        numberOfLines={isTextLarge ? 3 : 2}>
                        {title}
                    </Text>
                    <View style={tw`flex-row items-center gap-1.5`}>
                        {!isFile && account && <ProviderGlyph provider={account.provider} />}
                        <Text
                            variant="metadata"
                            color="textSecondary"
                            numberOfLines={isTextLarge || showsReason ? 2 : 1}
                            style={tw`shrink`}>
                            {showsReason ? reason : details}
                        </Text>
                        {hasDownload && <Icon name="arrow-down-circle" size={14} color="success" />}
                    </View>
                </View>
            </Pressable>
            {trailing}
        </View>
    );
}
