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
/** Where the data has restaurants is where this server's users eat. */
const COVERED_WEIGHT = 10;

/** Likeliest first, and each area once, however many of its names were hit. */
export function rankAreas(hits: readonly AreaHit[], coveredLabels: readonly string[] = []): AreaHit[] {
    const weigh = ({area, closeness}: AreaHit): number =>
        Math.max(area.population, SMALLEST_POPULATION) *
        WEIGHTS[closeness][area.isAlias ? 'alias' : 'own'] *
        (coveredLabels.includes(area.label) ? COVERED_WEIGHT : 1);
    return hits
        .toSorted((first, second) => weigh(second) - weigh(first) || (first.area.label < second.area.label ? -1 : 1))
        .filter((hit, _, ranked) => hit === ranked.find(({area}) => area.label === hit.area.label));
}
