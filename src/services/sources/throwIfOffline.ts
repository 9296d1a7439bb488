import type { Stores } from '@/stores/createStores';
import { SourceError } from './SourceError';

export function throwIfOffline({ network }: Pick<Stores, 'network'>): void {
    if (!network.getState().isConnected) {
        throw new SourceError('offline', 'Network is disconnected');
    }
}
