import {setImmediate} from 'node:timers/promises';

const TURN_MS = 4;

let lastTurn: Promise<void> = Promise.resolve();

/** Waits for a turn at heavy work. Each round of the event loop gives one, so sockets are served however many wait. */
export function takeTurn(): Promise<void> {
    lastTurn = lastTurn.then(() => setImmediate());
    return lastTurn;
}

/** Visits items for a few milliseconds per turn. */
export async function visitInTurns<Item>(
    items: Iterable<Item>,
    visit: (item: Item) => void,
    isDone = () => false,
): Promise<void> {
    let turnEnd = 0;
    for (const item of items) {
        if (performance.now() > turnEnd) {
            await takeTurn();
            turnEnd = performance.now() + TURN_MS;
        }
        visit(item);
        if (isDone()) {
            return;
        }
    }
}
