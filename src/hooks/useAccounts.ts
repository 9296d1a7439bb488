import { getVideoAvailability, toSourceAccount, type Availability } from '@/stores/selectors';
import type { SourceAccount } from '@/types/source';
import type { Video } from '@/types/video';
import { useRecord, useRecords } from './useRecords';
import { useServices } from './useServices';
import { useStoreSelection } from './useStoreSelection';

const AVAILABILITY_STORES = ['accounts', 'connections', 'downloads', 'network'] as const;

export function useAccounts(): SourceAccount[] {
    const { stores } = useServices();
    const connections = useRecords(stores.connections);
    return useRecords(stores.accounts).flatMap((record) => {
        const connection = connections.find(({ id }) => id === record.id);
        return toSourceAccount(record, connection) ?? [];
    });
}

export function useAccount(accountId: string): SourceAccount | null {
    const { stores } = useServices();
    return toSourceAccount(
        useRecord(stores.accounts, accountId),
        useRecord(stores.connections, accountId),
    );
}

export function useVideoAvailability(video: Video): Availability {
    return useStoreSelection(AVAILABILITY_STORES, (stores) => getVideoAvailability(stores, video));
}
