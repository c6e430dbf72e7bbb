import {randomUUID} from 'node:crypto';
import {buildRequest, routes} from '@noshnod/contract';
import {networkOf} from '../../../server/src/utils/networkOf';
import {createLane} from '../../../server/src/utils/scheduling/createLane';
import {outcomesOf} from '../../support/people';
import {formGroup, serverForFile, startTestServer} from '../../support/testServer';

jest.setTimeout(90_000);

const times = (count, act) => Promise.all(Array.from({length: count}, (_, index) => act(index)));
const statusesOf = responses => responses.map(({status}) => status).sort();
const newCredentials = () => ({email: `${randomUUID()}@example.com`, password: 'correct horse'});

async function callFrom(address, server, name, input = {}, {accessToken} = {}) {
    const {target, body} = buildRequest(routes[name], input);
    const headers = {'x-forwarded-for': address, authorization: `Bearer ${accessToken}`};
    const response = await fetch(server.url + target, {method: routes[name].method, body, headers});
    return {status: response.status, headers: response.headers, ...(await response.json())};
}

describe('with the default settings', () => {
    const server = serverForFile({
        environment: {REQUESTS_PER_MINUTE: '', SIGN_INS_PER_MINUTE: '', SIGN_UPS_PER_HOUR: ''},
    });

    test('twenty coworkers behind one address, each with typing mistakes, hit no limit', async () => {
        const coworkers = await times(20, () => server.signUp());
        const {inviteCode} = await formGroup(coworkers[0]);
        await times(20, async index => {
            const {email, password} = coworkers[index];
            const logins = ['wrong horse', 'wrong again', password].map(typed =>
                server.call('login', {email, password: typed}),
            );
            const joins = ['ZZZZZY', 'ZZZZZZ', inviteCode].map(code => coworkers[index].call('joinGroup', {code}));
            expect(new Set(await outcomesOf([...logins, ...joins]))).toEqual(
                new Set(['ok', 'invalid_credentials', 'code_not_found']),
            );
        });
    });

    test('a forwarded address is not believed, and loopback is not exempt', async () => {
        const credentials = newCredentials();
        const guesses = await times(11, index => callFrom(`192.0.2.${index}`, server, 'login', credentials));
        expect(statusesOf(guesses)).toEqual([...Array(10).fill(401), 429]);
        const refused = guesses.find(({status}) => status === 429);
        expect(refused.error.message).toMatch(/^Too many wrong tries\. Try again in 1[56] minutes\.$/);
        expect(Number(refused.headers.get('retry-after'))).toBeGreaterThan(800);
    });
});

describe('on two servers behind a proxy', () => {
    const environment = {
        PROXY_HOPS: '1',
        ...{PASSWORD_MISSES: '2', CODE_MISSES: '2', SIGN_UPS_PER_HOUR: '40', REQUESTS_PER_MINUTE: '30'},
        ...{PEOPLE_SEARCHES_PER_MINUTE: '2', INVITATIONS_PER_HOUR: '2', PHOTOS_PER_HOUR: '2', REPORTS_PER_HOUR: '2'},
    };
    let first, second;
    const either = index => (index % 2 ? first : second);

    beforeAll(async () => {
        first = await startTestServer({environment});
        second = await startTestServer({environment, beside: first});
    });

    afterAll(async () => {
        await second.stop();
        await first.stop();
    });

    test('parallel guesses at a password gain nothing, and lock out only the guesser', async () => {
        const {email, password} = await first.signUp();
        const guess = index =>
            callFrom(`10.0.0.${index}, 192.0.2.1`, either(index), 'login', {email, password: 'wrong horse'});
        expect(statusesOf(await times(6, guess))).toEqual([401, 401, 429, 429, 429, 429]);
        await times(50, guess);
        expect((await callFrom('192.0.2.1', first, 'login', {email, password})).status).toBe(429);
        expect((await callFrom('192.0.2.2', first, 'login', {email, password})).status).toBe(200);
    });

    test.each([
        ['one address at many accounts', () => ['192.0.2.3', newCredentials().email]],
        ['many addresses at one account', index => [`198.51.100.${index}`, 'target@example.com']],
    ])('guesses from %s get twenty times the allowance, and no more', async (_, choose) => {
        const guesses = await times(41, index => {
            const [address, email] = choose(index);
            return callFrom(address, either(index), 'login', {email, password: 'wrong horse'});
        });
        expect(statusesOf(guesses)).toEqual([...Array(40).fill(401), 429]);
    });

    test('the right password is never counted', async () => {
        const {email, password} = await first.signUp();
        for (let count = 0; count < 4; count++) {
            expect((await callFrom('192.0.2.4', first, 'login', {email, password})).status).toBe(200);
        }
    });

    test.each([
        ['joinGroup', () => ({code: 'ZZZZZZ'})],
        ['changePassword', () => ({currentPassword: 'wrong horse', newPassword: 'battery staple'})],
        ['resetPassword', ({email}) => ({email, code: 'ZZZZ', password: 'battery staple'})],
        ['searchUsers', () => ({q: 'someone@example.com'})],
        ['requestFriend', () => ({userId: randomUUID()})],
        ['report', () => ({userId: randomUUID(), reason: 'Spam'})],
        ['setPhoto', () => ({base64: 'AAAA'})],
    ])('%s is limited across both', async (name, inputFor) => {
        const ada = await first.signUp();
        const responses = await times(4, index => callFrom('192.0.2.5', either(index), name, inputFor(ada), ada));
        expect(statusesOf(responses).map(status => status === 429)).toEqual([false, false, true, true]);
    });

    test('joining one’s own group buys no more guesses at codes, and an address’s guesses are limited too', async () => {
        const accounts = await times(21, () => first.signUp());
        const {inviteCode} = await formGroup(accounts[0]);
        const join = async (account, code) => (await callFrom('192.0.2.6', first, 'joinGroup', {code}, account)).status;
        for (const [code, status] of [
            ['ZZZZZZ', 404],
            [inviteCode, 200],
            ['ZZZZZZ', 404],
            [inviteCode, 429],
        ]) {
            expect(await join(accounts[0], code)).toBe(status);
        }
        await times(38, index => join(accounts[1 + (index % 19)], 'ZZZZZZ'));
        expect(await join(accounts[20], 'ZZZZZZ')).toBe(429);
    });

    test('sign-ups are limited by address', async () => {
        const responses = await times(41, index => callFrom('192.0.2.7', either(index), 'register', newCredentials()));
        expect(statusesOf(responses)).toEqual([...Array(40).fill(200), 429]);
    });

    test('the general rate covers searches, by account', async () => {
        const [ada, ben] = await times(2, () => first.signUp());
        const search = account => callFrom('192.0.2.8', second, 'searchAreas', {q: 'Boston'}, account);
        expect(statusesOf(await times(31, () => search(ada)))).toEqual([...Array(30).fill(200), 429]);
        expect((await search(ben)).status).toBe(200);
    });

    test('counters hold no email or address', async () => {
        await callFrom('192.0.2.9', first, 'login', newCredentials());
        const keys = (await first.db.query('SELECT key FROM rate_limits')).map(({key}) => key);
        expect(keys.join()).toMatch(/^[^@.]+$/);
    });
});

test.each([
    ['::ffff:192.0.2.1', '192.0.2.1'],
    ['192.0.2.1:50123', '192.0.2.1'],
    ['2001:db8:1:2ff:aaaa::1', '2001:db8:1:200::'],
    ['[2001:DB8:1:201::2]:50123', '2001:db8:1:200::'],
    ['fe80::1%eth0', 'fe80::'],
    ['nonsense', 'unknown'],
])('%s counts as %s', (address, network) => {
    expect(networkOf(address)).toBe(network);
});

test('a lane runs only so much at once, and refuses what its line cannot hold', async () => {
    const lane = createLane({running: 2, waiting: 1});
    let finish;
    const finished = new Promise(resolve => (finish = resolve));
    const work = jest.fn(() => finished);
    const admitted = [];
    for (let count = 0; count < 3; count++) {
        admitted.push(lane(work));
        await new Promise(setImmediate);
    }
    await expect(lane(work)).rejects.toMatchObject({code: 'unavailable'});
    expect(work).toHaveBeenCalledTimes(2);
    finish();
    await Promise.all(admitted);
    expect(work).toHaveBeenCalledTimes(3);
});
