import {randomUUID} from 'node:crypto';
import {EventEmitter, once} from 'node:events';
import {setTimeout as sleep} from 'node:timers/promises';
import type {UserEvent} from '@noshnod/contract';
import type {Logger} from 'pino';
import type {DataSource} from 'typeorm';
import Listener, {CHANNEL} from './Listener';

// PostgreSQL takes less than 8,000 bytes, and the sender's id needs some of them.
const PAYLOAD_BYTES = 7900;
const BATCH_MS = 20;
const RETRY_MS = 500;

export type News =
    | {type: 'committed'; sessionId: string}
    | {type: 'told'; userId: string; event: UserEvent; deviceToken?: string}
    | {type: 'revoked'; signInId: string}
    // Some news never arrived, and nobody knows which.
    | {type: 'missed'};

function pack(items: readonly string[]): string[][] {
    const payloads: string[][] = [];
    let room = 0;
    for (const item of items) {
        const bytes = Buffer.byteLength(item) + 1;
        if (bytes > room) {
            payloads.push([]);
            room = PAYLOAD_BYTES;
        }
        payloads.at(-1)?.push(item);
        room -= bytes;
    }
    return payloads;
}

/** The other servers on this database. News goes out in batches after the commit, never within a transaction. */
export default class Peers extends EventEmitter<{news: [News]}> {
    private readonly id = randomUUID();
    private readonly unsent = new Set<string>();
    private sending: Promise<void> | null = null;
    private listener: Listener | null = null;

    constructor(
        private readonly db: DataSource,
        private readonly log: Logger,
    ) {
        super();
    }

    async listen(): Promise<void> {
        this.listener = new Listener(this.db, this.log, {
            onPayload: payload => this.receive(payload),
            onListening: () => this.emit('news', {type: 'missed'}),
        });
        await once(this, 'news');
    }

    publish(news: News): void {
        this.unsent.add(JSON.stringify(news));
        this.sending ??= this.sendAll();
    }

    async close(): Promise<void> {
        await this.listener?.close();
        this.listener = null;
        await this.sending;
    }

    private receive(payload: string): void {
        const [senderId, ...items] = payload.split('\n');
        try {
            if (senderId !== this.id) {
                items.forEach(item => this.emit('news', JSON.parse(item)));
            }
        } catch (error) {
            this.log.error({err: error}, 'unreadable news from another server');
        }
    }

    private async sendAll(): Promise<void> {
        while (this.unsent.size > 0) {
            const payloads = pack([...this.unsent]).map(items => [this.id, ...items].join('\n'));
            this.unsent.clear();
            try {
                await this.db.query('SELECT pg_notify($1, payload) FROM unnest($2::text[]) AS payload', [
                    CHANNEL,
                    payloads,
                ]);
                await sleep(BATCH_MS);
            } catch (error) {
                this.log.warn({err: error}, 'cannot reach the other servers');
                // It may have gone out after all, and sending it again could show a notification twice.
                if (this.listener) {
                    this.publish({type: 'missed'});
                    await sleep(RETRY_MS);
                }
            }
        }
        this.sending = null;
    }
}
