import {mkdtempSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import readFiles from '../../../server/src/services/imports/readFiles';

const folder = mkdtempSync(path.join(tmpdir(), 'noshnod-imports-'));
afterAll(() => rmSync(folder, {recursive: true}));

export const fixture = name => path.join(__dirname, 'fixtures', name);

/** Writes text, bytes or JSON to a file named `places`, and returns its path. */
export function fileOf(content) {
    const file = path.join(mkdtempSync(path.join(folder, 'file-')), 'places');
    writeFileSync(file, typeof content === 'string' || Buffer.isBuffer(content) ? content : JSON.stringify(content));
    return file;
}

export const read = (...files) => readFiles(files, () => {});

/** A restaurant on the map in Boston. Those with consecutive ids are 111 m apart. */
export function node(id, tags = {}, overrides = {}) {
    const position = {lat: 42.35 + id / 1000, lon: -71.13};
    return {type: 'node', id, ...position, tags: {amenity: 'restaurant', name: `Place ${id}`, ...tags}, ...overrides};
}

export const mapOf = (...elements) => fileOf({elements});
