import type {Device} from '../../src/definitions/Device';

/** A `Map` is one. */
export interface Disk {
    get(key: string): string | undefined;
    set(key: string, value: string): unknown;
    delete(key: string): unknown;
    keys(): Iterable<string>;
}

const SECRET_KEY = 'secret';

export default function createStorage(
    files: Disk,
    keychain: Disk,
    isFull: () => boolean,
): Pick<Device, 'storage' | 'secureStorage'> {
    return {
        storage: {
            getItem: async key => files.get(key) ?? null,
            async setItem(key, value) {
                if (isFull()) {
                    throw new Error('No space left on device');
                }
                files.set(key, value);
            },
            async removeItem(key) {
                files.delete(key);
            },
            getAllKeys: async () => [...files.keys()],
        },
        secureStorage: {
            read: async () => keychain.get(SECRET_KEY) ?? null,
            async write(secret) {
                keychain.set(SECRET_KEY, secret);
            },
            async clear() {
                keychain.delete(SECRET_KEY);
            },
        },
    };
}
