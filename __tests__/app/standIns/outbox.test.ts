import {closeCodes} from '@noshnod/contract';
import {sessionId, snapshot} from './samples';
import {phone, realtime, receivedOperations, sendHeartbeat, setScene} from './scene';
import {eventually, withoutDelay} from './time';

setScene();

const answerAll = (_frame, answer) => answer();

/** The server records a like of the first card, and its answer never reaches the phone. */
async function loseAcknowledgment() {
    realtime.intercept = () => {};
    await phone.actions.swipe('node/1', 'like');
    await withoutDelay(() => expect(receivedOperations()).toHaveLength(1));
    const [{clientId, restaurantId, decision, hide}] = receivedOperations();
    realtime.snapshots.set(sessionId, {...snapshot, version: 2, swipes: [{clientId, restaurantId, decision, hide}]});
    realtime.intercept = answerAll;
}

test('work done offline survives a restart, and is sent in order', async () => {
    phone.set({airplaneMode: true});
    await phone.actions.swipe('node/1', 'like');
    await phone.actions.sendMessage('Tacos?');
    await phone.actions.swipe('node/2', 'pass');
    await phone.restart({airplaneMode: true});
    await phone.actions.undo();
    expect(phone.cardIds[0]).toBe('node/2');
    expect(phone.view.unsentMessages).toMatchObject([{text: 'Tacos?', state: 'sending'}]);
    const queued = phone.unanswered;

    phone.set({airplaneMode: false});
    await eventually(() => expect(phone.unanswered).toEqual([]));
    expect(receivedOperations()).toEqual(queued);
    expect(queued.map(({type}) => type)).toEqual(['swipe', 'chat.send', 'swipe', 'undo']);
});

test('operations go out without waiting for answers, and only the unanswered are resent', async () => {
    realtime.intercept = (frame, answer) => frame.restaurantId === 'node/1' && answer();
    await Promise.all(['node/1', 'node/2', 'node/3'].map(id => phone.actions.swipe(id, 'like')));
    await withoutDelay(() => expect([receivedOperations().length, phone.unanswered.length]).toEqual([3, 2]));
    const [first, ...unanswered] = receivedOperations();

    realtime.intercept = answerAll;
    realtime.closeAll(closeCodes.tryAgainLater);
    await eventually(() => expect(phone.unanswered).toEqual([]));
    expect(receivedOperations()).toEqual([first, ...unanswered, ...unanswered]);
});

test('an operation unanswered for 15 seconds is resent on a new socket', async () => {
    await loseAcknowledgment();
    await jest.advanceTimersByTimeAsync(15_000);
    await eventually(() => expect(phone.unanswered).toEqual([]));
    expect(receivedOperations()).toHaveLength(2);
});

test('an operation whose answer was in a lost frame is settled once the gap is noticed', async () => {
    await loseAcknowledgment();
    realtime.broadcast({type: 'update', sessionId, fromVersion: 2, toVersion: 2, events: [], answers: []});
    await eventually(() => expect(phone.unanswered).toEqual([]));
});

test('an operation that two heartbeats find unanswered is resent', async () => {
    await loseAcknowledgment();
    await sendHeartbeat();
    expect(phone.socketStatus).toBe('live');
    await sendHeartbeat();
    await eventually(() => expect(phone.unanswered).toEqual([]));
});

test('a replay accepted at a version that the phone has already stored leaves the outbox', async () => {
    await loseAcknowledgment();
    let answerReplay;
    realtime.intercept = (frame, answer) => (frame.type === 'swipe' ? (answerReplay = answer) : answer());
    await phone.restart();
    await eventually(() => expect([phone.view.version, receivedOperations().length]).toEqual([2, 2]));

    answerReplay();
    await eventually(() => expect(phone.outbox).toEqual([]));
});

test('an accepted swipe stays in the outbox until the phone has stored its effect', async () => {
    await loseAcknowledgment();
    await phone.restart({diskFull: true});
    await eventually(() => expect(phone.unanswered).toEqual([]));
    await jest.advanceTimersByTimeAsync(5000);

    await phone.restart({airplaneMode: true});
    expect(phone.view.version).toBe(1);
    expect(phone.cardIds[0]).toBe('node/2');
});

test('a refused message is marked failed, never blocks the queue, and can be retried', async () => {
    realtime.findProblem = ({type}) => (type === 'chat.send' ? {code: 'forbidden', message: 'No.'} : undefined);
    phone.set({airplaneMode: true});
    await phone.actions.sendMessage('Tacos?');
    await phone.actions.swipe('node/1', 'like');
    phone.set({airplaneMode: false});
    await eventually(() => expect(phone.unanswered).toEqual([]));
    expect(receivedOperations().map(({type}) => type)).toEqual(['chat.send', 'swipe']);

    await phone.restart();
    const [failed] = phone.view.unsentMessages;
    expect(failed).toMatchObject({text: 'Tacos?', state: 'failed'});
    phone.actions.retryMessage(failed.clientId);
    await eventually(() =>
        expect(receivedOperations().filter(({clientId}) => clientId === failed.clientId)).toHaveLength(2),
    );
});

test('the user is told how many swipes arrived after the end', async () => {
    phone.set({airplaneMode: true});
    await Promise.all(['node/1', 'node/2', 'node/3'].map(id => phone.actions.swipe(id, 'like')));
    realtime.findProblem = () => ({code: 'session_ended', message: 'This session has ended.'});

    phone.set({airplaneMode: false});
    await eventually(() => expect(phone.outbox).toEqual([]));
    expect(phone.toastTitles).toEqual(["3 swipes didn't count"]);
});

test('a session lost while offline takes its cache and queue along, and the user is told', async () => {
    phone.set({airplaneMode: true});
    await phone.actions.swipe('node/1', 'like');
    realtime.snapshots.clear();

    phone.set({airplaneMode: false});
    await eventually(() => expect([...phone.device.memory.files].join()).not.toContain(sessionId));
    expect(phone.view).toBeNull();
    expect(phone.toastTitles).toEqual(["1 item couldn't be sent"]);
});
