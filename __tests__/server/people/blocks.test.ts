import {befriend, expectRefusal, givePhoto, idsOf, newsDuring, signUpAll} from '../../support/people';
import {formGroup, serverForFile} from '../../support/testServer';

const server = serverForFile();
const NOBODY = {friends: [], incoming: [], outgoing: []};
let ada, ben;

const blockBen = () => ada.call('block', {userId: ben.id});
const finds = async (searcher, {email}) => (await searcher.call('searchUsers', {q: email})).users.length > 0;

beforeEach(async () => {
    [ada, ben] = await signUpAll(server, 'Ada', 'Ben');
});

test('a block ends the friendship, and with it invitations', async () => {
    await befriend(ada, ben);
    const group = await formGroup(ben);
    await blockBen();
    expect([await ada.call('listFriends'), await ben.call('listFriends')]).toEqual([NOBODY, NOBODY]);
    await expectRefusal(ben.call('inviteFriends', {groupId: group.id, userIds: [ada.id]}), 'forbidden');
});

test('a block hides each from the other’s search', async () => {
    await blockBen();
    expect([await finds(ada, ben), await finds(ben, ada)]).toEqual([false, false]);
});

test('a block is never announced: a request looks sent, and reaches nobody', async () => {
    const blocking = await newsDuring(server, blockBen);
    expect([ada, ben].map(blocking.heardBy)).toEqual([['account.changed', 'friends.changed'], []]);
    const asking = await newsDuring(server, () => ben.call('requestFriend', {userId: ada.id}));
    expect(asking.heardBy(ada)).toEqual([]);
    expect(idsOf((await ben.call('listFriends')).outgoing)).toEqual([ada.id]);
    expect(await ada.call('listFriends')).toEqual(NOBODY);
    expect(await ben.call('listBlocks')).toEqual({blocked: []});
    await expectRefusal(ada.call('requestFriend', {userId: ben.id}), 'forbidden');
});

test('the blocker’s own earlier request cannot be turned into a friendship', async () => {
    await ada.call('requestFriend', {userId: ben.id});
    await ben.call('answerFriendRequest', {userId: ada.id, status: 'declined'});
    await blockBen();
    await ben.call('requestFriend', {userId: ada.id});
    expect(await ada.call('listFriends')).toEqual(NOBODY);
});

test('a block changes no membership, and keeps the photo from the blocker alone', async () => {
    await formGroup(ada, ben);
    const [adaPhoto, benPhoto] = [await givePhoto(ada), await givePhoto(ben)];
    await blockBen();
    const photosSeenBy = async viewer =>
        (await viewer.call('listGroups')).groups[0].members.map(({photoUrl}) => photoUrl);
    expect(await photosSeenBy(ada)).toEqual([adaPhoto, null]);
    expect(await photosSeenBy(ben)).toEqual([adaPhoto, benPhoto]);
    expect(await ada.call('listBlocks')).toEqual({blocked: [{id: ben.id, displayName: 'Ben', photoUrl: null}]});
});

test('a block can be reversed, and only by the blocker', async () => {
    await Promise.all([blockBen(), blockBen()]);
    await ben.call('requestFriend', {userId: ada.id});
    await ben.call('unblock', {userId: ada.id});
    expect(await finds(ben, ada)).toBe(false);
    await ada.call('unblock', {userId: ben.id});
    expect(await finds(ben, ada)).toBe(true);
    await befriend(ben, ada);
    expect(idsOf((await ada.call('listFriends')).friends)).toEqual([ben.id]);
});

test('an invitation sent at the moment of a block does not survive it', async () => {
    await befriend(ada, ben);
    const group = await formGroup(ben);
    await Promise.allSettled([ben.call('inviteFriends', {groupId: group.id, userIds: [ada.id]}), blockBen()]);
    expect(await ada.call('listInvitations')).toEqual({invitations: []});
});
