import {closeCodes, type Operation} from '@noshnod/contract';
import type {WebSocket} from 'ws';
import {listBlockedIds} from '../services/access';
import {authenticate} from '../services/accounts/authenticate';
import {listActiveSessionIds} from '../services/sessions/listActiveSessionIds';
import {isOutage} from '../utils/database/isOutage';
import Refusal from '../utils/Refusal';
import type {Client} from './Client';
import type {Hub} from './Hub';
import Inbox from './Inbox';
import Line from './Line';
import {readFrame} from './readFrame';

export const HELLO_WITHIN_MS = 10_000;

/** One socket, from its hello to its close. */
export default class Connection {
    private readonly line: Line;
    private readonly inbox: Inbox;
    private client: Client | null = null;
    /** Runs out with the wait for a hello, and after that with the access token. */
    private expiry: NodeJS.Timeout;
    private lastOperation = {sessionId: '', settled: Promise.resolve()};

    constructor(
        socket: WebSocket,
        private readonly hub: Hub,
    ) {
        this.line = new Line(socket);
        this.inbox = new Inbox(socket, text => this.handle(text).catch(error => this.fail(error)));
        this.expiry = this.expireIn(HELLO_WITHIN_MS);
        // ws closes the socket itself after a protocol error, such as a frame that is too large.
        socket.on('error', () => undefined).on('close', () => this.forget());
    }

    /** Answers the operations in flight, and then asks the phone to come back. */
    async shutDown(): Promise<void> {
        this.inbox.stop();
        await this.lastOperation.settled;
        if (this.client) {
            this.hub.subscriptions.flush(this.client);
        }
        // This sends the answers that are waiting for a snapshot.
        this.forget();
        this.line.close(closeCodes.shuttingDown);
    }

    private async handle(text: string): Promise<void> {
        const frame = readFrame(text);
        const {client, hub, line} = this;
        if (!client) {
            clearTimeout(this.expiry);
            return frame.type === 'hello'
                ? hub.arrivals(() => (line.isOpen ? this.greet(frame.accessToken, frame.deviceToken) : undefined))
                : line.close(closeCodes.unauthorized);
        }
        await hub.eventRate.waitForRoom(client, frame.type);
        if (hub.context.clock.now() >= client.expiresAt) {
            line.close(closeCodes.unauthorized);
        }
        if (!line.isOpen) {
            return;
        }
        switch (frame.type) {
            case 'unreadable':
                return line.send(frame.reply);
            case 'hello':
                return line.send({type: 'error', error: {code: 'invalid_input', message: 'Say hello only once.'}});
            case 'subscribe':
                return hub.subscriptions.subscribe(client, frame.sessionId);
            case 'unsubscribe':
                return hub.subscriptions.unsubscribe(client, frame.sessionId);
            default:
                return this.submit(client, frame);
        }
    }

    private async greet(accessToken: string, deviceToken: string | undefined): Promise<void> {
        const {line} = this;
        const {context, switchboard} = this.hub;
        const {db, clock} = context;
        const caller = await authenticate(context, accessToken);
        if (!line.isOpen) {
            return;
        }
        this.expiry = this.expireIn(caller.expiresAt.getTime() - clock.now().getTime());
        // It hears events before its sessions are listed, so that none can start unnoticed in between.
        this.client = {...caller, line, deviceToken, blockedIds: new Set(), subscriptions: new Map()};
        switchboard.add(this.client);
        this.client.blockedIds = await listBlockedIds(db.manager, caller.userId);
        const sessionIds = await listActiveSessionIds(db.manager, [caller.userId]);
        line.send({
            type: 'ready',
            serverTime: clock.now().getTime(),
            activeSessionIds: sessionIds.get(caller.userId) ?? [],
        });
    }

    /** Does not wait for the commit, so that a flushed outbox shares commits. */
    private async submit(client: Client, operation: Operation): Promise<void> {
        const {context, subscriptions} = this.hub;
        const {sessionId, clientId} = operation;
        // The writer keeps order only within a session.
        if (sessionId !== this.lastOperation.sessionId) {
            await this.lastOperation.settled;
        }
        if (!this.line.isOpen) {
            return;
        }
        const settled = context.writer.submit(sessionId, {userId: client.userId, command: operation}).then(
            ({version}) => subscriptions.answer(client, sessionId, {status: 'accepted', clientId, version}),
            error =>
                error instanceof Refusal
                    ? subscriptions.answer(client, sessionId, {status: 'refused', clientId, error: error.problem})
                    : this.fail(error),
        );
        this.lastOperation = {sessionId, settled};
    }

    private fail(error: unknown): void {
        if (error instanceof Refusal) {
            return this.line.close(closeCodes.unauthorized);
        }
        if (this.line.isOpen) {
            this.hub.context.log[isOutage(error) ? 'warn' : 'error'](
                {err: error},
                'closing a socket that cannot be answered',
            );
            this.line.close(closeCodes.tryAgainLater);
        }
    }

    private expireIn(milliseconds: number): NodeJS.Timeout {
        return setTimeout(() => this.line.close(closeCodes.unauthorized), milliseconds);
    }

    private forget(): void {
        const {client, hub} = this;
        this.inbox.stop();
        clearTimeout(this.expiry);
        if (client) {
            hub.switchboard.remove(client);
            client.subscriptions.forEach(({sessionId}) => hub.subscriptions.unsubscribe(client, sessionId));
        }
    }
}
