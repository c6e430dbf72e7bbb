import {closeCodes, SOCKET_PATH, timings, type ClientFrame, type ServerFrame} from '@noshnod/contract';
import {createStore} from 'zustand/vanilla';
import type {Device, RawSocket} from '../../definitions/Device';
import type {Unsubscribe} from '../../definitions/Observed';
import type Credentials from '../account/Credentials';
import {parseJson} from '../parseJson';
import {retryDelayMs} from './backoff';
import {TIMEOUT_MS} from './request';

const UNNOTICED_DROPS = 3;
const LONGEST_SILENCE_MS = timings.heartbeatMs + TIMEOUT_MS;

/** `offline` needs a failed attempt or several drops in a row, so that a routine reconnect goes unnoticed. */
export type SocketStatus = 'connecting' | 'live' | 'offline';

interface Attempt {
    socket?: RawSocket;
}

/** The signed-in app's one socket, which reconnects for as long as it is open. */
export default class Socket {
    readonly status = createStore<SocketStatus>(() => 'connecting');
    /** What to add to the phone's clock to get the server's. */
    readonly clockOffsetMs = createStore(() => 0);

    /** Callbacks of any other attempt are ignored. Null while waiting to retry, and once closed. */
    private attempt: Attempt | null = null;
    private failures = 0;
    /** Gives up on the attempt, or starts the next one. */
    private timer?: ReturnType<typeof setTimeout>;
    private giveUpAt = 0;
    private deviceToken?: string;
    private subscriptions: Unsubscribe[] = [];

    constructor(
        private readonly device: Device,
        private readonly credentials: Credentials,
        private readonly onFrame: (frame: ServerFrame) => void,
    ) {}

    open(deviceToken: string): void {
        this.deviceToken = deviceToken;
        this.subscriptions = [
            // A socket rarely survives the loss of its network, and may take minutes to say so.
            this.device.isConnected.subscribe(isConnected => (isConnected ? this.hasten() : this.connect())),
            this.device.isForeground.subscribe(isForeground => isForeground && this.hasten()),
        ];
        void this.connect();
    }

    close(): void {
        this.subscriptions.forEach(unsubscribe => unsubscribe());
        this.hangUp();
    }

    /** Drops the frame unless the socket is live. Senders repeat what matters on the next `ready`. */
    send(frame: ClientFrame): void {
        if (this.status.getState() === 'live') {
            this.attempt?.socket?.send(JSON.stringify(frame));
            if (Date.now() + TIMEOUT_MS < this.giveUpAt) {
                this.expectFrameWithin(TIMEOUT_MS);
            }
        }
    }

    /** Cuts a wait short. Timers stand still in a suspended app, so a socket can be overdue without knowing it. */
    hasten(): void {
        if (this.status.getState() !== 'live' || Date.now() > this.giveUpAt) {
            this.failures = 0;
            void this.connect();
        }
    }

    /** Gives up on this connection. The next one's `ready` repairs whatever was lost on it. */
    retryLater(): void {
        if (this.status.getState() !== 'live' || this.failures >= UNNOTICED_DROPS) {
            this.status.setState('offline');
        }
        this.hangUp();
        this.timer = setTimeout(() => this.connect(), retryDelayMs(this.failures++));
    }

    private async connect(): Promise<void> {
        this.hangUp();
        const attempt: Attempt = {};
        this.attempt = attempt;
        const accessToken = await this.credentials.accessToken().catch(() => null);
        if (this.attempt !== attempt) {
            return;
        }
        if (!accessToken) {
            return this.retryLater();
        }
        const hello: ClientFrame = {type: 'hello', accessToken, deviceToken: this.deviceToken};
        this.expectFrameWithin(TIMEOUT_MS);
        attempt.socket = this.device.openSocket(this.device.settings.serverUrl.replace(/^http/, 'ws') + SOCKET_PATH, {
            onOpen: () => this.attempt === attempt && attempt.socket?.send(JSON.stringify(hello)),
            onMessage: text => this.attempt === attempt && this.receive(text),
            onClose: code => {
                if (code === closeCodes.unauthorized) {
                    this.credentials.distrust(accessToken);
                }
                if (this.attempt === attempt) {
                    // Coming straight back would push out another of the account's sockets, and so on forever.
                    this.failures = code === closeCodes.tooManySockets ? Infinity : this.failures;
                    this.retryLater();
                }
            },
        });
    }

    private receive(text: string): void {
        const frame = parseJson(text) as ServerFrame | undefined;
        if (!frame) {
            return this.retryLater();
        }
        this.expectFrameWithin(LONGEST_SILENCE_MS);
        if (frame.type === 'ready' || frame.type === 'heartbeat') {
            this.clockOffsetMs.setState(frame.serverTime - Date.now());
        }
        // Other frames can come first, and an operation sent then would overtake those that `ready` sends again.
        if (frame.type === 'ready') {
            this.status.setState('live');
        }
        // A greeting proves little: a server in trouble may greet every socket, and then close it.
        if (frame.type === 'heartbeat' || (frame.type === 'update' && frame.answers.length > 0)) {
            this.failures = 0;
        }
        this.onFrame(frame);
    }

    private expectFrameWithin(milliseconds: number): void {
        clearTimeout(this.timer);
        this.giveUpAt = Date.now() + milliseconds;
        this.timer = setTimeout(() => this.retryLater(), milliseconds);
    }

    private hangUp(): void {
        const socket = this.attempt?.socket;
        this.attempt = null;
        clearTimeout(this.timer);
        socket?.close();
        this.status.setState(status => (status === 'live' ? 'connecting' : status));
    }
}
