import type {Schedule} from '@noshnod/contract';
import range from 'lodash/range';
import upperFirst from 'lodash/upperFirst';
import type {DateTime} from 'luxon';
import {DAY_MS, formatHour, localTime} from './openStatus';

export interface DayHours {
    day: string;
    /** One for each time that the place opens: "11 AM – 2:30 PM". Or just "Closed", or "Open 24 hours". */
    spans: string[];
}

function spansOn(day: DateTime, schedule: Schedule): string[] {
    const dayStart = day.toMillis();
    const dayEnd = day.endOf('day').toMillis() + 1;
    const describe = (...times: number[]): string =>
        upperFirst(times.map(time => formatHour(localTime(time, schedule))).join(' – '));

    return schedule.intervals
        .filter(([start, end]) => start < dayEnd && end > dayStart)
        .flatMap(([start, end]) => {
            if (start <= dayStart && end >= dayEnd) {
                return 'Open 24 hours';
            }
            if (end - start >= DAY_MS) {
                return describe(Math.max(start, dayStart), Math.min(end, dayEnd));
            }
            // A late night belongs to the day on which it began.
            return start >= dayStart ? describe(start, end) : [];
        });
}

/** The seven days from today, as far as the schedule covers them. */
export function weekHours(schedule: Schedule | null, now: number): DayHours[] {
    if (!schedule) {
        return [];
    }
    return range(7).flatMap(days => {
        const day = localTime(now, schedule).plus({days}).startOf('day');
        if (day.toMillis() < schedule.from || day.toMillis() >= schedule.until) {
            return [];
        }
        const spans = spansOn(day, schedule);
        return {day: days === 0 ? 'Today' : day.toFormat('EEEE'), spans: spans.length > 0 ? spans : ['Closed']};
    });
}
