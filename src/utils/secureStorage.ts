import {
    ACCESSIBLE,
    getGenericPassword,
    resetGenericPassword,
    setGenericPassword,
    STORAGE_TYPE,
} from 'react-native-keychain';
import type {SecureStorage} from '../definitions/Device';

const service = 'app.noshnod.sign-in';

export const secureStorage: SecureStorage = {
    async read() {
        const item = await getGenericPassword({service});
        return item ? item.password : null;
    },
    async write(secret) {
        await setGenericPassword('account', secret, {
            service,
            // A token can expire while the phone is locked, and a backup must not sign in a second phone.
            accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
            storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
        });
    },
    async clear() {
        await resetGenericPassword({service});
    },
};
