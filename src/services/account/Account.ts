import {userSchema, type Grant, type User} from '@noshnod/contract';
import throttle from 'lodash/throttle';
import {createStore} from 'zustand/vanilla';
import type {Device} from '../../definitions/Device';
import type ApiError from '../api/ApiError';
import {parseJson} from '../parseJson';
import type Toasts from '../Toasts';
import AccountScope from './AccountScope';
import AccountStorage from './AccountStorage';
import Credentials, {secretSchema} from './Credentials';

const FULL_DISK_REMINDER_MS = 60_000;

export type AccountState =
    | {status: 'restoring'; scope?: never}
    // `reason` says why, when the user did not choose it.
    | {status: 'signedOut'; scope?: never; reason?: string}
    | {status: 'signedIn'; scope: AccountScope};

/** Who is signed in on this phone. */
export default class Account {
    readonly state = createStore<AccountState>(() => ({status: 'restoring'}));
    private lastTransition = Promise.resolve();

    constructor(
        private readonly device: Device,
        private readonly toasts: Toasts,
    ) {}

    /** Signs in from what the phone has stored, without waiting for the network. */
    restore(): Promise<void> {
        return this.inTurn(async () => {
            const isRestored = await this.openStored().catch(() => false);
            if (!isRestored) {
                this.state.setState({status: 'signedOut'}, true);
            }
        });
    }

    accept(grant: Grant): Promise<void> {
        return this.inTurn(async () => {
            await this.close();
            const storage = this.storageOf(grant.user.id);
            const credentials = this.credentialsOf(grant.refreshToken, storage);
            await credentials.keep(grant);
            await this.open(grant.user, credentials, storage);
        });
    }

    /** Clears all that the phone holds of the account, unsent work included. */
    signOut(): Promise<void> {
        return this.inTurn(() => {
            const {scope} = this.state.getState();
            scope?.credentials.surrender();
            return this.leave({erase: scope?.storage});
        });
    }

    /** Stops the account's services, and leaves its storage as it is. */
    async close(): Promise<void> {
        await this.state.getState().scope?.close();
        this.warnOfFullDisk.cancel();
    }

    private inTurn(transition: () => Promise<void>): Promise<void> {
        this.lastTransition = this.lastTransition.then(transition, transition);
        return this.lastTransition;
    }

    private async openStored(): Promise<boolean> {
        const secret = secretSchema.safeParse(parseJson(await this.device.secureStorage.read())).data;
        const storage = secret && this.storageOf(secret.user.id);
        // The iOS keychain outlives an uninstall, which should count as signing out.
        if (!secret || !storage || (await storage.keys()).length === 0) {
            return false;
        }
        const credentials = this.credentialsOf(secret.refreshToken, storage);
        const user = (await storage.read('user', userSchema)) ?? secret.user;
        await this.open(user, credentials, storage);
        return true;
    }

    private async open(user: User, credentials: Credentials, storage: AccountStorage): Promise<void> {
        const scope = new AccountScope(this.device, this.toasts, credentials, storage, user);
        await scope.open();
        this.device.crashReports.setUserId(user.id);
        this.state.setState({status: 'signedIn', scope}, true);
    }

    private async leave({erase, reason}: {erase?: AccountStorage; reason?: string}): Promise<void> {
        const {secureStorage, notifications, crashReports} = this.device;
        await this.close();
        await Promise.all([secureStorage.clear(), erase?.erase(), notifications.clearAll()]).catch(error =>
            crashReports.report(error),
        );
        crashReports.setUserId(null);
        this.toasts.clear();
        this.state.setState({status: 'signedOut', reason}, true);
    }

    private credentialsOf(refreshToken: string, storage: AccountStorage): Credentials {
        // A forced sign-out keeps the outbox for the account's return, unless there can be none.
        return new Credentials(this.device, refreshToken, ({code, message}: ApiError) =>
            this.inTurn(() => this.leave({erase: code === 'account_deleted' ? storage : undefined, reason: message})),
        );
    }

    private storageOf(userId: string): AccountStorage {
        return new AccountStorage(this.device.storage, userId, this.warnOfFullDisk);
    }

    private readonly warnOfFullDisk = throttle(
        () =>
            this.toasts.show({
                tone: 'error',
                title: "Can't save to this phone",
                body: 'Its storage may be full. Free some space, and keep Noshnod open until everything is sent.',
            }),
        FULL_DISK_REMINDER_MS,
        {trailing: false},
    );
}
