import {once} from 'node:events';
import {setTimeout as sleep} from 'node:timers/promises';
import type {Client} from 'pg';
import type {Logger} from 'pino';
import type {DataSource} from 'typeorm';

export const CHANNEL = 'noshnod';
const PING_INTERVAL_MS = 10_000;
const RETRY_MS = 500;

interface Handlers {
    onPayload(payload: string): void;
    /** Whatever was sent before this call may have been missed. */
    onListening(): void;
}

/** Keeps a connection listening to the other servers, however often it drops or stalls. */
export default class Listener {
    private readonly closing = new AbortController();
    private readonly closed: Promise<void>;

    constructor(
        private readonly db: DataSource,
        private readonly log: Logger,
        private readonly handlers: Handlers,
    ) {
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
        const end = (): Promise<void> => client.end();
        let isAnswering = true;
        const pinger = setInterval(() => {
            if (!isAnswering) {
                return end();
            }
            isAnswering = false;
            return client.query('SELECT 1').then(() => (isAnswering = true), end);
        }, PING_INTERVAL_MS);
        try {
            client.on('notification', ({payload = ''}) => this.handlers.onPayload(payload));
            await client.query(`LISTEN ${CHANNEL}`);
            this.handlers.onListening();
            await once(client, 'end', {signal: this.closing.signal});
        } finally {
            clearInterval(pinger);
            // The pool must never hand out a connection that is still listening.
            void end();
        }
    }
}
