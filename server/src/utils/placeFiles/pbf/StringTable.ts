import {PbfReader} from 'pbf';

/** A block's strings, which its elements refer to by index. Few are ever asked for, so each is decoded on demand. */
export default class StringTable {
    private readonly reader: PbfReader;
    private readonly positions: number[] = [];
    private readonly decoded: (string | undefined)[];

    constructor(message: Uint8Array) {
        this.reader = new PbfReader(message);
        while (this.reader.nextField()) {
            this.positions.push(this.reader.pos);
        }
        this.decoded = new Array(this.positions.length);
    }

    at(index = 0): string {
        return (this.decoded[index] ??= this.decode(index));
    }

    private decode(index: number): string {
        const position = this.positions[index];
        if (position === undefined) {
            throw new Error('a string is missing');
        }
        this.reader.pos = position;
        return this.reader.readString();
    }
}
