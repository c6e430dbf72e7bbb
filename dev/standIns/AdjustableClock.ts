import type {Clock} from '../../server/src/utils/clock';

/** Runs like the system's clock, from wherever it was last put. */
export default class AdjustableClock implements Clock {
    private offsetMs = 0;

    now(): Date {
        return new Date(Date.now() + this.offsetMs);
    }

    advance(milliseconds: number): void {
        this.offsetMs += milliseconds;
    }

    set(time: Date): void {
        this.offsetMs = time.getTime() - Date.now();
    }
}
