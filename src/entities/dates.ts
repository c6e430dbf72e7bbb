import {DateTime} from 'luxon';
import {knownZone} from './knownZone';

// The app's words are English, so its dates are too, whatever the phone's language.
const read = (instant: string, zone?: string): DateTime =>
    DateTime.fromISO(instant, {zone: knownZone(zone), locale: 'en-US'});

/** "Today", "Yesterday", "Tomorrow", "Tue, Jan 5", or "Jan 5, 2026" in another year. `zone` defaults to the phone's. */
export function formatDay(instant: string, now: number, zone?: string): string {
    const day = read(instant, zone).startOf('day');
    const today = DateTime.fromMillis(now, {zone: knownZone(zone)}).startOf('day');
    const nearby = ['Yesterday', 'Today', 'Tomorrow'][Math.round(day.diff(today, 'days').days) + 1];
    return nearby ?? day.toFormat(day.year === today.year ? 'EEE, MMM d' : 'MMM d, yyyy');
}

/** "7:30 PM". */
export function formatTime(instant: string, zone?: string): string {
    return read(instant, zone).toFormat('h:mm a');
}

export function isSameDay(first: string, second: string): boolean {
    return new Date(first).toDateString() === new Date(second).toDateString();
}
