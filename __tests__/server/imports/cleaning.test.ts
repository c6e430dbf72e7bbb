import {cuisineName} from '@noshnod/contract';
import {SUBCUISINES, SYNONYMS} from '../../../server/src/rules/cuisineTables';
import {foldCuisine, withSubcuisines} from '../../../server/src/rules/cuisines';
import {mapOf, node, read} from './files';

const BERLIN = {lat: 52.5, lon: 13.4};

const placeWith = async (tags, position = {}) => (await read(mapOf(node(1, tags, position)))).places[0];

test.each([
    [{phone: '617.555.0101'}, {}, '+1 617 555 0101'],
    [{phone: '+1-617-555-0101;+1-617-555-0102'}, {}, '+1 617 555 0101'],
    [{phone: '617-555-0101 / 617-555-0102'}, {}, '+1 617 555 0101'],
    [{phone: '+1 617 555 0101 x12'}, {}, '+1 617 555 0101'],
    [{phone: '+1 617', 'contact:phone': '6175550102'}, {}, '+1 617 555 0102'],
    [{phone: '030 / 23125 001'}, BERLIN, '+49 30 23125001'],
    [{phone: 'ask inside'}, {}, null],
])('a phone is one number that can be dialed from anywhere: %j', async (tags, position, phone) => {
    expect(await placeWith(tags, position)).toMatchObject({phone});
});

test.each([
    ['www.example.com/a b', 'https://www.example.com/a%20b'],
    ['HTTP://Example.com;https://example.org', 'http://example.com/'],
    ['https.//example.com', 'https://example.com/'],
    ['http://https://example.com/', 'https://example.com/'],
    ['Alder Street', null],
    ['yes', null],
    ['chef@example.com', null],
    ['mailto:chef@example.com', null],
    ['ftp://example.com', null],
    ['tel:6175550101', null],
    ['data:text/html,example.com', null],
])('a website or menu is only ever http or https: %s', async (text, link) => {
    expect(await placeWith({'contact:website': text, 'website:menu': text})).toMatchObject({
        website: link,
        menuUrl: link,
    });
});

test("an address follows its country's order, and needs a street", async () => {
    const parts = {'addr:housenumber': '3', 'addr:street': 'Alder', 'addr:postcode': '2134', 'addr:city': 'Town'};
    expect((await placeWith({...parts, 'addr:state': 'MA'})).address).toBe('3 Alder, Town, MA 02134');
    expect((await placeWith(parts, BERLIN)).address).toBe('Alder 3, 2134 Town');
    expect((await placeWith({...parts, 'addr:full': '3 Alder, Town 02134'})).address).toBe('3 Alder, Town 02134');
    expect((await placeWith({'addr:city': 'Town'})).address).toBeNull();
});

test('a name loses what cannot be seen or stored', async () => {
    expect((await placeWith({name: ' Cafe\u0301\u00a0\0<b>\ud800\n🍜 '})).name).toBe('Café <b> 🍜');
});

test("a map's two names for one place are joined with a slash", async () => {
    expect((await placeWith({name: 'Deli Uno;Cantina Dos'})).name).toBe('Deli Uno / Cantina Dos');
});

test('cuisines are split, folded and listed once', async () => {
    const {cuisine} = await placeWith({cuisine: 'Steak; steak_house, BBQ/Tex-Mex;Thai food;soul food;yes;'});
    expect(cuisine).toEqual(['steak_house', 'barbecue', 'tex_mex', 'thai', 'soul_food']);
    expect(cuisine.map(cuisineName)).toEqual(['Steakhouse', 'BBQ', 'Tex-Mex', 'Thai', 'Soul Food']);
});

test('every id in the cuisine tables is already folded', () => {
    const ids = [Object.keys(SYNONYMS), Object.entries(SUBCUISINES)].flat(3);
    expect(ids.map(foldCuisine)).toEqual(ids);
});

test('Japanese includes sushi and ramen, and Asian includes them in turn', () => {
    expect(withSubcuisines('japanese')).toEqual(expect.arrayContaining(['japanese', 'sushi', 'ramen']));
    expect(withSubcuisines('asian')).toContain('ramen');
    expect(withSubcuisines('sushi')).toEqual(['sushi']);
});

test.each([
    [{'diet:vegan': 'only'}, ['vegetarian', 'vegan']],
    [{cuisine: 'Vegan;gluten-free'}, ['vegetarian', 'vegan', 'gluten_free']],
    [{'diet:halal': 'yes', 'diet:kosher': 'no', 'diet:vegetarian': 'limited'}, ['halal']],
])('diets come from tags and cuisines, vegan counting as vegetarian: %j', async (tags, diets) => {
    expect(await placeWith(tags)).toMatchObject({diets});
});

test('places closed for good are dropped, and their open successors kept', async () => {
    const closed = [
        {amenity: undefined, 'disused:amenity': 'restaurant'},
        {disused: 'yes'},
        {end_date: '2019-03'},
        {name: 'Wren (closed)'},
        {opening_hours: 'closed "Permanently closed"'},
    ];
    const open = [
        {'disused:amenity': 'cafe'},
        {end_date: '2999'},
        {name: 'Closed on Sundays'},
        {amenity: 'bar;restaurant'},
    ];
    const {places, skipped} = await read(mapOf(...[...open, ...closed].map((tags, id) => node(id, tags))));
    expect(places.map(place => place.id)).toEqual(open.map((_, id) => `node/${id}`));
    expect(skipped).toEqual({'closed for good': closed.length});
});

test('places that never open at present are left out, and those that close on some days are kept', async () => {
    const closed = ['closed', 'off "until spring"', '"Temporarily closed"', '"Closed for the winter"'];
    const open = ['Mo off', 'closed Mondays', '"closed for lunch"', 'Mo-Fr 11:00-22:00; Sa off "temporarily closed"'];
    const nodes = [...open, ...closed].map((hours, id) => node(id, {opening_hours: hours}));
    const {places, skipped} = await read(mapOf(...nodes, node(20, {name: 'Wren (coming soon)'})));
    expect(places.map(place => place.openingHours)).toEqual(open);
    expect(skipped).toEqual({'closed for now': closed.length + 1});
});
