import pLimit from 'p-limit';
import Refusal from '../Refusal';

type Lane = <Result>(work: () => Promise<Result>) => Promise<Result>;

/** Costly work waits its turn in a lane, so that a burst of it leaves threads and connections free for swipes. */
export function createLane({running, waiting}: {running: number; waiting: number}): Lane {
    const limit = pLimit(running);
    return async work => {
        if (limit.pendingCount >= waiting) {
            throw new Refusal('unavailable', 'Noshnod is busy right now. Try again in a moment.');
        }
        return limit(work);
    };
}
