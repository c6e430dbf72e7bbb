import {open, type FileHandle} from 'node:fs/promises';
import {text} from 'node:stream/consumers';
import type {FileRecord} from './OutsideRecord';
import readPbf, {type PbfOptions} from './pbf/readPbf';
import readJson from './readJson';
import readText from './readText';
import readTable from './tables/readTable';
import UnusableFile from './UnusableFile';

const MAX_TABLE_MEGABYTES = 500;

/** Goes by what a file holds, since downloads come with names like `interpreter` and `export.json`. */
async function readRecords(file: FileHandle, options: PbfOptions): Promise<Iterable<FileRecord>> {
    const stats = await file.stat();
    if (!stats.isFile()) {
        throw new UnusableFile('is not a file. For a folder, name the files in it.');
    }
    if (stats.size === 0) {
        throw new UnusableFile('is empty. Download or save it again.');
    }
    const start = (await file.read({position: 0})).buffer.toString();
    if (start.slice(0, 16).includes('OSMHeader')) {
        return readPbf(file, options);
    }
    if (/^[\s[]*\{/.test(start)) {
        return readJson(readText(file));
    }
    if (/^\s*<(\?xml|!doctype|html|osm)/i.test(start)) {
        throw new UnusableFile(
            'is XML or a web page. Ask Overpass for [out:json], or convert a map with: osmium cat FILE -o map.osm.pbf',
        );
    }
    if (stats.size > MAX_TABLE_MEGABYTES * 1e6) {
        throw new UnusableFile(`is over ${MAX_TABLE_MEGABYTES} MB. Split it, or import the region as .osm.pbf.`);
    }
    return readTable(await text(readText(file)));
}

export default async function readPlaceFile(path: string, options: PbfOptions): Promise<Iterable<FileRecord>> {
    const file = await open(path).catch(({code}: NodeJS.ErrnoException) => {
        throw new UnusableFile(
            `${code === 'ENOENT' ? 'does not exist' : `cannot be opened (${code})`}. Check its path.`,
        );
    });
    try {
        return await readRecords(file, options);
    } finally {
        await file.close();
    }
}
