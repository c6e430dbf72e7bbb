import type {CoverageGap} from '@noshnod/contract';
import type {EntityManager} from 'typeorm';
import Restaurant from '../../entities/Restaurant';
import type {Point} from '../../rules/geometry';
import {findTowns} from './towns';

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
