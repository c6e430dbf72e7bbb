import {timings} from '@noshnod/contract';
import Refusal from '../../utils/Refusal';
import type {CommandOf, Origin} from './Command';
import {requireHost} from './guards';
import type {SessionState} from './SessionState';
import {likesOn} from './tally';

function settleOn(state: SessionState, restaurantId: string, drawn: boolean, now: number): SessionState {
    if (state.decision?.restaurantId === restaurantId) {
        return state;
    }
    // The hour runs from the first decision.
    const endsAt = state.decision ? state.endsAt : now + timings.afterDecisionMs;
    return {...state, endsAt, decision: {restaurantId, drawn, decidedAt: now}};
}

export function decide(state: SessionState, {restaurantId}: CommandOf<'decide'>, {userId, now}: Origin): SessionState {
    requireHost(state, userId);
    if (likesOn(state, restaurantId) === 0) {
        throw new Refusal('conflict', 'Choose a place that someone has liked.');
    }
    return settleOn(state, restaurantId, false, now);
}

/** Matches are the most liked places, so one draw serves with and without them. */
export function draw(state: SessionState, {roll, hiddenIds}: CommandOf<'draw'>, {userId, now}: Origin): SessionState {
    requireHost(state, userId);
    const hidden = new Set([...hiddenIds, ...state.participants.flatMap(seat => seat.hiddenIds)]);
    const liked = state.cards.filter(card => card.likes > 0 && !hidden.has(card.restaurantId));
    const mostLikes = Math.max(...liked.map(card => card.likes));
    const best = liked.filter(card => card.likes === mostLikes);
    // Whoever draws again wants somewhere else.
    const pool = best.length > 1 ? best.filter(card => card.restaurantId !== state.decision?.restaurantId) : best;
    const winner = pool[Math.floor(roll * pool.length)];
    if (!winner) {
        throw new Refusal('conflict', 'There is nothing to pick from yet. Like a few more places first.');
    }
    return settleOn(state, winner.restaurantId, true, now);
}
