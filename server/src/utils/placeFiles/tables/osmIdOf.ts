import type {Tags} from '../OutsideRecord';

const TYPE_BY_INITIAL: Partial<Record<string, string>> = {n: 'node', w: 'way', r: 'relation'};

/** In ogr2ogr's layer of areas, ways have a column of their own, and `osm_id` is left to relations. */
function typeOfShape(columns: Tags): string | undefined {
    if (columns.geometry_type === 'Point') {
        return 'node';
    }
    return columns.geometry_type && ('osm_way_id' in columns ? 'relation' : 'way');
}

/** A row's id on the map, such as `node/123`, from any of the ways in which export tools write it. */
export default function osmIdOf(columns: Tags, isMap: boolean): string | undefined {
    const ids = [columns.osm_id, columns.id, columns.feature_id].map(id => id?.toLowerCase());
    const find = (pattern: RegExp): string[] => ids.map(id => id?.match(pattern)).find(Boolean) ?? [];

    const [inFull] = find(/\b(node|way|relation)\/\d{1,16}$/);
    if (inFull) {
        return inFull;
    }
    // In someone's own list, "r1" is just restaurant 1.
    const [, initial = '', digits] = isMap ? find(/^([nwr])(\d{1,16})$/) : [];
    if (digits) {
        return `${TYPE_BY_INITIAL[initial]}/${digits}`;
    }
    if (/^\d{1,16}$/.test(columns.osm_way_id ?? '')) {
        return `way/${columns.osm_way_id}`;
    }
    const [number] = find(/^\d{1,16}$/);
    const type = (columns.osm_type || columns.category)?.toLowerCase().match(/^(node|way|relation)/)?.[0];
    const knownType = type ?? (columns.osm_id && typeOfShape(columns));
    // Without its type, a number could belong to three different elements.
    return number && knownType ? `${knownType}/${number}` : undefined;
}
