import {deckSearchSchema, type DeckSearch} from '@noshnod/contract';
import {LRUCache} from 'lru-cache';
import type {Candidate} from '../../rules/candidates/Candidate';

const SEARCH_FIELDS = deckSearchSchema.keyof().options;

/** Start follows a preview of the same search, and at noon many groups make the same one. */
const choices = new LRUCache<string, string[]>({max: 1000});

export function readsRatings({sort, minRating}: DeckSearch): boolean {
    return sort === 'rating' || minRating !== null;
}

/** Names all that a choice depends on. Null where that includes ratings or a group's past, which change at any time. */
function choiceKey(edition: string, search: DeckSearch, now: Date): string | null {
    if (readsRatings(search) || search.somewhereNew) {
        return null;
    }
    const minute = search.openNow ? Math.floor(now.getTime() / 60_000) : null;
    return JSON.stringify([edition, minute, ...SEARCH_FIELDS.map(field => search[field])]);
}

/** The ids of the places that `choose` would give. */
export async function recallOrChoose(
    edition: string,
    search: DeckSearch,
    now: Date,
    choose: () => Promise<Candidate[]>,
): Promise<string[]> {
    const key = choiceKey(edition, search, now);
    const ids = (key && choices.get(key)) || (await choose()).map(({place}) => place.id);
    if (key) {
        choices.set(key, ids);
    }
    return ids;
}
