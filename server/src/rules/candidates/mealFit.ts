import type {MealType} from '@noshnod/contract';
import {withSubcuisines} from '../cuisines';
import type {Listing} from './Candidate';

/** Lower is better. */
export enum MealFit {
    Good,
    Fair,
    Poor,
}

const family = (...ids: string[]): ((id: string) => boolean) => {
    const members = new Set(ids.flatMap(withSubcuisines));
    return id => members.has(id);
};

const isBreakfast = family('breakfast', 'coffee_shop', 'bakery', 'bagel', 'donut', 'diner', 'waffle', 'crepe', 'acai');
const isTreat = family(
    'coffee_shop',
    'tea',
    'juice',
    'dessert',
    'bakery',
    'cupcake',
    'confectionery',
    'pretzel',
    'acai',
);

/** A coffee or dessert shop. A café counts as one unless it lists a meal and no treat. */
function isTreatShop({kind, cuisine}: Listing): boolean {
    if (kind === 'cafe') {
        return cuisine.length === 0 || cuisine.some(isTreat);
    }
    return kind === 'ice_cream' || (cuisine.length > 0 && cuisine.every(isTreat));
}

function fitForBreakfast(place: Listing): MealFit {
    const {kind, cuisine} = place;
    if ((kind !== 'ice_cream' && cuisine.some(isBreakfast)) || (kind === 'cafe' && !cuisine.some(isTreat))) {
        return MealFit.Good;
    }
    return isTreatShop(place) ? MealFit.Poor : MealFit.Fair;
}

// A chain's key is its name's words run together. Only the last one tells: "Donuts & Diner" serves dinner.
const TREAT_NAME =
    /((cookie|donut|doughnut|(?<!pan|crab)cake|smoothie)s?|icecream|kreme|gelato|yogurt|desserts|boba|bubbletea|coffee)$/;

function fitForMainMeal(place: Listing): MealFit {
    if (isTreatShop(place) || (place.cuisine.length === 0 && TREAT_NAME.test(place.chainKey))) {
        return MealFit.Poor;
    }
    // Maps list a place's main cuisine first.
    return place.kind === 'cafe' || isTreat(place.cuisine[0] ?? '') ? MealFit.Fair : MealFit.Good;
}

export function mealFit(place: Listing, meal: MealType): MealFit {
    if (meal === 'any') {
        return MealFit.Good;
    }
    return meal === 'breakfast' ? fitForBreakfast(place) : fitForMainMeal(place);
}
