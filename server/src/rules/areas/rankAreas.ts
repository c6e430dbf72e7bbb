import type AreaName from '../../entities/AreaName';

export type Closeness = 'exact' | 'prefix' | 'typo';

export interface AreaHit {
    area: AreaName;
    closeness: Closeness;
}

/** How many times its population an area counts for, by its own name and by another. */
const WEIGHTS: Record<Closeness, {own: number; alias: number}> = {
    exact: {own: 100, alias: 3},
    prefix: {own: 1, alias: 0.01},
    typo: {own: 0.1, alias: 0.002},
};
const SMALLEST_POPULATION = 500;

function weigh({area, closeness}: AreaHit): number {
    return Math.max(area.population, SMALLEST_POPULATION) * WEIGHTS[closeness][area.isAlias ? 'alias' : 'own'];
}

/** Likeliest first. An area that several of its names found appears as often. */
export function rankAreas(hits: readonly AreaHit[]): AreaName[] {
    return hits
        .toSorted((first, second) => weigh(second) - weigh(first) || (first.area.label < second.area.label ? -1 : 1))
        .map(({area}) => area);
}
