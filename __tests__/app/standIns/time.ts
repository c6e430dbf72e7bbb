import {setTimeout as reallyWait} from 'node:timers/promises';

const POLL_MS = 5;
const MOST_POLLS = 2000;

/** The network is real in these tests, but the app's clock moves only when a test moves it. */
export function controlTime() {
    beforeEach(() => jest.useFakeTimers({doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask']}));
    afterEach(() => jest.useRealTimers());
}

async function poll(check, stepMs) {
    for (let polls = 1; ; polls++) {
        try {
            return check();
        } catch (error) {
            if (polls === MOST_POLLS) {
                throw error;
            }
        }
        await reallyWait(POLL_MS);
        await jest.advanceTimersByTimeAsync(stepMs);
    }
}

/** Retries `check` until it passes, letting the app's clock run, though never as far as a timeout. */
export const eventually = check => poll(check, POLL_MS);

/** Retries `check` until it passes, with the app's clock stopped. */
export const withoutDelay = check => poll(check, 0);
