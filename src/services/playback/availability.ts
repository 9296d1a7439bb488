import { memoize, once } from 'es-toolkit';
import type { Stores } from '@/stores/createStores';
import { getSourceAvailability } from '@/stores/selectors';
import type { VideoFile } from '@/types/video';
import { getFileAddress } from '@/utils/videos';

/**
 * Returns a test of whether a file can play now, valid until the stores change. It hashes no video
 * id, so it can scan a long queue.
 */
export function createAvailabilityTest(stores: Stores): (file: VideoFile) => boolean {
    const isSourceAvailable = memoize(
        (accountId: string) => getSourceAvailability(stores, accountId) === 'available',
    );
    const getDownloadedAddresses = once(() => {
        const downloads = stores.downloads.getAll().filter(({ state }) => state === 'done');
        return new Set(downloads.map(({ video }) => getFileAddress(video)));
    });
    return (file) =>
        isSourceAvailable(file.accountId) || getDownloadedAddresses().has(getFileAddress(file));
}
