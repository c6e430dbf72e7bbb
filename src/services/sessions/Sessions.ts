import type {ServerFrame} from '@noshnod/contract';
import SessionActions from './SessionActions';
import type {SessionParts} from './SessionParts';
import SessionReplica, {SESSIONS_FOLDER, storedSessionSchema} from './SessionReplica';

// An app can stay in memory for weeks, and each session that it follows costs a snapshot at every reconnect.
const FOLLOW_ENDED_FOR_MS = 60 * 60_000;

/** The sessions that this phone follows: every active one of the account, and any that a screen has opened. */
export default class Sessions {
    private readonly replicas = new Map<string, SessionReplica>();

    constructor(private readonly parts: SessionParts) {
        parts.outbox.entries.subscribe(() => this.replicas.forEach(replica => replica.derive()));
    }

    async restore(): Promise<void> {
        const {storage, outbox} = this.parts;
        const withUnsentWork = new Set(outbox.entries.getState().map(({operation}) => operation.sessionId));
        withUnsentWork.forEach(sessionId => this.get(sessionId));
        for (const key of await storage.keys(SESSIONS_FOLDER)) {
            const stored = await storage.read(key, storedSessionSchema);
            const session = stored?.snapshot.session;
            if (stored && session && (session.status === 'active' || withUnsentWork.has(session.id))) {
                this.get(session.id).restore(stored);
            } else {
                void storage.removeItem(key);
            }
        }
    }

    /** Starts following the session if need be. */
    get(sessionId: string): SessionReplica {
        let replica = this.replicas.get(sessionId);
        if (!replica) {
            replica = new SessionReplica(sessionId, this.parts);
            this.replicas.set(sessionId, replica);
            replica.subscribe();
        }
        replica.wantedAt = Date.now();
        return replica;
    }

    actionsIn(sessionId: string): SessionActions {
        return new SessionActions(this.get(sessionId), this.parts.outbox);
    }

    receive(frame: ServerFrame): void {
        switch (frame.type) {
            case 'ready':
            case 'resync':
                this.forgetBygones();
                this.replicas.forEach(replica => replica.subscribe());
                return frame.activeSessionIds.forEach(sessionId => this.get(sessionId));
            case 'heartbeat':
                return this.replicas.forEach(replica => replica.askAgainIfWaiting());
            case 'session.started':
                // A member who was turned away earlier may have been added now.
                this.replicas.get(frame.sessionId)?.subscribe();
                this.get(frame.sessionId);
                return;
            case 'snapshot':
                return this.replicas.get(frame.snapshot.session.id)?.receiveSnapshot(frame.snapshot);
            case 'update':
                return this.replicas.get(frame.sessionId)?.receiveUpdate(frame);
            case 'unsubscribed':
                return this.replicas.get(frame.sessionId)?.deny(frame.error);
            case 'group.changed':
            case 'group.removed':
                return this.inGroup(frame.groupId).forEach(replica => replica.reload());
            case 'account.changed':
                return this.replicas.forEach(replica => replica.reload());
        }
    }

    close(): void {
        this.replicas.forEach(replica => replica.close());
    }

    private forgetBygones(): void {
        for (const replica of this.replicas.values()) {
            const {view, denial} = replica.state.getState();
            if ((denial || view?.session.status === 'ended') && Date.now() - replica.wantedAt > FOLLOW_ENDED_FOR_MS) {
                this.replicas.delete(replica.id);
                void this.parts.storage.removeItem(SESSIONS_FOLDER + replica.id);
            }
        }
    }

    /** A session that is still loading, or was denied, may belong to this group too. */
    private inGroup(groupId: string): SessionReplica[] {
        return [...this.replicas.values()].filter(replica => {
            const {view} = replica.state.getState();
            return !view || view.session.groupId === groupId;
        });
    }
}
