import {feature} from '@rapideditor/country-coder';
import {listSpellings} from '../../src/rules/areas/keys';
import {readDivisionNames} from './sources';

/** Postal codes, which GeoNames has only for the United States. */
const STATE_CODES: Record<string, string> = {
    'AU.01': 'ACT',
    'AU.02': 'NSW',
    'AU.03': 'NT',
    'AU.04': 'QLD',
    'AU.05': 'SA',
    'AU.06': 'TAS',
    'AU.07': 'VIC',
    'AU.08': 'WA',
    'CA.01': 'AB',
    'CA.02': 'BC',
    'CA.03': 'MB',
    'CA.04': 'NB',
    'CA.05': 'NL',
    'CA.07': 'NS',
    'CA.08': 'ON',
    'CA.09': 'PE',
    'CA.10': 'QC',
    'CA.11': 'SK',
    'CA.12': 'YT',
    'CA.13': 'NT',
    'CA.14': 'NU',
};
export const US_TERRITORIES = ['AS', 'GU', 'MP', 'PR', 'VI'];

const stateNames = readDivisionNames('admin1');
const inEnglish = new Intl.DisplayNames('en', {type: 'region'});

export const countryOf = (stateId: string): string => stateId.slice(0, 2);
export const stateName = (stateId: string): string | undefined => stateNames.get(stateId);

function stateCode(stateId: string): string | undefined {
    return STATE_CODES[stateId] ?? /\.([A-Z]{2,3})$/.exec(stateId)?.[1];
}

/** How a label ends: with the state in the United States, and with the country elsewhere. */
export function labelEnding(stateId: string): string | undefined {
    const country = countryOf(stateId);
    return country === 'US' ? stateCode(stateId) : inEnglish.of(country);
}

/** The language and script that most of a country uses. */
export function localeOf(countryCode: string): Intl.Locale {
    return new Intl.Locale(`und-${countryCode}`).maximize();
}

function listCountryNames(code: string): (string | undefined)[] {
    const atHome = new Intl.DisplayNames([localeOf(code).language, 'en'], {type: 'region'});
    const {nameEn, iso1A3, aliases = []} = feature(code)?.properties ?? {};
    return [code, iso1A3, nameEn, ...aliases, inEnglish.of(code), atHome.of(code)];
}

export function listStateKeys(stateId: string): string[] {
    const country = countryOf(stateId);
    const countries = US_TERRITORIES.includes(country) ? [country, 'US'] : [country];
    const names = [stateName(stateId), stateCode(stateId), ...countries.flatMap(listCountryNames)];
    return [...new Set(names.flatMap(name => listSpellings(name ?? '')))];
}
