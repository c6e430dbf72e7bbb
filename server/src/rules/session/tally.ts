import {cardOf, type Card, type Seat, type SessionState} from './SessionState';

export function countedParticipants(state: SessionState): Seat[] {
    return state.participants.filter(seat => !seat.dropped);
}

export function likesOn(state: SessionState, restaurantId: string): number {
    return cardOf(state, restaurantId)?.likes ?? 0;
}

/** The match rule: a place matches while every participant who counts has a standing like on it. */
export function recountCard(
    state: SessionState,
    card: Card,
    now: number,
    {likedBy, passedBy}: Pick<Card, 'likedBy' | 'passedBy'> = card,
): SessionState {
    const {restaurantId} = card;
    const {cards, everMatchedIds} = state;
    const counted = countedParticipants(state);
    const likes = counted.filter(({userId}) => likedBy.includes(userId)).length;
    const passes = counted.filter(({userId}) => passedBy.includes(userId)).length;
    const isMatch = likes > 0 && likes === counted.length;
    const matchedAt = isMatch ? (card.matchedAt ?? now) : null;
    const isFirstMatch = isMatch && !everMatchedIds.includes(restaurantId);
    return {
        ...state,
        cards: cards.with(cards.indexOf(card), {restaurantId, likedBy, passedBy, likes, passes, matchedAt}),
        everMatchedIds: isFirstMatch ? [...everMatchedIds, restaurantId] : everMatchedIds,
    };
}

/** Brings every total and match up to date, after a change in who counts. */
export function recount(state: SessionState, now: number): SessionState {
    return state.cards.reduce((next, card) => recountCard(next, card, now), state);
}
