import {limits} from '@noshnod/contract';
import times from 'lodash/times';
import {RateLimiterMemory} from 'rate-limiter-flexible';
import {insertRestaurants} from '../../support/restaurants';
import {formGroup, serverForFile} from '../../support/testServer';
import {openSession, SETUP} from '../../support/testSession';
import {TestSocket} from '../../support/testSocket';
import {waitFor} from '../../support/waitFor';

jest.setTimeout(90_000);

const errorsOf = ({frames}) => frames.filter(({type}) => type === 'error').map(({error}) => error.code);
const messagesFor = (sessionId, count) =>
    times(count, index => ({type: 'chat.send', sessionId, clientId: `said-${index}`, text: `Message ${index}`}));

async function startWith(host, ...others) {
    const group = await formGroup(host, ...others);
    return (await host.call('startSession', {groupId: group.id, ...SETUP})).snapshot;
}

async function flush(socket, operations) {
    operations.forEach(operation => socket.send(operation));
    await waitFor(() => expect(socket.answers.length).toBe(operations.length), 60_000);
    expect(socket.answers.filter(({status}) => status !== 'accepted')).toEqual([]);
}

describe('past the rate of events', () => {
    const server = serverForFile({environment: {SOCKET_EVENTS_PER_MINUTE: '20'}});

    afterEach(() => jest.restoreAllMocks());

    test('all of an account’s sockets wait, and nobody else’s', async () => {
        const {members, sessionId} = await openSession(server);
        const [ada, ben] = members;
        const otherSocket = await TestSocket.signIn(server.url, ada);
        messagesFor(sessionId, 30).forEach(message => ada.socket.send(message));
        await ada.socket.frame({type: 'error'});
        otherSocket.send({type: 'subscribe', sessionId});
        await otherSocket.frame({type: 'error'});

        expect(await ben.say('Slow down')).toMatchObject({status: 'accepted'});
        expect([ada.socket, otherSocket, ben.socket].map(errorsOf)).toEqual([['rate_limited'], ['rate_limited'], []]);
        // Ada's first subscription counted as five events.
        expect((await ben.steer('listMessages')).messages).toHaveLength(15 + 1);
    });

    test('nothing is lost or reordered', async () => {
        const ada = await server.signUp();
        const sessionId = (await startWith(ada)).session.id;
        // The rate's minute becomes a tenth of a second.
        jest.spyOn(RateLimiterMemory.prototype, 'duration', 'get').mockReturnValue(0.1);
        const socket = await TestSocket.signIn(server.url, ada);
        const messages = messagesFor(sessionId, 300);
        await flush(socket, messages);
        expect(errorsOf(socket)).toContain('rate_limited');
        const stored = await server.db.query('SELECT text FROM messages WHERE "sessionId" = $1 ORDER BY id', [
            sessionId,
        ]);
        expect(stored).toEqual(messages.map(({text}) => ({text})));
    });
});

describe('with the default settings', () => {
    const server = serverForFile({
        environment: {REQUESTS_PER_MINUTE: '', SIGN_INS_PER_MINUTE: '', SIGN_UPS_PER_HOUR: ''},
    });

    beforeAll(() => insertRestaurants(server.db, limits.candidates));

    /** Every card swiped, undone and swiped again, and a long chat. */
    function busiestUseOf({session: {id: sessionId}, candidates}) {
        const swipes = candidates.flatMap(({id: restaurantId}, index) => [
            {type: 'swipe', sessionId, clientId: `first-${index}`, restaurantId, decision: 'pass'},
            {type: 'undo', sessionId, clientId: `undo-${index}`, swipeClientId: `first-${index}`},
            {type: 'swipe', sessionId, clientId: `second-${index}`, restaurantId, decision: 'like'},
        ]);
        return [...swipes, ...messagesFor(sessionId, 20)];
    }

    test('a phone that flushes a day’s queue from ten groups hits no limit', async () => {
        const ada = await server.signUp();
        const snapshots = await Promise.all(times(10, () => startWith(ada)));
        const socket = await TestSocket.signIn(server.url, ada);
        snapshots.forEach(({session}) => socket.send({type: 'subscribe', sessionId: session.id}));
        await flush(socket, snapshots.flatMap(busiestUseOf));
        expect(errorsOf(socket)).toEqual([]);
    });

    test('twenty coworkers behind one address swipe a whole deck together, and hit no limit', async () => {
        const coworkers = await Promise.all(times(limits.groupMembers, () => server.signUp()));
        const snapshot = await startWith(...coworkers);
        const likes = busiestUseOf(snapshot).filter(({decision}) => decision === 'like');
        const sockets = await Promise.all(coworkers.map(coworker => TestSocket.signIn(server.url, coworker)));
        await Promise.all(sockets.map(socket => socket.subscribe(snapshot.session.id)));
        await Promise.all(sockets.map(socket => flush(socket, likes)));
        expect(sockets.flatMap(errorsOf)).toEqual([]);
        await waitFor(() => expect(sockets[0].state.matches).toHaveLength(limits.candidates));
    });
});
