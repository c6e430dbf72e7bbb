import type {ServerFrame} from '@noshnod/contract';
import type {WebSocket} from 'ws';

/** A phone that lets this much pile up is not reading, and is cut off before it fills the server's memory. */
export const UNREAD_BYTES = 1024 * 1024;

/** The sending side of one socket. */
export default class Line {
    private hasAnswered = true;

    constructor(private readonly socket: WebSocket) {
        socket.on('pong', () => (this.hasAnswered = true));
    }

    get isOpen(): boolean {
        return this.socket.readyState === this.socket.OPEN;
    }

    /** `onWritten` runs once the frame has left the server's memory, or never will. */
    send(frame: ServerFrame, onWritten?: () => void): void {
        if (this.socket.bufferedAmount > UNREAD_BYTES) {
            this.socket.terminate();
        }
        this.socket.send(JSON.stringify(frame), onWritten);
    }

    /** Cuts off a phone that has vanished since the last call. One that the server has paused cannot be heard. */
    checkPulse(): void {
        if (!this.hasAnswered && !this.socket.isPaused) {
            return this.socket.terminate();
        }
        this.hasAnswered = false;
        this.socket.ping();
    }

    close(code: number): void {
        this.socket.close(code);
        // The phone's goodbye must be read for the socket to end.
        this.socket.resume();
    }
}
