import type AccountStorage from '../account/AccountStorage';
import type {Api} from '../api/request';
import type Socket from '../api/Socket';
import type Toasts from '../Toasts';
import type Outbox from './Outbox';

/** What an account's sessions share. */
export interface SessionParts {
    userId: string;
    api: Api;
    storage: AccountStorage;
    socket: Socket;
    outbox: Outbox;
    toasts: Toasts;
}
