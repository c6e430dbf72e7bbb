import {befriend, expectRefusal, idsOf, newsDuring, outcomesOf, signUpAll} from '../../support/people';
import {formGroup, serverForFile} from '../../support/testServer';

const server = serverForFile();
let ada, ben, cy, groupId, code;

beforeEach(async () => {
    [ada, ben, cy] = await signUpAll(server, 'Ada', 'Ben', 'Cy');
    ({id: groupId, inviteCode: code} = await formGroup(ada, ben, cy));
});

test('a member who leaves loses the group at once, and may join again', async () => {
    const news = await newsDuring(server, () => ben.call('leaveGroup', {groupId}));
    expect([ada, ben].map(news.heardBy)).toEqual([['group.changed'], ['group.removed']]);
    expect(await ben.call('listGroups')).toEqual({groups: []});
    await expectRefusal(ben.call('listPastSessions', {groupId}), 'not_found');
    expect(idsOf((await ben.call('joinGroup', {code})).group.members)).toEqual([ada.id, cy.id, ben.id]);
});

test('when the owner leaves, the longest-standing member becomes owner', async () => {
    await ada.call('leaveGroup', {groupId});
    expect((await cy.call('listGroups')).groups).toMatchObject([
        {ownerId: ben.id, members: [{id: ben.id, role: 'owner'}, {role: 'member'}]},
    ]);
});

test('when the last member leaves, the group is deleted, even if all leave at once', async () => {
    await Promise.all([ada, ben, cy].map(member => member.call('leaveGroup', {groupId})));
    expect(await server.db.query('SELECT FROM groups WHERE id = $1', [groupId])).toEqual([]);
    await expectRefusal(ada.call('joinGroup', {code}), 'code_not_found');
});

test('a join against the last member’s leaving ends with an owner or with no group', async () => {
    await Promise.all([ben, cy].map(member => member.call('leaveGroup', {groupId})));
    const [outcome] = await outcomesOf([ada.call('leaveGroup', {groupId}), ben.call('joinGroup', {code})]);
    const expected = {ok: [{ownerId: ben.id}], code_not_found: []}[outcome];
    expect((await ben.call('listGroups')).groups).toMatchObject(expected);
});

describe('a removed member', () => {
    const removeBen = () => ada.call('removeMember', {groupId, userId: ben.id});

    test('loses the group and its history at once', async () => {
        const news = await newsDuring(server, removeBen);
        expect([ben, cy].map(news.heardBy)).toEqual([['group.removed'], ['group.changed']]);
        await expectRefusal(ben.call('listPastSessions', {groupId}), 'not_found');
        expect(idsOf((await removeBen()).group.members)).toEqual([ada.id, cy.id]);
    });

    test('is told "Code not found" for every code, until the owner invites them again', async () => {
        await befriend(ada, ben);
        await removeBen();
        await expectRefusal(ben.call('joinGroup', {code}), 'code_not_found');
        const {inviteCode} = (await ada.call('regenerateCode', {groupId})).group;
        await expectRefusal(ben.call('joinGroup', {code: inviteCode}), 'code_not_found');
        await ada.call('inviteFriends', {groupId, userIds: [ben.id]});
        expect((await ben.call('joinGroup', {code: inviteCode})).group.id).toBe(groupId);
    });

    test('cannot be invited back by anyone but the owner', async () => {
        await befriend(cy, ben);
        await removeBen();
        await expectRefusal(cy.call('inviteFriends', {groupId, userIds: [ben.id]}), 'forbidden');
        expect(await ben.call('listInvitations')).toEqual({invitations: []});
    });
});
