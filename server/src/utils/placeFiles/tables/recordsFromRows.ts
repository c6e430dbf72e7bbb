import type {Point} from '../../../rules/geometry';
import type {FileRecord, OutsideRecord, Tags, UnreadableRecord} from '../OutsideRecord';
import osmIdOf from './osmIdOf';
import pointOf from './pointOf';

/** A row of a table, or a GeoJSON feature. */
export interface Row {
    label: string;
    columns: Tags;
    point?: Point;
}

type Rows = Iterable<Row | UnreadableRecord>;

const OTHER_FEATURES = ['shop', 'leisure', 'tourism', 'highway', 'railway', 'natural', 'landuse', 'boundary'];
/** What export tools write under "type", where someone's own list has a category. */
const SHAPE = /^(node|way|relation|point|(multi)?polygon)$/i;

/** A file is either drawn from the map, whose tags say what each row is, or is someone's own list of places to eat. */
function comeFromMap(rows: Rows): boolean {
    for (const row of rows) {
        if ('columns' in row && ('amenity' in row.columns || OTHER_FEATURES.some(key => row.columns[key]))) {
            return true;
        }
    }
    return false;
}

function toRecord({label, columns, point}: Row, isMap: boolean): OutsideRecord {
    if (!isMap) {
        columns.name ||= columns.title;
    }
    return {
        label,
        id: osmIdOf(columns, isMap),
        point: point ?? pointOf(columns),
        tags: columns,
        listing: {
            category: isMap ? undefined : (columns.category ?? '').replace(SHAPE, ''),
            price: columns.price,
            status: columns.status,
        },
    };
}

export default function* recordsFromRows(readRows: () => Rows): Generator<FileRecord> {
    const isMap = comeFromMap(readRows());
    for (const row of readRows()) {
        yield 'problem' in row ? row : toRecord(row, isMap);
    }
}
