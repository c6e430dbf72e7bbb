import type Restaurant from '../../entities/Restaurant';

/** What may be unknown about a restaurant. */
export const DETAILS = [
    'cuisine',
    'diets',
    'priceLevel',
    'phone',
    'website',
    'menuUrl',
    'openingHours',
    'address',
] as const;
export type Detail = (typeof DETAILS)[number];

/** All that a dataset says about a restaurant. Ratings are the app's own, so no import can touch them. */
export const PLACE_FIELDS = ['id', 'name', 'chainKey', 'kind', 'lat', 'lon', ...DETAILS] as const;

export type Place = Pick<Restaurant, (typeof PLACE_FIELDS)[number]>;

export type StoredPlace = Place & Pick<Restaurant, 'retired'>;

export interface FoundPlace extends Place {
    brand: string | null;
    /** The details that its file speaks of, if only to leave them blank. */
    stated: Detail[];
}
