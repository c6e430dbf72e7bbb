import type {FileRecord} from './OutsideRecord';
import readGeoJson from './readGeoJson';
import readOverpass from './readOverpass';
import UnusableFile from './UnusableFile';

function parse(text: string): Record<string, unknown> {
    try {
        return JSON.parse(text);
    } catch (error) {
        throw new UnusableFile(`is cut off or is not valid JSON (${(error as Error).message}). Download it again.`);
    }
}

export default async function readJson(text: string): Promise<FileRecord[]> {
    const root = parse(text);
    // When a query runs out of time or memory, Overpass still answers with valid JSON, holding what it had so far.
    if (typeof root.remark === 'string' && /error/i.test(root.remark)) {
        throw new UnusableFile(`is incomplete: Overpass says "${root.remark}" Raise the timeout or ask for less.`);
    }
    if (Array.isArray(root.elements)) {
        return readOverpass(root.elements);
    }
    if (Array.isArray(root.features)) {
        return readGeoJson(root.features, root.crs);
    }
    if (root.type === 'Feature') {
        return readGeoJson([root], root.crs);
    }
    throw new UnusableFile(
        'has neither the "elements" of Overpass JSON nor the "features" of GeoJSON. Export it as one.',
    );
}
