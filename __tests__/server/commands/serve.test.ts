import {once} from 'node:events';
import {request} from 'node:http';
import {createThrowawayDatabase} from '../../../dev/support/throwawayDatabase';
import {siblingUrl} from '../../../server/src/utils/database/localDatabase';
import {runCommand, startCommand} from '../../support/runCommand';
import {callRoute} from '../../support/testServer';
import {waitFor} from '../../support/waitFor';

jest.setTimeout(120_000);

let database, serving;

beforeAll(async () => {
    database = await createThrowawayDatabase();
});

afterAll(async () => {
    serving?.child.kill('SIGKILL');
    await database.drop();
});

test('serve readies an empty database, and on SIGTERM finishes the work in flight', async () => {
    serving = startCommand(['serve'], {DATABASE_URL: database.url, LOG_LEVEL: 'info'});
    const port = await waitFor(() => /"port":(\d+)/.exec(serving.output.stdout)[1], 90_000);
    const url = `http://127.0.0.1:${port}`;
    const credentials = {email: 'ada@example.com', password: 'correct horse'};

    const {accessToken} = await callRoute(url, 'register', credentials);
    const [{lat, lon}] = (await callRoute(url, 'searchAreas', {q: '02134'}, accessToken)).areas;
    const {restaurants} = await callRoute(url, 'searchRestaurants', {lat, lon, radiusKm: 10}, accessToken);
    expect(restaurants).toHaveLength(60);

    const inFlight = request(`${url}/auth/login`, {method: 'POST', headers: {expect: '100-continue'}});
    await once(inFlight, 'continue');
    serving.child.kill('SIGTERM');
    await waitFor(() => expect(serving.output.stdout).toContain('finishing the work in flight'));
    serving.child.kill('SIGTERM');
    const [response] = await once(inFlight.end(JSON.stringify(credentials)), 'response');
    expect(response.resume().statusCode).toBe(200);
    expect(await serving.finished).toMatchObject({status: 0, stderr: ''});
});

test.each([
    ['a weak secret', () => ({JWT_SECRET: 'secret'}), /^JWT_SECRET must .*\n$/],
    [
        'a missing database',
        () => ({DATABASE_URL: siblingUrl(database.url, 'noshnod_none')}),
        /^Cannot use PostgreSQL .*\n$/,
    ],
])('serve refuses %s in one sentence', async (_, environment, sentence) => {
    const result = await runCommand(['serve'], {DATABASE_URL: database.url, ...environment()});
    expect(result).toEqual({status: 1, stdout: '', stderr: expect.stringMatching(sentence)});
});
