import {dishOf, pickFor} from '../../../src/entities/places/dishes';
import {decisionText, placeLinks} from '../../../src/entities/places/placeLinks';
import {placeFacts, speakPlace, summarizePlace} from '../../../src/entities/places/placeWords';
import {placeTints} from '../../../src/styles/placeTints';

const bare = {
    id: 'node/1',
    name: 'Fish & Chips (Pier #2)',
    kind: 'restaurant',
    lat: 51.5,
    lon: -0.1,
    cuisine: [],
    diets: [],
    priceLevel: null,
    phone: null,
    website: null,
    menuUrl: null,
    address: null,
    avgRating: null,
    distanceKm: null,
    isSample: false,
};
const full = {
    ...bare,
    name: 'Siam',
    cuisine: ['thai', 'noodle'],
    diets: ['gluten_free'],
    priceLevel: 2,
    avgRating: 4,
    distanceKm: 0,
    isSample: true,
};

describe('links', () => {
    test("Directions opens each system's own maps, whatever the name holds", () => {
        expect(placeLinks(bare, 'ios').directions).toBe('https://maps.apple.com/?daddr=51.500000,-0.100000');
        expect(placeLinks(bare, 'android').directions).toBe(
            'geo:51.500000,-0.100000?q=51.500000,-0.100000(Fish%20%26%20Chips%20Pier%20%232)',
        );
    });

    test('there is no link without its data', () => {
        expect(placeLinks(bare, 'ios')).toMatchObject({website: null, call: null, menu: null});
    });

    test('the dialer gets only the number', () => {
        expect(placeLinks({...bare, phone: '+1 617 555 0123'}, 'ios').call).toBe('tel:+16175550123');
    });

    test.each(['tel:911', 'intent://scan', 'file:///menu.pdf', 'noshnod://join/ABCDEF?https://', 'example.com'])(
        'a website or menu is only ever http or https, not %s',
        url => {
            expect(placeLinks({...bare, website: url, menuUrl: url}, 'ios')).toMatchObject({website: null, menu: null});
        },
    );

    test('a shared sample place says that it is one', () => {
        expect(decisionText({...full, address: '1 Main St'})).toMatch(
            /^We're going to Siam \(a sample place\)!\n1 Main St\nhttps:/,
        );
    });
});

describe('words', () => {
    test('nothing is invented for a place with no data', () => {
        expect(placeFacts(bare, 'km')).toEqual({cuisine: null, price: null, distance: null, rating: null});
        expect(summarizePlace(bare, 'km')).toBe('Restaurant');
    });

    test('a sample place is marked in lists and for screen readers', () => {
        expect(summarizePlace(full, 'mi')).toBe('Thai · $$ · 0.1 mi · ★ 4.0 · Sample');
        expect(speakPlace(full, 'km', {text: 'Closes soon'})).toBe(
            'Siam. Thai, Noodles. Closes soon. Price 2 of 4. 0.1 km away. Rated 4 of 5. Gluten-free. Sample',
        );
    });
});

describe('illustrations', () => {
    test('the first cuisine that has a dish decides, then the name, then the kind of place', () => {
        expect(dishOf({...bare, name: 'Harbor Ramen', kind: 'fast_food'})).toBe('ramen');
        expect(dishOf({...bare, cuisine: ['regional', 'sushi', 'pizza']})).toBe('sushi');
        expect(dishOf({...bare, name: 'The Swan', kind: 'pub', cuisine: ['constructor']})).toBe('beer');
    });

    test('sixty places with no cuisine still look varied', () => {
        const ids = Array.from({length: 60}, (_, index) => `node/${4000 + index}`);
        const looks = new Set(ids.map(id => `${dishOf({...bare, id, name: 'Anna'})} ${pickFor(id, placeTints).light}`));
        expect(looks.size).toBeGreaterThan(20);
    });
});
