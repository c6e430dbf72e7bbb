import orderBy from 'lodash/orderBy';
import uniqBy from 'lodash/uniqBy';
import type AreaName from '../../entities/AreaName';

export type Closeness = 'exact' | 'prefix' | 'typo';

export interface AreaHit {
    area: AreaName;
    closeness: Closeness;
}

/** How many times its population an area counts for, by its own name and by another. */
const WEIGHTS: Record<Closeness, {own: number; alias: number}> = {
    exact: {own: 100, alias: 5},
    prefix: {own: 1, alias: 0.03},
    typo: {own: 0.01, alias: 0.001},
};
const SMALLEST_POPULATION = 500;
const COVERED_WEIGHT = 10;
const SMALLEST_COVERED_POPULATION = 50_000;

/** Where the data has restaurants is where this server's users eat, so such an area counts as a larger one. */
function sizeOf({population}: AreaName, isCovered: boolean): number {
    return isCovered
        ? Math.max(population * COVERED_WEIGHT, SMALLEST_COVERED_POPULATION)
        : Math.max(population, SMALLEST_POPULATION);
}

/** Likeliest first, and each area once, however many of its names were hit. */
export function rankAreas(hits: readonly AreaHit[], coveredLabels: readonly string[] = []): AreaHit[] {
    const weigh = ({area, closeness}: AreaHit): number =>
        sizeOf(area, coveredLabels.includes(area.label)) * WEIGHTS[closeness][area.isAlias ? 'alias' : 'own'];
    const labelOf = ({area}: AreaHit): string => area.label;
    return uniqBy(orderBy(hits, [weigh, labelOf], ['desc', 'asc']), labelOf);
}
