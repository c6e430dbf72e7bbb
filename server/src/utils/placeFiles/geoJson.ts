import {z} from 'zod';
import type {Point} from '../../rules/geometry';
import middleOf from './middleOf';
import type {FileRecord, UnreadableRecord} from './OutsideRecord';
import projectionOf from './projectionOf';
import readColumns from './tables/readColumns';
import recordsFromRows, {type Row} from './tables/recordsFromRows';

const featureSchema = z.object({
    id: z.unknown().optional(),
    geometry: z.unknown().optional(),
    properties: z.custom<object>(value => typeof value === 'object').nullish(),
});

// Converters from CSV often leave numbers as text.
const isNumeric = (value: unknown): boolean =>
    Number.isFinite(typeof value === 'string' && value.trim() ? Number(value) : value);

/** All the positions in a geometry of any type. */
function pointsIn(part: unknown): Point[] {
    if (Array.isArray(part)) {
        const [x, y] = part;
        return isNumeric(x) && isNumeric(y) ? [{lat: Number(y), lon: Number(x)}] : part.flatMap(pointsIn);
    }
    const {coordinates, geometries} = Object(part);
    return pointsIn(coordinates ?? geometries ?? []);
}

/** Its point is still in the file's own system of coordinates, which may be named only at the file's end. */
export function readFeature(item: unknown, index: number): Row | UnreadableRecord {
    const label = `feature ${index + 1}`;
    const {data: feature} = featureSchema.safeParse(item);
    if (!feature) {
        return {label, problem: 'it is not a GeoJSON feature'};
    }
    return {
        label,
        columns: readColumns([
            ['feature_id', feature.id],
            ['geometry_type', Object(feature.geometry).type],
            ...Object.entries(feature.properties ?? {}),
        ]),
        point: middleOf(pointsIn(feature.geometry)),
    };
}

export async function recordsFromFeatures(
    features: (Row | UnreadableRecord)[],
    crs: unknown,
): Promise<Iterable<FileRecord>> {
    const toDegrees = await projectionOf(crs);
    return recordsFromRows(() =>
        features.map(row => ('point' in row && row.point ? {...row, point: toDegrees(row.point)} : row)),
    );
}
