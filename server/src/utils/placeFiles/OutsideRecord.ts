import type {Point} from '../../rules/geometry';

/** Keys and values as OpenStreetMap names them. Every format is read into these. */
export type Tags = Partial<Record<string, string>>;

/** One element, feature or row of a file. */
export interface OutsideRecord {
    /** How to find it in its file: `node/123` or `line 7`. */
    label: string;
    /** Only OpenStreetMap's ids, since any others mean nothing outside their own file. */
    id?: string;
    point?: Point;
    tags: Tags;
    /** What a table says beyond the map's tags. The map's own elements have none. */
    listing?: {
        /** Set, if only to '', in someone's own list of places to eat. */
        category?: string;
        price?: string;
        status?: string;
    };
}

export interface UnreadableRecord {
    label: string;
    problem: string;
}

export type FileRecord = OutsideRecord | UnreadableRecord;
