import { createJSONStorage, persist } from 'zustand/middleware';
import { createStore } from 'zustand/vanilla';

export interface SimulatedDevice {
    network: 'wifi' | 'cellular' | 'offline';
    freeBytes: number;
    mediaPermission: 'granted' | 'limited' | 'denied';
    os: 'ios' | 'android';
    /** The system text size: 2 is 200%. */
    fontScale: number;
}

/** The phone conditions that the preview simulates. They survive a reload. */
export const deviceControls = createStore(
    persist<SimulatedDevice>(
        () => ({
            network: 'wifi',
            freeBytes: 38e9,
            mediaPermission: 'granted',
            os: 'android',
            fontScale: 1,
        }),
        { name: 'simulatedDevice', storage: createJSONStorage(() => localStorage) },
    ),
);

declare global {
    /** Changes the simulated phone from the browser console or from a test. */
    function simulateDevice(changes: Partial<SimulatedDevice>): void;
}

globalThis.simulateDevice = (changes) => void deviceControls.setState(changes);
