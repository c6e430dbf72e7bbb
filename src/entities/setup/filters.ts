import {cuisineName, type DeckPreview, type DeckSearch, type FilterName, type Units} from '@noshnod/contract';
import compact from 'lodash/compact';
import {formatTime} from '../dates';
import {DIET_NAMES, formatPrice} from '../places/placeWords';
import {formatDistance} from '../units';

export type Filters = Pick<DeckSearch, FilterName>;

export const NO_FILTERS: Filters = {
    cuisines: [],
    diets: [],
    priceLevels: [],
    maxDistanceKm: null,
    minRating: null,
    openNow: false,
    openAt: null,
    somewhereNew: false,
};

export const FILTER_TITLES: Record<FilterName, string> = {
    cuisines: 'Cuisines',
    diets: 'Diets',
    priceLevels: 'Price',
    maxDistanceKm: 'Max distance',
    minRating: 'Minimum rating',
    openNow: 'Open now',
    openAt: 'Open at',
    somewhereNew: 'Somewhere new',
};

export function formatMinRating(stars: number): string {
    return stars === 5 ? '5 stars' : `${stars}+ stars`;
}

/** A few words for each thing that the filters ask. `zone` is the area's. */
export function describeFilters(filters: Filters, units: Units, zone: string | undefined): string[] {
    const {maxDistanceKm, minRating, openAt} = filters;
    return compact([
        ...filters.cuisines.map(cuisineName),
        ...filters.diets.map(diet => DIET_NAMES[diet]),
        ...[...filters.priceLevels].sort().map(formatPrice),
        openAt ? `Open at ${formatTime(openAt, zone)}` : filters.openNow && FILTER_TITLES.openNow,
        maxDistanceKm && `Within ${formatDistance(maxDistanceKm, units)}`,
        minRating && formatMinRating(minRating),
        filters.somewhereNew && FILTER_TITLES.somewhereNew,
    ]);
}

const FACTS = {priced: 'a listed price', withDiet: 'a listed diet', rated: 'a rating'};

/** Warns that a filter leaves out the places for which its fact is unknown, if there are any. */
export function warnOfUnknown(
    inRange: DeckPreview['inRange'] | undefined,
    fact: keyof typeof FACTS,
): string | undefined {
    if (!inRange || inRange[fact] === inRange.total) {
        return undefined;
    }
    return inRange[fact] === 0
        ? `No place in range has ${FACTS[fact]} yet, so this would empty the deck.`
        : `Leaves out places without ${FACTS[fact]}: ${inRange.total - inRange[fact]} of the ${inRange.total} in range.`;
}
