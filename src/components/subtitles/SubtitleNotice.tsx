import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/Banner';
import type { Subtitles } from '@/hooks/subtitles/useSubtitles';
import { useAccount } from '@/hooks/useAccounts';
import { useTheme } from '@/hooks/useTheme';
import { describeSourceError } from '@/services/sources/SourceError';

interface SubtitleNoticeProps {
    subtitles: Subtitles;
    accountId: string;
    hasEmbeddedTracks: boolean;
}

/** Says why no subtitles show, when something stands in the way. */
export function SubtitleNotice({
    subtitles,
    accountId,
    hasEmbeddedTracks,
}: SubtitleNoticeProps): ReactElement | null {
    const { tw } = useTheme();
    const { t } = useTranslation();
    const source = useAccount(accountId)?.label;
    const { sidecars, content } = subtitles;
    const style = tw`mx-5 mt-2`;

    const failedQuery = [sidecars, content].find((query) => query.isError);
    if (failedQuery) {
        return (
            <Banner
                tone="danger"
                style={style}
                message={t(describeSourceError(failedQuery.error).messageKey, { source })}
                action={{ label: t('common.retry'), onPress: () => void failedQuery.refetch() }}
            />
        );
    }
    if (sidecars.isPending)
        return (
            <Banner tone="neutral" icon="search" style={style} message={t('subtitles.searching')} />
        );
    if (sidecars.data?.length === 0 && !hasEmbeddedTracks) {
        return (
            <Banner
                tone="neutral"
                icon="information-circle"
                style={style}
                message={t('subtitles.none')}
            />
        );
    }
    if (content.data?.cues === null)
        return <Banner tone="warning" style={style} message={t('subtitles.needsEncoding')} />;
    if (content.data?.cues.length === 0)
        return <Banner tone="warning" style={style} message={t('subtitles.unreadable')} />;
    return null;
}
