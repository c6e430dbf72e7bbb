import {readFileSync} from 'node:fs';
import {brotliDecompressSync} from 'node:zlib';
import {Any, Like, type DataSource} from 'typeorm';
import AreaName from '../../entities/AreaName';
import {joinWords} from '../../rules/areas/keys';
import Qualifiers from '../../rules/areas/Qualifiers';
import {listReadings} from '../../rules/areas/readAreaText';
import {isLikelyCorrection, listCorrections} from '../../rules/areas/typos';
import {STATES_FILE} from './gazetteerFiles';

/** The keys that a name may have, and the words after it. */
interface Guess {
    keys: string[];
    qualifier: string;
}

/** A large city has many aliases that begin alike, so this is well above the number of suggestions. */
const MAX_PREFIX_ROWS = 100;
/** Each further word costs another thousand corrections to look up. */
const MAX_MISSPELLED_WORDS = 4;

const qualifiers = new Qualifiers(JSON.parse(brotliDecompressSync(readFileSync(STATES_FILE)).toString()));

async function findGuessed(db: DataSource, words: string[], guesses: Guess[]): Promise<AreaName[][]> {
    const cityKeys = words.flatMap((_, index) => listReadings(words.slice(index + 1)).map(({name}) => name));
    const found = await db.manager.findBy(AreaName, {key: Any([...guesses.flatMap(({keys}) => keys), ...cityKeys])});
    const withKeys = (keys: string[]): AreaName[] => {
        const wanted = new Set(keys);
        return found.filter(({key}) => wanted.has(key));
    };
    const cities = withKeys(cityKeys);
    return guesses.map(({keys, qualifier}) => withKeys(keys).filter(area => qualifiers.fit(qualifier, area, cities)));
}

/** The areas that the first words name, and that the other words describe. */
export async function findNamed(db: DataSource, words: string[]): Promise<AreaName[]> {
    const guesses = listReadings(words).map(({name, qualifier}) => ({keys: [name], qualifier}));
    return (await findGuessed(db, words, guesses)).flat();
}

/** The same, with one typo in the name. */
export async function findMisspelled(db: DataSource, words: string[]): Promise<AreaName[]> {
    // The "MA" of "Portland, MA" is a state, and no slip for "Portlandia".
    const endsInState = words.length > 1 && qualifiers.isStateOrCountry(joinWords(words.slice(-1)));
    const guesses = listReadings(words)
        .slice(0, MAX_MISSPELLED_WORDS)
        .filter(({qualifier}) => qualifier !== '' || !endsInState)
        .map(({name, qualifier}) => ({keys: listCorrections(name), qualifier}));
    const found = await findGuessed(db, words, guesses);
    return found.flatMap((areas, index) => (guesses[index]?.qualifier ? areas : areas.filter(isLikelyCorrection)));
}

/** The largest areas with a name that begins with these words. "St" begins both St. Louis and Stockholm. */
export function findBegun(db: DataSource, words: string[]): Promise<AreaName[]> {
    return db.manager.find(AreaName, {
        where: [...new Set([joinWords(words), words.join('')])].map(prefix => ({key: Like(`${prefix}%`)})),
        order: {population: 'DESC', isAlias: 'ASC', key: 'ASC'},
        take: MAX_PREFIX_ROWS,
    });
}

/** Whether the last words are the area's state or country, as in a street address. */
export function endsInStateOf(area: AreaName, words: string[]): boolean {
    return words.some((_, index) => qualifiers.fit(joinWords(words.slice(index)), area));
}
