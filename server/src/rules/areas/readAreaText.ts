import {joinWords, toWords} from './keys';

/** One way to part typed words into a name and what follows it, such as a state. Both are keys. */
export interface Reading {
    name: string;
    qualifier: string;
}

export interface AreaText {
    /** Five digits, or the first three or four of them. */
    zip: string | null;
    words: string[];
}

// The digits of ZIP+4 may be half typed.
const ZIP = /(?<!\d)(?:(\d{5})(?:\s*\p{Pd}\s*\d{0,4}|\s+\d{1,4}|\d{4})?(?=\D*$)|(\d{3,4})$)/u;
const MAX_NAME_WORDS = 8;
const MIN_TYPO_LENGTH = 4;
const MAX_TYPO_LENGTH = 24;
const ALPHABET = [...'abcdefghijklmnopqrstuvwxyz'];

export function readAreaText(text: string): AreaText {
    const plain = text.normalize('NFKC');
    const [, whole, partial] = ZIP.exec(plain) ?? [];
    return {zip: whole ?? partial ?? null, words: toWords(plain.replace(ZIP, ' '))};
}

/** "new york ny" may be New in "york ny", New York in "ny", or all one name. */
export function listReadings(words: readonly string[]): Reading[] {
    return words
        .map((_, index) => ({name: joinWords(words.slice(0, index + 1)), qualifier: joinWords(words.slice(index + 1))}))
        .filter(({qualifier}, index) => index < MAX_NAME_WORDS || qualifier === '');
}

/** Every key that is one dropped, added, wrong or swapped letter away. */
export function listCorrections(key: string): string[] {
    const letters = [...key];
    if (letters.length < MIN_TYPO_LENGTH || letters.length > MAX_TYPO_LENGTH) {
        return [];
    }
    return [...letters, ''].flatMap((letter, index) => {
        const before = letters.slice(0, index).join('');
        const next = letters[index + 1] ?? '';
        const rest = letters.slice(index + 2).join('');
        return [
            before + next + rest,
            before + next + letter + rest,
            ...ALPHABET.map(other => before + other + next + rest),
            ...ALPHABET.map(other => before + other + letter + next + rest),
        ];
    });
}
