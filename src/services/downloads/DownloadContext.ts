import type { CoreServices } from '@/services/createCoreServices';
import type { SourceService } from '@/services/sources/SourceService';
import type { SubtitleService } from '@/services/subtitles/SubtitleService';
import type { DownloadActivity } from '@/stores/downloadActivityStore';
import type { SpaceBudget } from './SpaceBudget';

export interface DownloadDependencies extends Pick<
    CoreServices,
    'platform' | 'stores' | 'writeQueue'
> {
    sources: SourceService;
    subtitles: Pick<SubtitleService, 'saveSidecarsForDownload'>;
}

/** What the scheduler and its transfers share. */
export interface DownloadContext extends DownloadDependencies {
    activity: DownloadActivity;
    spaceBudget: SpaceBudget;
}
