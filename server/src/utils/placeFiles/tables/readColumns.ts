import type {Tags} from '../OutsideRecord';
import {columnNamed} from './columnNames';

type Cell = [heading: string, value: unknown];

// How spreadsheets, pandas, R and databases write a missing value.
const MISSING = /^(#?N\/A|n\/a|NA|NULL|null|None|NaN|nan|\\N|[-–—?]+)$/;
// pandas writes a column of whole numbers that has gaps, such as ids, ZIP codes or phones, as 123.0.
const WHOLE_NUMBER = /^(\d+)\.0+$/;
const HSTORE_PAIR = /"((?:[^"\\]|\\.)*)"=>"((?:[^"\\]|\\.)*)"/gs;

/** ogr2ogr and other converters pack the tags that have no column of their own into one. */
function unpack(cell: Cell): Cell[] {
    const [heading, value] = cell;
    if (!/^((other|all)_)?tags$/i.test(heading)) {
        return [cell];
    }
    return typeof value === 'string'
        ? Array.from(value.matchAll(HSTORE_PAIR), ([, key = '', text]) => [key, text?.replace(/\\(.)/gs, '$1')])
        : Object.entries(value ?? {});
}

function textOf(value: unknown): string {
    if (Array.isArray(value)) {
        return value.map(textOf).join(';');
    }
    const text = typeof value === 'object' || value === undefined ? '' : String(value).trim();
    return MISSING.test(text) ? '' : text;
}

/** A row's or a feature's values under the keys that we know them by. A blank one is kept, as ''. */
export default function readColumns(cells: Cell[]): Tags {
    const columns: Tags = {};
    const ranks = new Map<string, number>();
    for (const [heading, value] of cells.flatMap(unpack)) {
        const column = columnNamed(heading);
        if (column && column.rank < (ranks.get(column.key) ?? Infinity)) {
            const text = textOf(value);
            columns[column.key] = column.key === 'name' ? text : text.replace(WHOLE_NUMBER, '$1');
            ranks.set(column.key, text ? column.rank : Infinity);
        }
    }
    return columns;
}
