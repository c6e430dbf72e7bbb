import {joinWords, toWords} from './keys';

/** One way to part typed words into a name and what follows it, such as a state. Both are keys. */
interface Reading {
    name: string;
    qualifier: string;
}

interface AreaText {
    zip: string | null;
    words: string[];
}

// The digits of ZIP+4 may be half typed.
const ZIP = /(?:zip(?:\s*code)?\W*)?(?<!\d)(\d{5})(?:\s*\p{Pd}\s*\d{0,4}|\s+\d{1,4}|\d{4})?(?=\D*$)/iu;
const MAX_NAME_WORDS = 8;
const COMPASS = new Map(Object.entries({n: 'north', s: 'south', e: 'east', w: 'west'}));

export function readAreaText(text: string): AreaText {
    const plain = text.normalize('NFKC');
    return {zip: ZIP.exec(plain)?.[1] ?? null, words: toWords(plain.replace(ZIP, ' '))};
}

/** "new york ny" may be New in "york ny", New York in "ny", or all one name. */
export function listReadings(words: readonly string[]): Reading[] {
    return words
        .map((_, index) => ({name: joinWords(words.slice(0, index + 1)), qualifier: joinWords(words.slice(index + 1))}))
        .filter(({qualifier}, index) => index < MAX_NAME_WORDS || qualifier === '');
}

/** What the words may be short for, as "E. Lansing" and "D.C." are. They may also be meant as typed: "s-Hertogenbosch". */
export function spellOut(words: readonly string[]): string[] | undefined {
    if (joinWords(words) === 'dc') {
        return ['washington', 'dc'];
    }
    const [first = '', ...rest] = words;
    const direction = COMPASS.get(first);
    return direction && rest.length > 0 ? [direction, ...rest] : undefined;
}
