import type {DeckSearch, FilterName} from '@noshnod/contract';
import {foldCuisine, withSubcuisines} from '../cuisines';
import {isOpenAt} from '../hours/weeklyHours';
import type {Candidate} from './Candidate';

/** Null passes, but only because a field is unknown. */
export type Verdict = boolean | null;

export interface Filter {
    name: FilterName;
    judge(candidate: Candidate): Verdict;
}

/** The filters that a search sets, cheapest first. `recentChains` are those that the group chose lately. */
export function listFilters(search: DeckSearch, now: Date, recentChains: ReadonlySet<string>): Filter[] {
    const {cuisines, diets, priceLevels, maxDistanceKm, minRating, openNow, openAt} = search;
    const filters: Filter[] = [];
    const add = (name: FilterName, judge: Filter['judge']): number => filters.push({name, judge});

    if (maxDistanceKm !== null) {
        add('maxDistanceKm', ({distanceKm}) => distanceKm <= maxDistanceKm);
    }
    if (minRating !== null) {
        add('minRating', ({avgRating}) => avgRating !== null && avgRating >= minRating);
    }
    if (priceLevels.length > 0) {
        add('priceLevels', ({place}) => place.priceLevel !== null && priceLevels.includes(place.priceLevel));
    }
    if (diets.length > 0) {
        add('diets', ({place}) => diets.every(diet => place.diets.includes(diet)));
    }
    if (cuisines.length > 0) {
        const wanted = new Set(cuisines.map(foldCuisine).flatMap(withSubcuisines));
        add('cuisines', ({place}) => (place.cuisine.length > 0 ? place.cuisine.some(id => wanted.has(id)) : null));
    }
    if (search.somewhereNew) {
        add('somewhereNew', ({place}) => !recentChains.has(place.chainKey));
    }
    if (openAt !== null) {
        const time = new Date(openAt);
        add('openAt', ({place}) => isOpenAt(place, time, now));
    } else if (openNow) {
        add('openNow', ({place}) => isOpenAt(place, now, now));
    }
    return filters;
}

export function judgeByAll(filters: readonly Filter[], candidate: Candidate): Verdict {
    let overall: Verdict = true;
    for (const filter of filters) {
        const verdict = filter.judge(candidate);
        if (verdict === false) {
            return false;
        }
        overall &&= verdict;
    }
    return overall;
}
