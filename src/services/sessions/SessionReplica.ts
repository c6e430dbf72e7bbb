import {snapshotSchema, type Problem, type Snapshot, type Update} from '@noshnod/contract';
import {replaceEqualDeep} from '@tanstack/react-query';
import throttle from 'lodash/throttle';
import {z} from 'zod';
import {createStore} from 'zustand/vanilla';
import {shallow} from 'zustand/vanilla/shallow';
import {keepOlderPages, newestPage} from '../../entities/chat/messages';
import {applyEvent} from '../../entities/session/applyEvent';
import {topCardIds} from '../../entities/session/deck';
import {sessionNews} from '../../entities/session/sessionNews';
import {
    bookmarksSchema,
    deriveView,
    NO_BOOKMARKS,
    type Bookmarks,
    type SessionView,
} from '../../entities/session/SessionView';
import type {SessionParts} from './SessionParts';

export const SESSIONS_FOLDER = 'sessions/';
const SAVE_INTERVAL_MS = 1000;

export const storedSessionSchema = z.object({snapshot: snapshotSchema, bookmarks: bookmarksSchema});

/** With neither, the first snapshot is still to come. */
export interface ReplicaState {
    view: SessionView | null;
    /** Why this account may not see the session. */
    denial: Problem | null;
}

/** The phone's copy of one session, kept in step with the server's and stored for offline use. */
export default class SessionReplica {
    readonly state = createStore<ReplicaState>(() => ({view: null, denial: null}));
    /** When a screen or the server last named this session. */
    wantedAt = 0;
    private snapshot: Snapshot | null = null;
    private bookmarks = NO_BOOKMARKS;
    private isAwaitingSnapshot = true;

    constructor(
        readonly id: string,
        private readonly parts: SessionParts,
    ) {}

    restore({snapshot, bookmarks}: z.infer<typeof storedSessionSchema>): void {
        this.snapshot = snapshot;
        this.bookmarks = bookmarks;
        this.derive();
    }

    subscribe(): void {
        this.isAwaitingSnapshot = true;
        this.parts.socket.send({type: 'subscribe', sessionId: this.id});
    }

    askAgainIfWaiting(): void {
        if (this.isAwaitingSnapshot && !this.state.getState().denial) {
            this.subscribe();
        }
    }

    /** For changes that no event describes: names, photos, blocks and deleted accounts. */
    reload(): void {
        this.snapshot &&= {...this.snapshot, ...newestPage(this.snapshot)};
        this.subscribe();
    }

    receiveSnapshot(fresh: Snapshot): void {
        const held = this.snapshot;
        this.isAwaitingSnapshot = false;
        // Parts that did not change keep their identity, so a routine reconnect renders nothing.
        this.advanceTo(held ? replaceEqualDeep(held, {...fresh, ...keepOlderPages(held, fresh)}) : fresh);
        this.save.flush();
    }

    /** A snapshot from a reply, which the socket may have overtaken. */
    offer(snapshot: Snapshot): void {
        if (!this.snapshot || snapshot.version > this.snapshot.version) {
            this.advanceTo(snapshot);
            this.save.flush();
        }
    }

    receiveUpdate({fromVersion, toVersion, events, answers}: Update): void {
        if (this.isAwaitingSnapshot) {
            return;
        }
        if (fromVersion !== this.snapshot?.version) {
            // The lost frame may have held answers too, which a snapshot alone would not bring back.
            this.parts.socket.retryLater();
        } else if (toVersion !== fromVersion || answers.length > 0) {
            this.advanceTo({...events.reduce(applyEvent, this.snapshot), version: toVersion});
        }
    }

    deny(denial: Problem): void {
        this.snapshot = null;
        this.bookmarks = NO_BOOKMARKS;
        this.isAwaitingSnapshot = true;
        this.state.setState({view: null, denial});
        void this.parts.storage.removeItem(SESSIONS_FOLDER + this.id);
        this.parts.outbox.abandon(this.id);
    }

    async loadOlderMessages(): Promise<void> {
        const oldestId = this.snapshot?.messages[0]?.id;
        const older = await this.parts.api('listMessages', {sessionId: this.id, before: oldestId?.toString()});
        if (this.snapshot && this.snapshot.messages[0]?.id === oldestId) {
            this.advanceTo({...this.snapshot, ...older, messages: [...older.messages, ...this.snapshot.messages]});
        }
    }

    bookmark(changes: Partial<Bookmarks>): void {
        this.bookmarks = {...this.bookmarks, ...changes};
        this.derive();
        this.save();
        this.save.flush();
    }

    derive(): void {
        if (!this.snapshot) {
            return;
        }
        const view = deriveView(this.parts.userId, this.snapshot, this.parts.outbox.entries.getState(), this.bookmarks);
        if (this.bookmarks.pinnedIds.length > 0) {
            this.bookmarks = {...this.bookmarks, pinnedIds: topCardIds(view.cards)};
        }
        const held = this.state.getState().view;
        // Arrays are compared by index, so a deck that has moved on would have every card copied.
        const base = shallow(held?.cards, view.cards) ? held : {...held, cards: view.cards};
        this.state.setState({view: replaceEqualDeep(base, view), denial: null});
    }

    close(): void {
        this.save.flush();
        this.save.cancel();
    }

    private advanceTo(snapshot: Snapshot): void {
        const before = this.snapshot;
        this.snapshot = snapshot;
        this.derive();
        this.save();
        const news = before ? sessionNews(before, snapshot, this.parts.userId) : [];
        news.forEach(toast => this.parts.toasts.show(toast));
        if (news.length > 0) {
            this.save.flush();
        }
    }

    /** Swipes and totals come in bursts, so they are saved together. Rarer changes flush this at once. */
    private readonly save = throttle(() => this.store(), SAVE_INTERVAL_MS, {leading: false});

    private async store(): Promise<void> {
        const {snapshot, bookmarks, parts} = this;
        const stored = snapshot && {snapshot: {...snapshot, ...newestPage(snapshot)}, bookmarks};
        if (stored && (await parts.storage.write(SESSIONS_FOLDER + this.id, stored))) {
            parts.outbox.release(this.id, snapshot.version);
        }
    }
}
