import {timings, type MealType} from '@noshnod/contract';
import range from 'lodash/range';
import union from 'lodash/union';
import {DateTime} from 'luxon';
import type {Choice} from '../Choice';
import {formatDay, formatTime} from '../dates';
import {knownZone} from '../knownZone';

const HALF_HOUR_MS = 30 * 60_000;
const MEAL_HOURS: Record<MealType, number[]> = {breakfast: [9], lunch: [12], dinner: [19], any: [12, 19]};

function comingHalfHours(now: number, zone: string): number[] {
    const hourBegan = DateTime.fromMillis(now, {zone: knownZone(zone)})
        .startOf('hour')
        .toMillis();
    return range(hourBegan, now + timings.openAtHorizonMs, HALF_HOUR_MS).filter(time => time >= now);
}

/** The meal's next usual time on the area's clocks. */
export function suggestOpenAt(mealType: MealType, now: number, zone: string): string {
    const isMealTime = (time: number): boolean => {
        const {hour, minute} = DateTime.fromMillis(time, {zone: knownZone(zone)});
        return minute === 0 && MEAL_HOURS[mealType].includes(hour);
    };
    // The day that clocks go back can leave no such time within 24 hours.
    return new Date(comingHalfHours(now, zone).find(isMealTime) ?? now).toISOString();
}

/** The half hours of the coming day on the area's clocks, and the chosen time even if it has just passed. */
export function openAtChoices(chosen: string, now: number, zone: string): Choice<string>[] {
    const offered = comingHalfHours(now, zone).map(time => new Date(time).toISOString());
    return union(offered, [chosen])
        .sort()
        .map(value => ({value, label: `${formatTime(value, zone)} ${formatDay(value, now, zone).toLowerCase()}`}));
}

/** "Los Angeles time", unless the area's clocks agree with the phone's. Hermes on iOS cuts Intl's own names short. */
export function nameOfOtherZone(zone: string, now: number): string | null {
    const agrees = DateTime.fromMillis(now, {zone: knownZone(zone)}).offset === DateTime.fromMillis(now).offset;
    return agrees ? null : `${zone.slice(zone.lastIndexOf('/') + 1).replace(/_/g, ' ')} time`;
}
