import type {SessionEvent, Total} from '@noshnod/contract';
import isEqual from 'lodash/isEqual';
import {ledgerOf, seatOf, type SessionState} from '../../rules/session/SessionState';
import {droppableAt, progressOf, takeOverAt} from '../../rules/session/standing';
import {changedSwipes} from './changedSwipes';
import {toInstant} from './instants';
import {blur, toDeadlines, toDecision, toParticipant, toRoster, toSwipe, toTotal} from './sharedParts';

interface Viewer {
    userId: string;
    blockedIds: ReadonlySet<string>;
}

type Comparison = (before: SessionState, after: SessionState, viewer: Viewer) => SessionEvent[];

const ownSwipes: Comparison = (before, after, {userId}) => {
    const events: SessionEvent[] = [];
    for (const {swipe, isNew} of changedSwipes(ledgerOf(before, userId), ledgerOf(after, userId))) {
        if (isNew) {
            events.push({type: 'swipe.recorded', swipe: toSwipe(swipe)});
        }
        if (swipe.undoClientId) {
            events.push({type: 'swipe.undone', swipeClientId: swipe.clientId});
        }
    }
    return events;
};

const roster: Comparison = (before, after) => {
    if (
        before.hostId !== after.hostId ||
        !isEqual(before.participants, after.participants) ||
        !isEqual(before.joinRequestIds, after.joinRequestIds)
    ) {
        return [{type: 'roster.changed', hostId: after.hostId, ...toRoster(after)}];
    }
    const moved = after.participants.filter(
        seat =>
            progressOf(before, seat) !== progressOf(after, seat) ||
            blur(droppableAt(before, seat)) !== blur(droppableAt(after, seat)),
    );
    return moved.length > 0
        ? [{type: 'progress.changed', participants: moved.map(seat => toParticipant(after, seat))}]
        : [];
};

const totalsAndMatches: Comparison = (before, after) => {
    const totals: Total[] = [];
    const matchEvents: SessionEvent[] = [];
    after.cards.forEach((card, index) => {
        const sent = before.cards[index];
        if (!sent || sent === card) {
            return;
        }
        const {restaurantId, matchedAt} = card;
        if (sent.likes !== card.likes || (after.favoritesFirst && sent.passes !== card.passes)) {
            totals.push(toTotal(after, card));
        }
        if (sent.matchedAt !== matchedAt && sent.matchedAt !== null) {
            matchEvents.push({type: 'match.removed', restaurantId});
        }
        if (sent.matchedAt !== matchedAt && matchedAt !== null) {
            matchEvents.push({type: 'match.created', restaurantId, matchedAt: toInstant(matchedAt)});
        }
    });
    return totals.length > 0 ? [{type: 'totals.changed', totals}, ...matchEvents] : matchEvents;
};

const chat: Comparison = (before, after, {blockedIds}) =>
    after.recentMessages
        .filter(({id, senderId}) => id > before.lastMessageId && !blockedIds.has(senderId))
        .map(message => ({type: 'chat.message', message}));

const lifecycle: Comparison = (before, after) => {
    const events: SessionEvent[] = [];
    const decision = isEqual(before.decision, after.decision) ? null : toDecision(after);
    if (decision) {
        events.push({type: 'decision.made', decision});
    }
    if (blur(before.endsAt) !== blur(after.endsAt) || blur(takeOverAt(before)) !== blur(takeOverAt(after))) {
        events.push({type: 'deadlines.changed', ...toDeadlines(after)});
    }
    if (before.endedAt === null && after.endedAt !== null) {
        events.push({type: 'session.ended', endedAt: toInstant(after.endedAt)});
    }
    return events;
};

/**
 * The events that take one participant from one state to a later one, however many commits lie between. Since they
 * come from the states alone, it does not matter which server made those commits.
 */
export function eventsBetween(before: SessionState, after: SessionState, viewer: Viewer): SessionEvent[] {
    const events: SessionEvent[] = [];
    for (const compare of [ownSwipes, roster, totalsAndMatches, chat, lifecycle]) {
        events.push(...compare(before, after, viewer));
    }
    return events;
}

/** Events cannot describe a new deck, a hidden list read anew, or more messages than a state keeps. */
export function needsSnapshot(before: SessionState, after: SessionState, {userId}: Viewer): boolean {
    return (
        before.deals !== after.deals ||
        seatOf(before, userId)?.joinedAt !== seatOf(after, userId)?.joinedAt ||
        after.lastMessageId - before.lastMessageId > after.recentMessages.length
    );
}

export function mayWait({type}: SessionEvent): boolean {
    return type === 'totals.changed' || type === 'progress.changed' || type === 'deadlines.changed';
}
