import {sortPlaces, type DeckSearch, type Sort} from '@noshnod/contract';
import type Restaurant from '../../entities/Restaurant';
import {greatCircleKm, type Point} from '../geometry';
import type {Candidate} from './Candidate';
import {centerOf} from './centerOf';

type Place = Pick<Restaurant, 'id' | 'name' | 'lat' | 'lon' | 'avgRating'>;

const RINGS_PER_KM = 20;

/** Sorts ring by ring, because most searches stop long before the edge of their radius. */
export function* nearestFirst(candidates: readonly Candidate[]): Generator<Candidate> {
    const rings: (Candidate[] | undefined)[] = [];
    for (const candidate of candidates) {
        (rings[Math.floor(candidate.distanceKm * RINGS_PER_KM)] ??= []).push(candidate);
    }
    for (const ring of rings) {
        yield* (ring ?? []).sort(
            (first, second) => first.distanceKm - second.distanceKm || (first.place.id < second.place.id ? -1 : 1),
        );
    }
}

/** Without a center, the order tells nothing of where the search was. */
export function sortFrom<Item extends Place>(center: Point | undefined, places: readonly Item[], sort: Sort): Item[] {
    const sortables = places.map(place => {
        const {id, name, avgRating} = place;
        return {id, name, avgRating, distanceKm: center ? greatCircleKm(center, place) : null, place};
    });
    return sortPlaces(sortables, center ? sort : 'name').map(({place}) => place);
}

/** The host's order, except that under a cuisine filter the places with no listed cuisine come last. */
export function orderDeck(places: readonly Restaurant[], search: DeckSearch): Restaurant[] {
    const isLongShot = ({cuisine}: Restaurant): boolean => search.cuisines.length > 0 && cuisine.length === 0;
    return sortFrom(centerOf(search), places, search.sort).sort(
        (first, second) => Number(isLongShot(first)) - Number(isLongShot(second)),
    );
}
