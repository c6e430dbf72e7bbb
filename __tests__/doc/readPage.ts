import {readFileSync} from 'node:fs';
import path from 'node:path';

export const readPage = name => readFileSync(path.join(__dirname, '../../doc', name), 'utf8');

/** The text under a heading, with its subsections. */
export function sectionOf(page, title) {
    const {0: heading, 1: hashes, index} = new RegExp(`^(#+) ${title}$`, 'm').exec(page);
    return page.slice(index + heading.length).split(new RegExp(`^#{1,${hashes.length}} `, 'm'))[0];
}

/** The cells of each table row that starts with a name in backticks, without the backticks. */
export function rowsOf(text) {
    return text
        .match(/(?<=^\| )`.*(?= \|$)/gm)
        .map(row => row.split(' | ').map(cell => cell.replaceAll('`', '').trim()));
}

/** Each list item's bold name, with the code that follows it. */
export function itemsOf(text) {
    return Object.fromEntries(
        [...text.matchAll(/^- \*\*(.+?)\*\*(?: `(.+?)`)?/gm)].map(([, name, code = '']) => [name, code]),
    );
}
