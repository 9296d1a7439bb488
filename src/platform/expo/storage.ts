import AsyncStorage from '@react-native-async-storage/async-storage';
import * as ExpoSecureStore from 'expo-secure-store';
import type { KeyValueStore, SecureStore } from '@/platform/storage';

export function createExpoKeyValueStore(): KeyValueStore {
    return {
        getAllKeys: () => AsyncStorage.getAllKeys(),
        getMany: async (keys) => (await AsyncStorage.multiGet(keys)).map(([, value]) => value),
        setMany: (rows) => AsyncStorage.multiSet([...rows]),
        removeMany: (keys) => AsyncStorage.multiRemove(keys),
    };
}

export function createExpoSecureStore(): SecureStore {
    // Playback behind the lock screen refreshes tokens, and no secret may enter a backup.
    const options = { keychainAccessible: ExpoSecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };
    return {
        get: (key) => ExpoSecureStore.getItemAsync(key, options),
        set: (key, value) => ExpoSecureStore.setItemAsync(key, value, options),
        remove: (key) => ExpoSecureStore.deleteItemAsync(key, options),
    };
}
