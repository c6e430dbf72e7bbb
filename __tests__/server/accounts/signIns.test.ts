import {SignJWT, UnsecuredJWT} from 'jose';
import {grantSignIn} from '../../../server/src/services/accounts/signIns';
import {caps} from '../../../server/src/services/limits/caps';
import {expectRefusal, newsDuring, signInAgain, signInIdOf} from '../../support/people';
import {callRoute, serverForFile} from '../../support/testServer';

const DAY = 24 * 60 * 60_000;
const server = serverForFile();
const refresh = ({refreshToken}) => server.call('refresh', {refreshToken});
const getMeWith = token => callRoute(server.url, 'getMe', {}, token);

test('an access token lasts 15 minutes', async () => {
    const ada = await server.signUp();
    server.clock.advance(15 * 60_000);
    await expectRefusal(getMeWith(ada.accessToken), 'unauthorized');
    expect((await getMeWith((await refresh(ada)).accessToken)).user.id).toBe(ada.id);
});

test('a token that this server did not sign is refused', async () => {
    const ada = await server.signUp();
    const claims = {sub: ada.id, sid: signInIdOf(ada), exp: 9e9};
    const forged = await new SignJWT(claims).setProtectedHeader({alg: 'HS256'}).sign(Buffer.alloc(32, 1));
    for (const token of [undefined, 'nonsense', forged, new UnsecuredJWT(claims).encode(), ada.refreshToken]) {
        await expectRefusal(getMeWith(token), 'unauthorized');
    }
    await expectRefusal(refresh({refreshToken: ada.accessToken}), 'unauthorized');
});

test('refresh tokens rotate and are stored hashed', async () => {
    const ada = await server.signUp();
    const {refreshToken} = await refresh(ada);
    expect(refreshToken).not.toBe(ada.refreshToken);
    const stored = JSON.stringify(await server.db.query('SELECT * FROM sign_ins'));
    refreshToken.split('.').forEach(part => expect(stored).not.toContain(part));
});

test('a refresh whose reply was lost can be repeated, even days later', async () => {
    const ada = await server.signUp();
    await refresh(ada);
    server.clock.advance(3 * DAY);
    expect((await refresh(await refresh(ada))).user.id).toBe(ada.id);
});

test('simultaneous refreshes sign nobody out, whichever reply the phone keeps', async () => {
    const ada = await server.signUp();
    const grants = await Promise.all([ada, ada, ada, ada].map(refresh));
    expect(new Set(grants.map(grant => grant.refreshToken)).size).toBe(1);
    expect((await refresh(grants[0])).user.id).toBe(ada.id);
});

test('a token replayed after its successor was used revokes the chain, and no other', async () => {
    const ada = await server.signUp();
    const otherPhone = await signInAgain(server, ada);
    const newest = await refresh(await refresh(ada));
    const news = await newsDuring(server, () => expectRefusal(refresh(ada), 'unauthorized'));
    expect(news.disconnected).toEqual([signInIdOf(ada)]);
    await expectRefusal(refresh(newest), 'unauthorized');
    await expectRefusal(getMeWith(newest.accessToken), 'unauthorized');
    expect((await refresh(otherPhone)).user.id).toBe(ada.id);
});

test('a sign-in ends after 180 days without use', async () => {
    let grant = await server.signUp();
    for (let turn = 0; turn < 2; turn++) {
        server.clock.advance(179 * DAY);
        grant = await refresh(grant);
    }
    server.clock.advance(181 * DAY);
    await expectRefusal(refresh(grant), 'unauthorized');
});

test('signing out takes effect at once, and can be repeated', async () => {
    const ada = await server.signUp();
    const news = await newsDuring(server, () => server.call('logout', ada));
    expect(news.disconnected).toEqual([signInIdOf(ada)]);
    await expectRefusal(getMeWith(ada.accessToken), 'unauthorized');
    await expectRefusal(refresh(ada), 'unauthorized');
    expect(await server.call('logout', ada)).toEqual({});
});

test('one sign-in too many ends the one that has gone unused the longest', async () => {
    const idle = await server.signUp();
    const busy = await grantSignIn(server.context, idle.id);
    for (let count = 2; count <= caps.signIns; count++) {
        await grantSignIn(server.context, idle.id);
    }
    await expectRefusal(refresh(idle), 'unauthorized');
    expect((await refresh(busy)).user.id).toBe(idle.id);
});

describe('a device', () => {
    const register = (account, token) =>
        account.call('registerDevice', {token, platform: 'ios', model: '', appVersion: ''});
    const tokensOf = async ({id}) =>
        (await server.db.query('SELECT token FROM devices WHERE "userId" = $1', [id])).map(({token}) => token);

    test('goes with its sign-in', async () => {
        const ada = await server.signUp();
        await register(ada, 'phone');
        await register(await signInAgain(server, ada), 'tablet');
        await server.call('logout', ada);
        expect(await tokensOf(ada)).toEqual(['tablet']);
    });

    test('belongs to whoever signed in on it last, and a sign-in has only one', async () => {
        const [ada, ben] = [await server.signUp(), await server.signUp()];
        await register(ada, 'shared');
        await register(ben, 'earlier');
        await register(ben, 'shared');
        expect([await tokensOf(ada), await tokensOf(ben)]).toEqual([[], ['shared']]);
    });
});
