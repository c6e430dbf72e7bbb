import {z} from 'zod';
import type {Point} from '../../rules/geometry';
import UnusableFile from './UnusableFile';

const crsSchema = z.object({properties: z.object({name: z.string()})});

// WGS 84, and the continents' own systems of degrees, which are within two meters of it.
const IN_DEGREES = new Set(['84', '4326', '4979', '4269', '4258', '4283', '4674', '7844']);

/** Today's GeoJSON is always in degrees, but GIS programs still write a layer's own system and name it in `crs`. */
export default async function projectionOf(crs: unknown): Promise<(point: Point) => Point> {
    const name = crsSchema.safeParse(crs).data?.properties.name;
    const code = name?.match(/\d+$/)?.[0];
    if (!code || IN_DEGREES.has(code)) {
        return point => point;
    }
    const {default: proj4} = await import('proj4');
    if (!proj4.defs(`EPSG:${code}`)) {
        throw new UnusableFile(`has coordinates in ${name}. Export it again in WGS 84 (EPSG:4326).`);
    }
    const converter = proj4(`EPSG:${code}`, 'WGS84');
    return point => {
        const {x: lon, y: lat} = converter.forward({x: point.lon, y: point.lat});
        return {lat, lon};
    };
}
