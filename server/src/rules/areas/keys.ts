const PLAIN_LETTERS: Record<string, string> = {
    ß: 'ss',
    æ: 'ae',
    œ: 'oe',
    ø: 'o',
    ł: 'l',
    đ: 'd',
    ð: 'd',
    þ: 'th',
    ı: 'i',
    ħ: 'h',
};
const SPELLED_OUT: Record<string, string> = {ä: 'ae', ö: 'oe', ü: 'ue', å: 'aa', ø: 'oe'};
const FULL_WORDS = new Map(Object.entries({st: 'saint', sankt: 'saint', ste: 'sainte', mt: 'mount', ft: 'fort'}));

const swapLetters = (text: string, swaps: Record<string, string>): string =>
    text.replace(/\P{ASCII}/gu, letter => swaps[letter] ?? letter);

/** The words of a name, without case, accents or punctuation. */
export function toWords(text: string): string[] {
    return swapLetters(text.normalize('NFKD').toLowerCase(), PLAIN_LETTERS)
        .replace(/[\p{M}'‘’ʻʼ`]/gu, '')
        .replaceAll('&', ' and ')
        .split(/[^\p{L}\p{N}]+/u)
        .filter(Boolean);
}

/** What words are compared by: "St. Louis" and "saint louis" are both `saintlouis`. */
export function joinWords(words: readonly string[]): string {
    return words.map(word => FULL_WORDS.get(word) ?? word).join('');
}

export function toKey(name: string): string {
    return joinWords(toWords(name));
}

/** A name's key, and those of people who leave out its spaces ("stlouis") or spell out its umlauts ("muenchen"). */
export function listSpellings(name: string): string[] {
    return [toKey(name), toWords(name).join(''), toKey(swapLetters(name.toLowerCase(), SPELLED_OUT))].filter(Boolean);
}

/** The keys under which an area is found, that of its own name first. */
export function listKeys(name: string, otherNames: readonly string[]): {key: string; isAlias: boolean}[] {
    const own = listSpellings(name);
    return [...new Set([...own, ...otherNames.flatMap(listSpellings)])].map(key => ({
        key,
        isAlias: !own.includes(key),
    }));
}
