import type {Point} from '../../../rules/geometry';
import type {Tags} from '../OutsideRecord';
import {BLOCK, ELEMENT, NODES} from './fields';
import {readDeltas, readInteger, readIntegers, readMessages} from './messages';
import StringTable from './StringTable';

/** For each key that matters, whether a value of it makes an element worth decoding. */
export type TagFilter = Map<string, (value: string) => boolean>;

export type Locator = (index: number) => Point | undefined;

/** A few thousand elements of a map, decoded only as far as they are asked for. */
export default class Block {
    private readonly strings: StringTable;
    private readonly groups: Uint8Array[];
    /** In billionths of a degree. */
    private readonly grid: {granularity: number; latOffset: number; lonOffset: number};

    constructor(
        message: Uint8Array,
        private readonly filter: TagFilter,
    ) {
        this.strings = new StringTable(readMessages(message, BLOCK.stringTable)[0] ?? new Uint8Array());
        this.groups = readMessages(message, BLOCK.groups);
        this.grid = {
            granularity: readInteger(message, BLOCK.granularity) ?? 100,
            latOffset: readInteger(message, BLOCK.latOffset) ?? 0,
            lonOffset: readInteger(message, BLOCK.lonOffset) ?? 0,
        };
    }

    elements(groupField: number): Uint8Array[] {
        return this.groups.flatMap(group => readMessages(group, groupField));
    }

    /** The tags of a way, a relation or a single node, if they pass the filter. */
    wantedTags(element: Uint8Array): Tags | undefined {
        const keys = readIntegers(element, ELEMENT.keys);
        if (!keys.some(key => this.filter.has(this.strings.at(key)))) {
            return undefined;
        }
        const values = readIntegers(element, ELEMENT.values);
        return this.filterTags(keys.flatMap((key, index) => [key, values[index] ?? 0]));
    }

    /** The same for each node of a dense run. One list holds all their tags, and a 0 ends each node's. */
    wantedDenseTags(nodes: Uint8Array): (Tags | undefined)[] {
        const list = readIntegers(nodes, NODES.denseTags);
        const tagsByIndex: (Tags | undefined)[] = [];
        for (let end = 0; end < list.length; end++) {
            const start = end;
            while (list[end]) {
                end += 2;
            }
            tagsByIndex.push(end > start ? this.filterTags(list.slice(start, end)) : undefined);
        }
        return tagsByIndex;
    }

    /** The position of a run's or a way's nodes, by their place in it. */
    locator(element: Uint8Array, fields: {lats: number; lons: number}): Locator {
        const [lats, lons] = [readDeltas(element, fields.lats), readDeltas(element, fields.lons)];
        const {granularity, latOffset, lonOffset} = this.grid;
        return index => {
            const [lat, lon] = [lats[index], lons[index]];
            return lat === undefined || lon === undefined
                ? undefined
                : {lat: (latOffset + granularity * lat) / 1e9, lon: (lonOffset + granularity * lon) / 1e9};
        };
    }

    private filterTags(keysAndValues: number[]): Tags | undefined {
        const isWanted = keysAndValues.some(
            (key, at) =>
                at % 2 === 0 && this.filter.get(this.strings.at(key))?.(this.strings.at(keysAndValues[at + 1])),
        );
        if (!isWanted) {
            return undefined;
        }
        const tags: Tags = {};
        for (let at = 0; at < keysAndValues.length; at += 2) {
            tags[this.strings.at(keysAndValues[at])] = this.strings.at(keysAndValues[at + 1]);
        }
        return tags;
    }
}
