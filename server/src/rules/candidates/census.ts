import type {DeckPreview} from '@noshnod/contract';
import {withSubcuisines} from '../cuisines';
import {SUBCUISINES} from '../cuisineTables';
import type {Candidate} from './Candidate';

/** The filters that would find each cuisine: sushi is found under sushi, Japanese and Asian. */
const foundUnder = new Map<string, Set<string>>();
for (const broad of Object.keys(SUBCUISINES)) {
    for (const id of withSubcuisines(broad)) {
        foundUnder.set(id, (foundUnder.get(id) ?? new Set([id])).add(broad));
    }
}

function countCuisines(candidates: readonly Candidate[]): DeckPreview['cuisines'] {
    const tallies = new Map<string, {count: number; last?: Candidate}>();
    for (const candidate of candidates) {
        for (const listed of candidate.place.cuisine) {
            for (const id of foundUnder.get(listed) ?? [listed]) {
                const tally = tallies.get(id);
                if (!tally) {
                    tallies.set(id, {count: 1, last: candidate});
                } else if (tally.last !== candidate) {
                    // A place that lists both sushi and ramen is one Japanese place.
                    tally.count++;
                    tally.last = candidate;
                }
            }
        }
    }
    return Array.from(tallies, ([id, {count}]) => ({id, count})).sort(
        (first, second) => second.count - first.count || (first.id < second.id ? -1 : 1),
    );
}

/** What the filters have to work with among these places. */
export function takeCensus(candidates: readonly Candidate[]): Pick<DeckPreview, 'cuisines' | 'inRange'> {
    return {
        cuisines: countCuisines(candidates),
        inRange: {
            total: candidates.length,
            priced: candidates.filter(({place}) => place.priceLevel !== null).length,
            rated: candidates.filter(({avgRating}) => avgRating !== null).length,
            withDiet: candidates.filter(({place}) => place.diets.length > 0).length,
        },
    };
}
