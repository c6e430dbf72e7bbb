import type {Restaurant} from './restaurants';
import type {Sort} from './setup';

type Sortable = Pick<Restaurant, 'id' | 'name' | 'avgRating' | 'distanceKm'>;
type Comparison = (first: Sortable, second: Sortable) => number;

const names = new Intl.Collator('en', {sensitivity: 'base'});

const comparisons: Record<Sort, Comparison> = {
    distance: (first, second) => (first.distanceKm ?? 0) - (second.distanceKm ?? 0),
    rating: (first, second) => (second.avgRating ?? 0) - (first.avgRating ?? 0),
    name: (first, second) => names.compare(first.name, second.name),
};

/** The host's order. Unrated places come last by rating, and ties go by distance, then id. */
export function sortPlaces<Place extends Sortable>(places: readonly Place[], sort: Sort): Place[] {
    return [...places].sort(
        (first, second) =>
            comparisons[sort](first, second) || comparisons.distance(first, second) || (first.id < second.id ? -1 : 1),
    );
}

/** Of places in the host's order, those that some but not all of the counted participants like, most liked first. */
export function rankNearMatches<Place>(
    places: readonly Place[],
    likesOf: (place: Place) => number,
    countedParticipants: number,
): {restaurant: Place; likes: number}[] {
    return places
        .map(restaurant => ({restaurant, likes: likesOf(restaurant)}))
        .filter(({likes}) => likes >= 1 && likes < countedParticipants)
        .sort((first, second) => second.likes - first.likes);
}
