import {cuisineName, type DeckPreview} from '@noshnod/contract';
import Fuse from 'fuse.js';
import unionBy from 'lodash/unionBy';
import type {Choice} from '../Choice';

export type CuisineChoice = Choice<string> & {count: number};

const COMMON_CUISINES = 8;

/** The cuisines in range, most common first, then any chosen ones that are not, so that they can be switched off. */
export function cuisineChoices(inRange: DeckPreview['cuisines'], chosen: readonly string[]): CuisineChoice[] {
    const absent = chosen.map(id => ({id, count: 0}));
    return unionBy(inRange, absent, 'id').map(({id, count}) => ({value: id, label: cuisineName(id), count}));
}

export function commonOrChosen(choices: readonly CuisineChoice[], chosen: readonly string[]): CuisineChoice[] {
    return choices.filter(({value}, rank) => rank < COMMON_CUISINES || chosen.includes(value));
}

export function searchCuisines(choices: readonly CuisineChoice[], text: string): CuisineChoice[] {
    const index = new Fuse(choices, {keys: ['label', 'value'], threshold: 0.25, ignoreDiacritics: true});
    return index.search(text).map(({item}) => item);
}
