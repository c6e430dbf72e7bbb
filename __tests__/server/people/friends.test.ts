import {randomUUID} from 'node:crypto';
import {caps} from '../../../server/src/services/limits/caps';
import {befriend, expectRefusal, newsDuring, signUpAll} from '../../support/people';
import {serverForFile} from '../../support/testServer';

const server = serverForFile();
let ada, ben;

const request = async (from, to) => (await from.call('requestFriend', {userId: to.id})).relation;
const answer = (addressee, requester, status) => addressee.call('answerFriendRequest', {userId: requester.id, status});
const remove = (from, other) => from.call('removeFriend', {userId: other.id});

/** The lists in which Ada has anyone, and those in which Ben has. */
const lists = () =>
    Promise.all(
        [ada, ben].map(async account =>
            Object.entries(await account.call('listFriends'))
                .flatMap(([list, people]) => people.map(() => list))
                .join(),
        ),
    );

beforeEach(async () => {
    [ada, ben] = await signUpAll(server, 'Ada', 'Ben');
});

test('a request is sent, accepted and ended, and both phones hear each step', async () => {
    const steps = [
        [() => request(ada, ben), ['outgoing', 'incoming']],
        [() => answer(ben, ada, 'accepted'), ['friends', 'friends']],
        [() => remove(ben, ada), ['', '']],
    ];
    for (const [step, expected] of steps) {
        const news = await newsDuring(server, step);
        expect([ada, ben].map(news.heardBy)).toEqual([['friends.changed'], ['friends.changed']]);
        expect(await lists()).toEqual(expected);
    }
});

test('repeating a request or an answer is harmless', async () => {
    expect([await request(ada, ben), await request(ada, ben)]).toEqual(['outgoing', 'outgoing']);
    await Promise.all([answer(ben, ada, 'accepted'), answer(ben, ada, 'accepted')]);
    expect([await request(ada, ben), await request(ben, ada)]).toEqual(['friend', 'friend']);
});

test('two crossed requests make one friendship', async () => {
    expect((await Promise.all([request(ada, ben), request(ben, ada)])).sort()).toEqual(['friend', 'outgoing']);
    expect(await lists()).toEqual(['friends', 'friends']);
});

test('only its addressee can accept a request, and only while it stands', async () => {
    await request(ada, ben);
    await expectRefusal(answer(ada, ben, 'accepted'), 'not_found');
    await remove(ada, ben);
    await expectRefusal(answer(ben, ada, 'accepted'), 'not_found');
    expect(await lists()).toEqual(['', '']);
});

test('a request needs another person who exists', async () => {
    await expectRefusal(request(ada, ada), 'invalid_input');
    await expectRefusal(request(ada, {id: randomUUID()}), 'not_found');
});

describe('a declined request', () => {
    beforeEach(async () => {
        await request(ada, ben);
        await answer(ben, ada, 'declined');
    });

    test('cannot be used to pester, by repeating it, taking it back, or blocking and unblocking', async () => {
        const news = await newsDuring(server, async () => {
            await request(ada, ben);
            await remove(ada, ben);
            expect(await lists()).toEqual(['', '']);
            await request(ada, ben);
            await ada.call('block', {userId: ben.id});
            await ada.call('unblock', {userId: ben.id});
            await request(ada, ben);
        });
        expect(news.heardBy(ben)).toEqual([]);
        expect(await lists()).toEqual(['outgoing', '']);
    });

    test('becomes a friendship when the one who declined asks in turn', async () => {
        expect(await request(ben, ada)).toBe('friend');
    });

    test('that was taken back needs its sender’s consent again', async () => {
        await remove(ada, ben);
        expect(await request(ben, ada)).toBe('outgoing');
        await answer(ada, ben, 'accepted');
        expect(await lists()).toEqual(['friends', 'friends']);
    });
});

describe('caps', () => {
    const fillWith = (status, count) =>
        server.db.query(
            `WITH crowd AS (
                INSERT INTO users ("displayName", "createdAt") SELECT 'Guest', now() FROM generate_series(1, $3) RETURNING id
            )
            INSERT INTO friendships ("requesterId", "addresseeId", status, "createdAt")
            SELECT id, $1, $2, now() - interval '1 day' FROM crowd`,
            [ada.id, status, count],
        );

    test('an account has at most 500 friends', async () => {
        await fillWith('accepted', caps.friends);
        await expectRefusal(request(ada, ben), 'conflict');
        await expectRefusal(befriend(ben, ada), 'conflict');
    });

    test('a flood of requests shows the newest 100, and takes no room from friends', async () => {
        await fillWith('pending', caps.friends);
        await request(ben, ada);
        const {incoming} = await ada.call('listFriends');
        expect([incoming.length, incoming[0].id]).toEqual([caps.incomingRequests, ben.id]);
        expect(await request(ada, ben)).toBe('friend');
    });
});
