import type {FileHandle} from 'node:fs/promises';
import {Readable} from 'node:stream';
import type {OutsideRecord} from '../OutsideRecord';
import UnusableFile from '../UnusableFile';
import {inflateBlob, listDataBlobs} from './blobs';
import Block, {type TagFilter} from './Block';
import Harvest from './Harvest';

export interface PbfOptions {
    filter: TagFilter;
    onProgress(fraction: number): void;
}

const BLOBS_INFLATED_AHEAD = 8;

async function harvestMap(file: FileHandle, {filter, onProgress}: PbfOptions): Promise<OutsideRecord[]> {
    // Maps list nodes, then ways, then relations, so read backward they take one pass. An unsorted one takes more.
    const blobs = (await listDataBlobs(file)).reverse();
    const harvest = new Harvest();
    do {
        harvest.startPass();
        let done = 0;
        const blocks = Readable.from(blobs).map(blob => inflateBlob(file, blob), {concurrency: BLOBS_INFLATED_AHEAD});
        for await (const block of blocks) {
            harvest.take(new Block(block, filter));
            onProgress(++done / blobs.length);
        }
    } while (harvest.needsAnotherPass);
    return harvest.records();
}

/** The elements of an `.osm.pbf` map that pass the filter. Memory grows with their number, not with the map's size. */
export default async function readPbf(file: FileHandle, options: PbfOptions): Promise<OutsideRecord[]> {
    try {
        return await harvestMap(file, options);
    } catch (error) {
        throw error instanceof UnusableFile
            ? error
            : new UnusableFile(`is damaged (${(error as Error).message}). Download it again.`);
    }
}
