import {closeCodes, type Answer} from '@noshnod/contract';
import pLimit from 'p-limit';
import {needsSnapshot} from '../factories/session/eventsBetween';
import {notInSession, requireSeat} from '../rules/session/guards';
import {seatOf, type SessionState} from '../rules/session/SessionState';
import type {Context} from '../services/Context';
import {takeSnapshot} from '../services/sessions/takeSnapshot';
import Refusal from '../utils/Refusal';
import Batch from '../utils/scheduling/Batch';
import type {Client} from './Client';
import SetMap from './SetMap';
import Subscription from './Subscription';

const TOTALS_WAIT_MS = 100;
// After a restart every phone asks at once, which must not crowd requests out of the database's connections.
const SNAPSHOTS_AT_ONCE = 4;

/** This server's subscribers, and when each is sent what. */
export default class Subscriptions {
    readonly bySession = new SetMap<Subscription>();
    private readonly inTurn = pLimit(SNAPSHOTS_AT_ONCE);
    // Frames wait for the end of the event loop's turn, so that the next commit is under way while they are sent.
    private readonly due = new Batch<Subscription>(setImmediate, subscription => this.update(subscription, 'urgent'));
    private readonly held = new Batch<Subscription>(
        flush => setTimeout(flush, TOTALS_WAIT_MS).unref(),
        subscription => this.update(subscription, 'anything'),
    );

    constructor(private readonly context: Context) {
        context.sessions.on('advanced', state => this.advance(state));
        context.sessions.on('deleted', sessionId =>
            [...this.bySession.get(sessionId)].forEach(subscription => this.turnAway(subscription)),
        );
    }

    /** Resolves once the snapshot is written, so that a slow phone is not sent many at once. */
    async subscribe(client: Client, sessionId: string): Promise<void> {
        const subscription = client.subscriptions.get(sessionId) ?? new Subscription(client, sessionId);
        // It is listed first, so that it learns of commits that land while the snapshot is taken.
        client.subscriptions.set(sessionId, subscription);
        this.bySession.add(sessionId, subscription);
        subscription.sent = null;
        try {
            const state = await this.context.sessions.read(sessionId);
            const snapshot = await this.inTurn(
                async () => client.line.isOpen && takeSnapshot(this.context, state, client.userId),
            );
            if (!snapshot) {
                return;
            }
            subscription.learn(state);
            requireSeat(subscription.latest ?? state, client.userId);
            this.due.add(subscription);
            await subscription.sendSnapshot(state, snapshot);
        } catch (error) {
            if (error instanceof Refusal) {
                return this.turnAway(subscription);
            }
            this.context.log.error({err: error}, 'taking a snapshot failed');
            client.line.close(closeCodes.tryAgainLater);
        }
    }

    unsubscribe(client: Client, sessionId: string): void {
        const subscription = client.subscriptions.get(sessionId);
        if (subscription) {
            client.subscriptions.delete(sessionId);
            this.bySession.delete(sessionId, subscription);
            subscription.answers.forEach(answer => this.answer(client, sessionId, answer));
        }
    }

    answer(client: Client, sessionId: string, answer: Answer): void {
        const subscription = client.subscriptions.get(sessionId);
        if (subscription) {
            subscription.answers.push(answer);
            this.due.add(subscription);
        } else {
            client.line.send({type: 'answers', answers: [answer]});
        }
    }

    /** Sends a frame for each of the client's subscriptions, with whatever it is owed. */
    flush(client: Client): void {
        client.subscriptions.forEach(subscription => this.update(subscription, 'always'));
    }

    private advance(state: SessionState): void {
        for (const subscription of this.bySession.get(state.id)) {
            subscription.learn(state);
            this.due.add(subscription);
        }
    }

    private update(subscription: Subscription, when: Parameters<Subscription['sendUpdate']>[0]): void {
        const {client, sessionId, sent, latest} = subscription;
        if (!sent || !latest || client.subscriptions.get(sessionId) !== subscription) {
            return;
        }
        if (!seatOf(latest, client.userId)) {
            this.turnAway(subscription);
        } else if (needsSnapshot(sent, latest, client)) {
            void this.subscribe(client, sessionId);
        } else if (subscription.sendUpdate(when)) {
            this.held.add(subscription);
        }
    }

    private turnAway({client, sessionId}: Subscription): void {
        if (client.subscriptions.has(sessionId)) {
            this.unsubscribe(client, sessionId);
            client.line.send({type: 'unsubscribed', sessionId, error: notInSession().problem});
        }
    }
}
