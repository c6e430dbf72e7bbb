import {isDeepStrictEqual} from 'node:util';
import {fillGaps} from './details';
import groupDuplicates, {type Duplicates} from './groupDuplicates';
import linkChains from './linkChains';
import {PLACE_FIELDS, type FoundPlace, type Place, type StoredPlace} from './Place';
import TwinIndex from './TwinIndex';

interface ImportPlan {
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

/** A poorer file must not erase what a richer one said: only a place's own source can say that a detail is gone. */
function keepWhatIsKnown(place: Place, group: Duplicates, row: StoredPlace): Place {
    const ownRecords = group.filter(({id}) => id === row.id);
    if (ownRecords.length > 0) {
        return fillGaps(
            place,
            row,
            ownRecords.flatMap(({stated}) => stated),
        );
    }
    return {...fillGaps(place, row), name: row.name, chainKey: row.chainKey, kind: row.kind};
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
        const merged = group.slice(1).reduce<Place>((place, other) => fillGaps(place, other), group[0]);
        if (row) {
            const place = {...(replace ? merged : keepWhatIsKnown(merged, group, row)), id: row.id};
            const isSame = !row.retired && PLACE_FIELDS.every(field => isDeepStrictEqual(place[field], row[field]));
            if (isSame) {
                plan.unchanged.push(row);
            } else {
                plan.updated.push(place);
            }
        } else {
            plan.added.push(merged);
        }
    });
    return plan;
}
