import differenceBy from 'lodash/differenceBy';
import {ledgerOf, type Ledger, type SessionState, type SwipeRecord} from '../../rules/session/SessionState';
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

const hidesOf = ({swipes}: Ledger): SwipeRecord[] => swipes.filter(swipe => swipe.hide && !swipe.undoClientId);

const swipes: Comparison = (before, after, emit) => {
    const sessionId = after.id;
    for (const [userId, ledger] of after.ledgers) {
        const stored = ledgerOf(before, userId);
        if (stored.swipes === ledger.swipes) {
            continue;
        }
        ledger.swipes.forEach((swipe, position) => {
            if (swipe !== stored.swipes[position]) {
                emit('swipe', {
                    sessionId,
                    userId,
                    position,
                    ...swipe,
                    createdAt: toInstant(swipe.createdAt),
                    undone: swipe.undoClientId !== null,
                });
            }
        });
        const [hidden, hiding] = [hidesOf(stored), hidesOf(ledger)];
        for (const {restaurantId, createdAt} of differenceBy(hiding, hidden, 'restaurantId')) {
            emit('hide', {sessionId, userId, restaurantId, hiddenAt: toInstant(createdAt)});
        }
        for (const {restaurantId} of differenceBy(hidden, hiding, 'restaurantId')) {
            emit('unhide', {sessionId, userId, restaurantId});
        }
    }
};

const cards: Comparison = (before, {id: sessionId, cards: afterCards}, emit) =>
    afterCards.forEach(({restaurantId, matchedAt}, order) => {
        const stored = before.cards[order];
        if (!stored) {
            emit('candidate', {sessionId, restaurantId, order});
        }
        if (matchedAt !== (stored?.matchedAt ?? null)) {
            emit(matchedAt === null ? 'unmatch' : 'match', {sessionId, restaurantId, matchedAt: toInstant(matchedAt)});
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
