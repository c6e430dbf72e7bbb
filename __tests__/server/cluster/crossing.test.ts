import {closeCodes, limits, timings} from '@noshnod/contract';
import {sweepSessions} from '../../../server/src/services/sessions/sweepSessions';
import {signInAgain} from '../../support/people';
import {SETUP} from '../../support/testSession';
import {TestSocket} from '../../support/testSocket';
import {waitFor} from '../../support/waitFor';
import {far, hears, near, openSplitSession, setUpCluster} from './support';

setUpCluster();

const registerDevice = member =>
    member.call('registerDevice', {token: member.id, platform: 'ios', model: 'Phone', appVersion: '1.0.0'});

const notificationsOf = ({socket}, kind) => socket.frames.filter(({data}) => data?.kind === kind);

test("members on different servers see each other's matches and chat", async () => {
    const {ada, ben, cards} = await openSplitSession();
    const like = await ada.like(cards[0]);
    await ben.like(cards[0]);
    await ada.socket.event({type: 'match.created', restaurantId: cards[0]});
    await ada.undo(like);
    await ben.socket.event({type: 'match.removed', restaurantId: cards[0]});

    await Promise.all([ada.say('Tacos?'), ben.say('Ramen?')]);
    await Promise.all([hears(ben, 'Tacos?'), hears(ada, 'Ramen?')]);
    expect(ben.socket.state.messages).toEqual(ada.socket.state.messages);
});

test('a start reaches a member on the other server', async () => {
    const {ada, ben, group, sessionId} = await openSplitSession();
    const {snapshot} = await ada.call('startSession', {...SETUP, groupId: group.id, replaces: sessionId});
    await ben.socket.event({type: 'session.ended'});
    expect(await ben.socket.frame({type: 'session.started', sessionId: snapshot.session.id})).toMatchObject({
        groupId: group.id,
    });
});

test('a push is sent once, and reaches a socket on the other server', async () => {
    const {ada, ben, cards} = await openSplitSession();
    await registerDevice(ben);
    await ben.like(cards[0]);
    await ada.like(cards[0]);
    await waitFor(() => expect(notificationsOf(ben, 'match')).toHaveLength(1));
    await ada.say('Yes!');
    await waitFor(() => expect(notificationsOf(ben, 'chat')).toHaveLength(1));

    await far.stop();
    expect(notificationsOf(ben, 'match')).toHaveLength(1);
    expect([...near.pushes, ...far.pushes].map(({data}) => data.kind)).toEqual(['session', 'match', 'chat']);
});

test('a member who is removed on one server hears nothing more on the other', async () => {
    const {ada, ben, group, sessionId} = await openSplitSession();
    await ada.call('removeMember', {groupId: group.id, userId: ben.id});
    await ada.say('Now that Ben is gone');
    await ben.socket.frame({type: 'unsubscribed', sessionId});
    await ben.socket.frame({type: 'group.removed', groupId: group.id});
    expect(await ben.say('Hello?')).toMatchObject({error: {code: 'not_found'}});
    expect(JSON.stringify(ben.socket.frames)).not.toContain('Ben is gone');
});

test('a block made on one server holds on the other', async () => {
    const {ada, ben} = await openSplitSession();
    const from = ben.socket.frames.length;
    await ben.call('block', {userId: ada.id});
    await ben.socket.frame({type: 'account.changed'}, from);
    await ada.say('Unwanted');
    await ben.say('Quiet here');
    expect(ben.socket.state.messages).toMatchObject([{text: 'Quiet here'}]);
});

test("signing out on one server closes that sign-in's socket on the other, and no other socket", async () => {
    const {ben, sessionId} = await openSplitSession();
    const tablet = await TestSocket.signIn(far.url, await signInAgain(near, ben));
    await near.call('logout', {refreshToken: ben.refreshToken});
    expect(await ben.socket.closed).toBe(closeCodes.unauthorized);
    expect(await tablet.subscribe(sessionId)).toMatchObject({session: {id: sessionId}});
});

test('a session that both servers find overdue ends once', async () => {
    const {ada, ben, sessionId, snapshot} = await openSplitSession();
    near.clock.advance(timings.sessionIdleMs - 60_000);
    const sockets = [await TestSocket.signIn(near.url, ada), await TestSocket.signIn(far.url, ben)];
    near.clock.advance(60_000);
    await Promise.all([near, far].map(({context}) => sweepSessions(context)));

    for (const socket of sockets) {
        await socket.frame({type: 'session.changed'});
        const ended = await socket.subscribe(sessionId);
        expect(ended).toMatchObject({version: snapshot.version + 1, session: {status: 'ended'}});
        expect(socket.frames.filter(({type}) => type === 'session.changed')).toHaveLength(1);
    }
});

test("a burst of the largest notifications stays within NOTIFY's limit", async () => {
    const {ada, ben, group} = await openSplitSession();
    await registerDevice(ben);
    await ada.call('updateMe', {displayName: '🍜'.repeat(limits.displayNameLength)});
    await ada.call('renameGroup', {groupId: group.id, name: '🍜'.repeat(limits.groupNameLength)});
    // JSON spends six bytes on a control character, more than on any other.
    const texts = Array.from({length: 40}, (_, index) => String(index).padEnd(limits.messageLength, '\u0001'));
    await Promise.all(texts.map(text => ada.say(text)));
    await waitFor(() => expect(notificationsOf(ben, 'chat')).toHaveLength(texts.length));
});
