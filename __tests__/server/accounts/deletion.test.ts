import {closeCodes} from '@noshnod/contract';
import {issueResetCode} from '../../../server/src/services/accounts/resetCodes';
import {befriend, expectRefusal, givePhoto, idsOf, newsDuring, signInAgain, signUpAll} from '../../support/people';
import {insertRestaurants} from '../../support/restaurants';
import {tablesHolding} from '../../support/tables';
import {formGroup, serverForFile} from '../../support/testServer';
import {openSession} from '../../support/testSession';

const server = serverForFile();

beforeAll(() => insertRestaurants(server.db, 3));

describe('deleting an account that has used everything', () => {
    const setup = {areaKind: 'location', centerLat: 42.3541234, note: 'A private note'};
    let ada, ben, friend, blocker, otherPhone, session, news;

    beforeAll(async () => {
        session = await openSession(server, 2, setup);
        [ada, ben] = session.members;
        [friend, blocker] = await signUpAll(server, 'Cy', 'Dee');
        const [liked, hidden] = session.cards;
        await Promise.all([
            ada.like(liked),
            ben.like(liked),
            ada.pass(hidden, {hide: true}),
            ada.say('A private message'),
        ]);
        await ada.steer('decide', {restaurantId: liked});
        await ada.steer('endSession');
        await ada.call('rate', {restaurantId: liked, stars: 1});
        await ben.call('rate', {restaurantId: liked, stars: 5});
        await ada.call('updateMe', {displayName: 'A private name'});
        await ada.call('registerDevice', {token: 'phone', platform: 'ios', model: 'A private phone', appVersion: '1'});
        await givePhoto(ada);
        await issueResetCode(server.context, ada.id);
        await ada.call('createGroup', {name: 'A private group'});
        await befriend(ada, friend);
        await friend.call('inviteFriends', {groupId: (await formGroup(friend)).id, userIds: [ada.id]});
        await blocker.call('removeMember', {groupId: (await formGroup(blocker, ada)).id, userId: ada.id});
        await blocker.call('block', {userId: ada.id});
        await ada.call('block', {userId: blocker.id});
        otherPhone = await signInAgain(server, ada);
        await ben.socket.subscribe(session.sessionId);
        news = await newsDuring(server, () => ada.call('deleteMe'));
    });

    test('leaves nothing personal in any table', async () => {
        for (const text of ['A private', ada.email, String(setup.centerLat)]) {
            expect(await tablesHolding(server.db, text)).toEqual([]);
        }
        expect(await tablesHolding(server.db, ada.id)).toEqual([
            'blocks',
            'participants',
            'sessions',
            'sign_ins',
            'swipes',
            'users',
        ]);
    });

    test('takes it out of others’ groups and lists, and tells them', async () => {
        expect((await ben.call('listGroups')).groups).toMatchObject([{ownerId: ben.id, members: [{id: ben.id}]}]);
        expect((await friend.call('listFriends')).friends).toEqual([]);
        expect(await blocker.call('listBlocks')).toEqual({blocked: []});
        expect([ben, friend].map(news.heardBy)).toEqual([['group.changed'], ['friends.changed']]);
    });

    test('keeps an ended session’s totals, matches and decision, without its note, center, messages or rating', async () => {
        const [restaurantId] = session.cards;
        expect(await ben.socket.subscribe(session.sessionId)).toMatchObject({
            session: {note: null, centerLat: null, decision: {restaurantId}},
            matches: [{restaurantId}],
            messages: [],
        });
        expect(await ben.steer('getRecap')).toMatchObject({countedParticipants: 2, matches: [{avgRating: 5}]});
    });

    test('closes its sockets, and tells its other phones why, however late they come back', async () => {
        expect(await ada.socket.closed).toBe(closeCodes.unauthorized);
        await expectRefusal(otherPhone.call('getMe'), 'account_deleted');
        server.clock.advance(400 * 24 * 60 * 60_000);
        await expectRefusal(otherPhone.refresh(), 'account_deleted');
    });

    test('frees its email for a new account', async () => {
        await expectRefusal(signInAgain(server, ada), 'invalid_credentials');
        expect((await server.call('register', {email: ada.email, password: ada.password})).user.id).not.toBe(ada.id);
    });
});

test('a deletion is told to the groups that the account has left, if they hold its note or messages', async () => {
    const {group, members} = await openSession(server, 3, {note: 'A note'});
    const [host, talker, stayer] = members;
    await talker.say('A message');
    for (const leaver of [host, talker]) {
        await leaver.call('leaveGroup', {groupId: group.id});
        const news = await newsDuring(server, () => leaver.call('deleteMe'));
        expect(news.heardBy(stayer)).toContain('group.changed');
    }
});

test('nothing that races with a deletion outlasts it', async () => {
    const [ada, ben] = await signUpAll(server, 'Ada', 'Ben');
    const [joined, joining] = [await formGroup(ben, ada), await formGroup(ben)];
    const results = await Promise.allSettled([
        ada.call('deleteMe'),
        ada.call('joinGroup', {code: joining.inviteCode}),
        ada.call('updateMe', {displayName: 'Back again'}),
        ben.call('requestFriend', {userId: ada.id}),
        ben.call('leaveGroup', {groupId: joined.id}),
        givePhoto(ada),
    ]);
    expect(results.filter(({reason}) => reason?.status >= 500)).toEqual([]);
    expect(await tablesHolding(server.db, ada.id)).toEqual(['sign_ins', 'users']);
    expect(await tablesHolding(server.db, 'Back again')).toEqual([]);
    expect(idsOf((await ben.call('listGroups')).groups)).toEqual([joining.id]);
});
