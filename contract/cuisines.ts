const SPECIAL_NAMES = new Map([
    ['acai', 'Açaí'],
    ['bagel', 'Bagels'],
    ['barbecue', 'BBQ'],
    ['burger', 'Burgers'],
    ['burrito', 'Burritos'],
    ['coffee_shop', 'Coffee'],
    ['cookie', 'Cookies'],
    ['crepe', 'Crêpes'],
    ['donut', 'Donuts'],
    ['dumpling', 'Dumplings'],
    ['empanada', 'Empanadas'],
    ['gluten_free', 'Gluten-Free'],
    ['hot_dog', 'Hot Dogs'],
    ['korean_bbq', 'Korean BBQ'],
    ['noodle', 'Noodles'],
    ['pancake', 'Pancakes'],
    ['pub', 'Pub Food'],
    ['salad', 'Salads'],
    ['sandwich', 'Sandwiches'],
    ['smoothie', 'Smoothies'],
    ['snack', 'Snacks'],
    ['steak_house', 'Steakhouse'],
    ['taco', 'Tacos'],
    ['tex_mex', 'Tex-Mex'],
    ['waffle', 'Waffles'],
]);

/** A cuisine's id as people read it: `middle_eastern` is "Middle Eastern", and `barbecue` is "BBQ". */
export function cuisineName(id: string): string {
    return (
        SPECIAL_NAMES.get(id) ??
        id
            .split('_')
            .map(word => (word === 'and' ? '&' : word.charAt(0).toUpperCase() + word.slice(1)))
            .join(' ')
    );
}
