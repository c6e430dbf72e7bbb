import {foldCuisine} from '../../rules/cuisines';

const VENUE = / (shop|place|joint|spot|house|parlou?r|stand|truck)\s*$/i;

/** The cuisines and kinds of eatery that a text may name: "Pizza Place / Café" has `pizza` and `coffee_shop`. */
export function foldCategories(text = ''): string[] {
    return text.split(/[;,/|\n]/).map(part => foldCuisine(part.replace(VENUE, '')));
}
