import {gapsOf} from './details';
import type {FoundPlace} from './Place';
import TwinIndex from './TwinIndex';

/** The records of one place, the fullest first. */
export type Duplicates = [FoundPlace, ...FoundPlace[]];

/** Gathers records that share an id or are twins. The result does not depend on the order of a file. */
export default function groupDuplicates(places: FoundPlace[]): Duplicates[] {
    const fullestFirst = places
        .map(place => ({place, gaps: gapsOf(place).length}))
        .sort((a, b) => a.gaps - b.gaps || (a.place.id < b.place.id ? -1 : 1));
    const groupById = new Map<string, Duplicates>();
    // Only each group's first, or a row of branches 40 m apart would all become one.
    const leaders = new TwinIndex<FoundPlace>();
    for (const {place} of fullestFirst) {
        const [twin] = leaders.twinsOf(place);
        const group = groupById.get(place.id) ?? (twin && groupById.get(twin.id));
        if (group) {
            group.push(place);
        } else {
            leaders.add(place);
        }
        groupById.set(place.id, group ?? [place]);
    }
    return [...new Set(groupById.values())];
}
