const EMPTY_WORDS = new Set(['the', 'and', 'n', 'restaurant', 'restaurants']);

// What names a branch: "Biscuit Belly - Middletown", "Miss Lily's (Soho)", "La Tienda #2", "Cinnabon / Carvel".
const BRANCH = /(?<=\S)( [-–—|@] | \(| #\d|(?<=\D{4})\/|;).*/;

/** A name's words, without regard to case, accents, apostrophes or words that tell no two places apart. */
function wordsOf(name: string): string[] {
    const words = name
        .replace(/['’‘`´ʼ™®]/g, '')
        .normalize('NFKD')
        .toLowerCase()
        .replace(/(?<=[a-z])\p{M}+/gu, '')
        .split(/[^\p{L}\p{M}\p{N}]+/u)
        .filter(word => word && !EMPTY_WORDS.has(word));
    return words.length > 0 ? words : [name.toLowerCase()];
}

/** The same for all spellings of one name: "McDonald’s", "Mc Donalds" and "MCDONALD'S RESTAURANT". */
export function nameKey(name: string): string {
    return wordsOf(name).join('');
}

export function wordsWithoutBranch(name: string): string[] {
    return wordsOf(name.replace(BRANCH, ''));
}

export function chainKeyOf(name: string): string {
    return wordsWithoutBranch(name).join('');
}
