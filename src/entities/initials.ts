import toArray from 'lodash/toArray';

const hasCase = (symbol: string): boolean => symbol.toLowerCase() !== symbol.toUpperCase();

/** "AL" for Ada Lovelace. An emoji stands alone, as does a letter of a script where two could spell a word. */
export function initialsOf(name: string): string {
    // Unlike `Array.from`, lodash keeps a flag or a family whole. Hermes has no `Intl.Segmenter`.
    const [first = '', ...others] = name
        .trim()
        .split(/\s+/)
        .map(word => toArray(word)[0] ?? '');
    return hasCase(first) ? (first + (others.filter(hasCase).at(-1) ?? '')).toUpperCase() : first;
}
