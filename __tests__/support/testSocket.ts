import {randomUUID} from 'node:crypto';
import {once} from 'node:events';
import {serverFrameSchema, SOCKET_PATH} from '@noshnod/contract';
import WebSocket from 'ws';
import {applyEvent} from '../../src/entities/session/applyEvent';
import {waitFor} from './waitFor';

/** A bare socket that keeps every frame, and fails any wait once a frame has strayed from the contract. */
export class TestSocket {
    frames = [];
    strays = [];

    static async open(serverUrl) {
        const socket = new TestSocket(serverUrl);
        await once(socket.ws, 'open');
        return socket;
    }

    static async signIn(serverUrl, account, hello = {}) {
        const socket = await TestSocket.open(serverUrl);
        socket.send({type: 'hello', accessToken: await account.freshToken(), ...hello});
        await socket.frame({type: 'ready'});
        return socket;
    }

    constructor(serverUrl) {
        this.ws = new WebSocket(serverUrl.replace('http', 'ws') + SOCKET_PATH).on('error', () => undefined);
        /** Resolves to the close code. */
        this.closed = new Promise(resolve => this.ws.on('close', resolve));
        this.ws.on('message', data => {
            const frame = JSON.parse(data.toString());
            this.frames.push(frame);
            try {
                expect(serverFrameSchema.parse(frame)).toEqual(frame);
            } catch (error) {
                this.strays.push(error.message);
            }
        });
    }

    get events() {
        return this.frames.flatMap(frame => frame.events ?? []);
    }

    get answers() {
        return this.frames.flatMap(frame => frame.answers ?? []);
    }

    /** The last snapshot with the updates since, as a phone would hold it. */
    get state() {
        const start = this.frames.findLastIndex(frame => frame.type === 'snapshot');
        const {snapshot} = this.frames[start];
        const updates = this.frames
            .slice(start)
            .filter(frame => frame.type === 'update' && frame.sessionId === snapshot.session.id);
        return updates.reduce((state, {fromVersion, toVersion, events}) => {
            expect(fromVersion).toBe(state.version);
            return {...events.reduce(applyEvent, state), version: toVersion};
        }, snapshot);
    }

    send(frame) {
        this.ws.send(JSON.stringify(frame));
    }

    frame(shape, from = 0) {
        return this.find('frames', shape, from);
    }

    event(shape, from = 0) {
        return this.find('events', shape, from);
    }

    /** Gives the snapshot, or the `unsubscribed` frame. */
    async subscribe(sessionId) {
        const from = this.frames.length;
        this.send({type: 'subscribe', sessionId});
        const reply = await this.frame({type: expect.stringMatching(/^(snapshot|unsubscribed)$/)}, from);
        return reply.snapshot ?? reply;
    }

    /** Sends an operation, and gives its answer. */
    operate(operation) {
        const from = this.answers.length;
        const clientId = operation.clientId ?? randomUUID();
        this.send({...operation, clientId});
        return this.find('answers', {clientId}, from);
    }

    async find(list, shape, from) {
        const matcher = expect.objectContaining(shape);
        await waitFor(() => expect(this[list].slice(from)).toContainEqual(matcher));
        expect(this.strays).toEqual([]);
        return this[list].slice(from).find(item => matcher.asymmetricMatch(item));
    }
}
