import {attempt, parseHours, type Locality, type ParsedHours} from '../../utils/openingHours';
import type {Interval} from './intervals';

export interface Hours {
    open: Interval[];
    /** When the text does not say either way, as after `17:00+` or with "by appointment". */
    uncertain: Interval[];
}

const MINUTE = 60_000;
const DAY = 24 * 60 * MINUTE;
/** `11:00-10:00` is more likely a slip for 10 PM than a night that lasts until ten. */
const LONGEST_NIGHT = 7 * 60 * MINUTE;

// These match the library's tidied text, where rules are parted by "; " or ", " and list items by ",".
const TIME_SPAN = /(\d\d:\d\d)-(\d\d:\d\d)\+?/g;
const NEEDS_LOCALITY = /[PS]H|dawn|sunrise|sunset|dusk/;

function withoutHolidays(text: string, kind: 'PH' | 'SH'): string {
    return text
        .replace(new RegExp(`,${kind}|${kind},(?! )`, 'g'), '')
        .split(/(?=[;,] )/)
        .filter(rule => !rule.includes(kind))
        .join('')
        .replace(/^[;,] /, '');
}

function toMilliseconds(time: string): number {
    return (Number(time.slice(0, 2)) * 60 + Number(time.slice(3))) * MINUTE;
}

/** How long a span runs past midnight: two hours for both `11:00-02:00` and `11:00-26:00`. */
function overrunOf(opens: string, closes: string): number {
    return closes <= opens ? toMilliseconds(closes) : Math.max(0, toMilliseconds(closes) - DAY);
}

/** The library reads "9-5" as twenty hours. */
function isOnTwelveHourClock(text: string, tidied: string): boolean {
    return (
        !/:\d\d|\d\s*[ap]/i.test(text) &&
        [...tidied.matchAll(TIME_SPAN)].some(([, opens = '', closes = '']) => closes <= opens && opens <= '12:00')
    );
}

function listIntervals(written: ParsedHours, untilMidnight: ParsedHours, [from, until]: Interval): Hours {
    const hours: Hours = {open: [], uncertain: []};
    for (const [start, end, isUncertain] of untilMidnight.getOpenIntervals(new Date(from), new Date(until))) {
        const intervals = isUncertain ? hours.uncertain : hours.open;
        intervals.push([start.getTime(), end.getTime()]);

        // The small hours belong to whichever rule kept the place open until midnight.
        const firstMidnight = (Math.floor(start.getTime() / DAY) + 1) * DAY;
        for (let midnight = firstMidnight; midnight <= end.getTime(); midnight += DAY) {
            const rule = untilMidnight.getMatchingRule(new Date(midnight - MINUTE));
            for (const [, opens = '', closes = ''] of written.prettifyValue({rule_index: rule}).matchAll(TIME_SPAN)) {
                const overrun = overrunOf(opens, closes);
                (overrun > LONGEST_NIGHT ? hours.uncertain : intervals).push([midnight, midnight + overrun]);
            }
        }
    }
    return hours;
}

/**
 * Reads OpenStreetMap's `opening_hours` between two midnights, or gives null. Every time here is a wall clock's,
 * written as if it were UTC. The intervals come in no order, and may overlap.
 */
export function readHours(text: string, locality: Locality, days: Interval): Hours | null {
    const written = attempt(() => parseHours(text));
    const tidied = attempt(() => written?.prettifyValue());
    if (!written || !tidied || isOnTwelveHourClock(text, tidied)) {
        return null;
    }
    // The library lets Saturday's rule erase the end of Friday night, so it is shown nothing past midnight.
    const clipped = tidied.replace(TIME_SPAN, (_, opens: string, closes: string) =>
        overrunOf(opens, closes) ? `${opens}-24:00` : `${opens}-${closes}`,
    );
    const read = (rules: string): Hours | null => {
        const isAsWritten = rules === tidied && !NEEDS_LOCALITY.test(rules);
        return attempt(() => listIntervals(written, isAsWritten ? written : parseHours(rules, locality), days));
    };
    // Where the library does not know the school or public holidays, the regular hours stand.
    const inTermTime = withoutHolidays(clipped, 'SH');
    return read(clipped) ?? read(inTermTime) ?? read(withoutHolidays(inTermTime, 'PH'));
}
