import type {Point} from '../../../rules/geometry';
import type {FileRecord, Tags, UnreadableRecord} from '../OutsideRecord';
import osmIdOf from './osmIdOf';
import pointOf from './pointOf';

/** A row of a table, or a GeoJSON feature. */
export interface Row {
    label: string;
    columns: Tags;
    point?: Point;
}

const OTHER_FEATURES = ['shop', 'leisure', 'tourism', 'highway', 'railway', 'natural', 'landuse', 'boundary'];

const comesFromMap = ({columns}: Row): boolean => 'amenity' in columns || OTHER_FEATURES.some(key => columns[key]);

/** A file is either drawn from the map, whose tags say what each row is, or is someone's own list of places to eat. */
export default function recordsFromRows(rows: (Row | UnreadableRecord)[]): FileRecord[] {
    const isMap = rows.some(row => 'columns' in row && comesFromMap(row));
    return rows.map(row => {
        if ('problem' in row) {
            return row;
        }
        const {label, columns} = row;
        if (!isMap) {
            columns.name ||= columns.title;
        }
        return {
            label,
            id: osmIdOf(columns, isMap),
            point: row.point ?? pointOf(columns),
            tags: columns,
            listing: {
                category: isMap ? undefined : (columns.category ?? '').replace(/^(node|way|relation)$/, ''),
                price: columns.price,
                status: columns.status,
            },
        };
    });
}
