import {z} from 'zod';
import type {Point} from '../../rules/geometry';
import centerOf from './centerOf';
import type {FileRecord} from './OutsideRecord';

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
type Index = Partial<Record<string, Map<number, Point[]>>>;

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
    return geometry?.filter(point => point !== null) ?? nodes?.flatMap(id => index.node?.get(id) ?? []) ?? [];
}

/** Every element's points. An element may come twice, once with its tags and once with its position. */
function indexPoints(elements: Element[]): Index {
    const index: Index = {};
    for (const type of ['node', 'way', 'relation']) {
        const pointsById = (index[type] = new Map());
        for (const element of elements.filter(candidate => candidate.type === type)) {
            const own = pointsOf(element, index);
            const ofMembers = element.members?.flatMap(
                member => index[member.type]?.get(member.ref) ?? pointsOf(member, index),
            );
            if (own.length > 0 || ofMembers?.length) {
                pointsById.set(element.id, own.length > 0 ? own : ofMembers);
            }
        }
    }
    return index;
}

export default function readOverpass(items: unknown[]): FileRecord[] {
    const records: FileRecord[] = [];
    const elements: Element[] = [];
    items.forEach((item, position) => {
        const {data, error} = elementSchema.safeParse(item);
        if (error) {
            const {type, id} = Object(item);
            const label = type && id ? `${type}/${id}` : `element ${position + 1}`;
            records.push({label, problem: `its ${String(error.issues[0]?.path[0] ?? 'content')} cannot be read`});
        } else {
            elements.push(data);
        }
    });
    const index = indexPoints(elements);
    for (const {type, id, tags} of elements) {
        const pointsById = index[type];
        if (tags && pointsById) {
            records.push({
                label: `${type}/${id}`,
                id: `${type}/${id}`,
                tags,
                point: centerOf(pointsById.get(id) ?? []),
            });
        }
    }
    return records;
}
