import {countCodePoints, limits} from '@noshnod/contract';
import chunk from 'lodash/chunk';
import {Any, IsNull, Not, type EntityManager} from 'typeorm';
import AreaName from '../../entities/AreaName';
import type {PlaceNode} from '../../factories/places/placeNodeFromRecord';
import {listKeys, toKey} from '../../rules/areas/keys';
import {greatCircleKm} from '../../rules/geometry';
import {loadGazetteer} from './loadGazetteer';
import {findTowns, type Town} from './towns';

/** These stand on their own. Any other kind of place is part of a town. */
const SETTLEMENTS = ['city', 'town', 'village', 'hamlet'];
/** Ranks an imported place, where there surely are restaurants, above small towns of its name elsewhere. */
const NOMINAL_POPULATION = 30_000;
const SAME_AREA_KM = 5;
const NODES_PER_BATCH = 1000;

function toAreaNames({id, name, otherNames, kind, lat, lon}: PlaceNode, {town, stateId}: Town): AreaName[] {
    const label = `${name}, ${SETTLEMENTS.includes(kind) ? town.split(', ').at(-1) : town}`;
    const area = {label, lat, lon, population: NOMINAL_POPULATION, stateId, town: null, nodeId: id};
    return listKeys(name, otherNames)
        .filter(({key}) => [key, label].every(text => countCodePoints(text) <= limits.areaLength))
        .map(key => ({...key, ...area}));
}

async function saveBatch(manager: EntityManager, nodes: readonly PlaceNode[]): Promise<void> {
    const namesakes = await manager.findBy(AreaName, {key: Any(nodes.map(({name}) => toKey(name))), isAlias: false});
    const unknown = nodes.filter(node => {
        const key = toKey(node.name);
        return !namesakes.some(area => area.key === key && greatCircleKm(area, node) < SAME_AREA_KM);
    });
    const towns = await findTowns(manager, unknown);
    const areaNames = unknown.flatMap((node, index) => (towns[index] ? toAreaNames(node, towns[index]) : []));
    await manager.query(
        'INSERT INTO area_names SELECT * FROM json_populate_recordset(NULL::area_names, $1) ON CONFLICT DO NOTHING',
        [JSON.stringify(areaNames)],
    );
}

/** Makes the places that the gazetteer lacks searchable. With `replace`, those of earlier imports go. */
export async function saveNeighborhoods(
    manager: EntityManager,
    nodes: readonly PlaceNode[],
    {replace}: {replace: boolean},
): Promise<void> {
    if (nodes.length > 0) {
        // A label names its town, and an import may come before the server's first start.
        await loadGazetteer(manager);
    }
    await manager.delete(AreaName, {nodeId: replace ? Not(IsNull()) : Any(nodes.map(({id}) => id))});
    for (const batch of chunk(nodes, NODES_PER_BATCH)) {
        await saveBatch(manager, batch);
    }
}
