import type {Tags} from '../../utils/placeFiles/OutsideRecord';
import {cleanText} from './cleanText';

// Most other countries write "Kantstraße 30, 10623 Berlin".
const POSTCODE_LAST = new Set('AS AU CA GB GG GU HK IE IM IN JE MP NG NZ PH PK PR SG TH US VI VN ZA'.split(' '));
const NUMBER_FIRST = new Set([...POSTCODE_LAST, 'DZ', 'FR', 'LU', 'MA', 'MC', 'MY', 'TN']);

const join = (parts: (string | null | undefined)[], separator: string): string => parts.filter(Boolean).join(separator);

function streetLine(tags: Tags, country: string): string | undefined {
    const street = tags['addr:street'] || tags['addr:place'];
    const number = tags['addr:housenumber']?.replace(/ ?; ?/g, '/');
    return street && join(NUMBER_FIRST.has(country) ? [number, street] : [street, number], ' ');
}

/** One line in the country's own order, or null without a street: a city alone helps nobody find the door. */
export default function addressFromTags(tags: Tags, country: string | null): string | null {
    const start = cleanText(tags['addr:full']?.replace(/\s*\n/g, ', ') || streetLine(tags, country ?? ''));
    if (!start) {
        return null;
    }
    const [street, ...rest] = start.split(',').map(part => part.trim());
    // A full address may already hold what other columns repeat.
    const ifNew = (part = ''): string => (rest.some(known => known.includes(part)) ? '' : part);
    const [city, state] = [ifNew(tags['addr:city']), ifNew(tags['addr:state'])];
    // A spreadsheet takes a ZIP for a number, and drops its leading zero.
    const postcode = ifNew(tags['addr:postcode']?.replace(/^\d{4}$/, country === 'US' ? '0$&' : '$&'));
    const town = POSTCODE_LAST.has(country ?? '')
        ? [city, join([state, postcode], ' ')]
        : [join([postcode, city], ' ')];
    return cleanText(join([street, ...rest, ...town], ', '));
}
