import type {Message} from '@noshnod/contract';
import groupBy from 'lodash/groupBy';
import map from 'lodash/map';
import partition from 'lodash/partition';
import type Session from '../../entities/Session';
import type {Card, Ledger, Seat, SessionState, SwipeRecord} from '../../rules/session/SessionState';
import {recount} from '../../rules/session/tally';

/** A session's rows in the other tables. Times are epoch milliseconds. */
export interface SessionRows {
    participants: Seat[];
    cards: {restaurantId: string; matchedAt: number | null}[];
    swipes: (SwipeRecord & {userId: string})[];
    messageClientIds: Record<string, string[]>;
    recentMessages: (Omit<Message, 'sentAt'> & {sentAt: number})[];
}

const NO_ROWS: SessionRows = {participants: [], cards: [], swipes: [], messageClientIds: {}, recentMessages: []};

function toLedgers({swipes, messageClientIds}: SessionRows): Map<string, Ledger> {
    const swipesByUser = groupBy(swipes, 'userId');
    return new Map(
        Object.keys({...swipesByUser, ...messageClientIds}).map(userId => {
            const own = swipesByUser[userId] ?? [];
            const undos = own.filter(swipe => swipe.undoClientId).length;
            return [userId, {swipes: own, undos, messageClientIds: messageClientIds[userId] ?? []}];
        }),
    );
}

function toCards({cards, swipes}: SessionRows): Card[] {
    const standing = groupBy(
        swipes.filter(swipe => !swipe.undoClientId),
        'restaurantId',
    );
    return cards.map(({restaurantId, matchedAt}) => {
        const [likes, passes] = partition(standing[restaurantId], {decision: 'like'});
        return {
            restaurantId,
            likedBy: map(likes, 'userId'),
            passedBy: map(passes, 'userId'),
            likes: 0,
            passes: 0,
            matchedAt,
        };
    });
}

export function toSessionState(session: Session, rows = NO_ROWS): SessionState {
    const {decidedRestaurantId: restaurantId, decidedAt, decisionDrawn: drawn} = session;
    const uncounted: SessionState = {
        id: session.id,
        groupId: session.groupId,
        version: session.version,
        status: session.status,
        favoritesFirst: session.favoritesFirst,
        hostId: session.hostId,
        hostActiveAt: session.hostActiveAt.getTime(),
        endsAt: session.endsAt.getTime(),
        endedAt: session.endedAt?.getTime() ?? null,
        participants: rows.participants,
        joinRequestIds: session.joinRequestIds,
        ledgers: toLedgers(rows),
        deals: session.deals,
        cards: toCards(rows),
        everMatchedIds: session.everMatchedIds,
        decision: restaurantId && decidedAt ? {restaurantId, drawn, decidedAt: decidedAt.getTime()} : null,
        lastMessageId: session.lastMessageId,
        recentMessages: rows.recentMessages.map(message => ({
            ...message,
            sentAt: new Date(message.sentAt).toISOString(),
        })),
    };
    // Totals are not stored. Matches are, and keep their times.
    return recount(uncounted, session.startedAt.getTime());
}
