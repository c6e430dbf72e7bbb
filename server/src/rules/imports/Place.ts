import type Restaurant from '../../entities/Restaurant';

/** All that a dataset says about a restaurant. Ratings are the app's own, so no import can touch them. */
export const PLACE_FIELDS = [
    'id',
    'name',
    'chainKey',
    'kind',
    'lat',
    'lon',
    'cuisine',
    'diets',
    'priceLevel',
    'phone',
    'website',
    'menuUrl',
    'openingHours',
    'address',
] as const;

export type Place = Pick<Restaurant, (typeof PLACE_FIELDS)[number]>;

export type StoredPlace = Place & Pick<Restaurant, 'retired'>;

export interface FoundPlace extends Place {
    brand: string | null;
    /** Its file holds only some of the map's tags, so a missing detail may well exist. */
    isExcerpt: boolean;
}
