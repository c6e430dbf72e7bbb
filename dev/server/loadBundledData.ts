import {loadSample} from '../../server/src/services/imports/loadSample';
import {loadGazetteer} from '../../server/src/services/places/loadGazetteer';
import {openDatabase} from '../../server/src/utils/database';

/** Migrates the database, and loads whichever of the bundled datasets it lacks. */
export default async function loadBundledData(databaseUrl: string): Promise<void> {
    const db = await openDatabase(databaseUrl);
    try {
        await loadGazetteer(db);
        await loadSample(db);
    } finally {
        await db.destroy();
    }
}
