import type {Point} from '../geometry';

interface Centered<Degrees> {
    centerLat: Degrees;
    centerLon: Degrees;
}

/** A search always has a center. A session's may have been erased. */
export function centerOf(search: Centered<number>): Point;
export function centerOf(session: Centered<number | null>): Point | undefined;
export function centerOf({centerLat: lat, centerLon: lon}: Centered<number | null>): Point | undefined {
    return lat === null || lon === null ? undefined : {lat, lon};
}
