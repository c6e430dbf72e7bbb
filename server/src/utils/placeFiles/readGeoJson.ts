import {z} from 'zod';
import centerOf from './centerOf';
import type {FileRecord} from './OutsideRecord';
import projectionOf from './projectionOf';
import readColumns from './tables/readColumns';
import recordsFromRows from './tables/recordsFromRows';

const featureSchema = z.object({
    id: z.unknown().optional(),
    geometry: z.unknown().optional(),
    properties: z.custom<object>(value => typeof value === 'object').nullish(),
});

/** All the positions in a geometry of any type. */
function positionsIn(part: unknown): [number, number][] {
    if (Array.isArray(part)) {
        const [x, y] = part;
        return Number.isFinite(x) && Number.isFinite(y) ? [[x, y]] : part.flatMap(positionsIn);
    }
    const {coordinates, geometries} = Object(part);
    return positionsIn(coordinates ?? geometries ?? []);
}

export default async function readGeoJson(features: unknown[], crs: unknown): Promise<FileRecord[]> {
    const toPoint = await projectionOf(crs);
    return recordsFromRows(
        features.map((item, index) => {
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
                point: centerOf(positionsIn(feature.geometry).map(toPoint)),
            };
        }),
    );
}
