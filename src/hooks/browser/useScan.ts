import { useStore } from 'zustand';
import { useServices } from '@/hooks/useServices';
import { isScanRunning, type Scan } from '@/stores/scanStore';

export function useScan(): Scan | null {
    return useStore(useServices().scans.store, ({ scan }) => scan);
}

export function useIsScanRunning(): boolean {
    return useStore(useServices().scans.store, ({ scan }) => isScanRunning(scan));
}
