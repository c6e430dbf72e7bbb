import {DETAILS, type Detail, type Place} from './Place';

/** The details that are not known. */
export function gapsOf(place: Place): Detail[] {
    return DETAILS.filter(detail => {
        const value = place[detail];
        return Array.isArray(value) ? value.length === 0 : value === null;
    });
}

export function fillGaps(place: Place, other: Place, except: Detail[] = []): Place {
    const gaps = gapsOf(place).filter(detail => !except.includes(detail));
    return {...place, ...Object.fromEntries(gaps.map(detail => [detail, other[detail]]))};
}
