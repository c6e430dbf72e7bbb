import {closeCodes} from '@noshnod/contract';
import {callRoute} from '../../support/testServer';
import {enter} from '../../support/testSession';
import {waitFor} from '../../support/waitFor';
import {carrying, far, hears, openSplitSession, post, proxy, setUpCluster, storedTexts} from './support';

setUpCluster({DATABASE_TIMEOUT_SECONDS: '3'});

const stallEverything = () => proxy.stallAt('request', () => true).then(stallEverything);

test('a commit that stalls is given up, and does no harm when it reaches the database after all', async () => {
    const {ben, sessionId} = await openSplitSession();
    const stalled = proxy.stallAt('request', carrying('"once"'));
    post(ben, sessionId, 'once');
    expect(await ben.socket.closed).toBe(closeCodes.tryAgainLater);

    const returned = await enter(far, ben, sessionId);
    expect(await returned.say('once', {clientId: 'once'})).toMatchObject({status: 'accepted'});
    const link = await stalled;
    const answered = proxy.stallAt('reply', (_bytes, other) => other === link);
    link.resume();
    await answered;
    expect(await storedTexts(sessionId)).toEqual(['once']);
});

test("a transaction that stalls lets go of its session's lock, and changes nothing", async () => {
    const {ada, ben, group} = await openSplitSession();
    const stalled = proxy.stallAt('request', carrying('COMMIT'));
    const leaving = callRoute(far.url, 'leaveGroup', {groupId: group.id}, ben.accessToken);
    await stalled;
    await expect(leaving).rejects.toMatchObject({code: 'unavailable'});
    expect(await ada.say('Still here?')).toMatchObject({status: 'accepted'});
    await hears(ben, 'Still here?');
});

test('a LISTEN connection that stalls is replaced', async () => {
    const {ada, ben} = await openSplitSession();
    const stalled = proxy.stallAt('reply', carrying('committed'));
    await ada.say('Anyone?');
    await stalled;
    await waitFor(() => expect(ben.socket.state.messages).toHaveLength(1));
});

test('when a server dies between a commit and its news, phones on the others read anew', async () => {
    const {ada, group} = await openSplitSession();
    const stalled = proxy.stallAt('request', carrying('group.changed'));
    const from = ada.socket.frames.length;
    await callRoute(far.url, 'renameGroup', {groupId: group.id, name: 'Dinner'}, ada.accessToken);
    await stalled;
    stallEverything();
    await ada.socket.frame({type: 'resync'}, from);
    expect(ada.socket.frames.slice(from).map(({type}) => type)).not.toContain('group.changed');
});
