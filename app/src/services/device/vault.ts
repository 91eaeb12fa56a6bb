import * as Keychain from 'react-native-keychain';
import type {Vault} from './types';

const service = 'org.sharedkitchen.app.session';

export function createVault(): Vault {
    return {
        async read() {
            const credentials = await Keychain.getGenericPassword({service});
            return credentials ? credentials.password : null;
        },
        async write(token) {
            const saved = await Keychain.setGenericPassword('session', token, {
                service,
                // Readable with no prompt, and never copied to another phone by a backup.
                accessible: Keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
                storage: Keychain.STORAGE_TYPE.AES_GCM_NO_AUTH,
            });
            if (!saved) {
                throw new Error('The keychain did not save the session.');
            }
        },
        async clear() {
            await Keychain.resetGenericPassword({service});
        },
    };
}
