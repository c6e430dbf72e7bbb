import Refusal from '../../utils/Refusal';
import {takeOver} from './absences';
import type {CommandOf, Deal, Origin} from './Command';
import {requireHost} from './guards';
import {seat} from './roster';
import type {Card, SessionState} from './SessionState';

function freshCards(candidateIds: readonly string[]): Card[] {
    return candidateIds.map(restaurantId => ({
        restaurantId,
        likedBy: [],
        passedBy: [],
        likes: 0,
        passes: 0,
        matchedAt: null,
    }));
}

export function start(state: SessionState, {candidateIds, entrants}: Deal, {now}: Origin): SessionState {
    return seat({...state, status: 'active', deals: 1, cards: freshCards(candidateIds)}, entrants, now);
}

export function requireRedealable(state: SessionState, userId: string): void {
    requireHost(state, userId);
    if (state.cards.length > 0) {
        throw new Refusal('conflict', 'This deck already has places. To change it, start a new session.');
    }
}

export function redeal(
    state: SessionState,
    {candidateIds, entrants, favoritesFirst}: CommandOf<'redeal'>,
    {userId, now}: Origin,
): SessionState {
    requireRedealable(state, userId);
    const participants = state.participants.map(held => ({
        ...held,
        // Nobody could swipe until now, so nobody has kept the others waiting.
        joinedAt: now,
        hiddenIds: entrants.find(entrant => entrant.userId === held.userId)?.hiddenIds ?? [],
    }));
    return {...state, participants, favoritesFirst, deals: state.deals + 1, cards: freshCards(candidateIds)};
}

export function end(state: SessionState, {userId, now}: Origin): SessionState {
    requireHost(state, userId);
    return {...state, status: 'ended', endedAt: now};
}

export function replace(state: SessionState, origin: Origin): SessionState {
    return state.status === 'ended' ? state : end(takeOver(state, origin), origin);
}

export function expireIfDue(state: SessionState, now: number): SessionState {
    return state.status === 'active' && now >= state.endsAt
        ? {...state, status: 'ended', endedAt: state.endsAt}
        : state;
}
