import {z} from 'zod';
import type {Point} from '../../rules/geometry';
import middleOf from './middleOf';
import type {FileRecord, UnreadableRecord} from './OutsideRecord';

const pointSchema = z.object({lat: z.number(), lon: z.number()});

/** Wherever one of Overpass's `out` modes puts the position of an element, or of a relation's member. */
const shapeSchema = pointSchema.partial().extend({
    type: z.string(),
    center: pointSchema.nullish(),
    bounds: z.object({minlat: z.number(), minlon: z.number(), maxlat: z.number(), maxlon: z.number()}).nullish(),
    // `out geom` with a box leaves null for the points outside it.
    geometry: z.array(pointSchema.nullable()).nullish(),
    nodes: z.array(z.number()).nullish(),
});
const elementSchema = shapeSchema.extend({
    id: z.int(),
    members: z.array(shapeSchema.extend({ref: z.number()})).nullish(),
    tags: z.record(z.string(), z.union([z.string(), z.number().transform(String)]).catch('')).nullish(),
});
type Shape = z.infer<typeof shapeSchema>;
type Element = z.infer<typeof elementSchema>;
type Index = Map<string, Map<number, Point[]>>;

function pointsOf({lat, lon, center, bounds, geometry, nodes}: Shape, index: Index): Point[] {
    if (lat !== undefined && lon !== undefined) {
        return [{lat, lon}];
    }
    if (center) {
        return [center];
    }
    if (bounds) {
        return [
            {lat: bounds.minlat, lon: bounds.minlon},
            {lat: bounds.maxlat, lon: bounds.maxlon},
        ];
    }
    return geometry?.filter(point => point !== null) ?? nodes?.flatMap(id => index.get('node')?.get(id) ?? []) ?? [];
}

/** Every element's points. An element may come twice, once with its tags and once with its position. */
function indexPoints(elements: Element[]): Index {
    const index: Index = new Map(['node', 'way', 'relation'].map(type => [type, new Map()]));
    for (const [type, pointsById] of index) {
        for (const element of elements.filter(candidate => candidate.type === type)) {
            const own = pointsOf(element, index);
            const ofMembers = element.members?.flatMap(
                member => index.get(member.type)?.get(member.ref) ?? pointsOf(member, index),
            );
            const points = own.length > 0 ? own : ofMembers;
            if (points?.length) {
                pointsById.set(element.id, points);
            }
        }
    }
    return index;
}

export function readElement(item: unknown, position: number): Element | UnreadableRecord {
    const {data, error} = elementSchema.safeParse(item);
    if (!error) {
        return data;
    }
    const {type, id} = Object(item);
    return {
        label: typeof type === 'string' && typeof id === 'number' ? `${type}/${id}` : `element ${position + 1}`,
        problem: `its ${String(error.issues[0]?.path[0] ?? 'content')} cannot be read`,
    };
}

export function recordsFromElements(elements: (Element | UnreadableRecord)[]): FileRecord[] {
    const index = indexPoints(elements.filter(element => 'type' in element));
    return elements.flatMap<FileRecord>(element => {
        if ('problem' in element) {
            return element;
        }
        const {type, tags} = element;
        const id = `${type}/${element.id}`;
        // Overpass also lists areas and counts, which are not on the map.
        return tags && index.has(type)
            ? {label: id, id, tags, point: middleOf(index.get(type)?.get(element.id) ?? [])}
            : [];
    });
}
