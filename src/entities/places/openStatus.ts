import type {Schedule} from '@noshnod/contract';
import {DateTime} from 'luxon';
import {knownZone} from '../knownZone';

export const DAY_MS = 24 * 60 * 60_000;
const SOON_MS = 45 * 60_000;

export interface OpenStatus {
    state: 'open' | 'closing' | 'closed';
    text: string;
}

/** A time as it is where the place stands, wherever the phone is. */
export function localTime(millis: number, {timeZone}: Schedule): DateTime {
    return DateTime.fromMillis(millis, {zone: knownZone(timeZone), locale: 'en-US'});
}

/** As a sign on a door has it: "5 PM", "11:30 AM", "noon", "midnight". */
export function formatHour(time: DateTime): string {
    if (time.minute > 0) {
        return time.toFormat('h:mm a');
    }
    return {0: 'midnight', 12: 'noon'}[time.hour as number] ?? time.toFormat('h a');
}

function describeOpening(opening: DateTime, at: DateTime): string {
    const daysAhead = opening.startOf('day').diff(at.startOf('day'), 'days').days;
    const weekday = `${daysAhead < 7 ? '' : 'next '}${opening.toFormat('EEEE')}`;
    return `Opens ${['at', 'tomorrow at'][daysAhead] ?? `${weekday} at`} ${formatHour(opening)}`;
}

/** Null when the hours are unknown, or `at` is outside the days that they cover. */
export function openStatus(schedule: Schedule | null, at: number): OpenStatus | null {
    if (!schedule || at < schedule.from || at >= schedule.until) {
        return null;
    }
    const interval = schedule.intervals.find(([, end]) => end > at);
    if (!interval) {
        return {state: 'closed', text: 'Closed'};
    }
    const [start, end] = interval;
    if (start > at) {
        return {state: 'closed', text: describeOpening(localTime(start, schedule), localTime(at, schedule))};
    }
    const hasNoKnownEnd = end >= schedule.until && end - start >= DAY_MS;
    if (hasNoKnownEnd || end - at >= DAY_MS) {
        return {state: 'open', text: 'Open 24 hours'};
    }
    return end - at <= SOON_MS
        ? {state: 'closing', text: 'Closes soon'}
        : {state: 'open', text: `Open until ${formatHour(localTime(end, schedule))}`};
}

/** The status at the time for which a meal is planned, which it names: "At 7 PM: Open until 10 PM". */
export function plannedStatus(schedule: Schedule | null, plannedAt: number): OpenStatus | null {
    const status = openStatus(schedule, plannedAt);
    return schedule && status && {...status, text: `At ${formatHour(localTime(plannedAt, schedule))}: ${status.text}`};
}
