import {CENTER, insertRestaurants, northOf} from '../../support/restaurants';
import {formGroup, serverForFile} from '../../support/testServer';
import {SETUP} from '../../support/testSession';

const server = serverForFile();
let ada, group;

const insert = places => insertRestaurants(server.db, places);
const preview = (choices = {}, account = ada) => account.call('previewDeck', {groupId: group.id, ...SETUP, ...choices});

beforeAll(async () => {
    ada = await server.signUp();
    group = await formGroup(ada);
});

afterEach(() => server.db.query('UPDATE restaurants SET retired = true'));

test('the count is of cards: one per chain, and 60 at most', async () => {
    await insert([{name: 'Chain'}, {name: 'Chain'}, {}]);
    expect(await preview()).toMatchObject({
        count: 2,
        blamedFilters: [],
        timeZone: 'America/New_York',
        coverageGap: null,
    });
    await insert(70);
    expect(await preview()).toMatchObject({count: 60, inRange: {total: 73}});
});

test('the cuisines in range are counted, most common first, with Japanese including sushi and ramen', async () => {
    await insert([
        {cuisine: ['sushi', 'ramen']},
        {cuisine: ['sushi']},
        {cuisine: ['japanese']},
        {cuisine: ['thai']},
        {cuisine: ['pizza'], ...northOf(CENTER, 6)},
    ]);
    const {cuisines} = await preview({cuisines: ['thai']});
    expect(cuisines.map(({id, count}) => `${id} ${count}`)).toEqual([
        'asian 4',
        'japanese 3',
        'sushi 2',
        'noodle 1',
        'ramen 1',
        'southeast_asian 1',
        'thai 1',
    ]);
});

test('it tells how many places in range have a price, a rating or a diet', async () => {
    await insert([{priceLevel: 1}, {priceLevel: 2, avgRating: 4}, {diets: ['halal'], ...northOf(CENTER, 3)}]);
    expect((await preview()).inRange).toEqual({total: 3, priced: 2, rated: 1, withDiet: 1});
    expect((await preview({maxDistanceKm: 1})).inRange).toEqual({total: 2, priced: 2, rated: 1, withDiet: 0});
});

test('at zero it blames the filters whose removal would help, most helpful first', async () => {
    await insert([{priceLevel: 1}, {priceLevel: 1}, {diets: ['kosher']}]);
    expect(await preview({priceLevels: [1], diets: ['kosher'], openNow: true})).toMatchObject({
        count: 0,
        blamedFilters: ['diets', 'priceLevels'],
        coverageGap: null,
    });
});

test('when no single filter is to blame, it names those that must go together', async () => {
    await insert(3);
    const {blamedFilters} = await preview({priceLevels: [1], minRating: 4, openNow: true});
    expect(blamedFilters).toEqual(['minRating', 'priceLevels']);
});

test('a max distance that empties the deck is blamed, and is no gap in the data', async () => {
    await insert([northOf(CENTER, 3)]);
    expect(await preview({maxDistanceKm: 1})).toMatchObject({blamedFilters: ['maxDistanceKm'], coverageGap: null});
});

test("only a member can preview a group's deck", async () => {
    await expect(preview({}, await server.signUp('Eve'))).rejects.toMatchObject({code: 'not_found'});
});
