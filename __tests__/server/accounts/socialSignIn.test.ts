import {generateKeyPair, UnsecuredJWT} from 'jose';
import {signWith, startKeyPublisher} from '../../../dev/standIns/keyPublisher';
import {expectRefusal, outcomesOf} from '../../support/people';
import {startTestServer} from '../../support/testServer';

// The browser tests run the whole code flow.
let providers, server;

beforeAll(async () => {
    providers = await startKeyPublisher(['one', 'two', 'flaky']);
    server = await startTestServer({environment: providers.environment});
});

afterAll(async () => {
    await server.stop();
    providers.stop();
});

const now = () => Math.floor(server.clock.now().getTime() / 1000);
const signInRequest = (...options) => providers.signInRequest(server.clock, ...options);
const signIn = async (...options) => server.call('socialLogin', await signInRequest(...options));

test('the app is offered the providers that are configured', async () => {
    const {providers: offered} = await server.call('getConfig');
    expect(offered.map(({id}) => id)).toEqual(['one', 'two', 'flaky']);
    await expectRefusal(signIn({}, {provider: 'unlisted'}), 'invalid_input');
});

test('a social identity is issuer plus subject', async () => {
    const [first, again] = await Promise.all([signIn(), signIn()]);
    expect(first.user).toMatchObject({id: again.user.id, hasPassword: false, displayName: null});
    expect((await signIn({sub: 'ben'})).user.id).not.toBe(first.user.id);
    expect((await signIn({}, {provider: 'two'})).user.id).not.toBe(first.user.id);
});

test('a social identity is never merged into an account by email', async () => {
    const {id, email} = await server.signUp();
    const {user} = await signIn({sub: 'same-email', email, email_verified: true});
    expect(user.email).toBe(email);
    expect(user.id).not.toBe(id);
});

test('an email that the provider has not verified is not kept', async () => {
    const {user} = await signIn({sub: 'unverified', email: 'someone@example.com', email_verified: 'false'});
    expect(user.email).toBeNull();
});

test.each([
    ['another issuer', () => ({iss: `${providers.origin}/two`})],
    ['another audience', () => ({aud: 'other-app'})],
    ['an expiry in the past', () => ({exp: now() - 120})],
    ['no expiry', () => ({exp: undefined})],
    ['an age of a quarter hour', () => ({iat: now() - 900})],
    ['another nonce', () => ({nonce: 'other'})],
    ['no nonce', () => ({nonce: undefined})],
    ['no subject', () => ({sub: undefined})],
])('a token with %s is refused', (_, claims) => expectRefusal(signIn(claims()), 'invalid_credentials'));

test('a token that the provider did not sign is refused', async () => {
    const signers = [
        signWith('ES256', (await generateKeyPair('ES256')).privateKey),
        signWith('HS256', Buffer.alloc(32)),
        claims => new UnsecuredJWT(claims).encode(),
        () => 'not a token',
    ];
    for (const sign of signers) {
        await expectRefusal(signIn({}, {sign}), 'invalid_credentials');
    }
});

test('an ID token works once, however soon or late it is replayed', async () => {
    const request = await signInRequest();
    const replay = () => server.call('socialLogin', request);
    expect(await outcomesOf([replay(), replay()])).toEqual(['invalid_credentials', 'ok']);
    for (let minute = 0; minute < 15; minute++) {
        server.clock.advance(60_000);
        await expectRefusal(replay(), 'invalid_credentials');
    }
});

test('a provider that is down is reported as such, and works again once it is back', async () => {
    for (const path of ['/openid-configuration', '/jwks']) {
        providers.failingPath = path;
        await expectRefusal(signIn({}, {provider: 'flaky'}), 'unavailable');
    }
    providers.failingPath = null;
    expect((await signIn({}, {provider: 'flaky'})).user.hasPassword).toBe(false);
});

test('a social account has no password to change', async () => {
    const account = server.toAccount(await signIn());
    await expectRefusal(
        account.call('changePassword', {currentPassword: 'anything', newPassword: 'something'}),
        'forbidden',
    );
});
