import differenceBy from 'lodash/differenceBy';
import {ledgerOf, type SessionState, type SwipeRecord} from '../../rules/session/SessionState';
import {changedSwipes} from './changedSwipes';
import {toInstant} from './instants';

export type RowKind =
    'session' | 'swipe' | 'hide' | 'unhide' | 'match' | 'unmatch' | 'seat' | 'unseat' | 'candidate' | 'message';

/** Every row names its session, so that it is left out when that session turns out to be out of date. */
type Emit = (kind: RowKind, row: {sessionId: string} & Record<string, unknown>) => void;
type Comparison = (before: SessionState, after: SessionState, emit: Emit) => void;

const session: Comparison = (_before, after, emit) =>
    emit('session', {
        sessionId: after.id,
        version: after.version,
        status: after.status,
        hostId: after.hostId,
        hostActiveAt: toInstant(after.hostActiveAt),
        endsAt: toInstant(after.endsAt),
        endedAt: toInstant(after.endedAt),
        deals: after.deals,
        joinRequestIds: after.joinRequestIds,
        everMatchedIds: after.everMatchedIds,
        lastMessageId: after.lastMessageId,
        decidedRestaurantId: after.decision?.restaurantId,
        decidedAt: toInstant(after.decision?.decidedAt ?? null),
        decisionDrawn: after.decision?.drawn ?? false,
    });

const swipes: Comparison = (before, after, emit) => {
    const sessionId = after.id;
    for (const [userId, ledger] of after.ledgers) {
        const hides: Record<string, SwipeRecord> = {};
        for (const {position, swipe} of changedSwipes(ledgerOf(before, userId), ledger)) {
            const {clientId, restaurantId, decision, hide, createdAt, undoClientId} = swipe;
            const undone = undoClientId !== null;
            emit('swipe', {
                sessionId,
                userId,
                position,
                clientId,
                restaurantId,
                decision,
                hide,
                createdAt: toInstant(createdAt),
                undone,
                undoClientId,
            });
            if (hide) {
                hides[restaurantId] = swipe;
            }
        }
        // Only a place's last hide counts, because one statement cannot both delete and insert a row.
        for (const {restaurantId, createdAt, undoClientId} of Object.values(hides)) {
            emit(undoClientId ? 'unhide' : 'hide', {sessionId, userId, restaurantId, hiddenAt: toInstant(createdAt)});
        }
    }
};

const cards: Comparison = (before, after, emit) =>
    after.cards.forEach((card, order) => {
        const stored = before.cards[order];
        if (card === stored) {
            return;
        }
        const row = {sessionId: after.id, restaurantId: card.restaurantId};
        if (!stored) {
            emit('candidate', {...row, order});
        }
        if (card.matchedAt !== (stored?.matchedAt ?? null)) {
            emit(card.matchedAt === null ? 'unmatch' : 'match', {...row, matchedAt: toInstant(card.matchedAt)});
        }
    });

const participants: Comparison = (before, after, emit) => {
    if (before.participants === after.participants) {
        return;
    }
    for (const seat of after.participants.filter(other => !before.participants.includes(other))) {
        emit('seat', {sessionId: after.id, ...seat, joinedAt: toInstant(seat.joinedAt)});
    }
    for (const {userId} of differenceBy(before.participants, after.participants, 'userId')) {
        emit('unseat', {sessionId: after.id, userId});
    }
};

const messages: Comparison = (before, after, emit) =>
    after.recentMessages.filter(({id}) => id > before.lastMessageId).forEach(message => emit('message', message));

/** The rows that turn a stored state into one that the rules derived from it. */
export function rowsBetween(before: SessionState, after: SessionState, emit: Emit): void {
    for (const compare of [session, swipes, cards, participants, messages]) {
        compare(before, after, emit);
    }
}
