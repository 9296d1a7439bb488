import { createFakePlatform } from '@test/fakes/createFakePlatform';
import { flushPromises } from '@test/fakes/FakeClock';
import { SecretVault } from './SecretVault';

async function openVault() {
    const platform = createFakePlatform();
    const vault = await SecretVault.open(platform);
    await vault.writeSecret('key', 'first');
    return { vault, secureStore: platform.secureStore };
}

test('reads a secret from the secure store once', async () => {
    const { vault, secureStore } = await openVault();
    const get = jest.spyOn(secureStore, 'get');

    const secrets = await Promise.all([vault.readSecret('key'), vault.readSecret('key')]);

    expect(secrets).toEqual(['first', 'first']);
    expect(get).toHaveBeenCalledTimes(1);
});

test('returns the new value of a secret that was read before', async () => {
    const { vault } = await openVault();
    await vault.readSecret('key');

    await vault.writeSecret('key', 'second');

    expect(await vault.readSecret('key')).toBe('second');
});

test('forgets a secret that is removed during a slow read', async () => {
    const { vault, secureStore } = await openVault();
    jest.spyOn(secureStore, 'get').mockImplementationOnce(() =>
        flushPromises().then(() => '"first"'),
    );

    await Promise.all([vault.readSecret('key'), vault.removeSecret('key')]);

    expect(await vault.readSecret('key')).toBeNull();
});

test('reads again after a failed read', async () => {
    const { vault, secureStore } = await openVault();
    jest.spyOn(secureStore, 'get').mockRejectedValueOnce(new Error('Keychain is locked'));
    await expect(vault.readSecret('key')).rejects.toThrow('Keychain is locked');

    expect(await vault.readSecret('key')).toBe('first');
});
