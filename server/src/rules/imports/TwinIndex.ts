import {greatCircleKm} from '../geometry';
import type {Place} from './Place';
import {nameKey} from './placeNames';

const SAME_PLACE_KM = 0.05;

/** A band of latitude is wider than twins are apart, so a twin lies in a place's own band or the next. */
export const BANDS_PER_DEGREE = 1000;

const bandOf = (place: Place): number => Math.floor(place.lat * BANDS_PER_DEGREE);

export function bandsAround(place: Place): number[] {
    return [0, -1, 1].map(step => bandOf(place) + step);
}

/** Finds twins: places of one name within 50 m, such as a restaurant mapped both as a point and as its building. */
export default class TwinIndex<Item extends Place> {
    private readonly cells = new Map<string, Item[]>();

    add(item: Item): void {
        const key = `${bandOf(item)} ${nameKey(item.name)}`;
        this.cells.set(key, [...(this.cells.get(key) ?? []), item]);
    }

    /** The nearest first. */
    twinsOf(place: Place): Item[] {
        const name = nameKey(place.name);
        return bandsAround(place)
            .flatMap(band => this.cells.get(`${band} ${name}`) ?? [])
            .filter(item => greatCircleKm(item, place) <= SAME_PLACE_KM)
            .sort((a, b) => greatCircleKm(a, place) - greatCircleKm(b, place));
    }
}
