/** Keys and values as OpenStreetMap names them. Every format is read into these. */
export type Tags = Partial<Record<string, string>>;

export interface Point {
    lat: number;
    lon: number;
}

/** One element, feature or row of a file. */
export interface OutsideRecord {
    /** How to find it in its file: `node/123` or `line 7`. */
    label: string;
    /** Only OpenStreetMap's ids, since any others mean nothing outside their own file. */
    id?: string;
    point?: Point;
    tags: Tags;
    /** Its file holds only some of the map's tags. */
    isExcerpt?: boolean;
}

export interface UnreadableRecord {
    label: string;
    problem: string;
}

export type FileRecord = OutsideRecord | UnreadableRecord;
