import {timings} from '@noshnod/contract';
import {sweepSessions} from '../../../server/src/services/sessions/sweepSessions';
import {insertRestaurants} from '../../support/restaurants';
import {serverForFile} from '../../support/testServer';
import {openSession} from '../../support/testSession';

const server = serverForFile();
beforeAll(() => insertRestaurants(server.db, 4));

const conflict = {code: 'conflict'};
const decisionOf = async member => (await member.steer('getRecap')).decision?.id;

describe('going on without someone', () => {
    test('only unfinished participants who have been quiet for two minutes can be dropped, leaving two', async () => {
        const {
            members: [ada, ben, cy, dee],
            cards,
        } = await openSession(server, 4);
        const drop = (...members) => ada.steer('dropParticipants', {userIds: members.map(({id}) => id)});
        await expect(drop(dee)).rejects.toMatchObject(conflict);
        server.clock.advance(timings.droppableAfterMs);
        await expect(drop(ben, cy, dee)).rejects.toThrow('At least two');
        await expect(drop(ada)).rejects.toMatchObject(conflict);
        await expect(ben.steer('dropParticipants', {userIds: [dee.id]})).rejects.toMatchObject({code: 'forbidden'});

        await Promise.all([cy.like(cards[0]), ...cards.map(card => ben.pass(card))]);
        await expect(drop(cy, dee)).rejects.toMatchObject(conflict);
        server.clock.advance(timings.droppableAfterMs);
        await expect(drop(ben)).rejects.toMatchObject(conflict);
        await drop(cy, dee);
        const {participants} = await dee.socket.event({type: 'roster.changed'});
        expect(participants.map(({dropped}) => dropped)).toEqual([false, false, true, true]);
    });

    test('the dropped only stop counting: they swipe, chat and rate, and can be counted again', async () => {
        const {
            members: [ada, ben, cy],
            cards,
        } = await openSession(server, 3);
        await Promise.all([ada, ben].flatMap(member => [member.like(cards[0]), member.like(cards[1])]));
        server.clock.advance(timings.droppableAfterMs);
        await ada.steer('dropParticipants', {userIds: [cy.id]});
        expect([await cy.like(cards[0]), await cy.say('Here now')]).toMatchObject([
            {status: 'accepted'},
            {status: 'accepted'},
        ]);
        expect(cy.socket.state.totals).toMatchObject([{likes: 2}, {likes: 2}]);
        expect(cy.socket.state.matches).toHaveLength(2);

        await ada.steer('countAgain', {userIds: [cy.id]});
        await cy.socket.event({type: 'match.removed', restaurantId: cards[1]});
        expect(cy.socket.state.matches).toMatchObject([{restaurantId: cards[0]}]);

        server.clock.advance(timings.droppableAfterMs);
        await ada.steer('dropParticipants', {userIds: [cy.id]});
        await ada.steer('endSession');
        await cy.call('rate', {restaurantId: cards[1], stars: 4});
    });

    test('anyone can take over after ten minutes with nothing from the host', async () => {
        const {
            members: [ada, ben],
        } = await openSession(server);
        server.clock.advance(120_000);
        await ada.say('Back soon');
        server.clock.advance(timings.takeOverAfterMs - 60_000);
        await expect(ben.steer('takeOver')).rejects.toMatchObject({code: 'forbidden'});
        server.clock.advance(60_000);
        await ben.steer('takeOver');
        await ada.socket.event({type: 'roster.changed', hostId: ben.id});
        await expect(ada.steer('takeOver')).rejects.toMatchObject({code: 'forbidden'});
    });
});

describe('the decision', () => {
    test('the host picks a match or a near-match, can change it, and the session ends an hour after the first', async () => {
        const {
            members: [ada, ben],
            cards,
        } = await openSession(server);
        await Promise.all([ada.like(cards[0]), ben.like(cards[0]), ben.like(cards[1])]);
        await expect(ada.steer('decide', {restaurantId: cards[2]})).rejects.toMatchObject(conflict);
        await expect(ben.steer('decide', {restaurantId: cards[0]})).rejects.toMatchObject({code: 'forbidden'});
        await ada.steer('decide', {restaurantId: cards[0]});
        expect((await ben.socket.event({type: 'decision.made'})).decision).toMatchObject({
            restaurantId: cards[0],
            drawn: false,
        });
        await ben.like(cards[2]);

        server.clock.advance(timings.afterDecisionMs - 60_000);
        await ada.steer('decide', {restaurantId: cards[1]});
        server.clock.advance(60_000);
        await sweepSessions(server.context);
        expect(await ben.steer('getRecap')).toMatchObject({session: {status: 'ended'}, decision: {id: cards[1]}});
    });

    test('a draw is among the matches, and drawing again gives another', async () => {
        const {
            members: [ada, ben],
            cards,
        } = await openSession(server);
        await expect(ada.steer('drawDecision')).rejects.toMatchObject(conflict);
        await Promise.all([...cards.map(card => ada.like(card)), ben.like(cards[1]), ben.like(cards[2])]);
        await ada.steer('drawDecision');
        const first = await decisionOf(ben);
        await ada.steer('drawDecision');
        expect([first, await decisionOf(ben)].sort()).toEqual([cards[1], cards[2]].sort());
    });

    test('without a match, a draw is among the most liked that nobody has hidden', async () => {
        const {
            members: [ada, ben, cy, dee],
            cards,
        } = await openSession(server, 4);
        await Promise.all([
            ada.like(cards[0]),
            ben.like(cards[0]),
            cy.like(cards[0]),
            dee.pass(cards[0], {hide: true}),
        ]);
        await Promise.all([ada.like(cards[1]), ben.like(cards[1]), ada.like(cards[2])]);
        await ada.steer('drawDecision');
        expect((await dee.socket.event({type: 'decision.made'})).decision).toMatchObject({
            restaurantId: cards[1],
            drawn: true,
        });
    });
});
