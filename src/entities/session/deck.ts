import type {Snapshot, Total} from '@noshnod/contract';

interface Deck<Card> {
    candidates: readonly Card[];
    hiddenIds: readonly string[];
    swipes: readonly {restaurantId: string}[];
    totals: readonly Total[];
}

/** The cards still to swipe, top first. Favorites go by fewest passes, then most likes, then the host's order. */
export function remainingCards<Card extends {id: string}>(
    deck: Deck<Card>,
    favoritesFirst: boolean,
    pinnedIds: readonly string[],
): Card[] {
    const seen = new Set([...deck.hiddenIds, ...deck.swipes.map(swipe => swipe.restaurantId)]);
    const cards = deck.candidates.filter(card => !seen.has(card.id));
    if (!favoritesFirst) {
        return cards;
    }
    const totals = new Map(deck.totals.map(total => [total.restaurantId, total]));
    return cards
        .map(card => ({
            card,
            pin: pinnedIds.includes(card.id) ? pinnedIds.indexOf(card.id) : pinnedIds.length,
            passes: totals.get(card.id)?.passes ?? 0,
            likes: totals.get(card.id)?.likes ?? 0,
        }))
        .sort((first, second) => first.pin - second.pin || first.passes - second.passes || second.likes - first.likes)
        .map(({card}) => card);
}

/** How many cards this user was dealt. */
export function deckSize({candidates, hiddenIds}: Snapshot): number {
    return candidates.length - hiddenIds.length;
}

/** The card on top and the one beneath it, which are pinned so that they never change under the finger. */
export function topCardIds(cards: readonly {id: string}[]): string[] {
    return cards.slice(0, 2).map(card => card.id);
}
