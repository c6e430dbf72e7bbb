import type {Place} from './Place';

const DETAILS = ['cuisine', 'diets', 'priceLevel', 'phone', 'website', 'menuUrl', 'openingHours', 'address'] as const;

/** The details that are not known. */
export function gapsOf(place: Place): (typeof DETAILS)[number][] {
    return DETAILS.filter(detail => {
        const value = place[detail];
        return Array.isArray(value) ? value.length === 0 : value === null;
    });
}

export function fillGaps(place: Place, other: Place): Place {
    return {...place, ...Object.fromEntries(gapsOf(place).map(detail => [detail, other[detail]]))};
}
