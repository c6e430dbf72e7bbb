import {insertRestaurants} from '../../support/restaurants';
import {serverForFile} from '../../support/testServer';
import {openSession} from '../../support/testSession';
import {TestSocket} from '../../support/testSocket';
import {waitFor} from '../../support/waitFor';

const server = serverForFile();
beforeAll(() => insertRestaurants(server.db, [{name: 'Pho Real'}, {name: 'Taco Tide'}]));

const pushesTo = (member, kind) => server.pushes.filter(push => push.userId === member.id && push.data.kind === kind);
const expectPushes = (member, kind, expected) => waitFor(() => expect(pushesTo(member, kind)).toMatchObject(expected));

test('a start, a match, a message and a decision notify everyone but whoever caused them', async () => {
    const {
        members: [ada, ben],
        cards,
        sessionId,
        group,
    } = await openSession(server);
    await ben.like(cards[0]);
    await ada.like(cards[0]);
    await ada.say('Yes!');
    await ada.steer('decide', {restaurantId: cards[0]});
    await expectPushes(ben, 'session', [{title: 'Lunch', data: {sessionId, groupId: group.id}}]);
    await expectPushes(ben, 'match', [{title: "It's a match in Lunch", body: 'Everyone likes Pho Real'}]);
    await expectPushes(ben, 'chat', [{title: 'Ada in Lunch', body: 'Yes!'}]);
    await expectPushes(ben, 'decision', [{body: "You're going to Pho Real"}]);
    expect(server.pushes.filter(push => push.userId === ada.id)).toEqual([]);
});

test('a match is announced each time that it forms, and pushed only the first time', async () => {
    const {
        members: [ada, ben],
        cards,
    } = await openSession(server);
    await ben.like(cards[0]);
    await ada.undo(await ada.like(cards[0]));
    await ada.like(cards[0]);
    await ada.say('Sure now');
    await expectPushes(ben, 'chat', [{}]);
    expect(ada.socket.events.filter(({type}) => type === 'match.created')).toHaveLength(2);
    await expectPushes(ben, 'match', [{}]);
});

test('matches that form together share one push', async () => {
    const {
        members: [ada, ben],
        cards,
        group,
    } = await openSession(server);
    await Promise.all(cards.map(card => ada.like(card)));
    await ben.call('leaveGroup', {groupId: group.id});
    await expectPushes(ada, 'match', [{title: '2 new matches in Lunch', body: 'Everyone likes Pho Real, Taco Tide'}]);
});

test('nobody is notified while notifications are off, or of a message from someone blocked', async () => {
    const {
        members: [ada, ben, cy, dee],
    } = await openSession(server, 4);
    await ben.call('updateMe', {pushEnabled: false});
    await cy.call('block', {userId: ada.id});
    await ada.say('Hello');
    await expectPushes(dee, 'chat', [{}]);
    expect([...pushesTo(ben, 'chat'), ...pushesTo(cy, 'chat')]).toEqual([]);
});

test('a push travels over the sockets of registered devices only', async () => {
    const {
        members: [ada, ben],
        sessionId,
    } = await openSession(server);
    await ben.call('registerDevice', {token: ben.id, platform: 'ios', model: 'Phone', appVersion: '1.0.0'});
    const unregistered = await TestSocket.signIn(server.url, ben, {deviceToken: 'other'});
    await ada.say('🍜'.repeat(1000));
    const {body} = await ben.socket.frame({type: 'notification', title: 'Ada in Lunch'});
    expect(body).toBe(`${'🍜'.repeat(200)}…`);
    await unregistered.subscribe(sessionId);
    expect(unregistered.frames.map(({type}) => type)).not.toContain('notification');
});
