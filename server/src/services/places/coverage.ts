import type {Area, CoverageGap} from '@noshnod/contract';
import type {EntityManager} from 'typeorm';
import Restaurant from '../../entities/Restaurant';
import type {Point} from '../../rules/geometry';
import {findTowns} from './towns';

const COVERED_WITHIN_KM = 3;

/** The offered area is centered on the nearest place itself, so that no radius leaves it empty. */
export async function describeCoverageGap(manager: EntityManager, {lat, lon}: Point): Promise<CoverageGap> {
    const nearest = await manager
        .createQueryBuilder(Restaurant, 'place')
        .select(['lat', 'lon'])
        .where('NOT retired')
        .orderBy('earth_vector(lat, lon) <-> earth_vector(:lat, :lon)')
        .setParameters({lat, lon})
        .limit(1)
        .getRawOne<Point>();
    const [town] = nearest ? await findTowns(manager, [nearest]) : [];
    return {nearestArea: nearest && town ? {label: town.town, ...nearest} : null};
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
