import {existsSync} from 'node:fs';
import path from 'node:path';
import {HELLO_WITHIN_MS} from '../../server/src/realtime/Connection';
import {UNREAD_BYTES} from '../../server/src/realtime/Line';
import {readPage} from './readPage';

const page = readPage('reliability.md');

test('every test that it names exists', () => {
    const names = page.match(/(?<=`)\w+\/[\w/]+(?=`)/g);
    expect(names.filter(name => !existsSync(path.join(__dirname, '..', `${name}.test.ts`)))).toEqual([]);
});

test('it gives the socket’s own limits', () => {
    expect(page).toContain(`no hello within ${HELLO_WITHIN_MS / 1000} seconds`);
    expect(page).toContain(`${UNREAD_BYTES / 2 ** 20} MB that it leaves unread`);
});
