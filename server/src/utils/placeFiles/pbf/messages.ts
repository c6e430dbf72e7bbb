import {PbfReader} from 'pbf';

/** Calls `read` at each occurrence of one field of a protocol buffer, and steps over all the others undecoded. */
function readField<Value>(message: Uint8Array, field: number, read: (reader: PbfReader) => Value): Value[] {
    return new PbfReader(message).readFields((found, values: Value[], reader) => {
        if (found === field) {
            values.push(read(reader));
        }
    }, []);
}

export function readMessages(message: Uint8Array, field: number): Uint8Array[] {
    return readField(message, field, reader => reader.readBytes());
}

export function readStrings(message: Uint8Array, field: number): string[] {
    return readField(message, field, reader => reader.readString());
}

export function readInteger(message: Uint8Array, field: number): number | undefined {
    return readField(message, field, reader => reader.readVarint(true))[0];
}

export function readIntegers(message: Uint8Array, field: number): number[] {
    const integers: number[] = [];
    readField(message, field, reader => reader.readPackedVarint(integers));
    return integers;
}

/** Signed integers, each stored as its difference from the one before. */
export function readDeltas(message: Uint8Array, field: number): number[] {
    const values: number[] = [];
    readField(message, field, reader => reader.readPackedSVarint(values));
    for (let index = 0, sum = 0; index < values.length; index++) {
        values[index] = sum += values[index] ?? 0;
    }
    return values;
}
