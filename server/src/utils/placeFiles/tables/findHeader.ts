import Papa from 'papaparse';
import UnusableFile from '../UnusableFile';
import {columnNamed} from './columnNames';
import {linesOfRow} from './rowLines';

export interface Header {
    lineIndex: number;
    lineCount: number;
    delimiter: string;
    headings: string[];
}

const DELIMITERS = [',', ';', '\t', '|'];
const MAX_LINES_ABOVE = 50;

const has = ({headings}: Header, key: string): boolean => headings.some(heading => columnNamed(heading)?.key === key);

const hasPosition = (header: Header): boolean =>
    (has(header, 'lat') && has(header, 'lon')) || has(header, 'lat_lon') || has(header, 'wkt');

/** The first row that, split by some separator, names the columns we need. Titles and a `sep=` line may precede it. */
export default function findHeader(lines: string[]): Header {
    const candidates = lines.slice(0, MAX_LINES_ABOVE).flatMap((_, lineIndex) => {
        const own = linesOfRow(lines, lineIndex);
        return DELIMITERS.map(delimiter => {
            const headings = Papa.parse<string[]>(own.join('\n'), {delimiter, newline: '\n'}).data[0] ?? [];
            return {lineIndex, lineCount: headings.join().split('\n').length, delimiter, headings};
        });
    });
    const withName = candidates.filter(candidate => has(candidate, 'name') || has(candidate, 'title'));
    const header = withName.find(hasPosition);
    if (header) {
        return header;
    }
    if (candidates.some(hasPosition)) {
        throw new UnusableFile('has no "name" column in its header row. Add one.');
    }
    if (withName.some(({headings}) => headings.some(heading => /name/i.test(heading)))) {
        throw new UnusableFile('has no "lat" and "lon" columns in its header row. Add each place\'s coordinates.');
    }
    throw new UnusableFile('has no header row. Add one that names the columns: "name", "lat" and "lon" at least.');
}
