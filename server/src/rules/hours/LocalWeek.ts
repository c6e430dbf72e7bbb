import {DateTime} from 'luxon';
import {mergeIntervals, type Interval} from './intervals';

/** Today and the next seven days in one time zone. */
export default class LocalWeek {
    readonly from: number;
    readonly until: number;
    readonly offsetMinutes: number;
    /** On the wall clock, and a day longer at each end, for the nights that cross the week's edges. */
    readonly wallClockDays: Interval;
    private readonly tomorrow: number;
    // Luxon's conversion is slow, and most places share their opening and closing times with others.
    private readonly instants = new Map<number, number>();

    constructor(
        readonly timeZone: string,
        now: number,
    ) {
        const midnight = DateTime.fromMillis(now, {zone: timeZone}).startOf('day');
        const onWallClock = midnight.setZone('utc', {keepLocalTime: true}).startOf('day');
        this.from = midnight.toMillis();
        this.tomorrow = midnight.plus({days: 1}).startOf('day').toMillis();
        this.until = midnight.plus({days: 8}).startOf('day').toMillis();
        this.offsetMinutes = midnight.offset;
        this.wallClockDays = [onWallClock.minus({days: 1}).toMillis(), onWallClock.plus({days: 9}).toMillis()];
    }

    isCurrent(now: number): boolean {
        return this.from <= now && now < this.tomorrow;
    }

    /** Turns wall-clock intervals into real ones, and keeps those that reach into the week. */
    place(intervals: readonly Interval[]): Interval[] {
        return mergeIntervals(intervals.map(([start, end]) => [this.toInstant(start), this.toInstant(end)])).filter(
            ([start, end]) => end > this.from && start < this.until,
        );
    }

    private toInstant(wallClock: number): number {
        let instant = this.instants.get(wallClock);
        if (instant === undefined) {
            const fields = DateTime.fromMillis(wallClock, {zone: 'utc'}).toObject();
            // Coming from the day before, a time that happens twice is its first occurrence.
            const dayBefore = DateTime.fromMillis(wallClock, {zone: this.timeZone}).minus({days: 1});
            instant = dayBefore.set(fields).toMillis();
            this.instants.set(wallClock, instant);
        }
        return instant;
    }
}
