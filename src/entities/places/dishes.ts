import type {EateryKind, RestaurantLabel} from '@noshnod/contract';

/** The dishes that have an illustration, and the cuisines that each can stand for. */
const CUISINES_BY_DISH = {
    bagel: 'bagel jewish',
    beer: 'pub beer german bavarian swabian irish british austrian belgian',
    bubbleTea: 'bubble_tea',
    burger: 'burger american bar_and_grill',
    burrito: 'burrito mexican tex_mex wrap shawarma gyros',
    cake: 'cake dessert chocolate cookie pie',
    chicken: 'chicken fried_chicken rotisserie_chicken wings southern soul_food',
    coffee: 'coffee_shop',
    coffeeToGo: 'coffee_shop',
    croissant: 'bakery pastry',
    curry: 'curry indian north_indian south_indian pakistani bangladeshi thai malaysian caribbean jamaican cuban dominican',
    donut: 'donut',
    dumplings: 'dumpling chinese dim_sum cantonese shanghainese taiwanese nepalese tibetan himalayan georgian polish',
    eggs: 'breakfast brunch diner',
    fish: 'seafood fish peruvian portuguese',
    fries: 'fries fish_and_chips snack',
    hotDog: 'hot_dog sausage',
    iceCream: 'ice_cream frozen_yogurt shaved_ice',
    juice: 'juice smoothie acai',
    mezze: 'mediterranean middle_eastern lebanese falafel israeli syrian arab egyptian',
    noodles: 'noodle asian chinese sichuan thai indonesian filipino',
    paella: 'spanish tapas cajun creole',
    pancakes: 'pancake breakfast brunch diner waffle crepe',
    pasta: 'pasta italian',
    pizza: 'pizza',
    pizzaSlice: 'pizza',
    ramen: 'ramen noodle japanese vietnamese pho udon soba',
    riceBowl: 'korean poke hawaiian donburi asian',
    salad: 'salad health_food vegan vegetarian greek',
    sandwich: 'sandwich deli banh_mi',
    skewers: 'kebab turkish greek persian afghan barbecue korean_bbq yakitori grill latin_american colombian',
    soup: 'soup hot_pot african west_african ethiopian moroccan russian ukrainian',
    steak: 'steak_house barbecue brazilian argentinian',
    sushi: 'sushi japanese omakase',
    taco: 'taco mexican tex_mex',
    tea: 'tea',
    wineAndCheese: 'french wine european swiss',
};

/** For a place with no known cuisine. A restaurant's show no food, so that they promise none. */
const DISHES_BY_KIND = {
    restaurant: ['cloche', 'placeSetting', 'chefHat', 'table'],
    cafe: ['coffee', 'coffeeToGo', 'tea'],
    fast_food: ['fries', 'placeSetting'],
    food_court: ['table', 'placeSetting'],
    pub: ['beer'],
    ice_cream: ['iceCream'],
} as const satisfies Record<EateryKind, readonly string[]>;

export type Dish = keyof typeof CUISINES_BY_DISH | (typeof DISHES_BY_KIND)[EateryKind][number];
export type Illustrated = Pick<RestaurantLabel, 'id' | 'kind' | 'cuisine'> & {name?: string};

function dishesOfCuisine(cuisine: string): Dish[] {
    return Object.entries(CUISINES_BY_DISH)
        .filter(([, cuisines]) => cuisines.split(' ').includes(cuisine))
        .map(([dish]) => dish as Dish);
}

/** An arbitrary choice that is the same for a place on every phone and screen. */
export function pickFor<Option>(placeId: string, options: readonly Option[]): Option {
    const hash = Array.from(placeId).reduce((sum, character) => (sum * 31 + character.charCodeAt(0)) % 65521, 0);
    return options[hash % options.length] as Option;
}

export function dishOf({id, name = '', kind, cuisine}: Illustrated): Dish {
    // Maps list no cuisine for many a place, but "Harbor Sushi" should still not be drawn as fries.
    const clues = [...cuisine, ...name.toLowerCase().split(' ')];
    return pickFor(id, clues.map(dishesOfCuisine).find(dishes => dishes.length > 0) ?? DISHES_BY_KIND[kind]);
}
