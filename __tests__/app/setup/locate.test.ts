import createMemoryDevice from '../../../dev/device/createMemoryDevice';
import {locate} from '../../../src/services/locate';

/** Like Android, whose permission still reads as undetermined after one denial. */
function phoneThatAnswers(answer, getPosition = jest.fn()) {
    const permission = {check: async () => 'undetermined', request: jest.fn(async () => answer)};
    return {...createMemoryDevice('http://127.0.0.1'), location: {permission, getPosition}};
}

test('a position is rounded to about 100 m before it leaves the phone, and labeled by its town', async () => {
    const phone = phoneThatAnswers('granted', async () => ({lat: 42.353912, lon: -71.133711}));
    const api = jest.fn(async () => ({label: 'Boston, MA'}));
    expect(await locate(phone, api)).toEqual({label: 'Boston, MA', lat: 42.354, lon: -71.134});
    expect(api.mock.calls).toEqual([['labelLocation', {lat: 42.354, lon: -71.134}]]);
});

test('a fix gets 10 seconds', async () => {
    const getPosition = jest.fn().mockRejectedValue(new Error('Timed out'));
    expect(await locate(phoneThatAnswers('granted', getPosition), jest.fn())).toBe('noFix');
    expect(getPosition).toHaveBeenCalledWith(10_000);
});

test('a denied permission is never asked for again', async () => {
    const phone = phoneThatAnswers('denied');
    expect([await locate(phone, jest.fn()), await locate(phone, jest.fn())]).toEqual(['denied', 'denied']);
    expect(phone.location.permission.request).toHaveBeenCalledTimes(1);
    expect(phone.location.getPosition).not.toHaveBeenCalled();
});
