import {writeFileSync} from 'node:fs';
import {brotliCompressSync, constants} from 'node:zlib';
import type AreaName from '../src/entities/AreaName';
import {listKeys, toKey} from '../src/rules/areas/keys';
import {AREA_NAME_COLUMNS, AREA_NAMES_FILE, STATES_FILE} from '../src/services/places/gazetteerFiles';
import {labelPlaces, townAround, type LabeledPlace} from './gazetteer/labelPlaces';
import {readCensusZips, readPlaces, readStateZips, type Place, type Zip} from './gazetteer/sources';
import {countryOf, labelEnding, listStateKeys, localeOf, US_TERRITORIES} from './gazetteer/states';

type Row = Omit<AreaName, 'nodeId'>;

const ZIP_POPULATION = 20_000;
const POSTAL_PLACE_POPULATION = 500;
const ALIASES_FROM_POPULATION = 15_000;
/** Other American towns have little but their forgotten names. */
const US_ALIASES_FROM_POPULATION = 200_000;

const stateZips = readStateZips();

/** The other names that people may type. Small places are listed under their local name already. */
function listAliases({otherNames, population, stateId}: Place): string[] {
    const country = countryOf(stateId);
    if (population < (country === 'US' ? US_ALIASES_FROM_POPULATION : ALIASES_FROM_POPULATION)) {
        return [];
    }
    const writesLatin = localeOf(country).script === 'Latn';
    // Latin names in lower case are machine transliterations.
    return otherNames.filter(name => (/\p{Script=Latin}/u.test(name) ? !/^[a-z]/.test(name) : !writesLatin));
}

/** Names that mail is addressed to, such as Allston, where GeoNames lists no such place in the state. */
function listPostalPlaces(places: readonly Place[]): Place[] {
    const known = new Set(
        places
            .filter(({stateId}) => countryOf(stateId) === 'US')
            .flatMap(place => [place.name, ...listAliases(place)].map(name => `${place.stateId} ${toKey(name)}`)),
    );
    const postalPlaces: Place[] = [];
    for (const zip of stateZips) {
        const id = `${zip.stateId} ${toKey(zip.name)}`;
        if (!known.has(id)) {
            known.add(id);
            postalPlaces.push({...zip, otherNames: [], population: POSTAL_PLACE_POPULATION, isDistrict: false});
        }
    }
    return postalPlaces;
}

function placeToRows(place: LabeledPlace): Row[] {
    // In the United States, the nearest ZIP code names a location better than the nearest town center does.
    const namesItsSurroundings = !place.isDistrict && countryOf(place.stateId) !== 'US';
    return listKeys(place.name, listAliases(place)).map((key, index) => ({
        ...place,
        ...key,
        town: index === 0 && namesItsSurroundings ? place.label : null,
    }));
}

function zipToRow({code, lat, lon}: Zip, town: string, stateId: string): Row {
    return {key: code, label: `${town} ${code}`, isAlias: false, lat, lon, population: ZIP_POPULATION, stateId, town};
}

function listZipRows(places: readonly LabeledPlace[]): Row[] {
    const named = new Set(stateZips.map(({code}) => code));
    const unnamed = readCensusZips().filter(({code}) => !named.has(code));
    const american = places.filter(({stateId}) => ['US', ...US_TERRITORIES].includes(countryOf(stateId)));
    return [
        ...stateZips.map(zip => zipToRow(zip, `${zip.name}, ${labelEnding(zip.stateId)}`, zip.stateId)),
        ...unnamed.flatMap(zip => {
            const town = townAround(zip, american);
            return town ? zipToRow(zip, town.label, town.stateId) : [];
        }),
    ];
}

function toLine(row: Row): string {
    const rounded = {...row, lat: Number(row.lat.toFixed(4)), lon: Number(row.lon.toFixed(4))};
    const fields = AREA_NAME_COLUMNS.map(column => rounded[column]?.toString().replaceAll('\\', '\\\\') ?? '\\N');
    return `${fields.join('\t')}\n`;
}

function writeCompressed(file: string, text: string): void {
    const params = {[constants.BROTLI_PARAM_LGWIN]: constants.BROTLI_MAX_WINDOW_BITS};
    writeFileSync(file, brotliCompressSync(text, {params}));
}

const listed = readPlaces();
const labeled = labelPlaces([...listed, ...listPostalPlaces(listed)]);
// Nearly in the order of the primary key, which loads fastest, but with an area's names together, which packs best.
const areas = [...listZipRows(labeled).map(row => [row]), ...labeled.map(placeToRows)];
writeCompressed(
    AREA_NAMES_FILE,
    areas
        .map(rows => rows.map(toLine).join(''))
        .sort()
        .join(''),
);

const stateIds = [...new Set(labeled.map(({stateId}) => stateId))].sort();
writeCompressed(STATES_FILE, JSON.stringify(Object.fromEntries(stateIds.map(id => [id, listStateKeys(id)]))));
