import {closeCodes} from '@noshnod/contract';
import {confirmsOperations, confirmsTransaction} from '../../../dev/proxy/commitReplies';
import {callRoute} from '../../support/testServer';
import {enter} from '../../support/testSession';
import {TestSocket} from '../../support/testSocket';
import {carrying, far, hears, near, openSplitSession, post, proxy, setUpCluster, storedTexts} from './support';

setUpCluster();

/** `far` hears nothing from Ada's message onward, nor that Cy, who has a socket there, has signed out. */
async function missNews() {
    const session = await openSplitSession();
    const cy = await near.signUp('Cy');
    const revoked = await TestSocket.signIn(far.url, cy);
    const stalled = proxy.stallAt('reply', (_bytes, link) => link.lastRequest.includes('LISTEN'));
    await cy.call('updateMe', {displayName: 'Cyrus'});
    const listener = await stalled;
    await session.ada.say('Anyone?');
    await near.call('logout', {refreshToken: cy.refreshToken});
    expect(session.ben.socket.state.messages).toEqual([]);
    return {...session, listener, revoked};
}

test('a server whose LISTEN connection drops catches up, and has its phones read anew', async () => {
    const {ada, ben, sessionId, listener, revoked} = await missNews();
    listener.cut();
    await hears(ben, 'Anyone?');
    await ben.socket.frame({type: 'resync', activeSessionIds: [sessionId]});
    expect(await revoked.closed).toBe(closeCodes.unauthorized);

    await ada.say('There you are');
    await hears(ben, 'There you are');
});

test('the heartbeat repairs news that was lost unnoticed', async () => {
    const {ben, revoked} = await missNews();
    await far.running.sockets.sendHeartbeats();
    await hears(ben, 'Anyone?');
    expect(await revoked.closed).toBe(closeCodes.unauthorized);
});

test('news that a server fails to send makes the others catch up', async () => {
    const {ada, ben} = await openSplitSession();
    const stalled = proxy.stallAt('request', carrying('committed'));
    await ben.say('Anyone?');
    (await stalled).cut();
    await ada.socket.frame({type: 'resync'});
    expect(await hears(ada, 'Anyone?')).toMatchObject({message: {senderId: ben.id}});
});

test("when a commit's reply is lost, its operation reaches the others, and counts once when sent again", async () => {
    const {ada, ben, sessionId} = await openSplitSession();
    const stalled = proxy.stallAt('reply', confirmsOperations);
    post(ben, sessionId, 'once');
    (await stalled).cut();
    expect(await ben.socket.closed).toBe(closeCodes.tryAgainLater);
    expect(ben.socket.answers).toEqual([]);
    await hears(ada, 'once');

    const returned = await enter(near, ben, sessionId);
    expect(await returned.say('once', {clientId: 'once'})).toMatchObject({status: 'accepted'});
    expect(await storedTexts(sessionId)).toEqual(['once']);
});

test("when the reply to a request's COMMIT is lost, phones on both servers read anew", async () => {
    const {ada, ben, group} = await openSplitSession();
    const stalled = proxy.stallAt('reply', confirmsTransaction);
    const renaming = callRoute(far.url, 'renameGroup', {groupId: group.id, name: 'Dinner'}, ada.accessToken);
    (await stalled).cut();
    await expect(renaming).rejects.toMatchObject({code: 'unavailable'});
    await Promise.all([ada, ben].map(({socket}) => socket.frame({type: 'resync'})));
    expect((await ben.call('listGroups')).groups).toMatchObject([{name: 'Dinner'}]);
});

test('after an outage nothing later from that socket is applied, so a resent queue keeps its order', async () => {
    const {ben, sessionId} = await openSplitSession();
    const stalled = proxy.stallAt('request', carrying('"first"'));
    post(ben, sessionId, 'first');
    const link = await stalled;
    post(ben, sessionId, 'second');
    // The server has taken up the second once it has answered the frame after it.
    await ben.socket.subscribe(sessionId);
    link.cut();
    post(ben, sessionId, 'third');
    expect(await ben.socket.closed).toBe(closeCodes.tryAgainLater);

    const returned = await enter(far, ben, sessionId);
    const texts = ['first', 'second', 'third'];
    await Promise.all(texts.map(text => returned.say(text, {clientId: text})));
    expect(await storedTexts(sessionId)).toEqual(texts);
});

test('a server that is told to stop answers the operations in flight, and tells the others', async () => {
    const {ada, ben, sessionId} = await openSplitSession();
    const stalled = proxy.stallAt('request', carrying('"first"'));
    post(ben, sessionId, 'first');
    const link = await stalled;
    post(ben, sessionId, 'second');
    await ben.socket.subscribe(sessionId);

    const stopped = far.stop();
    link.resume();
    await stopped;
    expect(await ben.socket.closed).toBe(closeCodes.shuttingDown);
    expect(ben.socket.answers).toMatchObject([
        {clientId: 'first', status: 'accepted'},
        {clientId: 'second', status: 'accepted'},
    ]);
    await hears(ada, 'second');
});
