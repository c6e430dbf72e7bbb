import {Any, Raw, type DataSource, type EntityManager, type FindOptionsWhere} from 'typeorm';
import Restaurant from '../../entities/Restaurant';
import {PLACE_FIELDS, type Place, type StoredPlace} from '../../rules/imports/Place';
import planImport from '../../rules/imports/planImport';
import {BANDS_PER_DEGREE, bandsAround} from '../../rules/imports/TwinIndex';
import {saveNeighborhoods} from '../places/saveNeighborhoods';
import changeDataset from './changeDataset';
import type {default as Findings, SkipReason} from './Findings';
import savePlaces from './savePlaces';

export interface ImportSummary {
    added: number;
    updated: number;
    unchanged: number;
    retired: number;
    retiredSamples: number;
    skipped: Partial<Record<SkipReason, number>>;
}

/** The real rows that may be one of these places, by id or as a twin. */
function findCounterparts(manager: EntityManager, places: Place[]): Promise<StoredPlace[]> {
    const wholeDegrees = places.flatMap(({lon}) => [Math.floor(lon - 0.01), Math.floor(lon + 0.01)]);
    return manager
        .createQueryBuilder(Restaurant, 'restaurant')
        .select([...PLACE_FIELDS, 'retired'].map(field => `"${field}"`))
        .where('NOT "isSample"')
        .andWhere(`(id = ANY(:ids) OR floor(lat * ${BANDS_PER_DEGREE}) = ANY(:bands) AND floor(lon) = ANY(:lons))`, {
            ids: places.map(({id}) => id),
            bands: [...new Set(places.flatMap(bandsAround))],
            lons: [...new Set(wholeDegrees)],
        })
        .getRawMany();
}

/** A place that leaves the dataset is only retired, since history, ratings and hidden lists still show it. */
async function retire(manager: EntityManager, which: FindOptionsWhere<Restaurant>): Promise<number> {
    const {affected = 0} = await manager.update(Restaurant, {...which, retired: false}, {retired: true});
    return affected;
}

export default function storeFindings(
    db: DataSource,
    {places, neighborhoods, closedIds, skipped}: Findings,
    {replace}: {replace: boolean},
): Promise<ImportSummary> {
    return changeDataset(db, async manager => {
        const stored = await findCounterparts(manager, places);
        const {added, updated, unchanged, duplicateCount} = planImport(places, stored, {replace});
        const kept = new Set([added, updated, unchanged].flat().map(({id}) => id));
        // A row that the files name and do not keep has closed, or has turned out to be a duplicate.
        const leaving = replace
            ? Raw(id => `${id} <> ALL(:kept)`, {kept: [...kept]})
            : Any([...closedIds, ...places.map(({id}) => id)].filter(id => !kept.has(id)));

        const retired = await retire(manager, {isSample: false, id: leaving});
        const retiredSamples = await retire(manager, {isSample: true});
        await savePlaces(manager, [...added, ...updated], {isSample: false});
        await saveNeighborhoods(manager, [...neighborhoods.values()], {replace});
        await manager.query('ANALYZE restaurants');
        return {
            added: added.length,
            updated: updated.length,
            unchanged: unchanged.length,
            retired,
            retiredSamples,
            skipped: {...skipped, duplicate: duplicateCount},
        };
    });
}
