import type {z} from 'zod';
import type {KeyValueStorage} from '../../definitions/Device';
import {parseJson} from '../parseJson';

/** A release that changes what is stored raises this, and moves the keys of the earlier format over. */
export const STORAGE_FORMAT = 'v1';

/** One account's part of the phone's storage. Writes happen in order, and tell whether they worked. */
export default class AccountStorage {
    private readonly prefix: string;
    private lastWrite = Promise.resolve(true);
    private isClosed = false;

    constructor(
        private readonly storage: KeyValueStorage,
        userId: string,
        private readonly onWritesFailing: () => void,
    ) {
        this.prefix = `${STORAGE_FORMAT}/${userId}/`;
    }

    async keys(folder = ''): Promise<string[]> {
        const keys = await this.storage.getAllKeys();
        return keys.filter(key => key.startsWith(this.prefix + folder)).map(key => key.slice(this.prefix.length));
    }

    getItem(key: string): Promise<string | null> {
        return this.storage.getItem(this.prefix + key).catch(() => null);
    }

    /** Gives null for a value that is missing or damaged. */
    async read<Value>(key: string, schema: z.ZodType<Value>): Promise<Value | null> {
        return schema.safeParse(parseJson(await this.getItem(key))).data ?? null;
    }

    setItem(key: string, text: string): Promise<boolean> {
        return this.enqueue(() => this.storage.setItem(this.prefix + key, text));
    }

    write(key: string, value: unknown): Promise<boolean> {
        return this.setItem(key, JSON.stringify(value));
    }

    async removeItem(key: string): Promise<void> {
        await this.enqueue(() => this.storage.removeItem(this.prefix + key));
    }

    /** Finishes the writes so far and drops later ones, so that nothing comes back after `erase`. */
    async close(): Promise<void> {
        this.isClosed = true;
        await this.lastWrite;
    }

    async erase(): Promise<void> {
        await this.close();
        await Promise.all((await this.keys()).map(key => this.storage.removeItem(this.prefix + key)));
    }

    private enqueue(write: () => Promise<void>): Promise<boolean> {
        if (this.isClosed) {
            return Promise.resolve(false);
        }
        this.lastWrite = this.lastWrite.then(write).then(
            () => true,
            () => {
                this.onWritesFailing();
                return false;
            },
        );
        return this.lastWrite;
    }
}
