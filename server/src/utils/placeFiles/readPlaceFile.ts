import {open, type FileHandle} from 'node:fs/promises';
import type {FileRecord} from './OutsideRecord';
import readPbf, {type PbfOptions} from './pbf/readPbf';
import readJson from './readJson';
import readTable from './tables/readTable';
import UnusableFile from './UnusableFile';

const MAX_TEXT_MEGABYTES = 500;

async function readText(file: FileHandle): Promise<string> {
    if ((await file.stat()).size > MAX_TEXT_MEGABYTES * 1e6) {
        throw new UnusableFile(`is over ${MAX_TEXT_MEGABYTES} MB. Split it, or import the region as .osm.pbf.`);
    }
    const bytes = await file.readFile();
    try {
        return new TextDecoder('utf-8', {fatal: true}).decode(bytes);
    } catch {
        throw new UnusableFile(
            'is neither an .osm.pbf map nor UTF-8 text. Save a spreadsheet as "CSV UTF-8", and unpack an archive first.',
        );
    }
}

/** Goes by what a file holds, since downloads come with names like `interpreter` and `export.json`. */
async function readRecords(file: FileHandle, options: PbfOptions): Promise<FileRecord[]> {
    const {buffer: start} = await file.read({buffer: Buffer.alloc(16), position: 0});
    if (start.includes('OSMHeader')) {
        return readPbf(file, options);
    }
    const text = await readText(file);
    switch (text.trimStart()[0]) {
        case undefined:
            throw new UnusableFile('is empty. Download or save it again.');
        case '<':
            throw new UnusableFile(
                'is XML or a web page. Ask Overpass for [out:json], or convert a map with: osmium cat FILE -o map.osm.pbf',
            );
        case '{':
        case '[':
            return readJson(text);
        default:
            return readTable(text);
    }
}

export default async function readPlaceFile(path: string, options: PbfOptions): Promise<FileRecord[]> {
    const file = await open(path).catch(({code}: NodeJS.ErrnoException) => {
        throw new UnusableFile(
            `${code === 'ENOENT' ? 'does not exist' : `cannot be opened (${code})`}. Check its path.`,
        );
    });
    try {
        if ((await file.stat()).isDirectory()) {
            throw new UnusableFile('is a folder. Name the files in it.');
        }
        return await readRecords(file, options);
    } finally {
        await file.close();
    }
}
