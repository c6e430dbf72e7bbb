import type {Answer, Operation, ServerFrame} from '@noshnod/contract';
import sortBy from 'lodash/sortBy';
import {createStore} from 'zustand/vanilla';
import {isReflectedIn, outboxEntrySchema, type OutboxEntry} from '../../entities/session/OutboxEntry';
import type AccountStorage from '../account/AccountStorage';
import type Socket from '../api/Socket';
import type RefusalNotices from './RefusalNotices';

// Each entry has a key of its own, so that adding one is cheap and damage to one costs no other.
const FOLDER = 'outbox/';

/** The only path for swipes, undos and messages, online or not. */
export default class Outbox {
    /** Oldest first. */
    readonly entries = createStore<readonly OutboxEntry[]>(() => []);
    private readonly unstoredIds = new Set<string>();
    private oldestAtLastHeartbeat?: OutboxEntry;

    constructor(
        private readonly storage: AccountStorage,
        private readonly socket: Socket,
        private readonly refusals: RefusalNotices,
    ) {}

    async restore(): Promise<void> {
        const keys = await this.storage.keys(FOLDER);
        const stored = await Promise.all(keys.map(key => this.storage.read(key, outboxEntrySchema)));
        this.entries.setState(
            sortBy(
                stored.filter(entry => entry !== null),
                'position',
            ),
            true,
        );
    }

    /** Takes effect at once, and resolves when stored. An operation that is already here moves to the end. */
    async add(operation: Operation): Promise<void> {
        const earlier = this.entries.getState();
        const entry = {
            operation,
            position: (earlier.at(-1)?.position ?? 0) + 1,
            queuedAt: new Date().toISOString(),
            answer: null,
        };
        const others = earlier.filter(other => other.operation.clientId !== operation.clientId);
        this.entries.setState([...others, entry], true);
        this.socket.send(operation);
        await Promise.all([this.storeMissed(), this.store(entry)]);
    }

    /** Tries again to store what a full disk could not take. */
    async storeMissed(): Promise<void> {
        const missed = this.entries.getState().filter(({operation}) => this.unstoredIds.has(operation.clientId));
        await Promise.all(missed.map(entry => this.store(entry)));
    }

    retry(clientId: string): void {
        const failed = this.entries.getState().find(({operation}) => operation.clientId === clientId);
        if (failed?.answer?.status === 'refused') {
            void this.add(failed.operation);
        }
    }

    discard(clientId: string): void {
        this.remove(({operation, answer}) => operation.clientId === clientId && answer?.status === 'refused');
    }

    /** The phone has stored the session at `version`, so the operations that it shows need not be kept. */
    release(sessionId: string, version: number): void {
        this.remove(entry => entry.operation.sessionId === sessionId && isReflectedIn(entry, version));
    }

    /** The account has lost the session, so the server would refuse whatever is left for it. */
    abandon(sessionId: string): void {
        const isForSession = ({operation}: OutboxEntry): boolean => operation.sessionId === sessionId;
        this.refusals.tellAbandoned(
            this.entries.getState().filter(entry => isForSession(entry) && !entry.answer).length,
        );
        this.remove(isForSession);
    }

    receive(frame: ServerFrame): void {
        if (frame.type === 'ready') {
            this.unanswered().forEach(({operation}) => this.socket.send(operation));
        } else if (frame.type === 'heartbeat') {
            this.noticeLostAnswer();
        } else if ((frame.type === 'update' || frame.type === 'answers') && frame.answers.length > 0) {
            this.settle(new Map(frame.answers.map(answer => [answer.clientId, answer])));
        }
    }

    /** An answer that changes no version leaves no gap when it is lost. */
    private noticeLostAnswer(): void {
        const [oldest] = this.unanswered();
        if (oldest && oldest === this.oldestAtLastHeartbeat) {
            this.socket.retryLater();
        }
        this.oldestAtLastHeartbeat = oldest;
    }

    private settle(answers: Map<string, Answer>): void {
        const settled = this.entries.getState().flatMap(entry => {
            const answer = answers.get(entry.operation.clientId);
            return answer ? this.keepAnswered({...entry, answer}) : entry;
        });
        this.entries.setState(settled, true);
        if (this.unanswered().length === 0) {
            this.refusals.finishFlush();
        }
    }

    /** An acceptance is not stored: after a restart the operation is sent again, and accepted again. */
    private keepAnswered(entry: OutboxEntry): OutboxEntry[] {
        const {operation, answer} = entry;
        if (answer?.status !== 'refused') {
            return [entry];
        }
        this.refusals.tell(operation, answer.error);
        // A refused message stays, marked as failed, because its text is the user's.
        if (operation.type === 'chat.send') {
            void this.store(entry);
            return [entry];
        }
        void this.storage.removeItem(FOLDER + operation.clientId);
        return [];
    }

    private unanswered(): OutboxEntry[] {
        return this.entries.getState().filter(entry => !entry.answer);
    }

    private async store(entry: OutboxEntry): Promise<void> {
        const {clientId} = entry.operation;
        this.unstoredIds.delete(clientId);
        if (!(await this.storage.write(FOLDER + clientId, entry))) {
            this.unstoredIds.add(clientId);
        }
    }

    private remove(isDone: (entry: OutboxEntry) => boolean): void {
        const done = this.entries.getState().filter(isDone);
        if (done.length > 0) {
            this.entries.setState(entries => entries.filter(entry => !isDone(entry)), true);
            done.forEach(({operation}) => this.storage.removeItem(FOLDER + operation.clientId));
        }
    }
}
