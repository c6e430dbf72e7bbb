import {once} from 'node:events';
import {request} from 'node:http';
import {gzipSync} from 'node:zlib';
import {limits, routes, takesBody} from '@noshnod/contract';
import {befriend} from '../../support/people';
import {CENTER} from '../../support/restaurants';
import {formGroup, serverForFile} from '../../support/testServer';

const RAISED = ['PASSWORD_MISSES', 'CODE_MISSES', 'PHOTOS_PER_HOUR', 'REPORTS_PER_HOUR'];
const server = serverForFile({environment: Object.fromEntries(RAISED.map(rate => [rate, '100000']))});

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

    test('with a broken path gets a 400, and with an unknown one a 404', async () => {
        expect(await send('DELETE', '/friends/%E0%A4%A')).toEqual([400, 'invalid_input']);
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

const ODD_VALUES = [
    ...[undefined, null, true, 0, -1, 0.5, 2 ** 31, 1e308, [], [null], [[]], {}, {id: 2 ** 31}],
    ...['', ' ', 'a\0b', '%_\\\'"', '1e999', '🍕'.repeat(300), '0000-00-00T00:00:00Z', '9999-12-31T23:59:59Z'],
    '00000000-0000-0000-0000-000000000000',
];

test.each(Object.keys(routes).filter(name => Object.keys(routes[name].input.shape).length > 0))(
    'no odd value in a field of %s gives a 500',
    async name => {
        const [ada, ben] = [await server.signUp(), await server.signUp()];
        await befriend(ada, ben);
        const group = await formGroup(ada, ben);
        const setup = {
            groupId: group.id,
            centerLat: CENTER.lat,
            centerLon: CENTER.lon,
            radiusKm: 5,
            areaKind: 'zip',
            areaLabel: '02134',
        };
        const {snapshot} = await ada.call('startSession', setup);
        const sessionId = snapshot.session.id;
        const known = {
            ...{...setup, ...CENTER, sessionId, replaces: sessionId, code: group.inviteCode, stars: 3},
            ...{email: ada.email, userId: ben.id, userIds: [ben.id], status: 'accepted', platform: 'ios'},
        };
        const {shape} = routes[name].input;
        const sound = Object.fromEntries(
            Object.keys(shape).map(field => [
                field,
                known[field] ?? (shape[field].safeParse(undefined).success ? undefined : 'something'),
            ]),
        );

        const crashes = [];
        for (const field of Object.keys(shape)) {
            // Half of a surrogate pair has no spelling in an address.
            const isInBody = takesBody(routes[name]) && !routes[name].path.includes(`:${field}`);
            for (const value of isInBody ? [...ODD_VALUES, 'a\ud83c'] : ODD_VALUES) {
                await ada.call(name, {...sound, [field]: value}).catch(error => {
                    if (!(error.status < 500)) {
                        crashes.push({field, value, error: error.message});
                    }
                });
            }
        }
        expect(crashes).toEqual([]);
    },
);
