import { uniq } from 'es-toolkit';
import type { MediaLibrary, MediaPermission } from '@/platform/mediaLibrary';
import { getVideoExtension } from '@/utils/fileNames';
import { deviceControls } from './deviceControls';
import { getGatewayUrl } from './gatewayUrl';

const LIMITED_SELECTION_STEP = 2;

interface Sample {
    path: string;
    sizeBytes: number;
    modifiedAt: string;
    durationMs?: number;
}

/** A sample's album is its directory. A sample at the top level is in no album. */
function getAlbumId({ path }: Sample): string {
    return path.split('/').slice(0, -1).join('/');
}

function getLastSegment(path: string): string {
    return path.slice(path.lastIndexOf('/') + 1);
}

async function getPermission(): Promise<MediaPermission> {
    return deviceControls.getState().mediaPermission;
}

/** Presents the gateway's sample videos as the phone's media library. */
export function createBrowserMediaLibrary(): MediaLibrary {
    let selectedCount = LIMITED_SELECTION_STEP;

    async function loadSamples(): Promise<Sample[]> {
        const response = await fetch(`${getGatewayUrl()}/samples.json`);
        const samples = ((await response.json()) as Sample[]).filter(({ path }) =>
            getVideoExtension(getLastSegment(path)),
        );
        return (await getPermission()) === 'limited' ? samples.slice(0, selectedCount) : samples;
    }

    return {
        getPermission,
        requestPermission: getPermission,
        async selectMoreVideos() {
            selectedCount += LIMITED_SELECTION_STEP;
        },
        async listAlbums() {
            const albumIds = uniq((await loadSamples()).map(getAlbumId)).filter(Boolean);
            return albumIds.map((id) => ({ id, title: getLastSegment(id) }));
        },
        async listVideos({ albumId, offset, limit }) {
            return (await loadSamples())
                .filter((sample) => albumId === null || getAlbumId(sample) === albumId)
                .slice(offset, offset + limit)
                .map((sample) => ({
                    id: sample.path,
                    fileName: getLastSegment(sample.path),
                    sizeBytes: sample.sizeBytes,
                    durationMs: sample.durationMs ?? null,
                    modifiedAtMs: Date.parse(sample.modifiedAt),
                }));
        },
        getVideoUri: (videoId) =>
            `${getGatewayUrl()}/samples/${videoId.split('/').map(encodeURIComponent).join('/')}`,
        subscribe: (listener) =>
            deviceControls.subscribe((device, previousDevice) => {
                if (device.mediaPermission !== previousDevice.mediaPermission) listener();
            }),
    };
}
