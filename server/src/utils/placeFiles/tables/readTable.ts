import type {FileRecord, UnreadableRecord} from '../OutsideRecord';
import UnusableFile from '../UnusableFile';
import findHeader from './findHeader';
import readColumns from './readColumns';
import readRow from './readRow';
import recordsFromRows, {type Row} from './recordsFromRows';

const EMPTY_ROW = /^([\s,;|]|"")*$/;

/** CSV and TSV. */
export default function readTable(text: string): FileRecord[] {
    const lines = text.split(/\r*\n|\r/);
    const header = findHeader(lines);
    const rows: (Row | UnreadableRecord)[] = [];
    for (let index = header.lineIndex + 1; index < lines.length; index++) {
        if (EMPTY_ROW.test(lines[index] ?? '') || lines[index] === lines[header.lineIndex]) {
            continue;
        }
        const label = `line ${index + 1}`;
        const row = readRow(lines, index, header);
        if ('cells' in row) {
            rows.push({label, columns: readColumns(header.headings.map((heading, at) => [heading, row.cells[at]]))});
            index += row.lineCount - 1;
        } else if (row.isUnfinished && index === lines.length - 1) {
            throw new UnusableFile(`is cut off in the middle of ${label}. Save it again, or complete that line.`);
        } else {
            rows.push({label, problem: row.problem});
        }
    }
    return recordsFromRows(rows);
}
