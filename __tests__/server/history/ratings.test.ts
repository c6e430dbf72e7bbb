import Restaurant from '../../../server/src/entities/Restaurant';
import {eraseRatings} from '../../../server/src/services/ratings/eraseRatings';
import {insertRestaurants} from '../../support/restaurants';
import {serverForFile} from '../../support/testServer';
import {openSession} from '../../support/testSession';
import {DAY, joinLater, reachMatch, startAgain} from './support';

const server = serverForFile();

beforeEach(async () => {
    // 21:00 on January 8 in Boston.
    server.clock.set(new Date('2027-01-09T02:00Z'));
    await server.db.query('UPDATE restaurants SET retired = true');
    await insertRestaurants(server.db, 3);
});

const rate = (account, restaurantId, stars = 5) => account.call('rate', {restaurantId, stars});
const expectForbidden = rating => expect(rating).rejects.toMatchObject({code: 'forbidden'});
const stored = id => server.db.manager.findOneBy(Restaurant, {id});
const promptsOf = async account => (await account.call('listRatings')).prompts;

describe('ratings', () => {
    test('there is one per user and restaurant, which can be changed, and their other phones hear of it', async () => {
        const {ada, ben, match} = await reachMatch(server);
        await ada.steer('endSession');
        await rate(ada, match, 2);
        await ada.socket.frame({type: 'account.changed'});
        await rate(ada, match, 4);
        expect((await ada.call('listRatings')).ratings).toEqual([{restaurantId: match, stars: 4}]);
        expect((await ben.call('listRatings')).ratings).toEqual([]);
        expect(await stored(match)).toMatchObject({avgRating: 4, ratingCount: 1});
    });

    test('given together, they all count in an average to 0.1, which later cards show and the filter uses', async () => {
        const {members, cards, group} = await openSession(server, 3);
        await Promise.all(members.map(member => member.like(cards[2])));
        await members[0].steer('endSession');
        await Promise.all([5, 5, 4].map((stars, index) => rate(members[index], cards[2], stars)));
        const {snapshot} = await startAgain(server, members[0], group, {minRating: 4.7});
        expect(snapshot.candidates).toMatchObject([{id: cards[2], avgRating: 4.7, ratingCount: 3}]);
    });

    test('only the matches of ended sessions that one took part in can be rated', async () => {
        const {ada, ben, group, match, nearMatch} = await reachMatch(server);
        await expectForbidden(rate(ada, match));
        await ada.steer('endSession');
        await expectForbidden(rate(ada, nearMatch));
        await expectForbidden(rate(ada, 'node/404'));
        await expectForbidden(rate(await joinLater(server, group), match));
        await ada.call('removeMember', {groupId: group.id, userId: ben.id});
        await expectForbidden(rate(ben, match));
        expect(await stored(match)).toMatchObject({avgRating: null, ratingCount: 0});
    });

    test('a rating can still be changed after leaving the group', async () => {
        const {ada, ben, group, match} = await reachMatch(server);
        await ada.steer('endSession');
        await rate(ben, match, 5);
        await ben.call('leaveGroup', {groupId: group.id});
        await rate(ben, match, 1);
        expect(await stored(match)).toMatchObject({avgRating: 1});
    });

    test('a dropped participant keeps the right to rate', async () => {
        const {members, cards} = await openSession(server, 3);
        const [ada, ben, cy] = members;
        await Promise.all([ada.like(cards[0]), ben.like(cards[0])]);
        server.clock.advance(4 * 60_000);
        await ada.steer('dropParticipants', {userIds: [cy.id]});
        await ada.steer('endSession');
        expect(await cy.steer('getRecap')).toMatchObject({canRate: true, countedParticipants: 2});
        await rate(cy, cards[0], 3);
        expect(await stored(cards[0])).toMatchObject({avgRating: 3});
    });

    test("erasing a user's ratings takes them out of the averages", async () => {
        const {ada, ben, match} = await reachMatch(server);
        await ada.steer('endSession');
        await Promise.all([rate(ada, match, 1), rate(ben, match, 4)]);
        await server.db.transaction(manager => eraseRatings(manager, ada.id));
        expect(await stored(match)).toMatchObject({avgRating: 4, ratingCount: 1});
        await server.db.transaction(manager => eraseRatings(manager, ben.id));
        expect(await stored(match)).toMatchObject({avgRating: null, ratingCount: 0});
    });
});

describe('the prompt to rate', () => {
    async function goTo(choice, setup?) {
        const session = await reachMatch(server, setup);
        await session.ada.steer('decide', {restaurantId: session[choice]});
        await session.ada.steer('endSession');
        return session;
    }

    test('asks each participant about a chosen match from the next day in the area, until they rate it', async () => {
        const {ada, ben, group, sessionId, match} = await goTo('match');
        expect(await promptsOf(ada)).toMatchObject([
            {
                sessionId,
                groupId: group.id,
                groupName: 'Lunch',
                restaurant: {id: match},
                askFrom: '2027-01-09T05:00:00.000Z',
            },
        ]);
        await rate(ada, match);
        expect(await promptsOf(ada)).toEqual([]);
        expect(await promptsOf(ben)).toHaveLength(1);
        expect(await promptsOf(await joinLater(server, group))).toEqual([]);
    });

    test('waits for the day after a meal that was planned ahead', async () => {
        const {ada} = await goTo('match', {openAt: '2027-01-09T12:00:00-05:00'});
        expect(await promptsOf(ada)).toMatchObject([{askFrom: '2027-01-10T05:00:00.000Z'}]);
    });

    test('does not ask about a chosen near-match', async () => {
        const {ada} = await goTo('nearMatch');
        expect(await promptsOf(ada)).toEqual([]);
    });

    test('gives up after a week', async () => {
        const {ada} = await goTo('match');
        server.clock.advance(8 * DAY);
        expect(await promptsOf(ada)).toEqual([]);
    });
});
