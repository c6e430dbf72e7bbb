import type {FileRecord, UnreadableRecord} from '../OutsideRecord';
import UnusableFile from '../UnusableFile';
import findHeader, {type Header} from './findHeader';
import readColumns from './readColumns';
import readRow from './readRow';
import recordsFromRows, {type Row} from './recordsFromRows';

const EMPTY_ROW = /^([\s,;|]|"")*$/;

function* readRows(lines: string[], header: Header): Generator<Row | UnreadableRecord> {
    for (let index = header.lineIndex + header.lineCount; index < lines.length; index++) {
        if (EMPTY_ROW.test(lines[index] ?? '') || lines[index] === lines[header.lineIndex]) {
            continue;
        }
        const label = `line ${index + 1}`;
        const row = readRow(lines, index, header);
        if ('cells' in row) {
            yield {label, columns: readColumns(header.headings.map((heading, at) => [heading, row.cells[at]]))};
            index += row.lineCount - 1;
        } else if (row.isUnfinished && index === lines.length - 1) {
            throw new UnusableFile(`is cut off in the middle of ${label}. Save it again, or complete that line.`);
        } else {
            yield {label, problem: row.problem};
        }
    }
}

/** CSV and TSV. Rows are parsed as they are asked for: held all at once, they take several times the text's memory. */
export default function readTable(text: string): Iterable<FileRecord> {
    const lines = text.split(/\r*\n|\r/);
    const header = findHeader(lines);
    return recordsFromRows(() => readRows(lines, header));
}
