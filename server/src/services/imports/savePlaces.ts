import chunk from 'lodash/chunk';
import type {EntityManager} from 'typeorm';
import {PLACE_FIELDS, type Place} from '../../rules/imports/Place';

const PLACES_PER_STATEMENT = 5000;
const columns = PLACE_FIELDS.map(field => `"${field}"`);

// The rows travel as one JSON value. As parameters, building the statement takes longer than running it.
const UPSERT = `
    INSERT INTO restaurants (${columns}, "isSample")
    SELECT ${columns}, $2 FROM json_populate_recordset(NULL::restaurants, $1)
    ON CONFLICT (id) DO UPDATE SET ${columns.map(column => `${column} = excluded.${column}`)}, retired = false`;

export default async function savePlaces(
    manager: EntityManager,
    places: Place[],
    {isSample}: {isSample: boolean},
): Promise<void> {
    for (const batch of chunk(places, PLACES_PER_STATEMENT)) {
        await manager.query(UPSERT, [JSON.stringify(batch), isSample]);
    }
}
