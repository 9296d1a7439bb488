import { useSyncExternalStore } from 'react';
import { useStore } from 'zustand';
import { getPreferences } from '@/stores/selectors';
import type { DeviceSettings } from '@/types/deviceSettings';
import type { Preferences } from '@/types/records';
import { useServices } from './useServices';

export function usePreferences(): Preferences {
    const { stores } = useServices();
    return useSyncExternalStore(stores.preferences.subscribe, () => getPreferences(stores));
}

export function useDeviceSetting<Name extends keyof DeviceSettings>(
    name: Name,
): DeviceSettings[Name] {
    return useStore(useServices().stores.deviceSettings, (settings) => settings[name]);
}
