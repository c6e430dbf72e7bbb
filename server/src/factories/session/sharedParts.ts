import type {Decision, Participant, Swipe, Total} from '@noshnod/contract';
import type {Card, Seat, SessionState, SwipeRecord} from '../../rules/session/SessionState';
import {droppableAt, progressOf, takeOverAt} from '../../rules/session/standing';
import {toInstant} from './instants';

const BLUR_MS = 10_000;

/** A time that follows someone's last swipe would tie them to a change in the totals, were it exact. */
export function blur(time: number): number {
    return Math.ceil(time / BLUR_MS) * BLUR_MS;
}

export function toParticipant(state: SessionState, seat: Seat): Participant {
    return {
        userId: seat.userId,
        progress: progressOf(state, seat),
        dropped: seat.dropped,
        droppableAt: toInstant(blur(droppableAt(state, seat))),
    };
}

export function toRoster(state: SessionState): {participants: Participant[]; joinRequestIds: string[]} {
    return {
        participants: state.participants.map(seat => toParticipant(state, seat)),
        joinRequestIds: [...state.joinRequestIds],
    };
}

export function toDeadlines(state: SessionState): {endsAt: string; takeOverAt: string} {
    return {endsAt: toInstant(blur(state.endsAt)), takeOverAt: toInstant(blur(takeOverAt(state)))};
}

export function toTotal({favoritesFirst}: SessionState, {restaurantId, likes, passes}: Card): Total {
    return favoritesFirst ? {restaurantId, likes, passes} : {restaurantId, likes};
}

export function toSwipe({clientId, restaurantId, decision, hide}: SwipeRecord): Swipe {
    return {clientId, restaurantId, decision, hide};
}

export function toDecision({decision}: SessionState): Decision | null {
    return decision && {...decision, decidedAt: toInstant(decision.decidedAt)};
}
