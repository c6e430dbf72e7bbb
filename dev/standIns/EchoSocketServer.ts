import {
    clientFrameSchema,
    closeCodes,
    SOCKET_PATH,
    type Answer,
    type ClientFrame,
    type Operation,
    type Problem,
    type ServerFrame,
    type Snapshot,
} from '@noshnod/contract';
import type {Server} from 'node:http';
import {WebSocketServer, type WebSocket} from 'ws';

/** Acknowledges each operation, and applies none. */
export default class EchoSocketServer {
    readonly received: ClientFrame[] = [];
    /** The active sessions of whoever connects, by id. */
    readonly snapshots = new Map<string, Snapshot>();
    /** Replace it to be slow, silent or to hang up: a frame is answered only when `answer` is called. */
    intercept = (_frame: ClientFrame, answer: () => void, _socket: WebSocket): void => answer();
    /** Replace it to refuse operations. */
    findProblem = (_operation: Operation): Problem | undefined => undefined;
    private readonly sockets: Set<WebSocket>;

    constructor(
        server: Server,
        private readonly isValidToken: (accessToken: string) => boolean,
    ) {
        this.sockets = new WebSocketServer({server, path: SOCKET_PATH}).on('connection', socket =>
            socket.on('message', data => {
                const frame = clientFrameSchema.parse(JSON.parse(String(data)));
                this.received.push(frame);
                this.intercept(frame, () => this.answer(frame, socket), socket);
            }),
        ).clients;
    }

    broadcast(frame: ServerFrame): void {
        this.sockets.forEach(socket => socket.send(JSON.stringify(frame)));
    }

    closeAll(code: number): void {
        this.sockets.forEach(socket => socket.close(code));
    }

    private answer(frame: ClientFrame, socket: WebSocket): void {
        if (frame.type === 'hello' && !this.isValidToken(frame.accessToken)) {
            socket.close(closeCodes.unauthorized);
        } else if (frame.type !== 'unsubscribe') {
            socket.send(JSON.stringify(this.replyTo(frame)));
        }
    }

    private replyTo(frame: Exclude<ClientFrame, {type: 'unsubscribe'}>): ServerFrame {
        if (frame.type === 'hello') {
            return {type: 'ready', serverTime: Date.now(), activeSessionIds: [...this.snapshots.keys()]};
        }
        const {sessionId} = frame;
        const snapshot = this.snapshots.get(sessionId);
        if (!snapshot) {
            return {type: 'unsubscribed', sessionId, error: {code: 'not_found', message: 'No such session.'}};
        }
        if (frame.type === 'subscribe') {
            return {type: 'snapshot', snapshot};
        }
        const {version} = snapshot;
        const {clientId} = frame;
        const error = this.findProblem(frame);
        const answer: Answer = error ? {status: 'refused', clientId, error} : {status: 'accepted', clientId, version};
        return {type: 'update', sessionId, fromVersion: version, toVersion: version, events: [], answers: [answer]};
    }
}
