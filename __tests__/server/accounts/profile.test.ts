import {befriend, expectRefusal, newsDuring, signUpAll} from '../../support/people';
import {formGroup, serverForFile} from '../../support/testServer';

const server = serverForFile();

test('a change leaves the other settings as they were', async () => {
    const ada = await server.signUp('Ada');
    await ada.call('updateMe', {units: 'mi'});
    await ada.call('updateMe', {pushEnabled: false});
    expect((await ada.call('updateMe', {})).user).toMatchObject({displayName: 'Ada', units: 'mi', pushEnabled: false});
    await ada.call('updateMe', {units: null});
    expect((await ada.call('getMe')).user.units).toBeNull();
});

test('only the name and settings can be changed', async () => {
    const ada = await server.signUp();
    const before = await ada.call('getMe');
    await ada.call('updateMe', {email: 'other@example.com', photoUrl: '/elsewhere', passwordHash: null});
    expect(await ada.call('getMe')).toEqual(before);
});

test.each(['🍕'.repeat(30), 'ليلى', `O'Neil "100%_" \\`, '<b>Ada</b>'])(
    'the name %s is trimmed and kept as typed',
    async name => {
        const account = await server.signUp(`  ${name}\n`);
        expect((await account.call('getMe')).user.displayName).toBe(name);
    },
);

test('a name that is empty, too long or cannot be stored is refused', async () => {
    const ada = await server.signUp();
    for (const displayName of ['  ', 'a'.repeat(31), 'a\0b', 'a\ud83c', null]) {
        await expectRefusal(ada.call('updateMe', {displayName}), 'invalid_input');
    }
});

test('whatever shows an account to others needs a name first', async () => {
    const ada = await server.signUp();
    const {inviteCode} = await formGroup(ada);
    const nameless = server.toAccount(
        await server.call('register', {email: 'new@example.com', password: 'correct horse'}),
    );
    await expectRefusal(nameless.call('createGroup', {name: 'Lunch'}), 'name_required');
    await expectRefusal(nameless.call('joinGroup', {code: inviteCode}), 'name_required');
    await expectRefusal(nameless.call('requestFriend', {userId: ada.id}), 'name_required');
    expect(await ada.call('searchUsers', {q: 'new@example.com'})).toEqual({users: []});
});

test('a new name reaches groups and friends, and a setting only the account’s own phones', async () => {
    const [ada, member, friend, stranger] = await signUpAll(server, 'Ada', 'Ben', 'Cy', 'Di');
    await formGroup(ada, member);
    await befriend(ada, friend);
    const heard = async changes => {
        const news = await newsDuring(server, () => ada.call('updateMe', changes));
        return [ada, member, friend, stranger].map(news.heardBy);
    };
    expect(await heard({displayName: 'Addie'})).toEqual([
        ['account.changed', 'group.changed'],
        ['group.changed'],
        ['friends.changed'],
        [],
    ]);
    expect(await heard({units: 'km'})).toEqual([['account.changed'], [], [], []]);
});
