import type {Schedule} from '@noshnod/contract';
import {LRUCache} from 'lru-cache';
import type Restaurant from '../../entities/Restaurant';
import {countryCodeAt, territoryNameAt} from '../../utils/geography/regions';
import {timeZoneAt} from '../../utils/geography/timeZoneAt';
import {isWithin} from './intervals';
import LocalWeek from './LocalWeek';
import {readHours, type Hours} from './readHours';

type Place = Pick<Restaurant, 'id' | 'lat' | 'lon' | 'openingHours'>;

interface Reading {
    week: LocalWeek;
    hours: Hours | null;
}

const MINUTES_PER_DEGREE = 4;

// Reading a text takes about a millisecond, and a late-night search looks at thousands. A reading lasts until midnight.
const weeksByZone = new Map<string, LocalWeek>();
const readingsByText = new LRUCache<string, Reading>({max: 30_000});
const readingsByPlace = new LRUCache<string, Place & Reading>({max: 60_000});

function weekAt(place: Place, now: number): LocalWeek {
    const timeZone = timeZoneAt(place);
    let week = weeksByZone.get(timeZone);
    if (!week?.isCurrent(now)) {
        week = new LocalWeek(timeZone, now);
        weeksByZone.set(timeZone, week);
    }
    return week;
}

function readText(text: string, place: Place, now: number): Reading {
    const week = weekAt(place, now);
    const locality = {
        countryCode: countryCodeAt(place),
        territory: territoryNameAt(place),
        // Whole degrees put the sun within minutes, and let a city share its readings.
        lat: Math.round(place.lat),
        lon: Math.round(place.lon - week.offsetMinutes / MINUTES_PER_DEGREE),
    };
    const key = JSON.stringify([text, week.timeZone, Object.values(locality)]);
    let reading = readingsByText.get(key);
    if (!reading?.week.isCurrent(now)) {
        const hours = readHours(text, locality, week.wallClockDays);
        reading = {week, hours: hours && {open: week.place(hours.open), uncertain: week.place(hours.uncertain)}};
        readingsByText.set(key, reading);
    }
    return reading;
}

function readPlace(place: Place, now: number): Reading | null {
    const {id, lat, lon, openingHours} = place;
    if (openingHours === null) {
        return null;
    }
    const known = readingsByPlace.get(id);
    if (known?.openingHours === openingHours && known.lat === lat && known.lon === lon && known.week.isCurrent(now)) {
        return known;
    }
    const reading = readText(openingHours, place, now);
    readingsByPlace.set(id, {id, lat, lon, openingHours, ...reading});
    return reading;
}

/** Whether a place is open at a time within a day of `now`. Null when its hours do not say. */
export function isOpenAt(place: Place, time: Date, now: Date): boolean | null {
    const hours = readPlace(place, Math.min(now.getTime(), time.getTime()))?.hours;
    if (hours && isWithin(hours.open, time.getTime())) {
        return true;
    }
    return !hours || isWithin(hours.uncertain, time.getTime()) ? null : false;
}

/** A schedule says open or closed for every moment, so hours that leave some uncertain have none. */
export function scheduleOf(place: Place, now: Date): Schedule | null {
    const reading = readPlace(place, now.getTime());
    if (!reading?.hours || reading.hours.uncertain.length > 0) {
        return null;
    }
    const {timeZone, from, until} = reading.week;
    return {timeZone, from, until, intervals: reading.hours.open};
}
