import {randomUUID} from 'node:crypto';
import {once} from 'node:events';
import {request} from 'node:http';
import {gzipSync} from 'node:zlib';
import {limits, routes, takesBody} from '@noshnod/contract';
import {digestTables} from '../../support/tables';
import {serverForFile} from '../../support/testServer';

const server = serverForFile();

describe('a request that cannot be read', () => {
    let ada;
    beforeAll(async () => {
        ada = await server.signUp('Ada');
    });

    async function send(method, path, body, headers = {}) {
        const authorization = `Bearer ${ada.accessToken}`;
        const response = await fetch(server.url + path, {method, body, headers: {authorization, ...headers}});
        return [response.status, (await response.json()).error?.code];
    }

    test.each([
        ['malformed JSON', '{"displayName": "Eve"'],
        ['a list', '[{"displayName": "Eve"}]'],
        ['null', 'null'],
        ['a form', 'displayName=Eve'],
        ['Latin-1', Buffer.from('{"displayName": "Zoë"}', 'latin1')],
        [
            'UTF-16',
            Buffer.from('{"displayName": "Eve"}', 'utf16le'),
            {'content-type': 'application/json; charset=utf-16le'},
        ],
        ['compression', gzipSync('{"displayName": "Eve"}'), {'content-encoding': 'gzip'}],
        ['deep nesting', `{"displayName": "Eve", "more": ${'['.repeat(8)}${']'.repeat(8)}}`],
    ])('with %s gets a 400, and changes nothing', async (...[, body, headers]) => {
        expect(await send('PATCH', '/me', body, headers)).toEqual([400, 'invalid_input']);
        expect((await ada.call('getMe')).user.displayName).toBe('Ada');
    });

    test('gets a 400 from every route, for a broken body or a broken path', async () => {
        const before = await digestTables(server.db);
        for (const {method, path} of Object.values(routes).filter(takesBody)) {
            expect(await send(method, path.replace(/:\w+/g, randomUUID()), '{"')).toEqual([400, 'invalid_input']);
        }
        for (const {method, path} of Object.values(routes).filter(route => route.path.includes(':'))) {
            expect(await send(method, path.replace(/:\w+/g, '%E0%A4%A'))).toEqual([400, 'invalid_input']);
        }
        expect(await digestTables(server.db)).toEqual(before);
    });

    test.each(['%', '%E0%A4%A', '%ED%A0%BC', '%00'])('with %s in a query or a page’s path gives no 500', async text => {
        const statusOf = async path =>
            (await fetch(server.url + path + text, {headers: {authorization: `Bearer ${ada.accessToken}`}})).status;
        for (const path of ['/join/', '/open/', '/photos/', '/restaurants?lon=0&radiusKm=5&lat=']) {
            expect([400, 404]).toContain(await statusOf(path));
        }
        expect([200, 400]).toContain(await statusOf('/areas?q='));
    });

    test('with an unknown path gets a 404', async () => {
        expect(await send('GET', '/nowhere')).toEqual([404, 'not_found']);
        expect(await send('PUT', '/groups')).toEqual([404, 'not_found']);
    });

    test('with too much in it gets a 413, also where a photo would fit', async () => {
        expect(await send('PATCH', '/me', `{"more": "${'a'.repeat(limits.bodyBytes)}"}`)).toEqual([413, 'too_large']);
        expect(await send('PUT', '/me/photo', `{"more": [${'{},'.repeat(100_000)}0]}`)).toEqual([413, 'too_large']);
    });

    test.each([
        ['POST', '/auth/login', 413],
        ['PUT', '/me/photo', 401],
    ])('%s %s is refused before its megabyte is sent', async (method, path, status) => {
        const unfinished = request(server.url + path, {method, headers: {'content-length': 1_000_000}});
        unfinished.flushHeaders();
        const [response] = await once(unfinished, 'response');
        unfinished.destroy();
        expect(response.statusCode).toBe(status);
    });
});

test('brackets and quotes inside a text are not nesting', async () => {
    const name = '\\"[[[[[[[[[[{{{{{{{{{{\\';
    expect((await (await server.signUp()).call('createGroup', {name})).group.name).toBe(name);
});
