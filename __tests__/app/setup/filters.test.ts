import {
    commonOrChosen,
    cuisineChoices,
    searchCuisines,
    warnOfAbsentCuisines,
} from '../../../src/entities/setup/cuisineChoices';
import {maxDistanceChoices, stepRadius} from '../../../src/entities/setup/distances';
import {describeFilters, NO_FILTERS, warnOfUnknown} from '../../../src/entities/setup/filters';

const labelsOf = choices => choices.map(choice => choice.label);

describe('distances', () => {
    test('the radius steps by whole kilometers, and stops at 1 and 40', () => {
        expect([5, 1, 40].map(km => stepRadius(km, 1, 'km'))).toEqual([6, 2, 40]);
        expect([5, 1, 40].map(km => stepRadius(km, -1, 'km'))).toEqual([4, 1, 39]);
    });

    test('a step always changes what a host with miles reads', () => {
        expect(stepRadius(17, 1, 'mi')).toBe(19);
    });

    test("max distances are round in the host's units, and within the radius", () => {
        expect(labelsOf(maxDistanceChoices(null, 5, 'mi'))).toEqual(['Any', '0.5 mi', '1 mi', '2 mi', '3 mi']);
        expect(maxDistanceChoices(null, 5, 'mi')[2].value).toBeCloseTo(1.609);
    });

    test('a max distance that was set in other units stays among the choices', () => {
        expect(labelsOf(maxDistanceChoices(2, 3, 'mi'))).toEqual(['Any', '0.5 mi', '1 mi', '1.2 mi']);
    });
});

describe('cuisines', () => {
    const ids = 'pizza italian chinese mexican burger sushi indian thai middle_eastern barbecue crepe'.split(' ');
    const inRange = ids.map((id, rank) => ({id, count: 20 - rank}));

    test('the host is warned when none of the chosen cuisines is in range', () => {
        expect(warnOfAbsentCuisines(inRange, ['georgian'])).toMatch(/^Nothing in range is listed as Georgian\./);
        expect(warnOfAbsentCuisines(inRange, ['georgian', 'thai'])).toBeUndefined();
        expect(warnOfAbsentCuisines(inRange, [])).toBeUndefined();
    });

    test('a chosen cuisine is always shown, also when it is rare or out of range', () => {
        const chosen = ['crepe', 'georgian'];
        expect(commonOrChosen(cuisineChoices(inRange, chosen), chosen).slice(7)).toEqual([
            {value: 'thai', label: 'Thai', count: 13},
            {value: 'crepe', label: 'Crêpes', count: 10},
            {value: 'georgian', label: 'Georgian', count: 0},
        ]);
    });

    test.each([
        ['THAI', 'Thai'],
        ['mexcan', 'Mexican'],
        ['crepes', 'Crêpes'],
        ['eastern', 'Middle Eastern'],
        ['barbeque', 'BBQ'],
    ])('"%s" finds %s', (text, label) => {
        expect(searchCuisines(cuisineChoices(inRange, []), text)[0].label).toBe(label);
    });
});

describe('wording', () => {
    test("the summary names each filter, with its time on the area's clocks", () => {
        const filters = {
            cuisines: ['thai'],
            diets: ['gluten_free'],
            priceLevels: [2, 1],
            maxDistanceKm: 2,
            minRating: 4,
            openNow: false,
            openAt: '2027-01-09T03:00:00Z',
            somewhereNew: true,
        };
        expect(describeFilters(filters, 'km', 'America/Los_Angeles').join(', ')).toBe(
            'Thai, Gluten-free, $, $$, Open at 7:00 PM, Within 2 km, 4+ stars, Somewhere new',
        );
        expect(describeFilters(NO_FILTERS, 'km', undefined)).toEqual([]);
    });

    test('a filter warns of the places that lack its fact, before it empties the deck', () => {
        const inRange = {total: 300, priced: 0, rated: 300, withDiet: 12};
        expect(warnOfUnknown(inRange, 'priced')).toContain('would empty the deck');
        expect(warnOfUnknown(inRange, 'withDiet')).toContain('288 of the 300');
        expect(warnOfUnknown(inRange, 'rated')).toBeUndefined();
    });
});
