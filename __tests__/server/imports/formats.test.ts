import {readFileSync} from 'node:fs';
import {gzipSync} from 'node:zlib';
import OperatorError from '../../../server/src/utils/OperatorError';
import {fileOf, fixture, mapOf, node, read} from './files';

const TOWN = [
    {id: 'relation/1', name: 'Car Barn Hall', kind: 'food_court', lat: 42.3522, lon: -71.1322, phone: null},
    {id: 'way/1', name: "Dot & Earl's", kind: 'fast_food', lat: 42.3511, lon: -71.1311, cuisine: ['burger']},
    {
        id: 'node/1',
        name: 'Phở Ánh Trăng',
        kind: 'restaurant',
        lat: 42.3501,
        lon: -71.1301,
        cuisine: ['vietnamese', 'noodle'],
        diets: ['vegetarian', 'vegan'],
        phone: '+1 617 555 0101',
        website: 'https://anhtrang.example.com/',
        openingHours: 'Mo-Fr 11:00-22:00; Sa,Su 12:00-23:00',
        address: '12 Alder Street, Boston, 02134',
    },
];

const byName = ({places}) => places.toSorted((a, b) => a.name.localeCompare(b.name));
const feature = (properties, coordinates = [-71.13, 42.35]) => ({
    type: 'Feature',
    properties,
    geometry: coordinates && {type: 'Point', coordinates},
});
const crs = code => ({type: 'name', properties: {name: `urn:ogc:def:crs:EPSG::${code}`}});

describe('the same town in every format', () => {
    test.each([
        'town.osm.pbf',
        'plain-nodes.osm.pbf',
        'uncompressed.osm.pbf',
        'locations-on-ways.osm.pbf',
        'unsorted.osm.pbf',
        'center.overpass.json',
        'geom.overpass.json',
        'references.overpass.json',
        'turbo.geojson',
        'hot.geojson',
        'ogr2ogr.geojson',
        'overpass.tsv',
    ])('%s gives its points, buildings and multipolygons, with no invented price', async name => {
        const findings = await read(fixture(name));
        expect(byName(findings)).toMatchObject(TOWN.map(place => ({...place, priceLevel: null})));
        expect(findings.problems).toEqual([]);
    });

    test('a spreadsheet gives them too, with prices and ids of our own', async () => {
        const places = byName(await read(fixture('spreadsheet.csv')));
        expect(places).toMatchObject(TOWN.map(place => ({...place, id: expect.stringMatching(/^place\//)})));
        expect(places.map(place => place.priceLevel)).toEqual([null, 1, 2]);
    });

    test('a map also gives its neighborhoods, and counts what it leaves out', async () => {
        const {neighborhoods, skipped} = await read(fixture('town.osm.pbf'));
        expect([...neighborhoods.values()]).toMatchObject([{id: 'node/5', name: 'Quillhaven'}]);
        expect(skipped).toEqual({'closed for good': 1, 'without a name': 1});
    });
});

describe('JSON', () => {
    test('an element that cannot be read is reported by its id, and the rest are kept', async () => {
        const building = {type: 'way', id: 7, nodes: [98, 99], tags: node(7).tags};
        const {places, problems} = await read(mapOf(node(1), node(2, {}, {lat: 'north'}), null, building));
        expect(places).toHaveLength(1);
        expect(problems).toEqual([
            'places, node/2: its lat cannot be read',
            'places, element 3: its content cannot be read',
            'places, way/7: it has no position',
        ]);
    });

    test('GeoJSON may have a byte-order mark, null properties, null geometry and no ids', async () => {
        const features = [
            feature(null),
            feature({name: 'A Park'}),
            feature({amenity: 'pub', restaurant: 'yes'}),
            feature({amenity: 'cafe', name: 'Nowhere'}, null),
            feature({AMENITY: 'cafe', NAME: 1369}, ['-71.13', '42.35', 12]),
        ];
        const {places, skipped, problems} = await read(fileOf(`\ufeff${JSON.stringify({features})}`));
        expect(places).toMatchObject([{name: '1369', kind: 'cafe', lat: 42.35, lon: -71.13}]);
        expect(skipped).toEqual({'not an eatery': 2, 'without a name': 1, unreadable: 1});
        expect(problems).toEqual(['places, feature 4: it has no position']);
    });

    test.each([
        [3857, [-7918155.38, 5213553.35]],
        [32619, [324557.93, 4690833.63]],
    ])('GeoJSON in EPSG:%i is turned into degrees', async (code, coordinates) => {
        const {places} = await read(fileOf({features: [feature({name: 'Wren'}, coordinates)], crs: crs(code)}));
        expect(places).toMatchObject([{lat: expect.closeTo(42.35, 3), lon: expect.closeTo(-71.13, 3)}]);
    });
});

describe('a refusal names its cause', () => {
    const map = readFileSync(fixture('town.osm.pbf'));

    test.each([
        ['an empty file', '', /is empty/],
        ['a map that is cut off', map.subarray(0, -20), /is cut off/],
        ['a map with a damaged block', Buffer.from(map).fill(7, 300, 320), /is damaged/],
        ['a map compressed with LZ4', readFileSync(fixture('lz4.osm.pbf')), /not compressed with zlib/],
        ['a map of all history', readFileSync(fixture('history.osh.pbf')), /HistoricalInformation/],
        ['an XML map', readFileSync(fixture('town.osm')), /is XML/],
        ['an archive', gzipSync(map), /unpack an archive/],
        ['JSON that is cut off', JSON.stringify({elements: [node(1), node(2)]}).slice(0, -2), /is cut off/],
        ['broken JSON', '{"elements": [,]}', /not valid JSON/],
        ['a query that timed out', {elements: [node(1)], remark: 'runtime error: Query timed out'}, /timed out/],
        ['a map of banks', {elements: [node(1, {amenity: 'bank'})]}, /holds no eatery/],
        ['an unknown projection', {crs: crs(27700), features: [feature({name: 'Wren'})]}, /27700.*WGS 84/],
        ['a table without a header', 'Wren,restaurant,42.35,-71.13\n', /no header row/],
        ['a table without positions', 'Name,Address\nWren,1 Alder Street\n', /no "lat" and "lon"/],
        ['a table without names', 'lat,lon\n42.35,-71.13\n', /no "name"/],
        ['a table without rows', 'name,lat,lon\n', /holds no eatery/],
        ['a table in meters', 'name,x,y\nWren,324557,4690833\n', /line 2: its position is not a latitude/],
        ['a table that is cut off', 'name,lat,lon\nWren,42.35,-71.13\nBrine,42.3', /cut off in the middle of line 3/],
        ['a table in Windows-1252', Buffer.from('name,lat,lon\nCafé,42.35,-71.13\n', 'latin1'), /"CSV UTF-8"/],
    ])('%s', async (_, content, cause) => {
        const reading = read(fileOf(content));
        await expect(reading).rejects.toThrow(OperatorError);
        await expect(reading).rejects.toThrow(cause);
    });

    test('a missing file, and a folder', async () => {
        await expect(read(fixture('missing'))).rejects.toThrow(/does not exist/);
        await expect(read(fixture(''))).rejects.toThrow(/is not a file/);
    });
});
