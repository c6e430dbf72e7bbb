import {insertRestaurants} from '../../support/restaurants';
import {serverForFile} from '../../support/testServer';
import {enter, openSession, SETUP} from '../../support/testSession';
import {TestSocket} from '../../support/testSocket';

const server = serverForFile();
beforeAll(() => insertRestaurants(server.db, 30));

const accepted = {status: 'accepted'};
const refused = code => ({status: 'refused', error: {code}});
const storedSwipes = sessionId =>
    server.db.query('SELECT * FROM swipes WHERE "sessionId" = $1 ORDER BY position', [sessionId]);

test('a place matches when every participant likes it, and an undo withdraws the match', async () => {
    const {
        members: [ada, ben],
        cards,
        sessionId,
    } = await openSession(server);
    await ada.like(cards[0]);
    expect(ada.socket.state.matches).toEqual([]);
    const like = await ben.like(cards[0]);
    await ada.socket.event({type: 'match.created', restaurantId: cards[0]});
    expect(ben.socket.state.matches).toMatchObject([{restaurantId: cards[0]}]);

    await ben.undo(like);
    await ada.socket.event({type: 'match.removed', restaurantId: cards[0]});
    expect(await server.db.query('SELECT * FROM matches WHERE "sessionId" = $1', [sessionId])).toEqual([]);
});

test('in a group of one, every like is a match', async () => {
    const {
        members: [ada],
        cards,
    } = await openSession(server, 1);
    await ada.like(cards[0]);
    await ada.pass(cards[1]);
    expect(ada.socket.state.matches).toMatchObject([{restaurantId: cards[0]}]);
});

test('undo goes one deep, and the next swipe arms it again', async () => {
    const {
        members: [ada],
        cards,
    } = await openSession(server);
    const first = await ada.like(cards[0]);
    const second = await ada.like(cards[1]);
    expect(await ada.undo(first)).toMatchObject(refused('cannot_undo'));
    expect(await ada.undo(second)).toMatchObject(accepted);
    expect(await ada.undo(first)).toMatchObject(refused('cannot_undo'));
    expect(await ada.undo(await ada.pass(cards[1]))).toMatchObject(accepted);
    expect(ada.socket.state.swipes).toMatchObject([{restaurantId: cards[0]}]);
});

test('an operation takes effect once however often it is sent, even after the session ends', async () => {
    const {
        members: [ada],
        cards,
        sessionId,
    } = await openSession(server);
    const flush = () =>
        Promise.all([
            ada.like(cards[0], {clientId: 'a'}),
            ada.undo({clientId: 'a'}, {clientId: 'b'}),
            ada.pass(cards[0], {clientId: 'c'}),
            ada.say('Hello', {clientId: 'd'}),
        ]);
    await flush();
    await flush();
    await ada.steer('endSession');
    expect(await flush()).toMatchObject(Array(4).fill(accepted));
    expect(await storedSwipes(sessionId)).toMatchObject([
        {clientId: 'a', undone: true},
        {clientId: 'c', undone: false},
    ]);
    expect((await ada.steer('listMessages')).messages).toHaveLength(1);
    expect(await ada.like(cards[1])).toMatchObject(refused('session_ended'));
});

test('a stored swipe can be undone and made again within one commit', async () => {
    const {
        members: [ada],
        cards,
        sessionId,
    } = await openSession(server);
    const like = await ada.like(cards[0]);
    expect(await Promise.all([ada.undo(like), ada.pass(cards[0])])).toMatchObject([accepted, accepted]);
    expect(await storedSwipes(sessionId)).toMatchObject([{undone: true}, {decision: 'pass', undone: false}]);
});

test('a refused or malformed operation never blocks those behind it', async () => {
    const {
        members: [ada],
        cards,
    } = await openSession(server);
    const answers = await Promise.all([
        ada.like('node/0'),
        ada.say(' '),
        ada.like(cards[0], {hide: true}),
        ada.like(cards[0]),
    ]);
    expect(answers).toMatchObject([...Array(3).fill(refused('invalid_input')), accepted]);
});

test('operations need no subscription', async () => {
    const {
        members: [ada],
        cards,
        sessionId,
    } = await openSession(server);
    const socket = await TestSocket.signIn(server.url, ada);
    const answer = await socket.operate({type: 'swipe', sessionId, restaurantId: cards[0], decision: 'like'});
    expect(await socket.subscribe(sessionId)).toMatchObject({
        version: answer.version,
        swipes: [{restaurantId: cards[0]}],
    });
});

test('with one account on two phones, the first swipe on a card stands and the other phone catches up', async () => {
    const {
        members: [phone],
        cards,
        sessionId,
    } = await openSession(server);
    const tablet = await enter(server, phone, sessionId);
    await phone.like(cards[0]);
    expect(await tablet.pass(cards[0])).toMatchObject(refused('already_swiped'));
    expect(tablet.socket.state.swipes).toMatchObject([{restaurantId: cards[0], decision: 'like'}]);
});

test('others learn like totals and progress, never a swipe or a pass', async () => {
    const {
        members: [ada, ben],
        cards,
    } = await openSession(server, 3);
    const before = ben.socket.frames.length;
    await ada.pass(cards[1]);
    const like = await ada.like(cards[0]);
    await ben.socket.event({type: 'totals.changed', totals: [{restaurantId: cards[0], likes: 1}]});
    const heard = JSON.stringify(ben.socket.frames.slice(before));
    expect(heard).not.toContain(cards[1]);
    expect(heard).not.toContain(like.clientId);
    expect(ben.socket.state.participants.map(({progress}) => progress)).toEqual([
        'swiping',
        'notStarted',
        'notStarted',
    ]);
});

test('pass totals are sent where favorites come first', async () => {
    const {
        members: [ada, ben],
        cards,
    } = await openSession(server, 2, {favoritesFirst: true});
    await ada.pass(cards[1]);
    expect((await ben.socket.event({type: 'totals.changed'})).totals).toEqual([
        {restaurantId: cards[1], likes: 0, passes: 1},
    ]);
});

test('hiding counts as a pass, and undoing it removes the hidden record', async () => {
    const {
        members: [ada],
        cards,
    } = await openSession(server);
    const hide = await ada.pass(cards[0], {hide: true});
    expect((await ada.call('listHidden')).restaurants).toMatchObject([{id: cards[0]}]);
    await ada.undo(hide);
    expect((await ada.call('listHidden')).restaurants).toEqual([]);
});

test('a hidden list is read once, and whoever hid a place still counts, so it cannot match', async () => {
    const {members, cards, group} = await openSession(server);
    await members[0].pass(cards[0], {hide: true});
    await members[0].steer('endSession');
    const {snapshot} = await members[0].call('startSession', {groupId: group.id, ...SETUP, favoritesFirst: true});
    await members[0].call('restoreHidden', {restaurantId: cards[0]});
    const [ada, ben] = await Promise.all(members.map(member => enter(server, member, snapshot.session.id)));

    expect(await ada.like(cards[0])).toMatchObject(refused('invalid_input'));
    await ben.like(cards[0]);
    expect(ben.socket.state).toMatchObject({hiddenIds: [], matches: [], totals: [{likes: 1, passes: 0}]});
    await Promise.all(cards.slice(1).map(card => ada.pass(card)));
    expect(ada.socket.state).toMatchObject({
        hiddenIds: [cards[0]],
        participants: [{progress: 'done'}, {progress: 'swiping'}],
    });
});
