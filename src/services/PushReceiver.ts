import {clientIdSchema, type NotificationData, type ServerFrame} from '@noshnod/contract';
import {nanoid} from 'nanoid/non-secure';
import type {Device} from '../definitions/Device';
import type {Destination} from '../definitions/Screens';
import type AccountStorage from './account/AccountStorage';
import type {Api} from './api/request';

function isAbout({kind, sessionId, groupId}: NotificationData, screen: Destination | null): boolean {
    if (screen?.name === 'Groups/Show') {
        return kind === 'session' && screen.params.groupId === groupId;
    }
    return !!screen && 'sessionId' in screen.params && screen.params.sessionId === sessionId;
}

/** Registers this installation with the server, and shows the notifications that come over the socket. */
export default class PushReceiver {
    // No secret: the server delivers only to this account's own sockets.
    private token = nanoid();
    private isRegistered = false;

    constructor(
        private readonly device: Device,
        private readonly api: Api,
        private readonly storage: AccountStorage,
    ) {}

    async loadToken(): Promise<string> {
        this.token = (await this.storage.read('deviceToken', clientIdSchema)) ?? this.token;
        void this.storage.write('deviceToken', this.token);
        return this.token;
    }

    receive(frame: ServerFrame): void {
        if ((frame.type === 'ready' || frame.type === 'heartbeat') && !this.isRegistered) {
            this.isRegistered = true;
            this.api('registerDevice', {token: this.token, ...this.device.info}).catch(
                () => (this.isRegistered = false),
            );
        }
        if (frame.type === 'notification' && this.isWanted(frame.data)) {
            const {title, body, data} = frame;
            this.device.notifications.show({title, body, data}).catch(error => this.device.crashReports.report(error));
        }
    }

    private isWanted(data: NotificationData): boolean {
        const {isForeground, navigator} = this.device;
        return !isForeground.getState() || (data.kind !== 'chat' && !isAbout(data, navigator.visible.getState()));
    }
}
