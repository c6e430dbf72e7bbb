import type {KeyValueStorage} from '../definitions/Device';
import {STORAGE_FORMAT} from './account/AccountStorage';
import type Router from './Router';

const KEY = `${STORAGE_FORMAT}/invitation`;

/** Stores an invitation's code until Join opens, since the system may kill the app while its user signs up. */
export default async function keepInvitation(router: Router, storage: KeyValueStorage): Promise<void> {
    router.waiting.subscribe(waiting => {
        const code = waiting?.name === 'Groups/Join' && waiting.params.code;
        (code ? storage.setItem(KEY, code) : storage.removeItem(KEY)).catch(() => undefined);
    });
    const code = await storage.getItem(KEY).catch(() => null);
    if (code && !router.waiting.getState()) {
        router.open({name: 'Groups/Join', params: {code}});
    }
}
