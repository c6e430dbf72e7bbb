import {faults} from '../../../dev/standIns/MemoryApi';
import {group, sessionId} from './samples';
import {api, countCalls, framesOf, phone, realtime, receivedOperations, sendHeartbeat, setScene} from './scene';
import {eventually, withoutDelay} from './time';

setScene();

test('a heartbeat that comes before the greeting lets no operation jump the queue', async () => {
    let greet;
    phone.set({airplaneMode: true});
    await phone.actions.swipe('node/1', 'like');
    realtime.intercept = (frame, answer) => (frame.type === 'hello' ? (greet = answer) : answer());
    phone.set({airplaneMode: false});
    await withoutDelay(() => expect(greet).toBeDefined());

    await sendHeartbeat();
    await phone.actions.undo();
    greet();
    await eventually(() => expect(phone.unanswered).toEqual([]));
    expect(receivedOperations().map(({type}) => type)).toEqual(['swipe', 'undo']);
});

test('requests that fail while the socket stays up are repeated at a heartbeat', async () => {
    const routeNames = ['listGroups', 'getMe', 'registerDevice'];
    routeNames.forEach(name => api.faults.set(name, faults.refuse('unavailable')));
    api.groups = [{...group, name: 'Dinner'}];
    await phone.restart();
    await eventually(() => expect(api.calls).toEqual(expect.arrayContaining(routeNames)));
    await eventually(() => expect(phone.scope.queries.client.isFetching()).toBe(0));

    api.faults.clear();
    await sendHeartbeat();
    await eventually(() => expect(phone.groups).toMatchObject([{name: 'Dinner'}]));
    await sendHeartbeat();
    await eventually(() => expect([countCalls('getMe'), countCalls('registerDevice')]).toEqual([2, 2]));
});

test('a first snapshot that may predate a change to the group is asked for again', async () => {
    const subscriptions = () => framesOf('subscribe').filter(frame => frame.sessionId !== sessionId);
    realtime.intercept = () => {};
    realtime.broadcast({type: 'session.started', groupId: group.id, sessionId: crypto.randomUUID()});
    realtime.broadcast({type: 'group.changed', groupId: group.id});
    await withoutDelay(() => expect(subscriptions()).toHaveLength(2));
});

test('an ended session that no screen has shown for an hour is no longer fetched at each reconnect', async () => {
    const {sessions} = phone.scope;
    const [shown, bygone] = [sessions.get(crypto.randomUUID()), sessions.get(crypto.randomUUID())];
    const view = phone.viewOf(sessionId);
    for (const replica of [shown, bygone]) {
        replica.receiveSnapshot({...view, session: {...view.session, id: replica.id, status: 'ended'}});
        replica.wantedAt -= 61 * 60_000;
    }
    sessions.get(shown.id);

    const send = jest.spyOn(phone.scope.socket, 'send');
    sessions.receive({type: 'resync', activeSessionIds: []});
    expect(send.mock.calls.map(([frame]) => frame.sessionId)).toEqual([sessionId, shown.id]);
});
