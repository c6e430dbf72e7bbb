import {featuresContaining, iso1A2Code} from '@rapideditor/country-coder';
import type {Point} from '../../rules/geometry';

/** ISO 3166-1 alpha-2 in upper case, with territories such as `PR` apart from their countries. Null at sea. */
export function countryCodeAt({lat, lon}: Point): string | null {
    return iso1A2Code([lon, lat], {level: 'territory'});
}

/** The smallest part of a country that has borders of its own in the data, such as Scotland or Hawaii. */
export function territoryNameAt({lat, lon}: Point): string | null {
    return featuresContaining([lon, lat])[0]?.properties.nameEn ?? null;
}
