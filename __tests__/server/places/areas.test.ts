import AreaName from '../../../server/src/entities/AreaName';
import {loadGazetteer} from '../../../server/src/services/places/loadGazetteer';
import {saveNeighborhoods} from '../../../server/src/services/places/saveNeighborhoods';
import {CENTER, insertRestaurants, northOf} from '../../support/restaurants';
import {formGroup, serverForFile} from '../../support/testServer';

const server = serverForFile();
let ada;

const search = async q => (await ada.call('searchAreas', {q})).areas;
const labelsFor = async q => (await search(q)).map(({label}) => label);
const node = (id, name, more = {}) => ({id, name, otherNames: [], kind: 'neighbourhood', ...CENTER, ...more});
const save = (nodes, replace = false) => server.db.transaction(manager => saveNeighborhoods(manager, nodes, {replace}));

beforeAll(async () => {
    // An import and two servers all find the database empty.
    await Promise.all([save([node('node/1', 'Quillfield')]), loadGazetteer(server.db), loadGazetteer(server.db)]);
    ada = await server.signUp();
}, 120_000);

afterEach(() => server.db.query('UPDATE restaurants SET retired = true'));

describe('areas as people type them', () => {
    test.each([
        ['  bOsToN ', 'Boston, MA'],
        ['portland me', 'Portland, ME'],
        ['Portland,Maine, USA', 'Portland, ME'],
        ['st louis mo', 'St. Louis, MO'],
        ['Saint Louis', 'St. Louis, MO'],
        ['Ft. Worth', 'Fort Worth, TX'],
        ['mt vernon ny', 'Mount Vernon, NY'],
        ['Helena MT', 'Helena, MT'],
        ['winston salem', 'Winston-Salem, NC'],
        ['losangeles', 'Los Angeles, CA'],
        ['Coeur d’Alene', "Coeur d'Alene, ID"],
        ['sao paulo', 'São Paulo, Brazil'],
        ['München', 'Munich, Germany'],
        ['Muenchen', 'Munich, Germany'],
        ['munchen deutschland', 'Munich, Germany'],
        ['東京', 'Tokyo, Japan'],
        ['NYC', 'New York City, NY'],
        ['New York, New York', 'New York City, NY'],
        ['Washington, D.C.', 'Washington, DC'],
        ['D.C.', 'Washington, DC'],
        ['E. Lansing', 'East Lansing, MI'],
        ['n las vegas nv', 'North Las Vegas, NV'],
        ['Brooklyn', 'Brooklyn, NY'],
        ['London, UK', 'London, United Kingdom'],
        ['London ON', 'London, Canada'],
        ['Edinburgh Scotland', 'Edinburgh, United Kingdom'],
        ['Allston', 'Allston, MA'],
        ['Allston, Boston', 'Allston, MA'],
        ['bostn', 'Boston, MA'],
        ['Bosotn, MA', 'Boston, MA'],
        ['Chicagoo', 'Chicago, IL'],
        ['san fransisco', 'San Francisco, CA'],
        ['new yrok', 'New York City, NY'],
        ['02134', 'Allston, MA 02134'],
        ['02134-1234', 'Allston, MA 02134'],
        ['021341234', 'Allston, MA 02134'],
        ['ZIP 02134', 'Allston, MA 02134'],
        ['00901', 'San Juan, Puerto Rico 00901'],
        ['Boston, MA 02134', 'Allston, MA 02134'],
        ['Boston 02134', 'Allston, MA 02134'],
        ['12 Elm St, Boston, MA 02134', 'Allston, MA 02134'],
        ['Paris 75001', 'Paris, France'],
        ['10115 Berlin', 'Berlin, Germany'],
    ])('"%s" is %s', async (text, label) => {
        expect((await labelsFor(text))[0]).toBe(label);
    });

    test.each([
        'asdfgh',
        'asdf',
        'xyzzy',
        '00000',
        '99999',
        '123456',
        'Portland, MA',
        'Boston, Peru',
        '%',
        '___',
        '🍜',
    ])('"%s" fits nothing, and is not taken for somewhere else', async text => {
        expect(await search(text)).toEqual([]);
    });

    test('a ZIP code comes with its center', async () => {
        expect(await search('02134')).toEqual([{label: 'Allston, MA 02134', ...CENTER}]);
    });

    test('the host chooses when several places fit, largest first', async () => {
        expect((await labelsFor('Portland')).slice(0, 2)).toEqual(['Portland, OR', 'Portland, ME']);
    });

    test('a city stays among the suggestions at every key stroke', async () => {
        const text = 'San Francisco, California 9411';
        for (let length = 'San F'.length; length <= text.length; length++) {
            expect(await labelsFor(text.slice(0, length))).toContain('San Francisco, CA');
        }
    });

    test('a place where the data has restaurants comes before a somewhat larger namesake', async () => {
        expect((await labelsFor('Cambridge'))[0]).toBe('Cambridge, United Kingdom');
        await insertRestaurants(server.db, 1, (await search('Cambridge, MA'))[0]);
        expect((await labelsFor('Cambridge'))[0]).toBe('Cambridge, MA');
    });

    test('no two places share a label', async () => {
        const shared = await server.db.query(
            'SELECT label FROM area_names GROUP BY label HAVING min(lat) <> max(lat) OR min(lon) <> max(lon)',
        );
        expect(shared).toEqual([]);
    });

    test('namesakes in one state are told apart by county, and each label finds its place again', async () => {
        const areas = (await search('Brentwood, CA')).concat(await search('Mountain View, CA'));
        expect(areas.map(({label}) => label)).toContain('Mountain View, Contra Costa County, CA');
        for (const area of areas) {
            expect((await search(area.label))[0]).toEqual(area);
        }
    });
});

describe('neighborhoods of imported maps', () => {
    test('one imported before the first start is labeled by its town', async () => {
        expect(await search('quillfield boston')).toEqual([{label: 'Quillfield, Allston, MA', ...CENTER}]);
    });

    test('one is found by its other names, and follows a renaming', async () => {
        await save([node('node/2', 'Wrenmarket Flats', {otherNames: ['WreFla']})]);
        expect((await labelsFor('wrefla'))[0]).toBe('Wrenmarket Flats, Allston, MA');
        await save([node('node/2', 'Larkmarket Flats')]);
        expect(await labelsFor('Wrenmarket')).toEqual([]);
        expect(await labelsFor('Larkmarket')).toEqual(['Larkmarket Flats, Allston, MA']);
    });

    test('a place that the gazetteer has already is not listed twice', async () => {
        const before = await search('Allston');
        await save([node('node/3', 'Allston')]);
        expect(await search('Allston')).toEqual(before);
    });

    test('replacing the dataset removes them, and keeps the gazetteer', async () => {
        await save([node('node/4', 'Otterby Wharf')]);
        await save([], true);
        expect(await labelsFor('Otterby Wharf')).toEqual([]);
        expect(await server.db.manager.existsBy(AreaName, {key: 'boston'})).toBe(true);
    });
});

describe('a current location is labeled by its town', () => {
    test.each([
        [42.363, -71.086, 'Cambridge, MA'],
        [40.745, -74.03, 'Hoboken, NJ'],
        [52.43, 13.25, 'Berlin, Germany'],
        [42.315, -83.04, 'Windsor, Canada'],
        [-23.7, 133.5, 'Near Alice Springs, Australia'],
        [30, -40, 'Far from any town'],
    ])('%d, %d is %s', async (lat, lon, label) => {
        expect(await ada.call('labelLocation', {lat, lon})).toEqual({label});
    });
});

test('where the data does not cover an area, the nearest that it covers is offered, and not a stray place', async () => {
    const group = await formGroup(ada);
    const preview = ({lat, lon}) =>
        ada.call('previewDeck', {groupId: group.id, centerLat: lat, centerLon: lon, radiusKm: 1});
    expect((await preview(CENTER)).coverageGap).toEqual({nearestArea: null});

    await insertRestaurants(server.db, 12);
    await insertRestaurants(server.db, 1, northOf(CENTER, 150));
    const {coverageGap, count, blamedFilters} = await preview(northOf(CENTER, 200));
    expect([count, blamedFilters, coverageGap.nearestArea.label]).toEqual([0, [], 'Allston, MA']);
    expect(await preview(coverageGap.nearestArea)).toMatchObject({count: 12, coverageGap: null});
});
