import {bootPhone} from './bootPhone';

function openVault() {
    const items = new Map();
    const keychain = {
        setGenericPasswordForOptions: jest.fn(async ({service}, username, password): Promise<unknown> => {
            items.set(service, {service, username, password});
            return {service, storage: 'keychain'};
        }),
        getGenericPasswordForOptions: async ({service}) => items.get(service) ?? false,
        resetGenericPasswordForOptions: async ({service}) => items.delete(service),
    };
    bootPhone('ios', {RNKeychainManager: keychain});
    return {keychain, vault: require('../../src/services/device/vault').createVault()};
}

test('the token is kept until it is cleared', async () => {
    const {vault} = openVault();
    expect(await vault.read()).toBeNull();
    await vault.write('first');
    await vault.write('second');
    expect(await vault.read()).toBe('second');
    await vault.clear();
    expect(await vault.read()).toBeNull();
});

test('the token stays on this phone and needs no fingerprint', async () => {
    const {vault, keychain} = openVault();
    await vault.write('token');
    const [options] = keychain.setGenericPasswordForOptions.mock.calls[0];
    expect(options).toMatchObject({
        accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
        storage: 'KeystoreAESGCM_NoAuth',
    });
    expect(options.accessControl).toBeUndefined();
});

test('a save that the keychain refuses is an error', async () => {
    const {vault, keychain} = openVault();
    keychain.setGenericPasswordForOptions.mockResolvedValue(false);
    await expect(vault.write('token')).rejects.toThrow('did not save');
});
