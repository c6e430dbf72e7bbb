import {dietSchema, type Diet} from '@noshnod/contract';
import type {Tags} from '../../utils/placeFiles/OutsideRecord';

// "limited" is left out: a side salad is no dinner.
const SERVED = /^(yes|only|y|true|1|x)$/i;

export default function dietsFromTags(tags: Tags, cuisine: string[]): Diet[] {
    const serves = (diet: Diet): boolean => SERVED.test(tags[`diet:${diet}`] ?? '') || cuisine.includes(diet);
    return dietSchema.options.filter(diet => serves(diet) || (diet === 'vegetarian' && serves('vegan')));
}
