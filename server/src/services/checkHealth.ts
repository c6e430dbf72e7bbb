import {setTimeout} from 'node:timers/promises';
import Refusal from '../utils/Refusal';
import type {Context} from './Context';

const PATIENCE_MS = 3000;

/** A database that hangs counts as down. */
export async function checkHealth({db}: Context): Promise<{status: 'ok'}> {
    const answer = await Promise.race([db.query('SELECT 1'), setTimeout(PATIENCE_MS, null, {ref: false})]);
    if (!answer) {
        throw new Refusal('unavailable', 'The database is not answering. Try again in a moment.');
    }
    return {status: 'ok'};
}
