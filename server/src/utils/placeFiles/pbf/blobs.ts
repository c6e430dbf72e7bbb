import type {FileHandle} from 'node:fs/promises';
import {promisify} from 'node:util';
import {inflate} from 'node:zlib';
import UnusableFile from '../UnusableFile';
import {BLOB, BLOB_HEADER, HEADER_BLOCK} from './fields';
import {readInteger, readMessages, readStrings} from './messages';

/** Where one compressed block lies in its file. */
interface Extent {
    position: number;
    length: number;
}

const MAX_BLOB_BYTES = 32 * 1024 * 1024;
const KNOWN_FEATURES = ['OsmSchema-V0.6', 'DenseNodes'];

async function readBytes(file: FileHandle, {position, length}: Extent): Promise<Buffer> {
    if (length > MAX_BLOB_BYTES) {
        throw new Error('a block is larger than the format allows');
    }
    return (await file.read({buffer: Buffer.allocUnsafe(length), position})).buffer;
}

export async function inflateBlob(file: FileHandle, extent: Extent): Promise<Uint8Array> {
    const blob = await readBytes(file, extent);
    const [raw] = readMessages(blob, BLOB.raw);
    const [zipped] = readMessages(blob, BLOB.zlibData);
    if (zipped) {
        // With room for the whole result, the thread pool finishes without waiting for this thread.
        const chunkSize = Math.min(readInteger(blob, BLOB.rawSize) ?? Infinity, MAX_BLOB_BYTES) + 64;
        return promisify(inflate)(zipped, {chunkSize, maxOutputLength: MAX_BLOB_BYTES});
    }
    if (!raw) {
        throw new UnusableFile('is not compressed with zlib. Convert it with: osmium cat FILE -o map.osm.pbf');
    }
    return raw;
}

function checkFeatures(headerBlock: Uint8Array): void {
    const unknown = readStrings(headerBlock, HEADER_BLOCK.requiredFeatures).find(
        name => !KNOWN_FEATURES.includes(name),
    );
    if (unknown) {
        throw new UnusableFile(`needs the PBF feature "${unknown}". Use a plain extract of today's map.`);
    }
}

/** Walks the file's framing without inflating its data, so a file that is cut off is refused at once. */
export async function listDataBlobs(file: FileHandle): Promise<Extent[]> {
    const {size} = await file.stat();
    const blobs: Extent[] = [];
    let position = 0;
    const take = (length: number): Extent => {
        if (length < 0 || position + length > size) {
            throw new UnusableFile('is cut off. Download it again.');
        }
        position += length;
        return {position: position - length, length};
    };
    while (position < size) {
        const headerLength = (await readBytes(file, take(4))).readUInt32BE();
        const header = await readBytes(file, take(headerLength));
        const [type] = readStrings(header, BLOB_HEADER.type);
        const blob = take(readInteger(header, BLOB_HEADER.dataSize) ?? -1);
        if (type === 'OSMHeader') {
            checkFeatures(await inflateBlob(file, blob));
        } else if (type === 'OSMData') {
            blobs.push(blob);
        }
    }
    return blobs;
}
