import {DETAILS, type Detail} from '../../rules/imports/Place';
import type {OutsideRecord} from '../../utils/placeFiles/OutsideRecord';

const COLUMNS: Record<Detail, string[]> = {
    cuisine: ['cuisine'],
    diets: ['diet:vegetarian', 'diet:vegan', 'diet:halal', 'diet:kosher', 'diet:gluten_free'],
    priceLevel: ['price'],
    phone: ['phone'],
    website: ['website'],
    menuUrl: ['website:menu'],
    openingHours: ['opening_hours'],
    address: ['addr:full', 'addr:street'],
};
const ON_THE_MAP = DETAILS.filter(detail => detail !== 'priceLevel');

/** A table speaks only of what it has a column for, and the map of everything but prices. */
export default function statedDetails({tags, listing}: OutsideRecord): Detail[] {
    return listing ? DETAILS.filter(detail => COLUMNS[detail].some(key => key in tags)) : ON_THE_MAP;
}
