const EMPTY_WORDS = new Set(['the', 'and', 'n', 'restaurant', 'restaurants']);

/** What follows a chain's name on some of its signs: "Starbucks Coffee", "Chipotle Mexican Grill". */
const DESCRIPTIONS = new Set(
    `bakery bar barbecue barbeque bbq bread burger burgers cafe cantina chicken co coffee company counter cream donuts
    drive express fingers grill hamburgers ice italian juice kitchen louisiana mediterranean mexican organic pho pickup
    pizza pizzeria roasters sandwiches shop subs sushi tea thai thru`.split(/\s+/),
);

// What names a branch: "Biscuit Belly - Middletown", "Miss Lily's (Soho)", "La Tienda #2", "Cinnabon / Carvel".
const BRANCH = /(?<=\S)( [-–—|@] | \(| #\d|(?<=\D{3}) ?\/|;).*/;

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

const countOwnWords = (words: string[]): number => words.findLastIndex(word => !DESCRIPTIONS.has(word)) + 1;

/** The same for all spellings of one name: "McDonald’s", "Mc Donalds" and "MCDONALD'S RESTAURANT". */
export function nameKey(name: string): string {
    return wordsOf(name).join('');
}

/** "Café @ Cornell Tech" is left whole, as it is no branch of a chain called Café. */
export function wordsWithoutBranch(name: string): string[] {
    const words = wordsOf(name.replace(BRANCH, ''));
    return countOwnWords(words) > 0 ? words : wordsOf(name);
}

export function chainKeyOf(name: string): string {
    return wordsWithoutBranch(name).join('');
}

/** The keys of the chains that a name could belong to, shortest first: `peets`, `peetscoffee`, `peetscoffeetea`. */
export function possibleChainKeys(name: string): string[] {
    const words = wordsWithoutBranch(name);
    return words.map((_, index) => words.slice(0, index + 1).join('')).slice(countOwnWords(words) - 1);
}
