import {randomUUID} from 'node:crypto';
import {EventEmitter, once} from 'node:events';
import {setTimeout as sleep} from 'node:timers/promises';
import type {UserEvent} from '@noshnod/contract';
import throttle from 'lodash/throttle';
import type {Logger} from 'pino';
import type {DataSource} from 'typeorm';
import Listener, {CHANNEL} from './Listener';
import {pack, unpack} from './payloads';
import RollCall from './RollCall';

const BATCH_MS = 20;
const RETRY_MS = 500;
// One outage shows in several ways, and a commit that it cut off may still be landing.
const SETTLE_MS = 1000;

export type News =
    | {type: 'committed'; sessionId: string}
    | {type: 'told'; userId: string; event: UserEvent; deviceToken?: string}
    | {type: 'revoked'; signInId: string};

interface Events {
    news: [news: News];
    /** Some news never arrived, and nobody knows which. */
    missed: [];
}

/** The other servers on this database. News goes out in batches after the commit, never within a transaction. */
export default class Peers extends EventEmitter<Events> {
    private readonly id = randomUUID();
    /** News as JSON, and the words `alive`, `leaving` and `missed`. */
    private readonly unsent = new Set<string>();
    private readonly noteMissed = throttle(() => this.emit('missed'), SETTLE_MS, {leading: false});
    private readonly rollCall: RollCall;
    private sending: Promise<void> | null = null;
    private listener: Listener | null = null;
    private pulse?: NodeJS.Timeout;

    constructor(
        private readonly db: DataSource,
        private readonly log: Logger,
        private readonly longestSilenceMs: number,
    ) {
        super();
        // A server can die between a commit and its news.
        this.rollCall = new RollCall(longestSilenceMs, this.noteMissed);
    }

    async listen(): Promise<void> {
        this.listener = new Listener(this.db, this.log).on('payload', payload => this.receive(payload));
        await once(this.listener, 'listening');
        this.listener.on('listening', this.noteMissed);
        this.send('alive');
        // A server hears its own pulse too, so its listening connection is silent only when it has stalled.
        this.pulse = setInterval(() => this.send('alive'), this.longestSilenceMs / 3);
    }

    publish(news: News): void {
        this.send(JSON.stringify(news));
    }

    /** Has every server catch up, this one included, as soon as the database can be reached. */
    reportLostNews(): void {
        this.send('missed');
    }

    async close(): Promise<void> {
        clearInterval(this.pulse);
        await this.listener?.close();
        this.listener = null;
        this.rollCall.close();
        this.noteMissed.cancel();
        this.send('leaving');
        await this.sending;
    }

    private receive(payload: string): void {
        const {senderId, items} = unpack(payload);
        if (items.includes('missed')) {
            this.noteMissed();
        }
        try {
            if (senderId !== this.id) {
                items.forEach(item => this.hear(senderId, item));
            }
        } catch (error) {
            this.log.error({err: error}, 'unreadable news from another server');
        }
    }

    private hear(senderId: string, item: string): void {
        if (item === 'alive') {
            // A newcomer should not have to wait a whole pulse to learn of this server.
            if (!this.rollCall.knows(senderId)) {
                this.send('alive');
            }
            this.rollCall.markPresent(senderId);
        } else if (item === 'leaving') {
            this.rollCall.excuse(senderId);
        } else if (item !== 'missed') {
            this.emit('news', JSON.parse(item));
        }
    }

    private send(item: string): void {
        this.unsent.add(item);
        this.sending ??= this.sendAll();
    }

    private async sendAll(): Promise<void> {
        while (this.unsent.size > 0) {
            const payloads = pack(this.id, this.unsent);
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
                    this.reportLostNews();
                    await sleep(RETRY_MS);
                }
            }
        }
        this.sending = null;
    }
}
