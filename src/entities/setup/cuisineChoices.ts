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

/** A cuisine filter lets unknown cuisines through, so its deck can be full and hold nothing that was asked for. */
export function warnOfAbsentCuisines(inRange: DeckPreview['cuisines'], chosen: readonly string[]): string | undefined {
    if (chosen.length === 0 || inRange.some(({id}) => chosen.includes(id))) {
        return undefined;
    }
    const names = chosen.length > 2 ? 'any of your cuisines' : chosen.map(cuisineName).join(' or ');
    return `Nothing in range is listed as ${names}. You'd get only places of unknown cuisine.`;
}

export function searchCuisines(choices: readonly CuisineChoice[], text: string): CuisineChoice[] {
    const index = new Fuse(choices, {keys: ['label', 'value'], threshold: 0.25, ignoreDiacritics: true});
    return index.search(text).map(({item}) => item);
}
