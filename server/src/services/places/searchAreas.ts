import type {Area} from '@noshnod/contract';
import type {DataSource} from 'typeorm';
import AreaName from '../../entities/AreaName';
import {rankAreas, type AreaHit, type Closeness} from '../../rules/areas/rankAreas';
import {readAreaText, spellOut} from '../../rules/areas/readAreaText';
import {isWellKnown} from '../../rules/areas/typos';
import {greatCircleKm} from '../../rules/geometry';
import type {Context} from '../Context';
import {listCoveredLabels} from './coverage';
import {endsInStateOf, findBegun, findMisspelled, findNamed} from './findAreaNames';

const MAX_SUGGESTIONS = 8;
/** More than are shown, so that a small place can rise among the suggestions by having restaurants. */
const MAX_CONTENDERS = 24;
/** Nearly twice as many as the gazetteer's longest label has. */
const MAX_WORDS = 20;
const ZIP_OF_CITY_KM = 50;

const toHits = (areas: AreaName[], closeness: Closeness): AreaHit[] => areas.map(area => ({area, closeness}));
const toAreas = (hits: AreaHit[]): AreaName[] => hits.map(({area}) => area);

async function searchWords(db: DataSource, words: string[]): Promise<AreaName[]> {
    const [named, begun] = await Promise.all([findNamed(db, words), findBegun(db, words)]);
    const inFull = spellOut(words);
    if (inFull) {
        named.push(...(await findNamed(db, inFull)));
    }
    const misspelled = [...named, ...begun].some(isWellKnown) ? [] : await findMisspelled(db, words);
    const hits = [...toHits(named, 'exact'), ...toHits(begun, 'prefix'), ...toHits(misspelled, 'typo')];
    const likeliest = rankAreas(hits).slice(0, MAX_CONTENDERS);
    const coveredLabels = likeliest.length > 1 ? await listCoveredLabels(db.manager, toAreas(likeliest)) : [];
    return toAreas(rankAreas(likeliest, coveredLabels));
}

/** "Boston 02134" is that ZIP code, but "Paris 75001" is not the one in Texas. */
function agreesWith(zipArea: AreaName, words: string[], areas: AreaName[]): boolean {
    return (
        words.length === 0 ||
        endsInStateOf(zipArea, words) ||
        areas.some(area => greatCircleKm(area, zipArea) < ZIP_OF_CITY_KM)
    );
}

/** The towns, neighborhoods and ZIP codes that a text may mean, best first. */
export async function searchAreas({db}: Context, text: string): Promise<Area[]> {
    const {zip, words} = readAreaText(text);
    const areas = words.length > 0 && words.length <= MAX_WORDS ? await searchWords(db, words) : [];
    const zipArea = zip && (await db.manager.findOneBy(AreaName, {key: zip}));
    const best = zipArea && agreesWith(zipArea, words, areas) ? [zipArea, ...areas] : areas;
    return best.slice(0, MAX_SUGGESTIONS).map(({label, lat, lon}) => ({label, lat, lon}));
}
