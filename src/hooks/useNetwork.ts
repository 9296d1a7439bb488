import { useStore } from 'zustand';
import { useServices } from './useServices';

export function useIsOffline(): boolean {
    return useStore(useServices().stores.network, (network) => !network.isConnected);
}
