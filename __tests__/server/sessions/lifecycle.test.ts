import {timings} from '@noshnod/contract';
import {sweepSessions} from '../../../server/src/services/sessions/sweepSessions';
import {insertRestaurants} from '../../support/restaurants';
import {formGroup, serverForFile, startTestServer} from '../../support/testServer';
import {enter, openSession, SETUP} from '../../support/testSession';
import {TestSocket} from '../../support/testSocket';

const server = serverForFile();
beforeAll(() => insertRestaurants(server.db, 5));

const HOUR = 3_600_000;
const statusOf = async member => (await member.steer('getRecap')).session.status;

describe('starting', () => {
    test('the participants are the members at the start, and each hears of it', async () => {
        const [ada, ben] = [await server.signUp('Ada'), await server.signUp('Ben')];
        const group = await formGroup(ada, ben);
        const socket = await TestSocket.signIn(server.url, ben);
        const {snapshot} = await ada.call('startSession', {
            groupId: group.id,
            ...SETUP,
            note: ' No stairs ',
            mealType: 'lunch',
        });
        expect(snapshot.participants.map(({userId}) => userId)).toEqual([ada.id, ben.id]);
        await socket.frame({type: 'session.started', groupId: group.id, sessionId: snapshot.session.id});
        expect((await socket.subscribe(snapshot.session.id)).session).toMatchObject({
            status: 'active',
            hostId: ada.id,
            note: 'No stairs',
            mealType: 'lunch',
        });
        expect((await TestSocket.signIn(server.url, ben)).frames).toContainEqual(
            expect.objectContaining({activeSessionIds: [snapshot.session.id]}),
        );
    });

    test('a group has one active session, which its host or anyone who could take over may replace', async () => {
        const {
            members: [ada, ben],
            group,
            sessionId,
        } = await openSession(server);
        const start = (member, more?) => member.call('startSession', {groupId: group.id, ...SETUP, ...more});
        await expect(start(ada)).rejects.toMatchObject({code: 'session_active'});
        await expect(start(ben, {replaces: sessionId})).rejects.toMatchObject({code: 'forbidden'});

        const second = (await start(ada, {replaces: sessionId})).snapshot.session.id;
        await ben.socket.event({type: 'session.ended'});
        server.clock.advance(timings.takeOverAfterMs);
        await expect(start(ben, {replaces: sessionId})).rejects.toMatchObject({code: 'session_active'});
        expect((await start(ben, {replaces: second})).snapshot.session.hostId).toBe(ben.id);
    });

    test('the host can edit a deck while it is empty, and everyone gets the new one', async () => {
        const {
            members: [ada, ben],
            snapshot,
        } = await openSession(server, 2, {priceLevels: [4]});
        expect(snapshot.candidates).toEqual([]);
        await expect(ben.steer('editSession', SETUP)).rejects.toMatchObject({code: 'forbidden'});
        const from = ben.socket.frames.length;
        await ada.steer('editSession', SETUP);
        const edited = (await ben.socket.frame({type: 'snapshot'}, from)).snapshot;
        expect(edited.session).toMatchObject({id: snapshot.session.id, priceLevels: []});
        expect(edited.candidates).toHaveLength(5);
        await expect(ada.steer('editSession', SETUP)).rejects.toMatchObject({code: 'conflict'});
    });

    test('an edit that turns off favorites first keeps passes private from then on', async () => {
        const {members} = await openSession(server, 1, {priceLevels: [4], favoritesFirst: true});
        const [ada] = members;
        const {session, candidates} = (await ada.steer('editSession', {...SETUP, favoritesFirst: false})).snapshot;
        await ada.pass(candidates[0].id);
        expect((await enter(server, ada, session.id)).socket.state.totals).toEqual([]);
    });
});

describe('ending', () => {
    test('only the host ends a session, and then chat is read-only', async () => {
        const {
            members: [ada, ben],
        } = await openSession(server);
        await ben.say('Before');
        await expect(ben.steer('endSession')).rejects.toMatchObject({code: 'forbidden'});
        await ada.steer('endSession');
        await ben.socket.event({type: 'session.ended'});
        expect(await ben.say('After')).toMatchObject({error: {code: 'session_ended'}});
        expect((await ben.steer('listMessages')).messages).toMatchObject([{text: 'Before'}]);
    });

    test('it ends 24 hours after the last swipe, whatever is said, and across a restart', async () => {
        const {members, cards, sessionId} = await openSession(server);
        server.clock.advance(20 * HOUR);
        await (await enter(server, members[0], sessionId)).like(cards[0]);
        server.clock.advance(23 * HOUR);
        await (await enter(server, members[0], sessionId)).say('Anyone?');
        await sweepSessions(server.context);
        expect(await statusOf(members[0])).toBe('active');

        server.clock.advance(HOUR);
        const restarted = await startTestServer({beside: server});
        await sweepSessions(restarted.context);
        await restarted.stop();
        expect(await statusOf(members[0])).toBe('ended');
    });

    test('an overdue session takes no swipe and blocks no Start, even before the sweep', async () => {
        const [first, second] = [await openSession(server), await openSession(server)];
        server.clock.advance(timings.sessionIdleMs);
        const late = await enter(server, first.members[0], first.sessionId);
        expect(await late.like(first.cards[0])).toMatchObject({error: {code: 'session_ended'}});
        await second.members[1].call('startSession', {groupId: second.group.id, ...SETUP});
        expect(await statusOf(second.members[1])).toBe('ended');
    });
});

describe('joining late and leaving', () => {
    test('a late member sees nothing until added, and then withdraws the matches that they have not liked', async () => {
        const {
            members: [ada],
            cards,
            group,
            sessionId,
        } = await openSession(server, 1);
        await ada.like(cards[0]);
        const account = await server.signUp('Ben');
        await account.call('joinGroup', {code: group.inviteCode});
        const ben = await enter(server, account, sessionId);
        expect(ben.socket.frames.map(({type}) => type)).not.toContain('snapshot');

        await ben.steer('askToJoin');
        await ada.socket.event({type: 'roster.changed', joinRequestIds: [ben.id]});
        await expect(ada.steer('addParticipants', {userIds: [(await server.signUp()).id]})).rejects.toMatchObject({
            code: 'conflict',
        });
        await ada.steer('addParticipants', {userIds: [ben.id, ben.id]});
        await ben.socket.frame({type: 'session.started', sessionId});
        await ada.socket.event({type: 'match.removed', restaurantId: cards[0]});
        expect(ada.socket.state).toMatchObject({
            joinRequestIds: [],
            participants: [{userId: ada.id}, {userId: ben.id}],
        });
    });

    test('a leaver is dropped and cut off, matches are recomputed, and the longest-standing participant hosts', async () => {
        const {
            members: [ada, ben, cy],
            cards,
            group,
            sessionId,
        } = await openSession(server, 3);
        await Promise.all([ada.pass(cards[0]), ben.like(cards[0]), cy.like(cards[0]), ada.like(cards[1])]);
        await ada.call('leaveGroup', {groupId: group.id});
        await ada.socket.frame({type: 'unsubscribed', sessionId});
        await cy.socket.event({type: 'match.created', restaurantId: cards[0]});
        expect(cy.socket.state).toMatchObject({
            session: {hostId: ben.id},
            totals: [{restaurantId: cards[0], likes: 2}],
        });
    });

    test('with no participant left it ends, and nothing matches by default', async () => {
        const {
            members: [ada],
            cards,
            group,
            sessionId,
        } = await openSession(server, 1);
        await ada.like(cards[0]);
        const ben = await server.signUp('Ben');
        await ben.call('joinGroup', {code: group.inviteCode});
        await ada.call('leaveGroup', {groupId: group.id});
        expect(await ben.call('getRecap', {sessionId})).toMatchObject({session: {status: 'ended'}, matches: []});
    });

    test('leaving never changes an ended session', async () => {
        const {
            members: [ada, ben],
            cards,
            group,
        } = await openSession(server);
        await Promise.all([ada.like(cards[0]), ben.pass(cards[0])]);
        await ada.steer('endSession');
        const recap = await ada.steer('getRecap');
        await ben.call('leaveGroup', {groupId: group.id});
        expect(await ada.steer('getRecap')).toEqual(recap);
    });
});
