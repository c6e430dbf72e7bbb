import {readFileSync} from 'node:fs';
import {brotliDecompressSync} from 'node:zlib';
import type {Area} from '@noshnod/contract';
import {Any, Like, type DataSource} from 'typeorm';
import AreaName from '../../entities/AreaName';
import {joinWords} from '../../rules/areas/keys';
import Qualifiers from '../../rules/areas/Qualifiers';
import {rankAreas, type AreaHit, type Closeness} from '../../rules/areas/rankAreas';
import {listCorrections, listReadings, readAreaText} from '../../rules/areas/readAreaText';
import {greatCircleKm} from '../../rules/geometry';
import type {Context} from '../Context';
import {STATES_FILE} from './gazetteerFiles';

const MAX_SUGGESTIONS = 8;
const MIN_PREFIX_LENGTH = 2;
/** A large city has many aliases that begin alike, so this is well above the number of suggestions. */
const MAX_PREFIX_ROWS = 60;
/** Text that is the name, or the start of the name, of a place this large holds no typo. */
const WELL_KNOWN_POPULATION = 20_000;
const ZIP_OF_CITY_KM = 50;

const qualifiers = new Qualifiers(JSON.parse(brotliDecompressSync(readFileSync(STATES_FILE)).toString()));

const toHits = (areas: AreaName[], closeness: Closeness): AreaHit[] => areas.map(area => ({area, closeness}));

/** The areas that have one of the `spell`ings of the first words as a name, and that the other words describe. */
async function findNamed(db: DataSource, words: string[], spell: (name: string) => string[]): Promise<AreaName[]> {
    const readings = listReadings(words).map(({name, qualifier}) => ({names: spell(name), qualifier}));
    const cityKeys = readings.flatMap((_, index) => listReadings(words.slice(index + 1)).map(({name}) => name));
    const found = await db.manager.findBy(AreaName, {key: Any([...readings.flatMap(({names}) => names), ...cityKeys])});
    const cities = found.filter(({key}) => cityKeys.includes(key));
    return readings.flatMap(({names, qualifier}) =>
        found.filter(area => names.includes(area.key) && qualifiers.fit(qualifier, area, cities)),
    );
}

async function findBeginningWith(db: DataSource, prefixes: string[]): Promise<AreaName[]> {
    if (prefixes.some(prefix => prefix.length < MIN_PREFIX_LENGTH)) {
        return [];
    }
    return db.manager.find(AreaName, {
        where: [...new Set(prefixes)].map(prefix => ({key: Like(`${prefix}%`)})),
        order: {population: 'DESC', isAlias: 'ASC', key: 'ASC'},
        take: MAX_PREFIX_ROWS,
    });
}

async function searchWords(db: DataSource, words: string[]): Promise<AreaName[]> {
    const [named, begun] = await Promise.all([
        findNamed(db, words, name => [name]),
        // "st" begins both St. Louis and Stockholm.
        findBeginningWith(db, [joinWords(words), words.join('')]),
    ]);
    const hits = [...toHits(named, 'exact'), ...toHits(begun, 'prefix')];
    const isWellKnown = hits.some(({area}) => area.population >= WELL_KNOWN_POPULATION && !area.isAlias);
    const corrected = isWellKnown ? [] : await findNamed(db, words, listCorrections);
    return rankAreas([...hits, ...toHits(corrected, 'typo')]);
}

/** The ZIP code comes first only if the words agree with it: "Paris 75001" is not in Texas. */
async function searchWordsWithZip(db: DataSource, words: string[], zip: string): Promise<AreaName[]> {
    const [areas, zipArea] = await Promise.all([searchWords(db, words), db.manager.findOneBy(AreaName, {key: zip})]);
    if (!zipArea) {
        return areas;
    }
    const isInCity = areas.some(area => greatCircleKm(area, zipArea) < ZIP_OF_CITY_KM);
    const isInState = words.some((_, index) => qualifiers.fit(joinWords(words.slice(index)), zipArea));
    return isInCity || isInState ? [zipArea, ...areas] : areas;
}

function search(db: DataSource, text: string): Promise<AreaName[]> {
    const {zip, words} = readAreaText(text);
    if (zip === null) {
        return searchWords(db, words);
    }
    return words.length > 0 ? searchWordsWithZip(db, words, zip) : findBeginningWith(db, [zip]);
}

/** The towns, neighborhoods and ZIP codes that a text may mean, best first. */
export async function searchAreas({db}: Context, text: string): Promise<Area[]> {
    const areas = await search(db, text);
    const byLabel = new Map(areas.map(({label, lat, lon}) => [label, {label, lat, lon}]));
    return [...byLabel.values()].slice(0, MAX_SUGGESTIONS);
}
