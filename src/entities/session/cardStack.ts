import type {Restaurant, Swipe} from '@noshnod/contract';
import type {SessionView} from './SessionView';

/** Where a card belongs: in the stack, or off the screen on the side that it was swiped to. */
export type CardPosition = 'beneath' | 'top' | Swipe['decision'];

export interface StackedCard {
    place: Restaurant;
    position: CardPosition;
}

// Swiped cards stay drawn for a while, so that they can finish their flight and Undo can bring one back.
const KEPT_SWIPES = 2;

/** The cards to draw, from the bottom up. */
export function stackedCards({
    cards,
    swipes,
    candidates,
}: Pick<SessionView, 'cards' | 'swipes' | 'candidates'>): StackedCard[] {
    const stacked = (place: Restaurant | undefined, position: CardPosition): StackedCard[] =>
        place ? [{place, position}] : [];
    const swiped = swipes.slice(-KEPT_SWIPES).flatMap(swipe =>
        stacked(
            candidates.find(({id}) => id === swipe.restaurantId),
            swipe.decision,
        ),
    );
    return [...stacked(cards[1], 'beneath'), ...stacked(cards[0], 'top'), ...swiped.reverse()];
}

/**
 * The cards already drawn, at their wanted positions. Drawing the new card beneath and removing the oldest swiped one
 * are the slow parts of a swipe, so they wait until `drawn` catches up.
 */
export function movedCards(drawn: StackedCard[], wanted: StackedCard[]): StackedCard[] {
    const isIn = (stack: StackedCard[], {place}: StackedCard): boolean =>
        stack.some(card => card.place.id === place.id);
    return [
        ...wanted.filter(card => card.position !== 'beneath' || isIn(drawn, card)),
        ...drawn.filter(card => (card.position === 'like' || card.position === 'pass') && !isIn(wanted, card)),
    ];
}

/** How far a slow drag must go to decide a card, in points. */
export const DECIDING_DISTANCE = 96;
const SHORTEST_FLICK = 24;
const COASTING_SECONDS = 0.15;

/** What letting go of a card means, judged by where it would coast to. Null puts it back. */
export function decisionOfRelease(offset: number, velocity: number): Swipe['decision'] | null {
    'worklet';
    const landing = offset + velocity * COASTING_SECONDS;
    if (Math.abs(offset) < SHORTEST_FLICK || landing * Math.sign(offset) < DECIDING_DISTANCE) {
        return null;
    }
    return offset > 0 ? 'like' : 'pass';
}
