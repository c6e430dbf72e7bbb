import type {Point} from '../../../rules/geometry';
import type {Tags} from '../OutsideRecord';
import {BLOCK, ELEMENT, NODES} from './fields';
import {readDeltas, readInteger, readIntegers, readMessages} from './messages';
import StringTable from './StringTable';

/** For each key that matters, whether a value of it makes an element worth decoding. */
export type TagFilter = Map<string, (value: string) => boolean>;

/** A few thousand elements of a map, decoded only as far as they are asked for. */
export default class Block {
    private readonly strings: StringTable;
    private readonly groups: Uint8Array[];

    constructor(
        private readonly message: Uint8Array,
        private readonly filter: TagFilter,
    ) {
        this.strings = new StringTable(readMessages(message, BLOCK.stringTable)[0] ?? new Uint8Array());
        this.groups = readMessages(message, BLOCK.groups);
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

    /** The tags that pass the filter, by their node's place in the run. One list holds all; a 0 ends each node's. */
    wantedDenseTags(nodes: Uint8Array): Map<number, Tags> {
        const list = readIntegers(nodes, NODES.denseTags);
        const tagsByIndex = new Map<number, Tags>();
        for (let index = 0, end = 0; end < list.length; index++, end++) {
            const start = end;
            while (list[end]) {
                end += 2;
            }
            const tags = end > start && this.filterTags(list.slice(start, end));
            if (tags) {
                tagsByIndex.set(index, tags);
            }
        }
        return tagsByIndex;
    }

    points(element: Uint8Array, fields: {lats: number; lons: number}): Point[] {
        const lons = this.degrees(element, fields.lons, BLOCK.lonOffset);
        return this.degrees(element, fields.lats, BLOCK.latOffset).map((lat, index) => ({
            lat,
            lon: lons[index] ?? NaN,
        }));
    }

    private degrees(element: Uint8Array, field: number, offsetField: number): number[] {
        const granularity = readInteger(this.message, BLOCK.granularity) ?? 100;
        const offset = readInteger(this.message, offsetField) ?? 0;
        return readDeltas(element, field).map(steps => (offset + granularity * steps) / 1e9);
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
