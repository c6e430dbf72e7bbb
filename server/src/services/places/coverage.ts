import {limits, type Area, type CoverageGap} from '@noshnod/contract';
import type {EntityManager} from 'typeorm';
import Restaurant from '../../entities/Restaurant';
import {greatCircleKm, type Point} from '../../rules/geometry';
import {findTowns} from './towns';

const COVERED_WITHIN_KM = 3;
const PLACES_FOR_AN_AREA = 10;

/** The offered area is centered on a place, so that no radius leaves it empty, and if possible not on a stray one. */
export async function describeCoverageGap(manager: EntityManager, {lat, lon}: Point): Promise<CoverageGap> {
    const nearest = await manager
        .createQueryBuilder(Restaurant, 'place')
        .select(['lat', 'lon'])
        .where('NOT retired')
        .orderBy('earth_vector(lat, lon) <-> earth_vector(:lat, :lon)')
        .setParameters({lat, lon})
        .limit(limits.candidates)
        .getRawMany<Point>();
    const hasCompany = (place: Point): boolean =>
        nearest.filter(other => greatCircleKm(place, other) < COVERED_WITHIN_KM).length >= PLACES_FOR_AN_AREA;
    const center = nearest.find(hasCompany) ?? nearest[0];
    const [town] = center ? await findTowns(manager, [center]) : [];
    return {nearestArea: center && town ? {label: town.town, ...center} : null};
}

/** The labels of those areas that have restaurants around their center. */
export async function listCoveredLabels(manager: EntityManager, areas: readonly Area[]): Promise<string[]> {
    const covered = await manager.query<Pick<Area, 'label'>[]>(
        `SELECT label FROM unnest($1::text[], $2::float8[], $3::float8[]) AS area (label, lat, lon), LATERAL (
            SELECT FROM restaurants
            WHERE NOT retired AND earth_vector(lat, lon) <@ cube_enlarge(earth_vector(area.lat, area.lon), $4, 3)
            ORDER BY earth_vector(lat, lon) <-> earth_vector(area.lat, area.lon) LIMIT 1
        ) AS nearest`,
        [areas.map(({label}) => label), areas.map(({lat}) => lat), areas.map(({lon}) => lon), COVERED_WITHIN_KM],
    );
    return covered.map(({label}) => label);
}
