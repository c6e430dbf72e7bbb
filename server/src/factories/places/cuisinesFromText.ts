import {foldCuisine} from '../../rules/cuisines';

const SAYS_NOTHING = new Set(['', 'yes', 'no', 'none', 'other', 'unknown', 'food', 'restaurant']);
/** Anything longer is a sentence. */
const MAX_ID_LENGTH = 30;

export default function cuisinesFromText(text = ''): string[] {
    const ids = text.split(/[;,/|\n]/).map(foldCuisine);
    return [...new Set(ids.filter(id => !SAYS_NOTHING.has(id) && id.length <= MAX_ID_LENGTH))];
}
