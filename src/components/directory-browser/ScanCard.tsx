import { sumBy } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDirectoryName } from '@/hooks/browser/useDirectoryName';
import { useScan } from '@/hooks/browser/useScan';
import { useStartDownloads } from '@/hooks/downloads/useStartDownloads';
import { useSourceErrorMessage } from '@/hooks/sources/useSourceErrorMessage';
import { useFeedback } from '@/hooks/useFeedback';
import { useFormat } from '@/hooks/useFormat';
import { useServices } from '@/hooks/useServices';
import type { Scan } from '@/stores/scanStore';
import { joinDetails } from '@/utils/text';
import { ScanCardFrame } from './ScanCardFrame';

const MAX_LISTED_NAME_COUNT = 8;
const SUCCESS_ICON = { name: 'checkmark-circle', color: 'success' } as const;

interface ScanResultProps {
    scan: Scan;
    /** The directory's name. */
    name: string;
    /** The account's label. */
    source: string;
}

/** The progress or the outcome of "Add folder to library" and "Download folder". */
export function ScanCard(): ReactElement | null {
    const { t } = useTranslation();
    const getDirectoryName = useDirectoryName();
    const getErrorMessage = useSourceErrorMessage();
    const scan = useScan();
    if (!scan) return null;

    const { location, phase, videoCount, directoryCount, addedCount } = scan;
    const name = getDirectoryName(location);
    const source = getDirectoryName({ ...location, breadcrumbs: [] });
    const addedDetail = addedCount > 0 && t('scan.addedSoFar', { count: addedCount });
    switch (phase) {
        case 'listing':
        case 'verifying': {
            const counts = joinDetails(
                t('common.videoCount', { count: videoCount }),
                directoryCount > 0 ? t('scan.directoryCount', { count: directoryCount }) : null,
            );
            return <ScanCardFrame title={t(`scan.${phase}`, { name })} details={[counts]} />;
        }
        case 'cancelled':
            return (
                <ScanCardFrame
                    icon={{ name: 'stop-circle', color: 'textSecondary' }}
                    title={t('scan.cancelled')}
                    details={[addedDetail]}
                />
            );
        case 'failed':
            return (
                <ScanCardFrame
                    icon={{ name: 'alert-circle', color: 'danger' }}
                    title={t('scan.failed', { name })}
                    details={[getErrorMessage(scan.error, source), addedDetail]}
                />
            );
        case 'completed': {
            const Result = scan.purpose === 'library' ? LibraryResult : DownloadResult;
            return <Result scan={scan} name={name} source={source} />;
        }
    }
}

function LibraryResult({ scan, name, source }: ScanResultProps): ReactElement {
    const { t } = useTranslation();
    const { scans } = useServices();
    const { askConfirmation } = useFeedback();
    const { videoCount, addedCount, skippedDirectoryCount, missingVideos } = scan;
    const missingCount = missingVideos.length;

    async function reviewMissingVideos(): Promise<void> {
        const lines = missingVideos.slice(0, MAX_LISTED_NAME_COUNT).map((video) => video.name);
        const unlistedCount = missingCount - lines.length;
        if (unlistedCount > 0) lines.push(t('scan.missing.more', { count: unlistedCount }));
        const isConfirmed = await askConfirmation({
            title: t('scan.missing.title', { count: missingCount }),
            message: [...lines, '', t('scan.missing.kept')].join('\n'),
            confirmLabel: t('common.remove'),
            isDestructive: true,
        });
        if (isConfirmed) scans.removeMissingVideos();
    }

    return (
        <ScanCardFrame
            icon={SUCCESS_ICON}
            title={
                addedCount > 0
                    ? t('videos.toasts.addedToLibrary', { count: addedCount })
                    : t(videoCount > 0 ? 'scan.nothingNew' : 'scan.noVideos', { name })
            }
            details={[
                skippedDirectoryCount > 0 && t('scan.skipped', { count: skippedDirectoryCount }),
                missingCount > 0 && t('scan.missing.summary', { count: missingCount, source }),
            ]}
            action={
                missingCount > 0 && {
                    label: t('scan.missing.review'),
                    onPress: () => void reviewMissingVideos(),
                }
            }
        />
    );
}

function DownloadResult({ scan, name }: ScanResultProps): ReactElement {
    const { t } = useTranslation();
    const { formatSize } = useFormat();
    const { scans } = useServices();
    const startDownloads = useStartDownloads();
    const { files, videoCount, skippedDirectoryCount } = scan;
    const sizeBytes = sumBy(files, (file) => file.sizeBytes ?? 0);
    const hasFiles = files.length > 0;

    function downloadFiles(): void {
        scans.dismissResult();
        startDownloads(files);
    }

    return (
        <ScanCardFrame
            icon={hasFiles ? { name: 'arrow-down-circle', color: 'accentText' } : SUCCESS_ICON}
            title={
                hasFiles
                    ? t('scan.download.title', { count: files.length, name })
                    : t(videoCount > 0 ? 'scan.download.nothingNew' : 'scan.noVideos', { name })
            }
            details={[
                sizeBytes > 0 && t('scan.download.size', { size: formatSize(sizeBytes) }),
                skippedDirectoryCount > 0 && t('scan.skipped', { count: skippedDirectoryCount }),
            ]}
            action={hasFiles && { label: t('videos.actions.download'), onPress: downloadFiles }}
        />
    );
}
