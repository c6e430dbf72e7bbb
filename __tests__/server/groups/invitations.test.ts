import {befriend, expectRefusal, newsDuring, signUpAll} from '../../support/people';
import {formGroup, serverForFile} from '../../support/testServer';

const server = serverForFile();
let ada, friend, other, group, groupId;

const invite = (...invitees) => ada.call('inviteFriends', {groupId, userIds: invitees.map(({id}) => id)});
const invitationsOf = async account => (await account.call('listInvitations')).invitations;

beforeEach(async () => {
    [ada, friend, other] = await signUpAll(server, 'Ada', 'Ben', 'Cy');
    await befriend(ada, friend);
    group = await formGroup(ada, other);
    groupId = group.id;
});

test('"Add friends" gives each friend one invitation with the code, and adds nobody', async () => {
    await invite(friend);
    const news = await newsDuring(server, () => invite(friend, friend));
    expect(news.heardBy(friend)).toEqual(['invitations.changed']);
    expect(await invitationsOf(friend)).toMatchObject([
        {groupId, groupName: 'Lunch', inviteCode: group.inviteCode, inviter: {id: ada.id, displayName: 'Ada'}},
    ]);
    expect(await friend.call('listGroups')).toEqual({groups: []});
});

test('only friends can be invited', async () => {
    const stranger = await server.signUp();
    await ada.call('requestFriend', {userId: stranger.id});
    await expectRefusal(invite(friend, stranger), 'forbidden');
    expect([await invitationsOf(friend), await invitationsOf(stranger)]).toEqual([[], []]);
});

test('someone who is already a member gets no invitation', async () => {
    await invite(other);
    expect(await invitationsOf(other)).toEqual([]);
});

test.each([
    ['it is accepted', () => friend.call('joinGroup', {code: group.inviteCode})],
    ['it is declined', () => friend.call('declineInvitation', {groupId})],
    ['its code is voided', () => ada.call('regenerateCode', {groupId})],
    ['its sender leaves', () => ada.call('leaveGroup', {groupId})],
    ['its sender is blocked', () => friend.call('block', {userId: ada.id})],
])('an invitation goes when %s', async (_, happen) => {
    await invite(friend);
    expect((await newsDuring(server, happen)).heardBy(friend)).toContain('invitations.changed');
    expect(await invitationsOf(friend)).toEqual([]);
});
