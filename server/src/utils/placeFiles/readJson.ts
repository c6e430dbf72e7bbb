import {JSONParser} from '@streamparser/json';
import {readFeature, recordsFromFeatures} from './geoJson';
import type {FileRecord} from './OutsideRecord';
import {readElement, recordsFromElements} from './overpass';
import UnusableFile from './UnusableFile';

/** Overpass JSON and GeoJSON. Items are parsed one at a time, so that a large file is never in memory whole. */
export default async function readJson(text: AsyncIterable<string>): Promise<Iterable<FileRecord>> {
    const elements: ReturnType<typeof readElement>[] = [];
    const features: ReturnType<typeof readFeature>[] = [];
    const root: Record<string, unknown> = {};

    const paths = ['$.elements.*', '$.features.*', '$.remark', '$.crs'];
    const parser = new JSONParser({paths, keepStack: false});
    parser.onValue = ({key = '', value, stack}) => {
        if (typeof key === 'string') {
            root[key] = value;
        } else if (stack[1]?.key === 'elements') {
            elements.push(readElement(value, key));
        } else {
            features.push(readFeature(value, key));
        }
    };
    for await (const piece of text) {
        try {
            parser.write(piece);
        } catch (error) {
            throw new UnusableFile(`is not valid JSON (${(error as Error).message}). Download it again.`);
        }
    }

    if (!parser.isEnded) {
        throw new UnusableFile('is cut off. Download it again.');
    }
    // When a query runs out of time or memory, Overpass still answers with valid JSON, holding what it had so far.
    if (typeof root.remark === 'string' && /error/i.test(root.remark)) {
        throw new UnusableFile(`is cut off: Overpass says "${root.remark}" Raise the timeout, or ask for less.`);
    }
    if (elements.length + features.length === 0) {
        throw new UnusableFile(
            'holds no eatery: it has no Overpass "elements" and no GeoJSON "features". Export it again.',
        );
    }
    return elements.length > 0 ? recordsFromElements(elements) : recordsFromFeatures(features, root.crs);
}
