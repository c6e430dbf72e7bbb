import type {Logger} from 'pino';
import type {DataSource} from 'typeorm';
import {notInSession} from '../../../rules/session/guards';
import type {SessionState} from '../../../rules/session/SessionState';
import type {Clock} from '../../../utils/clock';
import {isOutage} from '../../../utils/database/isOutage';
import {isRejectedData} from '../../../utils/database/isRejectedData';
import {transact, type Transaction} from '../../../utils/database/transact';
import Refusal from '../../../utils/Refusal';
import {loadStates} from './loadStates';
import {planChange, type Change, type Order} from './planChange';
import type SessionCache from './SessionCache';
import {storeChanges} from './storeChanges';
import WriteQueue, {type Turn} from './WriteQueue';

interface Parts {
    db: DataSource;
    /** Connections that no request can take, so that a burst of requests cannot stall swipes. */
    reservedDb: DataSource;
    sessions: SessionCache;
    clock: Clock;
    log: Logger;
    onCommit(change: Change): void;
}

/** The one writer of sessions. Orders that arrive during a commit share the next one. */
export default class SessionWriter {
    private readonly queue = new WriteQueue(turns => this.commit(turns));

    constructor(private readonly parts: Parts) {}

    /**
     * Resolves after the commit, to a state that holds the order's effect. A Refusal is final. After any other error
     * the order may or may not have been applied, and none that was waiting behind it has been.
     */
    submit(sessionId: string, order: Order): Promise<SessionState> {
        return this.queue.add(sessionId, order);
    }

    /** For an order that must commit together with something else. `state` is locked, or only just inserted. */
    async submitWithin(transaction: Transaction, state: SessionState, order: Order): Promise<SessionState> {
        const {after, refusals} = await this.changeLocked(transaction, state, [order]);
        if (refusals[0]) {
            throw refusals[0];
        }
        return after;
    }

    /** Holds the session until the transaction ends, and gives its current state. */
    async lock({manager}: Transaction, sessionId: string): Promise<SessionState> {
        const [row] = await manager.query<{version: number}[]>(
            'SELECT version FROM sessions WHERE id = $1 FOR NO KEY UPDATE',
            [sessionId],
        );
        const cached = this.parts.sessions.peek(sessionId);
        const [state] = row?.version === cached?.version ? [cached] : await loadStates(manager, [sessionId]);
        if (!state) {
            throw notInSession();
        }
        return state;
    }

    private async commit(turns: Turn[]): Promise<void> {
        const storedIds = await this.commitTogether(turns).catch(error => {
            if (isOutage(error)) {
                throw error;
            }
            // One session may be to blame, and must not take the others with it.
            return new Set();
        });
        for (const turn of turns.filter(({sessionId}) => !storedIds.has(sessionId))) {
            this.commitAlone(turn, turn.orders).catch(error => turn.fail(error));
        }
    }

    /** Decides from cached states, and checks their versions in the statement that stores the results. */
    private async commitTogether(turns: Turn[]): Promise<Set<string>> {
        const {reservedDb, sessions, clock} = this.parts;
        const now = clock.now().getTime();
        const planned = turns.flatMap(turn => {
            const cached = sessions.peek(turn.sessionId);
            return cached ? {turn, ...planChange(cached, turn.orders, now)} : [];
        });
        const storedIds = await storeChanges(reservedDb.manager, planned);
        for (const change of planned.filter(({turn}) => storedIds.has(turn.sessionId))) {
            change.turn.answer(change);
            this.publish(change);
        }
        return storedIds;
    }

    /** For a session that is not cached, that another server has changed, or that may hold a bad order. */
    private async commitAlone(turn: Turn, orders: readonly Order[]): Promise<void> {
        try {
            turn.answer(
                await transact(this.parts.db, async transaction =>
                    this.changeLocked(transaction, await this.lock(transaction, turn.sessionId), orders),
                ),
            );
        } catch (error) {
            if (!isRejectedData(error)) {
                throw error;
            }
            if (orders.length === 1) {
                this.parts.log.error({err: error}, 'the database rejected a change to a session');
                return turn.refuseNext(new Refusal('internal', "That couldn't be saved. Try again."));
            }
            for (const order of orders) {
                await this.commitAlone(turn, [order]);
            }
        }
    }

    private async changeLocked(
        transaction: Transaction,
        state: SessionState,
        orders: readonly Order[],
    ): Promise<Change> {
        const change = planChange(state, orders, this.parts.clock.now().getTime());
        await storeChanges(transaction.manager, [change]);
        transaction.afterCommit(() => this.publish(change));
        return change;
    }

    private publish(change: Change): void {
        this.parts.sessions.remember(change.after);
        if (change.after !== change.before) {
            this.parts.onCommit(change);
        }
    }
}
