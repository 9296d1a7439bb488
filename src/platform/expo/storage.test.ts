import * as ExpoSecureStore from 'expo-secure-store';
import { createExpoKeyValueStore, createExpoSecureStore } from './storage';

jest.mock('@react-native-async-storage/async-storage', () =>
    require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('expo-secure-store', () => ({
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'thisDeviceOnly',
    setItemAsync: jest.fn(),
}));

test('reads rows in the order of their keys, with null for a missing one', async () => {
    const store = createExpoKeyValueStore();
    await store.setMany([
        ['a', '1'],
        ['b', '2'],
        ['c', '3'],
    ]);
    await store.removeMany(['b']);

    expect(await store.getMany(['c', 'b', 'a'])).toEqual(['3', null, '1']);
});

test('stores a secret for this device only', async () => {
    await createExpoSecureStore().set('cred.a', 'secret');

    expect(ExpoSecureStore.setItemAsync).toHaveBeenCalledWith('cred.a', 'secret', {
        keychainAccessible: 'thisDeviceOnly',
    });
});
