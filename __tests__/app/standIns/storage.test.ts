import {closeCodes} from '@noshnod/contract';
import {faults} from '../../../dev/standIns/MemoryApi';
import {group} from './samples';
import {ADA, api, countCalls, phone, realtime, receivedOperations, setScene} from './scene';
import {eventually} from './time';

setScene();

/** Leaves a like in the outbox, which the server has not answered. */
async function queueLike() {
    const {intercept} = realtime;
    realtime.intercept = () => {};
    await phone.actions.swipe('node/1', 'like');
    await eventually(() => expect(receivedOperations()).toHaveLength(1));
    realtime.intercept = intercept;
    return realtime.received.pop();
}

async function forceSignOut(code) {
    api.faults.set('refresh', faults.refuse(code));
    realtime.closeAll(closeCodes.unauthorized);
    await eventually(() => expect(phone.account.status).toBe('signedOut'));
    api.faults.clear();
}

function damage(isDamaged, text) {
    return ({memory: {files}}) => [...files.keys()].filter(isDamaged).forEach(key => files.set(key, text));
}

const isCache = key => !key.includes('/outbox/');

test('a cold start with no connection shows the cached profile, groups and deck', async () => {
    await jest.advanceTimersByTimeAsync(1000);
    await phone.restart({airplaneMode: true});
    await eventually(() => expect(phone.socketStatus).toBe('offline'));
    await jest.advanceTimersByTimeAsync(1000);

    // The second start shows that neither failed refetches nor a month's age cost the cache.
    jest.setSystemTime(Date.now() + 30 * 24 * 3600_000);
    await phone.restart({airplaneMode: true});
    expect(phone.scope.user.getState().email).toBe(ADA);
    expect(phone.groups).toEqual([group]);
    expect(phone.cardIds).toHaveLength(5);
});

test('a cold start does not wait for a slow server', async () => {
    api.faults.set('refresh', faults.neverAnswer());
    await phone.restart();
    expect(phone.cardIds).toHaveLength(5);
});

test("sign-out tells the server, and clears the account's data, queue and token", async () => {
    await queueLike();
    await phone.app.account.signOut();
    await eventually(() => expect(countCalls('logout')).toBe(1));
    await jest.advanceTimersByTimeAsync(5000);
    expect(phone.device.memory).toEqual({files: new Map(), keychain: new Map()});
});

test("a forced sign-out keeps the queue for that account's return, and from any other account", async () => {
    const like = await queueLike();
    await forceSignOut('unauthorized');

    await phone.signIn('register', 'ben@example.com');
    expect(phone.cardIds[0]).toBe('node/1');
    expect(receivedOperations()).toEqual([]);
    await phone.app.account.signOut();

    await phone.signIn('login', ADA);
    await eventually(() => expect(receivedOperations()).toEqual([like]));
});

test("one account never sees another's cached reads", async () => {
    await jest.advanceTimersByTimeAsync(1000);
    await forceSignOut('unauthorized');
    api.faults.set('listGroups', faults.refuse('unavailable'));
    await phone.signIn('register', 'ben@example.com');
    expect(phone.groups).toBeUndefined();
});

test('nothing is kept of an account that was deleted', async () => {
    await queueLike();
    await forceSignOut('account_deleted');
    expect(phone.device.memory).toEqual({files: new Map(), keychain: new Map()});
});

test.each(['{"cut off', '', 'null', '[{}]', '{"snapshot":7}'])(
    'a cache damaged to `%s` never costs the outbox',
    async text => {
        const like = await queueLike();
        await jest.advanceTimersByTimeAsync(1000);
        await phone.restart({}, damage(isCache, text));
        await eventually(() => {
            expect(receivedOperations()).toEqual([like]);
            expect(phone.groups).toEqual([group]);
        });
    },
);

test('a damaged cache and no connection do not sign the user out', async () => {
    const like = await queueLike();
    await phone.restart({airplaneMode: true}, damage(isCache, '{"cut off'));
    expect(phone.account.status).toBe('signedIn');

    phone.set({airplaneMode: false});
    await eventually(() => expect(receivedOperations()).toEqual([like]));
});

test('a damaged entry in the outbox costs no other', async () => {
    phone.set({airplaneMode: true});
    await Promise.all(['node/1', 'node/2', 'node/3'].map(id => phone.actions.swipe(id, 'like')));
    const [first, second, third] = phone.unanswered;
    await phone.restart(
        {},
        damage(key => key.endsWith(second.clientId), '{"cut off'),
    );
    await eventually(() => expect(receivedOperations()).toEqual([first, third]));
});

test('a full disk is reported once, and what it could not store is still sent', async () => {
    phone.set({airplaneMode: true, diskFull: true});
    await phone.actions.swipe('node/1', 'like');
    await phone.actions.swipe('node/2', 'like');
    expect(phone.toastTitles).toEqual(["Can't save to this phone"]);

    phone.set({airplaneMode: false});
    await eventually(() => expect(receivedOperations()).toHaveLength(2));
});

test('what a full disk missed is stored when the user comes back from freeing space', async () => {
    phone.set({airplaneMode: true, diskFull: true});
    await phone.actions.sendMessage('Tacos?');
    phone.set({inBackground: true});
    phone.set({inBackground: false, diskFull: false});
    await jest.advanceTimersByTimeAsync(0);

    await phone.restart({airplaneMode: true});
    expect(phone.unanswered).toMatchObject([{text: 'Tacos?'}]);
});
