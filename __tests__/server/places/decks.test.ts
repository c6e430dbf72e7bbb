import {CENTER, insertRestaurants, northOf} from '../../support/restaurants';
import {formGroup, serverForFile} from '../../support/testServer';
import {SETUP} from '../../support/testSession';

const server = serverForFile();
let ada;

const insert = (places, center?) => insertRestaurants(server.db, places, center);
const deal = async (query = {}) =>
    (await ada.call('searchRestaurants', {...CENTER, radiusKm: 5, ...query})).restaurants;
const namesIn = async (query?) => (await deal(query)).map(({name}) => name);
const many = (count, fields = {}) => Array(count).fill(fields);

beforeAll(async () => {
    // 03:00 on a Saturday in Boston.
    server.clock.set(new Date('2027-01-09T08:00Z'));
    ada = await server.signUp();
});

afterEach(() => server.db.query('UPDATE restaurants SET retired = true'));

describe('distance', () => {
    test('a deck holds the nearest 60, nearest first', async () => {
        const places = await insert(70);
        expect(await namesIn()).toEqual(places.slice(0, 60).map(({name}) => name));
    });

    test('the smaller of radius and max distance applies, along the great circle', async () => {
        await insert([1.99, 2.01, 4.99, 5.01].map(km => ({name: `${km}`, ...northOf(CENTER, km)})));
        expect(await namesIn({maxDistanceKm: 2})).toEqual(['1.99']);
        const distances = (await deal({maxDistanceKm: 10})).map(({distanceKm}) => distanceKm.toFixed(2));
        expect(distances).toEqual(['1.99', '2.01', '4.99']);
    });

    test.each([
        ['the date line', {lat: -16.8, lon: 179.99}, {lat: -16.8, lon: -179.99}],
        ['the pole', {lat: 89.99, lon: 0}, {lat: 89.99, lon: 180}],
        ['the equator', {lat: 0, lon: 0}, {lat: -0.01, lon: 0}],
    ])('a search reaches across %s', async (_, center, point) => {
        await insert([{name: 'Across', ...point}]);
        expect(await namesIn(center)).toEqual(['Across']);
    });

    test('the widest radius misses nothing in any direction', async () => {
        const ring = Array.from({length: 36}, (_, step) => ({
            lat: CENTER.lat + 0.35 * Math.sin((step * Math.PI) / 18),
            lon: CENTER.lon + 0.47 * Math.cos((step * Math.PI) / 18),
        }));
        await insert(ring);
        expect(await deal({radiusKm: 40})).toHaveLength(36);
        expect(await deal({radiusKm: 38})).toEqual([]);
    });
});

describe('filters', () => {
    test('a cuisine includes its kinds, in any spelling, and places with none listed come last', async () => {
        await insert([
            {name: 'Unknown'},
            {name: 'Pizza', cuisine: ['pizza']},
            {name: 'Sushi', cuisine: ['sushi']},
            {name: 'Steak', cuisine: ['steak_house']},
        ]);
        expect(await namesIn({cuisines: ['Japanese', 'steak']})).toEqual(['Sushi', 'Steak', 'Unknown']);
    });

    test('an unknown price, rating or diet fails a filter that is set', async () => {
        await insert([
            {name: 'Unknown'},
            {name: 'Plain', priceLevel: 1, avgRating: 3.9, diets: ['halal']},
            {name: 'Fine', priceLevel: 3, avgRating: 4, diets: ['halal', 'vegetarian']},
        ]);
        expect(await namesIn()).toEqual(['Unknown', 'Plain', 'Fine']);
        expect(await namesIn({priceLevels: [1, 2]})).toEqual(['Plain']);
        expect(await namesIn({minRating: 4})).toEqual(['Fine']);
        expect(await namesIn({diets: ['halal']})).toEqual(['Plain', 'Fine']);
        expect(await namesIn({diets: ['halal', 'vegetarian']})).toEqual(['Fine']);
    });

    test('open now leaves out what is closed, and keeps unknown hours', async () => {
        await insert([
            {name: 'Closed', openingHours: '11:00-22:00'},
            {name: 'Late', openingHours: 'Fr 18:00-04:00; Sa off'},
            {name: 'Unreadable', openingHours: 'when we feel like it'},
            {name: 'Unknown'},
        ]);
        expect(await namesIn({openNow: true})).toEqual(['Late', 'Unreadable', 'Unknown']);
    });

    test('a repeated search follows the clock and the dataset', async () => {
        await insert([{name: 'Last call', openingHours: '18:00-03:05'}]);
        expect(await namesIn({openNow: true})).toEqual(['Last call']);
        await insert([{name: 'Newcomer', openingHours: '24/7'}]);
        expect(await namesIn({openNow: true})).toEqual(['Last call', 'Newcomer']);
        server.clock.advance(5 * 60_000);
        expect(await namesIn({openNow: true})).toEqual(['Newcomer']);
        server.clock.advance(-5 * 60_000);
    });

    test('"Open at" replaces open now', async () => {
        await insert([
            {name: 'Dinner', openingHours: '17:00-22:00'},
            {name: 'Night', openingHours: '00:00-05:00'},
        ]);
        expect(await namesIn({openNow: true, openAt: '2027-01-09T19:00:00-05:00'})).toEqual(['Dinner']);
    });

    test('"Open at" must be in the next 24 hours, give or take a few minutes', async () => {
        await expect(deal({openAt: '2027-01-09T07:00:00Z'})).rejects.toMatchObject({code: 'invalid_input'});
        await expect(deal({openAt: '2027-01-10T09:00:00Z'})).rejects.toMatchObject({code: 'invalid_input'});
        await expect(deal({openAt: '2027-01-09T07:58:00Z'})).resolves.toEqual([]);
    });

    test('filters apply before the 60 are chosen', async () => {
        await insert([...many(70), {name: 'Cheap', priceLevel: 1}]);
        expect(await namesIn({priceLevels: [1]})).toEqual(['Cheap']);
    });
});

describe('choosing the 60', () => {
    test('a chain appears once, by its nearest branch that passes', async () => {
        const branches = await insert(
            ['11:00-22:00', null, '24/7'].map(openingHours => ({name: 'Chain', openingHours})),
        );
        expect(await deal()).toMatchObject([{id: branches[0].id}]);
        expect(await deal({openNow: true})).toMatchObject([{id: branches[1].id}]);
    });

    test('places known to meet every filter are chosen first, even if they suit the meal less', async () => {
        await insert([...many(70), {name: 'Known', kind: 'cafe', cuisine: ['thai'], openingHours: '24/7'}]);
        expect((await namesIn({cuisines: ['thai'], mealType: 'dinner'}))[0]).toBe('Known');
        expect((await namesIn({openNow: true, mealType: 'dinner'}))[59]).toBe('Known');
    });

    test('coffee and dessert shops suit lunch and dinner least, but the meal excludes nothing', async () => {
        const treats = await insert([
            {kind: 'cafe'},
            {kind: 'ice_cream'},
            {kind: 'fast_food', cuisine: ['donut', 'coffee_shop']},
            {kind: 'cafe', cuisine: ['coffee_shop', 'sandwich']},
            {kind: 'fast_food', name: 'Midnight Cookies'},
        ]);
        const countTreats = async mealType =>
            (await deal({mealType})).filter(({id}) => treats.some(treat => treat.id === id)).length;
        expect(await countTreats('dinner')).toBe(5);
        await insert(60, northOf(CENTER, 1));
        expect([await countTreats('lunch'), await countTreats('dinner'), await countTreats('any')]).toEqual([0, 0, 5]);
    });

    test('cafés, bakeries and breakfast places suit breakfast best', async () => {
        await insert([
            ...many(60),
            {name: 'Café', kind: 'cafe'},
            {name: 'Bakery', cuisine: ['bakery']},
            {name: 'Brunch', cuisine: ['brunch']},
            {name: 'Boba', kind: 'cafe', cuisine: ['bubble_tea']},
        ]);
        expect((await namesIn({mealType: 'breakfast'})).slice(57)).toEqual(['Café', 'Bakery', 'Brunch']);
    });

    test('by rating, the best rated are chosen however far, unrated places sort last, and ties go by distance', async () => {
        const places = await insert([
            ...many(60),
            {name: 'Near', avgRating: 3},
            {name: 'Far', avgRating: 3},
            {name: 'Best', avgRating: 5},
        ]);
        expect((await namesIn({sort: 'rating'})).slice(0, 4)).toEqual(['Best', 'Near', 'Far', places[0].name]);
    });

    test('by name, the nearest 60 are put in alphabetical order', async () => {
        await insert([{name: 'zest'}, {name: 'Écume'}, {name: 'apple'}, ...many(57), {name: 'Aardvark'}]);
        const names = await namesIn({sort: 'name'});
        expect([names[0], ...names.slice(58)]).toEqual(['apple', 'Écume', 'zest']);
    });

    test('places at one spot go by id', async () => {
        await insert([
            {id: 'tie/b', ...CENTER},
            {id: 'tie/a', ...CENTER},
        ]);
        expect((await deal()).map(({id}) => id)).toEqual(['tie/a', 'tie/b']);
    });
});

test('a running server sees places that are added, changed and retired', async () => {
    expect(await namesIn()).toEqual([]);
    const [{id}] = await insert([{name: 'New'}]);
    expect([await namesIn(), await namesIn({priceLevels: [2]})]).toEqual([['New'], []]);
    await server.db.query('UPDATE restaurants SET "priceLevel" = 2 WHERE id = $1', [id]);
    expect(await namesIn({priceLevels: [2]})).toEqual(['New']);
    await server.db.query('UPDATE restaurants SET retired = true WHERE id = $1', [id]);
    expect(await namesIn()).toEqual([]);
});

test('Start deals the deck that the search and the preview promise', async () => {
    await insert([...many(5, {cuisine: ['thai']}), ...many(5, {cuisine: ['pizza']}), ...many(5)]);
    const choices = {cuisines: ['thai'], sort: 'name'};
    const setup = {groupId: (await formGroup(ada)).id, ...SETUP, ...choices};
    const {snapshot} = await ada.call('startSession', setup);
    expect(snapshot.candidates).toEqual(await deal(choices));
    expect([snapshot.candidates.length, (await ada.call('previewDeck', setup)).count]).toEqual([10, 10]);
});
