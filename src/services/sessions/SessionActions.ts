import {messageTextSchema, type Restaurant, type Swipe} from '@noshnod/contract';
import {nanoid} from 'nanoid/non-secure';
import {topCardIds} from '../../entities/session/deck';
import type {SessionView} from '../../entities/session/SessionView';
import type Outbox from './Outbox';
import type SessionReplica from './SessionReplica';

/** What a participant can do in a session without a connection. Each shows at once, and resolves when stored. */
export default class SessionActions {
    constructor(
        private readonly replica: SessionReplica,
        private readonly outbox: Outbox,
    ) {}

    topCard(): Restaurant | undefined {
        return this.view?.cards[0];
    }

    /** Does nothing for a card that is already swiped, so a gesture and a tap cannot both decide it. */
    async swipe(restaurantId: string, decision: Swipe['decision'], hide = false): Promise<void> {
        if (this.view?.cards.some(card => card.id === restaurantId)) {
            await this.outbox.add({type: 'swipe', ...this.newAddress(), restaurantId, decision, hide});
        }
    }

    /** "Don't suggest again". */
    hide(restaurantId: string): Promise<void> {
        return this.swipe(restaurantId, 'pass', true);
    }

    async undo(): Promise<void> {
        const swipe = this.view?.swipes.find(({clientId}) => clientId === this.view?.undoableClientId);
        if (swipe) {
            const topIds = this.topCardIds();
            const stored = this.outbox.add({type: 'undo', ...this.newAddress(), swipeClientId: swipe.clientId});
            this.replica.bookmark({pinnedIds: [swipe.restaurantId, ...topIds]});
            await stored;
        }
    }

    /** The deck is on the screen, so from now on its top cards keep their places. */
    pinTopCards(): void {
        if (this.view?.session.favoritesFirst && this.view.pinnedIds.length === 0) {
            this.replica.bookmark({pinnedIds: this.topCardIds()});
        }
    }

    keepDraft(messageDraft: string): void {
        this.replica.bookmark({messageDraft});
    }

    sendMessage(text: string): Promise<void> {
        return this.outbox.add({type: 'chat.send', ...this.newAddress(), text: messageTextSchema.parse(text)});
    }

    retryMessage(clientId: string): void {
        this.outbox.retry(clientId);
    }

    discardMessage(clientId: string): void {
        this.outbox.discard(clientId);
    }

    markChatRead(): void {
        const newestId = this.view?.messages.at(-1)?.id;
        if (newestId && newestId !== this.view?.lastReadMessageId) {
            this.replica.bookmark({lastReadMessageId: newestId});
        }
    }

    markDecisionSeen(): void {
        this.replica.bookmark({seenDecidedAt: this.view?.session.decision?.decidedAt ?? null});
    }

    private get view(): SessionView | null {
        return this.replica.state.getState().view;
    }

    private topCardIds(): string[] {
        return this.view ? topCardIds(this.view.cards) : [];
    }

    private newAddress(): {clientId: string; sessionId: string} {
        return {clientId: nanoid(), sessionId: this.replica.id};
    }
}
