import type Restaurant from '../../entities/Restaurant';

export const LISTING_FIELDS = [
    'id',
    'chainKey',
    'kind',
    'lat',
    'lon',
    'cuisine',
    'diets',
    'priceLevel',
    'openingHours',
] as const;

/** What a search reads of a restaurant, apart from its rating. Only an import changes it. */
export type Listing = Pick<Restaurant, (typeof LISTING_FIELDS)[number]>;

/** A place within a search's radius. */
export interface Candidate {
    place: Listing;
    distanceKm: number;
    avgRating: number | null;
}
