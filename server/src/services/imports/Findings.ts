import {cleanText} from '../../factories/places/cleanText';
import {FORMER_AMENITY_KEYS, isClosedForGood} from '../../factories/places/isClosedForGood';
import {isClosedForNow} from '../../factories/places/isClosedForNow';
import {kindFromRecord, kindNamed} from '../../factories/places/kindFromRecord';
import placeFromRecord from '../../factories/places/placeFromRecord';
import {AREA_KINDS, isPlaceNode, placeNodeFromRecord, type PlaceNode} from '../../factories/places/placeNodeFromRecord';
import type {Point} from '../../rules/geometry';
import type {FoundPlace} from '../../rules/imports/Place';
import type {FileRecord, OutsideRecord} from '../../utils/placeFiles/OutsideRecord';
import type {TagFilter} from '../../utils/placeFiles/pbf/Block';

export type SkipReason =
    'not an eatery' | 'closed for good' | 'closed for now' | 'without a name' | 'unreadable' | 'duplicate';

/** The longest value that OpenStreetMap allows. */
const MAX_NAME_LENGTH = 255;

/** Lets a reader pass over whatever `Findings` would have no use for. */
export const WANTED_TAGS: TagFilter = new Map([
    ...['amenity', ...FORMER_AMENITY_KEYS].map(key => [key, (value: string) => Boolean(kindNamed(value))] as const),
    ['place', value => AREA_KINDS.has(value)],
]);

// Programs write 0, 0 for an address that they could not find.
const isOnEarth = ({lat, lon}: Point): boolean => Math.abs(lat) <= 90 && Math.abs(lon) <= 180 && Boolean(lat || lon);

/** Sorts the records of files into eateries, neighborhoods and the rest. */
export default class Findings {
    readonly places: FoundPlace[] = [];
    readonly neighborhoods = new Map<string, PlaceNode>();
    readonly closedIds: string[] = [];
    readonly skipped: Partial<Record<SkipReason, number>> = {};
    /** One sentence for each unreadable record. */
    readonly problems: string[] = [];

    add(record: FileRecord, fileName: string): void {
        const problem = 'problem' in record ? record.problem : this.sort(record);
        if (problem) {
            this.skip('unreadable');
            this.problems.push(`${fileName}, ${record.label}: ${problem}`);
        }
    }

    /** Returns what is wrong with an eatery that cannot be used. */
    private sort(record: OutsideRecord): string | undefined {
        const {tags, point} = record;
        const kind = kindFromRecord(record);
        const givenName = tags.name || tags['name:en'] || '';
        // A map separates a tag's values with a semicolon.
        const name = cleanText(record.listing ? givenName : givenName.replaceAll(';', ' / '));
        if (isPlaceNode(record) && name && point && isOnEarth(point)) {
            const node = placeNodeFromRecord(record, name, point);
            this.neighborhoods.set(node.id, node);
        } else if (isClosedForGood(record)) {
            this.skipClosed(record, 'closed for good');
        } else if (!kind) {
            this.skip('not an eatery');
        } else if (isClosedForNow(record)) {
            this.skipClosed(record, 'closed for now');
        } else if (givenName.length > MAX_NAME_LENGTH) {
            return `its name is longer than ${MAX_NAME_LENGTH} characters`;
        } else if (!name) {
            this.skip('without a name');
        } else if (!point || !isOnEarth(point)) {
            return point ? 'its position is not a latitude and longitude in degrees' : 'it has no position';
        } else {
            this.places.push(placeFromRecord(record, {name, kind, point}));
        }
        return undefined;
    }

    private skipClosed({id}: OutsideRecord, reason: SkipReason): void {
        this.skip(reason);
        if (id) {
            this.closedIds.push(id);
        }
    }

    private skip(reason: SkipReason): void {
        this.skipped[reason] = (this.skipped[reason] ?? 0) + 1;
    }
}
