import type {RestaurantLabel, SessionSummary} from '@noshnod/contract';
import {formatDay, formatTime} from '../dates';
import {MEAL_NAMES} from '../places/placeWords';

/** "Dinner near Allston", "Near Allston". */
export function describeOuting({mealType, areaLabel}: SessionSummary): string {
    return `${mealType === 'any' ? 'Near' : `${MEAL_NAMES[mealType]} near`} ${areaLabel}`;
}

/** "Began today at 12:05 PM", "Began Tue, Jan 5 at 7:30 PM". */
export function describeStart({startedAt}: SessionSummary, now: number): string {
    const day = formatDay(startedAt, now).replace(/^(Today|Yesterday)$/, word => word.toLowerCase());
    return `Began ${day} at ${formatTime(startedAt)}`;
}

/** The line under a chosen place: "With Lunch crew", and the mark that an invented place always carries. */
export function describeCompany(groupName: string, {isSample}: RestaurantLabel): string {
    return `With ${groupName}${isSample ? ' · Sample' : ''}`;
}
