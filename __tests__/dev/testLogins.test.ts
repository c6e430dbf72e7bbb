import {once} from 'node:events';
import {request} from 'node:http';
import {json} from 'node:stream/consumers';
import {devPaths} from '../../dev/server/paths';
import withDevRoutes from '../../dev/server/withDevRoutes';
import {serverForFile, startTestServer} from '../support/testServer';

const server = serverForFile({surround: withDevRoutes({origin: 'http://localhost', pagesFolder: __dirname})});

// Unlike fetch, node:http lets a test set the Host header that a browser would send.
async function askToSignIn(name, headers = {origin: server.url}, url = server.url) {
    const [response] = await once(
        request(`${url}${devPaths.testLogin}/${name}`, {method: 'POST', headers}).end(),
        'response',
    );
    return {status: response.statusCode, grant: await json(response).catch(() => null)};
}

test('a test login always gives the same account, also when asked for twenty times at once', async () => {
    const [first, ...others] = await Promise.all(Array.from({length: 20}, () => askToSignIn('Ada')));
    others.forEach(({grant}) => expect(grant.user).toEqual(first.grant.user));
    await expect(server.toAccount(first.grant).call('getMe')).resolves.toMatchObject({user: {displayName: 'Ada'}});
});

test('a test login never opens an account that someone registered with the same email', async () => {
    const registered = await server.call('register', {email: 'cleo@example.com', password: 'correct horse'});
    expect((await askToSignIn('Cleo')).grant.user.id).not.toBe(registered.user.id);
});

test('only the listed names have test logins', async () => {
    expect((await askToSignIn('Zed')).status).toBe(404);
});

test.each([
    ['another website', {origin: 'https://elsewhere.example'}],
    ['another port on this computer', {origin: 'http://127.0.0.1:1'}],
    ['a website whose name points at this computer', {origin: 'http://elsewhere.example', host: 'elsewhere.example'}],
    ['a page that hides its origin', {origin: 'null'}],
])('%s gets no test login', async (_, headers) => {
    expect((await askToSignIn('Ada', headers)).status).toBe(403);
});

test('the production server has no test login, even on the development database', async () => {
    const {user} = (await askToSignIn('Ben')).grant;
    const production = await startTestServer({beside: server});
    try {
        expect((await askToSignIn('Ben', {origin: production.url}, production.url)).status).toBe(404);
        expect(user.hasPassword).toBe(false);
        await expect(production.call('login', {email: user.email, password: 'any password'})).rejects.toMatchObject({
            code: 'invalid_credentials',
        });
        await expect(production.call('getConfig')).resolves.toMatchObject({providers: []});
    } finally {
        await production.stop();
    }
});
