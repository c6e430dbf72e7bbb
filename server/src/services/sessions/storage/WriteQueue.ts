import {RECENT_MESSAGES, type SessionState} from '../../../rules/session/SessionState';
import type Refusal from '../../../utils/Refusal';
import type {Change, Order} from './planChange';

// While the database works on one commit, the server prepares the next.
export const COMMITS_AT_ONCE = 2;
// If one commit took everyone's orders, the phones, the server and the database would only work by turns.
const ORDERS_PER_COMMIT = 100;
// A commit's messages must all fit in the state that it stores.
const ORDERS_PER_TURN = RECENT_MESSAGES;

interface Ticket extends Order {
    resolve(state: SessionState): void;
    reject(error: unknown): void;
}

/** One session's orders, taken for a commit. The session gets no other turn until all of them are settled. */
export interface Turn {
    sessionId: string;
    orders: readonly Order[];
    /** Settles the next orders, as many as the change covers. */
    answer(change: Change): void;
    refuseNext(refusal: Refusal): void;
    /** Fails what is left, and what waits behind it, so that no order overtakes an earlier one. */
    fail(error: unknown): void;
}

/** Keeps each session's orders in line, and hands the sessions that are free to `commit`, many at a time. */
export default class WriteQueue {
    private readonly waiting = new Map<string, Ticket[]>();
    private readonly busyIds = new Set<string>();
    private commits = 0;
    private isScheduled = false;

    constructor(private readonly commit: (turns: Turn[]) => Promise<void>) {}

    add(sessionId: string, {userId, command}: Order): Promise<SessionState> {
        return new Promise((resolve, reject) => {
            const line = this.waiting.get(sessionId) ?? [];
            line.push({userId, command, resolve, reject});
            this.waiting.set(sessionId, line);
            this.schedule();
        });
    }

    /** Waits for the rest of the frames that the event loop has read. */
    private schedule(): void {
        if (!this.isScheduled) {
            this.isScheduled = true;
            setImmediate(() => this.commitWaiting());
        }
    }

    private async commitWaiting(): Promise<void> {
        this.isScheduled = false;
        const turns = this.commits < COMMITS_AT_ONCE ? this.takeTurns() : [];
        if (turns.length === 0) {
            return;
        }
        this.commits += 1;
        this.schedule();
        await this.commit(turns).catch(error => turns.forEach(turn => turn.fail(error)));
        this.commits -= 1;
        this.schedule();
    }

    private takeTurns(): Turn[] {
        const turns: Turn[] = [];
        let room = ORDERS_PER_COMMIT;
        for (const [sessionId, line] of this.waiting) {
            if (room > 0 && !this.busyIds.has(sessionId)) {
                room -= line.length;
                turns.push(this.takeTurn(sessionId));
            }
        }
        return turns;
    }

    private takeTurn(sessionId: string): Turn {
        const unsettled = this.take(sessionId, ORDERS_PER_TURN);
        this.busyIds.add(sessionId);
        const settle = (count: number): Ticket[] => {
            const tickets = unsettled.splice(0, count);
            if (tickets.length > 0 && unsettled.length === 0) {
                this.busyIds.delete(sessionId);
                this.schedule();
            }
            return tickets;
        };
        return {
            sessionId,
            orders: [...unsettled],
            answer: ({after, refusals}) =>
                settle(refusals.length).forEach((ticket, index) =>
                    refusals[index] ? ticket.reject(refusals[index]) : ticket.resolve(after),
                ),
            refuseNext: refusal => settle(1).forEach(ticket => ticket.reject(refusal)),
            fail: error =>
                [...settle(Infinity), ...this.take(sessionId, Infinity)].forEach(ticket => ticket.reject(error)),
        };
    }

    private take(sessionId: string, count: number): Ticket[] {
        const line = this.waiting.get(sessionId) ?? [];
        if (line.length <= count) {
            this.waiting.delete(sessionId);
        }
        return line.splice(0, count);
    }
}
