import type {Point} from '../../rules/geometry';
import type {OutsideRecord} from '../../utils/placeFiles/OutsideRecord';
import {cleanText} from './cleanText';

/** A `place` node of OpenStreetMap. */
export interface PlaceNode extends Point {
    id: string;
    name: string;
    otherNames: string[];
    /** The value of its `place` tag. */
    kind: string;
}

export const AREA_KINDS = new Set('city town village hamlet borough suburb quarter neighbourhood'.split(' '));

/** An area's outline is none: it often repeats its node, and its middle may be far from where people would meet. */
export function isPlaceNode({id = 'node/', tags}: OutsideRecord): boolean {
    return id.startsWith('node/') && AREA_KINDS.has(tags.place ?? '') && !tags.amenity;
}

export function placeNodeFromRecord({id, tags}: OutsideRecord, name: string, point: Point): PlaceNode {
    const otherNames = [tags['name:en'], tags.alt_name, tags.short_name]
        .flatMap(names => names?.split(';') ?? [])
        .flatMap(other => cleanText(other) ?? []);
    return {id: id ?? `${point.lat},${point.lon}`, name, otherNames, kind: tags.place ?? '', ...point};
}
