import {createHash} from 'node:crypto';
import type {EateryKind} from '@noshnod/contract';
import {isKnownCuisine} from '../../rules/cuisines';
import type {Point} from '../../rules/geometry';
import type {FoundPlace} from '../../rules/imports/Place';
import {chainKeyOf, nameKey} from '../../rules/imports/placeNames';
import {countryCodeAt} from '../../utils/geography/regions';
import type {OutsideRecord} from '../../utils/placeFiles/OutsideRecord';
import addressFromTags from './addressFromTags';
import {cleanText} from './cleanText';
import cuisinesFromText from './cuisinesFromText';
import dietsFromTags from './dietsFromTags';
import {foldCategories} from './foldCategories';
import linkFromTags from './linkFromTags';
import phoneFromTags from './phoneFromTags';
import statedDetails from './statedDetails';

/** What a record must have to become a place. */
interface Essentials {
    name: string;
    kind: EateryKind;
    point: Point;
}

/** The map's own precision, about a centimeter. Adding 0 turns -0 into 0. */
const roundDegrees = (degrees: number): number => Math.round(degrees * 1e7) / 1e7 + 0;

function inventId({name, point}: Essentials): string {
    const identity = [nameKey(name), point.lat.toFixed(5), point.lon.toFixed(5)].join();
    return `place/${createHash('sha256').update(identity).digest().toString('hex', 0, 8)}`;
}

function readPriceLevel(text = ''): number | null {
    if (/^[1-4]([.,]0+)?$/.test(text)) {
        return Number(text[0]);
    }
    return /^[$€£¥₹₩]{1,4}$/.test(text) ? text.length : null;
}

function readCuisine({tags, listing}: OutsideRecord, kind: EateryKind): string[] {
    return tags.cuisine || kind !== 'restaurant'
        ? cuisinesFromText(tags.cuisine)
        : [...new Set(foldCategories(listing?.category))].filter(isKnownCuisine);
}

export default function placeFromRecord(record: OutsideRecord, essentials: Essentials): FoundPlace {
    const {tags} = record;
    const {name, kind, point} = essentials;
    const countryCode = countryCodeAt(point);
    const cuisine = readCuisine(record, kind);
    return {
        id: record.id ?? inventId(essentials),
        name,
        chainKey: chainKeyOf(name),
        kind,
        lat: roundDegrees(point.lat),
        lon: roundDegrees(point.lon),
        cuisine,
        diets: dietsFromTags(tags, cuisine),
        priceLevel: readPriceLevel(record.listing?.price),
        phone: phoneFromTags(tags, countryCode),
        website: linkFromTags(tags, ['website', 'contact:website', 'url']),
        menuUrl: linkFromTags(tags, ['website:menu', 'menu:url', 'contact:menu']),
        openingHours: cleanText(tags.opening_hours?.replace(/;?\s*\n/g, '; ')),
        address: addressFromTags(tags, countryCode),
        brand: cleanText(tags.brand),
        stated: statedDetails(record),
    };
}
