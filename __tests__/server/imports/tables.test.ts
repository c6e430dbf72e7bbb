import fc from 'fast-check';
import Papa from 'papaparse';
import {fileOf, read} from './files';

const readTable = (...lines) => read(fileOf(`${lines.join('\n')}\n`));

test.each([
    ['semicolons and decimal commas', 'Name;Lat;Lon\nWren;42,35;-71,13\n'],
    ['quoted decimal commas', 'name,lat,lon\nWren,"42,35","−71,13"\n'],
    ['tabs, and no last line break', 'NAME\tLATITUDE\tLONGITUDE\nWren\t42.35\t-71.13'],
    ['a byte-order mark and Windows line ends', '\ufeff"name","lat","lng"\r\n"Wren","42.35","-71.13"\r\n'],
    ['a sep= line', 'sep=|\nname|lat|lon\nWren|42.35|-71.13\n'],
    ['a title and empty rows', '[Draft] Lunch, by name;;\n;;\nRestaurant Name;Y;X\n\n;;\nWren;42.35;-71.13\n;;\n'],
    ['its names under "Restaurant"', 'Restaurant,Lat,Long\nWren,42.35,-71.13\n'],
    ['spare separators', ',name,lat,lon,,\n,Wren,42.35,-71.13\n'],
    ['a heading wrapped over two lines', 'Name,"Price\n(1-4)",Lat,Lon\r\nWren,2,42.35,-71.13\r\n'],
    ['an inch mark in its title', 'Best 12" pizzas\nname,lat,lon,size\nWren,42.35,-71.13,12"\n'],
    ['a repeated header', 'name,lat,lon\nWren,42.35,-71.13\nname,lat,lon\n'],
    ['degrees beside meters', 'X,Y,name,Latitude (°),Longitude (°)\n324557,4690833,Wren,42.35° N,71.13° W\n'],
    ['minutes and seconds', `name\tlat\tlon\nWren\t42°21'00"N\t71°07′48″W\n`],
    ['both coordinates in one column', 'Name,Coordinates\nWren,"42.35, -71.13"\n'],
    ['well-known text', 'WKT,name\nPOINT (-71.13 42.35),Wren\n'],
])('a table may have %s', async (_, text) => {
    const {places, skipped} = await read(fileOf(text));
    expect(places).toMatchObject([{name: 'Wren', kind: 'restaurant', lat: 42.35, lon: -71.13}]);
    expect(skipped).toEqual({});
});

test('a row that cannot be read is reported by its line, and takes no other row with it', async () => {
    const {places, problems} = await readTable(
        'name,lat,lon,address',
        'Wren,42.35,-71.13,"1 Alder Street\nBoston"',
        'Short,42.35',
        'Long, Inc,42.35,-71.13,2 Alder Street',
        '"Stray,42.35,-71.13,',
        '12" Pizza,42.36,-71.13,',
        'Lost,0,0,',
        '"Big" Al,42.37,-71.13,',
        'Brine,42.38,-71.13,"3 Alder Street, Boston"',
    );
    expect(places.map(place => place.name)).toEqual(['Wren', '12" Pizza', '"Big" Al', 'Brine']);
    expect(places[0].address).toBe('1 Alder Street, Boston');
    expect(problems).toEqual([
        'places, line 4: it has 2 fields where the header has 4',
        'places, line 5: it has 5 fields where the header has 4',
        'places, line 6: a quotation mark is never closed',
        'places, line 8: its position is not a latitude and longitude in degrees',
    ]);
});

test('any name survives any separator', async () => {
    const name = fc.stringMatching(/^A[a-z,;|"'é🍜]{0,12}$/u);
    const property = fc.asyncProperty(
        fc.array(name, {minLength: 1}),
        fc.constantFrom(',', ';', '\t', '|'),
        async (names, delimiter) => {
            const rows = names.map(text => [text, 42.35, -71.13]);
            const {places} = await read(fileOf(Papa.unparse([['name', 'lat', 'lon'], ...rows], {delimiter})));
            expect(places.map(place => place.name)).toEqual(names);
        },
    );
    await fc.assert(property, {seed: 1, numRuns: 50});
});

test('a price is 1 to 4 or $ to $$$$, and anything else is unknown', async () => {
    const prices = ['1', '4.0', '$$', '€€€', '', '0', '5', '2.5', '$$$$$', '$12', 'N/A'];
    const {places} = await readTable('name,lat,lon,Price Level', ...prices.map(price => `Wren,42,-71,${price}`));
    expect(places.map(place => place.priceLevel)).toEqual([1, 4, 2, 3, ...Array(7).fill(null)]);
});

test('a category may be a kind of eatery, a cuisine or blank', async () => {
    const categories = ['Café', 'Ice Cream', 'Thai restaurant', 'French', '', 'Bar', 'Pharmacy'];
    const {places, skipped} = await readTable('name,lat,lon,Type', ...categories.map(type => `Wren,42,-71,${type}`));
    expect(places.map(({kind, cuisine}) => [kind, ...cuisine])).toEqual([
        ['cafe'],
        ['ice_cream'],
        ['restaurant', 'thai'],
        ['restaurant', 'french'],
        ['restaurant'],
    ]);
    expect(skipped).toEqual({'not an eatery': 2});
});

test('a category may name its venue, as in "Pizza Place"', async () => {
    const categories = ['Pizza Place', 'Burger Joint', 'Ice Cream Shop', 'Irish Pub', 'Takeaway', 'multipolygon'];
    const rows = [...categories, 'Gift Shop'].map(type => `Wren,42,-71,${type}`);
    const {places, skipped} = await readTable('name,lat,lon,Type', ...rows);
    expect(places.map(({kind, cuisine}) => [kind, ...cuisine])).toEqual([
        ['restaurant', 'pizza'],
        ['restaurant', 'burger'],
        ['ice_cream'],
        ['pub'],
        ['restaurant'],
        ['restaurant'],
    ]);
    expect(skipped).toEqual({'not an eatery': 1});
});

test('whole numbers that pandas wrote as fractions are read as they were, and a name is left alone', async () => {
    const {places} = await readTable(
        'name,lat,lon,phone,house_number,street,zip',
        '2.0,42.35,-71.13,6175550101.0,3.0,Alder Street,2134.0',
    );
    expect(places).toMatchObject([{name: '2.0', phone: '+1 617 555 0101', address: '3 Alder Street, 02134'}]);
});

test.each(['website:menu', 'menu:url', 'contact:menu'])('a table may have a menu under the map’s %s', async key => {
    const {places} = await readTable(`name,lat,lon,${key}`, 'Wren,42,-71,example.com/menu');
    expect(places).toMatchObject([{menuUrl: 'https://example.com/menu'}]);
});

test("two lists' own row numbers never collide", async () => {
    const {places} = await read(
        fileOf('id,name,lat,lon\nr1,Wren,42,-71\n'),
        fileOf('id,name,lat,lon\nr1,Brine,43,-71\n'),
    );
    expect(places[0].id).not.toBe(places[1].id);
});

test("a map's id is read with its type, also as pandas writes it", async () => {
    const {places} = await readTable('element_type,osmid,name,lat,lon', 'way,12.0,Wren,42,-71');
    expect(places).toMatchObject([{id: 'way/12'}]);
});
