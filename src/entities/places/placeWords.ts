import {
    cuisineName,
    type Diet,
    type EateryKind,
    type MealType,
    type Restaurant,
    type RestaurantLabel,
    type Units,
} from '@noshnod/contract';
import {formatDistance} from '../units';
import type {OpenStatus} from './openStatus';

export const KIND_NAMES: Record<EateryKind, string> = {
    restaurant: 'Restaurant',
    cafe: 'Café',
    fast_food: 'Fast food',
    food_court: 'Food court',
    pub: 'Pub',
    ice_cream: 'Ice cream shop',
};

export const DIET_NAMES: Record<Diet, string> = {
    vegetarian: 'Vegetarian',
    vegan: 'Vegan',
    halal: 'Halal',
    kosher: 'Kosher',
    gluten_free: 'Gluten-free',
};

export const MEAL_NAMES: Record<MealType, string> = {
    any: 'Any meal',
    breakfast: 'Breakfast',
    lunch: 'Lunch',
    dinner: 'Dinner',
};

export function formatPrice(level: number): string {
    return '$'.repeat(level);
}

type PlaceFacts = Record<'cuisine' | 'price' | 'distance' | 'rating', string | null>;
export type ListedPlace = RestaurantLabel & Partial<Restaurant>;

/** Each fact as people read it, or null where it is unknown. */
export function placeFacts({cuisine, priceLevel, distanceKm, avgRating}: ListedPlace, units: Units): PlaceFacts {
    return {
        cuisine: cuisine.slice(0, 3).map(cuisineName).join(', ') || null,
        price: priceLevel ? formatPrice(priceLevel) : null,
        distance: typeof distanceKm === 'number' ? formatDistance(distanceKm, units) : null,
        rating: avgRating ? `★ ${avgRating.toFixed(1)}` : null,
    };
}

/** What is known, on one line: "Thai · $$ · 0.4 mi · ★ 4.5 · Sample". */
export function summarizePlace(place: ListedPlace, units: Units): string {
    const {cuisine, price, distance, rating} = placeFacts({...place, cuisine: place.cuisine.slice(0, 1)}, units);
    return [cuisine ?? KIND_NAMES[place.kind], price, distance, rating, place.isSample && 'Sample']
        .filter(Boolean)
        .join(' · ');
}

/** A card as a screen reader says it, without the signs that it would misread. */
export function speakPlace(place: Restaurant, units: Units, status: OpenStatus | null): string {
    const {cuisine, distance} = placeFacts(place, units);
    return [
        place.name,
        cuisine ?? KIND_NAMES[place.kind],
        status?.text,
        place.priceLevel && `Price ${place.priceLevel} of 4`,
        distance && `${distance} away`,
        place.avgRating && `Rated ${place.avgRating} of 5`,
        ...place.diets.map(diet => DIET_NAMES[diet]),
        place.isSample && 'Sample',
    ]
        .filter(Boolean)
        .join('. ');
}
