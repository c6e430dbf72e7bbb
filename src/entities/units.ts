import type {Units} from '@noshnod/contract';

export const KM_PER_MILE = 1.609344;

// Where road signs are in miles: the United States and its territories, the United Kingdom, Liberia and Myanmar.
const REGIONS_WITH_MILES = ['US', 'AS', 'GU', 'MP', 'PR', 'VI', 'GB', 'LR', 'MM'];

export function unitsOfLocale(locale: string): Units {
    return locale.split(/[-_]/).some(part => REGIONS_WITH_MILES.includes(part)) ? 'mi' : 'km';
}

/** "0.4 mi", "5 km", "12 mi". */
export function formatDistance(km: number, units: Units): string {
    const distance = Math.max(0.1, units === 'mi' ? km / KM_PER_MILE : km);
    return `${Number(distance.toFixed(distance < 9.9 ? 1 : 0))} ${units}`;
}
