import {ledgerOf, type Card, type Seat, type SessionState} from './SessionState';

export function countedParticipants(state: SessionState): Seat[] {
    return state.participants.filter(seat => !seat.dropped);
}

export function likesOn(state: SessionState, restaurantId: string): number {
    return state.cards.find(card => card.restaurantId === restaurantId)?.likes ?? 0;
}

/** The match rule: a place matches while every participant who counts has a standing like on it. */
function countCard(state: SessionState, counted: Seat[], card: Card, now: number): Card {
    const decisions = counted.map(({userId}) => ledgerOf(state, userId).standing.get(card.restaurantId)?.decision);
    const likes = decisions.filter(decision => decision === 'like').length;
    const passes = decisions.filter(decision => decision === 'pass').length;
    const isMatch = likes > 0 && likes === counted.length;
    return {restaurantId: card.restaurantId, likes, passes, matchedAt: isMatch ? (card.matchedAt ?? now) : null};
}

/** Brings totals and matches up to date, on one card or on all. */
export function recount(state: SessionState, now: number, onlyId?: string): SessionState {
    const counted = countedParticipants(state);
    let {everMatchedIds} = state;
    const cards = state.cards.map(card => {
        if (onlyId && card.restaurantId !== onlyId) {
            return card;
        }
        const recounted = countCard(state, counted, card, now);
        if (recounted.matchedAt !== null && !everMatchedIds.includes(card.restaurantId)) {
            everMatchedIds = [...everMatchedIds, card.restaurantId];
        }
        return recounted;
    });
    return {...state, cards, everMatchedIds};
}
