import {expectRefusal, newsDuring, signUpAll} from '../../support/people';
import {formGroup, serverForFile} from '../../support/testServer';

const server = serverForFile();
let owner, member, stranger, group, groupId;

beforeEach(async () => {
    [owner, member, stranger] = await signUpAll(server, 'Ada', 'Ben', 'Cy');
    group = await formGroup(owner, member);
    groupId = group.id;
});

test('a new name reaches the other members', async () => {
    const news = await newsDuring(server, () => owner.call('renameGroup', {groupId, name: 'Dinner'}));
    expect([member, stranger].map(news.heardBy)).toEqual([['group.changed'], []]);
    expect((await member.call('listGroups')).groups[0].name).toBe('Dinner');
});

test('regenerating the code voids the old one', async () => {
    const {inviteCode} = (await owner.call('regenerateCode', {groupId})).group;
    await expectRefusal(stranger.call('joinGroup', {code: group.inviteCode}), 'code_not_found');
    expect((await stranger.call('joinGroup', {code: inviteCode})).group.id).toBe(groupId);
});

test.each(['renameGroup', 'regenerateCode', 'removeMember'])('%s is for the owner alone', async route => {
    const input = {groupId, name: 'Mine now', userId: owner.id};
    await expectRefusal(member.call(route, input), 'forbidden');
    await expectRefusal(stranger.call(route, input), 'not_found');
    expect(await owner.call('listGroups')).toEqual({groups: [group]});
});

test('the owner can remove neither themselves nor a stranger', async () => {
    await expectRefusal(owner.call('removeMember', {groupId, userId: owner.id}), 'invalid_input');
    await expectRefusal(owner.call('removeMember', {groupId, userId: stranger.id}), 'not_found');
});
