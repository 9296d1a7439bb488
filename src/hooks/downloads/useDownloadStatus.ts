import { useTranslation } from 'react-i18next';
import { useAccount } from '@/hooks/useAccounts';
import { useFormat } from '@/hooks/useFormat';
import { useRecord } from '@/hooks/useRecords';
import { useServices } from '@/hooks/useServices';
import type { Download, WaitReason } from '@/types/download';
import { joinDetails } from '@/utils/text';

export type DownloadAction = 'pause' | 'resume' | 'resumeOnCellular' | 'retry' | 'connect';

/** What the user can do about a wait. Any other wait ends by itself, and can be paused. */
const ACTIONS_BY_WAIT_REASON: Partial<Record<WaitReason, DownloadAction>> = {
    needsWifi: 'resumeOnCellular',
    needsConnection: 'connect',
    needsReauth: 'connect',
    untrustedNetwork: 'resume',
    unreachable: 'retry',
};

export interface DownloadStatus {
    text: string;
    action: DownloadAction;
    /** From 0 to 1. */
    fraction: number;
    sourceLabel: string;
}

/** Describes an unfinished download. Its progress ticks re-render only the caller. */
export function useDownloadStatus(download: Download): DownloadStatus {
    const { activity } = useServices().downloads;
    const { t } = useTranslation();
    const { formatSize, formatDuration } = useFormat();
    const { id, video, state, bytesTotal } = download;
    const progress = useRecord(activity.progress, id);
    const waitReason = useRecord(activity.accountWaits, video.accountId)?.reason;
    const source = useAccount(video.accountId)?.label ?? t('downloads.removedSource');

    const bytesDone = progress?.bytesDone ?? download.bytesDone;
    const done = formatSize(bytesDone);
    const total = bytesTotal === null ? undefined : formatSize(bytesTotal);
    const progressText = total ? t('downloads.status.progress', { done, total }) : done;
    const sizeText = bytesDone > 0 ? progressText : total;
    const pausedText = t('downloads.status.paused');

    function describeTransfer(): string {
        if (progress?.failure) {
            const cause = t(`downloads.failures.${progress.failure}`, { source });
            return joinDetails(cause, t('downloads.status.retrying'));
        }
        if (!progress?.bytesPerSecond || bytesTotal === null) return progressText;
        const remainingMs = (Math.max(bytesTotal - bytesDone, 0) / progress.bytesPerSecond) * 1000;
        const duration = formatDuration(remainingMs);
        return joinDetails(progressText, t('common.timeLeft', { duration }));
    }

    function describeState(): Pick<DownloadStatus, 'text' | 'action'> {
        if (state === 'running') return { text: describeTransfer(), action: 'pause' };
        if (state === 'paused')
            return { text: joinDetails(pausedText, sizeText), action: 'resume' };
        if (state === 'failed') {
            const failure = download.failure ?? 'sourceFailed';
            return { text: t(`downloads.failures.${failure}`, { source }), action: 'retry' };
        }
        if (!waitReason) {
            return { text: joinDetails(t('downloads.status.queued'), sizeText), action: 'pause' };
        }
        const action = ACTIONS_BY_WAIT_REASON[waitReason] ?? 'pause';
        const isResumable = action === 'resume' || action === 'resumeOnCellular';
        const cause = t(`downloads.waiting.${waitReason}`, { source });
        return { text: joinDetails(isResumable && pausedText, cause), action };
    }

    const fraction = bytesTotal ? bytesDone / bytesTotal : 0;
    return { ...describeState(), fraction, sourceLabel: source };
}
