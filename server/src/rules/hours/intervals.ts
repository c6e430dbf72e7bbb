export type Interval = [start: number, end: number];

export function isWithin(intervals: readonly Interval[], time: number): boolean {
    return intervals.some(interval => interval[0] <= time && time < interval[1]);
}

/** Sorts intervals, joins those that touch, and drops empty ones. */
export function mergeIntervals(intervals: readonly Interval[]): Interval[] {
    const merged: Interval[] = [];
    for (const [start, end] of intervals.toSorted((first, second) => first[0] - second[0])) {
        const last = merged.at(-1);
        if (last && start <= last[1]) {
            last[1] = Math.max(last[1], end);
        } else if (start < end) {
            merged.push([start, end]);
        }
    }
    return merged;
}
