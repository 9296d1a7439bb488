import { createJSONStorage, persist } from 'zustand/middleware';
import { createStore } from 'zustand/vanilla';

export interface SimulatedDevice {
    network: 'wifi' | 'cellular' | 'offline';
    freeBytes: number;
    mediaPermission: 'granted' | 'limited' | 'denied';
    os: 'ios' | 'android';
}

/** The phone conditions that the preview simulates. They survive a reload. */
export const deviceControls = createStore(
    persist<SimulatedDevice>(
        () => ({ network: 'wifi', freeBytes: 38e9, mediaPermission: 'granted', os: 'android' }),
        { name: 'simulatedDevice', storage: createJSONStorage(() => localStorage) },
    ),
);

declare global {
    /** Changes the simulated phone from the browser console or from a test. */
    function simulateDevice(changes: Partial<SimulatedDevice>): void;
}

globalThis.simulateDevice = (changes) => void deviceControls.setState(changes);
