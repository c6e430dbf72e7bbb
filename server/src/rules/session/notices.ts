import {participantIdsOf, seatOf, type SessionState} from './SessionState';

/** Something worth a notification. `actorId` caused it, and so is not told. */
export type Notice = {actorId: string} & (
    | {kind: 'session'; userIds: string[]; isStart: boolean}
    | {kind: 'match'; restaurantId: string}
    | {kind: 'decision'; restaurantId: string}
    | {kind: 'chat'; text: string}
);

export function newcomerIds(before: SessionState, after: SessionState): string[] {
    if (before.participants === after.participants) {
        return [];
    }
    return participantIdsOf(after).filter(userId => !seatOf(before, userId));
}

/** `before` and `after` are one command apart. */
export function noticesBetween(before: SessionState, after: SessionState, actorId: string): Notice[] {
    const notices: Notice[] = after.everMatchedIds
        .slice(before.everMatchedIds.length)
        .map(restaurantId => ({kind: 'match', actorId, restaurantId}));
    const userIds = newcomerIds(before, after);
    if (userIds.length > 0) {
        notices.push({kind: 'session', actorId, userIds, isStart: before.status === 'setup'});
    }
    if (after.decision && after.decision !== before.decision) {
        notices.push({kind: 'decision', actorId, restaurantId: after.decision.restaurantId});
    }
    const message = after.recentMessages.at(-1);
    if (message && message.id > before.lastMessageId) {
        notices.push({kind: 'chat', actorId, text: message.text});
    }
    return notices;
}
