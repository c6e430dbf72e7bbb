import {closeCodes} from '@noshnod/contract';
import type {WebSocket} from 'ws';

const FRAMES_BEFORE_PAUSE = 100;

/** The receiving side of one socket. It hands over one frame at a time, and stops reading while they pile up. */
export default class Inbox {
    private readonly frames: string[] = [];
    private isWorking = false;
    private isStopped = false;

    constructor(
        private readonly socket: WebSocket,
        private readonly handle: (text: string) => Promise<void>,
    ) {
        socket.on('message', (data, isBinary) =>
            isBinary ? socket.close(closeCodes.binaryFrame) : this.add(data.toString()),
        );
    }

    /** No later frame is handled. The phone sends again whatever got no answer. */
    stop(): void {
        this.isStopped = true;
        this.frames.length = 0;
    }

    private add(text: string): void {
        if (this.isStopped) {
            return;
        }
        if (this.frames.push(text) >= FRAMES_BEFORE_PAUSE) {
            this.socket.pause();
        }
        if (!this.isWorking) {
            void this.work();
        }
    }

    private async work(): Promise<void> {
        this.isWorking = true;
        for (let text = this.frames.shift(); text !== undefined; text = this.frames.shift()) {
            await this.handle(text);
        }
        this.isWorking = false;
        if (this.socket.isPaused) {
            this.socket.resume();
        }
    }
}
