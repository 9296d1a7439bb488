import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { sumBy } from 'es-toolkit';
import { useRecords } from '@/hooks/useRecords';
import { useServices } from '@/hooks/useServices';

const REFRESH_INTERVAL_MS = 3000;

/** `freeBytes` is null until it has been read. It polls, so that a progress tick renders no card. */
export function useStorageUsage(): { usedBytes: number; freeBytes: number | null } {
    const { stores, downloads } = useServices();
    const records = useRecords(stores.downloads);
    const recordedBytes = sumBy(records, ({ bytesDone }) => bytesDone);
    const { data } = useQuery({
        queryKey: ['storageUsage', recordedBytes, records.length],
        queryFn: () => downloads.getStorageUsage(),
        refetchInterval: records.some(({ state }) => state === 'running') && REFRESH_INTERVAL_MS,
        placeholderData: keepPreviousData,
        gcTime: 0,
    });
    return data ?? { usedBytes: recordedBytes, freeBytes: null };
}
