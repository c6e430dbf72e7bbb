import {closeCodes, timings} from '@noshnod/contract';
import {sessionId, snapshot} from './samples';
import {api, countCalls, framesOf, phone, realtime, sendHeartbeat, setScene} from './scene';
import {eventually, withoutDelay} from './time';

setScene();

const match = {restaurantId: 'node/2', matchedAt: snapshot.session.startedAt};
const update = (fromVersion, toVersion, events = []) => ({
    type: 'update',
    sessionId,
    fromVersion,
    toVersion,
    events,
    answers: [],
});

function hangUpOn(type) {
    realtime.intercept = (frame, answer, socket) =>
        frame.type === type ? socket.close(closeCodes.tryAgainLater) : answer();
}

/** Closes the socket, and gives the app's wait before each of its next attempts, all of which must fail. */
async function measureWaits(attempts) {
    const {openSocket} = phone.device;
    const openedAt = [Date.now()];
    let closes = 0;
    phone.device.openSocket = (url, listener) => {
        openedAt.push(Date.now());
        return openSocket(url, {
            ...listener,
            onClose(code) {
                closes += 1;
                listener.onClose(code);
            },
        });
    };
    realtime.closeAll(closeCodes.shuttingDown);
    await withoutDelay(() => expect(phone.socketStatus).not.toBe('live'));

    for (let attempt = 1; attempt <= attempts; attempt++) {
        while (openedAt.length <= attempt) {
            await jest.advanceTimersToNextTimerAsync();
        }
        await withoutDelay(() => expect(closes).toBe(attempt));
    }
    return openedAt.slice(1).map((time, index) => time - openedAt[index]);
}

test('reconnecting backs off, up to 30 seconds', async () => {
    hangUpOn('hello');
    const waits = await measureWaits(10);
    const early = waits.slice(0, 7);
    expect(early).toEqual(early.toSorted((a, b) => a - b));
    expect(waits[0]).toBeLessThan(1000);
    expect(waits.at(-1)).toBeGreaterThanOrEqual(15_000);
    expect(Math.max(...waits)).toBeLessThanOrEqual(30_000);
    expect(phone.socketStatus).toBe('offline');
});

test('reconnecting also backs off from a server that greets and then hangs up', async () => {
    hangUpOn('subscribe');
    expect((await measureWaits(7)).at(-1)).toBeGreaterThan(5000);
    expect(phone.socketStatus).toBe('offline');
});

test("a socket pushed out by the account's others waits longest", async () => {
    const opening = jest.spyOn(phone.device, 'openSocket');
    realtime.closeAll(closeCodes.tooManySockets);
    await withoutDelay(() => expect(phone.socketStatus).toBe('offline'));

    await jest.advanceTimersByTimeAsync(14_999);
    expect(opening).not.toHaveBeenCalled();
    await jest.advanceTimersByTimeAsync(15_001);
    expect(opening).toHaveBeenCalled();
});

test.each(['airplaneMode', 'inBackground'])('turning %s off cuts a long wait short', async name => {
    hangUpOn('hello');
    await measureWaits(8);
    phone.set({[name]: true});
    realtime.intercept = (_frame, answer) => answer();

    phone.set({[name]: false});
    await withoutDelay(() => expect(phone.socketStatus).toBe('live'));
});

test('when its token expires, the socket refreshes and resubscribes unnoticed', async () => {
    const statuses = [];
    phone.scope.socket.status.subscribe(status => statuses.push(status));
    api.accessTokens.clear();
    realtime.closeAll(closeCodes.unauthorized);

    await eventually(() => expect(framesOf('subscribe')).toHaveLength(1));
    expect(countCalls('refresh')).toBe(1);
    expect(statuses).not.toContain('offline');
    expect(phone.toastTitles).toEqual([]);
});

test('a socket whose sign-in was revoked signs the user out', async () => {
    api.refreshTokens.clear();
    realtime.closeAll(closeCodes.unauthorized);
    await eventually(() => expect(phone.account.status).toBe('signedOut'));
});

test('heartbeats keep a socket, and their loss replaces it', async () => {
    for (let beat = 1; beat <= 3; beat++) {
        await jest.advanceTimersByTimeAsync(timings.heartbeatMs);
        await sendHeartbeat();
    }
    expect(framesOf('hello')).toEqual([]);

    await jest.advanceTimersByTimeAsync(timings.heartbeatMs + 15_000);
    await eventually(() => expect(framesOf('hello')).toHaveLength(1));
});

test('a server that accepts a socket and never greets it is given up after 15 seconds', async () => {
    realtime.intercept = () => {};
    await phone.restart();
    await withoutDelay(() => expect(framesOf('hello')).toHaveLength(1));

    await jest.advanceTimersByTimeAsync(15_000);
    expect(phone.socketStatus).toBe('offline');
    await eventually(() => expect(framesOf('hello')).toHaveLength(2));
});

test('a frame that starts at the held version is applied without a snapshot', async () => {
    realtime.broadcast(update(1, 2, [{type: 'match.created', ...match}]));
    await withoutDelay(() => expect(phone.view).toMatchObject({version: 2, matches: [match]}));
    expect(framesOf('subscribe')).toEqual([]);
});

test('a gap in the versions takes a snapshot', async () => {
    realtime.snapshots.set(sessionId, {...snapshot, version: 3, matches: [match]});
    realtime.broadcast(update(2, 3));
    await eventually(() => expect(phone.view).toMatchObject({version: 3, matches: [match]}));
});

test('a snapshot that never comes is asked for again at the next heartbeat', async () => {
    realtime.snapshots.set(sessionId, {...snapshot, version: 3});
    realtime.intercept = () => {};
    realtime.broadcast({type: 'account.changed'});
    await withoutDelay(() => expect(framesOf('subscribe')).toHaveLength(1));
    realtime.intercept = (_frame, answer) => answer();

    await sendHeartbeat();
    await withoutDelay(() => expect(phone.view.version).toBe(3));
});
