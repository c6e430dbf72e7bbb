import minBy from 'lodash/minBy';
import type AreaName from '../../entities/AreaName';
import {countryCodeAt} from '../../utils/geography/regions';
import {greatCircleKm, type Point} from '../geometry';

type Settlement = Pick<AreaName, 'lat' | 'lon' | 'population' | 'stateId'>;

const SMALLEST_POPULATION = 500;

/**
 * The town that a point most likely lies in. The gazetteer has no borders, so a larger town is taken to reach further,
 * though never into another country.
 */
export function pickTown<Town extends Settlement>(point: Point, nearby: readonly Town[]): Town | undefined {
    const countryCode = countryCodeAt(point);
    const domestic = nearby.filter(({stateId}) => stateId.startsWith(`${countryCode}.`));
    return minBy(
        domestic.length > 0 ? domestic : nearby,
        town => greatCircleKm(point, town) / Math.cbrt(Math.max(town.population, SMALLEST_POPULATION)),
    );
}
