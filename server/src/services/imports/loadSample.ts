import {readFile} from 'node:fs/promises';
import path from 'node:path';
import type {DataSource} from 'typeorm';
import Restaurant from '../../entities/Restaurant';
import {DATA_FOLDER} from '../../paths';
import changeDataset from './changeDataset';
import savePlaces from './savePlaces';

export const SAMPLE_FILE = path.join(DATA_FOLDER, 'sample-restaurants.json');

/** Gives a database without restaurants the bundled, invented ones, so that the app works on first run. */
export async function loadSample(db: DataSource): Promise<void> {
    // Asked before taking the lock too, so that a starting server never waits for a long import.
    if (await db.manager.exists(Restaurant)) {
        return;
    }
    await changeDataset(db, async manager => {
        if (!(await manager.exists(Restaurant))) {
            await savePlaces(manager, JSON.parse(await readFile(SAMPLE_FILE, 'utf8')), {isSample: true});
            await manager.query('ANALYZE restaurants');
        }
    });
}
