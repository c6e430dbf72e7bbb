import {featuresContaining, iso1A2Code} from '@rapideditor/country-coder';

export interface Region {
    /** ISO 3166-1 alpha-2 in upper case, with territories such as `PR` apart from their countries. Null at sea. */
    countryCode: string | null;
}

export function regionAt(lat: number, lon: number): Region {
    return {countryCode: iso1A2Code([lon, lat], {level: 'territory'})};
}

/** The smallest part of a country that has borders of its own in the data, such as Scotland or Hawaii. */
export function territoryNameAt(lat: number, lon: number): string | null {
    return featuresContaining([lon, lat])[0]?.properties.nameEn ?? null;
}
