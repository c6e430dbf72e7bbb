import {formGroup, serverForFile} from '../../support/testServer';

const lines = [];
const server = serverForFile({environment: {LOG_LEVEL: 'debug'}, logDestination: {write: line => lines.push(line)}});

test('logs name the route, and hold no token, password, email, invite code, search or location', async () => {
    const ada = await server.signUp();
    const {inviteCode} = await formGroup(ada);
    await ada.call('searchAreas', {q: 'Allston'});
    await ada.call('searchRestaurants', {lat: 42.3535, lon: -71.1329, radiusKm: 5});
    await fetch(`${server.url}/join/${inviteCode}`);
    await fetch(`${server.url}/nowhere/${inviteCode}`);
    await fetch(`${server.url}/auth/login`, {method: 'POST', body: `{"password": ${ada.password}}`});
    await server.call('getHealth');

    expect(lines.map(line => JSON.parse(line).res)).toContainEqual({statusCode: 200, route: '/restaurants'});
    for (const secret of [
        ada.accessToken,
        ada.refreshToken,
        'horse',
        ada.email,
        inviteCode,
        'Allston',
        '42.35',
        '127.0.0.1',
    ]) {
        expect(lines.join()).not.toContain(secret);
    }
});

test('a database’s error is logged without the row or the values that caused it, and the user sees none of it', async () => {
    await server.db.query(`ALTER TABLE users ADD CONSTRAINT broken CHECK (email <> 'private@example.com')`);
    await expect(
        server.call('register', {email: 'private@example.com', password: 'correct horse'}),
    ).rejects.toMatchObject({
        status: 500,
        message: 'Something went wrong on our side. Try again.',
    });
    const err = await server.db.query('SELECT $1::uuid', ['private\n    at private']).catch(error => error);
    server.context.log.error({err}, 'a query failed');

    const errors = lines.flatMap(line => JSON.parse(line).err ?? []);
    expect(errors).toMatchObject([{code: '23514', constraint: 'broken', stack: expect.any(Array)}, {code: '22P02'}]);
    expect(lines.join()).not.toMatch(/private|argon2id/);
});
