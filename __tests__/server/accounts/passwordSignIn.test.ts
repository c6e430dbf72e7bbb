import {expectRefusal, outcomesOf} from '../../support/people';
import {serverForFile} from '../../support/testServer';

const server = serverForFile();
const password = 'correct horse';

test('a new account is signed in, and has no name yet', async () => {
    const account = server.toAccount(await server.call('register', {email: 'new@example.com', password}));
    expect(account.user).toMatchObject({email: 'new@example.com', displayName: null, hasPassword: true, units: null});
    expect(await account.call('getMe')).toEqual({user: account.user});
});

test('emails are trimmed and compared without case', async () => {
    const {user} = await server.call('register', {email: '  Ada@Example.com ', password});
    expect((await server.call('login', {email: 'ADA@example.COM', password})).user.id).toBe(user.id);
    await expectRefusal(server.call('register', {email: 'ada@example.com', password}), 'email_taken');
});

test('of simultaneous sign-ups with one email, one succeeds', async () => {
    const attempts = [1, 2, 3].map(() => server.call('register', {email: 'race@example.com', password}));
    expect(await outcomesOf(attempts)).toEqual(['email_taken', 'email_taken', 'ok']);
});

test.each([...['12345678', '🍕'.repeat(128), '  spaces  ', 'with\0a NUL'].entries()])(
    'a password is 8 to 128 characters of any kind (%i)',
    async (index, chosen) => {
        const email = `chosen${index}@example.com`;
        const {user} = await server.call('register', {email, password: chosen});
        expect((await server.call('login', {email, password: chosen})).user.id).toBe(user.id);
        const otherEnding = [...chosen].slice(0, -1).join('') + 'x';
        await expectRefusal(server.call('login', {email, password: otherEnding}), 'invalid_credentials');
    },
);

test.each([7, 129])('a password of %i characters is refused', length =>
    expectRefusal(
        server.call('register', {email: 'length@example.com', password: '🍕'.repeat(length)}),
        'invalid_input',
    ),
);

test('a password works however a keyboard spells its accents', async () => {
    const email = 'accents@example.com';
    const {user} = await server.call('register', {email, password: 'crème brûlée'.normalize('NFC')});
    expect((await server.call('login', {email, password: 'crème brûlée'.normalize('NFD')})).user.id).toBe(user.id);
});

test('sign-in answers alike for an unknown email and a wrong password', async () => {
    const {email} = await server.signUp();
    const answer = credentials => server.call('login', credentials).catch(error => ({...error, text: error.message}));
    const wrongPassword = await answer({email, password: 'wrong horse'});
    expect(wrongPassword).toMatchObject({status: 401, code: 'invalid_credentials'});
    expect(await answer({email: 'nobody@example.com', password})).toEqual(wrongPassword);
});

test('passwords are stored as salted argon2id hashes', async () => {
    const ids = [(await server.signUp()).id, (await server.signUp()).id];
    const [one, other] = await server.db.query('SELECT "passwordHash" FROM users WHERE id = ANY($1)', [ids]);
    expect(one.passwordHash).toMatch(/^\$argon2id\$v=19\$m=19456,t=2,/);
    expect(one.passwordHash).not.toBe(other.passwordHash);
});
