import {faults} from '../../../dev/standIns/MemoryApi';
import {api, countCalls, phone, setScene} from './scene';
import {withoutDelay} from './time';

setScene();

const getMe = () => phone.scope.api('getMe', {});

test('a slow request times out at 15 seconds, and can be tried again', async () => {
    api.faults.set('getMe', faults.neverAnswer());
    const onFailure = jest.fn();
    getMe().catch(onFailure);
    await withoutDelay(() => expect(countCalls('getMe')).toBe(1));

    await jest.advanceTimersByTimeAsync(14_999);
    expect(onFailure).not.toHaveBeenCalled();
    await jest.advanceTimersByTimeAsync(1);
    await withoutDelay(() => expect(onFailure).toHaveBeenCalledWith(expect.objectContaining({code: 'timeout'})));

    api.faults.clear();
    await expect(getMe()).resolves.toHaveProperty('user');
});

test('airplane mode fails a request in flight at once', async () => {
    api.faults.set('getMe', faults.neverAnswer());
    const reply = getMe();
    await withoutDelay(() => expect(countCalls('getMe')).toBe(1));
    phone.set({airplaneMode: true});
    await expect(reply).rejects.toMatchObject({code: 'offline'});
});

test('a 401 triggers one refresh, and the request is repeated unnoticed', async () => {
    api.accessTokens.clear();
    await expect(getMe()).resolves.toHaveProperty('user');
    expect(api.calls).toEqual(['getMe', 'refresh', 'getMe']);
});

test('the app runs one refresh at a time', async () => {
    let release;
    api.faults.set('refresh', faults.waitFor(new Promise(resolve => (release = resolve))));
    api.accessTokens.clear();
    const replies = Promise.all([getMe(), getMe(), getMe()]);
    await withoutDelay(() => expect(api.calls.toSorted()).toEqual(['getMe', 'getMe', 'getMe', 'refresh']));

    release();
    await replies;
    expect(countCalls('refresh')).toBe(1);
});

test('a token about to expire is refreshed before it is used', async () => {
    jest.setSystemTime(Date.now() + 14.9 * 60_000);
    await getMe();
    expect(api.calls).toEqual(['refresh', 'getMe']);
});

test('the newest refresh token is kept in the keychain, and nowhere else', async () => {
    api.accessTokens.clear();
    await getMe();
    const newest = [...api.refreshTokens.keys()].at(-1);
    const {keychain, files} = phone.device.memory;
    expect([...keychain.values()].join()).toContain(newest);
    expect([...files.values()].join()).not.toContain(newest);
});

test.each(['unauthorized', 'suspended'])('a refresh refused as %s signs the user out, and says why', async code => {
    api.accessTokens.clear();
    api.faults.set('refresh', faults.refuse(code));
    await expect(getMe()).rejects.toMatchObject({code});
    await withoutDelay(() => expect(phone.account).toEqual({status: 'signedOut', reason: `Refused: ${code}`}));
    expect(phone.device.memory.keychain.size).toBe(0);
});

test('a second 401 straight after a successful refresh signs the user out', async () => {
    api.faults.set('getMe', faults.refuse('unauthorized'));
    await expect(getMe()).rejects.toMatchObject({code: 'unauthorized'});
    await withoutDelay(() => expect(phone.account.status).toBe('signedOut'));
    expect(api.calls).toEqual(['getMe', 'refresh', 'getMe']);
});

test.each([
    ['a network error', faults.hangUp(), 'offline'],
    ['a 500', faults.refuse('internal'), 'internal'],
    ['a 503', faults.refuse('unavailable'), 'unavailable'],
    ['a rate limit', faults.refuse('rate_limited'), 'rate_limited'],
    ["a proxy's 401", faults.proxyPage(401), 'unavailable'],
    ["a captive portal's 200", faults.proxyPage(200), 'unavailable'],
])('%s during a refresh never signs the user out', async (_, fault, code) => {
    api.accessTokens.clear();
    api.faults.set('refresh', fault);
    await expect(getMe()).rejects.toMatchObject({code});

    api.faults.clear();
    await expect(getMe()).resolves.toHaveProperty('user');
    expect(phone.account.status).toBe('signedIn');
});

test('a 403 on an ordinary request neither refreshes nor signs out', async () => {
    api.faults.set('listGroups', faults.refuse('forbidden'));
    await expect(phone.scope.api('listGroups', {})).rejects.toMatchObject({code: 'forbidden'});
    await getMe();
    expect(api.calls).toEqual(['listGroups', 'getMe']);
    expect(phone.account.status).toBe('signedIn');
});
