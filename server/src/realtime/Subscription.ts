import type {Answer, Snapshot} from '@noshnod/contract';
import {eventsBetween, mayWait} from '../factories/session/eventsBetween';
import type {SessionState} from '../rules/session/SessionState';
import type {Client} from './Client';

/** One socket's place in one session: the state that it was last sent, and what it is owed. */
export default class Subscription {
    /** Null while a snapshot is being taken. */
    sent: SessionState | null = null;
    latest: SessionState | null = null;
    answers: Answer[] = [];

    constructor(
        readonly client: Client,
        readonly sessionId: string,
    ) {}

    learn(state: SessionState): void {
        if (state.version > (this.latest?.version ?? -1)) {
            this.latest = state;
        }
    }

    /** Two snapshots can be under way at once, and the older one must not take the phone back. */
    async sendSnapshot(state: SessionState, snapshot: Snapshot): Promise<void> {
        if (state.version >= (this.sent?.version ?? 0)) {
            this.sent = state;
            await new Promise<void>(resolve => this.client.line.send({type: 'snapshot', snapshot}, resolve));
        }
    }

    /**
     * Sends the answers and every event since the last frame, provided that something among them is urgent, that there
     * is anything at all, or always. Tells whether events are left waiting.
     */
    sendUpdate(when: 'urgent' | 'anything' | 'always'): boolean {
        const {sent, latest, answers, client, sessionId} = this;
        if (!sent || !latest || (sent === latest && answers.length === 0 && when !== 'always')) {
            return false;
        }
        const events = eventsBetween(sent, latest, client);
        const isDue =
            when === 'always' || answers.length > 0 || (when === 'urgent' ? !events.every(mayWait) : events.length > 0);
        if (!isDue) {
            return events.length > 0;
        }
        client.line.send({
            type: 'update',
            sessionId,
            fromVersion: sent.version,
            toVersion: latest.version,
            events,
            answers,
        });
        this.sent = latest;
        this.answers = [];
        return false;
    }
}
