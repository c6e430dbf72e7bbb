import Papa from 'papaparse';
import type {Header} from './findHeader';
import {leavesQuoteOpen, linesOfRow} from './rowLines';

type Reading = {cells: string[]; lineCount: number} | {problem: string; isUnfinished: boolean};

function split(text: string, delimiter: string): string[] | undefined {
    const {data, errors} = Papa.parse<string[]>(text, {delimiter, newline: '\n'});
    return errors.length === 0 && data.length === 1 ? data[0] : undefined;
}

/** Empty cells at the end of a row or of the header do not count. */
function fits(cells: string[], {headings}: Header): boolean {
    return [...cells.slice(headings.length), ...headings.slice(cells.length)].every(extra => !extra.trim());
}

function readLongRow(lines: string[], start: number, header: Header): Reading | undefined {
    const own = linesOfRow(lines, start);
    const cells = split(own.join('\n'), header.delimiter);
    return cells && fits(cells, header) ? {cells, lineCount: own.length} : undefined;
}

/** Rows are parsed one at a time: given the whole file, a parser lets one stray quote swallow the rows after it. */
export default function readRow(lines: string[], start: number, header: Header): Reading {
    const line = lines[start] ?? '';
    const parsed = split(line, header.delimiter);
    if (!parsed && leavesQuoteOpen(line)) {
        return readLongRow(lines, start, header) ?? {problem: 'a quotation mark is never closed', isUnfinished: true};
    }
    // Some programs never quote, and write a name like `"Joe's" Pizza` as it is.
    const cells = parsed ?? line.split(header.delimiter);
    if (fits(cells, header)) {
        return {cells, lineCount: 1};
    }
    return {
        problem: `it has ${cells.length} fields where the header has ${header.headings.length}`,
        isUnfinished: cells.length < header.headings.length,
    };
}
