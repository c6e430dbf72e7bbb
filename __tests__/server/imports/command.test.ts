import path from 'node:path';
import importRestaurants from '../../../server/src/commands/importRestaurants';
import Restaurant from '../../../server/src/entities/Restaurant';
import {loadSample} from '../../../server/src/services/imports/loadSample';
import {serverForFile} from '../../support/testServer';
import {fileOf, fixture, mapOf, node} from './files';

const server = serverForFile();

const rows = (where = {}) => server.db.manager.find(Restaurant, {where, order: {id: 'ASC'}});
const liveIds = async () => (await rows({retired: false})).map(row => row.id);

/** Returns what the command printed. */
async function run(files, options = {}) {
    const log = jest.spyOn(console, 'log').mockImplementation().mockClear();
    await importRestaurants([files].flat(), options);
    return log.mock.calls.join('\n');
}

beforeEach(async () => {
    jest.replaceProperty(process, 'env', {...process.env, DATABASE_URL: server.database.url});
    await server.db.query('TRUNCATE restaurants CASCADE');
});
afterEach(() => jest.restoreAllMocks());

describe('the sample', () => {
    test('is loaded once when two servers start together, marked and unrated', async () => {
        await Promise.all([loadSample(server.db), loadSample(server.db)]);
        const loaded = await rows();
        expect(loaded.length).toBeCloseTo(6000, -3);
        expect(loaded.filter(row => !row.isSample || row.avgRating !== null)).toEqual([]);
    });

    test('is retired for good by the first import of real places', async () => {
        await loadSample(server.db);
        expect(await run(mapOf(node(1)))).toContain('The sample restaurants are retired');
        await loadSample(server.db);
        expect(await liveIds()).toEqual(['node/1']);
    });
});

test('a place leaves the decks while it is closed, and returns when it opens again', async () => {
    await run(mapOf(node(1), node(2)));
    expect(await run(mapOf(node(1), node(2, {opening_hours: 'closed'})))).toContain('1 closed for now');
    expect(await liveIds()).toEqual(['node/1']);
    await run(mapOf(node(2)));
    expect(await liveIds()).toEqual(['node/1', 'node/2']);
});

test('a running server serves new places and neighborhoods without a restart', async () => {
    const account = await server.signUp();
    const search = () => account.call('searchRestaurants', {lat: 42.35, lon: -71.13, radiusKm: 1});
    expect(await search()).toEqual({restaurants: []});
    await run(fixture('town.osm.pbf'));
    expect((await search()).restaurants.map(place => place.id)).toEqual(['node/1', 'way/1', 'relation/1']);
    const {areas} = await account.call('searchAreas', {q: 'quillhaven'});
    expect(areas[0]).toMatchObject({label: expect.stringMatching(/^Quillhaven, /), lat: expect.closeTo(42.3505, 4)});
});

test("it finds a file from the caller's folder, shows progress, and sums up by reason", async () => {
    const file = mapOf(node(1), node(1), node(2, {amenity: 'bank'}), node(3, {name: ' '}), node(4, {}, {lat: 91}));
    process.env.INIT_CWD = path.dirname(file);
    expect((await run('places')).split('\n')).toEqual([
        'Reading places…',
        'Skipped places, node/4: its position is not a latitude and longitude in degrees.',
        'Saving…',
        'Done: 1 added, 0 updated, 0 unchanged, 0 retired, 4 skipped.',
        'Skipped: 1 not an eatery, 1 without a name, 1 unreadable, 1 duplicate.',
    ]);
});

test.each(['town.osm.pbf', 'spreadsheet.csv'])('importing %s again changes nothing', async name => {
    await run(fixture(name));
    const before = await rows();
    expect(await run(fixture(name))).toContain('0 added, 0 updated, 3 unchanged, 0 retired');
    expect(await run(fixture(name), {replace: true})).toContain('0 added, 0 updated, 3 unchanged, 0 retired');
    expect(await rows()).toEqual(before);
});

test('one refused file leaves the database unchanged', async () => {
    await run(mapOf(node(1)));
    await expect(run([mapOf(node(2)), fileOf('{"elements": [')], {replace: true})).rejects.toThrow(/cut off/);
    expect(await liveIds()).toEqual(['node/1']);
});

test('imports add to what is there, also when two run together', async () => {
    await Promise.all([run(mapOf(node(1), node(2))), run(mapOf(node(2), node(3)))]);
    expect(await liveIds()).toEqual(['node/1', 'node/2', 'node/3']);
});

test('a newer map updates a place and clears what is gone, but never touches its rating', async () => {
    await run(mapOf(node(1, {phone: '617-555-0101'})));
    await server.db.manager.update(Restaurant, 'node/1', {avgRating: 4.5, ratingCount: 2});
    expect(await run(mapOf(node(1, {name: 'Wren'})))).toContain('0 added, 1 updated');
    expect(await rows()).toMatchObject([{name: 'Wren', phone: null, avgRating: 4.5, ratingCount: 2}]);
});

test('a place that a newer map shows as closed is retired', async () => {
    await run(mapOf(node(1), node(2)));
    expect(await run(mapOf(node(1), node(2, {disused: 'yes'})))).toContain('1 retired');
    expect(await liveIds()).toEqual(['node/1']);
});

test('--replace makes the files the whole dataset; what leaves stays readable, and can return', async () => {
    await run(mapOf(node(1), node(2)));
    await run([mapOf(node(2)), mapOf(node(3))], {replace: true});
    expect(await liveIds()).toEqual(['node/2', 'node/3']);
    expect(await rows({retired: true})).toMatchObject([{id: 'node/1', name: 'Place 1'}]);
    await run(mapOf(node(1)));
    expect(await liveIds()).toEqual(['node/1', 'node/2', 'node/3']);
});

describe('one place is one card', () => {
    const point = node(1, {name: "Wren's", phone: '617-555-0101'});
    const building = tags => node(1, {name: 'WRENS', ...tags}, {type: 'way', lat: point.lat + 0.0003});

    test('a point and its building become one place with the details of both, and a further branch stays', async () => {
        await run(mapOf(building({cuisine: 'thai'}), point, node(2, {name: "Wren's"})));
        expect(await rows()).toMatchObject([
            {id: 'node/1', phone: '+1 617 555 0101', cuisine: ['thai']},
            {id: 'node/2'},
        ]);
    });

    test('it keeps its id when a mapper redraws it', async () => {
        await run(mapOf(point));
        await run(mapOf(point, building({cuisine: 'thai', website: 'example.com'})));
        await run(mapOf(building({cuisine: 'lao'})), {replace: true});
        expect(await rows()).toMatchObject([{id: 'node/1', cuisine: ['lao'], retired: false}]);
    });

    test.each([
        [['town.osm.pbf', 'spreadsheet.csv', 'town.osm.pbf']],
        [['spreadsheet.csv', 'turbo.geojson', 'overpass.tsv']],
    ])('in %j, and the map never erases a price', async names => {
        for (const name of names) {
            await run(fixture(name));
        }
        expect((await rows()).map(row => row.priceLevel).sort()).toEqual([1, 2, null]);
    });

    test('a table erases only what it has a column for, and only from its own places', async () => {
        await run(mapOf(node(1, {amenity: 'cafe', name: 'Wren', phone: '617-555-0101', cuisine: 'tea'})));
        await run(fileOf('name,lat,lon,phone,price\nWREN,42.3511,-71.13,,$\n'));
        expect(await rows()).toMatchObject([{name: 'Wren', kind: 'cafe', phone: '+1 617 555 0101', priceLevel: 1}]);
        await run(fileOf('id,name,amenity,lat,lon,phone\nnode/1,Wren,cafe,42.351,-71.13,\n'));
        expect(await rows()).toMatchObject([{phone: null, cuisine: ['tea'], priceLevel: 1}]);
    });
});
