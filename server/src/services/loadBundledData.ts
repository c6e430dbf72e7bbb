import {openDatabase} from '../utils/database/connecting';
import {loadSample} from './imports/loadSample';
import {loadGazetteer} from './places/loadGazetteer';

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
