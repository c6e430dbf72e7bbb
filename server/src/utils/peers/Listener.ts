import {EventEmitter, once} from 'node:events';
import {setTimeout as sleep} from 'node:timers/promises';
import type {Client} from 'pg';
import type {Logger} from 'pino';
import type {DataSource} from 'typeorm';

export const CHANNEL = 'noshnod';
const RETRY_MS = 500;

interface Events {
    payload: [payload: string];
    /** Whatever was sent before this may have been missed. */
    listening: [];
}

/** Keeps a connection listening to the other servers, however often it drops. */
export default class Listener extends EventEmitter<Events> {
    private readonly closing = new AbortController();
    private readonly closed: Promise<void>;

    constructor(
        private readonly db: DataSource,
        private readonly log: Logger,
    ) {
        super();
        this.closed = this.keepListening();
    }

    close(): Promise<void> {
        this.closing.abort();
        return this.closed;
    }

    private async keepListening(): Promise<void> {
        const {signal} = this.closing;
        while (!signal.aborted) {
            const runner = this.db.createQueryRunner();
            try {
                await this.listenUntilLost(await runner.connect());
            } catch (error) {
                if (!signal.aborted) {
                    this.log.warn({err: error}, 'not hearing the other servers');
                }
            }
            await runner.release();
            await sleep(RETRY_MS, null, {signal}).catch(() => undefined);
        }
    }

    private async listenUntilLost(client: Client): Promise<void> {
        try {
            client.on('notification', ({payload = ''}) => this.emit('payload', payload));
            await client.query(`LISTEN ${CHANNEL}`);
            this.emit('listening');
            await once(client, 'end', {signal: this.closing.signal});
        } finally {
            // The pool must never hand out a connection that is still listening.
            void client.removeAllListeners('notification').end();
        }
    }
}
