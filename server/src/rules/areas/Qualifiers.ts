import type AreaName from '../../entities/AreaName';
import {greatCircleKm} from '../geometry';
import {toKey} from './keys';

const WITHIN_CITY_KM = 20;

/** Tells whether the words after a name describe an area. */
export default class Qualifiers {
    private readonly wholeKeys: Set<string>;

    /** `keysByState` has the keys of the names and codes of each state and of its country. */
    constructor(private readonly keysByState: Record<string, string[]>) {
        this.wholeKeys = new Set(Object.values(keysByState).flat());
    }

    isStateOrCountry(key: string): boolean {
        return this.wholeKeys.has(key);
    }

    /** A qualifier may name the area's state, its country, the rest of its label, and any of `cities` around it. */
    fit(qualifier: string, area: AreaName, cities: readonly AreaName[] = []): boolean {
        const around = cities.filter(
            city => city.population > area.population && greatCircleKm(city, area) < WITHIN_CITY_KM,
        );
        return this.isMadeOf(qualifier, [
            ...(this.keysByState[area.stateId] ?? []),
            ...area.label.split(', ').slice(1).map(toKey),
            ...around.map(({key}) => key),
        ]);
    }

    private isMadeOf(text: string, keys: readonly string[]): boolean {
        // The end may be half a ZIP code or half a name, but "MA" is Massachusetts, and never the start of Maine.
        if (/^\d{0,4}$/.test(text) || (!this.isStateOrCountry(text) && keys.some(key => key.startsWith(text)))) {
            return true;
        }
        return [...new Set(keys)].some(
            key =>
                text.startsWith(key) &&
                this.isMadeOf(
                    text.slice(key.length),
                    keys.filter(other => other !== key),
                ),
        );
    }
}
