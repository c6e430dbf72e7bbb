import {toKey} from '../../src/rules/areas/keys';
import {pickTown} from '../../src/rules/areas/pickTown';
import {greatCircleKm, type Point} from '../../src/rules/geometry';
import type {Place} from './sources';
import {countryOf, labelEnding, stateName} from './states';

export type LabeledPlace = Place & {label: string};

const SAME_PLACE_KM = 3;
const IN_TOWN_KM = 30;

function groupByState(places: readonly Place[]): Map<string, Place[]> {
    const byState = new Map(places.map(({stateId}): [string, Place[]] => [stateId, []]));
    places.forEach(place => byState.get(place.stateId)?.push(place));
    return byState;
}

export function townAround<Town extends Place>(point: Point, places: readonly Town[]): Town | undefined {
    return pickTown(
        point,
        places.filter(place => !place.isDistrict && greatCircleKm(place, point) < IN_TOWN_KM),
    );
}

/** Shortest first. */
function listLabels(place: Place, town: string | undefined): string[] {
    const {name, stateId, county, lat, lon} = place;
    const state = countryOf(stateId) === 'US' ? undefined : stateName(stateId);
    const coordinates = `${lat.toFixed(2)}° ${lon.toFixed(2)}°`;
    return [[], [state], [county, state], [coordinates, state]].map(details =>
        [...new Set([name, town, ...details]), labelEnding(stateId)].filter(Boolean).join(', '),
    );
}

/** Gives each place a label of its own. The largest of a name gets the shortest, and one listed twice is kept once. */
export function labelPlaces(places: readonly Place[]): LabeledPlace[] {
    const byState = groupByState(places);
    const townOf = (district: Place): Place | undefined =>
        townAround(
            district,
            byState.get(district.stateId)?.filter(town => town.population > district.population) ?? [],
        );
    const byLabel = new Map<string, LabeledPlace>();
    for (const place of places.toSorted((first, second) => second.population - first.population)) {
        for (const label of listLabels(place, place.isDistrict ? townOf(place)?.name : undefined)) {
            const holder = byLabel.get(toKey(label));
            if (!holder) {
                byLabel.set(toKey(label), {...place, label});
            }
            if (!holder || greatCircleKm(holder, place) < SAME_PLACE_KM) {
                break;
            }
        }
    }
    return [...byLabel.values()];
}
