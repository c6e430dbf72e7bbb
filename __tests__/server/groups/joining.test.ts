import {caps} from '../../../server/src/services/limits/caps';
import {expectRefusal, idsOf, newsDuring, outcomesOf, signUpAll} from '../../support/people';
import {formGroup, serverForFile} from '../../support/testServer';

const server = serverForFile();

test('a new group has a 6-character code, and its creator as only member and owner', async () => {
    const ada = await server.signUp('Ada');
    const {group} = await ada.call('createGroup', {name: ' Lunch '});
    expect(group).toMatchObject({
        name: 'Lunch',
        ownerId: ada.id,
        inviteCode: expect.stringMatching(/^[A-Z2-9]{6}$/),
        members: [{id: ada.id, displayName: 'Ada', role: 'owner'}],
        latestSession: null,
    });
    expect(await ada.call('listGroups')).toEqual({groups: [group]});
    expect(await (await server.signUp()).call('listGroups')).toEqual({groups: []});
});

test('a group’s name is 1 to 40 code points', async () => {
    const ada = await server.signUp();
    expect((await ada.call('createGroup', {name: '🍕'.repeat(40)})).group.name).toBe('🍕'.repeat(40));
    await expectRefusal(ada.call('createGroup', {name: 'a'.repeat(41)}), 'invalid_input');
    await expectRefusal(ada.call('createGroup', {name: ' '}), 'invalid_input');
});

test('a code typed in lower case joins, and both phones hear of it', async () => {
    const [ada, ben] = await signUpAll(server, 'Ada', 'Ben');
    const {inviteCode} = await formGroup(ada);
    const news = await newsDuring(server, () => ben.call('joinGroup', {code: inviteCode.toLowerCase()}));
    expect([ada, ben].map(news.heardBy)).toEqual([['group.changed'], ['group.changed']]);
    expect(idsOf((await ada.call('listGroups')).groups[0].members)).toEqual([ada.id, ben.id]);
});

test('an unknown code answers "Code not found"', async () => {
    await expect((await server.signUp()).call('joinGroup', {code: 'ZZZZZZ'})).rejects.toThrow(/^Code not found/);
});

test('joining twice is harmless, even at once', async () => {
    const [ada, ben] = await signUpAll(server, 'Ada', 'Ben');
    const {inviteCode} = await formGroup(ada);
    await Promise.all([ada, ben, ben].map(account => account.call('joinGroup', {code: inviteCode})));
    expect((await ben.call('listGroups')).groups).toMatchObject([{members: [{role: 'owner'}, {role: 'member'}]}]);
});

test('of five joins for the last seat, one gets it', async () => {
    const everyone = await signUpAll(server, ...Array(24).fill('Guest'));
    const {inviteCode: code} = await formGroup(...everyone.slice(0, 19));
    const outcomes = await outcomesOf(everyone.slice(19).map(account => account.call('joinGroup', {code})));
    expect(outcomes).toEqual([...Array(4).fill('group_full'), 'ok']);
    expect((await everyone[1].call('joinGroup', {code})).group.members).toHaveLength(20);
    await expect((await server.signUp()).call('joinGroup', {code})).rejects.toThrow(/^Group is full/);
});

test('an account is in at most 100 groups', async () => {
    const ada = await server.signUp();
    for (let count = 0; count < caps.groups; count++) {
        await formGroup(ada);
    }
    await expectRefusal(ada.call('createGroup', {name: 'One too many'}), 'conflict');
    expect(await server.db.query(`SELECT FROM groups WHERE name = 'One too many'`)).toEqual([]);
});
