import {LessThanOrEqual} from 'typeorm';
import Session from '../../entities/Session';
import {THE_SERVER} from '../../rules/session/Command';
import {isOutage} from '../../utils/database/isOutage';
import type {Context} from '../Context';
import {eraseEndedSetups} from './eraseSessionTraces';

export const SWEEP_INTERVAL_MS = 10_000;
const MOST_PER_SWEEP = 500;

/** Ends the sessions whose time is up. Every server sweeps, and the versions see to it that each ends once. */
export async function sweepSessions({db, clock, writer, log}: Context): Promise<void> {
    const due = await db.manager.find(Session, {
        select: {id: true},
        where: {status: 'active', endsAt: LessThanOrEqual(clock.now())},
        take: MOST_PER_SWEEP,
    });
    for (const {id} of due) {
        await writer.submit(id, {userId: THE_SERVER, command: {type: 'tick'}}).catch(error => {
            if (isOutage(error)) {
                throw error;
            }
            log.error({err: error}, 'ending a session failed');
        });
    }
    await eraseEndedSetups(db.manager);
}
