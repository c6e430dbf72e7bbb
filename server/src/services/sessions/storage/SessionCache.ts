import {EventEmitter} from 'node:events';
import DataLoader from 'dataloader';
import {LRUCache} from 'lru-cache';
import type {DataSource} from 'typeorm';
import {notInSession} from '../../../rules/session/guards';
import type {SessionState} from '../../../rules/session/SessionState';
import {loadStates} from './loadStates';

const MOST_SESSIONS = 20_000;
const MOST_PER_QUERY = 200;

interface Events {
    /** This server has learned of a committed state that is newer than any it held. */
    advanced: [state: SessionState];
    deleted: [sessionId: string];
}

/** The committed states that this server knows. Any may be out of date, so none is used without checking its version. */
export default class SessionCache extends EventEmitter<Events> {
    private readonly states = new LRUCache<string, SessionState>({max: MOST_SESSIONS});
    private readonly reader = new DataLoader((ids: readonly string[]) => this.refresh(ids), {
        cache: false,
        maxBatchSize: MOST_PER_QUERY,
    });

    constructor(private readonly db: DataSource) {
        super();
    }

    peek(sessionId: string): SessionState | undefined {
        return this.states.get(sessionId);
    }

    /** The state as the database has it now. */
    async read(sessionId: string): Promise<SessionState> {
        const state = await this.reader.load(sessionId);
        if (!state) {
            throw notInSession();
        }
        return state;
    }

    /** Checks these sessions' versions in one query, and loads those that have moved on. */
    async refresh(sessionIds: readonly string[]): Promise<(SessionState | undefined)[]> {
        const stored = await this.db.query<{id: string; version: number}[]>(
            'SELECT id, version FROM sessions WHERE id = ANY($1)',
            [sessionIds],
        );
        const staleIds = stored.filter(({id, version}) => version > (this.peek(id)?.version ?? -1)).map(({id}) => id);
        (await loadStates(this.db.manager, staleIds)).forEach(state => this.remember(state));

        const storedIds = new Set(stored.map(({id}) => id));
        for (const sessionId of sessionIds.filter(id => !storedIds.has(id))) {
            this.states.delete(sessionId);
            this.emit('deleted', sessionId);
        }
        return sessionIds.map(id => this.peek(id));
    }

    remember(state: SessionState): void {
        if (state.version > (this.peek(state.id)?.version ?? -1)) {
            this.states.set(state.id, state);
            this.emit('advanced', state);
        }
    }
}
