import type {EntityManager} from 'typeorm';
import type AreaName from '../../entities/AreaName';
import {pickTown} from '../../rules/areas/pickTown';
import {greatCircleKm, type Point} from '../../rules/geometry';
import type {Context} from '../Context';

export type Town = Pick<AreaName, 'lat' | 'lon' | 'population' | 'stateId'> & {town: string};

const IN_TOWN_KM = 20;
const NEAR_TOWN_KM = 150;

/** The town of each point, in the points' order. */
export async function findTowns(manager: EntityManager, points: readonly Point[]): Promise<(Town | undefined)[]> {
    const rows = await manager.query<(Point & {nearby: Town[] | null})[]>(
        `SELECT spot.lat, spot.lon, (
            SELECT json_agg(nearest) FROM (
                SELECT town, lat, lon, population, "stateId" FROM area_names WHERE town IS NOT NULL
                ORDER BY point(lon, lat) <-> point(spot.lon, spot.lat) LIMIT 20
            ) AS nearest
        ) AS nearby
        FROM unnest($1::float8[], $2::float8[]) WITH ORDINALITY AS spot (lat, lon, position)
        ORDER BY position`,
        [points.map(({lat}) => lat), points.map(({lon}) => lon)],
    );
    return rows.map(({nearby, ...point}) => pickTown(point, nearby ?? []));
}

export async function labelLocation({db}: Context, point: Point): Promise<string> {
    const [town] = await findTowns(db.manager, [point]);
    const distanceKm = town ? greatCircleKm(point, town) : Infinity;
    if (!town || distanceKm > NEAR_TOWN_KM) {
        return 'Far from any town';
    }
    return distanceKm > IN_TOWN_KM ? `Near ${town.town}` : town.town;
}
