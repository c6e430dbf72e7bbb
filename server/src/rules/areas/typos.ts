import type AreaName from '../../entities/AreaName';

const MIN_LENGTH = 4;
const MAX_LENGTH = 24;
const ALPHABET = [...'abcdefghijklmnopqrstuvwxyz'];
const SHORT_NAME_LENGTH = 6;
const WELL_KNOWN_POPULATION = 20_000;

/** Every key that is one dropped, swapped, wrong or added letter away. */
export function listCorrections(key: string): string[] {
    const letters = [...key];
    if (letters.length < MIN_LENGTH || letters.length > MAX_LENGTH || /\d\d/.test(key)) {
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

export function isWellKnown({population, isAlias}: AreaName): boolean {
    return population >= WELL_KNOWN_POPULATION && !isAlias;
}

/** Almost any short word is one letter away from some village or alias. */
export function isLikelyCorrection(area: AreaName): boolean {
    return isWellKnown(area) || area.key.length > SHORT_NAME_LENGTH;
}
