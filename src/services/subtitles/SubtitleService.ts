import type { CoreServices } from '@/services/createCoreServices';
import type { DirectoryService } from '@/services/directories/DirectoryService';
import { openRemoteFile, readStreamPrefix } from '@/services/sources/openStream';
import {
    describeSourceError,
    SourceError,
    type SourceErrorKind,
} from '@/services/sources/SourceError';
import type { RequestOptions } from '@/services/sources/SourceProvider';
import type { SourceService } from '@/services/sources/SourceService';
import { isDownloaded } from '@/stores/selectors';
import {
    createSubtitleStore,
    NO_ADJUSTMENTS,
    type SubtitleAdjustments,
} from '@/stores/subtitleStore';
import type { Video } from '@/types/video';
import { getBaseName } from '@/utils/fileNames';
import { formatSidecarName, matchSidecarName, type SidecarTraits } from './sidecarNames';

export const MAX_SUBTITLE_BYTES = 5_000_000;
const MAX_SIDECAR_COUNT = 40;
const SKIPPED_ERROR_KINDS: ReadonlySet<SourceErrorKind> = new Set([
    'notFound',
    'fileUnavailable',
    'fileBlocked',
    'fileArchived',
    'tooLarge',
]);

interface Dependencies extends Pick<CoreServices, 'platform' | 'stores'> {
    sources: SourceService;
    directories: DirectoryService;
}

export interface Sidecar extends SidecarTraits {
    /** The file key at the source, or the file name in the downloads directory. */
    key: string;
    isDownloaded: boolean;
}

/** Chooses the sidecar in `language`, a full one before a forced one, or else an unlabelled one. */
export function selectDefaultSidecar(
    sidecars: readonly Sidecar[],
    language: string,
): Sidecar | null {
    const matches = sidecars.filter((sidecar) => sidecar.language === language);
    return (
        matches.find(({ isForced }) => !isForced) ??
        matches[0] ??
        sidecars.find((sidecar) => sidecar.language === null) ??
        null
    );
}

/** Finds and reads the subtitle files that lie beside a video. */
export class SubtitleService {
    readonly store = createSubtitleStore();

    constructor(private readonly dependencies: Dependencies) {}

    /** For a downloaded video it sends no request. */
    findSidecars(video: Video, options: RequestOptions = {}): Promise<Sidecar[]> {
        return isDownloaded(this.dependencies.stores, video.id)
            ? this.findDownloadedSidecars(video)
            : this.findRemoteSidecars(video, options);
    }

    readSidecar(
        video: Video,
        sidecar: Sidecar,
        { signal }: RequestOptions = {},
    ): Promise<Uint8Array> {
        const { platform, sources } = this.dependencies;
        if (sidecar.isDownloaded) return platform.files.downloads.readBytes(sidecar.key);
        return sources.callProvider(video.accountId, async (provider) => {
            const { stream } = await openRemoteFile(platform, provider, sidecar.key, { signal });
            const bytes = await readStreamPrefix(stream, MAX_SUBTITLE_BYTES);
            if (bytes.length <= MAX_SUBTITLE_BYTES) return bytes;
            throw new SourceError(
                'tooLarge',
                `Subtitle file exceeds maxBytes=${MAX_SUBTITLE_BYTES}`,
            );
        });
    }

    /**
     * Stores each sidecar as `<video id>.<index>.<suffixes>`. It skips one that the source refuses,
     * and rejects on a failure that a later attempt can avoid.
     */
    async saveSidecarsForDownload(video: Video, options: RequestOptions = {}): Promise<void> {
        const { downloads } = this.dependencies.platform.files;
        const sidecars = await this.findRemoteSidecars(video, options);
        for (const [index, sidecar] of sidecars.entries()) {
            const bytes = await this.readSidecar(video, sidecar, options).catch(
                (error: unknown) => {
                    if (SKIPPED_ERROR_KINDS.has(describeSourceError(error).kind)) return null;
                    throw error;
                },
            );
            if (bytes)
                await downloads.writeBytes(
                    formatSidecarName(`${video.id}.${index}`, sidecar),
                    bytes,
                );
        }
    }

    adjustSubtitles(videoId: string, changes: Partial<SubtitleAdjustments>): void {
        const current = this.store.getState();
        const base = current.videoId === videoId ? current : NO_ADJUSTMENTS;
        this.store.setState({ ...base, ...changes, videoId }, true);
    }

    private async findRemoteSidecars(video: Video, options: RequestOptions): Promise<Sidecar[]> {
        const { sources, directories } = this.dependencies;
        const directoryKey = await sources.resolveWithProvider(video.accountId, (provider) =>
            provider.getParentKey(video.fileKey, options),
        );
        if (directoryKey === null) return [];
        const entries = await directories.getEntries(video.accountId, directoryKey, options);
        const baseName = getBaseName(video.name);
        return entries
            .flatMap(({ name, fileKey, isDirectory }) => {
                const traits = isDirectory ? null : matchSidecarName(baseName, name);
                return traits ? { ...traits, key: fileKey, isDownloaded: false } : [];
            })
            .slice(0, MAX_SIDECAR_COUNT);
    }

    private async findDownloadedSidecars(video: Video): Promise<Sidecar[]> {
        const files = await this.dependencies.platform.files.downloads.listFiles();
        return files.flatMap(({ name }) => {
            const traits = matchSidecarName(`${video.id}.${name.split('.')[1]}`, name);
            return traits ? { ...traits, key: name, isDownloaded: true } : [];
        });
    }
}
