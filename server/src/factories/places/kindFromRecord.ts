import type {EateryKind} from '@noshnod/contract';
import {isKnownCuisine} from '../../rules/cuisines';
import type {OutsideRecord} from '../../utils/placeFiles/OutsideRecord';
import {foldCategories} from './foldCategories';

// By folded name, and "café" folds to coffee_shop.
const KINDS = new Map<string, EateryKind>([
    ['restaurant', 'restaurant'],
    ['coffee_shop', 'cafe'],
    ['fast_food', 'fast_food'],
    ['food_court', 'food_court'],
    ['pub', 'pub'],
    ['ice_cream', 'ice_cream'],
]);
const SOUNDS_LIKE_A_RESTAURANT =
    /\b(restaurants?|dining|bistro|brasserie|buffet|cafeteria|casual|eatery|grill|food truck|take.?(away|out)|trattoria)\b/i;

/** The first kind of eatery in a value such as `cafe`, `bar;restaurant` or `Fast Food`. */
export function kindNamed(text = ''): EateryKind | undefined {
    return (
        KINDS.get(text) ??
        foldCategories(text)
            .map(id => KINDS.get(id))
            .find(Boolean)
    );
}

/** Undefined for anything but an eatery. In someone's own list, a category may also be blank or a cuisine. */
export function kindFromRecord({tags, listing}: OutsideRecord): EateryKind | undefined {
    const category = listing?.category;
    if (category === undefined) {
        return kindNamed(tags.amenity);
    }
    const servesFood =
        !category || SOUNDS_LIKE_A_RESTAURANT.test(category) || foldCategories(category).some(isKnownCuisine);
    return kindNamed(category) ?? (servesFood ? 'restaurant' : undefined);
}
