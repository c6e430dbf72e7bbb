import {countSchema, instantSchema, type Restaurant, type SessionEvent, type Snapshot} from '@noshnod/contract';
import {z} from 'zod';
import {applyEvent} from './applyEvent';
import {remainingCards} from './deck';
import {isReflectedIn, type OutboxEntry} from './OutboxEntry';

/** Where this phone's user stands in a session. The server never hears of it. */
export const bookmarksSchema = z.object({
    /** The card on top and the one beneath it, once the user has seen them. */
    pinnedIds: z.array(z.string()),
    lastReadMessageId: countSchema,
    messageDraft: z.string(),
    seenDecidedAt: instantSchema.nullable(),
});
export type Bookmarks = z.infer<typeof bookmarksSchema>;

export const NO_BOOKMARKS: Bookmarks = {pinnedIds: [], lastReadMessageId: 0, messageDraft: '', seenDecidedAt: null};

export interface UnsentMessage {
    clientId: string;
    text: string;
    queuedAt: string;
    state: 'sending' | 'sent' | 'failed';
}

/** What the screens show: the server's state with the outbox laid over it. */
export interface SessionView extends Snapshot, Bookmarks {
    userId: string;
    /** The cards still to swipe, top first. */
    cards: Restaurant[];
    /** This user's messages that `messages` does not hold yet. */
    unsentMessages: UnsentMessage[];
}

// Totals and matches are the server's to work out, so an unsent swipe moves only the deck.
function expectedEvents({operation}: OutboxEntry): SessionEvent[] {
    if (operation.type === 'swipe') {
        const {clientId, restaurantId, decision, hide} = operation;
        return [{type: 'swipe.recorded', swipe: {clientId, restaurantId, decision, hide}}];
    }
    return operation.type === 'undo' ? [{type: 'swipe.undone', swipeClientId: operation.swipeClientId}] : [];
}

const MESSAGE_STATES = {accepted: 'sent', refused: 'failed'} as const;

function unsentMessagesOf({operation, queuedAt, answer}: OutboxEntry, {messages}: Snapshot): UnsentMessage[] {
    const {clientId} = operation;
    if (operation.type !== 'chat.send' || messages.some(message => message.clientId === clientId)) {
        return [];
    }
    return [{clientId, queuedAt, text: operation.text, state: answer ? MESSAGE_STATES[answer.status] : 'sending'}];
}

export function deriveView(
    userId: string,
    snapshot: Snapshot,
    outbox: readonly OutboxEntry[],
    bookmarks: Bookmarks,
): SessionView {
    const pending = outbox.filter(
        entry => entry.operation.sessionId === snapshot.session.id && !isReflectedIn(entry, snapshot.version),
    );
    const expected = pending.flatMap(expectedEvents).reduce(applyEvent, snapshot);
    return {
        ...expected,
        ...bookmarks,
        userId,
        cards: remainingCards(expected, expected.session.favoritesFirst, bookmarks.pinnedIds),
        unsentMessages: pending.flatMap(entry => unsentMessagesOf(entry, snapshot)),
    };
}
