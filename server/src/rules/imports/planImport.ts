import {isDeepStrictEqual} from 'node:util';
import {fillGaps} from './details';
import groupDuplicates, {type Duplicates} from './groupDuplicates';
import linkChains from './linkChains';
import {PLACE_FIELDS, type FoundPlace, type Place, type StoredPlace} from './Place';
import TwinIndex from './TwinIndex';

export interface ImportPlan {
    added: Place[];
    updated: Place[];
    unchanged: Place[];
    duplicateCount: number;
}

/** Pairs each group with the row that it already is, whose id ratings and hidden lists refer to. */
function findStoredRows(
    groups: Duplicates[],
    named: StoredPlace[],
    others: StoredPlace[],
): (StoredPlace | undefined)[] {
    const rowById = new Map(named.map(row => [row.id, row]));
    const twins = new TwinIndex<StoredPlace>();
    others.forEach(row => twins.add(row));
    const taken = new Set<StoredPlace | undefined>();
    return groups.map(group => {
        const own = group.flatMap(({id}) => rowById.get(id) ?? []);
        const rows = [...own, ...twins.twinsOf(group[0])].filter(row => !taken.has(row));
        const chosen = rows.find(({retired}) => !retired) ?? rows[0];
        taken.add(chosen);
        return chosen;
    });
}

/** Only a place's own source can say that a detail is gone, and the map never speaks of prices. */
function keepStoredDetails(place: Place, group: Duplicates, row: StoredPlace): Place {
    const isOwnSource = group.some(({id, isExcerpt}) => id === row.id && !isExcerpt);
    return isOwnSource ? {...place, priceLevel: place.priceLevel ?? row.priceLevel} : fillGaps(place, row);
}

/** `stored` holds at least the rows that share an id with a found place or lie near one. */
export default function planImport(
    found: FoundPlace[],
    stored: StoredPlace[],
    {replace}: {replace: boolean},
): ImportPlan {
    const foundIds = new Set(found.map(({id}) => id));
    const named = stored.filter(({id}) => foundIds.has(id));
    const others = stored.filter(({id}) => !foundIds.has(id));
    const groups = groupDuplicates(linkChains(found, replace ? [] : others.filter(({retired}) => !retired)));
    const rows = findStoredRows(groups, named, others);

    const plan: ImportPlan = {added: [], updated: [], unchanged: [], duplicateCount: found.length - groups.length};
    groups.forEach((group, index) => {
        const row = rows[index];
        const merged = group.slice(1).reduce<Place>(fillGaps, group[0]);
        if (row) {
            const place = {...(replace ? merged : keepStoredDetails(merged, group, row)), id: row.id};
            const isSame = !row.retired && PLACE_FIELDS.every(field => isDeepStrictEqual(place[field], row[field]));
            plan[isSame ? 'unchanged' : 'updated'].push(place);
        } else {
            plan.added.push(merged);
        }
    });
    return plan;
}
