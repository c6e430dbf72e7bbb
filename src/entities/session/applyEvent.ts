import type {SessionEvent, Snapshot} from '@noshnod/contract';
import sortBy from 'lodash/sortBy';
import unionBy from 'lodash/unionBy';

/** The one reducer, for the server's events and for the outbox. It ignores a `clientId` that it already holds. */
export function applyEvent(snapshot: Snapshot, event: SessionEvent): Snapshot {
    return {...snapshot, ...changesFrom(snapshot, event)};
}

function mergeByCard<Item extends {restaurantId: string}>(held: Item[], changed: Item[]): Item[] {
    return sortBy(unionBy(changed, held, 'restaurantId'), 'restaurantId');
}

function changesFrom(snapshot: Snapshot, event: SessionEvent): Partial<Snapshot> {
    const {session, participants, swipes, totals, matches, messages} = snapshot;
    switch (event.type) {
        case 'swipe.recorded': {
            const {clientId, restaurantId} = event.swipe;
            const isHeld = swipes.some(swipe => swipe.clientId === clientId || swipe.restaurantId === restaurantId);
            return isHeld ? {} : {swipes: [...swipes, event.swipe], undoableClientId: clientId};
        }
        case 'swipe.undone':
            return event.swipeClientId === snapshot.undoableClientId
                ? {swipes: swipes.filter(swipe => swipe.clientId !== event.swipeClientId), undoableClientId: null}
                : {};
        case 'totals.changed':
            return {totals: mergeByCard(totals, event.totals).filter(total => total.likes || total.passes)};
        case 'progress.changed':
            return {
                participants: participants.map(
                    held => event.participants.find(({userId}) => userId === held.userId) ?? held,
                ),
            };
        case 'deadlines.changed':
            return {session: {...session, endsAt: event.endsAt, takeOverAt: event.takeOverAt}};
        case 'match.created':
            return {matches: mergeByCard(matches, [{restaurantId: event.restaurantId, matchedAt: event.matchedAt}])};
        case 'match.removed':
            return {matches: matches.filter(match => match.restaurantId !== event.restaurantId)};
        case 'chat.message':
            return event.message.id > (messages.at(-1)?.id ?? 0) ? {messages: [...messages, event.message]} : {};
        case 'roster.changed':
            return {
                session: {...session, hostId: event.hostId},
                participants: event.participants,
                joinRequestIds: event.joinRequestIds,
            };
        case 'decision.made':
            return {session: {...session, decision: event.decision}};
        case 'session.ended':
            return {session: {...session, status: 'ended', endedAt: event.endedAt}};
    }
}
