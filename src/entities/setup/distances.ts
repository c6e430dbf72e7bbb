import {limits, type Units} from '@noshnod/contract';
import range from 'lodash/range';
import sortBy from 'lodash/sortBy';
import uniqBy from 'lodash/uniqBy';
import type {Choice} from '../Choice';
import {formatDistance, KM_PER_MILE} from '../units';

const ROUND_DISTANCES = [0.5, 1, 2, 3, 5, 10, 15, 20, 30];

/** The next radius that reads differently, since two whole kilometers can round to one mile. It stops at either end. */
export function stepRadius(radiusKm: number, step: 1 | -1, units: Units): number {
    const end = step > 0 ? limits.maxRadiusKm : limits.minRadiusKm;
    return (
        range(radiusKm, end + step, step).find(km => formatDistance(km, units) !== formatDistance(radiusKm, units)) ??
        radiusKm
    );
}

/** Round distances within the radius, and the chosen one, which a host with other units may have set. */
export function maxDistanceChoices(chosenKm: number | null, radiusKm: number, units: Units): Choice<number | null>[] {
    const offered = ROUND_DISTANCES.map(distance => distance * (units === 'mi' ? KM_PER_MILE : 1));
    const choices = [chosenKm, ...offered.filter(km => km < radiusKm)]
        .filter(km => km !== null)
        .map(km => ({value: km, label: formatDistance(km, units)}));
    return [{value: null, label: 'Any'}, ...sortBy(uniqBy(choices, 'label'), 'value')];
}
