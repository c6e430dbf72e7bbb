import type {Group, ServerFrame, Snapshot, User} from '@noshnod/contract';
import {createStore, type StoreApi} from 'zustand/vanilla';
import type {Device} from '../../definitions/Device';
import type {Unsubscribe} from '../../definitions/Observed';
import Queries from '../api/Queries';
import type {Api} from '../api/request';
import Socket from '../api/Socket';
import PushReceiver from '../PushReceiver';
import Outbox from '../sessions/Outbox';
import RefusalNotices from '../sessions/RefusalNotices';
import Sessions from '../sessions/Sessions';
import type Toasts from '../Toasts';
import type AccountStorage from './AccountStorage';
import type Credentials from './Credentials';

/** The services that live from one account's sign-in to its sign-out, wired together. */
export default class AccountScope {
    readonly user: StoreApi<User>;
    readonly api: Api;
    readonly socket: Socket;
    readonly queries: Queries;
    readonly outbox: Outbox;
    readonly sessions: Sessions;
    private readonly push: PushReceiver;
    private stopWatchingAppState?: Unsubscribe;
    private hasProfileReadFailed = false;

    constructor(
        private readonly device: Device,
        toasts: Toasts,
        readonly credentials: Credentials,
        readonly storage: AccountStorage,
        user: User,
    ) {
        const {api} = credentials;
        const refusals = new RefusalNotices(toasts);
        this.api = api;
        this.user = createStore(() => user);
        this.push = new PushReceiver(device, api, storage);
        this.socket = new Socket(device, credentials, frame => this.receive(frame));
        this.queries = new Queries(api, storage);
        this.outbox = new Outbox(storage, this.socket, refusals);
        this.sessions = new Sessions({userId: user.id, api, storage, toasts, socket: this.socket, outbox: this.outbox});
    }

    async open(): Promise<void> {
        const [deviceToken] = await Promise.all([this.push.loadToken(), this.outbox.restore(), this.queries.restore()]);
        await this.sessions.restore();
        this.keepUser(this.user.getState());
        this.socket.open(deviceToken);
        // Freeing space on a full disk takes the user out of the app and back.
        this.stopWatchingAppState = this.device.isForeground.subscribe(() => this.outbox.storeMissed());
    }

    async close(): Promise<void> {
        this.stopWatchingAppState?.();
        this.credentials.close();
        this.socket.close();
        this.sessions.close();
        this.queries.close();
        await this.storage.close();
    }

    /** Makes a change on the server, and shows its result without waiting for the socket to tell of it. */
    readonly change: Api = async (name, input) => {
        const reply = await this.api(name, input);
        const {user, group, snapshot} = reply as {user?: User; group?: Group; snapshot?: Snapshot};
        if (user) {
            this.keepUser(user);
        }
        if (group) {
            this.queries.keepGroup(group);
        }
        if (snapshot) {
            this.sessions.get(snapshot.session.id).offer(snapshot);
        }
        this.queries.refreshAfter(name);
        return reply;
    };

    private receive(frame: ServerFrame): void {
        // Sessions come before the outbox, so that a subscription precedes the operations that are resent.
        for (const service of [this.sessions, this.outbox, this.queries, this.push]) {
            service.receive(frame);
        }
        const isRetry = frame.type === 'heartbeat' && this.hasProfileReadFailed;
        if (isRetry || frame.type === 'ready' || frame.type === 'resync' || frame.type === 'account.changed') {
            this.hasProfileReadFailed = false;
            this.change('getMe', {}).catch(() => (this.hasProfileReadFailed = true));
        }
    }

    private keepUser(user: User): void {
        this.user.setState(user, true);
        void this.storage.write('user', user);
    }
}
