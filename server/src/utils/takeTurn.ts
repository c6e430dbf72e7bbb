import {setImmediate} from 'node:timers/promises';

const TURN_MS = 4;

let lastTurn: Promise<void> = Promise.resolve();

/**
 * Waits for a turn at long work, and returns the `performance.now()` at which to ask for the next. The event loop gives
 * one turn per round, so sockets are served in between however many callers wait.
 */
export async function takeTurn(): Promise<number> {
    lastTurn = lastTurn.then(() => setImmediate());
    await lastTurn;
    return performance.now() + TURN_MS;
}
