import type {CommandOf, Entrant, Origin} from './Command';
import {requireActive, requireHost} from './guards';
import {isSwipedBy, seatOf, type SessionState} from './SessionState';
import {recount} from './tally';

export function seat(state: SessionState, entrants: readonly Entrant[], now: number): SessionState {
    const nextSeniority = (state.participants.at(-1)?.seniority ?? -1) + 1;
    const seats = entrants
        .filter(({userId}) => !seatOf(state, userId))
        .map(({userId, hiddenIds}, index) => ({
            userId,
            seniority: nextSeniority + index,
            joinedAt: now,
            dropped: false,
            // Someone who comes back keeps the swipes that they made before.
            hiddenIds: hiddenIds.filter(
                id => !state.cards.some(card => card.restaurantId === id && isSwipedBy(card, userId)),
            ),
        }));
    const joinRequestIds = state.joinRequestIds.filter(id => !seats.some(({userId}) => userId === id));
    return recount({...state, joinRequestIds, participants: [...state.participants, ...seats]}, now);
}

/** The caller has checked that they belong to the group. */
export function askToJoin(state: SessionState, {userId}: Origin): SessionState {
    requireActive(state);
    const isKnown = seatOf(state, userId) || state.joinRequestIds.includes(userId);
    return isKnown ? state : {...state, joinRequestIds: [...state.joinRequestIds, userId]};
}

export function add(state: SessionState, {entrants}: CommandOf<'add'>, {userId, now}: Origin): SessionState {
    requireHost(state, userId);
    return seat(state, entrants, now);
}

/** Follows from leaving the group, so it is never refused. An ended session never changes. */
export function leave(state: SessionState, {userId, now}: Origin): SessionState {
    if (state.status !== 'active') {
        return state;
    }
    const participants = state.participants.filter(other => other.userId !== userId);
    const joinRequestIds = state.joinRequestIds.filter(id => id !== userId);
    const next = recount({...state, participants, joinRequestIds}, now);
    const [longestStanding] = participants;
    if (!longestStanding) {
        return {...next, status: 'ended', endedAt: now};
    }
    return state.hostId === userId ? {...next, hostId: longestStanding.userId, hostActiveAt: now} : next;
}
