import {joinWords, toWords} from './keys';

/** One way to part typed words into a name and what follows it, such as a state. Both are keys. */
export interface Reading {
    name: string;
    qualifier: string;
}

export interface AreaText {
    zip: string | null;
    words: string[];
}

// The digits of ZIP+4 may be half typed.
const ZIP = /(?:zip(?:\s*code)?\W*)?(?<!\d)(\d{5})(?:\s*\p{Pd}\s*\d{0,4}|\s+\d{1,4}|\d{4})?(?=\D*$)/iu;
const MAX_NAME_WORDS = 8;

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
